import {dayIn, type DayRange, monthEnd, monthStart} from '@mmt/domain';
import type {ReportContext} from './scope';

/** A month's period is marked, so that the months sort apart from the days. */
const monthPeriod = (day: string): string => `M${day.slice(0, 7)}`;

/** The periods that hold a day. */
export const periodsOf = (day: string): string[] => [day, monthPeriod(day)];

export const monthOfPeriod = (period: string): string => period.replace('M', '').slice(0, 7);

/**
 * A range as runs of periods: its whole months, and the days before and after them. Days to come
 * hold nothing, so a range that reaches today has all of its last month.
 */
export function periodRuns({from, to}: DayRange, {now, timeZone}: ReportContext): DayRange[] {
  const first = from === monthStart(from) ? from : monthStart(from, 1);
  const last = to === monthEnd(to) || to >= dayIn(now, timeZone) ? monthEnd(to) : monthEnd(to, -1);
  if (first > last) {
    return [{from, to}];
  }
  return [
    {from, to: monthEnd(first, -1)},
    {from: monthPeriod(first), to: monthPeriod(last)},
    {from: monthStart(last, 1), to},
  ].filter(run => run.from <= run.to);
}
