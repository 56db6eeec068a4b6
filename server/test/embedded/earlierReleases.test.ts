import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {isActive, isOverdue, type Order, STATUSES} from '@mmt/domain';
import {extract} from 'tar';
import {expect, test} from 'vitest';
import {repositoryRoot, signInAs} from '../../../testing/harness';
import {openDatabase} from '@/dataFolder';
import {readOrg} from '@/db/orgContext';
import {overviewOf} from '@/features/orderLists/overview';
import {runCommand, scratchFolder, serveForTest} from '../support/command';
import {colourAt} from '../support/pictures';

const FOLDER = join(repositoryRoot(), 'server/test/releases');
const releases = readdirSync(FOLDER).flatMap(name => /(.*)\.json$/.exec(name)?.[1] ?? []);

const FAR_FUTURE = '2200-01-01T00:00:00.000Z';

/** Home's counts at a time that a running server cannot be given. */
async function overviewIn(DATA_DIR: string, now: string) {
  const engine = await openDatabase({DATA_DIR});
  const facts = await engine.db.selectFrom('organizations').selectAll().executeTakeFirstOrThrow();
  return readOrg(engine, facts, plant => overviewOf(plant, now)).finally(engine.close);
}

test.each(releases)('the data of %s opens whole, and takes new work', async name => {
  const record = JSON.parse(readFileSync(join(FOLDER, `${name}.json`), 'utf8'));
  const dataDir = scratchFolder();
  expect(
    await runCommand({DATA_DIR: dataDir}, 'restore', join(FOLDER, `${name}.tar.gz`)),
  ).toMatchObject({code: 0});
  const server = await serveForTest({dataDir});
  const manager = await signInAs(server, record.people.manager);
  const technician = await signInAs(server, record.people.technician);
  for (const [path, answer] of Object.entries<object>(record.answers)) {
    expect(await manager.get(path), path).toMatchObject(answer);
  }

  expect(await manager.all('/workorders?q=p3002')).toHaveLength(1);
  expect(await manager.all('/assets?q=p3002')).toHaveLength(1);

  const {items: orders} = record.answers['/workorders?full=true'] as {items: Order[]};
  expect(await overviewIn(dataDir, FAR_FUTURE)).toMatchObject({
    byStatus: Object.fromEntries(
      STATUSES.map(status => [status, orders.filter(each => each.status === status).length]),
    ),
    overdue: orders.filter(each => isOverdue(each, FAR_FUTURE)).length,
    load: {
      [technician.id]: orders.filter(
        each => isActive(each.status) && each.assigneeIds.includes(technician.id),
      ).length,
    },
  });

  const path = `/workorders/${record.orderId}`;
  for (const size of ['full', 'thumb']) {
    const photo = await manager.send('GET', `${path}/attachments/${record.photoId}?size=${size}`);
    expect(await colourAt(photo.bytes)).toBe('r');
  }
  const again = {'idempotency-key': record.key};
  expect(await technician.post(`${path}/logs`, {minutes: 90}, again)).toEqual(record.log);
  const order = await technician.post(`${path}/status`, {to: 'resolved', note: 'Fitted a seal.'});
  expect(order.totals.total).toBe(85);
  expect((await manager.get(`/assets/${order.assetId}`)).status).toBe('running');
  const request = {assetId: order.assetId, title: 'Noise', category: 'other', machineDown: false};
  expect((await manager.post('/workorders', request)).number).toBe(orders.length + 1);
});

test.each(releases)('the data of %s can be backed up before it is upgraded', async name => {
  const DATA_DIR = scratchFolder();
  await extract({file: join(FOLDER, `${name}.tar.gz`), cwd: DATA_DIR});
  const file = join(scratchFolder(), 'backup.tar.gz');
  expect(await runCommand({DATA_DIR}, 'backup', file)).toMatchObject({code: 0});
  expect(await runCommand({DATA_DIR: scratchFolder()}, 'restore', file)).toMatchObject({code: 0});
});
