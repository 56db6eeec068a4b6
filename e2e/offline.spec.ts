import type {Route} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, field, part, text} from './support/screen';
import {
  addFromGallery,
  addPart,
  chooseMachine,
  expectTotals,
  goOffline,
  goOnline,
  heading,
  logTime,
  raiseRequest,
  synced,
} from './support/steps';

test('Acceptance check 9: a request made offline shows "Pending sync" and then takes a number', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await goOffline(page);
  await button(page, 'New request').click();
  await chooseMachine(page, 'Press 3');
  await field(page, 'Title').fill('Ram is stuck');
  await page.getByRole('switch', {name: 'Machine is down'}).click();
  await button(page, 'Submit request').click();

  await expect(heading(page)).toContainText('Pending sync');
  await expect(text(page, 'Maintenance has not been told yet')).toBeVisible();
  expect((await plant.manager.get('/workorders')).items).toEqual([]);

  await goOnline(page);
  await expect(heading(page)).toContainText('#1');
  await synced(page);
  expect((await plant.manager.get('/workorders')).items).toMatchObject([
    {number: 1, title: 'Ram is stuck'},
  ]);
});

test('the installed app starts offline, and a technician does a whole job there', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('assigned');
  const page = await visit(plant.technician, '', {serviceWorkers: 'allow'});
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(page);
  for (const restart of [() => page.reload(), () => page.goto('/')]) {
    await restart();
    await expect(part(page, 'order-card')).toBeVisible();
  }
  await page.goto(`orders/${id}`);

  await button(page, 'Start').click();
  await button(page, 'Skip and start').click();
  await logTime(page, '90');
  await addPart(page, 'Seal', '2', '12,50');
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Replaced the rod seal.');
  await addFromGallery(page, await pictureFile('green'));
  await expect(text(page, 'After photos (1 of 5)')).toBeVisible();
  await button(page, 'Resolve').click();
  await expect(heading(page)).toContainText('Resolved');
  await expect(page).not.toHaveURL(/resolve/);
  await page.reload();
  await expectTotals(page, {Total: '€85.00'});
  await button(page, 'Offline · 5 changes waiting').click();
  await expect(part(page, 'queued-change')).toHaveCount(5);

  await goOnline(page);
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
    status: 'resolved',
    totals: {total: 85},
    attachments: [{kind: 'after', uploadState: 'uploaded'}],
  });
});

test('two tabs lose nothing of each other’s', async ({plant, visit}) => {
  const first = await visit(plant.requester);
  const second = await first.context().newPage();
  await second.goto('');
  await goOffline(first);
  await goOnline(first);
  await goOffline(second);
  for (const [page, title] of [
    [first, 'From the first tab'],
    [second, 'From the second tab'],
    [first, 'From the first again'],
  ] as const) {
    await page.bringToFront();
    await raiseRequest(page, title);
    await button(page, 'Back').click();
  }
  await expect(part(second, 'order-card')).toHaveCount(3);
  await first.close();
  await goOnline(second);
  await synced(second);
  expect((await plant.manager.get('/workorders')).items).toHaveLength(3);
});

test('a tab that loads slowly shows what another queued meanwhile', async ({plant, visit}) => {
  const first = await visit(plant.requester);
  await expect(button(first, 'New request')).toBeVisible();
  await first.context().route('**/workorders', route => route.abort());
  const second = await first.context().newPage();
  const heldBack = new Promise<Route>(resolve => void second.route('**/libraries-*.js', resolve));
  await second.goto('');
  await first.bringToFront();
  await raiseRequest(first, 'From the first tab');
  await expect(text(first, 'Pending sync')).toBeVisible();
  await first.close();
  await (await heldBack).continue();
  await expect(part(second, 'order-card')).toContainText('From the first tab');
});

test('starting offline while the manager cancels shows Cancelled and says why', async ({
  plant,
  visit,
}) => {
  const order = await plant.orderIn('assigned');
  const page = await visit(plant.technician, `orders/${order.id}`);
  await goOffline(page);
  await button(page, 'Start').click();
  await button(page, 'Skip and start').click();
  await expect(heading(page)).toContainText('In progress');
  await plant.advance(order, 'cancelled');

  await goOnline(page);
  await expect(page.getByRole('status')).toContainText(
    /Not sent: Start.*Already cancelled by Sample Manager\./,
  );
  await expect(heading(page)).toContainText('Cancelled');
  await page.goto('sync');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
});

