import {screen, waitFor} from '@testing-library/react-native';
import {colors} from '@/theme/tokens';
import {fill, launchApp, openApp, phone, press, serverForTests, setOnline} from './support/openApp';

const {server, newPlant} = serverForTests();
let plant;
beforeEach(async () => {
  plant = await newPlant();
});

const becomes = (id: string, fields: object) =>
  waitFor(async () => expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject(fields));

test('a disk that cannot be read gives an error and Retry, which finds the queue', async () => {
  const {id} = await plant.raise();
  await openApp(plant.requester, `orders/${id}`);
  await fill('Comment', 'It is getting worse');
  setOnline(false);
  await press('Send comment');
  await screen.findByText('Sample Requester 1 commented.');
  const failures = [...phone.databases.values()].map(rows =>
    jest.spyOn(rows, 'keys').mockImplementation(() => {
      throw new Error('I/O error');
    }),
  );
  await launchApp();
  await screen.findByText(/What this device has stored could not be read/);
  failures.forEach(failure => failure.mockRestore());
  setOnline(true);
  await press('Retry');
  await becomes(id, {activity: [{detail: {text: 'It is getting worse'}}]});
});

test('Home counts no machines until it has them', async () => {
  await plant.raise({machineDown: true});
  await openApp(plant.manager);
  await screen.findByRole('button', {name: '1 Machines down'});
  const stored = () => [...phone.databases.values()].find(rows => rows.has('assets/complete'));
  await waitFor(() => expect(stored()).toBeDefined());
  setOnline(false);
  const rows = stored();
  [...rows.keys()].filter(key => key.startsWith('assets/')).forEach(key => rows.delete(key));
  await launchApp();
  await screen.findByRole('button', {name: /^\D*Machines down/});
  expect(screen.queryByRole('button', {name: '0 Machines down'})).toBeNull();
});

test('an asset’s form keeps its text when someone deletes the asset', async () => {
  await openApp(plant.manager, `asset-form/${plant.press.id}`);
  await fill('Notes', 'Grease the ram weekly');
  await plant.manager.delete(`/assets/${plant.press.id}`);
  await press('Save asset');
  await screen.findByText(/This asset does not exist/);
  expect(screen.getByDisplayValue('Grease the ram weekly')).toBeOnTheScreen();
});

test('re-rating a log leaves alone a rate that another manager set meanwhile', async () => {
  const apprentice = await plant.addPerson('technician', {hourlyRate: 0});
  const {id} = await plant.advance(await plant.raise(), 'resolved', apprentice);
  const change = (fields: object) => plant.manager.patch(`/users/${apprentice.id}`, fields);
  await change({hourlyRate: 20});
  await openApp(plant.manager, `orders/${id}`);
  await screen.findByText(`30 m · ${apprentice.name}`);
  await press('Re-rate');
  await screen.findByDisplayValue('20');
  await change({hourlyRate: 25, name: 'Sample Apprentice'});
  await screen.findByText(/It is also Sample Apprentice’s rate/);
  await press('Apply rate');
  await becomes(id, {logs: [{rateSnapshot: 25}]});
});

test('a manager books a removed technician’s time in one tap', async () => {
  const {id} = await plant.orderIn('in_progress', {machineDown: true});
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [plant.manager.id]});
  await plant.technician.post('/late-entries', {
    workOrderId: id,
    text: 'Work log of 2 h',
    logs: [{minutes: 120}],
  });
  await openApp(plant.manager, 'inbox');
  for (const place of await screen.findAllByText(/^Down: Press 3.*Hall A/)) {
    expect(place).toHaveStyle({color: colors.error});
  }
  await press(/^Late entry/);
  await press(/^Book 2 h.* to Sample Technician 1/);
  await becomes(id, {logs: [{minutes: 120, technicianId: plant.technician.id}]});
});

test('each of 60 matching parts can be reached', async () => {
  for (let size = 10; size < 70; size++) {
    await plant.manager.post('/parts', {name: `Bearing 62${size}`, unit: 'piece', unitCost: 4});
  }
  const {id} = await plant.orderIn('in_progress');
  await openApp(plant.technician, `orders/${id}`);
  await press('Add part');
  await fill('Part', 'bearing');
  await press('Show more (56 left)');
  await press('Show more (26 left)');
  await waitFor(() => expect(screen.getAllByText(/^Bearing 62/)).toHaveLength(60));
});

test('a wrong sign-in code leaves its boxes empty', async () => {
  await launchApp();
  await fill('Server address', server().url);
  await press('Connect');
  await fill('E-mail', plant.requester.email);
  await press('Send code');
  const code = await server().codeFor(plant.requester.email);
  await fill('Sign-in code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/code is (wrong|not right)/i);
  await waitFor(() => expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(''));
});
