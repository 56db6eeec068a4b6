import {DAY_MS} from '../calendar';
import type {Cell} from './cells';
import type {Convention} from './schemas';

/** How each month's name starts in English, German, Spanish, French, Italian, Portuguese and Dutch. */
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|mr[zt]|maa)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(d[eéi]c|dez)/,
];

const TIME =
  /(?:t|,? (?:at )?)(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)? ?(?:([-+]\d\d):?(\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th| de)?[-/. ]*(\p{L}+)[-/., ]*(?:de )?(\d{4}|\d\d)$/u;
const NAME_THEN_DAY = /^(\p{L}+)[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/u;

/** A spreadsheet counts days, and this is its number for 1 January 1970. */
const SERIAL_OF_1970 = 25_569;
const SERIAL = /^\d{5}([.,]\d+)?$/;

const two = (part: string | number = 0): string => String(part).padStart(2, '0');

/** A workbook's date as text, to the second. Midnight is how it holds a day with no time. */
export const workbookDate = (milliseconds: number): string =>
  new Date(Math.round(milliseconds / 1000) * 1000)
    .toISOString()
    .replace(/T00:00:00.*|\..*/, '')
    .replace('T', ' ');

type DayParts = (string | number | undefined)[];

const monthNamed = (name = ''): number => MONTHS.findIndex(month => month.test(name)) + 1;

function yearMonthDay(text: string, convention: Convention): DayParts {
  let found: RegExpExecArray | null;
  if ((found = YEAR_FIRST.exec(text))) {
    return found.slice(1).filter(Boolean);
  }
  if ((found = DAY_THEN_NAME.exec(text))) {
    return [found[3], monthNamed(found[2]), found[1]];
  }
  if ((found = NAME_THEN_DAY.exec(text))) {
    return [found[3], monthNamed(found[1]), found[2]];
  }
  const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
  if (convention === 'dayFirst') {
    return [year, second, first];
  }
  // No country that puts the month first writes it with dots.
  return mark === '.' ? [] : [year, first, second];
}

function calendarDay(text: string, convention: Convention): string | undefined {
  const [year = '', month, day] = yearMonthDay(text, convention);
  const century = Number(year) < 70 ? '20' : '19';
  const iso = `${String(year).padStart(4, century)}-${two(month)}-${two(day)}`;
  return new Date(iso).getUTCDate() === Number(day) ? iso : undefined;
}

function timeIn(found: RegExpExecArray): string | undefined {
  const [, hours, minutes, seconds, half, utc, offsetHours, offsetMinutes] = found;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  const offset = offsetHours || utc ? `${offsetHours ?? '+00'}:${two(offsetMinutes)}` : '';
  const time = `${two(hour)}:${minutes}:${two(seconds)}${offset}`;
  return Number.isNaN(Date.parse(`2000-01-01T${time}`)) ? undefined : time;
}

/**
 * The date in a cell as "2027-03-01", followed by " 08:00:00" and an offset where it has them.
 * Undefined if it is none in this convention.
 */
export function dateIn(cell: Cell, convention: Convention): string | undefined {
  const text = String(cell).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  if (SERIAL.test(text)) {
    return workbookDate((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS);
  }
  const clock = TIME.exec(text);
  const day = calendarDay(text.slice(0, clock?.index).replace(WEEKDAY, ''), convention);
  if (!day || !clock) {
    return day;
  }
  const time = timeIn(clock);
  return time && `${day} ${time}`;
}
