import {isActive, keepsAssetDown, type Order, STATUSES, totalsOf} from '@mmt/domain';
import {expect, test} from 'vitest';
import {fillPlant} from '../../../bench/seed/fillPlant';
import {signInAs} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

test('a seeded plant agrees with itself, takes new work, and is not seeded twice', async () => {
  await fillPlant(bed.engine, 600);
  await expect(fillPlant(bed.engine, 1)).rejects.toThrow('already holds data');
  await bed.runJob();
  const manager = await signInAs(bed, 'manager@example.com');
  const orders = await manager.all<Order>('/workorders?full=true&sort=oldest&limit=200');
  const numbers = (fits: (order: Order) => boolean) => orders.filter(fits).map(each => each.number);
  const listed = async (query: string, who = manager) =>
    (await who.all(`/workorders?sort=oldest&${query}`)).map(order => order.number);

  expect(orders.map(order => order.number)).toEqual(Array.from({length: 600}, (_, at) => at + 1));
  expect(numbers(order => isActive(order.status))).toHaveLength(30);
  expect(orders.map(order => order.totals)).toEqual(orders.map(totalsOf));
  expect((await manager.get('/overview')).byStatus).toEqual(
    Object.fromEntries(STATUSES.map(status => [status, numbers(o => o.status === status).length])),
  );
  expect(await listed('q=gearbox')).toEqual(numbers(order => order.title.includes('Gearbox')));
  const technician = await signInAs(bed, 'technician1@example.com');
  expect(await listed('', technician)).toEqual(numbers(o => o.assigneeIds.includes(technician.id)));
  expect((await technician.send('POST', '/me/leave')).status).toBe(409);

  const assets = await manager.all('/assets?limit=200');
  expect([assets.length, (await manager.all('/users')).length]).toEqual([500, 50]);
  for (const {id, status, hasActiveOrder} of assets) {
    const own = orders.filter(order => order.assetId === id);
    expect([status === 'down', hasActiveOrder]).toEqual([
      own.some(keepsAssetDown),
      own.some(order => isActive(order.status)),
    ]);
  }
  const request = {assetId: assets[0].id, title: 'Leak', category: 'other', machineDown: true};
  expect((await technician.post('/workorders', request)).number).toBe(601);
});
