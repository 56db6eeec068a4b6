import type {UserRecord} from '@mmt/domain';

/** A user's address, or what stands in its place. */
export const wayInOf = ({email, shared}: UserRecord): string =>
  email ?? (shared ? 'Shared tablet' : 'No e-mail');
