import {DAY_MS, HOUR_MS} from '@mmt/domain';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {PAPERS, readPdf} from './support/readPdf';
import {button, part, text} from './support/screen';

const APP_FRAME = ['Settings', 'This month', 'Print report', 'Print order', 'Print record'];

const planFor = (assetId: string) => ({
  assetId,
  title: 'Safety check',
  checklist: ['Test the guard', 'Check the oil', 'Sweep up'],
  intervalDays: 30,
  nextDueAt: new Date(Date.now() + HOUR_MS).toISOString(),
  priority: 'low',
});

test('the fullest report prints on one page, beside the period before', async ({plant, visit}) => {
  const {manager, technician} = plant;
  for (let month = 0; month < 15; month++) {
    const {id: assetId} = await manager.post('/assets', {
      name: `Rotary filler ${'with a long name '.repeat(5)}`,
      tag: `F-${month}`,
      location: `Line ${month} ${'at the far end '.repeat(5)}`,
    });
    const at = (hour: number) => ({
      occurredAt: new Date(Date.now() - month * 30 * DAY_MS + (hour - 4) * HOUR_MS).toISOString(),
    });
    const path = `/workorders/${(await plant.raise({assetId, machineDown: true, ...at(0)})).id}`;
    await manager.post(`${path}/status`, {to: 'assigned', assigneeIds: [technician.id], ...at(0)});
    await technician.post(`${path}/status`, {to: 'in_progress', ...at(1)});
    await technician.post(`${path}/logs`, {minutes: 90, ...at(2)});
    await technician.post(`${path}/status`, {to: 'resolved', note: 'Fitted a seal.', ...at(3)});
  }
  const page = await visit(manager, 'analytics', DESKTOP);
  // The browser's own Print gives it from Analytics too.
  await expect(async () => {
    const printed = await readPdf(page, 'A4');
    expect(printed.lacks(['MTTR 3 h 0 m 3 h 0 m', ...APP_FRAME])).toEqual(APP_FRAME);
  }).toPass();
  await button(page, 'Print report').click();
  await expect(button(page, 'Print')).toBeVisible();
  await expectNoViolation(page, 'the report');
  for (const paper of PAPERS) {
    const printed = await readPdf(page, paper);
    expect(printed.pages).toBe(1);
    expect(
      printed.lacks([
        'MTTR 3 h 0 m 3 h 0 m',
        'Preventive compliance',
        'running calendar time ÷ stops',
        'Over 90 days',
      ]),
    ).toEqual([]);
    expect(printed.lacks(APP_FRAME)).toEqual(APP_FRAME);
  }
});

test('a work order prints with its checklist, verification, photos and whole timeline', async ({
  plant,
  visit,
}) => {
  const {manager, technician} = plant;
  const plan = await manager.post('/plans', planFor(plant.press.id));
  const order = await plant.advance(
    await manager.post(`/plans/${plan.id}/generate`),
    'in_progress',
  );
  const path = `/workorders/${order.id}`;
  await technician.post(`${path}/verify`, {tag: 'P3-001', method: 'scanned'});
  await technician.post(`${path}/checklist`, {index: 0, done: true});
  await technician.post(`${path}/checklist`, {index: 1, done: false, reason: 'No dipstick'});
  await technician.post(`${path}/parts`, {name: '<b>Seal</b>', quantity: 2, unitCost: 12.5});
  await manager.upload(order.id, {kind: 'issue'}, (await pictureFile('red', 400, 300)).buffer);
  await technician.upload(order.id, {kind: 'after'}, (await pictureFile('green', 300, 400)).buffer);
  const remarks = Array.from({length: 40}, (_each, place) => `Remark ${place}.`);
  for (const remark of remarks) {
    await technician.post(`${path}/comments`, {text: remark});
  }
  await plant.advance(order, 'closed');

  const page = await visit(manager, `orders/${order.id}`);
  await expect(page.locator('#print-out img')).toHaveCount(2);
  const direct = await readPdf(page, 'A4');
  expect([direct.pictures, direct.lacks([...remarks, ...APP_FRAME])]).toEqual([2, APP_FRAME]);

  await button(page, 'Print order').click();
  await expect(button(page, 'Print')).toBeVisible();
  await expect(page.locator('#print-out img')).toHaveCount(2);
  await expectNoViolation(page, 'the order');
  for (const paper of PAPERS) {
    const printed = await readPdf(page, paper);
    expect(
      printed.lacks([
        'Verified by scan: Sample Technician 1',
        'Test the guard · Done Check the oil · Skipped: No dipstick Sweep up · Not ticked',
        '<b>Seal</b> 2 × €12.50 €25.00 Total 30 m €45.00',
        ...remarks,
        'Sample Manager closed it',
      ]),
    ).toEqual([]);
    expect([printed.pictures, printed.lacks(APP_FRAME)]).toEqual([2, APP_FRAME]);
  }
});

test("a requester's own printout has no money in it", async ({plant, visit}) => {
  const {id} = await plant.orderIn('closed');
  const page = await visit(plant.requester, `orders/${id}`);
  await expect(text(page, 'Timeline')).toBeVisible();
  expect((await readPdf(page, 'A4')).lacks(['Work order #1', 'Total 30 m', '€'])).toEqual(['€']);
});

test("a machine's page has its last 12 months, and its record prints all 500 orders", async ({
  plant,
  visit,
}) => {
  test.slow();
  const {manager, technician} = plant;
  const plan = await manager.post('/plans', planFor(plant.press.id));
  const order = await plant.advance(
    await manager.post(`/plans/${plan.id}/generate`),
    'in_progress',
  );
  await technician.post(`/workorders/${order.id}/verify`, {tag: 'P3-001', method: 'typed'});
  await technician.post(`/workorders/${order.id}/checklist`, {index: 0, done: true});
  await plant.advance(order, 'closed');
  const numbers = Array.from({length: 499}, (_each, place) => place + 2);
  for (const number of numbers) {
    await plant.raise({title: `Leak ${number}`, machineDown: number === 500}, manager);
  }
  await plant.raise({assetId: plant.otherPress.id, title: 'Leak 501'});

  const page = await visit(manager, `assets/${plant.press.id}`, DESKTOP);
  await expect(part(page, 'figure-stops')).toContainText('Stops1');
  await expect(part(page, 'figure-cost')).toContainText('€20.00');
  await expect(button(page, 'Print record')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+p');
  await expect(text(page, '500 work orders')).toBeVisible();
  await expectNoViolation(page, 'the record');
  for (const paper of PAPERS) {
    const printed = await readPdf(page, paper);
    expect(
      printed.lacks([
        '#1 Safety check Closed',
        'Done by Sample Technician 1 · Tag typed',
        '1 of 3 ticked Replaced the seal. Test the guard · Done',
        'Machine down Not verified',
        ...numbers.map(number => `#${number} Leak ${number} Open`),
      ]),
    ).toEqual([]);
    expect(printed.lacks([...APP_FRAME, 'Leak 501'])).toEqual([...APP_FRAME, 'Leak 501']);
  }
});
