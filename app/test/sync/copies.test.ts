import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {createPlant, repositoryRoot, signInAs, startServer} from '../../../testing/harness';
import {ApiClient} from '@/api/ApiClient';
import {RetryKeys} from '@/api/mutation';
import {recordsOf} from '@/sync/lookups';
import {raiseOn} from './support/changes';
import {oneDevice} from './support/oneDevice';
import {SimulatedDevice} from './support/simulatedDevice';

const scene = await oneDevice();
const {submit, shown, onlineAs, offlineAs, goOffline, reconnect} = scene;

const copyOf = kind => recordsOf(scene.device.state, kind);
const soon = probe => expect.poll(probe, {timeout: 20_000});

async function listeningAs(person) {
  await scene.device.start(person);
  await soon(() => scene.device.state.connection.count).toBe(1);
  await scene.device.caughtUp();
}

function recordCalls() {
  const calls = [];
  scene.link.choose = (method, path) => void (method === 'GET' && calls.push(path));
  return calls;
}

test('changes come over the socket, and a reconnect with nothing new fetches no list', async () => {
  const {manager, technician, otherPress, orderIn} = scene.plant;
  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 1});
  await listeningAs(technician);
  const calls = recordCalls();
  await manager.patch(`/parts/${part.id}`, {unitCost: 2});
  await manager.delete(`/assets/${otherPress.id}`);
  const {id} = await orderIn('in_progress');
  await soon(() => shown(id)).toBeDefined();
  await submit(id, {type: 'comment', body: {id: 'one', text: 'On it'}});
  await scene.device.drained();
  await soon(() => shown(id)).toMatchObject(await technician.get(`/workorders/${id}`));
  await soon(() => copyOf('assets')).toEqual(await technician.all('/assets'));
  expect(copyOf('parts')).toMatchObject([{unitCost: 2}]);
  expect(calls).toEqual([]);

  const {count} = scene.device.state.connection;
  await scene.device.session.syncNow();
  await soon(() => scene.device.state.connection.count).toBe(count + 1);
  await soon(() => calls).toEqual(['/health', '/me']);
});

test('an order follows its renamed asset, whose old label is a mismatch offline', async () => {
  const {manager, technician, press, orderIn} = scene.plant;
  const {id} = await orderIn('assigned');
  await listeningAs(technician);
  await manager.patch(`/assets/${press.id}`, {name: 'Press 30', tag: 'P30'});
  await soon(() => shown(id).asset.name).toBe('Press 30');
  await goOffline();
  const verify = tag => submit(id, {type: 'verify', body: {tag, method: 'scanned'}});
  await expect(verify('P3-001')).rejects.toMatchObject({code: 'mismatch'});
  await verify('P30');
});

test('a request that was cancelled while the app was closed does not come back offline', async () => {
  const order = await scene.plant.raise({machineDown: true});
  await onlineAs(scene.plant.manager);
  await scene.device.close();
  await scene.plant.advance(order, 'cancelled');
  await offlineAs(scene.plant.manager);
  await scene.device.close();
  await scene.device.start(scene.plant.manager);
  expect(scene.device.orders).toMatchObject([{status: 'cancelled'}]);
});

test('a technician gains and loses what is on offer, and switching it off clears the device', async () => {
  const {technician, configure, raise, addPerson} = scene.plant;
  const [first, second] = [await raise(), await raise()];
  const ids = () => scene.device.orders.map(order => order.id).sort();
  await listeningAs(technician);
  await configure({techniciansTakeWork: true});
  await soon(ids).toEqual([first.id, second.id].sort());
  await (await addPerson('technician')).post(`/workorders/${first.id}/take`);
  await soon(ids).toEqual([second.id]);
  await goOffline();
  await configure({techniciansTakeWork: false});
  await reconnect();
  await scene.device.close();
  expect(JSON.stringify([...scene.device.disks.get(technician.id)])).not.toContain('Oil leak');
});

test('money leaves a requester’s device when they may no longer see it', async () => {
  const {requester, configure, orderIn} = scene.plant;
  await configure({requestersSeeCosts: true});
  const {id} = await orderIn('resolved');
  await listeningAs(requester);
  expect(shown(id).totals.total).toBe(20);
  await configure({requestersSeeCosts: false});
  await soon(() => shown(id)).toMatchObject({totals: {total: null}, logs: [{rateSnapshot: null}]});
});

test('after a restore, a device that was ahead starts its copies afresh and keeps its queue', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'mmt-test-'));
  const [before, after, backup] = ['before', 'after', 'backup.tar.gz'].map(name =>
    join(folder, name),
  );
  const command = (DATA_DIR, ...words) =>
    execFileSync(process.execPath, [join(repositoryRoot(), 'dist/server/cli.js'), ...words], {
      env: {DATA_DIR},
    });
  let server = await startServer({dataDir: before});
  const {manager, press} = await createPlant(server);
  const device = new SimulatedDevice(server.url);
  onTestFinished(async () => {
    await device.kill();
    await server.stop();
    rmSync(folder, {recursive: true});
  });
  command(before, 'backup', backup);
  await manager.post('/assets', {name: 'Ghost', tag: 'GHOST'});
  await (await device.start(manager)).caughtUp();
  await server.stop();
  await raiseOn(device, press.id);
  await device.close();

  command(after, 'restore', backup);
  server = await startServer({dataDir: after, env: {PORT: new URL(server.url).port}});
  const again = await signInAs(server, manager.email);
  for (let number = 1; number <= 10; number++) {
    await again.post('/assets', {name: `Pump ${number}`, tag: `PU-${number}`});
  }
  await (await device.start(again)).drained();
  const names = assets => assets.map(asset => asset.name).sort();
  await soon(() => names(recordsOf(device.state, 'assets'))).toEqual(
    names(await again.all('/assets')),
  );
  await soon(() => device.orders).toMatchObject([{number: 1}]);
});

test('a create whose reply is lost makes one record, with the values of the last try', async () => {
  const {manager} = scene.plant;
  const [client, keys] = [
    new ApiClient(scene.link.url, manager.token),
    new RetryKeys(() => crypto.randomUUID()),
  ];
  const add = name => {
    const data = {name, unit: 'pc', unitCost: 1};
    return keys.send(client, {method: 'POST', url: '/parts', data}, ({id}) => ({
      method: 'PATCH',
      url: `/parts/${id}`,
      data,
    }));
  };
  scene.link.choose = () => 'dropReply';
  await expect(add('Sael')).rejects.toThrow();
  scene.link.choose = () => undefined;
  await add('Seal');
  await add('Valve');
  expect(await manager.all('/parts')).toMatchObject([{name: 'Seal'}, {name: 'Valve'}]);
});

test('the same create from a reopened form makes no twin of one whose reply was lost', async () => {
  const {manager} = scene.plant;
  const client = new ApiClient(scene.link.url, manager.token);
  const data = {name: 'Seal', unit: 'pc', unitCost: 1};
  const addInNewForm = () =>
    new RetryKeys(() => crypto.randomUUID()).send(
      client,
      {method: 'POST', url: '/parts', data},
      ({id}) => ({method: 'PATCH', url: `/parts/${id}`, data}),
    );
  scene.link.choose = () => 'dropReply';
  await expect(addInNewForm()).rejects.toThrow();
  scene.link.choose = () => undefined;
  await addInNewForm();
  expect(await manager.all('/parts')).toHaveLength(1);
  await addInNewForm();
  expect(await manager.all('/parts')).toHaveLength(2);
});
