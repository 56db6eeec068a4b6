import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {openDatabase} from '@/dataFolder';
import {createPlant, eventually, startServer} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {databaseEnv} from '../support/bed';
import {smallJpeg} from '../support/pictures';

async function serve(extra = {}) {
  const env = {...(await databaseEnv()), ...extra};
  const server = await startServer({env});
  onTestFinished(async () => {
    await server.stop();
  });
  return {server, env};
}

test('after kill -9 everything is still there, and the preventive job runs at start-up', async () => {
  const {server} = await serve();
  const plant = await createPlant(server);
  const {manager, technician} = plant;
  const {id} = await plant.orderIn('in_progress', {machineDown: true});
  const key = {'idempotency-key': randomUUID()};
  const log = await technician.post(`/workorders/${id}/logs`, {minutes: 90}, key);
  const {body: photo} = await technician.upload(id, {kind: 'after'}, await smallJpeg());
  await manager.post('/plans', {
    assetId: plant.otherPress.id,
    title: 'Missed',
    checklist: [],
    priority: 'low',
    intervalDays: 7,
    nextDueAt: '2020-01-04T08:00:00Z',
  });
  const paths = [
    `/workorders/${id}`,
    `/workorders/${id}/attachments/${photo.id}`,
    `/assets/${plant.press.id}`,
    '/workorders?q=leak',
    '/users',
  ];
  const state = () => Promise.all(paths.map(async path => (await manager.send('GET', path)).bytes));
  const before = await state();

  await server.kill();
  await server.restart();
  expect(await technician.post(`/workorders/${id}/logs`, {minutes: 90}, key)).toEqual(log);
  expect(await state()).toEqual(before);
  await eventually('the job', async () => (await manager.all('/workorders?q=missed'))[0]);
  expect(await manager.all('/workorders?q=missed')).toMatchObject([
    {number: 2, dueAt: '2020-01-04T08:00:00.000Z'},
  ]);
  expect((await manager.get('/analytics?from=2020-01-01&to=2199-01-01')).totalCost).toBe(60);
});

test('SIGTERM closes sockets and ends cleanly, and the logs hold no secret', async () => {
  const {server} = await serve({LOG_LEVEL: 'debug'});
  const plant = await createPlant(server);
  await plant.technician.patch('/me', {pushToken: 'push-secret'});
  await plant.orderIn('assigned');
  const {manager, posterOf} = plant;
  const {id} = await manager.post('/users', {name: 'Sample Operator', role: 'requester'});
  const keys = [(await manager.post(`/users/${id}/signin-link`)).key, (await posterOf()).key];
  for (const path of ['/auth/link', '/auth/guest']) {
    await Promise.all(keys.map(key => manager.send('POST', path, {key, name: 'Sample Guest'})));
  }
  const listener = await listenLive(plant.manager);
  expect(await server.stop()).toBe(0);
  await listener.closed;

  const {stdout, stderr} = server.output();
  const codes = [...stdout.matchAll(/^Sign-in code for \S+: (\d{6})$/gm)].map(
    match => `"${match[1]}"`,
  );
  expect(codes).toHaveLength(3);
  expect(
    stderr
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toContainEqual(expect.objectContaining({req: {method: 'POST', url: '/auth/verify'}}));
  expect(stderr).toContain('/auth/guest');
  const secrets = [...codes, ...keys, 'push-secret', plant.manager.token, plant.technician.token];
  expect(secrets.filter(secret => (stdout + stderr).includes(secret))).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const {server, env} = await serve();
  await server.kill();
  const engine = await openDatabase({DATA_DIR: server.dataDir, ...env});
  await engine.db.insertInto('schemaVersions').values({version: 999}).execute();
  await engine.close();
  await expect(server.restart()).rejects.toThrow(
    /code 1: Cannot open the database .*newer release.*\n$/,
  );
});
