import type {ApiEndpointMutation, EndpointDefinitions} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {ApiCallError, failureOf} from '@/api/ApiClient';
import {type Mutation, RetryKeys} from '@/api/mutation';
import {newId} from '@/device/ids';
import {useUserSession} from './sessionHooks';

export type Write<Result, Input = void> = (input: Input) => Promise<Result>;

/**
 * Calls a `mutation`. It resolves once the device's copies have the change, and carries on if its
 * screen closes meanwhile.
 */
export function useWrite<Result, Input>(
  endpoint: Pick<ApiEndpointMutation<Mutation<Result, Input>, EndpointDefinitions>, 'initiate'>,
): Write<Result, Input> {
  const {store, cacheSync} = useUserSession();
  return useMemo(() => {
    const attempt = {keys: new RetryKeys(newId), refreshCopies: cacheSync.refreshCopies};
    return async input => {
      const {data, error} = await store.dispatch(
        endpoint.initiate({...attempt, input}, {track: false}),
      );
      if (!data) {
        throw new ApiCallError(failureOf(error));
      }
      return data.result;
    };
  }, [store, cacheSync, endpoint]);
}
