import {
  fromCents,
  type Order,
  type OrderRow,
  PRIORITIES,
  type Priority,
  toCents,
} from '@mmt/domain';
import type {SelectQueryBuilder} from 'kysely';
import {flag, type OrgDb, type OrgTables, type Row} from '@/db/tables';

/** Later than any due date, so that orders without one sort last. */
const NEVER_DUE = 1e13 - 1;

export type StoredOrder = Row<'orders'> & {
  assetName: string;
  assetTag: string;
  assetLocation: string;
};

/** Orders with their assets. A cross join makes SQLite start from the orders. */
export const storedOrders = (
  db: OrgDb,
): SelectQueryBuilder<OrgTables, 'orders' | 'assets', StoredOrder> =>
  db
    .selectFrom('orders')
    .crossJoin('assets')
    .whereRef('assets.id', '=', 'orders.assetId')
    .selectAll('orders')
    .select([
      'assets.name as assetName',
      'assets.tag as assetTag',
      'assets.location as assetLocation',
    ]);

export const toOrderRow = (row: StoredOrder): OrderRow => ({
  id: row.id,
  orgId: row.orgId,
  number: row.number,
  version: row.version,
  assetId: row.assetId,
  asset: {name: row.assetName, tag: row.assetTag, location: row.assetLocation},
  title: row.title,
  description: row.description,
  category: row.category,
  machineDown: row.machineDown === 1,
  priority: row.priority,
  status: row.status,
  statusAt: row.statusAt,
  holdNote: row.holdNote,
  reopens: row.reopens,
  source: row.source,
  planId: row.planId,
  requesterId: row.requesterId,
  assigneeIds: JSON.parse(row.assigneeIds),
  dueAt: row.dueAt,
  assetVerifiedAt: row.assetVerifiedAt,
  assetVerifiedById: row.assetVerifiedById,
  assetVerifiedMethod: row.assetVerifiedMethod,
  resolutionNote: row.resolutionNote,
  createdAt: row.createdAt,
  startedAt: row.startedAt,
  resolvedAt: row.resolvedAt,
  closedAt: row.closedAt,
  updatedAt: row.updatedAt,
  totals: {
    minutes: row.minutes,
    labour: fromCents(row.labourCents),
    parts: fromCents(row.partsCents),
    total: fromCents(row.totalCents),
    resolutionMinutes: row.resolutionMinutes,
  },
});

/** The lowest and highest `urgencyKey` of the orders with a priority. */
export function urgencyKeysOf(priority: Priority): [number, number] {
  const stepsBelowCritical = PRIORITIES.length - 1 - PRIORITIES.indexOf(priority);
  const lowest = stepsBelowCritical * (NEVER_DUE + 1);
  return [lowest, lowest + NEVER_DUE];
}

function sortKeysOf({dueAt, priority}: OrderRow): {dueKey: number; urgencyKey: number} {
  const dueKey = dueAt ? Date.parse(dueAt) : NEVER_DUE;
  return {dueKey, urgencyKey: urgencyKeysOf(priority)[0] + dueKey};
}

export function orderColumns(order: Order): Row<'orders'> {
  const {
    asset: _asset,
    events: _events,
    activity: _activity,
    logs: _logs,
    parts: _parts,
    attachments: _attachments,
    totals,
    ...own
  } = order;
  return {
    ...own,
    ...sortKeysOf(order),
    machineDown: flag(order.machineDown),
    assigneeIds: JSON.stringify(order.assigneeIds),
    checklist: JSON.stringify(order.checklist),
    minutes: totals.minutes,
    labourCents: toCents(totals.labour),
    partsCents: toCents(totals.parts),
    totalCents: toCents(totals.total),
    resolutionMinutes: totals.resolutionMinutes,
  };
}

export const peopleRows = (order: OrderRow): Row<'orderPeople'>[] =>
  [...new Set([order.requesterId, ...order.assigneeIds])].map(userId => ({
    orgId: order.orgId,
    status: order.status,
    userId,
    number: order.number,
    assigned: flag(order.assigneeIds.includes(userId)),
    requested: flag(order.requesterId === userId),
    ...sortKeysOf(order),
  }));
