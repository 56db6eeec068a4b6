import ImageResizer from '@bam.tech/react-native-image-resizer';
import {act, screen, waitFor} from '@testing-library/react-native';
import {freshEmail} from '../../testing/harness';
import {
  fill,
  followLink,
  launchApp,
  openApp,
  phone,
  pick,
  plainPhoto,
  press,
  serverForTests,
  setOnline,
} from './support/openApp';

const {server, newPlant} = serverForTests();

async function beginRequest(title: string) {
  await press('New request');
  await press(/^Machine:/);
  await press(/^Press 3/);
  await fill('Title', title);
}

test('a new phone asks once for the server, signs in by code and keeps the token in the keychain', async () => {
  const plant = await newPlant();
  const email = freshEmail();
  await plant.manager.post('/invites', {email, role: 'technician'});
  await launchApp();
  await fill('Server address', 'not an address');
  await press('Connect');
  await screen.findByText(/Enter an address/);
  await fill('Server address', ` ${server().url}/app/orders `);
  await press('Connect');
  await fill('E-mail', email);
  await press('Send code');
  await fill('Sign-in code', await server().codeFor(email));
  await screen.findByText(/You have joined Sample Plant as a technician/);
  await fill('Your name', 'Sample Newcomer');
  await press('Continue');
  await screen.findByText('My jobs');

  const {token} = JSON.parse([...phone.keychain.values()][0]);
  expect(token).toBeTruthy();
  expect(
    [...phone.databases.values()].flatMap(database => [...database.values()]).join(),
  ).not.toContain(token);
  await launchApp();
  await screen.findByText('My jobs');
});

test('a link that comes while signed out opens after sign-in', async () => {
  const plant = await newPlant();
  const {id} = await plant.raise();
  await openApp(plant.requester);
  await plant.requester.post('/auth/signout');
  await screen.findByText(/Your sign-in has ended/);
  await followLink(`orders/${id}`);
  await fill('E-mail', plant.requester.email);
  await press('Send code');
  await fill('Sign-in code', await server().codeFor(plant.requester.email));
  expect(await screen.findByText('Sample Requester 1 raised the request.')).toBeOnTheScreen();
});

test('a request with a camera photo and a gallery photo reaches the server', async () => {
  const plant = await newPlant();
  await openApp(plant.requester);
  await beginRequest('Ram is stuck');
  await press('Machine is down', 'switch');
  await press('Camera');
  await waitFor(() => expect(screen.getByRole('button', {name: 'Shutter'})).toBeEnabled());
  await press('Shutter');
  await screen.findByText('Photos (1 of 5)');
  phone.gallery = [await plainPhoto()];
  await press('Gallery');
  await screen.findByText('Photos (2 of 5)');
  await pick('Category', 'hydraulic');
  await press('Submit request');

  await waitFor(async () =>
    expect((await plant.manager.get('/workorders?full=true')).items).toMatchObject([
      {
        title: 'Ram is stuck',
        priority: 'high',
        category: 'hydraulic',
        attachments: [{uploadState: 'uploaded'}, {uploadState: 'uploaded'}],
      },
    ]),
  );
  await screen.findByText('Sample Requester 1 raised the request.');
});

test('each photo source offers the other when it is denied', async () => {
  const plant = await newPlant();
  Object.assign(phone, {gallery: 'denied'});
  phone.camera.allowed = false;
  await openApp(plant.requester, 'request');
  await press('Camera');
  await press('Choose a photo instead');
  expect(await screen.findByRole('button', {name: 'Take a photo instead'})).toBeOnTheScreen();
});

test('an offline request survives a restart, and takes its number when the network is back', async () => {
  const plant = await newPlant();
  await openApp(plant.requester);
  await beginRequest('No signal here');
  await act(async () => setOnline(false));
  await press('Submit request');
  await screen.findByText(/^Saved on this device. Maintenance has not been told yet/);

  await launchApp();
  await screen.findByText('Pending sync');
  await screen.findByText(/^Not sent yet/);
  await followLink('sync');
  await screen.findByText('1 waiting · 0 not sent');
  expect((await plant.manager.get('/workorders')).items).toEqual([]);

  await act(async () => setOnline(true));
  await screen.findByText('Everything is sent');
  await press('Back');
  await screen.findByText('#1');
  expect((await plant.manager.get('/workorders')).items).toHaveLength(1);
});

test('the list searches, and the inbox opens an order', async () => {
  const plant = await newPlant();
  await plant.orderIn('resolved', {title: 'Belt slips'});
  await plant.raise({title: 'Motor hums'});
  await openApp(plant.requester, 'orders');
  await screen.findByText(/^2 orders/);
  await fill('Search number, words or machine', 'BELT');
  await screen.findByText(/^1 order /);
  await followLink('inbox');
  await press(/Resolved: is it fixed/);
  expect(await screen.findByText('Is it fixed?')).toBeOnTheScreen();
});

test('a photo removed while others are prepared stays removed, and the wait leaves no error', async () => {
  const plant = await newPlant();
  await openApp(plant.requester);
  await beginRequest('Ram is stuck');
  phone.gallery = [await plainPhoto('red', 100, 100)];
  await press('Gallery');
  await screen.findByText('Photos (1 of 5)');

  let finish = () => {};
  const resize = ImageResizer.createResizedImage;
  jest.spyOn(ImageResizer, 'createResizedImage').mockImplementationOnce(async (...args) => {
    await new Promise<void>(resolve => (finish = resolve));
    return resize(...args);
  });
  phone.gallery = [await plainPhoto(), await plainPhoto()];
  await press('Gallery');
  await press('Remove photo 1');
  await press('Submit request');
  await screen.findByText(/still being prepared/);
  finish();
  await screen.findByText('Photos (2 of 5)');
  await waitFor(() => expect(screen.queryByText(/still being prepared/)).toBeNull());
  await press('Submit request');
  await waitFor(async () =>
    expect(await plant.manager.all('/workorders?full=true')).toMatchObject([
      {attachments: [{width: 320}, {width: 320}]},
    ]),
  );
});