test('time that came too late is kept, and can be sent to a manager', async ({plant, visit}) => {
  const order = await plant.orderIn('in_progress');
  await plant.manager.post(`/workorders/${order.id}/logs`, {minutes: 5});
  const page = await visit(plant.technician, `orders/${order.id}`);
  await goOffline(page);
  await logTime(page, '45');
  await plant.advance(order, 'closed');

  await goOnline(page);
  await expect(heading(page)).toContainText('Closed');
  await page.goto('sync');
  await expect(part(page, 'queued-change')).toContainText('Already closed by Sample Manager.');
  await button(page, 'Send to a manager').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const manager = await visit(plant.manager, 'inbox');
  await expect(button(manager, /^Late entry/)).toContainText('Work log of 45 m');
});

test('a refused request keeps its text and photo, and can be sent for another machine', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('closed');
  const page = await visit(plant.requester);
  await goOffline(page);
  await button(page, 'New request').click();
  await chooseMachine(page, 'Press 3');
  await field(page, 'Title').fill('Guard is loose');
  await addFromGallery(page, await pictureFile('red'));
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
  await button(page, 'Submit request').click();
  await button(page, 'Back').click();
  await plant.manager.delete(`/assets/${plant.press.id}`);

  await goOnline(page);
  await button(page, /^1 change not sent/).click();
  await expect(part(page, 'queued-change')).toContainText('Press 3 is archived');
  await button(page, 'Edit').click();
  await chooseMachine(page, 'Press 4');
  await button(page, 'Send again').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const {items} = await plant.manager.get(`/workorders?full=true&assetId=${plant.otherPress.id}`);
  expect(items).toMatchObject([
    {title: 'Guard is loose', attachments: [{uploadState: 'uploaded'}]},
  ]);
});

test('of three photos the second keeps failing: four attempts, then Retry gives exactly three', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  const keys: string[] = [];
  await page.route('**/attachments', route => {
    const key = route.request().headers()['idempotency-key'];
    keys.push(key);
    return key === [...new Set(keys)][1] ? route.abort() : route.continue();
  });
  await field(page, 'Title').fill('Three views');
  await addFromGallery(
    page,
    await Promise.all(['red', 'green', 'blue'].map(colour => pictureFile(colour))),
  );
  await expect(text(page, 'Photos (3 of 5)')).toBeVisible();
  await button(page, 'Submit request').click();
  await expect(page.getByText('Failed', {exact: true})).toHaveCount(1, {timeout: 40_000});
  expect(keys).toHaveLength(2 + 4);

  const [{id}] = (await plant.manager.get('/workorders')).items;
  const manager = await visit(plant.manager, `orders/${id}`);
  await expect(manager.getByRole('img', {name: /^Photo \d/})).toHaveCount(2);
  await expect(text(manager, 'On its way')).toBeVisible();
  await page.unroute('**/attachments');
  await button(page, 'Retry').click();
  await expect(manager.getByRole('img', {name: /^Photo \d/})).toHaveCount(3);
  expect((await plant.manager.get(`/workorders/${id}`)).attachments).toHaveLength(3);
});

test('Submit tapped three times, and its reply lost, makes one order', async ({plant, visit}) => {
  const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  await page.route(
    '**/workorders',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await expect(button(page, /^Machine: Press 3/)).toBeVisible();
  await field(page, 'Title').fill('Only once');
  await button(page, 'Submit request').evaluate((submit: HTMLElement) =>
    [1, 2, 3].forEach(() => submit.click()),
  );
  await expect(heading(page)).toContainText('#1');
  await synced(page);
  expect((await plant.manager.get('/workorders')).items).toHaveLength(1);
});

test('open screens catch up on what happened while the connection was down', async ({
  plant,
  visit,
}) => {
  const order = await plant.orderIn('assigned');
  const page = await visit(plant.technician);
  await goOffline(page);
  await expect(button(page, /^Offline/)).toBeVisible();
  await plant.orderIn('assigned', {title: 'A newer job'});
  await plant.manager.patch(`/workorders/${order.id}`, {assigneeIds: [plant.manager.id]});
  await expect(part(page, 'order-card')).toHaveText([/Oil leak/]);
  await goOnline(page);
  await expect(part(page, 'order-card')).toHaveText([/A newer job/]);
});
