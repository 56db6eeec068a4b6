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
  prioritySet: row.prioritySet === 1,
  status: row.status,
  statusAt: row.statusAt,
  holdNote: row.holdNote,
  holdId: row.holdId,
  handedOver: row.handedOver === 1,
  reopens: row.reopens,
  source: row.source,
  planId: row.planId,
  followsId: row.followsId,
  imported: row.imported === 1,
  reference: row.reference,
  duplicateOfId: row.duplicateOfId,
  duplicateOf: row.duplicateOf && JSON.parse(row.duplicateOf),
  duplicateCount: row.duplicateCount,
  requesterId: row.requesterId,
  reporterName: row.reporterName,
  fromGuest: row.fromGuest === 1,
  assigneeIds: JSON.parse(row.assigneeIds),
  dueAt: row.dueAt,
  assetVerifiedAt: row.assetVerifiedAt,
  assetVerifiedById: row.assetVerifiedById,
  assetVerifiedMethod: row.assetVerifiedMethod,
  assetVerifiedReason: row.assetVerifiedReason,
  checklistTotal: row.checklistTotal,
  checklistDone: row.checklistDone,
  photoId: row.photoId,
  resolutionNote: row.resolutionNote,
  createdAt: row.createdAt,
  calledAt: row.calledAt,
  seenAt: row.seenAt,
  seenById: row.seenById,
  seenByName: row.seenByName,
  answeredAt: row.answeredAt,
  answeredById: row.answeredById,
  answeredByName: row.answeredByName,
  answerSeconds: row.answerSeconds,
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

export function sortKeysOf({dueAt, priority}: OrderRow): {dueKey: number; urgencyKey: number} {
  const dueKey = dueAt ? Date.parse(dueAt) : NEVER_DUE;
  return {dueKey, urgencyKey: urgencyKeysOf(priority)[0] + dueKey};
}

export function orderColumns(order: Order): Row<'orders'> {
  const {totals} = order;
  const {dueKey, urgencyKey} = sortKeysOf(order);
  return {
    id: order.id,
    orgId: order.orgId,
    number: order.number,
    version: order.version,
    assetId: order.assetId,
    title: order.title,
    description: order.description,
    category: order.category,
    priority: order.priority,
    status: order.status,
    statusAt: order.statusAt,
    holdNote: order.holdNote,
    holdId: order.holdId,
    reopens: order.reopens,
    source: order.source,
    planId: order.planId,
    followsId: order.followsId,
    reference: order.reference,
    duplicateOfId: order.duplicateOfId,
    duplicateCount: order.duplicateCount,
    requesterId: order.requesterId,
    reporterName: order.reporterName,
    dueAt: order.dueAt,
    assetVerifiedAt: order.assetVerifiedAt,
    assetVerifiedById: order.assetVerifiedById,
    assetVerifiedMethod: order.assetVerifiedMethod,
    assetVerifiedReason: order.assetVerifiedReason,
    checklistTotal: order.checklistTotal,
    checklistDone: order.checklistDone,
    photoId: order.photoId,
    resolutionNote: order.resolutionNote,
    createdAt: order.createdAt,
    calledAt: order.calledAt,
    seenAt: order.seenAt,
    seenById: order.seenById,
    seenByName: order.seenByName,
    answeredAt: order.answeredAt,
    answeredById: order.answeredById,
    answeredByName: order.answeredByName,
    answerSeconds: order.answerSeconds,
    startedAt: order.startedAt,
    resolvedAt: order.resolvedAt,
    closedAt: order.closedAt,
    updatedAt: order.updatedAt,
    dueKey,
    urgencyKey,
    machineDown: flag(order.machineDown),
    prioritySet: flag(order.prioritySet),
    handedOver: flag(order.handedOver),
    imported: flag(order.imported),
    fromGuest: flag(order.fromGuest),
    duplicateOf: order.duplicateOf && JSON.stringify(order.duplicateOf),
    duplicates: JSON.stringify(order.duplicates),
    assigneeIds: JSON.stringify(order.assigneeIds),
    checklist: JSON.stringify(order.checklist),
    minutes: totals.minutes,
    labourCents: toCents(totals.labour),
    partsCents: toCents(totals.parts),
    totalCents: toCents(totals.total),
    resolutionMinutes: totals.resolutionMinutes,
  };
}
