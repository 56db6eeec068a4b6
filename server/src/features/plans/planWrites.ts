import {randomUUID} from 'node:crypto';
import {
  canTakeWork,
  firstDueHours,
  patchedPlan,
  type Plan,
  type PlanBatch,
  type PlanBatchInput,
  planFromInput,
  type PlanInput,
  type PlanPatch,
  scheduleFaults,
  type StoredPlan,
  unmet,
} from '@mmt/domain';
import {findUser} from '@/db/users';
import type {OrgWrite} from '@/db/orgContext';
import {badInput} from '@/http/errorHandler';
import {loadAsset} from '@/features/assets/assetRows';
import {toUser} from '@/features/users/userRows';
import {loadPlan, savePlan} from './planRows';

async function saveChecked(org: OrgWrite, before: Plan | null, plan: StoredPlan): Promise<Plan> {
  const faults = scheduleFaults(plan);
  if (Object.keys(faults).length > 0) {
    throw badInput(faults);
  }
  if (plan.assetId !== before?.assetId) {
    const asset = await loadAsset(org, plan.assetId);
    if (asset.status === 'archived') {
      throw unmet('assetId', `${asset.name} is archived and takes no new plans.`);
    }
  }
  if (plan.technicianId && plan.technicianId !== before?.technicianId) {
    const user = await findUser(org, plan.technicianId);
    if (!user || !canTakeWork(toUser(user))) {
      throw unmet('technicianId', 'Choose an active technician of your organization.');
    }
  }
  return savePlan(org, plan);
}

export const createPlan = (org: OrgWrite, createdById: string, input: PlanInput): Promise<Plan> =>
  saveChecked(org, null, planFromInput(input, {id: randomUUID(), orgId: org.orgId, createdById}));

export async function createPlans(
  org: OrgWrite,
  createdById: string,
  {assetIds, ...input}: PlanBatchInput,
): Promise<PlanBatch> {
  const namesakes = await org.db
    .selectFrom('plans')
    .select('assetId')
    .where('assetId', 'in', assetIds)
    .where('title', '=', input.title)
    .execute();
  const planned = new Set(namesakes.map(plan => plan.assetId));
  const unplanned = [...new Set(assetIds)].filter(id => !planned.has(id));
  for (const assetId of unplanned) {
    const {meterHours} = await loadAsset(org, assetId);
    const nextDueHours = input.nextDueHours ?? firstDueHours(meterHours, input.intervalHours ?? 0);
    await createPlan(org, createdById, {...input, assetId, nextDueHours});
  }
  return {created: unplanned.length, existing: planned.size};
}

export async function changePlan(org: OrgWrite, id: string, patch: PlanPatch): Promise<Plan> {
  const before = await loadPlan(org, id);
  return saveChecked(org, before, patchedPlan(before, patch));
}
