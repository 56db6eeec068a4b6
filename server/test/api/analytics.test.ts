import {analyticsSchema, DAY_MS} from '@mmt/domain';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {busyPlant} from '../support/busyPlant';

const bed = sharedBed();

const dayInBerlin = (time: string) =>
  new Date(time).toLocaleDateString('sv', {timeZone: 'Europe/Berlin'});
const costOf = (orders: any[]) =>
  orders.reduce((cents, order) => cents + Math.round(order.totals.total * 100), 0) / 100;

test('the figures equal an independent sum over the order screens', async () => {
  const plant = await busyPlant(bed, 23, 70);
  const rows = await plant.manager.all('/workorders');
  const everything = await Promise.all(rows.map(row => plant.manager.get(`/workorders/${row.id}`)));
  const ranges = [
    ['2027-01-01', '2027-12-31', 12],
    ['2027-02-10', '2027-03-28', 2],
    ['2026-12-15', '2027-03-05', 4],
    ['2027-01-21', '2027-01-31', 1],
    ['1970-01-01', '2199-12-31', 2760],
  ] as const;

  for (const [from, to, months] of ranges) {
    for (const assetId of [undefined, plant.press.id]) {
      const within = (time: string) => dayInBerlin(time) >= from && dayInBerlin(time) <= to;
      const ofAsset = everything.filter(order => !assetId || order.assetId === assetId);
      const orders = ofAsset.filter(order => within(order.createdAt));
      const due = ofAsset.filter(order => order.source === 'preventive' && within(order.dueAt));
      const onTime = due.filter(order => order.resolvedAt && order.resolvedAt <= order.dueAt);
      const minutes = orders.flatMap(order => order.totals.resolutionMinutes ?? []);
      const byAsset = plant.assets
        .map(({id, name}) => ({
          assetId: id,
          name,
          own: orders.filter(order => order.assetId === id),
        }))
        .filter(({own}) => own.length > 0)
        .map(({own, ...asset}) => ({...asset, orderCount: own.length, cost: costOf(own)}))
        .sort((a, b) => b.cost - a.cost || a.name.localeCompare(b.name));

      const report = await plant.manager.get(
        `/analytics?from=${from}&to=${to}${assetId ? `&assetId=${assetId}` : ''}`,
      );
      expect(report).toEqual(analyticsSchema.parse(report));
      expect(report).toMatchObject({
        orderCount: orders.length,
        totalCost: costOf(orders),
        byAsset,
        topAssets: byAsset.filter(asset => asset.cost > 0).slice(0, 5),
        meanResolutionMinutes: minutes.length
          ? Math.round(minutes.reduce((a, b) => a + b) / minutes.length)
          : null,
        compliance: due.length ? expect.closeTo((100 * onTime.length) / due.length, 1) : null,
      });
      for (const [field, counts] of [
        ['status', report.byStatus],
        ['priority', report.byPriority],
      ]) {
        for (const [value, count] of Object.entries(counts)) {
          expect(count).toBe(orders.filter(order => order[field] === value).length);
        }
      }
      expect(report.monthly).toHaveLength(months);
      for (const {month, cost} of report.monthly.filter(
        (each: any) => each.cost > 0 || each.month.startsWith('2027'),
      )) {
        expect(cost).toBe(
          costOf(orders.filter(order => dayInBerlin(order.createdAt).startsWith(month))),
        );
      }
    }
  }
});

test("days and months end at the organization's midnight", async () => {
  bed.setTime('2027-01-31T23:00:00Z');
  const plant = await createPlant(bed, {timeZone: 'Europe/Berlin'});
  await plant.orderIn('resolved');
  expect((await plant.manager.get('/analytics?from=2027-01-31&to=2027-01-31')).orderCount).toBe(0);
  expect((await plant.manager.get('/analytics?from=2027-01-01&to=2027-02-01')).monthly).toEqual([
    {month: '2027-01', cost: 0},
    {month: '2027-02', cost: 20},
  ]);
});

test('due 1 March and resolved 3 March is no longer overdue, and late in compliance', async () => {
  bed.setTime('2027-02-27T08:00:00Z');
  const plant = await createPlant(bed);
  const {manager} = plant;
  const plan = await manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Check',
    checklist: [],
    priority: 'low',
    intervalDays: 90,
    nextDueAt: '2027-03-01T08:00:00Z',
  });
  const order = await manager.post(`/plans/${plan.id}/generate`);
  bed.pass(4 * DAY_MS);
  expect(await manager.all('/workorders?overdue=true')).toHaveLength(1);
  await plant.advance(order, 'resolved');
  expect(await manager.all('/workorders?overdue=true')).toEqual([]);
  expect(await manager.get('/analytics?from=2027-03-01&to=2027-03-31')).toMatchObject({
    orderCount: 0,
    preventiveDue: 1,
    compliance: 0,
  });
});

test('an empty range has no compliance, and a backwards one is refused', async () => {
  const {manager} = await createPlant(bed);
  expect(await manager.get('/analytics?from=2020-01-01&to=2020-01-31')).toMatchObject({
    orderCount: 0,
    totalCost: 0,
    compliance: null,
    meanResolutionMinutes: null,
  });
  expect(
    (await manager.send('GET', '/analytics?from=2020-02-01&to=2020-01-31')).body.fields,
  ).toEqual({to: 'The range ends before it starts.'});
});
