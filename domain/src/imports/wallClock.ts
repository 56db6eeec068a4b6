import {tzOffset} from '@date-fns/tz';
import {DAY_MS, MINUTE_MS} from '../calendar';

/** Between instants and what a zone's clocks show, such as "2027-03-01 08:00:00". */
export interface WallClock {
  /** Of the two times that read alike when the clocks go back, the second carries its offset. */
  show(instant: string): string;
  /** A day with no time starts at midnight. An offset in the text overrides the zone. */
  instantOf(shown: string): string;
  /** As YYYY-MM-DD, of milliseconds since 1970. */
  dayAt(time: number): string;
}

const utcText = (time: number): string => new Date(time).toISOString();

function newClock(timeZone: string): WallClock {
  const lookUp = (time: number): number => tzOffset(timeZone, new Date(time)) * MINUTE_MS;

  // Looking an offset up is slow, and it changes on only two days a year.
  const byDay = new Map<number, number>();
  function atStartOf(day: number): number {
    const offset = byDay.get(day) ?? lookUp(day * DAY_MS);
    byDay.set(day, offset);
    return offset;
  }
  function offsetAt(time: number): number {
    const day = Math.floor(time / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : lookUp(time);
  }

  /** The first time at which the clocks show this. One that they skip is taken an hour on. */
  function firstShowing(wall: number): number {
    const [early, late] = [wall - offsetAt(wall - DAY_MS), wall - offsetAt(wall + DAY_MS)];
    return [early, late].find(time => time + offsetAt(time) === wall) ?? early;
  }

  return {
    show(instant) {
      const time = Date.parse(instant);
      const offset = offsetAt(time);
      const shown = utcText(time + offset)
        .slice(0, 19)
        .replace('T', ' ');
      return firstShowing(time + offset) === time
        ? shown
        : `${shown}${offset < 0 ? '-' : '+'}${utcText(Math.abs(offset)).slice(11, 16)}`;
    },
    instantOf(shown) {
      const [day, time = '00:00:00'] = shown.split(' ');
      const iso = `${day}T${time}`;
      return utcText(/[-+]/.test(time) ? Date.parse(iso) : firstShowing(Date.parse(`${iso}Z`)));
    },
    dayAt: time => utcText(time + offsetAt(time)).slice(0, 10),
  };
}

const clocks = new Map<string, WallClock>();

export function wallClock(timeZone: string): WallClock {
  const clock = clocks.get(timeZone) ?? newClock(timeZone);
  clocks.set(timeZone, clock);
  return clock;
}
