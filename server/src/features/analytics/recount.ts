import {type CostEntry, dayIn} from '@mmt/domain';
import {sql, type SqlBool} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {monthHolding} from './stopRows';
import {COUNTED_COLUMNS, updateTallies} from './tallies';

const ROWS_A_PAGE = 5000;

/** Moves all that is summed by day and month from the days of one time zone to those of another. */
export async function recountAnalytics({db}: OrgContext, from: string, to: string): Promise<void> {
  const changesDay = (at: string): boolean => dayIn(at, from) !== dayIn(at, to);

  for (let last: number | undefined = 0; last !== undefined;) {
    const page = await db
      .selectFrom('orders')
      .select(['number', ...COUNTED_COLUMNS])
      .where('number', '>', last)
      .orderBy('number')
      .limit(ROWS_A_PAGE)
      .execute();
    const orders = page.filter(order => changesDay(order.createdAt));
    await updateTallies(db, {orders, timeZone: from}, {orders, timeZone: to});
    last = page.at(-1)?.number;
  }

  for (let last: Partial<CostEntry> | undefined = {at: '', number: 0}; last;) {
    const page: CostEntry[] = await db
      .selectFrom('costEntries')
      .crossJoin('orders')
      .whereRef('orders.number', '=', 'costEntries.number')
      .select(['at', 'costEntries.number', 'cents', 'assetId'])
      .where(sql<SqlBool>`(at, "costEntries".number) > (${last.at}, ${last.number})`)
      .orderBy('at')
      .orderBy('costEntries.number')
      .limit(ROWS_A_PAGE)
      .execute();
    const costs = page.filter(cost => changesDay(cost.at));
    await updateTallies(db, {costs, timeZone: from}, {costs, timeZone: to});
    last = page.at(-1);
  }

  const stops = await db.selectFrom('stops').select(['assetId', 'start', 'end', 'month']).execute();
  for (const stop of stops.filter(each => monthHolding(each, to) !== each.month)) {
    await db
      .updateTable('stops')
      .set({month: monthHolding(stop, to)})
      .where('end', '=', stop.end)
      .where('assetId', '=', stop.assetId)
      .execute();
  }
}
