import type {Actor, PlantSettings, Profile} from '@mmt/domain';
import type {OrgContext} from './orgContext';
import {prepared} from './prepared';
import type {OrgDb, Row, UnscopedDb} from './tables';

export type UsersById = ReadonlyMap<string, Row<'users'>>;

export const toActor = (
  {id, role, shared, guest}: Pick<Row<'users'>, 'id' | 'role' | 'shared' | 'guest'>,
  settings: PlantSettings,
): Actor => ({id, role, shared: shared === 1, guest: guest === 1, settings});

const rowsById = prepared((db: OrgDb, ids: string[]) =>
  db.selectFrom('users').selectAll().where('id', 'in', ids),
);

/**
 * Holds at least those of `ids` who exist. A transaction reads each person once, so this does not
 * show a change that it has made to them since.
 */
export async function usersById(
  {db, users}: Pick<OrgContext, 'db' | 'users'>,
  ids: Iterable<string>,
): Promise<UsersById> {
  const unread = [...new Set(ids)].filter(id => !users.has(id));
  const rows = unread.length > 0 ? await rowsById(db, unread) : [];
  rows.forEach(row => users.set(row.id, row));
  return users;
}

export const findUser = async (org: OrgContext, id: string): Promise<Row<'users'> | undefined> =>
  (await usersById(org, [id])).get(id);

export const invitesFor = (db: UnscopedDb, email: string | null): Promise<Profile['invites']> =>
  db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.orgId', 'invites.orgId')
    .select(['invites.id', 'organizations.name as orgName', 'role'])
    .where('email', '=', email)
    .where('acceptedAt', 'is', null)
    .orderBy('invites.createdAt')
    .execute();
