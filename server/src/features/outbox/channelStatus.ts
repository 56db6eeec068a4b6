import type {Channel, ChannelStatus} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {flag} from '@/db/tables';

const LONGEST_FAILURE = 300;

/** Null when the attempt works, and otherwise why not, in words for a manager. */
export async function failureOf(attempt: () => unknown): Promise<string | null> {
  try {
    await attempt();
    return null;
  } catch (error) {
    // fetch says only "fetch failed", and keeps the reason beneath.
    const {message, cause} = error as Error & {cause?: NodeJS.ErrnoException};
    return (cause?.message || cause?.code || message || 'No answer').slice(0, LONGEST_FAILURE);
  }
}

export async function recordAttempt(
  {db, orgId, now, signals}: OrgWrite,
  channel: Channel,
  failure: string | null,
): Promise<void> {
  const failing = flag(failure !== null);
  const outcome = {failing, ...(failure ? {failedAt: now, failure} : {sentAt: now})};
  const before = await db
    .selectFrom('channels')
    .select('failing')
    .where('channel', '=', channel)
    .executeTakeFirst();
  await db
    .insertInto('channels')
    .values({channel, ...outcome})
    .onConflict(known => known.columns(['orgId', 'channel']).doUpdateSet(outcome))
    .execute();
  if (failing !== (before?.failing ?? 0)) {
    signals.push({kind: 'stale', orgId, topic: 'channels'});
  }
}

export async function channelStatus(
  {db}: OrgContext,
  channel: Channel,
  configured: boolean,
): Promise<ChannelStatus> {
  const row = await db
    .selectFrom('channels')
    .select(['failing', 'sentAt', 'failedAt', 'failure'])
    .where('channel', '=', channel)
    .executeTakeFirst();
  const {waiting} = await db
    .selectFrom('outbox')
    .select(eb => eb.fn.count<number>('dueAt').as('waiting'))
    .where('channel', '=', channel)
    .executeTakeFirstOrThrow();
  const untried = {sentAt: null, failedAt: null, failure: null};
  return {...untried, ...row, failing: row?.failing === 1, configured, waiting};
}
