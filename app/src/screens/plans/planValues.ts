import {
  DEFAULT_LEAD_DAYS,
  type Plan,
  type PlanBatchInput,
  planInput,
  type Priority,
} from '@mmt/domain';
import type {Form} from '@/components/plant/useForm';
import {fieldText, typedValue} from '@/format/numbers';

/** A plan as its form holds it. Every kind of interval is kept, so switching loses nothing. */
export interface PlanValues {
  assetIds: string[];
  title: string;
  /** One item on each line. */
  checklist: string;
  basis: 'days' | 'months' | 'hours';
  intervalDays: string;
  intervalMonths: string;
  /** Null while it follows the interval, which it does in a new plan until it is set by hand. */
  nextDueAt: string | null;
  leadDays: string;
  intervalHours: string;
  nextDueHours: string;
  technicianId: string;
  priority: Priority;
}

export interface PlanFieldsProps {
  form: Form<PlanValues>;
  /** The plan is a new one. */
  fresh: boolean;
}

const USUAL = {intervalDays: 30, intervalMonths: 1, hourOfDay: 8};

export function nextDueOf(values: PlanValues): string {
  if (values.nextDueAt !== null) {
    return values.nextDueAt;
  }
  const field = values.basis === 'months' ? 'intervalMonths' : 'intervalDays';
  const count = planInput.shape[field].safeParse(typedValue(values[field])).data ?? USUAL[field];
  const due = new Date();
  const day = due.getDate();
  if (values.basis === 'months') {
    due.setMonth(due.getMonth() + count + 1, 0);
    due.setDate(Math.min(day, due.getDate()));
  } else {
    due.setDate(day + count);
  }
  due.setHours(USUAL.hourOfDay, 0, 0, 0);
  return due.toISOString();
}

export const planValuesOf = (plan: Partial<Plan>): PlanValues => ({
  assetIds: plan.assetId ? [plan.assetId] : [],
  title: plan.title ?? '',
  checklist: plan.checklist?.join('\n') ?? '',
  basis: plan.intervalHours ? 'hours' : plan.intervalMonths ? 'months' : 'days',
  intervalDays: fieldText(plan.intervalDays ?? USUAL.intervalDays),
  intervalMonths: fieldText(plan.intervalMonths ?? USUAL.intervalMonths),
  nextDueAt: plan.nextDueAt ?? null,
  leadDays: fieldText(plan.leadDays ?? DEFAULT_LEAD_DAYS),
  intervalHours: fieldText(plan.intervalHours),
  nextDueHours: fieldText(plan.nextDueHours),
  technicianId: plan.technicianId ?? '',
  priority: plan.priority ?? 'medium',
});

/** The schema lets any kind of interval be absent, but the chosen kind must be filled in. */
const needed = (text: string): number => typedValue(text) ?? NaN;

export function planInputOf(values: PlanValues): PlanBatchInput {
  const {basis, assetIds} = values;
  const metered = basis === 'hours';
  return {
    assetIds,
    title: values.title,
    checklist: values.checklist.split('\n').flatMap(line => line.trim() || []),
    intervalDays: basis === 'days' ? needed(values.intervalDays) : null,
    intervalMonths: basis === 'months' ? needed(values.intervalMonths) : null,
    nextDueAt: metered ? null : nextDueOf(values),
    leadDays: metered ? undefined : needed(values.leadDays),
    intervalHours: metered ? needed(values.intervalHours) : null,
    nextDueHours: metered && assetIds.length < 2 ? needed(values.nextDueHours) : null,
    technicianId: values.technicianId || null,
    priority: values.priority,
  };
}
