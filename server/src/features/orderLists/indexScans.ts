import type {Priority, Status} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import {dialectOf} from '@/db/dialects';
import type {OrgDb, OrgTables} from '@/db/tables';
import {type AskedFacet, type FacetTable, isOneOf, numbersWhere, type OrderNumbers} from './facets';
import {
  hasParticipant,
  IS_HANDED_OVER,
  IS_ON_OFFER,
  orOffered,
  isParticipant,
  type ParticipantFilter,
  participantExists,
} from './participants';
import {urgencyKeysOf} from '@/features/orders/orderRows';

const eb = expressionBuilder<OrgTables, 'orders'>();
const subquery = expressionBuilder<OrgTables, never>();

/** Words that an order must have, and what the search index adds to an order's number. */
export interface Search {
  words: string[];
  offset: number;
}

/** What a list asks for, as far as an index can answer it. */
export interface Wanted {
  statuses: Status[];
  priorities?: Priority[];
  search?: Search;
  assetId?: string;
  facets: AskedFacet[];
  /** The few orders that one of the facets leaves. */
  few?: OrderNumbers;
  offered?: boolean;
  participants: ParticipantFilter[];
  /** What the list is sorted by before the orders' numbers. */
  key?: 'dueKey' | 'urgencyKey';
  /** Further conditions on the orders' own columns. */
  filters: Expression<SqlBool>[];
}

/** Orders reached through one index, and the column by which that index holds them in order. */
export interface IndexScan {
  rows: SelectQueryBuilder<OrgTables, 'orders', object>;
  by: string;
  /** The table to take an order's number and sort keys from. */
  keys: FacetTable;
  /** It sorts its few orders, and must not turn to an index that has all orders in that order. */
  sorts?: boolean;
}

