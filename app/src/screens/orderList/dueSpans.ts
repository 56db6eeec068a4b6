import {dayPlus} from '@mmt/domain';
import type {DaySpan} from '@/format/dates';

/** Monday to Sunday. */
export function weekOf(day: string): DaySpan {
  const from = dayPlus(day, -((new Date(day).getUTCDay() + 6) % 7));
  return {from, to: dayPlus(from, 6)};
}

export const dueSpans = (today: string): Record<string, DaySpan> => ({
  Today: {from: today, to: today},
  'This week': weekOf(today),
  'Next week': weekOf(dayPlus(today, 7)),
  'Next 30 days': {from: today, to: dayPlus(today, 29)},
});
