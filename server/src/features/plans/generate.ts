import {
  ACTIVE_STATUSES,
  afterGenerating,
  afterReading,
  type Amendment,
  amendOrder,
  type Asset,
  canTakeWork,
  meterReached,
  notAllowed,
  occurrenceDue,
  type Order,
  type Plan,
  raiseOrder,
  type StoredPlan,
} from '@mmt/domain';
import {nextOrderNumber, type OrgWrite} from '@/db/orgContext';
import {loadAsset} from '@/features/assets/assetRows';
import {bareContext, contextFor} from '@/features/orders/orderWrites';
import {saveOrder} from '@/features/orders/saveOrder';
import {savePlan, toPlan} from './planRows';

/** Why a plan generates nothing at present, or null when it can. */
export async function reasonToSkip(
  {db}: OrgWrite,
  plan: Plan,
  asset: Asset,
): Promise<string | null> {
  if (!plan.active) {
    return 'This plan is switched off.';
  }
  if (asset.status === 'archived') {
    return `${asset.name} is archived.`;
  }
  const unfinished = await db
    .selectFrom('orders')
    .select('number')
    .where('planId', '=', plan.id)
    .where('status', 'in', ACTIVE_STATUSES)
    .limit(1)
    .executeTakeFirst();
  return unfinished ? `Order #${unfinished.number} from this plan is not finished yet.` : null;
}

/** Makes the plan's next order and advances it. `actorId` is null unless a manager asked. */
export async function generateOrder(
  org: OrgWrite,
  plan: StoredPlan,
  actorId: string | null,
): Promise<Order> {
  const {now, timeZone} = org;
  const asset = await loadAsset(org, plan.assetId);
  const reason = await reasonToSkip(org, plan, asset);
  if (reason) {
    throw notAllowed(reason);
  }
  // The plan acts with the authority of the manager who made it, whatever became of them.
  const base = bareContext({id: plan.createdById, role: 'manager', settings: org.settings}, now);
  let order = raiseOrder(
    {assetId: asset.id, title: plan.title, category: 'other', machineDown: false},
    asset,
    await nextOrderNumber(org),
    base,
    {
      source: 'preventive',
      planId: plan.id,
      priority: plan.priority,
      dueAt: occurrenceDue(plan, now),
      checklist: plan.checklist.map(text => ({text, done: false})),
    },
  );
  if (plan.technicianId) {
    const assign: Amendment = {
      type: 'status',
      body: {to: 'assigned', assigneeIds: [plan.technicianId]},
    };
    const context = await contextFor(org, base, order, assign);
    const technician = context.user(plan.technicianId);
    if (technician && 'role' in technician && canTakeWork(technician)) {
      order = amendOrder(order, assign, context);
    }
  }
  await savePlan(org, afterGenerating(plan, asset.meterHours, now, timeZone));
  return saveOrder(org, null, order, actorId);
}

/** Brings a machine's plans into line with its new reading, which may be a correction. */
export async function generateMeterPlans(org: OrgWrite, asset: Asset): Promise<void> {
  const rows = await org.db
    .selectFrom('plans')
    .selectAll()
    .where('assetId', '=', asset.id)
    .execute();
  for (const before of rows.map(toPlan)) {
    const plan = afterReading(before, asset.meterHours);
    if (plan !== before) {
      await savePlan(org, plan);
    }
    if (meterReached(plan, asset.meterHours) && !(await reasonToSkip(org, plan, asset))) {
      await generateOrder(org, plan, null);
    }
  }
}
