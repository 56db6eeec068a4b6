import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {setClocks} from './support/setClocks';
import {
  addPart,
  expectTotals,
  goOffline,
  goOnline,
  heading,
  logTime,
  stored,
  synced,
} from './support/steps';

const HOUR = 3_600_000;
/** A timer also counts the page's uptime, so a slow test moves its start by some seconds. */
const MID_MINUTE = 30_000;

test('Acceptance check 4: assigning as Critical is due in 4 h and tells the technician', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.raise();
  const technician = await visit(plant.technician);
  await expect(text(technician, 'Nothing is waiting for you')).toBeVisible();
  const manager = await visit(plant.manager, `orders/${id}`, DESKTOP);

  await button(manager, 'Assign').click();
  await field(manager, 'Priority').selectOption('Critical');
  await expect(text(manager, 'Suggested for Critical: 4 hours from now.')).toBeVisible();
  await manager.getByRole('checkbox', {name: 'Sample Technician 1'}).click();
  const before = Date.now();
  await button(manager, 'Assign').click();
  await expect(heading(manager)).toContainText('AssignedCritical');
  await synced(manager);

  const order = await plant.manager.get(`/workorders/${id}`);
  const assignedAt = Date.parse(order.events[1].at);
  expect(order).toMatchObject({status: 'assigned', assigneeIds: [plant.technician.id]});
  expect(Date.parse(order.dueAt)).toBe(assignedAt + 4 * HOUR);
  expect(assignedAt).toBeGreaterThanOrEqual(before);

  await expect(part(technician, 'order-card')).toContainText('Oil leak');
  await button(technician, 'Notifications, 1 unread').click();
  await button(technician.getByRole('main'), /^Assigned to you/).click();
  await expect(heading(technician)).toContainText('#1');
  await expect.poll(async () => (await plant.technician.get('/notifications')).unread).toBe(0);
});

test('Acceptance check 5: Resolve with no work log is blocked with a message', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Replaced the rod seal.');
  await button(page, 'Resolve').click();

  await expect(page.getByRole('alert').first()).toHaveText(
    'Add at least one work log before resolving.',
  );
  await expect(field(page, 'Minutes worked')).toBeFocused();
  expect((await plant.manager.get(`/workorders/${id}`)).status).toBe('in_progress');

  await field(page, 'Minutes worked').fill('20');
  await button(page, 'Resolve').click();
  await expect(heading(page)).toContainText('Resolved');
  await synced(page);
  expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
    status: 'resolved',
    totals: {minutes: 20},
  });
});

test('Acceptance check 6: 90 min at 40 and 2 × 12.50 total 85.00', async ({plant, visit}) => {
  const seal = await plant.manager.post('/parts', {name: 'Rod seal', unit: 'pcs', unitCost: 12.5});
  for (const size of [10, 12, 16, 20, 25]) {
    await plant.manager.post('/parts', {name: `Seal ${size} mm`, unit: 'pcs', unitCost: 1});
  }
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await logTime(page, '90');
  await button(page, 'Add part').click();
  await field(page, 'Part').fill('SEAL');
  await button(page, 'Show more (2 left)').click();
  await button(sheet(page), /^Rod seal/).click();
  await expect(field(page, 'Unit cost')).toHaveValue('12.5');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save part').click();

  await expectTotals(page, {Labour: '€60.00', Parts: '€25.00', Total: '€85.00'});
  await synced(page);
  expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
    totals: {labour: 60, parts: 25, total: 85},
    parts: [{partId: seal.id}],
  });
});

test('Acceptance check 11: a closed order offers no action and takes no change', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('closed');
  for (const person of [plant.manager, plant.technician, plant.requester]) {
    const page = await visit(person, `orders/${id}`);
    await expect(part(page, 'timeline')).toContainText('closed it');
    await expect(button(page.getByRole('main'), /^(?!Back$|Print|Press 3)/)).toHaveCount(0);
    await expect(page.getByRole('textbox')).toHaveCount(0);
    const crafted = await person.send('POST', `/workorders/${id}/status`, {
      to: 'in_progress',
      note: 'Again',
    });
    expect([crafted.status, crafted.body.message]).toEqual([
      409,
      'Action not allowed in this state.',
    ]);
  }
});

