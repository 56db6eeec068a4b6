import type {UserRecord} from '@mmt/domain';
import {useCallback, useMemo} from 'react';
import {usersOf} from '@/sync/lookups';
import {useCopyState} from './copyHooks';
import type {Fetching} from './fetchingOf';
import {useStoreSelector} from './sessionHooks';

let collator: Intl.Collator | undefined;

export const byName = (a: {name: string}, b: {name: string}): number =>
  (collator ??= new Intl.Collator(undefined, {numeric: true})).compare(a.name, b.name);

export function useNameOf(): (userId: string) => string {
  const users = useStoreSelector(usersOf);
  return useCallback(id => users.get(id)?.name ?? '…', [users]);
}

/** Everyone in full, by name. Someone who is not a manager gets only themselves. */
export function useUsers(): Fetching & {members: UserRecord[]} {
  const users = useStoreSelector(usersOf);
  const members = useMemo(
    () => [...users.values()].filter(user => 'role' in user).sort(byName),
    [users],
  );
  return {...useCopyState('users'), members};
}
