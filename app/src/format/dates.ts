import {minutesBetween} from '@mmt/domain';

type Instant = string | number | Date;

const formatter = (options: Intl.DateTimeFormatOptions): ((at: Instant) => string) => {
  let format: Intl.DateTimeFormat | undefined;
  return at => (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(at));
};

export const clockText = formatter({hour: '2-digit', minute: '2-digit'});
export const dateText = formatter({day: 'numeric', month: 'short', year: 'numeric'});
export const monthText = formatter({month: 'short', year: 'numeric'});
const shortDateText = formatter({day: 'numeric', month: 'short'});

export const dateTimeText = (at: Instant): string => `${shortDateText(at)}, ${clockText(at)}`;

const two = (part: number): string => String(part).padStart(2, '0');

/** The device's calendar day as YYYY-MM-DD. */
export const dayOf = (date: Date): string =>
  `${String(date.getFullYear()).padStart(4, '0')}-${two(date.getMonth() + 1)}-${two(date.getDate())}`;

/** Noon on a YYYY-MM-DD day, which no change of the clocks moves to another day. */
export const noonOn = (day: string): Date => new Date(`${day}T12:00:00`);

/** "10:40" today, "3 Mar, 10:40" this year, and with the year otherwise. */
export function whenText(at: Instant, now: Instant = Date.now()): string {
  const [then, today] = [dayOf(new Date(at)), dayOf(new Date(now))];
  if (then === today) {
    return clockText(at);
  }
  return then.slice(0, 4) === today.slice(0, 4)
    ? dateTimeText(at)
    : `${dateText(at)}, ${clockText(at)}`;
}

/** The largest unit of the time since: "5 min", "3 h", "12 d". */
export function ageText(since: string, now: string): string {
  const minutes = minutesBetween(since, now);
  if (minutes < 60) {
    return minutes === 0 ? '< 1 min' : `${minutes} min`;
  }
  return minutes < 1440 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / 1440)} d`;
}

/** A running timer, as "1:35:07". */
export function stopwatchText(since: string, now: string): string {
  const seconds = Math.max(0, Math.floor((Date.parse(now) - Date.parse(since)) / 1000));
  return `${Math.floor(seconds / 3600)}:${two(Math.floor(seconds / 60) % 60)}:${two(seconds % 60)}`;
}

/** Days as YYYY-MM-DD, both included. Either end may be open. */
export interface DaySpan {
  from?: string;
  to?: string;
}

export function spanText({from, to}: DaySpan): string | undefined {
  const [first, last] = [from, to].map(day => day && dateText(noonOn(day)));
  if (first && last) {
    return first === last ? first : `${first} – ${last}`;
  }
  return first ? `From ${first}` : last && `Until ${last}`;
}