test('a manager gets from Home to assigned in four taps, and can reassign', async ({
  plant,
  visit,
}) => {
  const second = await plant.addPerson('technician');
  await plant.orderIn('assigned', {title: 'Earlier job'});
  const {id} = await plant.raise();
  const page = await visit(plant.manager);
  await part(page, 'order-card').filter({hasText: 'Oil leak'}).click();
  await button(page, 'Assign').click();
  await page.getByRole('checkbox', {name: 'Sample Technician 1 1 active job'}).click();
  await button(page, 'Assign').click();
  await expect(heading(page)).toContainText('Assigned');

  await button(page, 'Reassign').click();
  await page.getByRole('checkbox', {name: 'Sample Technician 1'}).click();
  await button(page, 'Save changes').click();
  await expect(text(page, 'Choose at least one technician.')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Sample Technician 2'}).click();
  await field(page, 'Due').fill('2031-03-01T08:30');
  await button(page, 'Save changes').click();
  await expect(part(page, 'timeline')).toContainText(
    'Sample Manager assigned it to Sample Technician 2 and set it due 1 Mar, 08:30.',
  );
  await synced(page);
  expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
    status: 'assigned',
    assigneeIds: [second.id],
    dueAt: '2031-03-01T08:30:00.000Z',
  });
});

test('a hold stays pinned until Resume, and the requester follows it live', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const requester = await visit(plant.requester);
  const technician = await visit(plant.technician, `orders/${id}`);
  await button(technician, 'Hold').click();
  await field(technician, 'Reason').fill('   ');
  await button(technician, 'Put on hold').click();
  await expect(text(technician, 'A note is required.')).toBeVisible();
  await button(technician, 'Waiting for parts').click();

  await expect(text(technician, /^On hold since/)).toBeVisible();
  await expect(part(requester, 'order-card')).toContainText('Waiting for parts');
  await button(technician, 'Resume').click();
  await expect(technician.getByText(/^On hold since/)).toHaveCount(0);
  await expectTotals(technician, {'Time on hold': '0 m'});
  await expect(part(requester, 'order-card')).toContainText(
    'Sample Technician 1 is at the machine',
  );
});

test('"Is it fixed?": No reopens with a note, and Yes shows the totals and closes', async ({
  plant,
  visit,
}) => {
  const order = await plant.orderIn('resolved');
  const page = await visit(plant.requester, `orders/${order.id}`);
  await expect(text(page, 'Is it fixed?')).toBeVisible();
  await button(page, 'No, reopen').click();
  await field(page, 'What is still wrong?').fill('It still drips.');
  await button(page, 'Reopen order').click();
  await expect(heading(page)).toContainText('In progress');
  await synced(page);
  await expect(part(page, 'timeline')).toContainText('Replaced the seal.');

  await plant.advance(order, 'resolved');
  await button(page, 'Yes, close').click();
  await expect(sheet(page)).toContainText('Time worked30 m');
  await expect(sheet(page)).not.toContainText(/€|Total/);
  await button(page, 'Close order').click();
  await expect(heading(page)).toContainText('Closed');
});

test('whoever loses a race is told what happened and sees the fresh state', async ({
  plant,
  visit,
}) => {
  const order = await plant.orderIn('assigned');
  const page = await visit(plant.requester, `orders/${order.id}`);
  await button(page, 'Cancel this request').click();
  await page.route('**/status', async route => {
    await plant.advance(order, 'in_progress');
    await route.continue();
  });
  await button(page, 'Cancel order').click();
  await expect(page.getByRole('status')).toContainText('Already started by Sample Technician 1.');
  await expect(heading(page)).toContainText('In progress');
});