/** A condition that is checked, but that no planner sees into, so it never decides on an index. */
export const unindexed = (condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`coalesce(${condition}, false)`;

const HANDED_OVER_NUMBERS = numbersWhere(isOneOf('orders.status', ['on_hold']), IS_HANDED_OVER);
const OFFERED_NUMBERS = numbersWhere(isOneOf('orders.status', ['open'])).unionAll(
  HANDED_OVER_NUMBERS,
);

const facetsOn = (table: FacetTable, {facets, key}: Wanted): Expression<SqlBool>[] =>
  facets.map(({name, holdsFor}) =>
    name === 'due' && key === 'dueKey' ? holdsFor(table) : unindexed(holdsFor(table)),
  );

function ownFilters(wanted: Wanted): Expression<SqlBool>[] {
  const {priorities, facets, filters} = wanted;
  const ofPriority = priorities ? [isOneOf('orders.priority', priorities)] : [];
  // The index by priority holds no facet, and so would read every order that it passes.
  return [
    ...(facets.length > 0 ? ofPriority.map(unindexed) : ofPriority),
    ...facetsOn('orders', wanted),
    ...filters,
  ];
}

/** An index that holds `urgencyKey` tells the priority, without a look at the order. */
function isAsUrgent(column: RawBuilder<number>, priority: Priority): Expression<SqlBool> {
  const [lowest, highest] = urgencyKeysOf(priority);
  return sql`${column} between ${sql.lit(lowest)} and ${sql.lit(highest)}`;
}

/** No index holds a column with 0 added. */
export const keyColumn = (
  {keys, sorts}: Pick<IndexScan, 'keys' | 'sorts'>,
  name: string,
): RawBuilder<number> =>
  sorts ? sql`${sql.ref(`${keys}.${name}`)} + 0` : sql.ref(`${keys}.${name}`);

/** All that is wanted of an order, but for its participants. */
const conditionsOf = (wanted: Wanted): Expression<SqlBool>[] => [
  isOneOf('orders.status', wanted.statuses),
  ...(wanted.assetId ? [eb('orders.assetId', '=', wanted.assetId)] : []),
  ...(wanted.offered ? [IS_ON_OFFER] : []),
  ...ownFilters(wanted),
];

function throughSearch(db: OrgDb, wanted: Wanted, {words, offset}: Search): IndexScan {
  const {statuses, participants, few} = wanted;
  const number = sql<number>`"orderSearch".rowid - ${offset}`;
  const dialect = dialectOf(db);
  // Asked of the match before the join, these spare reading the many orders that fail them.
  const amongFew =
    few &&
    (dialect.keepsJoinOrder
      ? sql<SqlBool>`${number} in ${few}`
      : dialect.among('orders.number', few));
  const isMet = (user: ParticipantFilter): Expression<SqlBool> =>
    dialect.keepsJoinOrder
      ? orOffered(
          user,
          participantExists(
            user,
            isOneOf('participant.status', statuses),
            sql`participant.number = ${number}`,
          ),
          sql`${number} in ${OFFERED_NUMBERS}`,
        )
      : orOffered(user, hasParticipant(user));
  const rows = subquery
    .selectFrom('orderSearch')
    .crossJoin('orders')
    .where(dialect.matching(words))
    .where('orders.number', '=', number)
    .where(
      eb.and([
        ...(amongFew ? [amongFew] : []),
        ...conditionsOf(wanted),
        ...participants.map(isMet),
      ]),
    );
  return {rows: rows as IndexScan['rows'], by: 'orderSearch.rowid', keys: 'orders'};
}

function throughFew(db: OrgDb, wanted: Wanted, few: OrderNumbers): IndexScan {
  const met = wanted.participants.map(user => orOffered(user, hasParticipant(user)));
  const rows = subquery
    .selectFrom('orders')
    .where(dialectOf(db).among('orders.number', few))
    .where(unindexed(eb.and([...conditionsOf(wanted), ...met])));
  return {rows, by: 'orders.number', keys: 'orders', sorts: true};
}

/** A scan that reads the orders themselves only when a filter needs them. */
function scanOf(keys: IndexScan['keys'], index: unknown, wanted: Wanted): IndexScan {
  const {priorities, filters} = wanted;
  const all = (index as SelectQueryBuilder<OrgTables, never, object>).where(
    eb.and(facetsOn(keys, wanted)),
  );
  const sorts = keys === 'ofAsset';
  const urgency = keyColumn({keys, sorts}, 'urgencyKey');
  const own = priorities
    ? all.where(eb.or(priorities.map(each => isAsUrgent(urgency, each))))
    : all;
  const rows =
    filters.length > 0
      ? own
          .crossJoin('orders')
          .where('orders.number', '=', sql.ref<number>(`${keys}.number`))
          .where(eb.and(filters))
      : own;
  return {rows: rows as IndexScan['rows'], by: `${keys}.number`, keys, sorts};
}

function throughAsset(assetId: string, status: Status, wanted: Wanted): IndexScan {
  const index = subquery
    .selectFrom('orders as ofAsset')
    .where('ofAsset.assetId', '=', assetId)
    .where(isOneOf('ofAsset.status', [status]))
    .where(eb.and(wanted.participants.map(user => hasParticipant(user, 'ofAsset'))));
  return scanOf('ofAsset', index, wanted);
}

function throughUser(user: ParticipantFilter, status: Status, wanted: Wanted): IndexScan {
  const others = wanted.participants.filter(other => other !== user);
  const index = subquery
    .selectFrom('orderPeople')
    .where(isOneOf('orderPeople.status', [status]))
    .where(isParticipant(user))
    .where(eb.and(others.map(other => hasParticipant(other, 'orderPeople'))));
  return scanOf('orderPeople', index, wanted);
}

function throughStatus(status: Status, filters: Expression<SqlBool>[]): IndexScan {
  const rows = subquery
    .selectFrom('orders')
    .where(eb.and([isOneOf('orders.status', [status]), ...filters]));
  return {rows, by: 'orders.number', keys: 'orders'};
}

function throughPriority(priority: Priority, status: Status, wanted: Wanted): IndexScan {
  const own = wanted.key
    ? isAsUrgent(keyColumn({keys: 'orders'}, 'urgencyKey'), priority)
    : isOneOf('orders.priority', [priority]);
  return throughStatus(status, [own, ...ownFilters({...wanted, priorities: undefined})]);
}

function scansOfStatus(status: Status, wanted: Wanted): IndexScan[] {
  const {priorities, assetId, participants, key, facets, filters} = wanted;
  if (assetId) {
    return [throughAsset(assetId, status, wanted)];
  }
  if (participants[0]) {
    return [throughUser(participants[0], status, wanted)];
  }
  const inOrderByPriority = key
    ? key === 'urgencyKey' && filters.length === 0
    : facets.length === 0;
  return priorities && inOrderByPriority
    ? priorities.map(priority => throughPriority(priority, status, wanted))
    : [throughStatus(status, ownFilters(wanted))];
}

/** Those of a status that are on offer. A taker sees them whatever their part in them. */
function scansOnOffer(db: OrgDb, status: Status, wanted: Wanted): IndexScan[] {
  const forAnyone = {...wanted, participants: wanted.participants.filter(({as}) => as !== 'taker')};
  if (status === 'on_hold') {
    return [throughFew(db, forAnyone, HANDED_OVER_NUMBERS)];
  }
  return status === 'open' ? scansOfStatus(status, forAnyone) : [];
}

/**
 * Starts from whatever narrows the list most: the search index, the few orders of a rare filter, one
 * asset's, one user's, one priority's, or all of them. The last four take one scan for each status,
 * since their indexes are in order only within a status. A cross join makes SQLite keep to that
 * start. An order may come out of two scans.
 */
export function indexScansFor(db: OrgDb, wanted: Wanted): IndexScan[] {
  const {search, few, statuses, offered, participants} = wanted;
  if (search) {
    return [throughSearch(db, wanted, search)];
  }
  if (few) {
    return [throughFew(db, wanted, few)];
  }
  const withOffered = offered || participants.some(user => user.as === 'taker');
  return statuses.flatMap(status => [
    ...(offered ? [] : scansOfStatus(status, wanted)),
    ...(withOffered ? scansOnOffer(db, status, wanted) : []),
  ]);
}
