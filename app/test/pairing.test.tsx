import {screen, waitFor} from '@testing-library/react-native';
import {
  fill,
  followLink,
  launchApp,
  phone,
  press,
  serverForTests,
  setOnline,
  showCodes,
} from './support/openApp';

const {server, newPlant} = serverForTests();

test('a new tablet pairs by QR with nothing typed, and offline asks who is reporting', async () => {
  const plant = await newPlant();
  const {id} = await plant.manager.post('/users', {
    name: 'Line 2 tablet',
    role: 'requester',
    shared: true,
  });
  const newLink = () => plant.manager.post(`/users/${id}/signin-link`);
  const [used, fresh] = [await newLink(), await newLink()];
  await plant.manager.post('/auth/link', {key: used.key});

  await launchApp();
  await press(/Scan a QR code/);
  await showCodes([(await plant.posterOf()).url]);
  await screen.findByText('Not a sign-in code');
  await showCodes([used.url]);
  await screen.findByText(/already been used/);
  await showCodes([fresh.url], {frames: 5});
  await press('New request');
  await press(/^Machine:/);
  await press(/^Press 3/);
  const stored = [
    ...phone.keychain.values(),
    ...[...phone.databases.values()].flatMap(each => [...each.values()]),
  ];
  expect(stored.join()).not.toContain(fresh.key);

  setOnline(false);
  await fill('Title', 'Belt is slipping');
  await fill('Who is reporting?', 'Sample Ana');
  await press('Submit request');
  await screen.findByText('Not sent yet');

  await launchApp();
  await screen.findByText(/Belt is slipping/);
  await followLink(`request?assetId=${plant.otherPress.id}`);
  await fill('Title', 'Door is stuck');
  await press('Sample Ana', 'checkbox');
  await press('Submit request');
  setOnline(true);
  const reported = {requesterId: id, reporterName: 'Sample Ana'};
  await waitFor(async () =>
    expect(await plant.manager.all('/workorders')).toMatchObject([reported, reported]),
  );
});

test('the address is tried again, as iOS refuses while it asks about the local network', async () => {
  await launchApp();
  setOnline(false);
  await fill('Server address', server().url);
  await press('Connect');
  await screen.findByText(/Local Network is on/);
  await press('Connect');
  setTimeout(() => setOnline(true), 300);
  await screen.findByLabelText('E-mail');
});
