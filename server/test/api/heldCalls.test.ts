import type {Order} from '@mmt/domain';
import {beforeEach, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
let path: string;
let held: Order;

beforeEach(async () => {
  plant = await createPlant(bed);
  path = `/workorders/${(await plant.raise({machineDown: true})).id}`;
  held = await plant.raise({machineDown: true}, await plant.addGuest());
  await plant.raise({machineDown: true}, await plant.addGuest());
});

const calling = async () =>
  (await plant.manager.all('/notifications'))
    .filter(({call}) => call)
    .map(({workOrderId}) => workOrderId);

test.each([
  ['withdrawn', () => plant.requester.post(`${path}/status`, {to: 'cancelled'})],
  ['no longer machine-down', () => plant.requester.patch(path, {machineDown: false})],
  ['made its duplicate', () => plant.manager.post(`${path}/duplicate`, {ofId: held.id})],
])("one guest's breakdown calls when the call before it is %s", async (_, end) => {
  expect(await calling()).not.toContain(held.id);
  await end();
  expect(await calling()).toEqual([held.id]);
});

test.each(['in_progress', 'cancelled'] as const)(
  'none calls when the plant makes that call %s',
  async status => {
    await plant.advance(await plant.manager.get(path), status);
    expect(await calling()).toEqual([]);
  },
);
