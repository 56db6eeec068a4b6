import Big from 'big.js';
import type {ActivityDetail, Order} from '../orders/schemas';
import {toCents} from './reporting';

/** An amount by which an order's total changed, and when. */
export interface CostEntry {
  number: number;
  assetId: string;
  at: string;
  cents: number;
}

type Priced = Extract<ActivityDetail, {kind: 'log' | 'part'}>;

/** In sixtieths, in which minutes at an hourly rate are exact. */
function worthOf(entry: Priced['to']): Big {
  if (!entry) {
    return new Big(0);
  }
  return 'minutes' in entry
    ? new Big(entry.rate ?? 0).times(entry.minutes)
    : new Big(entry.unitCost ?? 0).times(entry.quantity).times(60);
}

/**
 * Each log, part and correction with what it did to the order's rounded total, so that they add up
 * to it exactly. With `since`, an earlier state of the order, only those that came after that.
 */
export function costEntries(order: Order, since?: Order): CostEntry[] {
  const {number, assetId} = order;
  const pricedIn = (state?: Order): (Priced & {at: string})[] =>
    (state?.activity ?? []).flatMap(({at, detail}) =>
      detail.kind === 'log' || detail.kind === 'part' ? {...detail, at} : [],
    );
  const steps = pricedIn(order);
  const known = pricedIn(since).length;
  const entries: CostEntry[] = [];
  let booked = toCents(since?.totals.total ?? 0);
  const bookUpTo = (total: number | null, at: string): void => {
    entries.push({number, assetId, at, cents: toCents(total) - booked});
    booked = toCents(total);
  };

  // The last step ends at the order's own total, so a single new one needs no replay.
  let worth = new Big(0);
  for (const [place, step] of (steps.length > known + 1 ? steps.slice(0, -1) : []).entries()) {
    worth = worth.plus(worthOf(step.to)).minus(worthOf(step.from));
    if (place >= known) {
      bookUpTo(worth.div(60).round(2, Big.roundHalfUp).toNumber(), step.at);
    }
  }
  // Imported history has no steps, and its cost as one dated line.
  bookUpTo(order.totals.total, steps.at(-1)?.at ?? order.parts[0]?.addedAt ?? order.createdAt);
  return entries.filter(({cents}) => cents !== 0);
}
