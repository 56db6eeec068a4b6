import {closeSync, openSync, rmSync, statSync, truncateSync, writeSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {databaseFileIn} from '@/dataFolder';
import {createPlant} from '../../../testing/harness';
import {refusal, runCommand, scratchFolder, serveForTest} from '../support/command';
import {smallJpeg} from '../support/pictures';

async function usedPlant() {
  const dataDir = scratchFolder();
  const server = await serveForTest({dataDir});
  const plant = await createPlant(server);
  const order = await plant.raise();
  await plant.requester.upload(order.id, {kind: 'issue'}, await smallJpeg());
  return {server, plant, order, file: databaseFileIn(dataDir), env: {DATA_DIR: dataDir, PORT: '0'}};
}

test('a database that is emptied or gone is neither served as a new plant nor backed up', async () => {
  const {server, file, env} = await usedPlant();
  await server.stop();
  truncateSync(file);
  expect(await runCommand(env, 'serve')).toMatchObject(refusal('is empty'));
  expect(await runCommand(env, 'backup', join(scratchFolder(), 'backup'))).toMatchObject(
    refusal('is empty'),
  );
  expect(statSync(file).size).toBe(0);
  rmSync(file);
  expect(await runCommand(env, 'serve')).toMatchObject(refusal('is missing'));
});

test('the health check fails once a call has met a damaged table', async () => {
  const {server, plant, order, file} = await usedPlant();
  await server.stop();
  const database = new Sqlite(file);
  const {rootpage} = database
    .prepare("select rootpage from sqlite_schema where name = 'orders'")
    .get();
  const size = database.pragma('page_size', {simple: true});
  database.close();
  const handle = openSync(file, 'r+');
  writeSync(handle, Buffer.alloc(size, 0xff), 0, size, (rootpage - 1) * size);
  closeSync(handle);
  await server.restart();
  const damaged = {status: 503, body: {code: 'damaged'}};
  expect(await plant.manager.send('GET', `/workorders/${order.id}`)).toMatchObject(damaged);
  expect(await plant.manager.send('GET', '/health')).toMatchObject(damaged);
});

test('a second server on the same database is told so, and a start after a crash works at once', async () => {
  const {server, plant, env} = await usedPlant();
  expect(await runCommand(env, 'serve')).toMatchObject(refusal('Another server is already using'));
  await server.kill();
  await server.restart();
  expect(await plant.manager.all('/workorders')).toHaveLength(1);
});
