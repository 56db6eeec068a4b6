// The fixtures are what released versions left on a technician's device. Never edit one: when
// STORED_FORMAT goes up, add a migration, and a new fixture beside them.
import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {assetSchema, orderSchema, profileSchema} from '@mmt/domain';
import {afterAll, describe, expect, test} from 'vitest';
import {createPlant, startServer} from '../../../testing/harness';
import {STORED_FORMAT} from '@/redux/StorePersistor';
import {recordsOf} from '@/sync/lookups';
import {JPEG} from './support/changes';
import {startFaultyLink} from './support/faultyLink';
import {SimulatedDevice} from './support/simulatedDevice';

const FOLDER = new URL('fixtures/', import.meta.url);
const server = await startServer();
afterAll(() => server.stop());

test('the present format has a fixture', () => {
  expect(readdirSync(FOLDER)).toContain(`device-format-${STORED_FORMAT}.json`);
});

const RESOLVED = {
  status: 'resolved',
  assetVerifiedMethod: 'scanned',
  totals: {minutes: 90, total: 85},
};
const RAISED = {title: 'Guard is loose', description: 'On the left side', priority: 'high'};

function deviceHolding(stored: string, address: string) {
  const {ids, disk} = JSON.parse(stored);
  const device = new SimulatedDevice(address);
  device.disks.set(ids.technician, new Map(Object.entries(disk)));
  return device;
}

describe.each(readdirSync(FOLDER))('%s', name => {
  const stored = readFileSync(new URL(name, FOLDER), 'utf8');
  const {ids} = JSON.parse(stored);

  test('opens whole with no network', async () => {
    const link = await startFaultyLink(server.url);
    link.choose = () => 'dropRequest';
    const device = await deviceHolding(stored, link.url).start({id: ids.technician, token: 'none'});
    // The last is a resolution that was begun on the cancelled order.
    await expect.poll(() => device.entries).toHaveLength(18);
    expect(device.state.drafts.timer).toMatchObject({orderId: ids.job});
    expect(JSON.stringify(device.state.drafts)).toContain('Half-written');
    device.orders.forEach(order => orderSchema.parse(order));
    expect(recordsOf(device.state, 'assets').map(asset => assetSchema.parse(asset))).toHaveLength(
      2,
    );
    expect(recordsOf(device.state, 'users')).toHaveLength(3);
    profileSchema.parse(device.state.profile.current);
    expect(device.orders.find(order => order.id === ids.job)).toMatchObject(RESOLVED);
    expect(device.orders.find(order => order.number === 0)).toMatchObject(RAISED);
    await device.kill();
    link.close();
  });

  test('has a queue that the server accepts', async () => {
    const plant = await createPlant(server);
    const job = await plant.orderIn('assigned');
    // The same records exist on this server under other ids.
    const here = {...plant, job};
    const moved = Object.keys(ids).reduce(
      (text, what) => text.replaceAll(ids[what], here[what].id),
      stored,
    );
    const device = deviceHolding(moved, server.url);
    device.photos.has = () => true;
    device.photos.get = () => JPEG;
    await (await device.start(plant.technician)).drained();

    const photo = {attachments: [{uploadState: 'uploaded'}]};
    expect(await plant.manager.all('/workorders?full=true')).toMatchObject([
      {...RAISED, ...photo},
      {...RESOLVED, ...photo},
    ]);
    expect(device.entries).toMatchObject([
      {state: 'refused', reason: expect.stringContaining('Already cancelled')},
      {state: 'refused', change: {body: {note: 'Begun'}}},
    ]);
    await device.kill();
  });
});

test('a requester’s device from release 1.0.0 drops its money', async () => {
  const {ids, disk} = JSON.parse(readFileSync(new URL('device-format-2.json', FOLDER), 'utf8'));
  const held = JSON.parse(disk[`orders/${ids.job}`]);
  held.order.logs = [{id: 'log', minutes: 60, rateSnapshot: 777.25}];
  held.order.totals.labour = held.order.totals.total = 777.25;
  disk[`orders/${ids.job}`] = JSON.stringify(held);
  disk['directory/parts'] = JSON.stringify([{id: 'part', name: 'Seal kit', unitCost: 777.25}]);
  disk['profile/current'] = disk['profile/current'].replace('"technician"', '"requester"');
  const device = deviceHolding(JSON.stringify({ids, disk}), server.url);
  await (await device.start({id: ids.technician, token: 'none'})).close();
  const stored = JSON.stringify([...device.disks.get(ids.technician)]);
  expect([stored.includes('Seal kit'), stored.includes('777.25')]).toEqual([true, false]);
});

test.each([
  ['its own hold', 'in_progress'],
  ['a lock-out that it had not seen', 'on_hold'],
])('a Resume that release 1.0.0 queued meets %s, and leaves it %s', async (_hold, status) => {
  const {manager, technician, orderIn} = await createPlant(server);
  const order = await orderIn('in_progress');
  if (status === 'on_hold') {
    await manager.post(`/workorders/${order.id}/status`, {to: status, note: 'Stop, locked out'});
  }
  const entries = [
    {to: 'on_hold', action: 'hold', note: 'Lunch'},
    {to: 'in_progress', action: 'resume'},
  ].map((body, place) => ({
    id: randomUUID(),
    orderId: order.id,
    change: {type: 'status', body},
    place: Date.now() + place,
    state: 'waiting',
  }));
  const disk = Object.fromEntries([
    ['queue/_persist', '{"version":2}'],
    ...entries.map(entry => [`queue/${entry.id}`, JSON.stringify(entry)]),
  ]);
  const device = deviceHolding(
    JSON.stringify({ids: {technician: technician.id}, disk}),
    server.url,
  );
  await (await device.start(technician)).drained();
  expect(await manager.get(`/workorders/${order.id}`)).toMatchObject({status});
  await device.kill();
});
