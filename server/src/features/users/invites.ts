import {randomUUID} from 'node:crypto';
import {
  type Actor,
  DAY_MS,
  DomainError,
  type Invite,
  INVITE_LIMITS,
  type InviteInput,
  taken,
} from '@mmt/domain';
import type {SelectQueryBuilder} from 'kysely';
import type {OrgWrite} from '@/db/orgContext';
import type {OrgDb, OrgTables, Row, UnscopedDb} from '@/db/tables';
import {spendQuota} from '@/features/accounts/quotas';
import {queueInviteMail} from '@/features/outbox/outboxRows';

export const toInvite = (
  {sortKey: _sortKey, ...invite}: Row<'invites'>,
  mail: Invite['mail'] = null,
): Invite => ({...invite, mail});

export const pendingInvites = (
  db: OrgDb,
): SelectQueryBuilder<OrgTables, 'invites', Row<'invites'>> =>
  db.selectFrom('invites').selectAll().where('acceptedAt', 'is', null);

const quotaKeyOf = (email: string): string => `invites ${email}`;

const tooOften = (cause: string): DomainError =>
  new DomainError(429, 'too_often', `${cause} Try again tomorrow.`);

export const addressIsFull = (): DomainError =>
  tooOften(`An address can be invited ${INVITE_LIMITS.address} times a day.`);

/** Counts the invites of every organization, which `inviteUser` cannot see. */
export async function invitesToday(db: UnscopedDb, email: string, now: string): Promise<number> {
  const counts = await db
    .selectFrom('quotas')
    .select('used')
    .where('key', '=', quotaKeyOf(email))
    .where('until', '>', now)
    .execute();
  return counts.reduce((sum, {used}) => sum + used, 0);
}

/** Stores an invite and queues its mail. Inviting an address again changes its pending invite. */
export async function inviteUser(
  org: OrgWrite,
  inviter: Pick<Actor, 'id'>,
  {email, name, role, hourlyRate = 0}: InviteInput,
): Promise<Invite> {
  const {db, now, orgId, signals} = org;
  const member = await db
    .selectFrom('users')
    .select('active')
    .where('email', '=', email)
    .executeTakeFirst();
  if (member) {
    const state = member.active ? '.' : ', deactivated. Reactivate them instead.';
    throw taken('email', `This person is already in your organization${state}`);
  }
  const fits = (key: string, most: number): Promise<boolean> =>
    spendQuota(org, {key, most, periodMs: DAY_MS});
  if (!(await fits(quotaKeyOf(email), INVITE_LIMITS.address))) {
    throw addressIsFull();
  }
  if (!(await fits('invites', INVITE_LIMITS.organization))) {
    const most = INVITE_LIMITS.organization.toLocaleString('en-US');
    throw tooOften(`An organization can send ${most} invites a day.`);
  }
  const terms = {name, role, hourlyRate};
  const row = await db
    .insertInto('invites')
    .values({id: randomUUID(), email, sortKey: email, createdAt: now, ...terms})
    .onConflict(conflict =>
      conflict.columns(['email', 'orgId']).where('acceptedAt', 'is', null).doUpdateSet(terms),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  signals.push({kind: 'stale', orgId, topic: 'people'});
  const names = await db
    .selectFrom(['organizations', 'users'])
    .select(['organizations.name as orgName', 'users.name as inviterName'])
    .where('users.id', '=', inviter.id)
    .executeTakeFirstOrThrow();
  // The invite holds without its mail, since signing in with the address accepts it.
  const queued = await queueInviteMail(org, row.id, {...names, to: email, role});
  return toInvite(row, queued ? 'waiting' : null);
}
