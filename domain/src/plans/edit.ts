import type {StoredPlan} from './advance';
import {INTERVAL_FIELDS} from './schedule';
import type {Plan, PlanInput, PlanPatch} from './schemas';

export const DEFAULT_LEAD_DAYS = 3;

const NO_INTERVAL = {intervalDays: null, intervalMonths: null, intervalHours: null};
const NO_READINGS = {unservedHours: null, orderedHours: null};

const withOneDuePoint = (plan: StoredPlan): StoredPlan =>
  plan.intervalHours === null ? {...plan, nextDueHours: null} : {...plan, nextDueAt: null};

export const planFromInput = (
  input: PlanInput,
  identity: Pick<Plan, 'id' | 'orgId' | 'createdById'>,
): StoredPlan =>
  withOneDuePoint({
    ...NO_INTERVAL,
    nextDueAt: null,
    nextDueHours: null,
    technicianId: null,
    leadDays: DEFAULT_LEAD_DAYS,
    active: true,
    ...input,
    ...identity,
    ...NO_READINGS,
    dayOfMonth: null,
    lastGeneratedAt: null,
    skipped: 0,
    skippedAt: null,
  });

/** An interval of another kind switches the plan to it. A due point set by hand starts afresh. */
export function patchedPlan(before: StoredPlan, patch: PlanPatch): StoredPlan {
  const switches = INTERVAL_FIELDS.some(field => patch[field]);
  const plan = withOneDuePoint({...before, ...(switches && NO_INTERVAL), ...patch});
  const changes = (...fields: (keyof Plan)[]): boolean =>
    fields.some(field => plan[field] !== before[field]);
  return {
    ...plan,
    ...(changes('nextDueAt', 'intervalDays') && {dayOfMonth: null}),
    ...(changes('nextDueHours', 'intervalHours', 'assetId') && NO_READINGS),
  };
}
