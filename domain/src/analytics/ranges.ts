import {DAY_MS, dayPlus} from '../calendar';

/** Calendar days as YYYY-MM-DD, both included. */
export interface DayRange {
  from: string;
  to: string;
}

/** The first day of the month that lies so many months after that of `day`. */
export function monthStart(day: string, months = 0): string {
  const month = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1 + months;
  return `${Math.floor(month / 12)}-${`${(month % 12) + 1}`.padStart(2, '0')}-01`;
}

export const monthEnd = (day: string, months = 0): string =>
  dayPlus(monthStart(day, months + 1), -1);

/** This month and the eleven before it. */
export const lastTwelveMonths = (today: string): DayRange => ({
  from: monthStart(today, -11),
  to: today,
});

/** Each month that the days `from` to `to` touch, with its first and last day among them. */
export function monthsOf(from: string, to: string): (DayRange & {month: string})[] {
  const months = [];
  for (let first = from; first <= to; first = monthStart(first, 1)) {
    const last = monthEnd(first);
    months.push({month: first.slice(0, 7), from: first, to: last < to ? last : to});
  }
  return months;
}

/**
 * What a range is compared with. One that starts on a first gets the same days of as many months
 * before, and any other gets as many days before.
 */
export function periodBefore({from, to}: DayRange): DayRange {
  if (from !== monthStart(from)) {
    const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
    return {from: dayPlus(from, -days), to: dayPlus(from, -1)};
  }
  const months = monthsOf(from, to).length;
  const last = monthEnd(to, -months);
  const sameDay = last.slice(0, 8) + to.slice(8);
  return {
    from: monthStart(from, -months),
    to: to < monthEnd(to) && sameDay < last ? sameDay : last,
  };
}
