import type {Invite, Role} from '@mmt/domain';
import type {Generated} from 'kysely';
import type {Flag, Json, Owned, Sorted} from './columns';

interface OrganizationsTable {
  orgId: string;
  /** Gives the organization its own range of keys in the search index. */
  slot: number;
  name: string;
  currency: string;
  timeZone: string;
  /** Those of `PlantSettings` that a manager has set. */
  settings: Generated<Json>;
  createdAt: string;
  lastNumber: number;
  assetRevision: number;
}

interface UsersTable extends Sorted {
  id: string;
  orgId: string | null;
  authId: string;
  email: string | null;
  name: string;
  named: Flag;
  role: Role;
  hourlyRate: number;
  pastRates: Generated<Json>;
  active: Flag;
  shared: Generated<Flag>;
  guest: Generated<Flag>;
  /** Some order names this person, so they can no longer leave. */
  hasHistory: Flag;
  pushToken: string | null;
  mutedNotices: Json;
}

export interface AccountTables {
  organizations: OrganizationsTable;
  users: UsersTable;
  invites: Owned<Invite & Sorted>;
}

/** These belong to no organization. */
export interface SignInTables {
  signInCodes: {
    email: string;
    position: number;
    salt: string;
    hash: string;
    createdAt: string;
    triesLeft: number;
  };
  sessions: {tokenHash: string; userId: string; usedAt: string};
}
