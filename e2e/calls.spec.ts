import type {Page} from '@playwright/test';
import {freshEmail, signInAs} from '../testing/harness';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, sheet, text} from './support/screen';
import {settled} from './support/tour';

/** Lists the sounds and system notifications that a page makes from now on, as a background tab. */
async function listenTo(page: Page): Promise<string[]> {
  const heard: string[] = [];
  await page.exposeFunction('report', (what: string) => heard.push(what));
  await page.evaluate(`
    const {start} = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () { report('sound'); start.call(this); };
    window.Notification = class { static permission = 'granted'; constructor(title) { report(title); } };
    document.hasFocus = () => false; null`);
  return heard;
}

test('the wall board follows a call, says when it has lost the server, and ends with its link', async ({
  server,
  plant,
  visit,
}) => {
  const manager = await visit(plant.manager, 'settings', DESKTOP);
  await button(manager, /^Wall board/).click();
  await button(manager, 'Make a link').click();
  const link = await field(manager, 'Link').inputValue();
  await expectNoViolation(manager, 'the board’s link');
  const wall = await visit(null, link, DESKTOP);
  await text(wall, 'No machine is down').click();
  const [onWall, atDesk] = [await listenTo(wall), await listenTo(manager)];

  const order = await plant.raise({machineDown: true});
  const row = wall.getByRole('listitem');
  await expect(row).toContainText(/Press 3.*Hall A.*Not answered.*0:00:0\d/);
  await expect.poll(() => onWall).toEqual(['sound']);
  await expect
    .poll(() => atDesk.sort())
    .toEqual(['Machine down: Press 3 (P3-001), Hall A', 'sound']);
  await expectNoViolation(wall, 'the board');

  await server.kill();
  await expect(wall.getByRole('alert')).toContainText('No connection to the server');
  await expectNoViolation(wall, 'a board without its server');
  await server.restart();
  await plant.advance(order, 'in_progress');
  await expect(row).toContainText(/Being repaired.*Sample Technician 1/);

  await button(manager, 'Revoke the link').click();
  await button(manager, 'Revoke').click();
  await expect(wall.getByRole('alert')).toContainText('This board’s link does not work');
  await expect(row).toHaveCount(0);
  await expectNoViolation(wall, 'a revoked board');
});

test('a new plant says who answers a breakdown, and its settings keep another’s change', async ({
  server,
  visit,
}) => {
  const manager = await signInAs(server, freshEmail(), 'Sample Manager');
  const {id} = await manager.post('/orgs', {name: 'Sample Plant', currency: 'EUR'});
  const page = await visit(manager);
  await button(page, /^Who answers a breakdown/).click();
  await page.getByRole('radio', {name: 'Technicians on shift'}).click();
  await field(page, 'Phone number').fill('2200');
  await settled(page);
  await expectNoViolation(page, 'who answers');
  await button(sheet(page), 'Save').click();

  await button(page, /^Nothing reaches a closed app/).click();
  await button(page, /^Plant settings/).click();
  await field(page, 'Time zone').fill('Europe/Berlin');
  await manager.patch(`/orgs/${id}`, {requireScan: true});
  await page.getByRole('switch', {name: 'Requesters see costs'}).click();
  await field(page, 'Minutes between reminders').fill('300');
  await button(page, 'Save settings').click();
  await expect(text(page, /240/)).toBeVisible();
  await expectNoViolation(page, 'plant settings');
  await field(page, 'Minutes between reminders').fill('5');
  await button(page, 'Save settings').click();
  await expect(text(page, 'Settings saved')).toBeVisible();
  expect((await manager.get('/me')).organization).toMatchObject({
    techniciansTakeWork: true,
    phone: '2200',
    timeZone: 'Europe/Berlin',
    remindAfterMinutes: 5,
    requestersSeeCosts: true,
    requireScan: true,
  });
});

test('a new notification leaves the inbox’s reader in place, and an old one is read once shown', async ({
  plant,
  visit,
}) => {
  const comment = ({id}: {id: string}, words: string) =>
    plant.requester.post(`/workorders/${id}/comments`, {text: words});
  const [old, busy] = [await plant.orderIn('assigned'), await plant.orderIn('assigned')];
  await comment(old, 'The oldest remark');
  for (let count = 1; count <= 55; count++) {
    await comment(busy, `Remark ${count}`);
  }
  const page = await visit(plant.technician, 'inbox');
  const oldest = button(page, /The oldest remark/);
  await text(page, 'Remark 54').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({timeout: 500});
  }).toPass();
  for (let count = 0; count < 5; count++) {
    await comment(busy, 'One more');
  }
  await expect(text(page, '63 unread')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(oldest).toBeInViewport();

  await oldest.click();
  await expect(text(page, 'New comment from Sample Requester 1')).toBeInViewport();
  await comment(old, 'Said while it is open');
  await expect(text(page, 'Said while it is open')).toBeInViewport();
  await expect.poll(async () => (await plant.technician.get('/notifications')).unread).toBe(61);
});
