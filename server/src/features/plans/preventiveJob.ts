import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY_MS, LIMITS, planIsDue} from '@mmt/domain';
import type {FastifyBaseLogger} from 'fastify';
import {type Backend, type OrgWrite, writeOrg} from '@/db/orgContext';
import {loadAsset} from '@/features/assets/assetRows';
import {generateOrder, reasonToSkip} from './generate';
import {loadPlan} from './planRows';

/** Judged inside the organization's turn, so a second run or process finds nothing left to do. */
async function generateIfDue(org: OrgWrite, planId: string): Promise<void> {
  const plan = await loadPlan(org, planId);
  const asset = await loadAsset(org, plan.assetId);
  if (
    planIsDue(plan, asset.meterHours, org.now, org.timeZone) &&
    !(await reasonToSkip(org, plan, asset))
  ) {
    await generateOrder(org, plan, null);
  }
}

/** Each plan gets its own transaction, so that a broken one does not stop the rest. */
export async function runPreventiveJob(backend: Backend, log: FastifyBaseLogger): Promise<void> {
  const horizon = new Date(backend.clock().getTime() + (LIMITS.leadDays + 1) * DAY_MS);
  const candidates = await backend.engine.db
    .selectFrom('plans')
    .select(['orgId', 'id'])
    .where('active', '=', 1)
    .where(eb => eb.or([eb('nextDueAt', 'is', null), eb('nextDueAt', '<=', horizon.toISOString())]))
    .orderBy('sortKey')
    .execute();
  for (const {orgId, id} of candidates) {
    try {
      await writeOrg(backend, orgId, org => generateIfDue(org, id));
    } catch (error) {
      log.error({err: error, planId: id}, 'A preventive plan could not be generated');
    }
    await letOthersRun();
  }
}
