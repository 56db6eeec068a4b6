import {isOnOffer, type Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {appendToLog} from '@/features/sync/changeLog';
import {TAKERS} from '@/features/sync/orderSource';

/** Lets the devices of those who may see an order, or could until now, know of its change. */
export async function publishOrder(
  org: OrgWrite,
  before: Order | null,
  after: Order,
): Promise<void> {
  const losers = before?.assigneeIds.filter(id => !after.assigneeIds.includes(id)) ?? [];
  if (org.settings.techniciansTakeWork && before && isOnOffer(before) && !isOnOffer(after)) {
    losers.push(TAKERS);
  }
  await appendToLog(
    org,
    'orders',
    ['', ...losers].map(lostBy => ({id: after.id, lostBy})),
  );
}
