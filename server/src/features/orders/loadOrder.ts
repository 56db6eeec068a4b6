import {type Actor, maySee, notFound, type Order} from '@mmt/domain';
import type {Plant} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb} from '../../db/tables';
import {withEntries} from './orderEntries';
import {storedOrders} from './orderRows';

const rowsById = prepared((db: PlantDb, id: string) =>
  storedOrders({db}).where('orders.id', '=', id),
);

export async function findOrder(plant: Plant, id: string): Promise<Order | undefined> {
  const rows = await rowsById(plant.db, id);
  return (await withEntries(plant, rows))[0];
}

/** An order that someone may not see is, to them, one that does not exist. */
export async function visibleOrder(plant: Plant, actor: Actor, id: string): Promise<Order> {
  const order = await findOrder(plant, id);
  if (!order || !maySee(order, actor)) {
    throw notFound('work order');
  }
  return order;
}
