import {type CostEntry, wallClock} from '@mmt/domain';
import {sql, type SqlBool} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {monthHolding} from './stopRows';
import {COUNTED_COLUMNS, updateTallies} from './tallies';

const ROWS_A_PAGE = 5000;

/** Moves all that is summed by day and month from the days of one time zone to those of another. */
export async function recountAnalytics({db}: OrgContext, from: string, to: string): Promise<void> {
  const dayOf = (at: string, zone: string): string => wallClock(zone).dayAt(Date.parse(at));
  const changesDay = (at: string): boolean => dayOf(at, from) !== dayOf(at, to);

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

  const stops = await db.selectFrom('stops').selectAll().execute();
  const moved = stops.map(stop => ({...stop, month: monthHolding(stop, to)}));
  await updateTallies(db, {stops, timeZone: from}, {stops: moved, timeZone: to});
  for (const stop of moved.filter(({month}, place) => month !== stops[place]?.month)) {
    await db
      .updateTable('stops')
      .set({month: stop.month})
      .where('end', '=', stop.end)
      .where('assetId', '=', stop.assetId)
      .execute();
  }
}
