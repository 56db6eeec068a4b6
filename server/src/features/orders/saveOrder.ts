import {followOriginal, type Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {updateAnalytics} from '@/features/analytics/tallies';
import {updateAssetState} from '@/features/assets/assetState';
import {guardGuest} from '@/features/guests/guestGuard';
import {heldCallAfter} from '@/features/guests/heldCall';
import {publishOrder} from '@/features/live/publishOrder';
import {notifyOfChange} from '@/features/notifications/notify';
import {addToLists, updateLists} from '@/features/orderLists/listIndexes';
import {updatePlan} from '@/features/plans/planProgress';
import {findOrder} from './loadOrder';
import {saveEntries} from './orderEntries';
import {orderColumns} from './orderRows';

const insertOrder = preparedWrite((db: OrgDb, row: Row<'orders'>) =>
  db.insertInto('orders').values(row),
);

const updateOrder = preparedWrite((db: OrgDb, number: number, changed: Partial<Row<'orders'>>) =>
  db.updateTable('orders').set(changed).where('number', '=', number),
);

const giveHistory = preparedWrite((db: OrgDb, userIds: string[]) =>
  db
    .updateTable('users')
    .set({hasHistory: 1})
    .where('id', 'in', userIds)
    .where('hasHistory', '=', 0),
);

async function noteHistory({db, users}: OrgWrite, userIds: (string | null)[]): Promise<void> {
  const newcomers = [...new Set(userIds)]
    .filter(id => id !== null)
    .filter(id => !users.get(id)?.hasHistory);
  if (newcomers.length > 0) {
    await giveHistory(db, newcomers);
  }
}

/**
 * Stores new orders, a few hundred at most, where lists and analytics find them. It tells no one and
 * leaves their assets alone, so by itself it is for history.
 */
export async function insertOrders(org: OrgWrite, orders: Order[]): Promise<void> {
  for (const order of orders) {
    await insertOrder(org.db, orderColumns(order));
    await saveEntries(org, null, order);
  }
  await addToLists(org, orders);
  await updateAnalytics(org, [], orders);
  await noteHistory(
    org,
    orders.flatMap(order => [order.requesterId, ...order.assigneeIds]),
  );
}

async function storeChange(
  org: OrgWrite,
  before: Order,
  after: Order,
  actorId: string | null,
): Promise<void> {
  // Naming only what changed spares the indexes on the rest.
  const old: Record<string, unknown> = orderColumns(before);
  const changed = Object.entries(orderColumns(after)).filter(
    ([column, value]) => value !== old[column],
  );
  await updateOrder(org.db, after.number, Object.fromEntries(changed));
  await saveEntries(org, before, after);
  for (const {id, storageKey} of before.attachments) {
    if (storageKey && !after.attachments.some(photo => photo.id === id)) {
      await org.db.insertInto('removedPhotos').values({storageKey, at: org.now}).execute();
      await org.db.deleteFrom('lateEntryPhotos').where('storageKey', '=', storageKey).execute();
    }
  }
  await updateLists(org, before, after);
  await updateAnalytics(org, [before], [after]);
  await noteHistory(org, [
    actorId,
    ...after.assigneeIds,
    ...after.logs.map(log => log.technicianId),
  ]);
}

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
  await guardGuest(org, before, after, actorId);
  await (before ? storeChange(org, before, after, actorId) : insertOrders(org, [after]));
  await publishOrder(org, before, after);
  await updateAssetState(org, before, after);
  await updatePlan(org, before, after);
  await notifyOfChange(org, before, after, actorId);
  for (const {id} of after.duplicates) {
    const duplicate = await findOrder(org, id);
    if (duplicate?.duplicateOfId) {
      await saveOrder(org, duplicate, followOriginal(duplicate, after, org.now), actorId);
    }
  }
  const next = await heldCallAfter(org, before, after, actorId);
  if (next) {
    await saveOrder(org, next.held, next.calling, null);
  }
  return after;
}
