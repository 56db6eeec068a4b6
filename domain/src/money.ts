import Big from 'big.js';
import {minutesBetween} from './calendar';
import type {Order, PartUsage, Totals, WorkLog} from './orders/schemas';

type Timed = Pick<WorkLog, 'minutes' | 'rateSnapshot'>;
type Counted = Pick<PartUsage, 'quantity' | 'unitCostSnapshot'>;

const rounded = (amount: Big): number => amount.round(2, Big.roundHalfUp).toNumber();

const sum = (amounts: Big[]): Big => amounts.reduce((all, one) => all.plus(one), new Big(0));

/** Dividing once, after the sum, keeps three thirds of an hour a whole hour. */
const exactLabour = (logs: Timed[]): Big =>
  sum(logs.map(log => new Big(log.rateSnapshot ?? 0).times(log.minutes))).div(60);

const exactParts = (parts: Counted[]): Big =>
  sum(parts.map(part => new Big(part.unitCostSnapshot ?? 0).times(part.quantity)));

export const logCost = (log: Timed): number => rounded(exactLabour([log]));

export const usageCost = (part: Counted): number => rounded(exactParts([part]));

export function totalsOf(
  order: Pick<Order, 'logs' | 'parts' | 'createdAt' | 'resolvedAt'>,
): Totals {
  const labour = exactLabour(order.logs);
  const parts = exactParts(order.parts);
  return {
    minutes: order.logs.reduce((all, log) => all + log.minutes, 0),
    labour: rounded(labour),
    parts: rounded(parts),
    total: rounded(labour.plus(parts)),
    resolutionMinutes: order.resolvedAt ? minutesBetween(order.createdAt, order.resolvedAt) : null,
  };
}

export function decimalPlaces(value: number): number {
  const {c: digits, e: exponent} = new Big(value);
  return Math.max(0, digits.length - exponent - 1);
}
