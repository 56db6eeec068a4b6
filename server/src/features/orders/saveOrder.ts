import {isActive, keepsAssetDown, type Order, orderSearchText} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {followOrders} from '@/features/assets/assetRows';
import {notifyOfChange} from '@/features/notifications/notify';
import {noteDay} from '@/features/orderLists/orderDays';
import {saveEntries} from './orderEntries';
import {orderColumns, peopleRows} from './orderRows';
import {recount} from './orderTallies';
import {indexOrders, reindexOrders} from '@/features/orderLists/searchIndex';

/** What the `orderPeople` rows are made from. */
const PEOPLE_FIELDS = ['status', 'assigneeIds', 'priority', 'dueAt'] as const;

const insertOrder = preparedWrite((db: OrgDb, row: Row<'orders'>) =>
  db.insertInto('orders').values(row),
);

const updateOrder = preparedWrite((db: OrgDb, number: number, changed: Partial<Row<'orders'>>) =>
  db.updateTable('orders').set(changed).where('number', '=', number),
);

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

const giveHistory = preparedWrite((db: OrgDb, userIds: string[]) =>
  db
    .updateTable('users')
    .set({hasHistory: 1})
    .where('id', 'in', userIds)
    .where('hasHistory', '=', 0),
);

async function saveRow(org: OrgWrite, before: Order | null, after: Order): Promise<void> {
  const columns = orderColumns(after);
  if (!before) {
    await insertOrder(org.db, columns);
    await noteDay(org, after);
    return indexOrders(org, [after]);
  }
  // Naming only what changed spares the indexes on the rest.
  const old: Record<string, unknown> = orderColumns(before);
  const changed = Object.entries(columns).filter(([column, value]) => value !== old[column]);
  await updateOrder(org.db, after.number, Object.fromEntries(changed));
  if (orderSearchText(before) !== orderSearchText(after)) {
    await reindexOrders(org, [after]);
  }
}

const bearingOnAsset = (order: Order | null): number =>
  order ? Number(isActive(order.status)) + Number(keepsAssetDown(order)) : 0;

/**
 * Stores the step from `before` (null for a new order) to `after`, with all that follows from it.
 * `actorId` is null when the preventive job acts.
 */
export async function saveOrder(
  org: OrgWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<Order> {
  if (before === after) {
    return after;
  }
  const {db} = org;
  await saveRow(org, before, after);
  await saveEntries(org, before, after);
  await recount(org, before ? [before] : [], [after]);
  if (PEOPLE_FIELDS.some(field => before?.[field] !== after[field])) {
    if (before) {
      await deletePeople(
        db,
        before.status,
        [before.requesterId, ...before.assigneeIds],
        before.number,
      );
    }
    await insertPeople(db, peopleRows(after));
  }
  const named = new Set([actorId ?? after.requesterId, after.requesterId, ...after.assigneeIds]);
  const newcomers = [...named].filter(id => !org.people.get(id)?.hasHistory);
  if (newcomers.length > 0) {
    await giveHistory(db, newcomers);
  }
  const formerAssigneeIds = before?.assigneeIds.filter(id => !after.assigneeIds.includes(id)) ?? [];
  org.signals.push({kind: 'order', orgId: org.orgId, id: after.id, formerAssigneeIds});
  if (bearingOnAsset(before) !== bearingOnAsset(after)) {
    await followOrders(org, after.assetId);
  }
  await notifyOfChange(org, before, after, actorId);
  return after;
}
