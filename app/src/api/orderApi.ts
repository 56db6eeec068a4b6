import type {AnalyticsQuery, Order, OrderFilter, OrderRow, Page} from '@mmt/domain';
import type {AxiosRequestConfig} from 'axios';
import {nextMoment, ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import {isAssetChange, type QueuedChange} from '@/redux/queueSlice';
import {BY_CURSOR, plantApi} from './plantApi';

/** A filter as text, for a query string. Lists are joined by commas. */
export const filterParams = (filter: OrderFilter): Record<string, string | undefined> =>
  Object.fromEntries(Object.entries(filter).map(([name, value]) => [name, value?.toString()]));

const ROUTES: Record<Exclude<QueuedChange['type'], 'raise'>, [method: string, path: string]> = {
  edit: ['PATCH', ''],
  status: ['POST', '/status'],
  seen: ['POST', '/seen'],
  answer: ['POST', '/answer'],
  take: ['POST', '/take'],
  handover: ['POST', '/handover'],
  duplicate: ['POST', '/duplicate'],
  verify: ['POST', '/verify'],
  addLog: ['POST', '/logs'],
  editLog: ['PATCH', '/logs'],
  deleteLog: ['DELETE', '/logs'],
  addPart: ['POST', '/parts'],
  editPart: ['PATCH', '/parts'],
  deletePart: ['DELETE', '/parts'],
  comment: ['POST', '/comments'],
  tick: ['POST', '/checklist'],
  photo: ['POST', '/attachments'],
  abandonPhoto: ['DELETE', '/attachments'],
  setWarning: ['POST', '/warning'],
  clearWarning: ['DELETE', '/warning'],
};

/** The call that carries a change. A photo's caller puts the form in place of `data`. */
export function callFor(recordId: string, change: QueuedChange): AxiosRequestConfig {
  if (change.type === 'raise') {
    return {method: 'POST', url: '/workorders', data: change.body};
  }
  const [method, path] = ROUTES[change.type];
  const entry = 'entryId' in change ? `/${change.entryId}` : '';
  const url = `/${isAssetChange(change) ? 'assets' : 'workorders'}/${recordId}${path}${entry}`;
  return method === 'DELETE'
    ? {method, url, params: change.body}
    : {method, url, data: change.body};
}

export const orderCall = (id: string): AxiosRequestConfig => ({
  url: `/workorders/${encodeURIComponent(id)}`,
});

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
      infiniteQueryOptions: BY_CURSOR,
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
    ordersOnRecord: build.query<Order[], AnalyticsQuery>({
      query: range => ({
        url: '/workorders',
        params: {...range, sort: 'oldest', full: true},
        allPages: true,
      }),
      keepUnusedDataFor: 0,
    }),
    wholeOrder: build.query<null, string>({
      providesTags: ['orders'],
      async queryFn(id, {dispatch}, _options, call) {
        const {data, error} = await call(orderCall(id));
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
