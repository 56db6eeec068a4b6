import {type Role, ROLES} from '../vocabulary';
import type {UserRecord} from './schemas';

type Kind = Pick<UserRecord, 'email' | 'shared'>;

/** Any manager can sign in as someone without e-mail, so such a user is never a manager. */
export function rolesFor({email, shared}: Kind): Role[] {
  return shared ? ['requester'] : ROLES.filter(role => role !== 'manager' || email !== null);
}

/** Why a user cannot have a role, if they cannot. */
export function roleBar(user: Kind, role: Role): string | undefined {
  if (rolesFor(user).includes(role)) {
    return undefined;
  }
  return user.shared
    ? 'A shared tablet is always a requester.'
    : 'A manager needs an e-mail address.';
}
