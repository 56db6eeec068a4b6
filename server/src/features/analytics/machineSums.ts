import type {AnalyticsQuery} from '@mmt/domain';
import {sql} from 'kysely';
import type {Row} from '@/db/tables';
import {monthOfPeriod, periodRuns} from './periods';
import {isChosen, isWholePlant, onMachines, type ReportContext} from './scope';
import {WHOLE_PLANT} from './tallies';

const COLUMNS = [
  'id',
  'name',
  'tag',
  'location',
  'locationKey',
  'createdAt',
  'archivedAt',
] as const;

/** A machine with the orders raised on it and the cost logged in a range. */
export interface MachineSums extends Pick<Row<'assets'>, (typeof COLUMNS)[number]> {
  count: number;
  cents: number;
}

export function machineSums(org: ReportContext, query: AnalyticsQuery): Promise<MachineSums[]> {
  const runs = periodRuns(query, org).map(
    ({from, to}) => sql`select ${from} as low, ${to} as high`,
  );
  return (
    org.db
      .selectFrom('assets')
      .crossJoin(sql<{low: string; high: string}>`(${sql.join(runs, sql` union all `)})`.as('runs'))
      .leftJoin('assetTallies', join =>
        join
          .onRef('assetId', '=', 'assets.id')
          .onRef('period', '>=', 'runs.low')
          .onRef('period', '<=', 'runs.high'),
      )
      .where(isChosen(query))
      // Left to choose, SQLite takes the assets from another index, and sorts every row of the join.
      .where('assets.id', '>', '')
      .groupBy(['assets.orgId', 'assets.id'])
      .select(COLUMNS)
      .select(sql<number>`coalesce(sum(count), 0)`.as('count'))
      .select(sql<number>`coalesce(sum(cents), 0)`.as('cents'))
      .execute()
  );
}

export async function centsByMonth(
  org: ReportContext,
  query: AnalyticsQuery,
): Promise<Map<string, number>> {
  const sums = new Map<string, number>();
  for (const {from, to} of periodRuns(query, org)) {
    const periods = await org.db
      .selectFrom('assetTallies')
      .select(['period', org.db.fn.sum<number>('cents').as('cents')])
      .where(eb => (isWholePlant(query) ? eb('assetId', '=', WHOLE_PLANT) : onMachines(query)))
      .where(eb => eb.between('period', from, to))
      .groupBy('period')
      .execute();
    for (const {period, cents} of periods) {
      sums.set(monthOfPeriod(period), (sums.get(monthOfPeriod(period)) ?? 0) + cents);
    }
  }
  return sums;
}
