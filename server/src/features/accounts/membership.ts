import {randomBytes} from 'node:crypto';
import {DomainError, notFound, type Organization, type OrganizationInput} from '@mmt/domain';
import type {AccountWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {dropInviteMail} from '@/features/outbox/outboxRows';
import {announceUser, namedAs} from '@/features/users/userRows';
import type {Caller} from '@/http/sessions';
import {enterOrg} from './enterOrg';
import {quitOrganization} from './leaving';
import {accountById, toOrganization} from './profiles';

type Place = Partial<Row<'users'>> & {orgId: string};

async function join(write: AccountWrite, userId: string, place: Place): Promise<void> {
  const org = await enterOrg(write, place.orgId);
  await write.db.updateTable('users').set(place).where('id', '=', userId).execute();
  await announceUser(org, userId);
}

/** Ends one of a user's pending invites, as accepted or else by deleting it. */
async function endInvite(
  write: AccountWrite,
  {email}: Row<'users'>,
  id: string,
  accepted: boolean,
): Promise<Row<'invites'>> {
  const pending = write.db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .where('email', '=', email)
    .where('acceptedAt', 'is', null);
  const found = await pending.executeTakeFirst();
  const org = found && (await enterOrg(write, found.orgId));
  // A manager may have changed or withdrawn it while this write waited for its turn.
  const invite = org && (await pending.executeTakeFirst());
  if (!invite) {
    throw notFound('invite');
  }
  await (accepted
    ? org.db.updateTable('invites').set({acceptedAt: org.now}).where('id', '=', id).execute()
    : org.db.deleteFrom('invites').where('id', '=', id).execute());
  await dropInviteMail(org, id);
  org.signals.push({kind: 'stale', orgId: org.orgId, topic: 'people'});
  return invite;
}

export async function foundOrganization(
  write: AccountWrite,
  userId: string,
  {name, currency, timeZone = 'UTC'}: OrganizationInput,
): Promise<Organization> {
  const {db, now} = write;
  if ((await accountById(db, userId)).orgId) {
    throw new DomainError(409, 'not_allowed', 'You already belong to an organization.');
  }
  // It starts every key of every index, so it is shorter than a UUID.
  const orgId = randomBytes(8).toString('hex');
  const facts = {orgId, name, currency, timeZone, createdAt: now};
  const {slot} = await db
    .selectFrom('organizations')
    .select(eb => eb.fn.max<number | null>('slot').as('slot'))
    .executeTakeFirstOrThrow();
  const row = await db
    .insertInto('organizations')
    .values({...facts, slot: (slot ?? 0) + 1, lastNumber: 0})
    .returningAll()
    .executeTakeFirstOrThrow();
  await join(write, userId, {orgId, role: 'manager'});
  return toOrganization(row);
}

/** Moves someone into the plant that invited them, out of any other. Gives their id there. */
export async function acceptInvite(
  write: AccountWrite,
  {id: userId, tokenHash}: Pick<Caller, 'id'> & Partial<Pick<Caller, 'tokenHash'>>,
  inviteId: string,
): Promise<string> {
  const {db} = write;
  const user = await accountById(db, userId);
  const {orgId, role, hourlyRate, name} = await endInvite(write, user, inviteId, true);
  const id = user.orgId ? await quitOrganization(write, user.orgId, userId) : userId;
  if (tokenHash) {
    await db.updateTable('sessions').set({userId: id}).where('tokenHash', '=', tokenHash).execute();
  }
  if (id !== userId) {
    // Their other devices hold the old plant's data under the old id.
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  }
  await join(write, id, {orgId, role, hourlyRate, ...(name && !user.named && namedAs(name))});
  return id;
}

export async function declineInvite(
  write: AccountWrite,
  userId: string,
  id: string,
): Promise<void> {
  await endInvite(write, await accountById(write.db, userId), id, false);
  write.signals.push({kind: 'account', userId});
}
