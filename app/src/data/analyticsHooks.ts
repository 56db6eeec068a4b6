import type {
  Analytics,
  AnalyticsQuery,
  FigureRow,
  Order,
  OrderFigure,
  Page,
  Stop,
} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {orderApi} from '@/api/orderApi';
import {BY_CURSOR, plantApi} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {type PagedQuery, useLoadMore} from './useLoadMore';

type FigureQuery = AnalyticsQuery & {figure: OrderFigure};

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    analytics: build.query<Analytics, AnalyticsQuery>({
      query: params => ({url: '/analytics', params}),
      providesTags: ['analytics'],
    }),
    stops: build.infiniteQuery<Page<Stop>, AnalyticsQuery, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({
        url: '/analytics/stops',
        params: {...queryArg, cursor},
      }),
    }),
    figureRows: build.infiniteQuery<Page<FigureRow>, FigureQuery, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg, pageParam: cursor}) => ({
        url: '/analytics/orders',
        params: {...queryArg, cursor},
      }),
    }),
  }),
});

/** The figures follow the plant's orders, but only while their screen is in front. */
export function useAnalytics(asked: AnalyticsQuery): Fetching & {figures?: Analytics} {
  const query = endpoints.analytics.useQuery(asked, {skip: !useIsFocused()});
  const key = JSON.stringify(asked);
  const [last, setLast] = useState<{key: string; figures: Analytics}>();
  if (query.currentData && query.currentData !== last?.figures) {
    setLast({key, figures: query.currentData});
  }
  const figures = last?.key === key ? last.figures : undefined;
  const {loading, ...fetching} = fetchingOf(query);
  return {...fetching, figures, loading: loading && !figures};
}

export interface PagedRows<Item> extends Fetching {
  items: Item[];
  loadMore?(): void;
}

function useRows<Item, Shown>(
  query: PagedQuery<Page<Item>> & Parameters<typeof fetchingOf>[0],
  withId: (item: Item) => Shown,
): PagedRows<Shown> {
  const {currentData} = query;
  return {
    ...fetchingOf(query),
    items: useMemo(
      () => currentData?.pages.flatMap(page => page.items.map(withId)) ?? [],
      [currentData, withId],
    ),
    loadMore: useLoadMore(query),
  };
}

export type ShownStop = Stop & {id: string};

const stopWithId = (stop: Stop): ShownStop => ({
  ...stop,
  id: stop.assetId + stop.startedAt,
});

export const useStops = (asked: AnalyticsQuery): PagedRows<ShownStop> =>
  useRows(endpoints.stops.useInfiniteQuery(asked), stopWithId);

/** One order can have many costs, so a row's id is not its order's. */
export type ShownFigureRow = FigureRow & {orderId: string};

const rowWithId = (row: FigureRow): ShownFigureRow => ({
  ...row,
  id: row.id + row.at,
  orderId: row.id,
});

export const useFigureRows = (asked: FigureQuery): PagedRows<ShownFigureRow> =>
  useRows(endpoints.figureRows.useInfiniteQuery(asked), rowWithId);

/** Every order raised in a range, whole and oldest first. */
export function useOrdersOnRecord(asked: AnalyticsQuery): Fetching & {orders?: Order[]} {
  const query = orderApi.endpoints.ordersOnRecord.useQuery(asked);
  // Imported history is numbered after the orders that it is older than.
  const orders = useMemo(
    () =>
      query.currentData?.slice().sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    [query.currentData],
  );
  return {...fetchingOf(query), orders};
}
