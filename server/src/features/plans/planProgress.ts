import {isDeepStrictEqual} from 'node:util';
import {afterOrderEnds, isActive, type Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {loadAsset} from '@/features/assets/assetRows';
import {findPlan, savePlan} from './planRows';

/** Moves a plan on when a stored change resolves or cancels its order. */
export async function updatePlan(org: OrgWrite, before: Order | null, after: Order): Promise<void> {
  const ends = before !== null && isActive(before.status) && !isActive(after.status);
  const plan = ends && after.planId ? await findPlan(org, after.planId) : undefined;
  if (!plan) {
    return;
  }
  const {meterHours} = await loadAsset(org, plan.assetId);
  const ending = {done: after.status === 'resolved', at: after.statusAt};
  const moved = afterOrderEnds(plan, ending, meterHours, org.timeZone);
  if (!isDeepStrictEqual(moved, plan)) {
    await savePlan(org, moved);
  }
}
