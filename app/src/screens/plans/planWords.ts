import {generatedToday, leadStart, type Plan} from '@mmt/domain';
import type {ShownPlan} from '@/data/planHooks';
import {clockText, dateText} from '@/format/dates';
import {meterText} from '@/format/numbers';
import {counted} from '@/format/words';

export function intervalText({intervalDays, intervalMonths, intervalHours}: Plan): string {
  const [count, unit] = intervalDays ? [intervalDays, 'day'] : [intervalMonths, 'month'];
  if (count === null) {
    return `Every ${meterText(intervalHours)}`;
  }
  return `Every ${count === 1 ? unit : counted(count, unit)}`;
}

export const nextDueText = ({nextDueAt, nextDueHours}: Plan): string =>
  nextDueAt ? dateText(nextDueAt) : `At ${meterText(nextDueHours)}`;

/** When an active plan with no unfinished order raises its next one. The server looks every hour. */
export function nextOrderText(plan: ShownPlan, now: string, timeZone: string): string {
  const start = leadStart(plan, timeZone);
  if (start && start > now) {
    return `${dateText(start)}, from ${clockText(start)}`;
  }
  if (!start && plan.state !== 'due') {
    return 'When the meter gets there';
  }
  return generatedToday(plan, now, timeZone) ? 'Tomorrow' : 'Within the hour';
}

export const skippedText = ({skipped, skippedAt, nextDueAt}: Plan): string | null =>
  skippedAt &&
  `Skipped ${counted(skipped, nextDueAt ? 'due date' : 'due reading')} that had passed when its order ended on ${dateText(skippedAt)}.`;
