import {HOUR_MS, type Order} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {type ApiCaller, createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
  bed.pass(0);
});

/** With no verb, it is an edit. */
type Call = [by: ApiCaller, verb: string, body: object];

const send = ({id}: Order, [by, verb, body]: Call, more = {}) =>
  by.send(verb ? 'POST' : 'PATCH', `/workorders/${id}${verb && `/${verb}`}`, {...body, ...more});

const CROSSINGS: Record<string, () => Promise<{order: Order; unseen: Call[]; late: Call}>> = {
  'a Cancel, of an order whose machine has gone down': async () => ({
    order: await plant.raise(),
    unseen: [[plant.requester, '', {machineDown: true}]],
    late: [plant.manager, 'status', {to: 'cancelled'}],
  }),
  async '"it runs", after another report of the stop was joined'() {
    const order = await plant.orderIn('in_progress', {machineDown: true});
    const duplicate = await plant.raise({machineDown: true});
    bed.pass(1);
    await send(duplicate, [plant.manager, 'duplicate', {ofId: order.id}]);
    return {order, unseen: [], late: [plant.technician, '', {machineDown: false}]};
  },
  async 'a skip, of an item that has been ticked'() {
    const plan = await plant.manager.post('/plans', {
      assetId: plant.press.id,
      title: 'Safety check',
      checklist: ['Test the light curtain', 'Check the guard'],
      intervalHours: 500,
      nextDueHours: 500,
      technicianId: plant.technician.id,
      priority: 'medium',
    });
    return {
      order: await plant.manager.post(`/plans/${plan.id}/generate`),
      unseen: [
        [plant.manager, 'checklist', {index: 0, done: true}],
        [plant.technician, 'checklist', {index: 1, done: true}],
      ],
      late: [plant.technician, 'checklist', {index: 0, done: false, reason: 'No access'}],
    };
  },
  async 'a move, of an order that has been moved'() {
    const saw = await plant.manager.post('/assets', {name: 'Saw', tag: 'S-1'});
    return {
      order: await plant.orderIn('assigned'),
      unseen: [[plant.technician, '', {assetId: plant.otherPress.id}]],
      late: [plant.manager, '', {assetId: saw.id}],
    };
  },
  async 'a Resume, of a hold that has been handed over'() {
    const order = await plant.orderIn('on_hold', {machineDown: true});
    return {
      order,
      unseen: [[plant.manager, 'handover', {note: 'For the night shift'}]],
      late: [plant.technician, 'status', {to: 'in_progress', holdId: order.holdId}],
    };
  },
  async "a manager's Hand over, of a job that the next shift has taken"() {
    const relief = await plant.addPerson('technician');
    return {
      order: await plant.orderIn('in_progress'),
      unseen: [
        [plant.technician, 'handover', {note: 'The guard is off'}],
        [relief, 'take', {}],
        [relief, 'status', {to: 'in_progress'}],
      ],
      late: [plant.manager, 'handover', {note: 'For the night shift'}],
    };
  },
};

describe.each(['seenVersion', 'occurredAt'] as const)('judged by its %s', field => {
  test.each(Object.entries(CROSSINGS))('%s, waits until that is seen', async (_name, cross) => {
    const {order, unseen, late} = await cross();
    const from = ({version, updatedAt}: Order) => ({
      [field]: {seenVersion: version, occurredAt: updatedAt}[field],
    });
    bed.pass(HOUR_MS);
    for (const call of unseen) {
      expect((await send(order, call)).status).toBe(200);
    }
    const present = await plant.manager.get(`/workorders/${order.id}`);
    expect(await send(order, late, from(order))).toMatchObject({
      status: 409,
      body: {reason: expect.stringMatching(/^Sample .* since\.$/)},
    });
    expect((await send(order, late, from(present))).status).toBe(200);
  });
});

test('a log that is dated before its order gets no earlier rate by it', async () => {
  await plant.manager.patch(`/users/${plant.technician.id}`, {hourlyRate: 60});
  const order = await plant.orderIn('in_progress');
  const log = {minutes: 60, occurredAt: '2020-01-01T00:00:00Z'};
  expect((await send(order, [plant.technician, 'logs', log])).body.rateSnapshot).toBe(60);
});
