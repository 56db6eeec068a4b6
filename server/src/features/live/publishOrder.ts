import type {Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';

/** Lets the devices of those who may see an order, or could until now, know of its change. */
export async function publishOrder(
  org: OrgWrite,
  before: Order | null,
  after: Order,
): Promise<void> {
  const formerAssigneeIds = before?.assigneeIds.filter(id => !after.assigneeIds.includes(id)) ?? [];
  org.signals.push({kind: 'order', orgId: org.orgId, id: after.id, formerAssigneeIds});
}
