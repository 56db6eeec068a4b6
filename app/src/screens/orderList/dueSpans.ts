import {type DaySpan, daysBefore} from '@/format/dates';

/** Monday to Sunday. */
export function weekOf(day: string): DaySpan {
  const from = daysBefore(day, (new Date(day).getUTCDay() + 6) % 7);
  return {from, to: daysBefore(from, -6)};
}

export const dueSpans = (today: string): Record<string, DaySpan> => ({
  Today: {from: today, to: today},
  'This week': weekOf(today),
  'Next week': weekOf(daysBefore(today, -7)),
  'Next 30 days': {from: today, to: daysBefore(today, -29)},
});
