import {isActive, keepsAssetDown, type Order, orderSearchText} from '@mmt/domain';
import type {PlantWrite} from '../../db/plant';
import {preparedWrite} from '../../db/prepared';
import type {PlantDb, Row} from '../../db/tables';
import {followOrders} from '../assets/assetRows';
import {notifyOfChange} from '../notices/notify';
import {noteDay} from './orderDays';
import {saveEntries} from './orderEntries';
import {orderColumns, peopleRows} from './orderRows';
import {recount} from './orderTallies';
import {indexOrders, reindexOrders} from './searchIndex';

/** What the `orderPeople` rows are made from. */
const PEOPLE_FIELDS = ['status', 'assigneeIds', 'priority', 'dueAt'] as const;

const insertOrder = preparedWrite((db: PlantDb, row: Row<'orders'>) =>
  db.insertInto('orders').values(row),
);

const updateOrder = preparedWrite((db: PlantDb, number: number, changed: Partial<Row<'orders'>>) =>
  db.updateTable('orders').set(changed).where('number', '=', number),
);

const deletePeople = preparedWrite(
  (db: PlantDb, status: Order['status'], userIds: string[], number: number) =>
    db
      .deleteFrom('orderPeople')
      .where('status', '=', status)
      .where('userId', 'in', userIds)
      .where('number', '=', number),
);

const insertPeople = preparedWrite((db: PlantDb, rows: Row<'orderPeople'>[]) =>
  db.insertInto('orderPeople').values(rows),
);

const giveHistory = preparedWrite((db: PlantDb, userIds: string[]) =>
  db
    .updateTable('users')
    .set({hasHistory: 1})
    .where('id', 'in', userIds)
    .where('hasHistory', '=', 0),
);

async function saveRow(plant: PlantWrite, before: Order | null, after: Order): Promise<void> {
  const columns = orderColumns(after);
  if (!before) {
    await insertOrder(plant.db, columns);
    await noteDay(plant, after);
    return indexOrders(plant, [after]);
  }
  // Naming only what changed spares the indexes on the rest.
  const old: Record<string, unknown> = orderColumns(before);
  const changed = Object.entries(columns).filter(([column, value]) => value !== old[column]);
  await updateOrder(plant.db, after.number, Object.fromEntries(changed));
  if (orderSearchText(before) !== orderSearchText(after)) {
    await reindexOrders(plant, [after]);
  }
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
  const {db} = plant;
  await saveRow(plant, before, after);
  await saveEntries(plant, before, after);
  await recount(plant, before ? [before] : [], [after]);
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
  const newcomers = [...named].filter(id => !plant.people.get(id)?.hasHistory);
  if (newcomers.length > 0) {
    await giveHistory(db, newcomers);
  }
  const formerAssigneeIds = before?.assigneeIds.filter(id => !after.assigneeIds.includes(id)) ?? [];
  plant.signals.push({kind: 'order', orgId: plant.orgId, id: after.id, formerAssigneeIds});
  if (bearingOnAsset(before) !== bearingOnAsset(after)) {
    await followOrders(plant, after.assetId);
  }
  await notifyOfChange(plant, before, after, actorId);
  return after;
}
