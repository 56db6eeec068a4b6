import {DAY_MS} from '@mmt/domain';
import {multipartBody} from '../testing/harness';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, part, sheet, text} from './support/screen';
import {expectTotals, goOffline, goOnline, heading, synced} from './support/steps';
import {settled} from './support/tour';

test('a manager books a late entry from the inbox, unless its order is final', async ({
  plant,
  visit,
}) => {
  const orders = {late: await plant.orderIn('resolved'), final: await plant.orderIn('closed')};
  for (const [id, order] of Object.entries(orders)) {
    await plant.technician.post('/late-entries', {
      id,
      workOrderId: order.id,
      text: `The ${id} seal`,
      logs: [{minutes: 120}],
      parts: [{name: 'Seal', quantity: 2, unitCost: 12.5}],
    });
  }
  const {bytes, headers} = multipartBody(
    {id: 'photo', kind: 'after'},
    (await pictureFile('teal', 400, 300)).buffer,
  );
  await plant.technician.send('POST', '/late-entries/late/attachments', bytes, headers);

  const page = await visit(plant.manager, 'inbox');
  await text(page, 'The late seal').click();
  await expect(page.getByRole('img', {name: 'Photo 1'}).first()).toBeVisible();
  await settled(page);
  await expectNoViolation(page, 'a late entry');
  await button(page, /^Book/).click();
  await expect(text(page, 'Booked')).toBeVisible();
  await button(page, 'Open #1 Oil leak').click();
  await expectTotals(page, {Total: '€125.00'});

  await page.goto('late-entries/final');
  await expect(text(page, 'It cannot be booked')).toBeVisible();
  await expect(button(page, /^Book/)).toHaveCount(0);
});

test('axe finds no violation on the sheets for deciding, filtering and reporting', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.raise({occurredAt: new Date(Date.now() - 4 * DAY_MS).toISOString()});
  await plant.raise({machineDown: true});
  await plant.orderIn('resolved');
  const page = await visit(plant.manager, '', DESKTOP);
  async function checkAfter(opener: string | RegExp, choice?: string) {
    await button(page, opener).first().click();
    if (choice) {
      await button(sheet(page), choice).click();
      await expect(button(sheet(page), 'Back')).toBeVisible();
    }
    await expect(sheet(page)).toBeVisible();
    await settled(page);
    await expectNoViolation(page, choice ?? String(opener));
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toHaveCount(0);
  }
  await expect(text(page, 'Waiting too long')).toBeVisible();
  await expectNoViolation(page, 'Home');

  await page.goto(`orders?open=${id}`);
  await expect(text(page, 'Also on this machine')).toBeVisible();
  await expectNoViolation(page, 'an order beside the list');
  await checkAfter('Decide on #2', 'Decline');
  await checkAfter('Decide on #2', 'Duplicate');
  await checkAfter('Decide on #3', 'Close');
  for (const filter of ['Location', 'Category', 'Source', 'Due']) {
    await checkAfter(filter);
  }
  await page.goto('analytics');
  for (const filter of [/ – /, 'Location', 'Asset']) {
    await checkAfter(filter);
  }
});

test('Back closes the order beside the list, and then leaves the list', async ({plant, visit}) => {
  await Promise.all([plant.raise(), plant.raise()]);
  const page = await visit(plant.manager, '', DESKTOP);
  await button(page, 'Orders').click();
  await expect(text(page, /^2 orders/)).toBeVisible();
  const rows = part(page, 'order-card');
  for (const close of [() => page.goBack(), () => button(page, 'Hide work order').click()]) {
    await rows.first().click();
    await expect(heading(page)).toContainText('#2');
    await rows.last().click();
    await expect(heading(page)).toContainText('#1');
    await close();
    await expect(page).toHaveURL(/orders$/);
    await expect(heading(page)).toHaveCount(0);
  }
  await page.goBack();
  await expect(text(page, 'Machines down')).toBeVisible();
});

test("offline decisions move Home's counts, and undo nothing of another manager's", async ({
  plant,
  visit,
}) => {
  const other = await plant.addPerson('manager');
  const [assigned, open] = [await plant.orderIn('assigned'), await plant.raise()];
  await plant.raise();
  const page = await visit(plant.manager, '', DESKTOP);
  await expect(button(page, '2 Unassigned')).toBeVisible();
  await button(page, 'Orders').click();
  await expect(text(page, /^3 orders/)).toBeVisible();
  await goOffline(page);
  await other.patch(`/workorders/${assigned.id}`, {assigneeIds: [other.id]});
  await other.patch(`/workorders/${open.id}`, {priority: 'high'});

  for (const [number, load] of [
    [3, 'No active jobs'],
    [1, '1 active job'],
  ]) {
    await button(page, `Decide on #${number}`).click();
    await button(sheet(page), new RegExp(`^Sample Manager\\W*${load}`)).click();
  }
  await button(page, 'Decide on #2').click();
  await sheet(page).getByRole('checkbox', {name: 'Low'}).click();
  await button(page, 'Home').click();
  await expect(button(page, '1 Unassigned')).toBeVisible();
  await expect(button(page, '2 Assigned')).toBeVisible();

  await goOnline(page);
  await synced(page);
  expect(await other.all('/workorders?sort=oldest')).toMatchObject([
    {assigneeIds: [other.id]},
    {priority: 'high'},
    {assigneeIds: [plant.manager.id]},
  ]);
  await expect(button(page, '1 Unassigned')).toBeVisible();
});
