import {DESKTOP, expect, OUTSIDE_THE_APP, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {goOffline, heading} from './support/steps';

const SEARCH = 'Search number, words or machine';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('the list filters, searches and sorts, keeps it all, and opens an order beside it', async ({
  plant,
  visit,
}) => {
  await plant.manager.patch(`/assets/${plant.otherPress.id}`, {location: 'Hall B'});
  await plant.raise({title: 'Belt slips', assetId: plant.otherPress.id});
  const {id} = await plant.orderIn('assigned', {title: 'Motor hums', category: 'electrical'});
  await plant.manager.patch(`/workorders/${id}`, {priority: 'high', dueAt: inHours(0)});
  await plant.raise({title: 'Belt torn in 2 places'});
  await plant.manager.patch(`/users/${plant.technician.id}`, {role: 'requester'});
  const page = await visit(plant.manager, '', DESKTOP);
  const rows = part(page, 'order-card');
  const choose = (name: string) => sheet(page).getByRole('checkbox', {name}).click();

  await button(page, '2 Open').click();
  await expect(page).toHaveURL(/\/app\/orders\?status=open$/);
  await expect(rows).toHaveText([/Belt torn/, /Belt slips/]);
  await field(page, SEARCH).fill('p3-002');
  await expect(rows).toHaveText([/Belt slips/]);
  await button(page, 'Home').click();
  await button(page, 'Orders').click();
  await expect(page).toHaveURL(/q=p3-002/);
  await page.reload();
  await expect(rows).toHaveText([/Belt slips/]);

  await button(page, 'Category').click();
  await choose('Electrical');
  await button(page, 'Apply').click();
  await button(page, 'Clear search and filters').click();
  await expect(rows).toHaveCount(3);
  await expect(field(page, SEARCH)).toHaveValue('');

  for (const [filter, choice, found] of [
    ['Assignee', 'Sample Technician 1', /Motor hums/],
    ['Location', 'Hall B', /Belt slips/],
  ] as const) {
    await button(page, filter).click();
    await choose(choice);
    await expect(rows).toHaveText([found]);
    await button(page, `Clear ${filter}`).click();
  }
  await page.getByRole('checkbox', {name: 'Due this week'}).click();
  await expect(rows).toHaveText([/Motor hums/]);
  await button(page, 'Date').click();
  await field(page, 'To').fill('2020-01-01');
  await button(page, 'Apply').click();
  await button(page, 'Clear search and filters').click();

  await field(page, SEARCH).fill('2');
  await expect(rows).toHaveText([/^#2/, /^#3/]);
  await field(page, SEARCH).fill('');
  await button(page, 'Sort').click();
  await choose('Priority, then due date');
  await expect(rows).toHaveText([/Motor hums/, /Belt slips/, /Belt torn/]);

  await rows.first().click();
  await expect(heading(page)).toContainText('Motor hums');
  await rows.last().click();
  await page.reload();
  await expect(heading(page)).toContainText('Belt torn');
  await button(page, 'Hide work order').click();
  await expect(page).toHaveURL(/orders\?sort=urgency$/);

  await goOffline(page);
  await field(page, SEARCH).fill('gearbox');
  await expect(text(page, 'Only the orders kept here were searched')).toBeVisible();
});

test('an old request that is resolved is on top of Home, and the list pages down to it', async ({
  plant,
  visit,
}) => {
  await plant.manager.patch(`/assets/${plant.otherPress.id}`, {
    name: 'A very long name '.repeat(6),
  });
  await plant.orderIn('resolved', {title: 'The oldest'});
  for (let count = 0; count < 11; count++) {
    await Promise.all(Array.from({length: 10}, () => plant.raise()));
  }
  const page = await visit(plant.requester);
  await expect(part(page, 'order-card').first()).toContainText(/The oldest.*Is it fixed\?/);
  await expect(part(page, 'order-card').nth(1)).toContainText('Sent. No one has seen it yet');

  await button(page, 'Requests').click();
  await part(page, 'order-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(text(page, 'The oldest')).toBeInViewport({timeout: 200});
  }).toPass();
  await expect(text(page, /^111 orders/)).toBeVisible();

  await button(page, 'Asset').click();
  await button(sheet(page), /^A very long name/).click();
  await expect(button(page, 'Clear Asset')).toBeInViewport({ratio: 1});
});

test("a manager's Home puts calls and long waits first, and its overdue count follows the clock", async ({
  plant,
  visit,
}) => {
  const {id} = await plant.raise({title: 'Forgotten', occurredAt: inHours(-200)});
  await plant.manager.patch(`/workorders/${id}`, {priority: 'low'});
  await plant.raise({title: 'Recent'});
  await plant.orderIn('assigned', {title: 'Stopped', machineDown: true});
  const soon = await plant.orderIn('in_progress', {title: 'Nearly due'});
  await plant.manager.patch(`/workorders/${soon.id}`, {dueAt: inHours(0.05)});
  const page = await visit(plant.manager, OUTSIDE_THE_APP);
  await page.clock.install();
  await page.goto('');
  await expect(part(page, 'order-card')).toHaveText([
    /Stopped.*Not answered/,
    /Forgotten/,
    /Recent/,
  ]);
  await expect(button(page, '0 Overdue')).toBeVisible();

  await goOffline(page);
  await page.clock.fastForward('04:00');
  await expect(button(page, '1 Overdue')).toBeVisible();
  await expect(part(page, 'order-card').last()).toContainText(/Nearly due.*Overdue since/);
});
