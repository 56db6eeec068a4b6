import {useCallback, useEffect, useState} from 'react';
import {failureText} from '@/api/ApiClient';
import type {CopyName} from '@/sync/CacheSync';
import type {Fetching} from './fetchingOf';
import {useUserSession} from './sessionHooks';

/** The loading and error states of something that the device keeps, for as long as it lacks it. */
export function useCachedTopic(topic: CopyName, present: boolean): Fetching {
  const {cacheSync} = useUserSession();
  const [error, setError] = useState<string>();
  const refresh = useCallback(() => {
    setError(undefined);
    cacheSync.refresh(topic).catch(failure => setError(failureText(failure)));
  }, [cacheSync, topic]);
  useEffect(() => {
    if (!present) {
      refresh();
    }
  }, [present, refresh]);
  return {loading: !present && !error, error: present ? undefined : error, refresh};
}
