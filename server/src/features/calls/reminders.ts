import {DAY_MS, isReminderDue, remindersFor, timePlus} from '@mmt/domain';
import {type Backend, type OrgWrite, toOrgFacts, writeOrg} from '@/db/orgContext';
import type {OrgDb} from '@/db/tables';
import {ordersOf} from '@/features/notifications/notificationRows';
import {notify, staffFor} from '@/features/notifications/notify';

/** Beyond the last reminder at the longest interval. */
const OLDEST_CALL_MS = 2 * DAY_MS;

interface DueCall {
  orgId: string;
  number: number;
  count: number | null;
}

async function dueCalls(db: OrgDb, now: string): Promise<DueCall[]> {
  const calls = await db
    .selectFrom('organizations')
    .crossJoin('orders')
    .leftJoin('reminders', join =>
      join
        .onRef('reminders.orgId', '=', 'orders.orgId')
        .onRef('reminders.number', '=', 'orders.number'),
    )
    .selectAll('organizations')
    .select(['orders.number', 'calledAt', 'count', 'lastAt'])
    .whereRef('orders.orgId', '=', 'organizations.orgId')
    .where('calledAt', '>', timePlus(now, -OLDEST_CALL_MS))
    .$narrowType<{calledAt: string}>()
    .execute();
  return calls.filter(call =>
    isReminderDue(call.calledAt, call, toOrgFacts(call).settings.remindAfterMinutes, now),
  );
}

/** It looks again under the organization's lock, so that of two processes only one reminds. */
async function remind(org: OrgWrite): Promise<void> {
  const calls = await dueCalls(org.db, org.now);
  for (const {number, count} of calls) {
    const sent = {count: (count ?? 0) + 1, lastAt: org.now};
    await org.db
      .insertInto('reminders')
      .values({number, ...sent})
      .onConflict(earlier => earlier.columns(['orgId', 'number']).doUpdateSet(sent))
      .execute();
  }
  for (const order of (await ordersOf(org.db, calls)).values()) {
    await notify(org, remindersFor(order, await staffFor(org, order)), order);
  }
}

export async function sendReminders(backend: Backend): Promise<void> {
  const everywhere = backend.engine.db as unknown as OrgDb;
  const calls = await dueCalls(everywhere, backend.clock().toISOString());
  for (const orgId of new Set(calls.map(call => call.orgId))) {
    await writeOrg(backend, orgId, remind);
  }
}