test('bad minutes, quantities and costs get a message at the field and stay as typed', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  const refuses = async (label: string, typed: string, save: string, message: string) => {
    await field(page, label).fill(typed);
    await button(page, save).click();
    await expect(sheet(page).getByRole('alert')).toHaveText(message);
    await expect(field(page, label)).toHaveValue(typed);
  };
  await button(page, 'Log time').click();
  await refuses('Minutes', '', 'Save time', 'Enter a number.');
  await refuses('Minutes', '0', 'Save time', 'Minutes must be from 1 to 720.');
  await refuses('Minutes', '721', 'Save time', 'Minutes must be from 1 to 720.');
  await refuses('Minutes', '1.5', 'Save time', 'Minutes must be a whole number.');
  await refuses('Minutes', '12abc', 'Save time', 'Minutes must be a number.');
  await button(sheet(page), 'Back').click();
  await button(page, 'Discard').click();

  await button(page, 'Add part').click();
  await field(page, 'Part').fill('Hose');
  await field(page, 'Unit cost').fill('3');
  await refuses('Quantity', '0', 'Save part', 'Quantity must be from 0.01 to 9,999.');
  await refuses('Quantity', '10,000', 'Save part', 'Quantity must be from 0.01 to 9,999.');
  await field(page, 'Quantity').fill('1');
  await refuses('Unit cost', '-3', 'Save part', 'Unit cost must be from 0 to 9,999,999.');
  expect((await plant.manager.get(`/workorders/${id}`)).totals.total).toBe(0);
});

test('1.234,56 typed in German is 1234.56, also after an edit of another field', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`, {locale: 'de-DE'});
  await addPart(page, 'Pump', '1', '1.234,56');
  await button(page, 'Edit Pump').click();
  await expect(field(page, 'Unit cost')).toHaveValue('1234,56');
  await field(page, 'Quantity').fill('2,5');
  await button(page, 'Save part').click();
  await expect
    .poll(() => plant.manager.get(`/workorders/${id}`))
    .toMatchObject({parts: [{quantity: 2.5, unitCostSnapshot: 1234.56}]});
});

test('logs and parts can be edited and deleted, and a manager re-rates a log at 0', async ({
  plant,
  visit,
}) => {
  const unpaid = await plant.addPerson('technician', {hourlyRate: 0});
  const {id} = await plant.advance(await plant.raise(), 'in_progress', unpaid);
  const page = await visit(unpaid, `orders/${id}`);
  await logTime(page, '45');
  await button(page, /^Edit 45 m/).click();
  await field(page, 'Minutes').fill('60');
  await button(page, 'Save time').click();
  await addPart(page, 'Hose', '0,5', '2.01');
  await expectTotals(page, {'Time worked': '1 h 0 m', Parts: '€1.01'});
  await button(page, 'Edit Hose').click();
  await button(page, 'Delete this part').click();
  await button(page, 'Yes, delete it').click();
  await expect(part(page, 'timeline')).toContainText('deleted a part entry of 0.5 × Hose at €2.01');
  await synced(page);

  const manager = await visit(plant.manager, `orders/${id}`, DESKTOP);
  await button(manager, 'Re-rate').click();
  await field(manager, 'Hourly rate').fill('50');
  await button(manager, 'Apply rate').click();
  await expectTotals(page, {Labour: '€50.00', Total: '€50.00'});
});

test('a timer survives a restart: 95 minutes later Home shows 1:35 and logs 95', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  const start = Date.now();
  await setClocks(page, start);
  await button(page, 'Start timer').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:00:\d\d$/);
  await stored(page, '"stamp"');

  await setClocks(page, start + 95 * 60_000 + MID_MINUTE);
  await page.goto('');
  await expect(page.getByRole('timer')).toHaveText(/^1:35:\d\d$/);
  await button(page, 'Stop timer').click();
  await expect(field(page, 'Minutes')).toHaveValue('95');
  await button(page, 'Save time').click();
  await expect(page.getByRole('timer')).toHaveCount(0);
  await expect
    .poll(async () => (await plant.manager.get(`/workorders/${id}`)).totals.minutes)
    .toBe(95);
});

test('Hold first offers to save the timer, and one over 720 minutes must be split', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await expect(button(page, 'Start timer')).toBeVisible();
  // Online, a reply that was under way while the hours passed would say that none had.
  await goOffline(page);
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await button(page, 'Start timer').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await setClocks(page, start + 13 * HOUR + MID_MINUTE);

  await button(page, 'Hold').click();
  await button(page, 'Save time').click();
  await expect(text(page, 'Minutes must be from 1 to 720.')).toBeVisible();
  await button(page, 'Split into 2 logs').click();
  await button(page, 'Shift handover').click();
  await expect(heading(page)).toContainText('On hold');
  await goOnline(page);
  await expect
    .poll(() => plant.manager.get(`/workorders/${id}`))
    .toMatchObject({
      status: 'on_hold',
      logs: [{minutes: 720}, {minutes: 60}],
    });
});
