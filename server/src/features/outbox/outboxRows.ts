import {randomUUID} from 'node:crypto';
import type {Channel} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import type {NotificationFacts} from '@/db/tables/notifications';
import type {InviteMail} from '@/mail';

type QueuedInvite = Omit<InviteMail, 'appUrl'>;

export type OutboxContent = {notification: NotificationFacts} | {invite: QueuedInvite};

const insertRow = preparedWrite((db: OrgDb, row: Omit<Row<'outbox'>, 'orgId'>) =>
  db.insertInto('outbox').values(row),
);

async function queue(
  {db, now, channels}: OrgWrite,
  row: Pick<Row<'outbox'>, 'channel' | 'recipientId' | 'id' | 'number' | 'call'>,
  content: OutboxContent,
): Promise<boolean> {
  if (!channels?.includes(row.channel)) {
    return false;
  }
  await insertRow(db, {...row, content: JSON.stringify(content), at: now, dueAt: now, attempts: 0});
  return true;
}

export async function queueNotification(
  org: OrgWrite,
  channel: Channel,
  notification: NotificationFacts,
): Promise<void> {
  const {userId: recipientId, id, number, call} = notification;
  await queue(org, {channel, recipientId, id, number, call}, {notification});
}

export async function dropInviteMail({db}: OrgWrite, inviteId: string): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('channel', '=', 'mail')
    .where('recipientId', '=', inviteId)
    .execute();
}

/** In place of any mail that the invite has waiting. False where there is no mail server. */
export async function queueInviteMail(
  org: OrgWrite,
  inviteId: string,
  invite: QueuedInvite,
): Promise<boolean> {
  await dropInviteMail(org, inviteId);
  return queue(
    org,
    {channel: 'mail', recipientId: inviteId, id: randomUUID(), number: null, call: 0},
    {invite},
  );
}

/** Those of the invites whose mail has not left: not tried yet, or tried in vain. */
export async function unsentInviteMails(
  {db}: OrgContext,
  inviteIds: string[],
): Promise<Map<string, 'waiting' | 'failed'>> {
  if (inviteIds.length === 0) {
    return new Map();
  }
  const rows = await db
    .selectFrom('outbox')
    .select(['recipientId', 'attempts'])
    .where('channel', '=', 'mail')
    .where('recipientId', 'in', inviteIds)
    .execute();
  return new Map(rows.map(row => [row.recipientId, row.attempts > 0 ? 'failed' : 'waiting']));
}
