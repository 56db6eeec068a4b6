import {
  defaultSerializeQueryArgs,
  type SkipToken,
  skipToken,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type {BaseQuery} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useStoreSelector} from './sessionHooks';

type CacheKeyArgs = Parameters<typeof defaultSerializeQueryArgs>[0];

/** A query with `extraOptions: {offline: true}`: its last answer at once, and then a fresh one. */
export function useOfflineQuery<Result, Arg>(
  endpoint: {name: string; useQuery: TypedUseQuery<Result, Arg, BaseQuery>},
  arg: NoInfer<Arg> | SkipToken,
): Fetching & {data?: Result} {
  const fetching = fetchingOf(endpoint.useQuery(arg));
  const key = defaultSerializeQueryArgs({
    endpointName: endpoint.name,
    queryArgs: arg,
  } as CacheKeyArgs);
  const skipped = arg === skipToken;
  const data = useStoreSelector(state => (skipped ? undefined : (state.replies[key] as Result)));
  return data === undefined && !skipped
    ? fetching
    : {data, loading: false, refresh: fetching.refresh};
}
