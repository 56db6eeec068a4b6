import {
  forbidden,
  type Organization,
  type Profile,
  type ProfilePatch,
  redactFor,
} from '@mmt/domain';
import {type AccountWrite, toOrgFacts} from '@/db/orgContext';
import type {Row, UnscopedDb} from '@/db/tables';
import {invitesFor} from '@/db/users';
import {shiftColumns} from '@/features/calls/shifts';
import {announceUser, namedAs, newUserRow, toCurrentUser} from '@/features/users/userRows';
import {type Caller, deactivated} from '@/http/sessions';
import {enterOrg} from './enterOrg';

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

export function toOrganization(row: Row<'organizations'>): Organization {
  const {orgId: id, name, currency, timeZone, createdAt} = row;
  return {id, name, currency, timeZone, createdAt, ...toOrgFacts(row).settings};
}

/** Someone deactivated gets this far only to accept an invite, and is shown nothing of their plant. */
export async function profileOf(
  {db, now}: Pick<AccountWrite, 'db' | 'now'>,
  userId: string,
): Promise<Profile> {
  const user = toCurrentUser(await accountById(db, userId), now);
  const invites = user.email ? await invitesFor(db, user.email) : [];
  if (!user.orgId || !user.active) {
    const outsider = {...user, orgId: null, role: 'requester', hourlyRate: 0} as const;
    return {user: outsider, organization: null, invites};
  }
  const organization = toOrganization(
    await db
      .selectFrom('organizations')
      .selectAll()
      .where('orgId', '=', user.orgId)
      .executeTakeFirstOrThrow(),
  );
  // Signing in and joining make someone another caller than the one who asked.
  return redactFor({...user, settings: organization}, {user, organization, invites});
}

const listed = (kinds: string[] | undefined): string | undefined =>
  kinds && JSON.stringify([...new Set(kinds)]);

export async function changeProfile(
  write: AccountWrite,
  caller: Caller,
  {name, pushToken, mutedNotices, mailedNotices, onShift}: ProfilePatch,
): Promise<void> {
  // Their name is still on their former plant's orders.
  if (!caller.org && !(await accountById(write.db, caller.id)).active) {
    throw deactivated();
  }
  if (name && caller.shared) {
    throw forbidden('Only a manager can rename a shared tablet.');
  }
  const showsInLists = (name ?? onShift) !== undefined && !caller.guest;
  const org = showsInLists && caller.org && (await enterOrg(write, caller.org.orgId));
  await write.db
    .updateTable('users')
    .set(eb => ({
      ...namedAs(name),
      ...shiftColumns(caller, onShift, write.now),
      pushToken,
      mailedNotices: listed(mailedNotices),
      // An update must set something, and a patch may be empty.
      mutedNotices: listed(mutedNotices) ?? eb.ref('mutedNotices'),
    }))
    .where('id', '=', caller.id)
    .execute();
  if (org) {
    await announceUser(org, caller.id);
  } else if (name ?? mutedNotices ?? mailedNotices) {
    write.signals.push({kind: 'account', userId: caller.id});
  }
}
