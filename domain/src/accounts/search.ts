import {searcher, searchKey} from '../lists/search';
import type {Role} from '../vocabulary';

interface SearchedUser {
  name?: string | null;
  email: string | null;
  role: Role;
  shared?: boolean;
}

/** A user's address, or what stands in its place. */
export const wayInOf = ({email, shared}: SearchedUser): string =>
  email ?? (shared ? 'Shared tablet' : 'No e-mail');

/** Finds members and invites alike. */
export function userSearcher(search = ''): (user: SearchedUser) => boolean {
  const matches = searcher(search);
  return user => matches(searchKey(`${user.name ?? ''} ${wayInOf(user)} ${user.role}`));
}
