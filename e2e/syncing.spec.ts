import {SERVER_HEADER} from '@mmt/domain';
import {expectNoViolation} from './support/accessibility';
import {expect, OUTSIDE_THE_APP, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, part, text} from './support/screen';
import {goOffline, goOnline, logTime, pauseClock, raiseRequest} from './support/steps';

test('work on an order that was taken away offers only what can work, and a double tap sends one card', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await goOffline(page);
  await logTime(page, '45');
  await logTime(page, '20');
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [plant.manager.id]});
  await goOnline(page);
  await button(page, /^2 changes not sent/).click();

  const cards = part(page, 'queued-change');
  await expect(cards.first().getByRole('button')).toHaveText(['Send to a manager', 'Discard']);
  await expect(text(page, 'Install the app to keep unsent work')).toBeVisible();
  await expectNoViolation(page, 'Sync');

  await pauseClock(page);
  const {x, y} = await button(page, 'Send to a manager').first().boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect.poll(() => page.clock.runFor(100).then(() => cards.count())).toBe(1);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await expect(button(page, 'Send to a manager')).toBeEnabled();
  await expect(cards).toHaveText([/20 m/]);
  expect((await plant.manager.all('/notifications')).filter(each => each.lateEntryId)).toHaveLength(
    1,
  );
});

test('a full disk on the server is named, and a clock that is years fast makes nothing overdue', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('assigned');
  const page = await visit(plant.requester, OUTSIDE_THE_APP);
  await page.clock.setSystemTime(Date.now() + 4 * 365 * 24 * 3_600_000);
  await page.goto('');
  await expect(part(page, 'order-card')).toContainText('Oil leak');
  await expect(part(page, 'order-card')).not.toContainText(/Overdue|\d{3} d/);

  const json = {code: 'disk_full', message: "The server's disk is full, so nothing was saved."};
  await page.route('**/workorders', route =>
    route.fulfill({status: 507, headers: {[SERVER_HEADER]: '1'}, json}),
  );
  await raiseRequest(page, 'Guard is loose');
  await expect(text(page, "The server's disk is full")).toBeVisible();
  await expect(page.getByText(/as soon as there is a connection/i)).toHaveCount(0);
});

test('when the server is back after an upgrade, photos load and the tab offers to reload', async ({
  server,
  plant,
  visit,
}) => {
  const {id} = await plant.raise();
  await plant.requester.upload(id, {kind: 'issue'}, (await pictureFile('red')).buffer);
  const page = await visit(plant.requester, 'settings');
  await goOffline(page);
  await server.kill();
  await goOnline(page);
  await button(page, 'Home').click();
  await part(page, 'order-card').click();
  await expect(button(page, /^Offline/)).toBeVisible();

  const body = '<script type="module" src="/app/assets/index-newer.js"></script>';
  await page.route('**/app/', route => route.fulfill({contentType: 'text/html', body}));
  await server.restart();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, 'Reload')).toBeVisible();
  await expect(page.getByRole('img', {name: /^Photo 1/})).toBeVisible();
});
