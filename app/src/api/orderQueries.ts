import type {Order, OrderFilter, OrderRow, Page} from '@mmt/domain';
import {nextMoment, ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import {plantApi} from './plantApi';
import {filterParams} from './orderRequests';

export interface OrderListRequest {
  filter: OrderFilter;
  pageSize: number;
}

/** The rows themselves go to the device's copy of the orders. */
export interface ListedPage {
  /** By id. */
  versions: Record<string, number>;
  last?: OrderRow;
  nextCursor: string | null;
  askedAt: number;
}

export const orderApi = plantApi.injectEndpoints({
  endpoints: build => ({
    orderPages: build.infiniteQuery<ListedPage, OrderListRequest, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['orders'],
      keepUnusedDataFor: 0,
      async queryFn({queryArg, pageParam}, {dispatch}, _options, call) {
        const askedAt = nextMoment();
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
        const versions = Object.fromEntries(items.map(row => [row.id, row.version]));
        return {data: {versions, last: items.at(-1), nextCursor, askedAt}};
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

/** The orders that a list or an order's page has asked for. */
export function orderIdsInUse(state: {calls: ReturnType<typeof orderApi.reducer>}): string[] {
  const {endpoints, util} = orderApi;
  const listed = util
    .selectCachedArgsForQuery(state, 'orderPages')
    .flatMap(request => endpoints.orderPages.select(request)(state).data?.pages ?? [])
    .flatMap(page => Object.keys(page.versions));
  return [...listed, ...util.selectCachedArgsForQuery(state, 'wholeOrder')];
}
