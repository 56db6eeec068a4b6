import type {Invite, Role} from '@mmt/domain';
import type {Generated} from 'kysely';
import type {Flag, Json, Owned, Sorted} from './columns';
import type {UserCallColumns} from './notifications';

interface OrganizationsTable {
  orgId: string;
  /** Gives the organization its own range of keys in the search index. */
  slot: number;
  name: string;
  currency: string;
  timeZone: string;
  /** `PlantSettings`. One that is missing has its default. */
  settings: Generated<Json>;
  createdAt: string;
  lastNumber: number;
}

interface UsersTable extends Sorted, UserCallColumns {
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
  /** Sessions and sign-in links work only while they carry this number, so raising it ends them. */
  epoch: Generated<number>;
  /** Some order names this row, so it stays with the organization. */
  hasHistory: Flag;
  pushToken: string | null;
  mutedNotices: Json;
}

interface PostersTable {
  id: string;
  assetId: string;
  /** Kept as it is, since a poster can be printed again. */
  key: string;
  createdAt: string;
  revokedAt: string | null;
}

interface SignInLinksTable {
  keyHash: string;
  userId: string;
  epoch: number;
  expiresAt: string;
  usedAt: string | null;
}

export interface AccountTables {
  organizations: OrganizationsTable;
  users: UsersTable;
  invites: Owned<Omit<Invite, 'mail'> & Sorted>;
  signInLinks: Owned<SignInLinksTable>;
  posters: Owned<PostersTable>;
  posterGuests: Owned<{userId: string; posterId: string}>;
  quotas: Owned<{key: string; used: number; until: string}>;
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
  sessions: {tokenHash: string; userId: string; usedAt: string; epoch: number};
}
