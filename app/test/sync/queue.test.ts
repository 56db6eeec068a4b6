import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createPlant, eventually, signInAs, startServer} from '../../../testing/harness';
import {statusChange} from '@/data/statusChange';
import {JPEG, keepPhotos, raiseOn} from './support/changes';
import {startFaultyLink} from './support/faultyLink';
import {SimulatedDevice} from './support/simulatedDevice';

const server = await startServer();
afterAll(() => server.stop());

let plant, link, device: SimulatedDevice;
beforeEach(async () => {
  plant = await createPlant(server);
  link = await startFaultyLink(server.url);
  device = new SimulatedDevice(link.url);
});
afterEach(async () => {
  vi.useRealTimers();
  await device.kill();
  link.close();
});

async function offlineAs(person) {
  await (await device.start(person)).caughtUp();
  link.choose = () => 'dropRequest';
  await device.session.syncNow();
}

async function reconnect() {
  link.choose = () => undefined;
  await device.drained();
}

const submit = (id, ...changes) => device.session.queue.submit(id, ...changes);
const act = (id, action, more?) =>
  submit(
    id,
    statusChange(
      device.orders.find(order => order.id === id),
      action,
      more,
    ),
  );
const onServer = id => plant.manager.get(`/workorders/${id}`);

test('A and C arrive once and B is kept, though the app dies before A is answered', async () => {
  await plant.orderIn('closed', {assetId: plant.otherPress.id});
  await offlineAs(plant.requester);
  const a = await raiseOn(device, plant.press.id, {title: 'Request A'});
  await raiseOn(device, plant.otherPress.id, {title: 'Request B', description: 'Its text'});
  await raiseOn(device, plant.press.id, {title: 'Request C'});
  await plant.manager.delete(`/assets/${plant.otherPress.id}`);

  link.choose = method => (method === 'POST' ? 'dropReply' : undefined);
  await eventually(
    'A to be stored',
    async () => (await plant.manager.send('GET', `/workorders/${a}`)).status === 200,
  );
  await device.start(plant.requester);
  await reconnect();

  const titles = (await plant.manager.all('/workorders?status=open')).map(order => order.title);
  expect(titles.sort()).toEqual(['Request A', 'Request C']);
  expect(device.entries).toMatchObject([
    {
      state: 'refused',
      reason: expect.stringContaining('archived'),
      change: {body: {title: 'Request B', description: 'Its text'}},
    },
  ]);
});

test('raised with 2 photos and cancelled offline: one order, 2 photos, open then cancelled', async () => {
  await offlineAs(plant.requester);
  const id = await raiseOn(device, plant.press.id, {photoIds: keepPhotos(device, 2)});
  await act(id, 'cancel');
  await reconnect();
  expect(await onServer(id)).toMatchObject({
    number: 1,
    events: [{to: 'open'}, {to: 'cancelled'}],
    attachments: [{uploadState: 'uploaded'}, {uploadState: 'uploaded'}],
  });
  await eventually('the files to be freed', () => device.photos.size === 0);
});

test('a log, part, photo and status whose replies are lost each happen once', async () => {
  const {id} = await plant.orderIn('in_progress');
  await offlineAs(plant.technician);
  await submit(
    id,
    {type: 'addLog', body: {id: randomUUID(), minutes: 10}},
    {type: 'addPart', body: {id: randomUUID(), name: 'Seal', quantity: 1, unitCost: 1}},
  );
  await act(id, 'resolve', {note: 'Replaced the seal.', photoIds: keepPhotos(device, 1)});
  const tries = new Map();
  link.choose = (method, path) =>
    method === 'POST' && tries.set(path, (tries.get(path) ?? 0) + 1).get(path) <= 2
      ? 'dropReply'
      : undefined;
  await device.drained();

  const order = await onServer(id);
  expect([...tries.values()]).toEqual([3, 3, 3, 3]);
  expect(
    [order.logs, order.parts, order.attachments, order.events].map(list => list.length),
  ).toEqual([1, 1, 1, 4]);
  expect(device.entries).toEqual([]);
});

test('4.25 of a part at an edited 3.20 is 13.60, whatever the catalogue says by then', async () => {
  const part = await plant.manager.post('/parts', {name: 'Oil', unit: 'l', unitCost: 3});
  const {id} = await plant.orderIn('in_progress');
  await offlineAs(plant.technician);
  await submit(id, {
    type: 'addPart',
    body: {id: randomUUID(), partId: part.id, name: 'Oil', quantity: 4.25, unitCost: 3.2},
  });
  await plant.manager.patch(`/parts/${part.id}`, {unitCost: 9});
  await reconnect();
  expect((await onServer(id)).totals.parts).toBe(13.6);
});

