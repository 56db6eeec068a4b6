import {nameOnOrder, type OrderRow} from '@mmt/domain';
import {useRecordLookup} from '@/data/copyHooks';
import {useMe} from '@/data/sessionHooks';

export type NameOf = (userId: string) => string;

/** Names whoever acted on an order. Guests are on no list of users, and have none. */
export function useOrderNames(order: OrderRow): NameOf {
  const me = useMe();
  const userOf = useRecordLookup('users');
  const stranger = me.guest ? 'the maintenance team' : '…';
  // A shared tablet's request carries its first reporter's name, who may since have gone home.
  return id =>
    (order.fromGuest && id === order.requesterId ? order.reporterName : null) ??
    userOf(id)?.name ??
    nameOnOrder(order, id) ??
    (id === me.id ? me.name : stranger);
}
