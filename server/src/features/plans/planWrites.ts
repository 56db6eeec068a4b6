import {randomUUID} from 'node:crypto';
import {
  canTakeWork,
  type Plan,
  type PlanInput,
  type PlanPatch,
  scheduleFaults,
  unmet,
} from '@mmt/domain';
import {peopleById} from '../../db/people';
import type {PlantWrite} from '../../db/plant';
import {badInput} from '../../http/problems';
import {loadAsset} from '../assets/assetRows';
import {toMember} from '../people/members';
import {loadPlan, savePlan} from './planRows';

const DEFAULT_LEAD_DAYS = 3;
const NO_DAYS = {intervalDays: null, nextDueAt: null};
const NO_HOURS = {intervalHours: null, nextDueHours: null};

async function saveChecked(plant: PlantWrite, before: Plan | null, plan: Plan): Promise<Plan> {
  const faults = scheduleFaults(plan);
  if (Object.keys(faults).length > 0) {
    throw badInput(faults);
  }
  if (plan.assetId !== before?.assetId) {
    const asset = await loadAsset(plant, plan.assetId);
    if (asset.status === 'archived') {
      throw unmet('assetId', `${asset.name} is archived and takes no new plans.`);
    }
  }
  if (plan.technicianId && plan.technicianId !== before?.technicianId) {
    const person = (await peopleById(plant, [plan.technicianId])).get(plan.technicianId);
    if (!person || !canTakeWork(toMember(person))) {
      throw unmet('technicianId', 'Choose an active technician of your organization.');
    }
  }
  return savePlan(plant, {...plan, ...(plan.intervalDays === null ? NO_DAYS : NO_HOURS)});
}

export const createPlan = (
  plant: PlantWrite,
  createdById: string,
  input: PlanInput,
): Promise<Plan> =>
  saveChecked(plant, null, {
    id: randomUUID(),
    orgId: plant.orgId,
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
export async function changePlan(plant: PlantWrite, id: string, patch: PlanPatch): Promise<Plan> {
  const before = await loadPlan(plant, id);
  return saveChecked(plant, before, {
    ...before,
    ...(patch.intervalDays ? NO_HOURS : {}),
    ...(patch.intervalHours ? NO_DAYS : {}),
    ...patch,
  });
}