test('a hold made offline and the manager’s edit both survive', async () => {
  const {id} = await plant.orderIn('in_progress');
  await offlineAs(plant.technician);
  await act(id, 'hold', {note: 'Waiting for parts'});
  await plant.manager.patch(`/workorders/${id}`, {description: 'Only on cold mornings'});
  await reconnect();
  expect(await onServer(id)).toMatchObject({
    status: 'on_hold',
    description: 'Only on cold mornings',
  });
});

test('a late Start is no Resume, and the log behind it still goes through', async () => {
  const order = await plant.orderIn('assigned');
  await offlineAs(plant.technician);
  await act(order.id, 'start');
  await submit(order.id, {type: 'addLog', body: {id: randomUUID(), minutes: 45}});
  await plant.advance(order, 'on_hold');
  await reconnect();
  expect(await onServer(order.id)).toMatchObject({status: 'on_hold', totals: {minutes: 45}});
  expect(device.toasts).toContainEqual(
    expect.objectContaining({
      title: 'Not sent: Start',
      message: expect.stringContaining('Already put on hold'),
    }),
  );
  expect(device.orders).toMatchObject([{status: 'on_hold', pending: false}]);
});

test('an old Resolve never lands on a reopened order, and its photo is kept', async () => {
  const order = await plant.orderIn('in_progress');
  await plant.technician.post(`/workorders/${order.id}/logs`, {minutes: 5});
  await offlineAs(plant.technician);
  await act(order.id, 'resolve', {note: 'An old answer to it.', photoIds: keepPhotos(device, 1)});
  await plant.advance(order, 'resolved');
  await plant.advance(order, 'in_progress');
  await reconnect();
  expect((await onServer(order.id)).status).toBe('in_progress');
  expect(device.entries).toMatchObject([
    {reason: expect.stringContaining('Reopened by')},
    {state: 'refused', change: {type: 'photo'}},
  ]);
  expect(device.photos.size).toBe(1);
  await device.session.queue.discard(device.entries[0]);
  expect([device.entries.length, device.photos.size]).toEqual([0, 0]);
});

test('a Resolve behind a refused Reopen stands by itself, and can be sent again', async () => {
  const order = await plant.orderIn('resolved');
  await offlineAs(plant.technician);
  await act(order.id, 'reopen', {note: 'Forgot the guard.'});
  await act(order.id, 'resolve', {note: 'Refitted the guard.', photoIds: keepPhotos(device, 2)});
  await plant.advance(order, 'in_progress');
  await reconnect();
  await eventually('the fresh order', () => device.orders[0].status === 'in_progress');
  await device.session.queue.discard(device.entries[0]);
  await device.session.queue.resubmit(device.entries[0]);
  await device.drained();
  expect(await onServer(order.id)).toMatchObject({
    resolutionNote: 'Refitted the guard.',
    attachments: [{uploadState: 'uploaded'}, {uploadState: 'uploaded'}],
  });
});

test('the photos of a Resolve that came second can be sent alone', async () => {
  const order = await plant.orderIn('in_progress');
  await plant.technician.post(`/workorders/${order.id}/logs`, {minutes: 5});
  await offlineAs(plant.technician);
  await act(order.id, 'resolve', {note: 'Refitted the guard.', photoIds: keepPhotos(device, 1)});
  await plant.advance(order, 'resolved');
  await reconnect();
  await device.session.queue.salvagePhotos(device.entries[0]);
  await device.drained();
  expect((await onServer(order.id)).attachments).toMatchObject([
    {kind: 'after', uploadState: 'uploaded'},
  ]);
  expect(device.entries).toMatchObject([{change: {body: {note: 'Refitted the guard.'}}}]);
});

test('a photo added before a Cancel arrives before it', async () => {
  const {id} = await plant.raise();
  await offlineAs(plant.requester);
  await submit(id, {type: 'photo', body: {id: keepPhotos(device, 1)[0], kind: 'issue'}});
  await act(id, 'cancel');
  await reconnect();
  expect(await onServer(id)).toMatchObject({
    status: 'cancelled',
    attachments: [{uploadState: 'uploaded'}],
  });
});

test('a failed photo that is discarded is marked failed, and frees its place', async () => {
  await offlineAs(plant.requester);
  const photoIds = keepPhotos(device, 5);
  const id = await raiseOn(device, plant.press.id, {photoIds});
  link.choose = (method, path) =>
    method === 'POST' && path.endsWith('/attachments') ? 503 : undefined;
  await device.drained();
  expect(device.entries.map(entry => [entry.state, entry.attempts])).toEqual(
    Array(5).fill(['failed', 4]),
  );
  await device.session.queue.discard(device.entries[0]);
  await reconnect();
  expect((await onServer(id)).attachments[0]).toMatchObject({
    id: photoIds[0],
    uploadState: 'failed',
  });
  expect((await plant.requester.upload(id, {kind: 'issue'}, JPEG)).status).toBe(201);
});

