import {TZDate} from '@date-fns/tz';
import Big from 'big.js';
import type {Analytics} from './schemas';

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: string;
  end: string;
}

function midnight(day: string, daysLater: number, timeZone: string): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const local = new TZDate(year, month - 1, date + daysLater, timeZone);
  return new Date(local.getTime()).toISOString();
}

/** The time that the days `from` to `to`, both included, cover in a zone. */
export const spanOfDays = (from: string, to: string, timeZone: string): Span => ({
  start: midnight(from, 0, timeZone),
  end: midnight(to, 1, timeZone),
});

/** Each month that the days `from` to `to` touch, with its first and last day among them. */
export function monthsOf(from: string, to: string): {month: string; from: string; to: string}[] {
  const months = [];
  for (let first = from; first <= to;) {
    const next = new Date(`${first.slice(0, 7)}-01`);
    next.setUTCMonth(next.getUTCMonth() + 1);
    const last = new Date(next.getTime() - 1).toISOString().slice(0, 10);
    months.push({month: first.slice(0, 7), from: first, to: last < to ? last : to});
    first = next.toISOString().slice(0, 10);
  }
  return months;
}

export const toCents = (amount: number | null): number =>
  new Big(amount ?? 0).times(100).toNumber();

export const fromCents = (cents: number): number => cents / 100;

/** A percentage with at most two decimals, or null when nothing was due. */
export const complianceOf = (onTime: number, due: number): number | null =>
  due === 0 ? null : Math.round((onTime * 10_000) / due) / 100;

export function rankAssets(costs: Analytics['byAsset']): Pick<Analytics, 'byAsset' | 'topAssets'> {
  const byAsset = [...costs].sort((a, b) => b.cost - a.cost || a.name.localeCompare(b.name, 'en'));
  return {byAsset, topAssets: byAsset.filter(({cost}) => cost > 0).slice(0, 5)};
}
