import {
  type AnalyticsQuery,
  downMinutes,
  type DownSpan,
  MINUTE_MS,
  ONGOING,
  type Page,
  phaseTimes,
  type Stop,
} from '@mmt/domain';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';
import {pageOf} from '@/db/pageOf';
import type {OrgTables} from '@/db/tables';
import {intervalOf, onMachines, type ReportContext, upToNow} from './scope';

const ORDERS_SHOWN = 20;

interface StopQuery extends AnalyticsQuery {
  limit: number;
  after?: [end: number, assetId: string];
}

/** The stops that have begun by now, and lie at least partly in a range. */
export function stopsIn(
  {db, timeZone, now}: ReportContext,
  query: AnalyticsQuery,
): SelectQueryBuilder<OrgTables, 'stops', object> {
  const {start, end} = intervalOf(query, timeZone);
  return db
    .selectFrom('stops')
    .where(onMachines(query))
    .where(sql.lit(start <= Date.parse(now)))
    .where('end', '>', start)
    .where('start', '<', Math.min(end, Date.parse(now) + 1));
}

/** Those that go on come first, and then the last to end. */
export async function listStops(org: ReportContext, query: StopQuery): Promise<Page<Stop>> {
  const {after = [ONGOING + 1, '']} = query;
  const rows = await stopsIn(org, query)
    .crossJoin('assets')
    .whereRef('assets.id', '=', 'assetId')
    .select(['assetId', 'name', 'tag', 'location', 'start', 'end', 'spans'])
    .where(sql<SqlBool>`("end", "assetId") < (${sql.join(after)})`)
    .orderBy('end', 'desc')
    .orderBy('assetId', 'desc')
    .limit(query.limit + 1)
    .execute();
  const {items, nextCursor} = pageOf(rows, query.limit, last => [last.end, last.assetId]);
  const stops = items.map(row => {
    const spans: DownSpan[] = JSON.parse(row.spans);
    return {...row, spans, numbers: [...new Set(spans.map(span => span.number))]};
  });

  const shown = stops.flatMap(({numbers}) => numbers.slice(0, ORDERS_SHOWN));
  const orders = org.db.selectFrom('orders').select(['id', 'number', 'title']);
  const found = shown.length > 0 ? await orders.where('number', 'in', shown).execute() : [];
  const byNumber = new Map(found.map(order => [order.number, order]));
  const range = upToNow(intervalOf(query, org.timeZone), org.now);
  return {
    nextCursor,
    items: stops.map(({assetId, start, end, spans, numbers, ...asset}) => ({
      assetId,
      asset,
      startedAt: new Date(start).toISOString(),
      endedAt: end === ONGOING ? null : new Date(end).toISOString(),
      ...downMinutes(phaseTimes(spans, range)),
      lengthMinutes: Math.round((upToNow({start, end}, org.now).end - start) / MINUTE_MS),
      orderCount: numbers.length,
      orders: numbers.slice(0, ORDERS_SHOWN).flatMap(number => byNumber.get(number) ?? []),
    })),
  };
}
