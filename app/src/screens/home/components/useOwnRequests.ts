import {ACTIVE_STATUSES} from '@mmt/domain';
import type {OrderList, ShownOrder} from '@/data/orderHooks';
import {useMe} from '@/data/sessionHooks';
import {useHomeList} from './OrdersSection';

/** This user's unfinished requests. Those that wait for their answer come first, however old. */
export function useOwnRequests(above?: readonly ShownOrder[]): OrderList {
  const requesterId = useMe().id;
  const resolved = useHomeList({requesterId, status: ['resolved']});
  const active = useHomeList({requesterId, status: [...ACTIVE_STATUSES]}, above);
  return {
    ...active,
    orders: [...resolved.orders, ...active.orders],
    loading: resolved.loading || active.loading,
  };
}
