import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@mmt/domain';
import {beforeEach, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {smallJpeg} from '../support/pictures';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
});
const newKey = () => ({'idempotency-key': randomUUID()});

test('a repeated log, part, photo, comment, deletion and status each take effect once, however late', async () => {
  const {technician} = plant;
  const {id} = await plant.orderIn('in_progress');
  const path = `/workorders/${id}`;
  const spare = await technician.post(`${path}/logs`, {minutes: 1});
  const jpeg = await smallJpeg();
  const calls = [
    key => technician.send('POST', `${path}/logs`, {minutes: 45}, key),
    key => technician.send('DELETE', `${path}/logs/${spare.id}`, undefined, key),
    key => technician.send('POST', `${path}/parts`, {name: 'Seal', quantity: 1}, key),
    key => technician.upload(id, {kind: 'after'}, jpeg, key),
    key => technician.send('POST', `${path}/comments`, {text: 'Nearly done'}, key),
    key =>
      technician.send('POST', `${path}/status`, {to: 'resolved', note: 'Replaced the seal.'}, key),
  ] satisfies ((key: Record<string, string>) => unknown)[];
  const firsts = [];
  for (const call of calls) {
    const key = newKey();
    const [first, ...again] = (await Promise.all([call(key), call(key), call(key)])).map(
      ({status, body}) => ({status, body}),
    );
    expect(first!.status).toBeLessThan(300);
    expect(again).toEqual([first, first]);
    firsts.push({call, key, first: first!});
  }
  const closed = await plant.advance({id}, 'closed');
  expect([closed.logs, closed.parts, closed.attachments].map(list => list.length)).toEqual([
    1, 1, 1,
  ]);
  bed.pass(20 * DAY_MS);
  for (const {call, key, first} of firsts) {
    expect(await call(key)).toMatchObject(first.body?.events ? {...first, body: closed} : first);
  }
  expect(await plant.manager.get(path)).toEqual(closed);
});

test('a refusal stays the answer to its key, while bad input and other people do not use it up', async () => {
  const order = await plant.orderIn('assigned');
  const log = (by: typeof plant.manager, minutes: number, key: Record<string, string>) =>
    by.send('POST', `/workorders/${order.id}/logs`, {minutes}, key);
  const [refused, mistyped] = [newKey(), newKey()];
  const {status, body} = await log(plant.technician, 5, refused);
  expect([status, (await log(plant.technician, 0, mistyped)).status]).toEqual([409, 400]);
  await plant.advance(order, 'in_progress');
  expect(await log(plant.technician, 5, refused)).toMatchObject({status, body});
  expect((await log(plant.technician, 5, mistyped)).status).toBe(201);
  expect((await log(plant.manager, 5, refused)).status).toBe(201);
});

test('ids made on devices are taken once in an organization, and mean nothing in another', async () => {
  const other = await createPlant(bed);
  const ids = {id: randomUUID(), photoIds: [randomUUID()]};
  await plant.raise({...ids, title: 'Ours'});
  await other.raise({...ids, title: 'Theirs'});
  await expect(plant.raise(ids)).rejects.toThrow('409');
  expect((await plant.manager.get(`/workorders/${ids.id}`)).title).toBe('Ours');
  expect((await other.manager.get(`/workorders/${ids.id}`)).title).toBe('Theirs');
});

test('a late Start is told of the cancel, never resumes, and an old Resolve misses a reopened order', async () => {
  const send = async (order: {id: string}, body: object) =>
    (await plant.technician.send('POST', `/workorders/${order.id}/status`, {reopens: 0, ...body}))
      .body.reason;
  const start = {to: 'in_progress', action: 'start'};
  const cancelled = await plant.advance(await plant.orderIn('assigned'), 'cancelled');
  expect(await send(cancelled, start)).toBe('Already cancelled by Sample Manager.');
  expect(await send(await plant.orderIn('on_hold'), start)).toMatch(/^Already put on hold/);
  const reopened = await plant.advance(await plant.orderIn('resolved'), 'in_progress');
  expect(await send(reopened, {to: 'resolved', action: 'resolve', note: 'Done long ago.'})).toMatch(
    /^Reopened by Sample Manager/,
  );
});

test('a hold made offline and an edit made meanwhile both survive', async () => {
  const {id} = await plant.orderIn('in_progress');
  const hold = {
    to: 'on_hold',
    action: 'hold',
    reopens: 0,
    note: 'Shift handover',
    occurredAt: bed.now(),
  };
  await plant.manager.patch(`/workorders/${id}`, {description: 'Left side'});
  await plant.requester.patch(`/workorders/${id}`, {title: 'Oil leak, large'});
  expect(await plant.technician.post(`/workorders/${id}/status`, hold)).toMatchObject({
    holdNote: 'Shift handover',
    description: 'Left side',
    title: 'Oil leak, large',
  });
});

test("the time of a change is corrected for the device's clock, and clamped", async () => {
  bed.pass(0);
  const assignedAt = bed.now();
  const orders = [
    await plant.orderIn('assigned'),
    await plant.orderIn('assigned'),
    await plant.orderIn('assigned'),
  ];
  bed.pass(5 * HOUR_MS);
  const start = (index: number, occurredAt: string, headers = {}) =>
    plant.technician.post(
      `/workorders/${orders[index]!.id}/status`,
      {to: 'in_progress', occurredAt},
      headers,
    );

  const corrected = await start(0, '2001-01-01T10:00:00Z', {
    'x-device-time': '2001-01-01T12:00:00Z',
  });
  expect(Date.parse(corrected.startedAt)).toBe(Date.parse(bed.now()) - 2 * HOUR_MS);
  expect(corrected.events.at(-1)).toMatchObject({at: corrected.startedAt, receivedAt: bed.now()});
  expect((await start(1, '2001-01-01T10:00:00Z')).startedAt).toBe(assignedAt);
  expect((await start(2, '2150-01-01T10:00:00Z')).startedAt).toBe(bed.now());
});

test('a key that was used for one call is refused on another', async () => {
  const {manager} = plant;
  const key = newKey();
  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 2}, key);
  const other = await manager.send('POST', '/assets', {name: 'Saw', tag: 'S-1'}, key);
  expect(other).toMatchObject({status: 422, body: {code: 'key_reused'}});
  expect(await manager.all('/assets')).toHaveLength(2);
  expect(await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 2}, key)).toEqual(part);
});

test('a repeat still succeeds, and shows nothing, once the order is no longer its sender’s', async () => {
  const {id} = await plant.orderIn('assigned');
  const key = newKey();
  const start = () => plant.technician.post(`/workorders/${id}/status`, {to: 'in_progress'}, key);
  await start();
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [plant.manager.id]});
  expect(await start()).toEqual({id});
});

test('ticking a long checklist stores under 1 kB a tick', async () => {
  const plan = await plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Yearly check',
    checklist: Array.from({length: 100}, (_, index) => `Check and grease point ${index}`),
    priority: 'low',
    intervalDays: 365,
    nextDueAt: '2100-01-01T00:00:00Z',
    technicianId: plant.technician.id,
  });
  const {id} = await plant.manager.post(`/plans/${plan.id}/generate`);
  const stored = async () => {
    const tables = ['answers', 'activity'].map(table =>
      bed.engine.db.selectFrom(table).selectAll().execute(),
    );
    return JSON.stringify(await Promise.all(tables)).length;
  };
  const before = await stored();
  for (let index = 0; index < 100; index++) {
    await plant.technician.post(`/workorders/${id}/checklist`, {index, done: true}, newKey());
  }
  expect((await stored()) - before).toBeLessThan(100 * 1000);
});
