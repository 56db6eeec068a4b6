import {setImmediate as letOthersRun} from 'node:timers/promises';
import {DAY_MS, LIMITS, planIsDue} from '@mmt/domain';
import type {FastifyBaseLogger} from 'fastify';
import {type Backend, type PlantWrite, writePlant} from '../../db/plant';
import {loadAsset} from '../assets/assetRows';
import {generateOrder, reasonToSkip} from './generate';
import {loadPlan} from './planRows';

/** Judged inside the organization's turn, so a second run or process finds nothing left to do. */
async function generateIfDue(plant: PlantWrite, planId: string): Promise<void> {
  const plan = await loadPlan(plant, planId);
  const asset = await loadAsset(plant, plan.assetId);
  if (
    planIsDue(plan, asset.meterHours, plant.now, plant.timeZone) &&
    !(await reasonToSkip(plant, plan, asset))
  ) {
    await generateOrder(plant, plan, null);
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
      await writePlant(backend, orgId, plant => generateIfDue(plant, id));
    } catch (error) {
      log.error({err: error, planId: id}, 'A preventive plan could not be generated');
    }
    await letOthersRun();
  }
}
