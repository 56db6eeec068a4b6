import {
  defaultSerializeQueryArgs,
  type SkipToken,
  skipToken,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import type {BaseQuery} from '@/api/plantApi';
import {usePainted} from '@/device/usePainted';
import type {StoreState} from '@/sync/userStore';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useStoreSelector} from './sessionHooks';

type CacheKeyArgs = Parameters<typeof defaultSerializeQueryArgs>[0];

/** The last answer of an offline query that the device has. */
export const keptReply = <Result>(
  state: StoreState,
  endpoint: {name: string},
  arg: unknown,
): Result | undefined =>
  state.replies[
    defaultSerializeQueryArgs({endpointName: endpoint.name, queryArgs: arg} as CacheKeyArgs)
  ] as Result | undefined;

/** A query with `extraOptions: {offline: true}`: its last answer at once, and then a fresh one. */
export function useOfflineQuery<Result, Arg>(
  endpoint: {name: string; useQuery: TypedUseQuery<Result, Arg, BaseQuery>},
  arg: NoInfer<Arg> | SkipToken,
  options?: {refetchOnMountOrArgChange: boolean},
): Fetching & {data?: Result} {
  const skipped = arg === skipToken;
  const data = useStoreSelector(state =>
    skipped ? undefined : keptReply<Result>(state, endpoint, arg),
  );
  const skip = !usePainted() && data !== undefined;
  const fetching = fetchingOf(endpoint.useQuery(arg, {...options, skip}));
  return data === undefined && !skipped
    ? fetching
    : {data, loading: false, refresh: fetching.refresh};
}
