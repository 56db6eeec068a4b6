// PostgreSQL learns of new rows only a while later. Until then it must not read them over and over.
import {orderQuery} from '@mmt/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {readOrg, toOrgFacts} from '@/db/orgContext';
import {listOrders} from '@/features/orderLists/listOrders';
import {overviewOf} from '@/features/orderLists/overview';
import {openBed} from '../support/bed';

const ORDERS = 150;

// With no statistics at all, a table this small may still be read once for each row.
test.each([
  ['no statistics', 2 * ORDERS ** 2],
  ['statistics of another plant', 20 * ORDERS],
])('lists stay cheap with %s', async (kind, most) => {
  const bed = await openBed();
  const {db} = bed.engine;
  for (const {name} of await db.introspection.getTables()) {
    await sql`alter table ${sql.table(name)} set (autovacuum_enabled = false)`.execute(db);
  }
  const fill = async (count: number) => {
    const plant = await createPlant(bed);
    for (let made = 0; made < count; made += 10) {
      await Promise.all(Array.from({length: 10}, () => plant.orderIn('assigned')));
    }
    return plant;
  };
  if (kind !== 'no statistics') {
    await fill(40);
    await sql`analyze`.execute(db);
  }
  const {manager, technician, requester, press, organization} = await fill(ORDERS);
  await manager.patch(`/users/${technician.id}`, {active: false});
  const facts = await db
    .selectFrom('organizations')
    .selectAll()
    .where('orgId', '=', organization.id)
    .executeTakeFirstOrThrow();

  const rowsRead = (work: (plant) => Promise<unknown>) =>
    readOrg(bed.engine, toOrgFacts(facts), async plant => {
      const count = async () =>
        (
          await sql<{
            n: number;
          }>`select sum(pg_stat_get_xact_tuples_returned(oid)) as n from pg_class
          where relnamespace = 'public'::regnamespace`.execute(plant.db.withoutPlugins())
        ).rows[0].n;
      const before = await count();
      await work(plant);
      return (await count()) - before;
    });
  const costs = {overview: await rowsRead(plant => overviewOf(plant, bed.now()))};
  for (const [role, {id}] of Object.entries({manager, technician, requester})) {
    for (const filter of [
      {},
      {full: 'true'},
      {stranded: 'true'},
      {location: 'Hall A', category: 'hydraulic', sort: 'urgency'},
      {dueTo: '2100-01-01'},
      {offered: 'true'},
      {q: 'oil', sort: 'urgency'},
      {to: '2100-01-01', sort: 'oldest'},
      {assetId: press.id, assigneeId: technician.id, sort: 'due'},
    ]) {
      const query = orderQuery.parse({...filter, limit: 200});
      costs[`${role} ${Object.keys(filter)}`] = await rowsRead(plant =>
        listOrders(
          plant,
          {id, role, settings: {...plant.settings, techniciansTakeWork: true}},
          query,
          bed.now(),
        ),
      );
    }
  }
  await bed.close();
  expect(Object.entries(costs).filter(([, rows]) => rows > most)).toEqual([]);
});
