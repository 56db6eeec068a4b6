import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
const atOnce = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({length: count}, (_, index) => call(index)));

test('50 attempts at one transition give one success and one event', async () => {
  const plant = await createPlant(bed);
  const {id} = await plant.orderIn('assigned');
  const answers = await atOnce(50, () =>
    plant.technician.send('POST', `/workorders/${id}/status`, {to: 'in_progress'}),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect(answers.find(answer => answer.status === 409)?.body.reason).toBe(
    'Already started by Sample Technician 1.',
  );
  expect((await plant.manager.get(`/workorders/${id}`)).events).toHaveLength(3);
});

test('of two reassignments at once one wins, and the other changes nothing', async () => {
  const plant = await createPlant(bed);
  const rivals = [await plant.addPerson('technician'), await plant.addPerson('technician')];
  const priorities = ['low', 'critical'];
  const {id, assigneeIds: replaces} = await plant.orderIn('assigned');
  const reassign = (index: number) =>
    plant.manager.send('PATCH', `/workorders/${id}`, {
      assigneeIds: [rivals[index].id],
      priority: priorities[index],
      replaces,
    });
  const answers = await atOnce(2, reassign);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  const won = answers.findIndex(answer => answer.status === 200);
  expect(answers[1 - won].body.reason).toBe(
    `Already reassigned to Sample Technician ${won + 2} by Sample Manager.`,
  );
  expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
    assigneeIds: [rivals[won].id],
    priority: priorities[won],
  });
  expect((await reassign(won)).status, 'choosing the same people is no clash').toBe(200);
});

test('numbers have no gap or repeat, with refusals in between and a second organization', async () => {
  const plants = [await createPlant(bed), await createPlant(bed)];
  await Promise.all(
    plants.map(async plant => {
      await plant.manager.patch(`/assets/${plant.otherPress.id}`, {archived: true});
      await atOnce(60, index =>
        plant.raise(index % 3 ? {} : {assetId: plant.otherPress.id}).catch(() => null),
      );
      const orders = await plant.manager.all('/workorders?sort=oldest');
      expect(orders.map(order => order.number)).toEqual(
        Array.from({length: 40}, (_, index) => index + 1),
      );
    }),
  );
});

test('logs added at once all count, and a reader never sees totals without their logs', async () => {
  const plant = await createPlant(bed);
  const path = `/workorders/${(await plant.orderIn('in_progress')).id}`;
  const seen = await atOnce(30, async () => {
    await plant.technician.post(`${path}/logs`, {minutes: 3});
    return plant.manager.get(path);
  });
  expect(seen.map(order => order.totals.minutes)).toEqual(seen.map(order => order.logs.length * 3));
  expect((await plant.manager.get(path)).totals).toMatchObject({minutes: 90, labour: 60});
});

test('one key sent many times at once takes effect once', async () => {
  const plant = await createPlant(bed);
  const headers = {'idempotency-key': randomUUID()};
  const body = {assetId: plant.press.id, title: 'Oil leak', category: 'other', machineDown: false};
  const orders = await atOnce(20, () => plant.requester.post('/workorders', body, headers));
  expect(orders).toEqual(Array(20).fill(orders[0]));
  expect(await plant.manager.all('/workorders')).toHaveLength(1);
});

test('one tag goes to one asset', async () => {
  const {manager} = await createPlant(bed);
  const answers = await atOnce(10, () =>
    manager.send('POST', '/assets', {name: 'Saw', tag: 'S-1', location: ''}),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([201, ...Array(9).fill(409)]);
});
