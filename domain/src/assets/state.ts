import {HOUR_MS} from '../calendar';
import {progressOf} from '../orders/progress';
import type {OrderRow, Progress} from '../orders/schemas';
import {type Actor, takesWork} from '../permissions';
import type {Stage} from '../vocabulary';
import type {Asset} from './schemas';

const FURTHEST_FIRST: Stage[] = ['in_progress', 'on_hold', 'answered', 'assigned', 'seen', 'open'];

export type ActiveOrder = Parameters<typeof progressOf>[0] &
  Pick<OrderRow, 'source' | 'machineDown'>;

const furthest = (orders: readonly ActiveOrder[]): Progress | null =>
  orders
    .map(progressOf)
    .sort(
      (a, b) =>
        FURTHEST_FIRST.indexOf(a.stage) - FURTHEST_FIRST.indexOf(b.stage) ||
        Date.parse(a.since) - Date.parse(b.since),
    )[0] ?? null;

/** What everyone may know of a machine's active orders. */
export function activityOf(
  orders: readonly ActiveOrder[],
): Pick<Asset, 'hasActiveOrder' | 'progress' | 'work'> {
  const requests = orders.filter(order => order.source === 'request');
  return {
    hasActiveOrder: orders.length > 0,
    // A small job that is in hand must not make a breakdown look attended to.
    progress: furthest(requests.filter(order => order.machineDown)) ?? furthest(requests),
    work: furthest(orders.filter(({status}) => status === 'in_progress' || status === 'on_hold')),
  };
}

export type Condition = 'archived' | 'down' | 'working' | 'paused' | 'reported' | 'running';

/** A machine's true state. Its `status` says Running also while someone has their hands in it. */
export function conditionOf({
  status,
  work,
  progress,
}: Pick<Asset, 'status' | 'work' | 'progress'>): Condition {
  if (status !== 'running') {
    return status;
  }
  if (work) {
    return work.stage === 'on_hold' ? 'paused' : 'working';
  }
  return progress ? 'reported' : 'running';
}

export const maySeeFixes = (actor: Actor): boolean => actor.role === 'manager' || takesWork(actor);

/** Readings are often rounded to whole hours. */
const METER_SLACK_HOURS = 1;

/** A reading that adds more hours than have passed since the last one is probably mistyped. */
export function meterJump(
  {meterHours, meterReadAt, createdAt}: Pick<Asset, 'meterHours' | 'meterReadAt' | 'createdAt'>,
  hours: number,
  now: string,
): {added: number; passed: number} | null {
  const added = hours - (meterHours ?? hours);
  const passed = Math.max(0, Date.parse(now) - Date.parse(meterReadAt ?? createdAt)) / HOUR_MS;
  return added > passed + METER_SLACK_HOURS ? {added, passed} : null;
}
