import {HOUR_MS, MINUTE_MS} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {at} from '../support/orderPath';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
  bed.pass(0);
});

const DOWN = {machineDown: true};
const calledAt = async order => (await plant.manager.get(at(order))).calledAt;

describe('a call', () => {
  test('is not answered by being seen or assigned, and is by "On my way"', async () => {
    const {manager, technician, requester} = plant;
    const order = await plant.raise(DOWN);
    expect(await requester.post(at(order, '/seen'))).toMatchObject({
      calledAt: bed.now(),
      seenAt: null,
    });
    await manager.post(at(order, '/seen'));
    expect(await technician.post(at(order, '/seen'))).toMatchObject({
      seenById: manager.id,
      seenAt: bed.now(),
    });
    expect((await technician.send('POST', at(order, '/answer'))).status).toBe(403);
    expect((await plant.advance(order, 'assigned')).calledAt).toBe(order.calledAt);
    bed.pass(3 * MINUTE_MS);
    expect(await technician.post(at(order, '/answer'))).toMatchObject({
      status: 'assigned',
      calledAt: null,
      answeredAt: bed.now(),
      answeredById: technician.id,
      answerSeconds: 180,
    });
  });

  test('starts when an order turns urgent with no one working on it, and ends when it no longer is', async () => {
    const critical = async status =>
      (await plant.manager.patch(at(await plant.orderIn(status)), {priority: 'critical'})).calledAt;
    for (const status of ['open', 'assigned', 'on_hold']) {
      expect(await critical(status), status).toBe(bed.now());
    }
    expect(await critical('in_progress')).toBeNull();
    expect(
      (await plant.requester.patch(at(await plant.raise(DOWN)), {machineDown: false})).calledAt,
    ).toBeNull();
    expect((await plant.orderIn('cancelled', DOWN)).calledAt).toBeNull();
  });

  test.each([
    [
      'reopened',
      async order => plant.advance(await plant.advance(order, 'resolved'), 'in_progress'),
    ],
    ['handed over', order => plant.technician.post(at(order, '/handover'), {note: 'End of shift'})],
    [
      'given to another',
      order => plant.manager.patch(at(order), {assigneeIds: [plant.manager.id]}),
    ],
    [
      'left by a deactivation',
      () => plant.manager.patch(`/users/${plant.technician.id}`, {active: false}),
    ],
  ])('starts again when the order is %s', async (_, happen) => {
    const order = await plant.orderIn('in_progress', DOWN);
    expect(order).toMatchObject({calledAt: null, answeredById: plant.technician.id});
    bed.pass(HOUR_MS);
    await happen(order);
    expect(await plant.manager.get(at(order))).toMatchObject({
      calledAt: bed.now(),
      answeredAt: null,
    });
  });

  test('is not silenced by a Take or an answer from before its handover', async () => {
    const late = await plant.addPerson('technician');
    const order = await plant.orderIn('in_progress', DOWN);
    const occurredAt = bed.now();
    bed.pass(HOUR_MS);
    await plant.manager.post(at(order, '/handover'), {note: 'End of shift'});
    expect((await late.send('POST', at(order, '/take'), {occurredAt})).status).toBe(409);
    expect((await plant.technician.send('POST', at(order, '/answer'), {occurredAt})).status).toBe(
      409,
    );
    expect(await calledAt(order)).toBe(bed.now());
  });
});

describe('taking and handing over', () => {
  test('50 takes at once have one winner', async () => {
    const rivals = await Promise.all(Array.from({length: 25}, () => plant.addPerson('technician')));
    const order = await plant.raise(DOWN);
    const answers = await Promise.all(
      [...rivals, ...rivals].map(by => by.send('POST', at(order, '/take'))),
    );
    const statuses = answers.map(answer => answer.status);
    expect(statuses.filter(status => status !== 404 && status !== 409)).toEqual([200]);
    const {id} = rivals[statuses.indexOf(200) % 25];
    expect(await plant.manager.get(at(order))).toMatchObject({
      assigneeIds: [id],
      answeredById: id,
      dueAt: new Date(Date.parse(bed.now()) + 24 * HOUR_MS).toISOString(),
      events: [{to: 'open'}, {to: 'assigned', byUserId: id}],
    });
  });

  test('whoever takes a handed-over order replaces its assignees, and finds it on hold', async () => {
    const next = await plant.addPerson('technician');
    const order = await plant.orderIn('in_progress');
    expect((await next.send('GET', at(order))).status).toBe(404);
    expect((await plant.technician.send('POST', at(order, '/handover'), {note: ' '})).status).toBe(
      422,
    );
    await plant.technician.post(at(order, '/handover'), {note: 'Guard is off'});
    expect(await next.post(at(order, '/take'))).toMatchObject({
      status: 'on_hold',
      holdNote: 'Guard is off',
      assigneeIds: [next.id],
      handedOver: false,
    });
    expect((await plant.technician.send('GET', at(order))).status).toBe(404);
  });

  test('an order on hold keeps its reason, and the note becomes a comment', async () => {
    const order = await plant.orderIn('on_hold');
    const after = await plant.technician.post(at(order, '/handover'), {note: 'End of shift'});
    expect(after).toMatchObject({
      handedOver: true,
      holdNote: 'Waiting for parts',
      events: order.events,
    });
    expect(after.activity.map(entry => entry.detail)).toContainEqual({
      kind: 'comment',
      text: 'End of shift',
    });
  });

  test('an order on offer cannot be changed before it is taken, nor taken by a requester', async () => {
    const order = await plant.raise(DOWN);
    expect((await plant.technician.send('PATCH', at(order), {machineDown: false})).status).toBe(
      403,
    );
    expect(
      (await plant.technician.send('POST', at(order, '/status'), {to: 'cancelled'})).status,
    ).toBe(409);
    expect((await plant.requester.send('POST', at(order, '/take'))).status).toBe(409);
  });

  test('neither exists while the setting is off', async () => {
    const {technician} = plant;
    await plant.configure({techniciansTakeWork: false});
    expect((await technician.send('POST', at(await plant.raise(), '/take'))).status).toBe(404);
    expect(
      (await technician.send('POST', at(await plant.raise({}, technician), '/take'))).status,
    ).toBe(403);
    const working = await plant.orderIn('in_progress');
    expect((await technician.send('POST', at(working, '/handover'), {note: 'Bye'})).status).toBe(
      403,
    );
  });
});
