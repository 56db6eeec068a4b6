import {ApiCaller, startServer} from '../testing/harness';
import {expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {goOffline} from './support/steps';

test('a person changes their name, and the server obeys their toggles', async ({plant, visit}) => {
  const page = await visit(plant.technician, 'settings');
  await button(page, /Sample Technician 1/).click();
  await field(page, 'Name').fill('Sample Fitter');
  await button(page, 'Save name').click();
  await expect(button(page, /Sample Fitter/)).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Server offline'})).toHaveCount(0);

  await page.getByRole('switch', {name: 'A job is assigned to me'}).click();
  await page.getByRole('switch', {name: 'My job is reopened'}).click();
  await expect
    .poll(async () => (await plant.technician.get('/me')).user.mutedNotices.sort())
    .toEqual(['assigned', 'reopened']);
  await plant.advance(await plant.orderIn('assigned'), 'cancelled');
  expect(await plant.technician.all('/notifications')).toMatchObject([{kind: 'cancelled'}]);
});

test('a toggle that could not be saved moves back and says so', async ({plant, visit}) => {
  const page = await visit(plant.requester, 'settings');
  const toggle = page.getByRole('switch', {name: 'My request is resolved'});
  await expect(toggle).toBeChecked();
  await goOffline(page);
  await toggle.click();
  await expect(text(page, 'Not saved')).toBeVisible();
  await expect(toggle).toBeChecked();
});

test('signing out revokes the token and leaves the address at Home', async ({plant, visit}) => {
  const page = await visit(plant.requester, 'settings');
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect(page).not.toHaveURL(/settings/);
  expect((await plant.requester.send('GET', '/me')).status).toBe(401);
});

test('signing out with unsent changes asks first', async ({plant, visit}) => {
  await plant.orderIn('assigned');
  const page = await visit(plant.technician, 'scan');
  await page.route('**/workorders/*/verify', route => route.abort());
  await page.getByRole('textbox').fill('P3-001');
  await page.keyboard.press('Enter');
  await button(page, 'Verify and start').click();
  await expect(part(page, 'order-heading')).toContainText('Pending sync');

  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(text(sheet(page), '2 changes not sent yet')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await goOffline(page);
  await expect(sheet(page)).toContainText('No one can sign in on this device until the network');
  await button(page, 'Sign out anyway').click();
  await expect(page).not.toHaveURL(/settings/);
  await expect(button(page, 'New request')).toHaveCount(0);
});

test('someone with no history leaves, and an unknown currency stops their new plant', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.technician, 'settings');
  await button(page, 'Leave organization').click();
  await button(sheet(page), 'Leave').click();
  await field(page, 'Organization name').fill('Sample Workshop');
  await field(page, 'Currency').fill('EURO');
  await button(page, 'Create organization').click();
  await expect(text(page, /Unknown currency/)).toBeVisible();
  await field(page, 'Currency').fill('eur');
  await button(page, 'Create organization').click();
  await expect(text(page, 'Get your plant started')).toBeVisible();
});

test('someone who is on an order is told why they cannot leave', async ({plant, visit}) => {
  await plant.raise();
  const page = await visit(plant.requester, 'settings');
  await button(page, 'Leave organization').click();
  await button(sheet(page), 'Leave').click();
  await expect(text(sheet(page), /You appear on work orders here/)).toBeVisible();
});

const demoTest = test.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer({demo: true});
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],
});

demoTest(
  'the demo’s fault switch stays in reach while it is on, after a reload too',
  async ({server, visit}) => {
    const anyone = new ApiCaller(server.url);
    const page = await visit(null, 'settings');
    await button(page, 'Enter as requester').click();
    const offline = page.getByRole('switch', {name: 'Server offline'});
    const notice = text(page, /Changes here need a connection/);
    await offline.click();
    await expect(notice).toBeVisible();
    await page.reload();
    await expect(offline).toBeChecked();
    await offline.click();
    await expect(offline).not.toBeChecked();
    await expect(notice).toBeHidden();

    await field(page, 'Server answers').selectOption('503');
    await expect.poll(async () => (await anyone.send('GET', '/health')).status).toBe(503);
    await page.reload();
    await field(page, 'Server answers').selectOption({label: 'Normally'});
    await expect(field(page, 'Server answers')).toHaveValue('');
    await field(page, 'Delay').selectOption('1000');
    await expect
      .poll(() => anyone.get('/demo/faults'))
      .toEqual({latencyMs: 1000, offline: false, status: null});
  },
);
