import type {Organization, Profile} from '@mmt/domain';
import {type AccountWrite, toOrgFacts} from '@/db/orgContext';
import type {Row, UnscopedDb} from '@/db/tables';
import {newUserRow, toCurrentUser} from '@/features/users/userRows';

export const accountById = (db: UnscopedDb, id: string): Promise<Row<'users'>> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** The account of an address, which its first sign-in creates. */
export async function accountFor({db}: AccountWrite, email: string): Promise<Row<'users'>> {
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  return (
    known ??
    db
      .insertInto('users')
      .values({...newUserRow(email), email, named: 0})
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export const invitesFor = (db: UnscopedDb, email: string | null): Promise<Profile['invites']> =>
  db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.orgId', 'invites.orgId')
    .select(['invites.id', 'organizations.name as orgName', 'role'])
    .where('email', '=', email)
    .where('acceptedAt', 'is', null)
    .orderBy('invites.createdAt')
    .execute();

export function toOrganization(row: Row<'organizations'>): Organization {
  const {orgId: id, name, currency, timeZone, createdAt} = row;
  return {id, name, currency, timeZone, createdAt, ...toOrgFacts(row).settings};
}

export async function profileOf(db: UnscopedDb, userId: string): Promise<Profile> {
  const user = toCurrentUser(await accountById(db, userId));
  if (!user.orgId) {
    return {user, organization: null, invites: await invitesFor(db, user.email)};
  }
  const row = await db
    .selectFrom('organizations')
    .selectAll()
    .where('orgId', '=', user.orgId)
    .executeTakeFirstOrThrow();
  return {user, organization: toOrganization(row), invites: []};
}
