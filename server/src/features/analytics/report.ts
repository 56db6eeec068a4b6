import {
  type Analytics,
  type AnalyticsQuery,
  complianceOf,
  dayIn,
  fromCents,
  monthsOf,
  PRIORITIES,
  rankAssets,
  type Span,
  spanOfDays,
  STATUSES,
} from '@mmt/domain';
import {type Expression, sql, type SqlBool} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {type PeriodTally, dayTallyOf} from './tallies';

const AMOUNTS = ['count', 'cents', 'resolved', 'resolutionMinutes'] as const;
type Amount = (typeof AMOUNTS)[number];

const raisedIn = ({start, end}: Span): Expression<SqlBool> =>
  sql`orders."createdAt" >= ${start} and orders."createdAt" < ${end}`;

/** A range as its first and last month, of which it may hold only some days, and those between. */
interface Months {
  edges: {from: string; to: string}[];
  after: string;
  before: string;
}

function splitRange({from, to}: AnalyticsQuery): Months {
  const edges = monthsOf(from, to).filter(days => days.from === from || days.to === to);
  return {edges, after: from.slice(0, 7), before: to.slice(0, 7)};
}

/** The plant's figures come from its kept sums. One asset's orders are few enough to read. */
async function talliesOf(
  {db, timeZone}: OrgContext,
  query: AnalyticsQuery,
  range: Span,
): Promise<PeriodTally[]> {
  const {from, to, assetId} = query;
  if (assetId) {
    const numbers = db
      .selectFrom('orders')
      .select('number')
      .where('assetId', '=', assetId)
      .where(raisedIn(range));
    const orders = await db
      .selectFrom('orders')
      .select(['createdAt', 'status', 'priority', 'totalCents', 'resolutionMinutes'])
      .where('number', 'in', numbers)
      .execute();
    return orders.map(order => dayTallyOf(order, dayIn(order.createdAt, timeZone)));
  }
  const {edges, after, before} = splitRange(query);
  return db
    .selectFrom('periodTallies')
    .select([sql<string>`min(period)`.as('period'), 'status', 'priority'])
    .select(AMOUNTS.map(amount => db.fn.sum<number>(amount).as(amount)))
    .where(eb => eb.between('period', from, to))
    .where(eb =>
      eb.or([
        sql<SqlBool>`(length(period) = 7 and period > ${after} and period < ${before})`,
        ...edges.map(days => eb.between('period', days.from, days.to)),
      ]),
    )
    .groupBy([sql`substr(period, 1, 7)`, 'status', 'priority'])
    .execute();
}

/** Whole months come from the kept sums, and the two at the edges from a covering index. */
async function costsByAsset(
  {db, timeZone}: OrgContext,
  query: AnalyticsQuery,
): Promise<Analytics['byAsset']> {
  const {edges, after, before} = splitRange(query);
  const assets = query.assetId
    ? db.selectFrom('assets').where('assets.id', '=', query.assetId)
    : db.selectFrom('assets');
  const each = assets.select(['assets.id', 'assets.name']).groupBy(['assets.orgId', 'assets.id']);
  const parts = [
    each
      .crossJoin('assetTallies')
      .whereRef('assetTallies.assetId', '=', 'assets.id')
      .where('month', '>', after)
      .where('month', '<', before)
      .select([sql<number>`sum(count)`.as('count'), sql<number>`sum(cents)`.as('cents')]),
    ...edges.map(({from, to}) =>
      each
        .crossJoin('orders')
        .whereRef('orders.assetId', '=', 'assets.id')
        .where(raisedIn(spanOfDays(from, to, timeZone)))
        .select([sql<number>`count(*)`.as('count'), sql<number>`sum("totalCents")`.as('cents')]),
    ),
  ];
  const sums = new Map<string, {name: string; count: number; cents: number}>();
  for (const part of parts) {
    for (const {id, name, count, cents} of await part.execute()) {
      const sum = sums.get(id);
      sums.set(id, {name, count: count + (sum?.count ?? 0), cents: cents + (sum?.cents ?? 0)});
    }
  }
  return [...sums].map(([assetId, {name, count, cents}]) => ({
    assetId,
    name,
    orderCount: count,
    cost: fromCents(cents),
  }));
}

function sumsBy(
  tallies: PeriodTally[],
  amount: Amount,
  keyOf: (tally: PeriodTally) => string,
): Map<string, number> {
  const sums = new Map<string, number>();
  tallies.forEach(tally => sums.set(keyOf(tally), (sums.get(keyOf(tally)) ?? 0) + tally[amount]));
  return sums;
}

export async function buildReport(org: OrgContext, query: AnalyticsQuery): Promise<Analytics> {
  const {from, to, assetId} = query;
  const range = spanOfDays(from, to, org.timeZone);
  const tallies = await talliesOf(org, query, range);
  const total = (amount: Amount): number => tallies.reduce((sum, tally) => sum + tally[amount], 0);
  const countsOf = <Key extends string>(
    keys: readonly Key[],
    field: 'status' | 'priority',
  ): Record<Key, number> => {
    const counts = sumsBy(tallies, 'count', tally => tally[field]);
    return Object.fromEntries(keys.map(key => [key, counts.get(key) ?? 0])) as Record<Key, number>;
  };
  const centsByMonth = sumsBy(tallies, 'cents', tally => tally.period.slice(0, 7));

  const orders = org.db.selectFrom('orders');
  const preventive = await (assetId ? orders.where('assetId', '=', assetId) : orders)
    .select([
      sql<number>`count(*)`.as('due'),
      sql<number>`count(*) filter (where "resolvedAt" <= "dueAt")`.as('onTime'),
    ])
    .where('planId', 'is not', null)
    .where('dueAt', '>=', range.start)
    .where('dueAt', '<', range.end)
    .executeTakeFirstOrThrow();

  const resolved = total('resolved');
  return {
    orderCount: total('count'),
    byStatus: countsOf(STATUSES, 'status'),
    byPriority: countsOf(PRIORITIES, 'priority'),
    meanResolutionMinutes: resolved > 0 ? Math.round(total('resolutionMinutes') / resolved) : null,
    totalCost: fromCents(total('cents')),
    ...rankAssets(await costsByAsset(org, query)),
    compliance: complianceOf(preventive.onTime, preventive.due),
    preventiveDue: preventive.due,
    preventiveOnTime: preventive.onTime,
    monthly: monthsOf(from, to).map(({month}) => ({
      month,
      cost: fromCents(centsByMonth.get(month) ?? 0),
    })),
  };
}
