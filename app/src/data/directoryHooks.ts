import type {UserRecord, Overview, Part, UserSummary} from '@mmt/domain';
import {useCallback, useMemo} from 'react';
import {usersOf} from '@/sync/lookups';
import {type Fetching, useCachedTopic} from './useCachedTopic';
import {useStoreSelector} from './sessionHooks';

export const byName = (() => {
  let collator: Intl.Collator | undefined;
  return (a: {name: string}, b: {name: string}): number =>
    (collator ??= new Intl.Collator(undefined, {numeric: true})).compare(a.name, b.name);
})();

export function useNameOf(): (userId: string) => string {
  const people = useStoreSelector(usersOf);
  return useCallback(id => people.get(id)?.name ?? '…', [people]);
}

/** Everyone in full, by name. Someone who is not a manager gets only themselves. */
export function useUsers(): Fetching & {members: UserRecord[]} {
  const people = useStoreSelector(usersOf);
  const fetching = useCachedTopic(
    'people',
    useStoreSelector(state => state.directory.people !== undefined),
  );
  const members = useMemo(
    () => [...people.values()].filter(person => 'role' in person).sort(byName),
    [people],
  );
  return {...fetching, members};
}

export function useCatalogue(): Fetching & {parts: Part[]} {
  const held = useStoreSelector(state => state.directory.parts);
  const parts = useMemo(() => [...(held ?? [])].sort(byName), [held]);
  return {...useCachedTopic('parts', held !== undefined), parts};
}

/** A manager's counts. */
export const useOverview = (): Overview | undefined =>
  useStoreSelector(state => state.directory.overview);

/** Whoever an order could be filtered by. Only a manager knows who is a requester. */
export function usePossibleAssignees(): UserSummary[] {
  const people = useStoreSelector(usersOf);
  return useMemo(
    () =>
      [...people.values()]
        .filter(person => !('role' in person) || person.role !== 'requester')
        .sort(byName),
    [people],
  );
}
