import {DAY_MS, HOUR_MS} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {at} from '../support/orderPath';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
  bed.pass(0);
});

const RESOLVE = {to: 'resolved', note: 'Replaced the seal.'};

/** The present time, after which an hour passes. */
function anHourAgo() {
  const time = bed.now();
  bed.pass(HOUR_MS);
  return time;
}

describe('a late change undoes nothing that its author had not seen', () => {
  test.each([
    ['names its own hold', () => ({holdId: 'mine'})],
    ['names no hold', occurredAt => ({occurredAt})],
  ])(
    'a Resume that %s leaves a newer lock-out, and so does the Resolve behind it',
    async (_, knowing) => {
      const {technician, manager} = plant;
      const order = await plant.orderIn('in_progress');
      await technician.post(at(order, '/logs'), {minutes: 5});
      const occurredAt = anHourAgo();
      const held = await manager.post(at(order, '/status'), {
        to: 'on_hold',
        note: 'Stop, locked out',
      });
      const answers = [];
      for (const body of [
        {to: 'on_hold', id: 'mine', note: 'Lunch', occurredAt},
        {to: 'in_progress', ...knowing(occurredAt)},
        {...RESOLVE, occurredAt},
      ]) {
        answers.push(await technician.send('POST', at(order, '/status'), body));
      }
      expect(answers.map(answer => answer.status)).toEqual([409, 409, 409]);
      expect(answers[1].body.reason).toBe(
        'Put on hold by Sample Manager in the meantime: Stop, locked out',
      );
      expect(await manager.get(at(order))).toEqual(held);
      const resumed = await technician.post(at(order, '/status'), {
        to: 'in_progress',
        holdId: held.holdId,
      });
      expect(resumed).toMatchObject({status: 'in_progress', holdId: null, holdNote: null});
    },
  );

  test.each(['crew', 'occurredAt'])(
    "a manager's Resolve is refused, by its %s, once others have the order",
    async field => {
      const order = await plant.orderIn('assigned');
      const known = {crew: order.assigneeIds, occurredAt: anHourAgo()};
      const next = await plant.addPerson('technician');
      await plant.manager.patch(at(order), {assigneeIds: [next.id]});
      await next.post(at(order, '/status'), {to: 'in_progress'});
      await next.post(at(order, '/logs'), {minutes: 5});
      expect(
        await plant.manager.send('POST', at(order, '/status'), {...RESOLVE, [field]: known[field]}),
      ).toMatchObject({
        status: 409,
        body: {reason: 'Already reassigned to Sample Technician 2 by Sample Manager.'},
      });
    },
  );

  test('the second manager to change a priority or a due date is told first', async () => {
    const second = await plant.addPerson('manager');
    const order = await plant.orderIn('assigned');
    await plant.manager.patch(at(order), {priority: 'critical', dueAt: '2100-01-01T00:00:00Z'});
    const late = body => second.send('PATCH', at(order), body);
    expect((await late({priority: 'low', replacesPriority: 'medium'})).body.reason).toMatch(
      /^Sample Manager has made its priority critical/,
    );
    expect((await late({dueAt: null, replacesDueAt: order.dueAt})).status).toBe(409);
    expect((await late({priority: 'critical', replacesPriority: 'medium'})).status).toBe(200);
    expect((await late({priority: 'low', replacesPriority: 'critical'})).body.priority).toBe('low');
  });

  test('an old "it runs" does not undo a newer "it is down"', async () => {
    const order = await plant.orderIn('in_progress', {machineDown: true});
    const occurredAt = anHourAgo();
    await plant.manager.patch(at(order), {machineDown: false});
    await plant.requester.patch(at(order), {machineDown: true});
    expect(
      (await plant.technician.send('PATCH', at(order), {machineDown: false, occurredAt})).status,
    ).toBe(409);
  });
});

describe('late work keeps its time and its price', () => {
  test('a log gets the rate that was in force when it was made, or else the first rate', async () => {
    const newcomer = await plant.addPerson('technician', {hourlyRate: 0});
    const order = await plant.advance(await plant.raise(), 'in_progress', newcomer);
    const times = [];
    for (const hourlyRate of [40, 60, 80]) {
      times.push(anHourAgo());
      await plant.manager.patch(`/users/${newcomer.id}`, {hourlyRate});
    }
    const rates = [];
    for (const occurredAt of [...times, undefined]) {
      rates.push((await newcomer.post(at(order, '/logs'), {minutes: 90, occurredAt})).rateSnapshot);
    }
    expect(rates).toEqual([40, 40, 60, 80]);
  });

  test("a log from before another assignee's Start keeps its time", async () => {
    const mate = await plant.addPerson('technician');
    const order = await plant.orderIn('assigned');
    await plant.manager.patch(at(order), {assigneeIds: [plant.technician.id, mate.id]});
    bed.pass(HOUR_MS);
    const occurredAt = anHourAgo();
    await mate.post(at(order, '/status'), {to: 'in_progress'});
    expect(
      (await plant.technician.post(at(order, '/logs'), {minutes: 30, occurredAt})).loggedAt,
    ).toBe(occurredAt);
  });

  test('a Start never comes before its verification, nor a Resolve before a log', async () => {
    const {technician} = plant;
    const order = await plant.orderIn('assigned');
    const occurredAt = anHourAgo();
    await technician.post(at(order, '/verify'), {tag: 'P3-001', method: 'scanned'});
    expect(
      (await technician.post(at(order, '/status'), {to: 'in_progress', occurredAt})).startedAt,
    ).toBe(anHourAgo());
    await technician.post(at(order, '/logs'), {minutes: 30});
    expect((await technician.post(at(order, '/status'), {...RESOLVE, occurredAt})).resolvedAt).toBe(
      bed.now(),
    );
  });

  test("once the server's clock is put right, nothing more is stamped in the future", async () => {
    const order = await plant.orderIn('assigned');
    const today = bed.now();
    bed.pass(20 * DAY_MS);
    await plant.advance(order, 'in_progress');
    bed.setTime(today);
    expect(await plant.advance(order, 'closed')).toMatchObject({
      logs: [{loggedAt: today}],
      resolvedAt: today,
      closedAt: today,
    });
  });
});

describe('whether the machine is down', () => {
  test('once work has started, its requester can switch it on and not off', async () => {
    const order = await plant.orderIn('assigned', {machineDown: true});
    const turn = async (by, machineDown) =>
      (await by.send('PATCH', at(order), {machineDown})).status;
    expect(await turn(plant.requester, false)).toBe(200);
    await plant.advance(order, 'on_hold');
    expect([await turn(plant.requester, true), await turn(plant.requester, false)]).toEqual([
      200, 403,
    ]);
    expect([await turn(plant.technician, false), await turn(plant.technician, true)]).toEqual([
      200, 200,
    ]);
    expect((await plant.technician.send('PATCH', at(order), {title: 'Not theirs'})).status).toBe(
      403,
    );
  });

  test('switching it on makes the priority High, unless a manager set it', async () => {
    const down = async order =>
      (await plant.requester.patch(at(order), {machineDown: true})).priority;
    expect(await down(await plant.raise())).toBe('high');
    for (const priority of ['low', 'medium', 'critical']) {
      expect(await down(await plant.manager.patch(at(await plant.raise()), {priority}))).toBe(
        priority,
      );
    }
  });
});
