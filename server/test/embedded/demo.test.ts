import {readdirSync} from 'node:fs';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {ApiCaller, type RunningServer, startServer} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {serveForTest} from '../support/command';

let server: RunningServer;
let stranger: ApiCaller;
beforeAll(async () => {
  server = await startServer({
    demo: true,
    env: {HOST: '0.0.0.0', DATABASE_URL: 'not even an address'},
  });
  stranger = new ApiCaller(server.url);
});
afterAll(() => server.stop());

const signIn = async (role: string) =>
  new ApiCaller(server.url, (await stranger.post('/demo/signin', {role})).token);

test('it ignores the real settings, and gives each role a plant with work in it', async () => {
  expect(readdirSync(server.dataDir)).toEqual([]);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  for (const role of ['requester', 'technician']) {
    expect((await (await signIn(role)).all('/workorders')).length).toBeGreaterThan(5);
  }
  const manager = await signIn('manager');
  expect(Object.values((await manager.get('/overview')).byStatus)).not.toContain(0);
  expect(await manager.all('/assets?tag=P3-001')).toMatchObject([
    {name: 'Press 3', status: 'down'},
  ]);
  const report = await manager.get('/analytics?from=2020-01-01&to=2199-01-01');
  expect([report.topAssets.length, report.compliance]).toEqual([5, 60]);
  expect(report.downtime.stops).toBe(10);
  const offered = await (await signIn('technician')).all('/workorders');
  expect(offered.filter(order => order.calledAt || order.handedOver)).toHaveLength(2);
});

test('the fault switch fails, delays and drops everything but itself', async () => {
  const manager = await signIn('manager');
  const listener = await listenLive(manager);
  await stranger.put('/demo/faults', {latencyMs: 5, offline: false, status: 503});
  expect(await manager.send('GET', '/assets')).toMatchObject({
    status: 503,
    headers: {'x-machine-maintenance': '1'},
  });
  await stranger.put('/demo/faults', {latencyMs: 0, offline: true, status: null});
  await listener.closed;
  await expect(manager.get('/health')).rejects.toThrow(/socket hang up|ECONNRESET/);
  await expect(listenLive(manager)).rejects.toThrow(/socket hang up|ECONNRESET/);
  expect(await stranger.get('/demo/faults')).toEqual({latencyMs: 0, offline: true, status: null});
  await stranger.put('/demo/faults', {offline: false});
  expect((await manager.send('GET', '/assets')).status).toBe(200);
});

test('a real server has none of the demo', async () => {
  const real = new ApiCaller((await serveForTest()).url);
  expect(await real.get('/health')).toEqual({status: 'ok'});
  expect((await real.send('POST', '/demo/signin', {role: 'manager'})).status).toBe(404);
  expect((await real.send('PUT', '/demo/faults', {offline: true})).status).toBe(404);
  expect(Object.keys((await real.get('/openapi.json')).paths).join()).not.toContain('demo');
});
