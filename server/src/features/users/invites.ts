import {randomUUID} from 'node:crypto';
import {type Invite, type InviteInput, taken} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';

export const toInvite = ({sortKey: _sortKey, ...invite}: Row<'invites'>): Invite => invite;

/** Inviting an address again changes its pending invite. */
export async function inviteUser(
  {db, now, orgId, signals}: OrgWrite,
  {email, role, hourlyRate = 0}: InviteInput,
): Promise<Invite> {
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    throw taken('email', 'This person is already in your organization.');
  }
  const row = await db
    .insertInto('invites')
    .values({id: randomUUID(), email, sortKey: email, role, hourlyRate, createdAt: now})
    .onConflict(conflict =>
      conflict
        .columns(['email', 'orgId'])
        .where('acceptedAt', 'is', null)
        .doUpdateSet({role, hourlyRate}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  signals.push({kind: 'stale', orgId, topic: 'people'});
  return toInvite(row);
}
