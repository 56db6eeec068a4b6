import {TZDate} from '@date-fns/tz';
import Big from 'big.js';
import {DAY_MS} from '../calendar';
import {addDaysIn, meterReached} from './schedule';
import type {Plan} from './schemas';

/** A plan with what the server remembers of how it came to its next due point. */
export interface StoredPlan extends Plan {
  /** The day that a monthly plan goes back to after a month too short for it. */
  dayOfMonth: number | null;
  /** The lowest due point that the meter has passed without its work being done. */
  unservedHours: number | null;
  /** The due point for which a reading raised the order that is under way. */
  orderedHours: number | null;
}

const daysInMonth = (year: number, month: number): number =>
  new Date(Date.UTC(year, month + 1, 0)).getUTCDate();

function monthsOn(plan: StoredPlan, from: string, months: number, timeZone: string): StoredPlan {
  const local = new TZDate(Date.parse(from), timeZone);
  const [year, month, day] = [local.getFullYear(), local.getMonth(), local.getDate()];
  const dayOfMonth = day === daysInMonth(year, month) ? Math.max(day, plan.dayOfMonth ?? 0) : day;
  local.setFullYear(year, month + months, Math.min(dayOfMonth, daysInMonth(year, month + months)));
  return {...plan, dayOfMonth, nextDueAt: new Date(local.getTime()).toISOString()};
}

const hoursOn = ({intervalHours}: Plan, from: number | null, intervals: number): number =>
  new Big(intervalHours ?? 0)
    .times(intervals)
    .plus(from ?? 0)
    .toNumber();

function intervalsOn(plan: StoredPlan, intervals: number, timeZone: string): StoredPlan {
  const {nextDueAt, nextDueHours, intervalDays, intervalMonths} = plan;
  if (nextDueAt === null) {
    return {...plan, nextDueHours: hoursOn(plan, nextDueHours, intervals)};
  }
  return intervalMonths === null
    ? {...plan, nextDueAt: addDaysIn(nextDueAt, (intervalDays ?? 0) * intervals, timeZone)}
    : monthsOn(plan, nextDueAt, intervalMonths * intervals, timeZone);
}

/** How many due points, from the one at `from` on, a reading has reached. */
function pointsReached({intervalHours}: Plan, from: number, reading: number | null): number {
  const beyond = new Big(reading ?? -1).minus(from);
  return beyond.lt(0) ? 0 : Math.floor(beyond.div(intervalHours ?? 1).toNumber()) + 1;
}

function datesReached(plan: StoredPlan, from: string, at: string, timeZone: string): number {
  const longestInterval = (plan.intervalDays ?? 31 * (plan.intervalMonths ?? 1)) * DAY_MS;
  let count = Math.max(0, Math.floor((Date.parse(at) - Date.parse(from)) / longestInterval));
  while ((intervalsOn(plan, count, timeZone).nextDueAt as string) <= at) {
    count++;
  }
  return count;
}

/** Generating moves a plan one interval on from its due point, whenever the work gets done. */
export function afterGenerating(
  plan: StoredPlan,
  meterHours: number | null,
  now: string,
  timeZone: string,
): StoredPlan {
  const byReading = meterReached(plan, meterHours);
  return {
    ...intervalsOn(plan, 1, timeZone),
    lastGeneratedAt: now,
    orderedHours: byReading ? plan.nextDueHours : null,
    unservedHours: byReading ? (plan.unservedHours ?? plan.nextDueHours) : null,
  };
}

/** Work that was done counts for its due point, even if the reading behind it was wrong. */
const served = (plan: StoredPlan): StoredPlan => ({
  ...plan,
  nextDueHours:
    plan.orderedHours === null ? plan.nextDueHours : hoursOn(plan, plan.orderedHours, 1),
  unservedHours: null,
});

/** Once its order is resolved or cancelled, a plan skips the due points that have passed by then. */
export function afterOrderEnds(
  before: StoredPlan,
  {done, at}: {done: boolean; at: string},
  meterHours: number | null,
  timeZone: string,
): StoredPlan {
  const plan = {...(done ? served(before) : before), orderedHours: null};
  const skipped = plan.nextDueAt
    ? datesReached(plan, plan.nextDueAt, at, timeZone)
    : pointsReached(plan, plan.nextDueHours ?? 0, meterHours);
  if (skipped === 0) {
    return plan;
  }
  const unservedHours = plan.unservedHours ?? plan.nextDueHours;
  return {...intervalsOn(plan, skipped, timeZone), unservedHours, skipped, skippedAt: at};
}

/** A reading that is corrected downwards gives back the due points that the wrong one had passed. */
export function afterReading(plan: StoredPlan, meterHours: number | null): StoredPlan {
  const {unservedHours: from} = plan;
  if (from === null) {
    return plan;
  }
  const nextDueHours = hoursOn(plan, from, pointsReached(plan, from, meterHours));
  return nextDueHours < (plan.nextDueHours ?? 0)
    ? {...plan, nextDueHours, skipped: 0, skippedAt: null}
    : plan;
}
