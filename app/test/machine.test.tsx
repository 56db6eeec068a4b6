import {screen, waitFor, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {TestPlant} from '../../testing/harness';
import {
  fill,
  followLink,
  launchApp,
  openApp,
  phone,
  press,
  serverForTests,
  setOnline,
  showCodes,
} from './support/openApp';

const {newPlant} = serverForTests();
let plant: TestPlant;
let path: string;

beforeEach(async () => {
  plant = await newPlant();
  path = `assets/${plant.press.id}`;
});

const expectStored = (address: string, fields: object) =>
  waitFor(async () => expect(await plant.manager.get(address)).toMatchObject(fields));

const onDisk = () => JSON.stringify([...phone.databases.values()].map(rows => [...rows]));

test('a scanned machine tells its warning, state, jobs, fixes and notes, and one tap takes its call', async () => {
  const {manager, technician} = plant;
  await plant.advance(await plant.raise(), 'closed', await plant.addPerson('technician'));
  await plant.configure({techniciansTakeWork: true, requireScan: true});
  await plant.orderIn('assigned', {title: 'Loose guard'});
  const call = await plant.raise({title: 'Ram stuck', machineDown: true});
  await manager.patch(`/${path}`, {notes: 'Manual: https://example.com/press.pdf.'});
  await manager.post(`/${path}/warning`, {text: 'Guards are off'});
  await openApp(technician, 'scan');
  await showCodes(['P3-001']);

  const story = [
    'Guards are off',
    'Down',
    'Take this job and start',
    'Verify and start',
    'Replaced the seal.',
    'Machine notes',
  ];
  const told = () => screen.getAllByText(new RegExp(`^(${story.join('|')})$`));
  await waitFor(() => expect(told().map(text => text.props.children)).toEqual(story));
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await press('https://example.com/press.pdf', 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/press.pdf');

  await press('Take this job and start');
  await expectStored(`/workorders/${call.id}`, {
    status: 'in_progress',
    assigneeIds: [technician.id],
    assetVerifiedMethod: 'scanned',
    calledAt: null,
  });
  await screen.findByTestId('order-heading');
  await press('Back');
  const [left, ...more] = await screen.findAllByTestId('scanned-job');
  expect(more).toEqual([]);
  expect(within(left!).getByRole('button', {name: 'Verify and start'})).toBeOnTheScreen();
});

test('a requester sees that it is being worked on, and nothing of the work', async () => {
  await plant.configure({techniciansTakeWork: true});
  await plant.advance(await plant.raise({}, plant.manager), 'in_progress');
  await openApp(plant.requester, path);
  await screen.findByText('Being worked on');
  expect(screen.queryByText(/^(Running|Last fixes|Set a warning)$|Oil leak/)).toBeNull();
});

test('work on another job does not make a breakdown look attended to', async () => {
  await plant.orderIn('in_progress');
  await plant.raise({machineDown: true});
  await openApp(plant.requester, path);
  const state = within(await screen.findByTestId('asset-heading'));
  expect(state.getByText(/^No one has seen it yet/)).toBeOnTheScreen();
  expect(state.getByText('Someone is working on another job here.')).toBeOnTheScreen();
});

test('an unsent warning says so, and a clear made offline leaves a newer one alone', async () => {
  await openApp(plant.technician, path);
  await press('Set a warning');
  setOnline(false);
  await press('Guards are off');
  await press('Set warning');
  await screen.findByText(/Others cannot see it yet/);
  setOnline(true);
  await expectStored(`/${path}`, {warning: {text: 'Guards are off'}});
  await waitFor(() => expect(screen.queryByText(/Others cannot see it yet/)).toBeNull());

  setOnline(false);
  await screen.findByText(/Set < 1 min ago. You are offline/);
  await plant.manager.post(`/${path}/warning`, {text: 'Live wires'});
  await press('Clear the warning');
  await press('Clear warning');
  await waitFor(() => expect(screen.queryByTestId('machine-warning')).toBeNull());
  setOnline(true);
  await within(await screen.findByTestId('machine-warning')).findByText('Live wires');
  await screen.findAllByText(/has set another warning/);
  await expectStored(`/${path}`, {warning: {text: 'Live wires'}});
});

test("a job that was never opened has its machine's fixes and notes offline, after a restart", async () => {
  await plant.configure({techniciansTakeWork: true});
  await plant.advance(await plant.raise({title: 'Worn belt'}), 'closed', plant.manager);
  await plant.manager.patch(`/${path}`, {notes: 'Oil: HLP 46'});
  const job = await plant.orderIn('assigned');
  await openApp(plant.technician);
  await waitFor(() => expect(onDisk()).toMatch(/^(?=.*Worn belt)(?=.*HLP 46)(?=.*Oil leak)/));
  setOnline(false);
  await launchApp();
  await screen.findByRole('button', {name: 'New request'});
  await followLink(`orders/${job.id}`);
  await screen.findByText('#1 Worn belt');
  await screen.findByText('Oil: HLP 46');
});

test('offline, a poster finds and verifies its machine, and its key is kept nowhere', async () => {
  const {id} = await plant.orderIn('assigned');
  const {url, key} = await plant.posterOf();
  await openApp(plant.technician, 'scan');
  await waitFor(() => expect(onDisk()).toMatch(/^(?=.*P3-002)(?=.*Oil leak)/));
  setOnline(false);
  await showCodes([url]);
  await press('Verify and start');
  await waitFor(() => expect(onDisk()).toContain('/app/report/'));
  expect(onDisk()).not.toContain(key);
  await plant.manager.patch(`/${path}`, {tag: 'NEW-1'});
  setOnline(true);
  await expectStored(`/workorders/${id}`, {status: 'in_progress', assetVerifiedMethod: 'scanned'});
});

test('after a rename and a new tag, the old label is a mismatch offline', async () => {
  const {id} = await plant.orderIn('assigned');
  await openApp(plant.technician, `scan?use=verify&then=start&orderId=${id}`);
  await screen.findByText(/Scan the tag on Press 3/);
  await plant.manager.patch(`/${path}`, {name: 'Big press', tag: 'BP-1'});
  await screen.findByText(/Scan the tag on Big press/);
  setOnline(false);
  await showCodes(['P3-001']);
  await screen.findByText('This is not asset Big press (BP-1)');
});

test('the meter asks about a jump of more hours than have passed, and only goes up', async () => {
  const enter = async (hours: string) => {
    await fill('Reading in hours', hours);
    await press('Save reading');
  };
  await plant.technician.post(`/${path}/meter`, {hours: 1200});
  await openApp(plant.manager, path);
  await press('Update meter');
  await enter('');
  await screen.findByText('Enter a number.');
  await enter('12500');
  await screen.findByText(
    /11,300 h more than the last reading of 1,200 h, but only 0 h have passed/,
  );
  await expectStored(`/${path}`, {meterHours: 1200});
  await press('Yes, the meter shows 12,500 h', 'checkbox');
  await press('Save reading');
  await screen.findByText('Reading saved');
  await expectStored(`/${path}`, {meterHours: 12500});

  await press('Update meter');
  await enter('1250,5');
  await screen.findByText(/The last reading was 12500 h/);
  await press(/This corrects a wrong reading/, 'switch');
  await press('Save reading');
  await expectStored(`/${path}`, {meterHours: 1250.5});
});
