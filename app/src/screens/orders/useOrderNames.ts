import {nameOnOrder, type Order} from '@mmt/domain';
import {useRecordLookup} from '@/data/copyHooks';
import {useMe} from '@/data/sessionHooks';

export type NameOf = (userId: string) => string;

/** Names whoever acted on an order. Guests are on no list of users, and have none. */
export function useOrderNames(order: Order): NameOf {
  const me = useMe();
  const userOf = useRecordLookup('users');
  const roleOf = (id: string): string =>
    order.activity.some(({detail, byUserId}) =>
      detail.kind === 'assignees'
        ? detail.ids.includes(id)
        : detail.kind === 'taken' && byUserId === id,
    )
      ? 'a technician'
      : 'maintenance';
  // A shared tablet's request carries its first reporter's name, who may since have gone home.
  return id =>
    (order.fromGuest && id === order.requesterId ? order.reporterName : null) ??
    userOf(id)?.name ??
    nameOnOrder(order, id) ??
    (me.guest ? roleOf(id) : '…');
}
