import {keepsAssetDown, type OrderRow, type UserNotification} from '@mmt/domain';
import type {OrgDb} from '@/db/tables';
import type {NotificationFacts} from '@/db/tables/notifications';
import {storedOrders, toOrderRow} from '@/features/orders/orderRows';

/** A notification as it reads now, beside its order as that is now. */
export const toNotification = (
  facts: NotificationFacts,
  order: OrderRow | undefined,
  read = false,
): UserNotification => ({
  id: facts.id,
  kind: facts.kind,
  at: facts.at,
  read,
  byUserId: facts.byUserId,
  byName: order?.fromGuest && order.requesterId === facts.byUserId ? order.reporterName : null,
  text: facts.text,
  lateEntryId: facts.lateEntryId,
  workOrderId: order?.id ?? null,
  orderNumber: order?.number ?? null,
  orderTitle: order?.title ?? null,
  asset: order?.asset ?? null,
  machineDown: order !== undefined && keepsAssetDown(order),
  call: Boolean(facts.call && order?.calledAt && order.calledAt <= facts.at),
  joined: Boolean(facts.kind === 'cancelled' && facts.byUserId && order?.duplicateOfId),
  awaitsClose: order?.status === 'resolved' && order.requesterId === facts.userId,
});

/** The orders that stored notifications are about, by number. */
export async function ordersOf(
  db: OrgDb,
  stored: {number: number | null}[],
): Promise<Map<number | null, OrderRow>> {
  const numbers = [...new Set(stored.flatMap(({number}) => number ?? []))];
  const rows =
    numbers.length > 0
      ? await storedOrders(db).where('orders.number', 'in', numbers).execute()
      : [];
  return new Map(rows.map(row => [row.number, toOrderRow(row)]));
}
