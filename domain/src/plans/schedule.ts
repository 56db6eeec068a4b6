import {TZDate} from '@date-fns/tz';
import Big from 'big.js';
import {dayIn} from '../calendar';
import {suggestedDue} from '../lifecycle';
import type {Plan} from './schemas';

export const INTERVAL_FIELDS = ['intervalDays', 'intervalMonths', 'intervalHours'] as const;

export type Schedule = Pick<Plan, (typeof INTERVAL_FIELDS)[number] | 'nextDueAt' | 'nextDueHours'>;

/** The same time on the zone's clocks, so many days later. */
export function addDaysIn(instant: string, days: number, timeZone: string): string {
  const local = new TZDate(Date.parse(instant), timeZone);
  local.setDate(local.getDate() + days);
  return new Date(local.getTime()).toISOString();
}

/** What keeps these fields from being a schedule, as a message for each field. */
export function scheduleFaults(plan: Schedule): Record<string, string> {
  if (INTERVAL_FIELDS.filter(field => plan[field] !== null).length !== 1) {
    return {intervalDays: 'Give one interval: in days, in months or in meter hours.'};
  }
  if (plan.intervalHours === null) {
    return plan.nextDueAt === null ? {nextDueAt: 'Give the next due date.'} : {};
  }
  return plan.nextDueHours === null ? {nextDueHours: 'Give the reading at which it is due.'} : {};
}

/** Where a new meter plan starts unless someone says otherwise. */
export const firstDueHours = (meterHours: number | null, intervalHours: number): number =>
  new Big(meterHours ?? 0).plus(intervalHours).toNumber();

export const meterReached = (
  {nextDueHours}: Pick<Plan, 'nextDueHours'>,
  meterHours: number | null,
): boolean => nextDueHours !== null && meterHours !== null && meterHours >= nextDueHours;

type Timing = Pick<Plan, 'nextDueAt' | 'nextDueHours' | 'leadDays' | 'lastGeneratedAt'>;

/** When a plan that runs by the calendar enters its lead time. */
export const leadStart = ({nextDueAt, leadDays}: Timing, timeZone: string): string | null =>
  nextDueAt && addDaysIn(nextDueAt, -leadDays, timeZone);

export const generatedToday = ({lastGeneratedAt}: Timing, now: string, timeZone: string): boolean =>
  lastGeneratedAt !== null && dayIn(lastGeneratedAt, timeZone) === dayIn(now, timeZone);

/** Whether the preventive job generates an active plan now. It does so at most once a day. */
export function planIsDue(
  plan: Timing,
  meterHours: number | null,
  now: string,
  timeZone: string,
): boolean {
  const start = leadStart(plan, timeZone);
  const reached = start ? now >= start : meterReached(plan, meterHours);
  return reached && !generatedToday(plan, now, timeZone);
}

export const occurrenceDue = (plan: Plan, now: string): string =>
  plan.nextDueAt ?? suggestedDue(plan.priority, now);
