import {isCall, isFinal, stands} from '@mmt/domain';
import {orderIdsInUse} from '@/api/orderApi';
import {heldOrders, UNCONFIRMED} from '@/redux/ordersSlice';
import {currentActor, queueOf} from './lookups';
import type {StoreState} from './userStore';

/** Beside calls and its user's own unfinished orders, the device keeps this many that it saw last. */
const OTHERS_KEPT = 300;

/** Open lists are fetched again after a clear-out, so it waits until this many can go. */
const FEWEST_CLEARED = 100;

/** The orders that the device can do without. */
export function spareOrderIds(state: StoreState): string[] {
  const me = currentActor(state);
  const needed = new Set([...orderIdsInUse(state), ...queueOf(state).map(entry => entry.orderId)]);
  const unused = heldOrders(state.orders).filter(({order}) => !needed.has(order.id));
  const surplus = unused
    .filter(
      ({order}) =>
        isFinal(order.status) ||
        !(isCall(order) || !me || stands(order, me, 'requester', 'assignee')),
    )
    .sort((a, b) => b.seenAt - a.seenAt)
    .slice(OTHERS_KEPT);
  return [
    ...unused.filter(held => held.seenAt === UNCONFIRMED),
    ...(surplus.length < FEWEST_CLEARED ? [] : surplus),
  ].map(held => held.order.id);
}
