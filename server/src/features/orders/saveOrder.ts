import {isActive, keepsAssetDown, type Order, orderSearchText} from '@mmt/domain';
import type {PlantWrite} from '../../db/plant';
import {loadAsset, saveAsset, withOrderState} from '../assets/assetRows';
import {notifyOfChange} from '../notices/notify';
import {saveEntries} from './orderEntries';
import {orderColumns, peopleRows} from './orderRows';
import {indexOrders, reindexOrders} from './searchIndex';

async function saveRow(plant: PlantWrite, before: Order | null, after: Order): Promise<void> {
  const columns = orderColumns(after);
  if (!before) {
    await plant.db.insertInto('orders').values(columns).execute();
    return indexOrders(plant, [after]);
  }
  // Naming only what changed spares the indexes on the rest.
  const old: Record<string, unknown> = orderColumns(before);
  const changed = Object.entries(columns).filter(([column, value]) => value !== old[column]);
  await plant.db
    .updateTable('orders')
    .set(Object.fromEntries(changed))
    .where('number', '=', after.number)
    .execute();
  if (orderSearchText(before) !== orderSearchText(after)) {
    await reindexOrders(plant, [after]);
  }
}

async function savePeople({db}: PlantWrite, before: Order | null, after: Order): Promise<void> {
  if (before) {
    await db
      .deleteFrom('orderPeople')
      .where('status', '=', before.status)
      .where('userId', 'in', [before.requesterId, ...before.assigneeIds])
      .where('number', '=', before.number)
      .execute();
  }
  await db.insertInto('orderPeople').values(peopleRows(after)).execute();
}

async function recount({db}: PlantWrite, before: Order | null, after: Order): Promise<void> {
  await db
    .insertInto('orderCounts')
    .values([
      {status: after.status, count: 1},
      ...(before ? [{status: before.status, count: -1}] : []),
    ])
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'status'])
        .doUpdateSet(eb => ({count: eb('orderCounts.count', '+', eb.ref('excluded.count'))})),
    )
    .execute();
}

const bearingOnAsset = (order: Order | null): number =>
  order ? Number(isActive(order.status)) + Number(keepsAssetDown(order)) : 0;

/**
 * Stores the step from `before` (null for a new order) to `after`, with all that follows from it.
 * `actorId` is null when the preventive job acts.
 */
export async function saveOrder(
  plant: PlantWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<Order> {
  if (before === after) {
    return after;
  }
  await saveRow(plant, before, after);
  await saveEntries(plant, before, after);
  if (before?.status !== after.status) {
    await recount(plant, before, after);
  }
  if (before?.status !== after.status || before.assigneeIds !== after.assigneeIds) {
    await savePeople(plant, before, after);
  }
  await plant.db
    .updateTable('users')
    .set({hasHistory: 1})
    .where('id', 'in', [actorId ?? after.requesterId, after.requesterId, ...after.assigneeIds])
    .where('hasHistory', '=', 0)
    .execute();
  const formerAssigneeIds = before?.assigneeIds.filter(id => !after.assigneeIds.includes(id)) ?? [];
  plant.signals.push({kind: 'order', orgId: plant.orgId, id: after.id, formerAssigneeIds});
  if (bearingOnAsset(before) !== bearingOnAsset(after)) {
    const asset = await loadAsset(plant, after.assetId);
    await saveAsset(plant, asset, await withOrderState(plant, asset));
  }
  await notifyOfChange(plant, before, after, actorId);
  return after;
}
