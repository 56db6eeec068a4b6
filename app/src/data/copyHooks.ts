import {SYNC_KINDS, type SyncRecords} from '@mmt/domain';
import {useCallback} from 'react';
import {cursorOf, hasCopyOf, type ListKind, recordOf, recordsOf} from '@/sync/lookups';
import type {Fetching} from './fetchingOf';
import {useStoreSelector, useUserSession} from './sessionHooks';
import {useCachedTopic} from './useCachedTopic';

/** The loading and error states of a copy, until the device has all of it. */
export const useCopyState = (kind: ListKind, wanted = true): Fetching =>
  useCachedTopic(kind, useStoreSelector(state => hasCopyOf(state, kind)) || !wanted);

export const useHasAllCopies = (): boolean =>
  useStoreSelector(state =>
    SYNC_KINDS.every(
      kind => cursorOf(state, kind) && (kind === 'orders' || hasCopyOf(state, kind)),
    ),
  );

/** The device's copy of a list, in no order. It keeps itself up to date. */
export function useCopy<Kind extends ListKind>(
  kind: Kind,
): Fetching & {items: SyncRecords[Kind][]} {
  return {...useCopyState(kind), items: useStoreSelector(state => recordsOf(state, kind))};
}

/** One record of a copy. With no record, no error and nothing loading, it does not exist. */
export function useRecord<Kind extends ListKind>(
  kind: Kind,
  id: string | undefined,
): Fetching & {record?: SyncRecords[Kind]} {
  const record = useStoreSelector(state => (id ? recordOf(state, kind, id) : undefined));
  return {...useCopyState(kind, Boolean(id) && !record), record};
}

/** Looks records up by id. The function is a new one whenever the copy changes. */
export function useRecordLookup<Kind extends ListKind>(
  kind: Kind,
): (id: string) => SyncRecords[Kind] | undefined {
  const {store} = useUserSession();
  const items = useStoreSelector(state => recordsOf(state, kind));
  return useCallback(id => items && recordOf(store.getState(), kind, id), [store, kind, items]);
}
