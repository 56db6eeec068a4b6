import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {screen, waitFor} from '@testing-library/react-native';
import {createPlant, startServer} from '../../testing/harness';
import {listenLive} from '../../testing/liveListener';
import {fill, followLink, openApp, press, serverForTests, setOnline} from './support/openApp';

const HOUR = 3_600_000;
const {newPlant} = serverForTests();
let plant;
beforeEach(async () => {
  plant = await newPlant();
});

async function beginBreakdown() {
  await followLink(`request?assetId=${plant.press.id}`);
  await screen.findByRole('button', {name: /^Machine: Press 3/});
  await fill('Title', 'Ram is stuck');
  await press('Machine is down', 'switch');
}

test('offline, a queued breakdown counts on Home, and is in the list behind the count', async () => {
  await openApp(plant.manager);
  await screen.findByRole('button', {name: '0 Machines down'});
  await beginBreakdown();
  setOnline(false);
  await press('Submit request');
  await screen.findByTestId('order-heading');
  await press('Back');
  await press('1 Machines down');
  expect(await screen.findByTestId('asset-row')).toHaveTextContent(/Press 3.*Down/);
});

test('“I’ll do it myself” on a stopped machine is never a call', async () => {
  await plant.configure({techniciansTakeWork: true});
  const live = await listenLive(plant.manager);
  await openApp(plant.technician);
  await beginBreakdown();
  await press('I’ll do it myself', 'switch');
  await press('Submit and start');
  const {notice} = await live.heard('notice');
  expect(notice).toMatchObject({kind: 'machine_down', call: false});
  await waitFor(async () =>
    expect(await plant.manager.all('/workorders')).toMatchObject([{status: 'in_progress'}]),
  );
});

test('a manager whose invite’s mail does not leave is not told “Invited”', async () => {
  const mail = createServer(socket =>
    socket
      .on('error', () => {})
      .resume()
      .end('554 No service\r\n'),
  );
  await once(mail.listen(0, '127.0.0.1'), 'listening');
  const env: Record<string, string> = {};
  const server = await startServer({env});
  try {
    const {manager} = await createPlant(server);
    env.SMTP_URL = `smtp://127.0.0.1:${(mail.address() as AddressInfo).port}`;
    env.MAIL_FROM = 'plant@example.com';
    await server.restart();
    await openApp(manager, 'users');
    await press('Invite');
    await fill('E-mail', 'newcomer@example.com');
    await fill('Hourly rate', '40');
    await press('Send invite');
    await screen.findByText(/^The invite’s mail (was refused|has not left yet)/);
  } finally {
    await server.stop();
    mail.close();
  }
});

test('an iPhone is given its ultra-wide lens too, which focuses on a near sticker', async () => {
  const choose = jest.spyOn(require('react-native-vision-camera'), 'useCameraDevice');
  await openApp(plant.requester, 'scan');
  await screen.findByRole('switch', {name: 'Torch'});
  expect(choose).toHaveBeenCalledWith('back', {
    physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
  });
});

describe('a device whose clock is set while its timer runs', () => {
  const RealDate = Date;
  const setClock = (ahead: number) =>
    Object.assign(globalThis, {
      Date: class extends RealDate {
        static override now = () => RealDate.now() + ahead;
        constructor(...given: [number?]) {
          super(...((given.length > 0 ? given : [Date.now()]) as [number]));
        }
      },
    });
  afterEach(() => void Object.assign(globalThis, {Date: RealDate}));

  test('offers the time that has really passed', async () => {
    const {id} = await plant.orderIn('in_progress');
    setClock(-3 * HOUR);
    await openApp(plant.technician, `orders/${id}`);
    await press('Start timer');
    await screen.findByRole('button', {name: 'Stop timer'});
    setClock(0);
    await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(/^0:00:(?!0[01])/));
    await press('Stop timer');
    expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('1');
  });
});
