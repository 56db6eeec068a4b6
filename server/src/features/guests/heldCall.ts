import {ACTIVE_STATUSES, isCall, type Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {findOrder} from '@/features/orders/loadOrder';

/** A manager who declines a call has looked at the machine's reports, and may be clearing a flood. */
function leavesUnanswered(before: Order, after: Order, actorId: string | null): boolean {
  const declined =
    after.status === 'cancelled' && !after.duplicateOfId && actorId !== after.requesterId;
  const gone = !isCall(after) || after.assetId !== before.assetId;
  return isCall(before) && gone && !after.answeredAt && !declined;
}

/**
 * A guest's breakdown starts no call while its machine has one. If this change takes that call away
 * with no answer, the oldest such breakdown calls in its place.
 */
export async function heldCallAfter(
  org: OrgWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<{held: Order; calling: Order} | undefined> {
  if (!before || !leavesUnanswered(before, after, actorId)) {
    return undefined;
  }
  const unanswered = await org.db
    .selectFrom('orders')
    .select(['id', 'calledAt', 'fromGuest', 'machineDown'])
    .where('assetId', '=', before.assetId)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('answeredAt', 'is', null)
    .orderBy('number')
    .execute();
  const next = !unanswered.some(isCall) && unanswered.find(row => row.fromGuest && row.machineDown);
  const held = next && (await findOrder(org, next.id));
  return held
    ? {held, calling: {...held, calledAt: org.now, updatedAt: org.now, version: held.version + 1}}
    : undefined;
}
