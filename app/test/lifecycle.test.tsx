import {screen, waitFor, within} from '@testing-library/react-native';
import {fill, launchApp, openApp, pick, press, serverForTests} from './support/openApp';

const {newPlant} = serverForTests();

const becomes = (plant, id: string, fields: object) =>
  waitFor(async () => expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject(fields));

const total = (label: string, value: string) =>
  waitFor(() => within(screen.getByTestId(`total-${label}`)).getByText(value));

test('a manager assigns as Critical, due in 4 hours', async () => {
  const plant = await newPlant();
  const {id} = await plant.raise();
  await openApp(plant.manager, `orders/${id}`);
  await press('Assign');
  await press(/Sample Technician 1/, 'checkbox');
  await pick('Priority', 'critical');
  await screen.findByText('Suggested for Critical: 4 hours from now.');
  await press('Assign');

  await becomes(plant, id, {status: 'assigned', priority: 'critical'});
  const {dueAt, statusAt} = await plant.manager.get(`/workorders/${id}`);
  expect(Date.parse(dueAt) - Date.parse(statusAt)).toBe(4 * 3_600_000);
});

test('a technician starts, holds, resumes, is blocked without a log, and resolves at 85.00', async () => {
  const plant = await newPlant();
  const {id} = await plant.orderIn('assigned');
  await openApp(plant.technician, `orders/${id}`);
  await screen.findByTestId('timeline');
  await press('Start');
  await press('Skip and start');
  await press('Hold');
  await press('Waiting for access');
  await screen.findByText(/^On hold since/);
  await press('Resume');
  await press('Resolve');
  await fill('Resolution note', 'Replaced the rod seal.');
  await press('Resolve');
  await screen.findByText('Enter the minutes worked.');
  await screen.findByText('Add at least one work log before resolving.');

  await fill('Minutes worked', '90');
  await press('Add part');
  await fill('Part', 'Rod seal');
  await fill('Quantity', '2');
  await fill('Unit cost', '12,50');
  await press('Save part');
  await screen.findByRole('button', {name: 'Edit Rod seal'});
  await press('Resolve');
  await total('Labour', '€60.00');
  await total('Parts', '€25.00');
  await total('Total', '€85.00');
  await becomes(plant, id, {status: 'resolved', totals: {total: 85}});
});

test('a timer is on Home after a restart, and stopping it logs its minute', async () => {
  const plant = await newPlant();
  const {id} = await plant.orderIn('in_progress');
  await openApp(plant.technician, `orders/${id}`);
  await press('Start timer');
  await screen.findByRole('button', {name: 'Stop timer'});
  await launchApp();
  await screen.findByText('Timer running');
  await press('Stop timer');
  await press('Save time');
  await becomes(plant, id, {logs: [{minutes: 1, rateSnapshot: 40}]});
});

test('a requester edits a request, and later closes it, after which it offers nothing', async () => {
  const plant = await newPlant();
  const order = await plant.raise();
  await openApp(plant.requester, `orders/${order.id}`);
  await press('Edit');
  await fill('Title', 'Oil leak at the ram');
  await press('Save changes');
  await becomes(plant, order.id, {title: 'Oil leak at the ram'});

  await plant.advance(order, 'resolved');
  await press('Yes, close');
  await press('Close order');
  await becomes(plant, order.id, {status: 'closed'});
  expect(
    screen.queryAllByRole('button', {name: /^(Edit|Verify|Reopen|No,|Yes,|Cancel|Close|Add|Log)/}),
  ).toEqual([]);
});

test('an edit of a log or a part leaves alone what a manager corrected meanwhile', async () => {
  const plant = await newPlant();
  const {id} = await plant.orderIn('in_progress');
  const path = `/workorders/${id}`;
  await plant.technician.post(`${path}/logs`, {minutes: 90});
  await plant.technician.post(`${path}/parts`, {
    name: 'Hose',
    quantity: 1,
    unitCost: 5,
  });
  const {logs, parts} = await plant.manager.get(path);
  await openApp(plant.technician, `orders/${id}`);
  await press(/^Edit 1 h 30 m/);
  await plant.manager.patch(`${path}/logs/${logs[0].id}`, {minutes: 60});
  await fill('Note', 'Bled the line');
  await press('Save time');
  await becomes(plant, id, {logs: [{minutes: 60, note: 'Bled the line'}]});

  await press('Edit Hose');
  await plant.manager.patch(`${path}/parts/${parts[0].id}`, {unitCost: 7});
  await fill('Quantity', '3');
  await press('Save part');
  await becomes(plant, id, {parts: [{quantity: 3, unitCostSnapshot: 7}]});
});

test('a manager’s Resolve draft remembers whose time it is, whatever others log meanwhile', async () => {
  const plant = await newPlant();
  const {id} = await plant.orderIn('in_progress');
  await openApp(plant.manager, `orders/${id}`);
  await press('Resolve');
  await fill('Resolution note', 'Replaced the rod seal.');
  await fill('Minutes worked', '20');
  await pick('Whose time', plant.manager.id);
  await press('Back');
  await plant.technician.post(`/workorders/${id}/logs`, {minutes: 5, note: 'Fetched the seal'});
  await screen.findAllByText(/Fetched the seal/);
  await press('Resolve');
  await screen.findByDisplayValue('20');
  await press('Resolve');
  await becomes(plant, id, {
    status: 'resolved',
    logs: [{minutes: 5}, {technicianId: plant.manager.id}],
  });
});
