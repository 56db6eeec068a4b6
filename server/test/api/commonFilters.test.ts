// A filter with over a thousand matches takes another way through the indexes than one with fewer.
import {
  DAY_MS,
  DEFAULT_SETTINGS,
  maySee,
  ORDER_COMPARISONS,
  ORDER_SORTS,
  orderMatcher,
  orderQuery,
  type OrderRow,
} from '@mmt/domain';
import {expect, test} from 'vitest';
import {fillPlant} from '../../../bench/seed/fillPlant';
import {signInAs} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);

test("filters that most orders meet agree with a device's own filter, page after page", async () => {
  await fillPlant(bed.engine, 1800);
  await bed.engine.db
    .updateTable('assets')
    .set({location: 'Hall A', locationKey: 'halla'})
    .where('location', '!=', 'Dispatch')
    .execute();
  const manager = await signInAs(bed, 'manager@example.com');
  const technician = await signInAs(bed, 'technician1@example.com');
  const {id, timeZone} = (await manager.get('/me')).organization;
  await manager.patch(`/orgs/${id}`, {techniciansTakeWork: true});
  const settings = {...DEFAULT_SETTINGS, techniciansTakeWork: true};
  const [moved, recategorized] = await manager.all(
    `/workorders?status=assigned,in_progress&source=request&location=Hall+A`,
  );
  const [{id: assetId}] = await manager.all('/assets?location=Dispatch');
  await manager.patch(`/workorders/${moved.id}`, {assetId});
  await manager.patch(`/workorders/${recategorized.id}`, {
    category: recategorized.category === 'other' ? 'hydraulic' : 'other',
  });
  const orders = await manager.all<OrderRow>('/workorders?limit=200');

  const kind = 'category=mechanical,electrical,hydraulic';
  for (const query of [
    'location=hall+a',
    'location=hall+a&priority=critical,low',
    `location=hall+a&assigneeId=${moved.assigneeIds[0]}`,
    `${kind}&assigneeId=${recategorized.assigneeIds[0]}`,
    `${kind}&assetId=${assetId}`,
    'source=request&offered=true',
    `source=request&dueFrom=${daysAgo(1000)}&dueTo=${daysAgo(100)}`,
  ]) {
    for (const sort of ORDER_SORTS) {
      const filter = orderQuery.parse(Object.fromEntries(new URLSearchParams(query)));
      const matching = orders
        .filter(orderMatcher(filter, {now: bed.now(), timeZone, canTakeWork: () => true}))
        .sort(ORDER_COMPARISONS[sort]);
      for (const [role, who] of [
        ['manager', manager],
        ['technician', technician],
      ] as const) {
        const path = `/workorders?${query}&sort=${sort}&limit=15`;
        const first = await who.get(path);
        const second = first.nextCursor
          ? await who.get(`${path}&cursor=${first.nextCursor}`)
          : {items: []};
        const expected = matching.filter(order => maySee(order, {id: who.id, role, settings}));
        expect(
          [...first.items, ...second.items].map(({number}) => number),
          `${role} ${path}`,
        ).toEqual(expected.slice(0, 30).map(({number}) => number));
      }
    }
  }
});
