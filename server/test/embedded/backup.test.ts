import {readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {expect, test} from 'vitest';
import {ApiCaller, createPlant, repositoryRoot, signInAs} from '../../../testing/harness';
import {refusal, runCommand, scratchFolder, serveForTest} from '../support/command';
import {smallJpeg} from '../support/pictures';
import {expectNothingLost, steadyLoad} from '../support/steadyLoad';

async function backedUpPlant() {
  const server = await serveForTest();
  const plant = await createPlant(server);
  const order = await plant.raise();
  const {body: photo} = await plant.requester.upload(order.id, {kind: 'issue'}, await smallJpeg());
  const [env, file] = [{DATA_DIR: server.dataDir}, join(scratchFolder(), 'backup.tar.gz')];
  expect(await runCommand(env, 'backup', file)).toMatchObject({code: 0});
  return {env, file, photo};
}

test('a backup taken under load restores whole, and holds up no write', async () => {
  const server = await serveForTest();
  const plant = await createPlant(server);
  const load = steadyLoad(plant);
  await load.progress(100);
  const [before, folder] = [load.jobs(), scratchFolder()];
  const file = join(folder, 'backup.tar.gz');
  expect(await runCommand({DATA_DIR: server.dataDir}, 'backup', file)).toMatchObject({code: 0});
  await load.end();
  expect(load.setbacks).toEqual([]);
  expect(readdirSync(folder)).toEqual(['backup.tar.gz']);
  expect(statSync(file).mode.toString(8)).toBe('100600');
  await server.stop();

  const dataDir = join(folder, 'new', 'data');
  expect(await runCommand({DATA_DIR: dataDir}, 'restore', file)).toMatchObject({code: 0});
  const restored = await serveForTest({dataDir});
  expect((await new ApiCaller(restored.url, plant.manager.token).send('GET', '/me')).status).toBe(
    401,
  );
  const manager = await signInAs(restored, plant.manager.email);
  const titles = (await manager.all('/workorders?limit=200')).map(order => order.title);
  const during = load
    .jobs()
    .slice(before.length)
    .filter(job => titles.includes(job.title));
  await expectNothingLost(manager, [...before, ...during.map(job => ({...job, acknowledged: 1}))]);
  expect((await plant.raise({}, manager)).number).toBe(titles.length + 1);
});

test('neither command overwrites anything, and each mistake gets one clear line', async () => {
  const {env, file, photo} = await backedUpPlant();
  const bytes = readFileSync(file);
  const [empty, other] = [{DATA_DIR: scratchFolder()}, `${file}.2`];
  expect(await runCommand(env, 'restore', file)).toMatchObject(refusal('already holds data'));
  expect(await runCommand(env, 'backup', file)).toMatchObject(refusal('already exists'));
  expect(readFileSync(file)).toEqual(bytes);
  expect(await runCommand(empty, 'backup', other)).toMatchObject(refusal('no database'));
  expect(await runCommand(env, 'backup', join(other, 'x'))).toMatchObject(refusal('Cannot write'));
  expect(await runCommand(empty, 'restore', other)).toMatchObject(refusal('no such file'));
  expect(
    await runCommand({...env, DATABASE_URL: 'postgres://127.0.0.1/none'}, 'backup', other),
  ).toMatchObject(refusal('pg_dump'));

  rmSync(join(env.DATA_DIR, 'photos', photo.storageKey));
  expect(await runCommand(env, 'backup', other)).toMatchObject(refusal(photo.storageKey));
  expect(await runCommand(empty, 'restore', other)).toMatchObject({code: 0});
});

test('a damaged backup restores nothing, and the folder still takes a good one', async () => {
  const file = join(repositoryRoot(), 'server/test/releases/2.0.0.tar.gz');
  const [good, bad] = [readFileSync(file), join(scratchFolder(), 'bad.tar.gz')];
  const flipped = (place: number) => good.map((byte, at) => (at === place ? 255 - byte : byte));
  const env = {DATA_DIR: scratchFolder()};
  for (const bytes of [
    good.subarray(0, good.length / 2),
    good.subarray(0, -4),
    flipped(Math.floor(good.length / 2)),
    flipped(good.length - 6),
    gzipSync('Some other file'),
    Buffer.alloc(0),
  ]) {
    writeFileSync(bad, bytes);
    expect(await runCommand(env, 'restore', bad)).toMatchObject(refusal('damaged'));
    expect(readdirSync(env.DATA_DIR, {recursive: true})).toEqual(['photos']);
  }
  expect(await runCommand(env, 'restore', file)).toMatchObject({code: 0});
});
