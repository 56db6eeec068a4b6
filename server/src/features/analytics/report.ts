import {
  type Analytics,
  type AnalyticsQuery,
  complianceOf,
  dayIn,
  fromCents,
  monthsOf,
  PRIORITIES,
  type Priority,
  rankAssets,
  type Span,
  spanOfDays,
  type Status,
  STATUSES,
} from '@mmt/domain';
import {sql} from 'kysely';
import type {Plant} from '../../db/plant';

type Tally = Status | Priority | 'orderCount' | 'cents' | 'resolvedCount' | 'resolutionMinutes';
type AssetTallies = Record<Tally, number> & {assetId: string; name: string};

/** One pass over each asset's stretch of a covering index, with nothing to sort. */
async function talliesByAsset(
  {db}: Plant,
  {start, end}: Span,
  assetId?: string,
): Promise<AssetTallies[]> {
  const countOf = (column: string, value: Status | Priority) =>
    sql<number>`count(*) filter (where ${sql.ref(column)} = ${sql.lit(value)})`.as(value);
  const tallies = db
    .selectFrom('assets')
    .crossJoin('orders')
    .whereRef('orders.assetId', '=', 'assets.id')
    .where('orders.createdAt', '>=', start)
    .where('orders.createdAt', '<', end)
    .select([
      'assets.id as assetId',
      sql<string>`min(assets.name)`.as('name'),
      sql<number>`count(*)`.as('orderCount'),
      sql<number>`sum("totalCents")`.as('cents'),
      sql<number>`count("resolutionMinutes")`.as('resolvedCount'),
      sql<number>`coalesce(sum("resolutionMinutes"), 0)`.as('resolutionMinutes'),
      ...STATUSES.map(status => countOf('orders.status', status)),
      ...PRIORITIES.map(priority => countOf('orders.priority', priority)),
    ])
    .groupBy('assets.id');
  return (assetId ? tallies.where('assets.id', '=', assetId) : tallies).execute();
}

export async function buildReport(
  plant: Plant,
  {from, to, assetId}: AnalyticsQuery,
): Promise<Analytics> {
  const {db, timeZone} = plant;
  const range = spanOfDays(from, to, timeZone);
  const orders = assetId
    ? db.selectFrom('orders').where('assetId', '=', assetId)
    : db.selectFrom('orders');
  const raisedIn = ({start, end}: Span): typeof orders =>
    orders.where('createdAt', '>=', start).where('createdAt', '<', end);

  const assets = await talliesByAsset(plant, range, assetId);
  const total = (tally: Tally): number => assets.reduce((sum, asset) => sum + asset[tally], 0);
  const totals = <Key extends Tally>(keys: readonly Key[]): Record<Key, number> =>
    Object.fromEntries(keys.map(key => [key, total(key)])) as Record<Key, number>;

  const edgeDay = async (direction: 'asc' | 'desc'): Promise<string> => {
    const order = await raisedIn(range)
      .select('createdAt')
      .orderBy('createdAt', direction)
      .limit(1)
      .executeTakeFirst();
    return order ? dayIn(order.createdAt, timeZone) : '';
  };
  const [firstDay, lastDay] = [await edgeDay('asc'), await edgeDay('desc')];
  const monthly = [];
  for (const days of monthsOf(from, to)) {
    const sum =
      days.to >= firstDay && days.from <= lastDay
        ? await raisedIn(spanOfDays(days.from, days.to, timeZone))
            .select(eb => eb.fn.sum<number | null>('totalCents').as('cents'))
            .executeTakeFirst()
        : undefined;
    monthly.push({month: days.month, cost: fromCents(sum?.cents ?? 0)});
  }

  const preventive = await orders
    .select([
      sql<number>`count(*)`.as('due'),
      sql<number>`count(*) filter (where "resolvedAt" <= "dueAt")`.as('onTime'),
    ])
    .where('planId', 'is not', null)
    .where('dueAt', '>=', range.start)
    .where('dueAt', '<', range.end)
    .executeTakeFirstOrThrow();

  const resolved = total('resolvedCount');
  return {
    orderCount: total('orderCount'),
    byStatus: totals(STATUSES),
    byPriority: totals(PRIORITIES),
    meanResolutionMinutes: resolved > 0 ? Math.round(total('resolutionMinutes') / resolved) : null,
    totalCost: fromCents(total('cents')),
    ...rankAssets(
      assets.map(each => ({
        assetId: each.assetId,
        name: each.name,
        orderCount: each.orderCount,
        cost: fromCents(each.cents),
      })),
    ),
    compliance: complianceOf(preventive.onTime, preventive.due),
    preventiveDue: preventive.due,
    preventiveOnTime: preventive.onTime,
    monthly,
  };
}
