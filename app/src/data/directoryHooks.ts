import type {Member, Overview, Part, Person} from '@mmt/domain';
import {useCallback, useMemo} from 'react';
import {peopleOf} from '../sync/lookups';
import {type Fetching, useMirrored} from './useMirrored';
import {usePersonal} from './workspaceHooks';

export const byName = (() => {
  let collator: Intl.Collator | undefined;
  return (a: {name: string}, b: {name: string}): number =>
    (collator ??= new Intl.Collator(undefined, {numeric: true})).compare(a.name, b.name);
})();

export function useNameOf(): (userId: string) => string {
  const people = usePersonal(peopleOf);
  return useCallback(id => people.get(id)?.name ?? '…', [people]);
}

/** Everyone in full, by name. Someone who is not a manager gets only themselves. */
export function useMembers(): Fetching & {members: Member[]} {
  const people = usePersonal(peopleOf);
  const fetching = useMirrored(
    'people',
    usePersonal(state => state.directory.people !== undefined),
  );
  const members = useMemo(
    () => [...people.values()].filter(person => 'role' in person).sort(byName),
    [people],
  );
  return {...fetching, members};
}

export function useCatalogue(): Fetching & {parts: Part[]} {
  const held = usePersonal(state => state.directory.parts);
  const parts = useMemo(() => [...(held ?? [])].sort(byName), [held]);
  return {...useMirrored('parts', held !== undefined), parts};
}

/** A manager's counts. */
export const useOverview = (): Overview | undefined =>
  usePersonal(state => state.directory.overview);

/** Whoever an order could be filtered by. Only a manager knows who is a requester. */
export function usePossibleAssignees(): Person[] {
  const people = usePersonal(peopleOf);
  return useMemo(
    () =>
      [...people.values()]
        .filter(person => !('role' in person) || person.role !== 'requester')
        .sort(byName),
    [people],
  );
}
