import {TZDate} from '@date-fns/tz';
import Big from 'big.js';
import {dayIn} from '../calendar';
import {suggestedDue} from '../lifecycle';
import type {Plan} from './schemas';

export type Schedule = Pick<Plan, 'intervalDays' | 'nextDueAt' | 'intervalHours' | 'nextDueHours'>;

/** The same time on the zone's clocks, so many days later. */
export function addDaysIn(instant: string, days: number, timeZone: string): string {
  const local = new TZDate(Date.parse(instant), timeZone);
  local.setDate(local.getDate() + days);
  return new Date(local.getTime()).toISOString();
}

/** What keeps these four fields from being a schedule, as a message for each field. */
export function scheduleFaults(plan: Schedule): Record<string, string> {
  const byDays = plan.intervalDays !== null;
  if (byDays === (plan.intervalHours !== null)) {
    return {intervalDays: 'Give an interval either in days or in meter hours.'};
  }
  if (byDays) {
    return plan.nextDueAt === null ? {nextDueAt: 'Give the next due date.'} : {};
  }
  return plan.nextDueHours === null ? {nextDueHours: 'Give the reading at which it is due.'} : {};
}

export const meterReached = (plan: Schedule, meterHours: number | null): boolean =>
  plan.nextDueHours !== null && meterHours !== null && meterHours >= plan.nextDueHours;

/** Whether the preventive job generates this plan now. It does so at most once a day. */
export function planIsDue(
  plan: Plan,
  meterHours: number | null,
  now: string,
  timeZone: string,
): boolean {
  const ranToday =
    plan.lastGeneratedAt !== null && dayIn(plan.lastGeneratedAt, timeZone) === dayIn(now, timeZone);
  const reached = plan.nextDueAt
    ? now >= addDaysIn(plan.nextDueAt, -plan.leadDays, timeZone)
    : meterReached(plan, meterHours);
  return plan.active && reached && !ranToday;
}

export const occurrenceDue = (plan: Plan, now: string): string =>
  plan.nextDueAt ?? suggestedDue(plan.priority, now);

/** One interval on from the previous due point, whenever the work gets done. */
export function advanceSchedule<T extends Schedule>(plan: T, timeZone: string): T {
  const {nextDueAt, intervalDays, nextDueHours, intervalHours} = plan;
  return nextDueAt !== null && intervalDays !== null
    ? {...plan, nextDueAt: addDaysIn(nextDueAt, intervalDays, timeZone)}
    : {...plan, nextDueHours: new Big(nextDueHours ?? 0).plus(intervalHours ?? 0).toNumber()};
}
