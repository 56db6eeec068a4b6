import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import {type Failure, failureOf, type ApiClient} from './ApiClient';

/** Everything that a screen fetches has one of these, so that it can be fetched again. */
export const TOPICS = ['orders', 'plans', 'invites', 'analytics', 'notices'] as const;

const overHttp: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = (call, {extra}) =>
  (extra as ApiClient).call(call).then(
    data => ({data}),
    error => ({error: failureOf(error)}),
  );

/** Each feature adds its endpoints to this. */
export const plantApi = createApi({
  reducerPath: 'calls',
  baseQuery: overHttp,
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
