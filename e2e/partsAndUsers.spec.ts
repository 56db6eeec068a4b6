import type {Page} from '@playwright/test';
import {freshEmail, signInAs} from '../testing/harness';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {goOffline, goOnline} from './support/steps';

const rowOf = (page: Page, words: string) => part(page, 'person-row').filter({hasText: words});

test('a part is added, edited and deleted, and an order keeps its snapshot', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'parts', DESKTOP);
  await expect(text(page, 'No parts yet')).toBeVisible();
  await button(page, 'Add part').click();
  await field(page, 'Name').fill('Seal kit');
  await field(page, 'Unit cost').fill('-1');
  await button(page, 'Save part').click();
  await expect(text(page, 'Unit cost must be from 0 to 9,999,999.')).toBeVisible();
  await field(page, 'Unit cost').fill('12,50');
  await button(page, 'Save part').click();
  await expect(part(page, 'part-row')).toHaveText([/Seal kit.*€12.50/]);

  const [seal] = await plant.manager.all('/parts');
  const {id} = await plant.orderIn('in_progress');
  await plant.technician.post(`/workorders/${id}/parts`, {partId: seal.id, quantity: 2});
  await part(page, 'part-row').click();
  await field(page, 'Unit cost').fill('14');
  await button(page, 'Save part').click();
  await expect(part(page, 'part-row')).toHaveText([/€14.00/]);
  await part(page, 'part-row').click();
  await button(page, 'Delete part').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No parts yet')).toBeVisible();

  await page.goto(`orders/${id}`);
  await expect(text(page, 'Seal kit')).toBeVisible();
  await expect(text(page, '€25.00')).toBeVisible();
});

test('offline, the catalogue says that it needs a connection and keeps what is typed', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'parts');
  await expect(text(page, 'No parts yet')).toBeVisible();
  await goOffline(page);
  await expect(text(page, /Changes here need a connection/)).toBeVisible();
  await button(page, 'Add part').click();
  await field(page, 'Name').fill('Fuse');
  await field(page, 'Unit cost').fill('1');
  await button(page, 'Save part').click();
  await expect(text(sheet(page), /can’t be reached/)).toBeVisible();
  await goOnline(page);
  await button(page, 'Save part').click();
  await expect(part(page, 'part-row')).toHaveText([/Fuse/]);
});

test('an invited technician joins at their rate, and an invite can be withdrawn', async ({
  plant,
  server,
  visit,
}) => {
  const [first, second] = [freshEmail(), freshEmail()];
  const page = await visit(plant.manager, 'users');
  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(plant.requester.email);
  await button(page, 'Send invite').click();
  await expect(text(page, 'Enter a number.')).toBeVisible();
  await field(page, 'Hourly rate').fill('42,5');
  await button(page, 'Send invite').click();
  await expect(text(page, 'This person is already in your organization.')).toBeVisible();
  await field(page, 'E-mail').fill(` ${first.toUpperCase()} `);
  await button(page, 'Send invite').click();
  await expect(rowOf(page, first)).toContainText(/Technician · €42.50.*Pending/);
  await signInAs(server, first, 'Sample Newcomer');
  await expect(rowOf(page, first)).toHaveText([/Sample Newcomer.*€42.50.*Active/]);

  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(second);
  await field(page, 'Role').selectOption('requester');
  await button(page, 'Send invite').click();
  await rowOf(page, second).click();
  await button(sheet(page), 'Withdraw').click();
  await expect(rowOf(page, second)).toHaveCount(0);
  expect(await plant.manager.all('/invites')).toEqual([]);
});

test('a manager changes a role and rate, deactivates and reactivates', async ({plant, visit}) => {
  const page = await visit(plant.manager, 'users', DESKTOP);
  const row = rowOf(page, plant.requester.name);
  await row.click();
  await field(page, 'Role').selectOption('technician');
  await field(page, 'Hourly rate').fill('35');
  await button(page, 'Save user').click();
  await expect(row).toContainText('Technician€35.00');

  await row.click();
  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog', {name: /^Deactivate/}), 'Deactivate').click();
  await expect(row).toContainText('Deactivated');
  expect((await plant.requester.send('GET', '/me')).status).toBe(403);

  await button(page, 'Invite').click();
  await field(page, 'E-mail').fill(plant.requester.email);
  await button(page, 'Reactivate').click();
  await expect(row).toContainText('Active');
  expect(await plant.manager.all('/users')).toContainEqual(
    expect.objectContaining({
      id: plant.requester.id,
      role: 'technician',
      hourlyRate: 35,
      active: true,
    }),
  );
});

test('the last manager cannot step down until there is another', async ({plant, visit}) => {
  const page = await visit(plant.manager, 'users', DESKTOP);
  await rowOf(page, plant.manager.email).click();
  await field(page, 'Role').selectOption('requester');
  await button(page, 'Save user').click();
  await expect(text(sheet(page), /The last active manager cannot/)).toBeVisible();
  await plant.addPerson('manager');
  await button(page, 'Save user').click();
  await expect(text(page, 'My requests')).toBeVisible();
});
