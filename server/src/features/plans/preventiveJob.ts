import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY_MS, LIMITS, planIsDue} from '@mmt/domain';
import type {FastifyBaseLogger} from 'fastify';
import {type Backend, type OrgWrite, writeOrg} from '@/db/orgContext';
import {loadAsset} from '@/features/assets/assetRows';
import {generateOrder, reasonToSkip} from './generate';
import {findPlan} from './planRows';

/** Judged inside the organization's turn, so a second run or process finds nothing left to do. */
async function generateIfDue(org: OrgWrite, planId: string): Promise<void> {
  const plan = await findPlan(org, planId);
  if (!plan) {
    return;
  }
  const asset = await loadAsset(org, plan.assetId);
  if (
    planIsDue(plan, asset.meterHours, org.now, org.timeZone) &&
    !(await reasonToSkip(org, plan, asset))
  ) {
    await generateOrder(org, plan, null);
  }
}

/**
 * Each plan gets its own transaction, so that other calls are served in between, and a broken plan
 * does not stop the rest.
 */
export async function runPreventiveJob(
  backend: Backend,
  log: FastifyBaseLogger,
  stopping?: AbortSignal,
): Promise<void> {
  const now = backend.clock();
  const horizon = new Date(now.getTime() + (LIMITS.leadDays + 1) * DAY_MS).toISOString();
  const candidates = await backend.engine.db
    .selectFrom('plans')
    .innerJoin('organizations', 'organizations.orgId', 'plans.orgId')
    .innerJoin('assets', join =>
      join.onRef('assets.orgId', '=', 'plans.orgId').onRef('assets.id', '=', 'plans.assetId'),
    )
    .select(['plans.orgId', 'plans.id', 'timeZone', 'meterHours'])
    .select(['nextDueAt', 'nextDueHours', 'leadDays', 'lastGeneratedAt'])
    .where('plans.active', '=', 1)
    .where(eb => eb('nextDueAt', 'is', null).or('nextDueAt', '<=', horizon))
    .orderBy('plans.sortKey')
    .execute();
  for (const {orgId, id, meterHours, timeZone, ...timing} of candidates) {
    if (stopping?.aborted) {
      return;
    }
    try {
      if (planIsDue(timing, meterHours, now.toISOString(), timeZone)) {
        await writeOrg(backend, orgId, org => generateIfDue(org, id));
      }
    } catch (error) {
      log.error({err: error, planId: id}, 'A preventive plan could not be generated');
    }
    await letOthersRun();
  }
}
