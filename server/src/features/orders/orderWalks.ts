import type {OrderQuery, Status} from '@mmt/domain';
import {expressionBuilder, type SelectQueryBuilder, sql} from 'kysely';
import type {Plant} from '../../db/plant';
import type {PlantTables} from '../../db/tables';
import {hasTie, isTie, type Tie} from './involvement';
import {firstSearchKey, indexWords} from './searchIndex';

const eb = expressionBuilder<PlantTables, 'orders'>();
const subquery = expressionBuilder<PlantTables, never>();

/** Orders reached through one index, and the column by which that index holds them in order. */
export interface Walk {
  rows: SelectQueryBuilder<PlantTables, 'orders', object>;
  by: string;
  /** What `by` adds to an order's number. */
  offset: number;
  /** The table to take an order's number and sort keys from. */
  keys: 'orders' | 'orderPeople';
}

function throughSearch(plant: Plant, words: string[], statuses: Status[], ties: Tie[]): Walk {
  const offset = firstSearchKey(plant);
  const rows = subquery
    .selectFrom('orderSearch')
    .crossJoin('orders')
    .where(plant.search.matching(words))
    .where('orders.number', '=', sql<number>`"orderSearch".rowid - ${offset}`)
    .where(eb.and([eb('orders.status', 'in', statuses), ...ties.map(tie => hasTie(tie))]));
  return {rows: rows as Walk['rows'], by: 'orderSearch.rowid', offset, keys: 'orders'};
}

function throughAsset(assetId: string, status: Status, ties: Tie[]): Walk {
  const rows = subquery
    .selectFrom('orders as ofAsset')
    .crossJoin('orders')
    .whereRef('orders.number', '=', 'ofAsset.number')
    .where('ofAsset.assetId', '=', assetId)
    .where('ofAsset.status', '=', status)
    .where(eb.and(ties.map(tie => hasTie(tie))));
  return {rows: rows as Walk['rows'], by: 'ofAsset.number', offset: 0, keys: 'orders'};
}

function throughPerson(tie: Tie, status: Status, otherTies: Tie[], readsOrders: boolean): Walk {
  const own = subquery
    .selectFrom('orderPeople')
    .where('orderPeople.status', '=', status)
    .where(isTie(tie))
    .where(eb.and(otherTies.map(other => hasTie(other, 'orderPeople'))));
  const rows = readsOrders
    ? own.crossJoin('orders').whereRef('orders.number', '=', 'orderPeople.number')
    : own;
  return {
    rows: rows as unknown as Walk['rows'],
    by: 'orderPeople.number',
    offset: 0,
    keys: 'orderPeople',
  };
}

function throughStatus(status: Status): Walk {
  const rows = subquery.selectFrom('orders').where('orders.status', '=', status);
  return {rows, by: 'orders.number', offset: 0, keys: 'orders'};
}

/**
 * Starts from whatever narrows the list most: the search index, one asset's orders, one person's,
 * or all of them. The last three take one walk for each status, since their indexes are in order
 * only within a status. A cross join makes SQLite keep to that start. `readsOrders` says that the
 * caller will add conditions on the orders' own columns.
 */
export function walksFor(
  plant: Plant,
  {q = '', assetId}: OrderQuery,
  statuses: Status[],
  ties: Tie[],
  readsOrders: boolean,
): Walk[] {
  const words = indexWords(q);
  const [tie, ...otherTies] = ties;
  if (words.length > 0) {
    return [throughSearch(plant, words, statuses, ties)];
  }
  return statuses.map(status => {
    if (assetId) {
      return throughAsset(assetId, status, ties);
    }
    return tie ? throughPerson(tie, status, otherTies, readsOrders) : throughStatus(status);
  });
}
