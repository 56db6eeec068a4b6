export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const timePlus = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();

/** The day, as YYYY-MM-DD, that lies so many days after `day`. */
export const dayPlus = (day: string, days: number): string =>
  timePlus(day, days * DAY_MS).slice(0, 10);

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone: name}).format(0);
    return true;
  } catch {
    return false;
  }
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * The calendar day, as YYYY-MM-DD, on which a time falls in a zone.
 * An old phone that lacks the zone uses its own.
 */
export function dayIn(instant: string, timeZone: string): string {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Whole minutes that really passed, whatever the clocks on the wall did. */
export const minutesBetween = (from: string, to: string): number =>
  Math.max(0, Math.floor((Date.parse(to) - Date.parse(from)) / MINUTE_MS));

/** What a timer offers to log: under a minute counts as one. */
export const timerMinutes = (startedAt: string, now: string): number =>
  Math.max(1, minutesBetween(startedAt, now));

/** "1 d 2 h 5 m", without the leading units that are zero. */
export function durationText(minutes: number): string {
  const days = Math.floor(minutes / 1440);
  const hours = Math.floor(minutes / 60) % 24;
  const rest = `${minutes % 60} m`;
  if (days > 0) {
    return `${days} d ${hours} h ${rest}`;
  }
  return hours > 0 ? `${hours} h ${rest}` : rest;
}
