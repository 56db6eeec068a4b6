import {DAY_MS} from '@mmt/domain';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {freshEmail, type TestPlant} from '../../testing/harness';
import {fill, followLink, openApp, press, serverForTests, showCodes} from './support/openApp';

const {newPlant} = serverForTests();
let plant: TestPlant;

beforeEach(async () => {
  plant = await newPlant();
});

const shows = (words: string | RegExp) => screen.findAllByText(words);

test('a manager adds an asset, reads its meter and deletes it', async () => {
  await openApp(plant.manager, 'assets');
  await shows('Press 4');
  await press('Add asset');
  await fill('Name', 'Lathe 1');
  await fill('Tag', 'p3-001');
  await press('Save asset');
  await shows('This tag is already on Press 3.');
  await fill('Tag', 'L-001');
  await press('Save asset');
  await press('Update meter');
  await fill('Reading in hours', '120,5');
  await press('Save reading');
  await shows('Reading saved');
  expect(await plant.manager.all('/assets?q=lathe')).toMatchObject([{meterHours: 120.5}]);
  await press('Delete asset');
  await press('Delete');
  await shows('Asset deleted');
  await waitFor(() => expect(screen.getAllByTestId('asset-row')).toHaveLength(2));
});

test('a scan lets a technician verify and start in one tap, and a link does not', async () => {
  const {id} = await plant.orderIn('assigned');
  await openApp(plant.technician, `assets/${plant.press.id}?tag=P3-001&method=scanned`);
  await shows('Your active orders');
  await screen.findByTestId('order-card');
  expect(screen.queryByTestId('scanned-job')).toBeNull();

  await followLink('scan');
  await showCodes(['P3-001']);
  await press('Verify and start');
  await waitFor(async () =>
    expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
      status: 'in_progress',
      assetVerifiedMethod: 'scanned',
    }),
  );
});

test('a plan is made with the date picker, shows on Home, and generates an order', async () => {
  const due = new Date(Date.now() + 5 * DAY_MS);
  await openApp(plant.manager, 'plans');
  await press('Add plan');
  await press(/^Machine:/);
  await press(/Press 3/);
  await fill('Title', 'Change the oil');
  await press(/^Next due/);
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, due);
  await press('Save plan');
  await shows('Never');
  await followLink('');
  await shows('Plans due in the next 7 days');
  await press(/Change the oil/);
  await press('Generate now');
  await shows('#1 Change the oil');
  expect(await plant.manager.all('/workorders')).toMatchObject([{dueAt: due.toISOString()}]);
});

test('a part is added to the catalogue', async () => {
  await openApp(plant.manager, 'parts');
  await press('Add a part');
  await fill('Name', 'Seal kit');
  await fill('Unit cost', '12,50');
  await press('Save part');
  expect(await screen.findByTestId('part-row')).toHaveTextContent(/Seal kit.*12.50/);
});

test('a manager invites a technician and changes another’s rate', async () => {
  const email = freshEmail();
  await openApp(plant.manager, 'users');
  await press('Invite');
  await fill('E-mail', email);
  await fill('Hourly rate', '38');
  await press('Send invite');
  await shows('Pending');
  expect(await plant.manager.all('/invites')).toMatchObject([{email, hourlyRate: 38}]);
  await press(/Sample Technician 1/);
  await fill('Hourly rate', '45');
  await press('Save user');
  await shows(/Technician · €45.00/);
});

test('analytics hands the chart its names as data, and says when there is none', async () => {
  await plant.manager.patch(`/assets/${plant.press.id}`, {name: '<b>Press</b>'});
  await plant.orderIn('closed');
  await openApp(plant.manager, 'analytics');
  await shows('<b>Press</b>');
  const [, costliest] = screen.getAllByTestId('web-view', {includeHiddenElements: true});
  expect(costliest?.props.source.html.includes('"label":"\\u003cb>Press\\u003c/b>"')).toBe(true);

  await followLink('analytics?from=2020-01-01&to=2020-01-31');
  await shows('No data in this range.');
  expect(screen.getByTestId('figure-compliance')).toHaveTextContent(/—/);
});

test('settings mute a notification and sign out', async () => {
  await openApp(plant.requester, 'settings');
  await press('My request is resolved', 'switch');
  await waitFor(async () =>
    expect((await plant.requester.get('/me')).user.mutedNotices).toEqual(['resolved']),
  );
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  expect((await plant.requester.send('GET', '/me')).status).toBe(401);
});
