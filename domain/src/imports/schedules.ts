import {DAY_MS} from '../calendar';
import {unmet} from '../errors';
import {searchWords} from '../lists/words';
import {quoted} from './cells';
import type {FieldValues} from './fields';
import type {Interval} from './intervals';
import {dictionary} from './words';

export interface Schedule {
  interval: Interval | undefined;
  nextDueAt?: string;
  /** The coming day that the row names, for a plan that has no due date yet. */
  firstDay?: string;
}

const weekdayNamed = dictionary([
  [0, 'Sunday, Sun, Sonntag, domingo, dimanche'],
  [1, 'Monday, Mon, Montag, lunes, lundi'],
  [2, 'Tuesday, Tue, Tues, Dienstag, martes, mardi'],
  [3, 'Wednesday, Wed, Mittwoch, miércoles, mercredi'],
  [4, 'Thursday, Thu, Thur, Thurs, Donnerstag, jueves, jeudi'],
  [5, 'Friday, Fri, Freitag, viernes, vendredi'],
  [6, 'Saturday, Sat, Samstag, sábado, samedi'],
]);

const DAYS_OF_WEEK = /^[^|]+\|\d*\|?(.*)$/;
const DAYS_OF_MONTH = /^monthly\w*\|\d*\|([\d,; ]+)$/i;

/** From one 31st to the next. */
const LONGEST_WAIT_DAYS = 62;

/** The first such weekday or day of the month from `start` on, at the same time of day. */
function firstOf(day: string, start: string): string | undefined {
  const weekday = weekdayNamed(day);
  for (let wait = 0; wait < LONGEST_WAIT_DAYS; wait++) {
    const date = new Date(Date.parse(start.slice(0, 10)) + wait * DAY_MS);
    if (date.getUTCDay() === weekday || date.getUTCDate() === Number(day)) {
      return date.toISOString().slice(0, 10) + start.slice(10);
    }
  }
  return undefined;
}

/**
 * Fits an interval to the days that its row names. MaintainX writes them after the interval, as in
 * "Weekly|1|Monday", beside a due date. Atlas CMMS has a column of weekdays, beside a start.
 */
export function scheduleOf(
  interval: Interval | undefined,
  {interval: recurrence = '', weekdays, nextDueAt}: FieldValues<'plans'>,
  today: string,
): Schedule {
  const every = interval?.intervalDays;
  const column = every ? weekdays : undefined;
  const text = column ?? (every ? DAYS_OF_WEEK : DAYS_OF_MONTH).exec(recurrence)?.[1] ?? '';
  const [day, ...others] = new Set(searchWords(text));
  if (!day) {
    return {interval};
  }
  if (others.length === 6 && (every === 1 || every === 7)) {
    return {interval: {intervalDays: 1}};
  }
  if (others.length > 0 || (every && (every % 7 > 0 || weekdayNamed(day) === undefined))) {
    throw unmet(
      column ? 'weekdays' : 'interval',
      `A plan falls on one day of the week or month, not on ${quoted(text)}. Give each day a row with a title of its own, or write only the interval.`,
    );
  }
  return {
    interval,
    nextDueAt: column && nextDueAt ? firstOf(day, nextDueAt) : nextDueAt,
    firstDay: firstOf(day, today),
  };
}
