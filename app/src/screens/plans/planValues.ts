import {DAY_MS, type Plan, type PlanInput, planInput, type Priority} from '@mmt/domain';
import {fieldText, typedValue} from '@/format/numbers';

/** A plan as its form holds it. Both kinds of interval are kept, so switching loses nothing. */
export interface PlanValues {
  assetId: string;
  title: string;
  /** One item on each line. */
  checklist: string;
  basis: 'days' | 'hours';
  intervalDays: string;
  /** Null while it follows the interval, which it does in a new plan until it is set by hand. */
  nextDueAt: string | null;
  leadDays: string;
  intervalHours: string;
  nextDueHours: string;
  technicianId: string;
  priority: Priority;
}

const USUAL = {intervalDays: 30, leadDays: 3, hourOfDay: 8};

export function nextDueOf({nextDueAt, intervalDays}: PlanValues): string {
  if (nextDueAt !== null) {
    return nextDueAt;
  }
  const days = planInput.shape.intervalDays.safeParse(typedValue(intervalDays)).data;
  const due = new Date(Date.now() + (days ?? USUAL.intervalDays) * DAY_MS);
  due.setHours(USUAL.hourOfDay, 0, 0, 0);
  return due.toISOString();
}

export const planValuesOf = (plan: Partial<Plan>): PlanValues => ({
  assetId: plan.assetId ?? '',
  title: plan.title ?? '',
  checklist: plan.checklist?.join('\n') ?? '',
  basis: plan.intervalHours ? 'hours' : 'days',
  intervalDays: fieldText(plan.intervalDays ?? USUAL.intervalDays),
  nextDueAt: plan.nextDueAt ?? null,
  leadDays: fieldText(plan.leadDays ?? USUAL.leadDays),
  intervalHours: fieldText(plan.intervalHours),
  nextDueHours: fieldText(plan.nextDueHours),
  technicianId: plan.technicianId ?? '',
  priority: plan.priority ?? 'medium',
});

/** The schema lets either kind of interval be absent, but the chosen kind must be filled in. */
const needed = (text: string): number => typedValue(text) ?? NaN;

export function planInputOf(values: PlanValues): PlanInput {
  const byDays = values.basis === 'days';
  return {
    assetId: values.assetId,
    title: values.title,
    checklist: values.checklist.split('\n').flatMap(line => line.trim() || []),
    intervalDays: byDays ? needed(values.intervalDays) : null,
    nextDueAt: byDays ? nextDueOf(values) : null,
    leadDays: byDays ? needed(values.leadDays) : undefined,
    intervalHours: byDays ? null : needed(values.intervalHours),
    nextDueHours: byDays ? null : needed(values.nextDueHours),
    technicianId: values.technicianId || null,
    priority: values.priority,
  };
}
