import {
  type Actor,
  LIVE_STATUSES,
  maySee,
  type Order,
  type OrderAccess,
  stands,
  takesWork,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {toOrder, wholeOrders} from '@/features/orders/orderEntries';

/** In the log's `lostBy`: whoever could see an order only because it was on offer. */
export const TAKERS = 'takers';

/** A new copy starts with the newest unfinished orders: so many of its user's, and of the rest. */
const FIRST_OWN = 500;
const FIRST_OTHERS = 100;

export const seesOffers = (actor: Actor): boolean => actor.role !== 'manager' && takesWork(actor);

const ACCESS_COLUMNS = [
  'id',
  'status',
  'requesterId',
  'assigneeIds',
  'source',
  'imported',
  'handedOver',
  'duplicateCount',
] as const;

const toAccess = (row: Pick<Row<'orders'>, keyof OrderAccess>): OrderAccess => ({
  ...row,
  assigneeIds: JSON.parse(row.assigneeIds),
  imported: row.imported === 1,
  handedOver: row.handedOver === 1,
});

const accessRows = prepared((db: OrgDb, ids: string[]) =>
  db.selectFrom('orders').select(ACCESS_COLUMNS).where('id', 'in', ids),
);

const wholeRows = prepared((db: OrgDb, ids: string[]) =>
  wholeOrders(db).where('orders.id', 'in', ids),
);

export async function loadOrders({db}: OrgContext, ids: string[]): Promise<Order[]> {
  return (await wholeRows(db, ids)).map(toOrder);
}

/** Those that any of these users may see. It spares reading the others whole. */
export async function visibleAmong(
  {db}: OrgContext,
  ids: string[],
  viewers: Actor[],
): Promise<string[]> {
  const isVisible = (order: OrderAccess): boolean => viewers.some(viewer => maySee(order, viewer));
  return (await accessRows(db, ids)).filter(row => isVisible(toAccess(row))).map(row => row.id);
}

/** The orders that a user may need to work on without a connection. Calls count as their own. */
export async function firstOrderIds({db}: OrgContext, viewer: Actor): Promise<string[]> {
  const rows = await db
    .selectFrom('orders')
    .select([...ACCESS_COLUMNS, 'number', 'calledAt'])
    .where('status', 'in', LIVE_STATUSES)
    .execute();
  const own: string[] = [];
  const others: string[] = [];
  for (const row of rows.sort((a, b) => b.number - a.number)) {
    const order = toAccess(row);
    if (maySee(order, viewer)) {
      (row.calledAt || stands(order, viewer, 'requester', 'assignee') ? own : others).push(row.id);
    }
  }
  return [...own.slice(0, FIRST_OWN), ...others.slice(0, FIRST_OTHERS)];
}
