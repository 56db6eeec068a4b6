import {randomUUID} from 'node:crypto';
import {
  canTakeWork,
  type Plan,
  type PlanInput,
  type PlanPatch,
  scheduleFaults,
  unmet,
} from '@mmt/domain';
import {usersById} from '@/db/users';
import type {OrgWrite} from '@/db/orgContext';
import {badInput} from '@/http/errorHandler';
import {loadAsset} from '@/features/assets/assetRows';
import {toUser} from '@/features/users/userRows';
import {loadPlan, savePlan} from './planRows';

const DEFAULT_LEAD_DAYS = 3;
const NO_DAYS = {intervalDays: null, nextDueAt: null};
const NO_HOURS = {intervalHours: null, nextDueHours: null};

async function saveChecked(org: OrgWrite, before: Plan | null, plan: Plan): Promise<Plan> {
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
    const person = (await usersById(org, [plan.technicianId])).get(plan.technicianId);
    if (!person || !canTakeWork(toUser(person))) {
      throw unmet('technicianId', 'Choose an active technician of your organization.');
    }
  }
  return savePlan(org, {...plan, ...(plan.intervalDays === null ? NO_DAYS : NO_HOURS)});
}

export const createPlan = (org: OrgWrite, createdById: string, input: PlanInput): Promise<Plan> =>
  saveChecked(org, null, {
    id: randomUUID(),
    orgId: org.orgId,
    ...NO_DAYS,
    ...NO_HOURS,
    technicianId: null,
    leadDays: DEFAULT_LEAD_DAYS,
    active: true,
    ...input,
    lastGeneratedAt: null,
    createdById,
  });

/** Giving an interval of the other kind switches the plan to it. */
export async function changePlan(org: OrgWrite, id: string, patch: PlanPatch): Promise<Plan> {
  const before = await loadPlan(org, id);
  return saveChecked(org, before, {
    ...before,
    ...(patch.intervalDays ? NO_HOURS : {}),
    ...(patch.intervalHours ? NO_DAYS : {}),
    ...patch,
  });
}
