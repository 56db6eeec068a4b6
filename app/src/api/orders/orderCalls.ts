import type {Order, OrderFilter, OrderRow, Page} from '@mmt/domain';
import {ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import {plantApi} from '@/api/plantApi';
import {filterParams} from './orderRequests';

export interface OrderListRequest {
  filter: OrderFilter;
  pageSize: number;
}

/** The rows themselves go to the device's copy of the orders. */
interface ListedPage {
  ids: string[];
  last?: OrderRow;
  nextCursor: string | null;
  askedAt: number;
}

export const {useOrderPagesInfiniteQuery, useWholeOrderQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    orderPages: build.infiniteQuery<ListedPage, OrderListRequest, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['orders'],
      keepUnusedDataFor: 0,
      async queryFn({queryArg, pageParam}, {dispatch}, _options, call) {
        const askedAt = Date.now();
        const params = {
          ...filterParams(queryArg.filter),
          limit: queryArg.pageSize,
          cursor: pageParam,
        };
        const {data, error} = await call({url: '/workorders', params});
        if (error) {
          return {error};
        }
        const {items, nextCursor} = data as Page<OrderRow>;
        dispatch(ordersSeen(items));
        return {data: {ids: items.map(row => row.id), last: items.at(-1), nextCursor, askedAt}};
      },
    }),
    wholeOrder: build.query<null, string>({
      providesTags: ['orders'],
      async queryFn(id, {dispatch}, _options, call) {
        const {data, error} = await call({url: `/workorders/${encodeURIComponent(id)}`});
        if (error) {
          if (error.status === 404) {
            dispatch(ordersForgotten([id]));
          }
          return {error};
        }
        dispatch(ordersSeen([data as Order]));
        return {data: null};
      },
    }),
  }),
});
