import {screen, waitFor} from '@testing-library/react-native';
import {morningRequests} from '../../testing/morningRequests';
import {followLink, openApp, press, serverForTests, setOnline} from './support/openApp';

const {newPlant} = serverForTests();

test('offline on a phone, a manager triages 15 requests in at most 40 taps', async () => {
  const plant = await newPlant();
  const morning = await morningRequests(plant);
  await openApp(plant.manager);
  await screen.findByRole('button', {name: '2 Machines down'});
  await followLink('orders?status=open');
  await screen.findByText(/^15 orders/);
  await setOnline(false);
  let taps = 0;
  const tap = (name: string | RegExp, role?: string) => press(name, role).then(() => taps++);

  for (const number of morning.declines) {
    await tap(`Select #${number}`, 'checkbox');
  }
  await tap('Decline');
  await screen.findByText('Machine 15 (M-15) will show as Running.');
  await tap('No fault found');
  await screen.findByText(/2 orders declined/);
  for (const [number, original] of morning.duplicates) {
    await tap(`Decide on #${number}`);
    await tap('Duplicate');
    await tap(`Duplicate of #${original}`);
    await screen.findByText(new RegExp(`#${number} joined`));
  }
  for (const {name, numbers} of morning.shares) {
    for (const number of numbers) {
      await tap(`Select #${number}`, 'checkbox');
    }
    await tap('Assign');
    await tap(new RegExp(name));
    await screen.findByText(new RegExp(`assigned to ${name}`));
  }

  expect(taps).toBe(31);
  await setOnline(true);
  await waitFor(async () => expect(await morning.outcome()).toMatchObject(morning.expected));
}, 120_000);

test("a technician's Home has calls, then their jobs by priority and due date, then work on offer", async () => {
  const plant = await newPlant();
  await plant.configure({techniciansTakeWork: true});
  await plant.raise({title: 'Squeaks'});
  for (const [title, priority, dueAt] of [
    ['Low and soon', 'low', '2090-01-01T00:00:00Z'],
    ['High and later', 'high', '2090-06-01T00:00:00Z'],
    ['High and sooner', 'high', '2090-02-01T00:00:00Z'],
    ['Smells burnt', 'critical', '2090-09-01T00:00:00Z'],
  ]) {
    const {id} = await plant.orderIn('assigned', {title});
    await plant.manager.patch(`/workorders/${id}`, {priority, dueAt});
  }
  await plant.raise({title: 'Stopped', machineDown: true});
  await openApp(plant.technician);
  const titles = [/Smells burnt/, /Stopped/, /sooner/, /later/, /Low and soon/, /Squeaks/];
  await waitFor(() => expect(screen.getAllByTestId('order-card')).toHaveLength(titles.length));
  screen
    .getAllByTestId('order-card')
    .forEach((card, place) => expect(card).toHaveTextContent(titles[place]!));

  await press('On my way');
  await press('Back');
  await plant.advance((await plant.manager.get('/workorders?q=squeaks')).items[0], 'cancelled');
  await waitFor(() => expect(screen.queryByText('On offer')).toBeNull());
  await press('Take this job');
  await waitFor(async () => expect(await plant.manager.all('/workorders?calls=true')).toEqual([]));
  expect(await plant.manager.all(`/workorders?assigneeId=${plant.technician.id}`)).toHaveLength(5);
});

test('a technician whose only job is overdue and on hold is told so', async () => {
  const plant = await newPlant();
  const {id} = await plant.orderIn('on_hold');
  await plant.manager.patch(`/workorders/${id}`, {dueAt: '2020-01-01T00:00:00Z'});
  await openApp(plant.technician);
  await screen.findByText('On hold · Overdue');
  expect(screen.queryByText('Nothing is waiting for you')).toBeNull();
});
