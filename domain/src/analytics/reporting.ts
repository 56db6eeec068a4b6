import {dayPlus} from '../calendar';
import {wallClock} from '../imports/wallClock';
import type {Analytics} from './schemas';

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: string;
  end: string;
}

/** The time that the days `from` to `to`, both included, cover in a zone. */
export const spanOfDays = (from: string, to: string, timeZone: string): Span => ({
  start: wallClock(timeZone).instantOf(from),
  end: wallClock(timeZone).instantOf(dayPlus(to, 1)),
});

export const toCents = (amount: number | null): number => Math.round((amount ?? 0) * 100);

export const fromCents = (cents: number): number => cents / 100;

/** A percentage with at most two decimals, or null when nothing was due. */
export const complianceOf = (onTime: number, due: number): number | null =>
  due === 0 ? null : Math.round((onTime * 10_000) / due) / 100;

/** A whole number, or null with nothing to divide by. */
export const meanOf = (total: number, count: number): number | null =>
  count === 0 ? null : Math.round(total / count);

export function rankAssets(costs: Analytics['byAsset']): Pick<Analytics, 'byAsset' | 'topAssets'> {
  const {compare} = new Intl.Collator('en');
  const byAsset = [...costs].sort((a, b) => b.cost - a.cost || compare(a.name, b.name));
  return {byAsset, topAssets: byAsset.filter(({cost}) => cost > 0).slice(0, 5)};
}

const OLDEST_IN_EACH_AGE = [0, 7, 30, 90, null];

/** The ages that the backlog is split into, each with the days on which such orders were raised. */
export const backlogAges = (today: string): Omit<Analytics['backlog'][number], 'count'>[] =>
  OLDEST_IN_EACH_AGE.map((maxDays, place) => {
    const minDays = (OLDEST_IN_EACH_AGE[place - 1] ?? -1) + 1;
    const from = maxDays === null ? null : dayPlus(today, -maxDays);
    return {minDays, maxDays, from, to: minDays === 0 ? null : dayPlus(today, -minDays)};
  });
