import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {
  ApiCaller,
  createPlant,
  eventually,
  freshEmail,
  type RunningServer,
  startServer,
} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {databaseEnv} from '../support/bed';
import {smallJpeg} from '../support/pictures';

const dataDir = mkdtempSync(join(tmpdir(), 'mmt-shared-'));
let env: {DATABASE_URL?: string};
let first: RunningServer;
let second: RunningServer;

beforeAll(async () => {
  env = await databaseEnv();
  // They start together on an empty database, so both set out to migrate it.
  [first, second] = await Promise.all([startServer({env, dataDir}), startServer({env, dataDir})]);
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  rmSync(dataDir, {recursive: true});
});

const viaSecond = ({token}: ApiCaller) => new ApiCaller(second.url, token);
const throughBoth = <T>(
  person: ApiCaller,
  count: number,
  call: (caller: ApiCaller) => Promise<T>,
) =>
  Promise.all(
    Array.from({length: count}, (_, index) => call(index % 2 ? person : viaSecond(person))),
  );

test('a code from one works on the other, and they share the limit on codes', async () => {
  const [email, stranger] = [freshEmail(), new ApiCaller(first.url)];
  await stranger.post('/auth/code', {email});
  expect(
    (await viaSecond(stranger).post('/auth/verify', {email, code: await first.codeFor(email)})).user
      .email,
  ).toBe(email);
  const answers = await throughBoth(stranger, 14, caller =>
    caller.send('POST', '/auth/code', {email}),
  );
  expect(answers.filter(answer => answer.status === 204)).toHaveLength(9);
});

test('numbers, keys, transitions and photos are as with one process', async () => {
  const plant = await createPlant(first);
  const orders = await throughBoth(plant.requester, 30, caller => plant.raise({}, caller));
  expect(orders.map(order => order.number).sort((a, b) => a - b)).toEqual(
    orders.map((_, index) => index + 1),
  );

  const {id} = await plant.advance(orders[0]!, 'assigned');
  const starts = await throughBoth(plant.technician, 50, caller =>
    caller.send('POST', `/workorders/${id}/status`, {to: 'in_progress'}),
  );
  expect(starts.filter(answer => answer.status === 200)).toHaveLength(1);

  const key = {'idempotency-key': randomUUID()};
  await throughBoth(plant.technician, 10, caller =>
    caller.post(`/workorders/${id}/logs`, {minutes: 5}, key),
  );
  expect((await plant.manager.get(`/workorders/${id}`)).logs).toHaveLength(1);

  const {body: photo} = await plant.requester.upload(id, {kind: 'issue'}, await smallJpeg());
  expect(
    (await viaSecond(plant.manager).send('GET', `/workorders/${id}/attachments/${photo.id}`))
      .status,
  ).toBe(200);
});

test('a change on one reaches a socket on the other', async () => {
  const plant = await createPlant(first);
  const listener = await listenLive(viaSecond(plant.technician));
  const order = await plant.orderIn('assigned');
  expect((await listener.heard('order')).order).toEqual(order);
  expect((await listener.heard('notice')).notice.kind).toBe('assigned');
  await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
  expect(await listener.closed).toBe(4403);
});

test('when the link between them drops, sockets close, and later ones work again', async () => {
  const plant = await createPlant(first);
  const before = await listenLive(viaSecond(plant.manager));
  const admin = new pg.Client(env.DATABASE_URL);
  await admin.connect();
  await admin.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'",
  );
  await admin.end();
  expect(await before.closed).toBe(1013);

  const after = await eventually('the link to return', async () => {
    const listener = await listenLive(viaSecond(plant.manager));
    return listener.messages.length > 0 && listener;
  });
  const order = await plant.raise();
  expect((await after.heard('order')).order.id).toBe(order.id);
});

test('both run the preventive job at start-up, and each plan gets one order', async () => {
  const {manager, press} = await createPlant(first);
  for (let count = 0; count < 10; count++) {
    await manager.post('/plans', {
      assetId: press.id,
      title: 'Missed',
      checklist: [],
      priority: 'low',
      intervalDays: 1,
      nextDueAt: '2020-01-01T00:00:00Z',
    });
  }
  await Promise.all([first.restart(), second.restart()]);
  await eventually('the orders', async () => (await manager.all('/workorders')).length >= 10);
  const planIds = (await manager.all('/workorders')).map(order => order.planId);
  expect([planIds.length, new Set(planIds).size]).toEqual([10, 10]);
});
