import {LIMITS, type OrderFilter, searchedNumber, UNNUMBERED} from '@mmt/domain';
import {useCallback, useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {failureOf, failureText} from '@/api/ApiClient';
import {orderApi} from '@/api/orderApi';
import {usePainted} from '@/device/usePainted';
import {listSelector} from '@/sync/listSelector';
import {cursorOf} from '@/sync/lookups';
import type {ShownOrder} from '@/sync/replay';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useLoadMore} from './useLoadMore';
import {useNow} from './useNow';
import {useOnline, useOrganization, useStoreSelector, useUserSession} from './sessionHooks';

export {filterParams} from '@/api/orderApi';
export type {ShownOrder};

export interface OrderList extends Fetching {
  orders: ShownOrder[];
  /** Given while the server has more pages. */
  loadMore?(): void;
  /** The server could not be asked, so these are only the orders on this device. */
  local: boolean;
}

/** With fewer than this left of the pages in hand, the next is fetched unasked. */
const RUNNING_LOW = 5;

/**
 * The server's list, kept current without asking again: an order that changed since, here or
 * elsewhere, joins or leaves it by the same filter. Without the server it is the device's copy.
 */
export function useOrderList(
  filter: OrderFilter,
  pageSize: number = LIMITS.pageDefault,
  skip = false,
): OrderList {
  const {replayer} = useUserSession();
  const {timeZone} = useOrganization();
  const online = useOnline();
  const now = useNow();
  // What the device has is painted before the server is asked.
  const hasCopy = useStoreSelector(state => cursorOf(state, 'orders') !== undefined);
  const asks = usePainted() || !hasCopy;
  const query = orderApi.useOrderPagesInfiniteQuery({filter, pageSize}, {skip: skip || !asks});
  const {isFetching, isError, fetchNextPage} = query;
  const pages = query.currentData?.pages;
  const filterKey = JSON.stringify(filter);

  const selectOrders = useMemo(
    () =>
      skip
        ? () => []
        : listSelector(replayer, JSON.parse(filterKey), pages, {online, now, timeZone}),
    [replayer, pages, online, filterKey, now, timeZone, skip],
  );
  // A change to an order that is not on the list draws nothing.
  const orders = useStoreSelector(selectOrders, shallowEqual);

  const loadMore = useLoadMore(query);
  const more = online && loadMore !== undefined;
  const low = more && orders.length < RUNNING_LOW && !isFetching && !isError;
  useEffect(() => {
    if (low) {
      void fetchNextPage();
    }
  }, [low, fetchNextPage]);

  return {
    orders,
    loading: online && !pages && (isFetching || !isError),
    error: online && isError && !isFetching ? failureText(query.error) : undefined,
    local: !online || (isError && !pages),
    refresh: fetchingOf(query).refresh,
    loadMore: more ? loadMore : undefined,
  };
}

/** The same, with the order whose number was typed lifted to the top. */
export function useOrderSearch(filter: OrderFilter): OrderList {
  const list = useOrderList(filter);
  const byNumber = `#${filter.q}`;
  const [exact] = useOrderList({...filter, q: byNumber}, 1, !searchedNumber(byNumber)).orders;
  return exact ? {...list, orders: [exact, ...list.orders.filter(order => order !== exact)]} : list;
}

/** One order as the device has it, without asking the server. */
export function useHeldOrder(id: string | undefined): ShownOrder | undefined {
  const {replayer} = useUserSession();
  return useStoreSelector(state => (id ? replayer.orders(state).get(id) : undefined));
}

/** One order: at once from the device, and again from the server. `missing` is final. */
export function useOrder(id: string): Fetching & {order?: ShownOrder; missing: boolean} {
  const order = useHeldOrder(id);
  const painted = usePainted();
  const skip = order?.number === UNNUMBERED || Boolean(order?.whole && !painted);
  const query = orderApi.useWholeOrderQuery(id, {skip});
  const {refetch, isFetching, isSuccess} = query;
  const failed = query.isError && !isFetching;
  // The order can leave the device while it is open; only the server can say why.
  const vanished = !order && isSuccess && !isFetching;
  useEffect(() => {
    if (vanished) {
      void refetch();
    }
  }, [vanished, refetch]);
  return {
    order,
    loading: !order?.whole && !failed,
    missing: !order && failed && [400, 404].includes(failureOf(query.error).status),
    error: failed && !order?.whole ? failureText(query.error) : undefined,
    refresh: useCallback(() => void (skip || refetch()), [skip, refetch]),
  };
}
