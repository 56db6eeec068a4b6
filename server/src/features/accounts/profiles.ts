import {randomUUID} from 'node:crypto';
import type {Profile} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import {type AccountWrite, toOrgFacts} from '@/db/orgContext';
import type {Row, UnscopedDb} from '@/db/tables';
import {toCurrentUser} from '@/features/users/userRows';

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
      .values({
        id: randomUUID(),
        authId: randomUUID(),
        email,
        name: email,
        named: 0,
        sortKey: sortKeyOf(email),
        role: 'requester',
        hourlyRate: 0,
        active: 1,
        hasHistory: 0,
        mutedNotices: '[]',
      })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export const invitesFor = (db: UnscopedDb, email: string): Promise<Profile['invites']> =>
  db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.orgId', 'invites.orgId')
    .select(['invites.id', 'organizations.name as orgName', 'role'])
    .where('email', '=', email)
    .where('acceptedAt', 'is', null)
    .orderBy('invites.createdAt')
    .execute();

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
  const {orgId: id, name, currency, timeZone, createdAt} = row;
  const organization = {id, name, currency, timeZone, createdAt, ...toOrgFacts(row).settings};
  return {user, organization, invites: []};
}
