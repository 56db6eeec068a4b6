import {type Actor, mayReadDuplicates, maySee, notFound, type Order} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {toOrder, wholeOrders} from './orderEntries';

const rowsById = prepared((db: OrgDb, id: string) => wholeOrders(db).where('orders.id', '=', id));

export async function findOrder(org: OrgContext, id: string): Promise<Order | undefined> {
  const [row] = await rowsById(org.db, id);
  return row && toOrder(row);
}

/** An order that someone may not see is, to them, one that does not exist. */
export async function visibleOrder(org: OrgContext, actor: Actor, id: string): Promise<Order> {
  const order = await findOrder(org, id);
  if (!order || !maySee(order, actor)) {
    throw notFound('work order');
  }
  return order;
}

/** Like `visibleOrder`, but a duplicate can also be read by those who work on its original. */
export async function readableOrder(org: OrgContext, actor: Actor, id: string): Promise<Order> {
  const order = await findOrder(org, id);
  if (order && maySee(order, actor)) {
    return order;
  }
  const original = order?.duplicateOfId && (await findOrder(org, order.duplicateOfId));
  if (!original || !mayReadDuplicates(original, actor)) {
    throw notFound('work order');
  }
  return order;
}
