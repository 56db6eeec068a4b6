import {type Page, SYNC_KINDS} from '@mmt/domain';
import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import {replyKept} from '@/redux/repliesSlice';
import {type ApiClient, type Failure, failureOf} from './ApiClient';

/**
 * What a query provides and a mutation or a live message invalidates. A tag that names one of the
 * device's copies brings that up to date as well.
 */
export const TAGS = [
  ...SYNC_KINDS,
  'profile',
  // With an order's id: its status, priority, crew, call or machine changed.
  'orderState',
  'notices',
  'overview',
  'analytics',
  'fixes',
  'invites',
  'posters',
  'board',
  'channels',
  'imports',
  'lateEntries',
] as const;
export type Tag = (typeof TAGS)[number];

export interface ApiRequest extends AxiosRequestConfig {
  /** Answers with the items of every page of a list. */
  allPages?: boolean;
}

interface QueryOptions {
  /** The last answer stays on the device, where `useOfflineQuery` reads it. */
  offline?: boolean;
}

export type BaseQuery = BaseQueryFn<ApiRequest, unknown, Failure, QueryOptions>;

const overHttp: BaseQuery = async ({allPages, ...request}, api, options) => {
  const client = api.extra as ApiClient;
  try {
    const data = await (allPages
      ? client.all(request.url ?? '', request.params)
      : client.call(request));
    if (options?.offline && api.queryCacheKey) {
      api.dispatch(replyKept({key: api.queryCacheKey, data}));
    }
    return {data};
  } catch (error) {
    return {error: failureOf(error)};
  }
};

/** The `infiniteQueryOptions` of a list that the server pages. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null => page.nextCursor,
};

/** Each feature's hooks file adds its endpoints to this. */
export const plantApi = createApi({
  reducerPath: 'calls',
  baseQuery: overHttp,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
