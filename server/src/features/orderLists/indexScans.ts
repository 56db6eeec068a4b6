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
import {
  hasParticipant,
  isParticipantFilter,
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
  ties: ParticipantFilter[];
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
  keys: 'orders' | 'orderPeople' | 'ofAsset';
}

/** Written out, so that PostgreSQL knows how common each is when it plans a walk once for all. */
const isOneOf = (column: string, values: string[]): Expression<SqlBool> =>
  sql`${sql.ref(column)} in (${sql.join(values.map(value => sql.lit(value)))})`;

const ownFilters = ({priorities, filters}: Wanted): Expression<SqlBool>[] =>
  priorities ? [isOneOf('orders.priority', priorities), ...filters] : filters;

/** An index that holds `urgencyKey` tells the priority, without a look at the order. */
function isAsUrgent(column: RawBuilder<number>, priority: Priority): Expression<SqlBool> {
  const [lowest, highest] = urgencyKeysOf(priority);
  return sql`${column} between ${sql.lit(lowest)} and ${sql.lit(highest)}`;
}

/** Adding 0 keeps an asset's walk from turning to an index that has all orders by that key. */
export const keyColumn = (keys: IndexScan['keys'], name: string): RawBuilder<number> =>
  sql`${sql.ref(`${keys}.${name}`)}${sql.raw(keys === 'ofAsset' ? ' + 0' : '')}`;

function throughSearch(db: OrgDb, wanted: Wanted, {words, offset}: Search): IndexScan {
  const {statuses, assetId, ties} = wanted;
  const number = sql<number>`"orderSearch".rowid - ${offset}`;
  const dialect = dialectOf(db);
  // Asked of the match before the join, a tie spares reading the many orders of other people.
  const isTied = (tie: ParticipantFilter): Expression<SqlBool> =>
    dialect.keepsJoinOrder
      ? participantExists(tie, isOneOf('tied.status', statuses), sql`tied.number = ${number}`)
      : hasParticipant(tie);
  const rows = subquery
    .selectFrom('orderSearch')
    .crossJoin('orders')
    .where(dialect.matching(words))
    .where('orders.number', '=', number)
    .where(
      eb.and([
        isOneOf('orders.status', statuses),
        ...(assetId ? [eb('orders.assetId', '=', assetId)] : []),
        ...ties.map(isTied),
        ...ownFilters(wanted),
      ]),
    );
  return {rows: rows as IndexScan['rows'], by: 'orderSearch.rowid', keys: 'orders'};
}

/** A walk that reads the orders themselves only when a filter needs them. */
function walkOf(keys: IndexScan['keys'], index: unknown, {priorities, filters}: Wanted): IndexScan {
  const all = index as SelectQueryBuilder<OrgTables, never, object>;
  const urgency = keyColumn(keys, 'urgencyKey');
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
  return {rows: rows as IndexScan['rows'], by: `${keys}.number`, keys};
}

function throughAsset(assetId: string, status: Status, wanted: Wanted): IndexScan {
  const index = subquery
    .selectFrom('orders as ofAsset')
    .where('ofAsset.assetId', '=', assetId)
    .where(isOneOf('ofAsset.status', [status]))
    .where(eb.and(wanted.ties.map(tie => hasParticipant(tie, 'ofAsset'))));
  return walkOf('ofAsset', index, wanted);
}

function throughPerson(tie: ParticipantFilter, status: Status, wanted: Wanted): IndexScan {
  const otherTies = wanted.ties.filter(other => other !== tie);
  const index = subquery
    .selectFrom('orderPeople')
    .where(isOneOf('orderPeople.status', [status]))
    .where(isParticipantFilter(tie))
    .where(eb.and(otherTies.map(other => hasParticipant(other, 'orderPeople'))));
  return walkOf('orderPeople', index, wanted);
}

function throughStatus(status: Status, filters: Expression<SqlBool>[]): IndexScan {
  const rows = subquery
    .selectFrom('orders')
    .where(eb.and([isOneOf('orders.status', [status]), ...filters]));
  return {rows, by: 'orders.number', keys: 'orders'};
}

function throughPriority(priority: Priority, status: Status, {key, filters}: Wanted): IndexScan {
  const own = key
    ? isAsUrgent(keyColumn('orders', 'urgencyKey'), priority)
    : isOneOf('orders.priority', [priority]);
  return throughStatus(status, [own, ...filters]);
}

/**
 * Starts from whatever narrows the list most: the search index, one asset's orders, one person's,
 * one priority's, or all of them. All but the first take one walk for each status, since their
 * indexes are in order only within a status. A cross join makes SQLite keep to that start.
 */
export function indexScansFor(db: OrgDb, wanted: Wanted): IndexScan[] {
  const {
    search,
    statuses,
    priorities,
    assetId,
    ties: [tie],
    key,
  } = wanted;
  if (search) {
    return [throughSearch(db, wanted, search)];
  }
  const inOrderByPriority = !key || (key === 'urgencyKey' && wanted.filters.length === 0);
  return statuses.flatMap(status => {
    if (assetId) {
      return throughAsset(assetId, status, wanted);
    }
    if (tie) {
      return throughPerson(tie, status, wanted);
    }
    return priorities && inOrderByPriority
      ? priorities.map(priority => throughPriority(priority, status, wanted))
      : throughStatus(status, ownFilters(wanted));
  });
}
