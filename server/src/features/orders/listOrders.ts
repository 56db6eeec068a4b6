import {
  type Actor,
  isActive,
  type OrderQuery,
  type OrderRow,
  type OrderSort,
  type Page,
  searchedNumber,
  type Span,
  spanOfDays,
  type Status,
  STATUSES,
} from '@mmt/domain';
import {type Expression, expressionBuilder, sql, type SqlBool} from 'kysely';
import * as z from 'zod';
import {pageOf, readCursor} from '../../db/paging';
import type {Plant} from '../../db/plant';
import type {PlantTables} from '../../db/tables';
import {strandedPeople, type Tie, tiesToSee} from './involvement';
import {type Stretch, stretchOf} from './orderDays';
import {withEntries} from './orderEntries';
import {storedOrders, toOrderRow} from './orderRows';
import {walksFor} from './orderWalks';

/** Each sort is by its key, if it has one, and then by number. */
const SORTS: Record<OrderSort, {key?: 'dueKey' | 'urgencyKey'; direction: 'asc' | 'desc'}> = {
  newest: {direction: 'desc'},
  oldest: {direction: 'asc'},
  due: {key: 'dueKey', direction: 'asc'},
  urgency: {key: 'urgencyKey', direction: 'asc'},
};

const EVERY_NUMBER: Stretch = {first: 1, last: 2 ** 31 - 1};

const place = z.tuple([z.int(), z.int32()]);

const eb = expressionBuilder<PlantTables, 'orders'>();

const big = (value: number): Expression<number> => sql`cast(${value} as bigint)`;

/** Either end is a day in the plant's time zone or an exact time, and is included. */
function spanOf({timeZone}: Plant, {from, to}: OrderQuery): Span | undefined {
  const covered = (bound: string): Span =>
    bound.includes('T')
      ? {start: bound, end: new Date(Date.parse(bound) + 1).toISOString()}
      : spanOfDays(bound, bound, timeZone);
  return from || to
    ? {start: from ? covered(from).start : '0', end: to ? covered(to).end : '9'}
    : undefined;
}

function conditions(query: OrderQuery, statuses: Status[], span?: Span): Expression<SqlBool>[] {
  const {priority, assetId, stranded} = query;
  return [
    priority && eb('orders.priority', 'in', priority),
    assetId && eb('orders.assetId', '=', assetId),
    span && [eb('orders.createdAt', '>=', span.start), eb('orders.createdAt', '<', span.end)],
    stranded &&
      eb(
        'orders.number',
        'in',
        expressionBuilder<PlantTables, never>()
          .selectFrom('orderPeople')
          .select('orderPeople.number')
          .where('orderPeople.status', 'in', statuses)
          .where('orderPeople.userId', 'in', strandedPeople())
          .where('orderPeople.assigned', '=', 1),
      ),
  ].flatMap(condition => condition || []);
}

function tiesOf(actor: Actor, {assigneeId, requesterId}: OrderQuery): Tie[] {
  const asked: Tie[] = [
    ...(assigneeId ? [{userId: assigneeId, as: 'assigned' as const}] : []),
    ...(requesterId ? [{userId: requesterId, as: 'requested' as const}] : []),
  ];
  const implied = ({userId, as}: Tie): boolean =>
    asked.some(tie => tie.userId === userId && tie.as === (as ?? tie.as));
  return [...asked, ...tiesToSee(actor).filter(tie => !implied(tie))];
}

export async function listOrders(
  plant: Plant,
  actor: Actor,
  query: OrderQuery,
  now: string,
): Promise<Page<OrderRow>> {
  const {limit} = query;
  const {key, direction} = SORTS[query.sort];
  const after = query.cursor ? readCursor(query.cursor, place) : undefined;
  const statuses = STATUSES.filter(
    status =>
      (query.status?.includes(status) ?? true) &&
      (isActive(status) || !(query.overdue || query.stranded)),
  );
  const span = spanOf(plant, query);
  let {first, last} = span ? await stretchOf(plant, span) : EVERY_NUMBER;
  const only = searchedNumber(query.q);
  if (only) {
    [first, last] = [Math.max(first, only), Math.min(last, only)];
  }
  if (after && !key) {
    first = direction === 'asc' ? Math.max(first, after[1] + 1) : first;
    last = direction === 'desc' ? Math.min(last, after[1] - 1) : last;
  }
  if (statuses.length === 0 || last < Math.max(first, 1)) {
    return {items: [], nextCursor: null};
  }
  const filters = conditions(query, statuses, span);
  const walks = walksFor(plant, query, statuses, tiesOf(actor, query), filters.length > 0);

  const heads = walks.map(({rows, by, offset, keys}) => {
    const [index, rank] = [sql.ref(by), sql.ref(`${keys}.${key ?? 'number'}`)];
    const narrowing = [
      // The search index is shared, and this is what keeps it to the organization's own keys.
      (offset > 0 || span || only || (after && !key)) &&
        sql<SqlBool>`${index} between ${big(first + offset)} and ${big(last + offset)}`,
      after &&
        key &&
        sql<SqlBool>`(${rank}, ${index}) > (${big(after[0])}, ${big(after[1] + offset)})`,
      query.overdue && sql<SqlBool>`${sql.ref(`${keys}.dueKey`)} < ${Date.parse(now)}`,
    ];
    const head = rows
      .select([sql.ref(`${keys}.number`).as('number'), rank.as('rank')])
      .where(eb.and([...filters, ...narrowing.flatMap(condition => condition || [])]))
      .orderBy(key ? sql`${rank}, ${index}` : index, direction)
      .limit(limit + 1);
    return sql`select * from ${head} as head`;
  });
  const order = sql.raw(direction);
  const numbers = sql<number>`(select number from (${sql.join(heads, sql` union all `)}) as heads
    order by rank ${order}, number ${order} limit ${limit + 1})`;

  const found = await storedOrders(plant).where('orders.number', 'in', numbers).execute();
  const sign = direction === 'asc' ? 1 : -1;
  found.sort((a, b) => sign * ((key ? a[key] - b[key] : 0) || a.number - b.number));
  const {items, nextCursor} = pageOf(found, limit, row => [key ? row[key] : 0, row.number]);
  return {items: query.full ? await withEntries(plant, items) : items.map(toOrderRow), nextCursor};
}
