import {dayIn, isActive, type OrderRow, toCents} from '@mmt/domain';
import {type InsertObject, sql} from 'kysely';
import type {OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, OrgTables, Row} from '@/db/tables';
import {dayOf} from '@/features/orderLists/orderDays';

export type PeriodTally = Omit<Row<'periodTallies'>, 'orgId'>;

type Costed = Pick<Row<'orders'>, 'status' | 'priority' | 'totalCents' | 'resolutionMinutes'>;

/** What one order adds to the figures of `day`, on which it was raised. */
export const dayTallyOf = (order: Costed, day: string): PeriodTally => ({
  period: day,
  status: order.status,
  priority: order.priority,
  count: 1,
  cents: order.totalCents,
  resolved: Number(order.resolutionMinutes !== null),
  resolutionMinutes: order.resolutionMinutes ?? 0,
});

/** An order that goes into the sums or comes out of them, and the day on which it was raised. */
interface Move {
  order: OrderRow;
  day: string;
  sign: 1 | -1;
}

/** Keeps a table of sums, to which each order contributes the rows that `rowsOf` gives. */
function tally<Key extends string, Amount extends string>(
  table: 'homeCounts' | 'periodTallies' | 'assetTallies',
  keys: Key[],
  amounts: Amount[],
  rowsOf: (order: OrderRow, day: string) => (Record<Key, string> & Record<Amount, number>)[],
): (db: OrgDb, moves: Move[]) => Promise<void> {
  const sums = amounts.map(name => [
    name,
    sql`${sql.ref(`${table}.${name}`)} + excluded.${sql.ref(name)}`,
  ]);
  const add = preparedWrite((db: OrgDb, steps: object[]) =>
    db
      .insertInto(table)
      .values(steps as InsertObject<OrgTables, typeof table>[])
      .onConflict(conflict =>
        conflict.columns(['orgId', ...keys] as 'orgId'[]).doUpdateSet(Object.fromEntries(sums)),
      ),
  );
  return async (db, moves) => {
    const steps = new Map<string, Record<Amount, number>>();
    for (const {order, day, sign} of moves) {
      for (const row of rowsOf(order, day)) {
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
  tally('homeCounts', ['kind', 'key'], ['count'], ({status, assigneeIds, dueAt}) => {
    const active = [
      ...assigneeIds.map(key => ({kind: 'assignee', key, count: 1})),
      ...(dueAt ? [{kind: 'due', key: dayOf(dueAt), count: 1}] : []),
    ];
    return [{kind: 'status', key: status, count: 1}, ...(isActive(status) ? active : [])];
  }),
  tally(
    'periodTallies',
    ['period', 'status', 'priority'],
    ['count', 'cents', 'resolved', 'resolutionMinutes'],
    ({status, priority, totals: {total, resolutionMinutes}}, day) => {
      const row = dayTallyOf(
        {status, priority, totalCents: toCents(total), resolutionMinutes},
        day,
      );
      return [row, {...row, period: day.slice(0, 7)}];
    },
  ),
  tally('assetTallies', ['assetId', 'month'], ['count', 'cents'], ({assetId, totals}, day) => [
    {assetId, month: day.slice(0, 7), count: 1, cents: toCents(totals.total)},
  ]),
];

/** Takes orders as they were out of the sums behind Home and analytics, and puts others in. */
export async function recount(
  {db, timeZone}: OrgWrite,
  gone: OrderRow[],
  come: OrderRow[],
): Promise<void> {
  const movesOf = (orders: OrderRow[], sign: Move['sign']): Move[] =>
    orders.map(order => ({order, day: dayIn(order.createdAt, timeZone), sign}));
  const moves = [...movesOf(gone, -1), ...movesOf(come, 1)];
  for (const keep of TALLIES) {
    await keep(db, moves);
  }
}
