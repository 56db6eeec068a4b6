import {HOUR_MS} from '@mmt/domain';
import {beforeEach, expect, test} from 'vitest';
import {createPlant, multipartBody, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {at} from '../support/orderPath';
import {smallJpeg} from '../support/pictures';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
  bed.pass(0);
});

test('a log that comes after the resolve is refused, and can still reach the manager', async () => {
  const {technician, manager} = plant;
  const order = await plant.orderIn('resolved');
  expect(await technician.send('POST', at(order, '/logs'), {minutes: 45})).toMatchObject({
    status: 409,
    body: {reason: expect.stringContaining('Already resolved')},
  });
  for (const workOrderId of [order.id, 'never-existed']) {
    const answer = await technician.send('POST', '/late-entries', {workOrderId, text: '45 min'});
    expect([answer.status, answer.bytes.length]).toEqual([204, 0]);
  }
  expect((await manager.all('/notifications')).slice(0, 2)).toMatchObject([
    {kind: 'late_entry', workOrderId: null, text: '45 min'},
    {kind: 'late_entry', workOrderId: order.id, orderNumber: 1, byUserId: technician.id},
  ]);
});

test("a manager books a removed technician's time, part and photo once, as theirs and as of then", async () => {
  const {technician, manager} = plant;
  const order = await plant.orderIn('in_progress');
  bed.pass(2 * HOUR_MS);
  const doneAt = bed.now();
  bed.pass(HOUR_MS);
  await manager.patch(at(order), {assigneeIds: [manager.id]});
  await manager.patch(`/users/${technician.id}`, {hourlyRate: 60});
  await technician.post('/late-entries', {
    id: 'late',
    workOrderId: order.id,
    text: 'Changed the seal',
    occurredAt: doneAt,
    logs: [{minutes: 120, technicianId: manager.id}],
    parts: [{name: 'Seal', quantity: 2, unitCost: 12.5}],
  });
  const form = multipartBody({id: 'photo', kind: 'after'}, await smallJpeg());
  const upload = by => by.send('POST', '/late-entries/late/attachments', form.bytes, form.headers);
  expect((await upload(plant.requester)).status).toBe(404);
  expect((await upload(technician)).body).toEqual((await upload(technician)).body);

  expect((await manager.all('/notifications'))[0]).toMatchObject({lateEntryId: 'late'});
  expect(await manager.get('/late-entries/late')).toMatchObject({doneAt, photos: [{id: 'photo'}]});
  expect((await manager.send('GET', '/late-entries/late/attachments/photo')).status).toBe(200);
  expect(await manager.post('/late-entries/late/book')).toMatchObject({
    logs: [{technicianId: technician.id, minutes: 120, loggedAt: doneAt}],
    totals: {labour: 80, parts: 25},
    attachments: [{id: 'photo', kind: 'after', uploadState: 'uploaded'}],
  });
  expect((await manager.send('POST', '/late-entries/late/book')).status).toBe(409);
});

test('nothing can be booked on a closed order', async () => {
  const {id: workOrderId} = await plant.orderIn('closed');
  await plant.technician.post('/late-entries', {
    id: 'late',
    workOrderId,
    text: '1 h',
    logs: [{minutes: 60}],
  });
  expect((await plant.manager.send('POST', '/late-entries/late/book')).status).toBe(409);
  expect((await plant.manager.get('/late-entries/late')).bookedAt).toBeNull();
});
