import {MINUTE_MS, timePlus} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {flag, type Row} from '@/db/tables';

const SOONEST_RETRY_MS = 2000;
export const LATEST_RETRY_MS = 5 * MINUTE_MS;

/** What one recipient has waiting in one channel. */
export type Lane = Pick<Row<'outbox'>, 'orgId' | 'channel' | 'recipientId'>;

const idsOf = (rows: Row<'outbox'>[]): string[] => rows.map(({id}) => id);

export async function removeRows({db}: OrgWrite, lane: Lane, rows: Row<'outbox'>[]): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where(eb => eb.and(lane))
    .where('id', 'in', idsOf(rows))
    .execute();
}

export async function markSent(org: OrgWrite, lane: Lane, rows: Row<'outbox'>[]): Promise<void> {
  await removeRows(org, lane, rows);
  if (lane.channel === 'mail') {
    const last = {sentAt: org.now, call: flag(rows.some(row => row.call))};
    await org.db
      .deleteFrom('lastMails')
      .where('sentAt', '<', timePlus(org.now, -MINUTE_MS))
      .execute();
    await org.db
      .insertInto('lastMails')
      .values({userId: lane.recipientId, ...last})
      .onConflict(earlier => earlier.columns(['orgId', 'userId']).doUpdateSet(last))
      .execute();
  }
}

/** The whole lane rests for a tenth of the time that its newest row has waited. */
export async function markFailed(
  {db, now}: OrgWrite,
  lane: Lane,
  rows: Row<'outbox'>[],
): Promise<void> {
  const {at} = await db
    .selectFrom('outbox')
    .select(eb => eb.fn.max<string | null>('at').as('at'))
    .where(eb => eb.and(lane))
    .executeTakeFirstOrThrow();
  const waited = Date.parse(now) - Date.parse(at ?? now);
  const rest = Math.min(Math.max(waited / 10, SOONEST_RETRY_MS), LATEST_RETRY_MS);
  const ofLane = db.updateTable('outbox').where(eb => eb.and(lane));
  await ofLane.set({dueAt: timePlus(now, rest)}).execute();
  await ofLane
    .set(eb => ({attempts: eb('attempts', '+', 1)}))
    .where('id', 'in', idsOf(rows))
    .execute();
}

export async function postpone(
  {db}: OrgWrite,
  lane: Lane,
  rows: Row<'outbox'>[],
  dueAt: string | null,
): Promise<void> {
  await db
    .updateTable('outbox')
    .set({dueAt})
    .where(eb => eb.and(lane))
    .where('id', 'in', idsOf(rows))
    .execute();
}
