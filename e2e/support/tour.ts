import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {pictureFile} from './pictures';
import {button} from './screen';

/** A place in the app: who goes there, its path, and the buttons that open a sheet or state on it. */
export type Stop = [
  role: 'manager' | 'technician' | 'requester',
  path: string,
  ...buttons: (string | RegExp)[],
];

/** Fills a plant with something of everything, and lists every screen and sheet that shows it. */
export async function tourOf(plant): Promise<Stop[]> {
  await plant.manager.post('/parts', {
    name: 'Rod seal',
    partNumber: 'RS-40',
    unit: 'pcs',
    unitCost: 12.5,
  });
  const plan = await plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Monthly service',
    checklist: ['Change the filter', 'Check the hoses'],
    intervalDays: 3,
    nextDueAt: new Date(Date.now() + 86_400_000).toISOString(),
    leadDays: 0,
    priority: 'low',
    technicianId: plant.technician.id,
  });
  const preventive = await plant.manager.post(`/plans/${plan.id}/generate`);
  await plant.manager.post('/invites', {
    email: `invited-${randomUUID().slice(0, 8)}@example.com`,
    role: 'requester',
  });
  const open = await plant.raise({
    machineDown: true,
    title: 'Hydraulic accumulator loses pressure overnight, and the ram creeps down',
  });
  const working = await plant.orderIn('in_progress', {description: 'Oil runs down the ram.'});
  await plant.requester.upload(
    working.id,
    {kind: 'issue'},
    (await pictureFile('teal', 800, 600)).buffer,
  );
  await plant.technician.post(`/workorders/${working.id}/logs`, {
    minutes: 90,
    note: 'Stripped the gland.',
  });
  await plant.technician.post(`/workorders/${working.id}/parts`, {
    name: 'Rod seal',
    quantity: 2,
    unitCost: 12.5,
  });
  await plant.requester.post(`/workorders/${working.id}/comments`, {
    text: 'It is worse when cold.',
  });
  const held = await plant.orderIn('on_hold');
  const resolved = await plant.orderIn('resolved');
  const closed = await plant.orderIn('closed');
  const asset = `assets/${plant.press.id}`;
  return [
    ['requester', ''],
    ['requester', `request?assetId=${plant.press.id}`, 'Submit request', /^Machine:/],
    ['requester', `orders/${resolved.id}`, 'Yes, close', 'No, reopen'],
    ['requester', `orders/${open.id}`, 'Cancel this request'],
    ['requester', `orders/${closed.id}`],
    ['requester', `orders/${open.id}/edit`],
    ['requester', 'inbox'],
    ['requester', 'sync'],
    ['requester', 'scan'],
    ['technician', ''],
    ['technician', `orders/${preventive.id}`, 'Start'],
    ['technician', `orders/${working.id}`, 'Hold', 'Log time', 'Add part', 'View photo 1'],
    ['technician', `orders/${working.id}/resolve`],
    ['technician', `orders/${held.id}`],
    ['technician', `scan?use=verify&orderId=${working.id}`],
    ['technician', asset],
    ['manager', ''],
    ['manager', 'orders?priority=high,medium', 'Status', 'Date'],
    ['manager', `orders/${open.id}/assign`],
    ['manager', 'assets'],
    ['manager', asset, 'Update meter', 'Archive asset'],
    ['manager', 'asset-form'],
    ['manager', `labels?assetId=${plant.press.id}`],
    ['manager', 'labels'],
    ['manager', 'plans', /Monthly service/],
    ['manager', `plan-form/${plan.id}`],
    ['manager', 'parts', /Rod seal/],
    ['manager', 'users', /Sample Technician 1/],
    ['manager', 'invite'],
    ['manager', 'analytics'],
    ['manager', 'settings', 'Leave organization'],
  ];
}

/** Waits until nothing on the page is loading. */
export async function settled(page: Page) {
  await page.getByRole('heading', {level: 1}).first().waitFor();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
}

/** Goes to each stop, and calls `look` on its screen and again after each button. */
export async function walk(
  stops: Stop[],
  pages: Record<string, Page>,
  look: (page: Page, place: string) => Promise<void>,
) {
  for (const [role, path, ...buttons] of stops) {
    const page = pages[role];
    await page.goto(path);
    await settled(page);
    await look(page, `${role} at /${path}`);
    for (const name of buttons) {
      const from = page.url();
      await button(page, name).first().click();
      await page.waitForFunction(
        url => location.href !== url || document.querySelector('[role=dialog], [role=alert]'),
        from,
      );
      await settled(page);
      await look(page, `${role} at /${path} after ${name}`);
      await page.keyboard.press('Escape');
    }
  }
}
