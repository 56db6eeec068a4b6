import {type Actor, maySee, notFound, type Order} from '@mmt/domain';
import type {Plant} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb} from '../../db/tables';
import {toOrder, wholeOrders} from './orderEntries';

const rowsById = prepared((db: PlantDb, id: string) => wholeOrders(db).where('orders.id', '=', id));

export async function findOrder(plant: Plant, id: string): Promise<Order | undefined> {
  const [row] = await rowsById(plant.db, id);
  return row && toOrder(row);
}

/** An order that someone may not see is, to them, one that does not exist. */
export async function visibleOrder(plant: Plant, actor: Actor, id: string): Promise<Order> {
  const order = await findOrder(plant, id);
  if (!order || !maySee(order, actor)) {
    throw notFound('work order');
  }
  return order;
}
