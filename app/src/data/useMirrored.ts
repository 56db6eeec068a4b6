import {useCallback, useEffect, useState} from 'react';
import {failureText} from '../api/Http';
import type {Mirrored} from '../sync/Mirror';
import {useWorkspace} from './workspaceHooks';

export interface Fetching {
  loading: boolean;
  error?: string;
  refresh(): void;
}

/** The loading and error states of something that the device keeps, for as long as it lacks it. */
export function useMirrored(topic: Mirrored, present: boolean): Fetching {
  const {mirror} = useWorkspace();
  const [error, setError] = useState<string>();
  const refresh = useCallback(() => {
    setError(undefined);
    mirror.refresh(topic).catch(failure => setError(failureText(failure)));
  }, [mirror, topic]);
  useEffect(() => {
    if (!present) {
      refresh();
    }
  }, [present, refresh]);
  return {loading: !present && !error, error: present ? undefined : error, refresh};
}
