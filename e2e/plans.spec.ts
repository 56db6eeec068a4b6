import {DAY_MS} from '@mmt/domain';
import type {TestPlant} from '../testing/harness';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

const addPlan = (plant: TestPlant, fields: object = {}) =>
  plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Change the oil',
    checklist: [],
    intervalDays: 30,
    nextDueAt: inDays(20),
    priority: 'medium',
    ...fields,
  });

test('Acceptance check 8: the daily job generates one order and moves the plan on 30 days', async ({
  plant,
  server,
  visit,
}) => {
  const due = inDays(3).slice(0, 16);
  const next = new Date(Date.parse(`${due}Z`) + 30 * DAY_MS);
  const page = await visit(plant.manager, 'plans', DESKTOP);
  await expect(text(page, 'No plans yet')).toBeVisible();
  await button(page, 'Add plan').click();
  await button(page, /^Machine:/).click();
  await button(sheet(page), /Press 3/).click();
  await field(page, 'Title').fill('Monthly check');
  await field(page, 'Checklist').fill('Check the oil\n\n  Test the guard ');
  await field(page, 'Interval in days').fill('30');
  await field(page, 'Lead days').fill('3');
  await field(page, 'Next due').fill(due);
  await field(page, 'Technician').selectOption({label: plant.technician.name});
  await button(page, 'Save plan').click();
  await expect(text(page, 'Every 30 days')).toBeVisible();
  await expect(text(page, 'Within the hour')).toBeVisible();

  // The job runs whenever the server starts.
  await server.restart();
  await expect.poll(() => plant.manager.all('/workorders')).toHaveLength(1);
  const [order] = await plant.manager.all('/workorders');
  expect(order).toMatchObject({source: 'preventive', status: 'assigned', dueAt: `${due}:00.000Z`});
  await server.restart();
  expect(await plant.manager.all('/plans')).toMatchObject([{nextDueAt: next.toISOString()}]);
  await page.goto('plans');
  await expect(
    text(
      part(page, 'plan-row'),
      new RegExp(`^${next.getUTCDate()} \\w+ ${next.getUTCFullYear()}$`),
    ),
  ).toBeVisible();
  await page.goto('orders');
  await expect(part(page, 'order-card')).toHaveText([/Monthly check/]);

  const phone = await visit(plant.technician, `orders/${order.id}`);
  await expect(phone.getByRole('checkbox')).toHaveText(['Check the oil', 'Test the guard']);
  expect(await plant.technician.all('/notifications')).toMatchObject([{kind: 'preventive'}]);
});

test('one form gives a monthly plan to all the machines of a location', async ({plant, visit}) => {
  await plant.manager.post('/assets', {name: 'Lathe', tag: 'L-1', location: 'Hall B'});
  const page = await visit(plant.manager, 'plans');
  await button(page, 'Add plan').click();
  await button(page, 'Several machines').click();
  await field(page, 'Search by name, tag or location').fill('hall a');
  await page.getByRole('checkbox', {name: 'All 2 machines found'}).click();
  await expectNoViolation(page, 'choosing machines');
  await button(sheet(page), 'Use 2 machines').click();
  await field(page, 'Title').fill('Yearly check');
  await page.getByRole('radio', {name: 'Months'}).click();
  await field(page, 'Interval in months').fill('121');
  await button(page, 'Save plan').click();
  await expect(text(page, 'The interval must be from 1 to 120.')).toBeVisible();
  await expect(field(page, 'Interval in months')).toBeFocused();

  await field(page, 'Interval in months').fill('12');
  await button(page, 'Save plan').click();
  await expect(text(page, '2 plans added')).toBeVisible();
  await expect(part(page, 'plan-row')).toHaveText([
    /Press 3.*Every 12 months/,
    /Press 4.*Every 12 months/,
  ]);
});

