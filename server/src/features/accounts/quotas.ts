import {timePlus} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';

/** At most so many of something in a period, which starts with the first of them. */
export interface Quota {
  key: string;
  most: number;
  periodMs: number;
}

/**
 * Counts `amount` against a quota, unless it does not fit. The count is in the write's own
 * transaction, so it holds across processes and restarts, and a refused write uses none of it.
 */
export async function spendQuota(
  {db, now}: OrgWrite,
  {key, most, periodMs}: Quota,
  amount = 1,
): Promise<boolean> {
  const running = await db
    .selectFrom('quotas')
    .select(['used', 'until'])
    .where('key', '=', key)
    .where('until', '>', now)
    .executeTakeFirst();
  const used = (running?.used ?? 0) + amount;
  if (used > most) {
    return false;
  }
  const until = running?.until ?? timePlus(now, periodMs);
  await db
    .insertInto('quotas')
    .values({key, used, until})
    .onConflict(known => known.columns(['orgId', 'key']).doUpdateSet({used, until}))
    .execute();
  return true;
}
