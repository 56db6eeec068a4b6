import {
  type Actor,
  isActive,
  type OrderQuery,
  type OrderRow,
  type OrderSort,
  type Page,
  spanOfDays,
  type Status,
  STATUSES,
} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import * as z from 'zod';
import {pageOf, readCursor} from '../../db/paging';
import type {Plant} from '../../db/plant';
import type {PlantTables} from '../../db/tables';
import {hasTie, isTie, type Tie, tiesToSee, unableToWork} from './involvement';
import {withEntries} from './orderEntries';
import {storedOrders, toOrderRow} from './orderRows';
import {firstSearchKey, indexWords, KEYS_PER_PLANT} from './searchIndex';

/** Each sort is by its key, if it has one, and then by number. */
const SORTS: Record<OrderSort, {key?: 'dueKey' | 'urgencyKey'; direction: 'asc' | 'desc'}> = {
  newest: {direction: 'desc'},
  oldest: {direction: 'asc'},
  due: {key: 'dueKey', direction: 'asc'},
  urgency: {key: 'urgencyKey', direction: 'asc'},
};

const place = z.tuple([z.int(), z.int32()]);

const eb = expressionBuilder<PlantTables, 'orders'>();
const subquery = expressionBuilder<PlantTables, never>();

/** Orders reached through one index, and the column by which that index holds them in order. */
interface Walk {
  rows: SelectQueryBuilder<PlantTables, 'orders', object>;
  by: string;
  /** What `by` adds to an order's number. */
  offset: number;
}

function conditions({timeZone}: Plant, query: OrderQuery, now: string): Expression<SqlBool>[] {
  const {priority, assetId, from, to, overdue} = query;
  const exact = (bound: string): boolean => bound.includes('T');
  return [
    priority && eb('orders.priority', 'in', priority),
    assetId && eb('orders.assetId', '=', assetId),
    from &&
      eb('orders.createdAt', '>=', exact(from) ? from : spanOfDays(from, from, timeZone).start),
    to &&
      (exact(to)
        ? eb('orders.createdAt', '<=', to)
        : eb('orders.createdAt', '<', spanOfDays(to, to, timeZone).end)),
    overdue && eb('orders.dueKey', '<', Date.parse(now)),
  ].flatMap(condition => condition || []);
}

const stranded = (statuses: Status[]): Expression<SqlBool> =>
  eb(
    'orders.number',
    'in',
    subquery
      .selectFrom('orderPeople')
      .select('orderPeople.number')
      .where('orderPeople.status', 'in', statuses)
      .where('orderPeople.userId', 'in', unableToWork())
      .where('orderPeople.assigned', '=', 1),
  );

/**
 * Starts from whatever narrows the list most: the search index, one asset's orders, one person's,
 * or all of them. The last three take one walk for each status, since their indexes are in order
 * only within a status. A cross join makes SQLite keep to that start.
 */
function walks(plant: Plant, query: OrderQuery, statuses: Status[], ties: Tie[]): Walk[] {
  const words = indexWords(query.q ?? '');
  const [tie, ...otherTies] = ties;
  if (words.length > 0) {
    const offset = firstSearchKey(plant);
    const rows = subquery
      .selectFrom('orderSearch')
      .crossJoin('orders')
      .where(plant.search.matching(words))
      .where('orderSearch.rowid', '>', sql<number>`cast(${offset} as bigint)`)
      .where('orderSearch.rowid', '<', sql<number>`cast(${offset + KEYS_PER_PLANT} as bigint)`)
      .where('orders.number', '=', sql<number>`"orderSearch".rowid - ${offset}`)
      .where(eb.and([eb('orders.status', 'in', statuses), ...ties.map(hasTie)]));
    return [{rows: rows as Walk['rows'], by: 'orderSearch.rowid', offset}];
  }
  return statuses.map(status => {
    if (query.assetId) {
      const rows = subquery
        .selectFrom('orders as ofAsset')
        .crossJoin('orders')
        .whereRef('orders.number', '=', 'ofAsset.number')
        .where('ofAsset.assetId', '=', query.assetId)
        .where('ofAsset.status', '=', status)
        .where(eb.and(ties.map(hasTie)));
      return {rows: rows as Walk['rows'], by: 'ofAsset.number', offset: 0};
    }
    if (!tie) {
      const rows = subquery.selectFrom('orders').where('orders.status', '=', status);
      return {rows, by: 'orders.number', offset: 0};
    }
    const rows = subquery
      .selectFrom('orderPeople')
      .crossJoin('orders')
      .whereRef('orders.number', '=', 'orderPeople.number')
      .where('orderPeople.status', '=', status)
      .where(eb.and([isTie(tie), ...otherTies.map(hasTie)]));
    return {rows: rows as Walk['rows'], by: 'orderPeople.number', offset: 0};
  });
}

export async function listOrders(
  plant: Plant,
  actor: Actor,
  query: OrderQuery,
  now: string,
): Promise<Page<OrderRow>> {
  const {limit, assigneeId, requesterId} = query;
  const {key, direction} = SORTS[query.sort];
  const after = query.cursor ? readCursor(query.cursor, place) : undefined;
  const statuses = STATUSES.filter(
    status =>
      (query.status?.includes(status) ?? true) &&
      (isActive(status) || !(query.overdue || query.stranded)),
  );
  if (statuses.length === 0) {
    return {items: [], nextCursor: null};
  }
  const ties: Tie[] = [
    ...(assigneeId ? [{userId: assigneeId, as: 'assigned' as const}] : []),
    ...(requesterId ? [{userId: requesterId, as: 'requested' as const}] : []),
    ...tiesToSee(actor),
  ];
  const filters = conditions(plant, query, now);

  const heads = walks(plant, query, statuses, ties).map(({rows, by, offset}) => {
    const columns = (key ? [`orders.${key}`, by] : [by]).map(column => sql.ref(column));
    const passed =
      after &&
      [...(key ? [after[0]] : []), after[1] + offset].map(value => sql`cast(${value} as bigint)`);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const head = rows
      .select(['orders.number', sql.ref(`orders.${key ?? 'number'}`).as('rank')])
      .where(
        eb.and([
          ...filters,
          ...(query.stranded ? [stranded(statuses)] : []),
          ...(passed ? [sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(passed)})`] : []),
        ]),
      )
      .orderBy(sql.join(columns), direction)
      .limit(limit + 1);
    return sql`select * from ${head} as head`;
  });
  const order = sql.raw(direction);
  const numbers = sql<number>`(select number from (${sql.join(heads, sql` union all `)}) as heads
    order by rank ${order}, number ${order} limit ${limit + 1})`;

  const found = await storedOrders(plant).where('orders.number', 'in', numbers).execute();
  const sign = direction === 'asc' ? 1 : -1;
  found.sort((a, b) => sign * ((key ? a[key] - b[key] : 0) || a.number - b.number));
  const {items, nextCursor} = pageOf(found, limit, last => [key ? last[key] : 0, last.number]);
  return {items: query.full ? await withEntries(plant, items) : items.map(toOrderRow), nextCursor};
}