test('Generate now makes one order, and a plan can be switched off and deleted', async ({
  plant,
  visit,
}) => {
  await addPlan(plant);
  const page = await visit(plant.manager, 'plans');
  await part(page, 'plan-row').click();
  await button(page, 'Generate now').click();
  await expect(text(page, '#1 Change the oil')).toBeVisible();
  await button(page, 'Generate now').click();
  await expect(text(page, /Order #1 from this plan is not finished yet/)).toBeVisible();

  await page.getByRole('switch', {name: 'Active'}).click();
  await expect(text(page, 'Switched off')).toBeVisible();
  await expect(button(page, 'Generate now')).toHaveCount(0);
  await button(page, 'Delete plan').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No plans yet')).toBeVisible();
  expect(await plant.manager.all('/workorders')).toHaveLength(1);
});

test('a plan moves to meter hours, and a reading generates its order', async ({plant, visit}) => {
  const {id} = await addPlan(plant);
  const page = await visit(plant.manager, `plans/${id}`);
  await button(page, 'Edit').click();
  await page.getByRole('radio', {name: 'Meter hours'}).click();
  await field(page, 'Interval in hours').fill('250');
  await button(page, 'Save plan').click();
  await expect(text(page, 'Enter a number.')).toBeVisible();
  await field(page, 'Next due at reading').fill('500');
  await button(page, 'Save plan').click();
  await expect(text(page, 'At 500 h')).toBeVisible();

  await button(page, /Press 3/).click();
  await plant.manager.post(`/assets/${plant.press.id}/meter`, {hours: 510});
  await expect(part(page, 'order-card')).toHaveText([/Change the oil/]);
  await expect(part(page, 'plan-row')).toContainText('At 750 h');
});

test('an edit does not undo a due date that moved while the form was open', async ({
  plant,
  visit,
}) => {
  const {id} = await addPlan(plant);
  const page = await visit(plant.manager, `plan-form/${id}`);
  await field(page, 'Title').fill('Change the filter');
  await plant.manager.post(`/plans/${id}/generate`);
  const moved = await plant.manager.get(`/plans/${id}`);
  await button(page, 'Save plan').click();
  await expect(text(page, 'Plan saved')).toBeVisible();
  expect(await plant.manager.get(`/plans/${id}`)).toEqual({...moved, title: 'Change the filter'});
});

test('Home has the plans of the next 7 days, and the list flags a stranded one', async ({
  plant,
  visit,
}) => {
  await addPlan(plant, {title: 'Later', nextDueAt: inDays(8), technicianId: plant.technician.id});
  await addPlan(plant, {title: 'Soon', nextDueAt: inDays(6)});
  await addPlan(plant, {title: 'Paused', nextDueAt: inDays(5), active: false});
  const page = await visit(plant.manager);
  await expect(part(page, 'plan-row')).toHaveText([/Soon/]);
  await button(page, 'See all: plans').click();
  await expect(part(page, 'plan-row')).toHaveText([/Soon/, /Later/, /Paused/]);

  await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
  await page.getByRole('checkbox', {name: '1 plan to reassign'}).click();
  await expect(part(page, 'plan-row')).toHaveText([/Later.*Reassign/]);
});

test('a meter plan starts one interval on, is on Home once late, and says what it skipped', async ({
  plant,
  visit,
}) => {
  const meter = `/assets/${plant.press.id}/meter`;
  await plant.manager.post(meter, {hours: 1200});
  const page = await visit(plant.manager, `plan-form?assetId=${plant.press.id}`);
  await expect(button(page, /^Machine: Press 3/)).toBeVisible();
  await field(page, 'Title').fill('Change the oil');
  await page.getByRole('radio', {name: 'Meter hours'}).click();
  await field(page, 'Interval in hours').fill('500');
  await expect(field(page, 'Next due at reading')).toHaveValue('1700');
  await button(page, 'Save plan').click();
  await expect(text(page, 'Every 500 h')).toBeVisible();

  await plant.manager.post(meter, {hours: 2300});
  await page.goto('');
  await part(page, 'plan-row').click();
  await expect(text(page, 'Its current order')).toBeVisible();
  await expect(part(page, 'order-card')).toContainText('#1');
  await plant.advance((await plant.manager.all('/workorders'))[0], 'resolved');
  await expect(text(page, 'Skipped 1 due reading')).toBeVisible();
  await expect(text(page, 'At 2,700 h')).toBeVisible();
});
