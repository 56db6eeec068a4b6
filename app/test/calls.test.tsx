import {screen, waitFor} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import {
  fill,
  followLink,
  openApp,
  press,
  serverForTests,
  setOnline,
  showCodes,
} from './support/openApp';

const {newPlant} = serverForTests();

const CALL = 'Machine down: Press 3 (P3-001), Hall A';

test('a technician on shift is called, takes the job at the machine, and hands it over', async () => {
  const plant = await newPlant();
  await plant.configure({techniciansTakeWork: true});
  const relief = await plant.addPerson('technician');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await openApp(plant.technician);
  await press('Start shift');
  await screen.findByText('On shift');

  await plant.raise({machineDown: true});
  await screen.findByText(CALL);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(await relief.all('/notifications')).toEqual([]);

  await followLink('scan');
  await showCodes(['P3-001']);
  await press('Take this job and start');
  await press('Hand over');
  await fill('What should the next person know?', 'The new motor is on the bench.');
  await press('Hand it over');
  await waitFor(async () =>
    expect(await relief.all('/notifications')).toMatchObject([{call: true}]),
  );
  await waitFor(() => expect(screen.queryByText(CALL)).toBeNull());
});

test('a call that is answered offline stops calling at once', async () => {
  const plant = await newPlant();
  await plant.orderIn('assigned', {machineDown: true});
  await openApp(plant.technician);
  const dismiss = ['button', {name: 'Dismiss call'}] as const;
  await screen.findByRole(...dismiss);
  await screen.findByRole('button', {name: 'On my way'});
  await setOnline(false);
  await press('On my way');
  await screen.findByText('You are on the way');
  expect(screen.queryByRole(...dismiss)).toBeNull();
});

test('whoever hands a job over can take it back, and reads that it is gone once another has it', async () => {
  const plant = await newPlant();
  await plant.configure({techniciansTakeWork: true});
  const {id} = await plant.orderIn('in_progress', {machineDown: true});
  await plant.technician.post(`/workorders/${id}/handover`, {note: 'The motor is on the bench.'});
  await openApp(plant.technician);
  await screen.findByRole('button', {name: 'Take it back'});
  await followLink(`orders/${id}`);
  await screen.findByTestId('timeline');
  await (await plant.addPerson('technician')).post(`/workorders/${id}/take`);
  await screen.findByText('This job is no longer on offer');
});

test('the next shift finds the call waiting, opens it, takes it and resolves it', async () => {
  const plant = await newPlant();
  await plant.configure({techniciansTakeWork: true});
  const relief = await plant.addPerson('technician');
  const {id} = await plant.orderIn('in_progress', {machineDown: true});
  await plant.technician.post(`/workorders/${id}/handover`, {note: 'The motor is on the bench.'});
  await openApp(relief);
  await press(/^Machine down: Press 3/);
  await screen.findByTestId('timeline');
  expect(screen.queryByText(CALL)).toBeNull();
  await press('Take this job');
  await press('Resume');
  await press('Resolve');
  await fill('Resolution note', 'Fitted the new motor.');
  await fill('Minutes worked', '45');
  await press('Resolve');
  await waitFor(async () =>
    expect(await plant.requester.all('/notifications')).toMatchObject([{kind: 'resolved'}]),
  );

  await openApp(plant.requester, 'inbox');
  await press(/^Resolved: is it fixed/);
  await press('Yes, close');
  await press('Close order');
  await waitFor(async () => expect((await relief.get(`/workorders/${id}`)).status).toBe('closed'));
});

test('a manager changes the plant’s settings, and is warned before signing out offline', async () => {
  const plant = await newPlant();
  await openApp(plant.manager, 'settings');
  await press(/^Plant settings/);
  await press('Technicians on shift', 'radio');
  await fill('Minutes between reminders', '0');
  await press('Save settings');
  await screen.findByText('Settings saved');
  expect((await plant.manager.get('/me')).organization).toMatchObject({
    techniciansTakeWork: true,
    remindAfterMinutes: 0,
  });

  await setOnline(false);
  await screen.findByText(/Changes here need a connection/);
  await press('Sign out');
  await screen.findByText('No one can sign in on this device until the network is back.');
});