test('a refused request has the edits that waited behind it, and they undo no correction', async () => {
  await plant.orderIn('closed');
  await offlineAs(plant.requester);
  const id = await raiseOn(device, plant.press.id, {title: 'First'});
  await submit(id, {type: 'edit', body: {title: 'Second', description: 'Added later'}});
  await plant.manager.delete(`/assets/${plant.press.id}`);
  await reconnect();
  expect(device.entries).toMatchObject([{change: {type: 'raise', body: {title: 'Second'}}}]);
  await device.session.queue.resubmit(device.entries[0], {
    assetId: plant.otherPress.id,
    title: 'Third',
  });
  await device.drained();
  expect(await onServer(id)).toMatchObject({title: 'Third', description: 'Added later'});
});

test('time that the device already knows to be too late is kept under "Not sent"', async () => {
  const {id} = await plant.orderIn('resolved');
  await offlineAs(plant.technician);
  await device.session.queue.submitSpent(
    {orderId: id, subject: '#1'},
    {type: 'addLog', body: {id: randomUUID(), minutes: 45}},
  );
  expect(device.entries).toMatchObject([
    {state: 'refused', reason: expect.stringContaining('Already resolved')},
  ]);
});

test('a stuck order holds up no other', async () => {
  const [stuck, free] = [await plant.orderIn('assigned'), await plant.orderIn('assigned')];
  await offlineAs(plant.technician);
  await act(stuck.id, 'start');
  await act(free.id, 'start');
  link.choose = (_method, path) => (path.includes(stuck.id) ? 503 : undefined);
  await eventually('the free order', () => device.entries.length === 1);
  expect(device.entries).toMatchObject([{orderId: stuck.id, state: 'waiting'}]);
  expect((await onServer(free.id)).status).toBe('in_progress');
});

test('time spent offline uses none of a photo’s attempts', async () => {
  await offlineAs(plant.requester);
  const id = await raiseOn(device, plant.press.id, {photoIds: keepPhotos(device, 1)});
  let [uploads, down] = [0, false];
  // Each upload takes the network down with it until the next probe.
  link.choose = (_method, path) => {
    if (path.endsWith('/attachments') && ++uploads <= 6) {
      down = true;
    }
    const fault = down ? 'dropRequest' : undefined;
    down &&= device.state.connection.online;
    return fault;
  };
  await device.drained();
  expect((await onServer(id)).attachments).toMatchObject([{uploadState: 'uploaded'}]);
  expect(uploads).toBe(7);
});

test('the queue waits through a revoked token and another person, and goes under its author', async () => {
  await offlineAs(plant.requester);
  const id = await raiseOn(device, plant.press.id);
  await plant.requester.post('/auth/signout');
  link.choose = () => undefined;
  await eventually('the 401', () => device.signedOut);

  await (await device.start(plant.technician)).caughtUp();
  expect([device.entries, device.orders]).toEqual([[], []]);
  expect(await plant.manager.all('/workorders')).toEqual([]);

  await device.start(await signInAs(server, plant.requester.email));
  await device.drained();
  expect((await onServer(id)).requesterId).toBe(plant.requester.id);
});

test('a full disk refuses the change, and nothing is sent behind the person’s back', async () => {
  await (await device.start(plant.requester)).caughtUp();
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  device.diskIsFull = true;
  await expect(raiseOn(device, plant.press.id)).rejects.toThrow('could not be saved on the device');
  device.diskIsFull = false;
  await raiseOn(device, plant.press.id, {title: 'Second try'});
  await device.drained();
  expect(await plant.manager.all('/workorders')).toMatchObject([{title: 'Second try'}]);
  logged.mockRestore();
});

test('the app works when push registration fails', async () => {
  link.choose = method => (method === 'PATCH' ? 503 : undefined);
  await (await device.start(plant.requester)).caughtUp();
  await raiseOn(device, plant.press.id);
  await device.drained();
  expect(device.orders).toMatchObject([{number: 1}]);
  expect((await plant.requester.get('/me')).user.pushToken).toBeNull();
});

test('the push gateway registers, toasts a notification and opens it', async () => {
  device = new SimulatedDevice(link.url, server.url);
  await (await device.start(plant.technician)).caughtUp();
  const [heard, opened] = [[], []];
  device.session.push.onMessage(notice => heard.push(notice.kind));
  device.session.push.onOpen(notice => opened.push(notice.workOrderId));
  await eventually('the token', async () => (await plant.technician.get('/me')).user.pushToken);
  await eventually(
    'a notification',
    async () => (await plant.orderIn('assigned')) && heard.length > 0,
  );
  device.toasts[0].action.onPress();
  expect([heard[0], device.toasts[0].title, opened.length]).toEqual([
    'assigned',
    'Assigned to you',
    1,
  ]);
});
