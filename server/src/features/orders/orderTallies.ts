import {dayIn, isActive, type OrderRow, toCents} from '@mmt/domain';
import {type InsertObject, sql} from 'kysely';
import type {PlantWrite} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb, PlantTables, Row} from '../../db/tables';

export type PeriodTally = Omit<Row<'periodTallies'>, 'orgId'>;

type Costed = Pick<
  Row<'orders'>,
  'createdAt' | 'status' | 'priority' | 'totalCents' | 'resolutionMinutes'
>;

/** What one order adds to the figures of the day on which it was raised. */
export const dayTallyOf = (order: Costed, timeZone: string): PeriodTally => ({
  period: dayIn(order.createdAt, timeZone),
  status: order.status,
  priority: order.priority,
  count: 1,
  cents: order.totalCents,
  resolved: Number(order.resolutionMinutes !== null),
  resolutionMinutes: order.resolutionMinutes ?? 0,
});

type Recount = (plant: PlantWrite, gone: OrderRow[], come: OrderRow[]) => Promise<void>;

/** Keeps a table of sums, to which each order contributes the rows that `rowsOf` gives. */
function tally<Key extends string, Amount extends string>(
  table: 'orderCounts' | 'workloads' | 'periodTallies' | 'assetTallies',
  keys: Key[],
  amounts: Amount[],
  rowsOf: (order: OrderRow, timeZone: string) => (Record<Key, string> & Record<Amount, number>)[],
): Recount {
  const sums = amounts.map(name => [
    name,
    sql`${sql.ref(`${table}.${name}`)} + excluded.${sql.ref(name)}`,
  ]);
  const add = prepared((db: PlantDb, steps: object[]) =>
    db
      .insertInto(table)
      .values(steps as InsertObject<PlantTables, typeof table>[])
      .onConflict(conflict =>
        conflict.columns(['orgId', ...keys] as 'orgId'[]).doUpdateSet(Object.fromEntries(sums)),
      ),
  );
  return async ({db, timeZone}, gone, come) => {
    const steps = new Map<string, Record<Amount, number>>();
    for (const [orders, sign] of [
      [gone, -1],
      [come, 1],
    ] as const) {
      for (const row of orders.flatMap(order => rowsOf(order, timeZone))) {
        const key = keys.map(name => row[name]).join();
        const step: Record<Amount, number> = {...row};
        amounts.forEach(name => (step[name] = (steps.get(key)?.[name] ?? 0) + sign * row[name]));
        steps.set(key, step);
      }
    }
    const moving = [...steps.values()].filter(step => amounts.some(name => step[name] !== 0));
    if (moving.length > 0) {
      await add(db, moving);
    }
  };
}

const TALLIES = [
  tally('orderCounts', ['status'], ['count'], ({status}) => [{status, count: 1}]),
  tally('workloads', ['userId'], ['count'], ({status, assigneeIds}) =>
    isActive(status) ? assigneeIds.map(userId => ({userId, count: 1})) : [],
  ),
  tally(
    'periodTallies',
    ['period', 'status', 'priority'],
    ['count', 'cents', 'resolved', 'resolutionMinutes'],
    ({createdAt, status, priority, totals: {total, resolutionMinutes}}, timeZone) => {
      const costed = {createdAt, status, priority, totalCents: toCents(total), resolutionMinutes};
      const day = dayTallyOf(costed, timeZone);
      return [day, {...day, period: day.period.slice(0, 7)}];
    },
  ),
  tally(
    'assetTallies',
    ['assetId', 'month'],
    ['count', 'cents'],
    ({assetId, createdAt, totals}, timeZone) => [
      {
        assetId,
        month: dayIn(createdAt, timeZone).slice(0, 7),
        count: 1,
        cents: toCents(totals.total),
      },
    ],
  ),
];

/** Takes orders as they were out of the sums behind Home and analytics, and puts others in. */
export const recount: Recount = async (plant, gone, come) => {
  for (const keep of TALLIES) {
    await keep(plant, gone, come);
  }
};
