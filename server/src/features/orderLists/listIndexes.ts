import {isActive, type Order, type OrderRow, orderSearchText, wasReported} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import {flag, type OrgDb, type Row} from '@/db/tables';
import {tally} from '@/db/tally';
import {sortKeysOf} from '@/features/orders/orderRows';
import {dayOf, noteDay} from './orderDays';
import {indexOrders, reindexOrders} from './searchIndex';

/** What the `orderPeople` rows are made from. */
const PEOPLE_FIELDS = [
  'status',
  'assigneeIds',
  'priority',
  'dueAt',
  'category',
  'assetId',
] as const;

function peopleRows(order: OrderRow): Row<'orderPeople'>[] {
  const requesters = wasReported(order) ? [order.requesterId] : [];
  return [...new Set([...requesters, ...order.assigneeIds])].map(userId => ({
    orgId: order.orgId,
    status: order.status,
    userId,
    number: order.number,
    assigned: flag(order.assigneeIds.includes(userId)),
    requested: flag(requesters.includes(userId)),
    source: order.source,
    category: order.category,
    assetId: order.assetId,
    ...sortKeysOf(order),
  }));
}

const deletePeople = preparedWrite(
  (db: OrgDb, status: Order['status'], userIds: string[], number: number) =>
    db
      .deleteFrom('orderPeople')
      .where('status', '=', status)
      .where('userId', 'in', userIds)
      .where('number', '=', number),
);

const insertPeople = preparedWrite((db: OrgDb, rows: Row<'orderPeople'>[]) =>
  db.insertInto('orderPeople').values(rows),
);

const countForHome = tally('homeCounts', ['kind', 'key'], ['count']);

function homeCountsOf({
  status,
  assigneeIds,
  dueAt,
}: OrderRow): {kind: string; key: string; count: number}[] {
  const active = [
    ...assigneeIds.map(key => ({kind: 'assignee', key, count: 1})),
    ...(dueAt ? [{kind: 'due', key: dayOf(dueAt), count: 1}] : []),
  ];
  return [{kind: 'status', key: status, count: 1}, ...(isActive(status) ? active : [])];
}

async function addPeople(db: OrgDb, orders: Order[]): Promise<void> {
  const rows = orders.flatMap(peopleRows);
  if (rows.length > 0) {
    await insertPeople(db, rows);
  }
}

/** Adds orders that have just been stored to the tables behind lists, search and Home. */
export async function addToLists(org: OrgWrite, orders: Order[]): Promise<void> {
  for (const order of orders) {
    await noteDay(org.db, 'orderDays', order.createdAt, order.number);
    await noteDay(org.db, 'dueDays', order.dueAt, order.number);
  }
  await indexOrders(org, orders);
  await addPeople(org.db, orders);
  await countForHome(org.db, [], orders.flatMap(homeCountsOf));
}

export async function updateLists(org: OrgWrite, before: Order, after: Order): Promise<void> {
  const {db} = org;
  if (orderSearchText(before) !== orderSearchText(after)) {
    await reindexOrders(org, [after]);
  }
  if (before.dueAt !== after.dueAt) {
    await noteDay(db, 'dueDays', after.dueAt, after.number);
  }
  if (PEOPLE_FIELDS.some(field => before[field] !== after[field])) {
    await deletePeople(
      db,
      before.status,
      [before.requesterId, ...before.assigneeIds],
      before.number,
    );
    await addPeople(db, [after]);
  }
  await countForHome(db, homeCountsOf(before), homeCountsOf(after));
}
