import {MINUTE_MS} from '../calendar';
import {keepsAssetDown} from '../lifecycle';
import type {Order} from '../orders/schemas';
import type {Status} from '../vocabulary';
import type {DownMinutes} from './schemas';

/** Where a stop's orders are in different phases, the first of these is the stop's. */
export const PHASES = ['repair', 'hold', 'waiting'] as const;
export type Phase = (typeof PHASES)[number];

/** The end of what is still going on. It is later than any date that can be entered. */
export const ONGOING = 1e13;

/** Milliseconds since 1970, from `start` up to and not including `end`. */
export interface Interval {
  start: number;
  end: number;
}

/** It ends before it starts if the two have nothing in common. */
export const overlap = (one: Interval, other: Interval): Interval => ({
  start: Math.max(one.start, other.start),
  end: Math.min(one.end, other.end),
});

/** A time in which one order kept its machine down, in one phase. */
export interface DownSpan extends Interval {
  number: number;
  phase: Phase;
}

/** An unbroken time in which a machine is down, with the spans that it is made of. */
export interface StopSpans extends Interval {
  spans: DownSpan[];
}

/** Milliseconds in each phase. */
export type PhaseTimes = Record<Phase, number>;

const phaseOf = (status: Status): Phase =>
  status === 'in_progress' ? 'repair' : status === 'on_hold' ? 'hold' : 'waiting';

/** Each state lasts until the next. One that a wrong clock stamped after a later one has no length. */
function lasting<State extends {at: string}>(states: State[]): (State & Interval)[] {
  let end = ONGOING;
  const latestFirst = [...states].reverse().map(state => {
    const timed = {...state, start: Math.min(Date.parse(state.at), end), end};
    end = timed.start;
    return timed;
  });
  return latestFirst.reverse();
}

/** When an order kept its machine down, from its timeline. */
export function downSpans(order: Order): DownSpan[] {
  const {number, createdAt, resolvedAt, machineDown} = order;
  const switches = order.activity.flatMap(({at, detail}) =>
    detail.kind === 'machineDown' ? {at, machineDown: detail.to} : [],
  );
  if ((!machineDown && !switches[0]) || (order.status === 'cancelled' && !order.duplicateOfId)) {
    return [];
  }
  if (order.imported) {
    return resolvedAt && order.totals.resolutionMinutes
      ? [{number, phase: 'repair', start: Date.parse(createdAt), end: Date.parse(resolvedAt)}]
      : [];
  }

  const atFirst = {at: createdAt, machineDown: !switches[0]?.machineDown};
  const states = lasting([atFirst, ...switches]);
  const spans: DownSpan[] = [];
  for (const event of lasting(order.events.map(({at, to}) => ({at, status: to})))) {
    for (const state of states) {
      const {start, end} = overlap(event, state);
      if (start < end && keepsAssetDown({status: event.status, machineDown: state.machineDown})) {
        const [last, phase] = [spans.at(-1), phaseOf(event.status)];
        if (last?.end === start && last.phase === phase) {
          last.end = end;
        } else {
          spans.push({number, phase, start, end});
        }
      }
    }
  }
  return spans;
}

/** Joins those spans of one machine that overlap or touch. */
export function stopsFrom(spans: DownSpan[]): StopSpans[] {
  const stops: StopSpans[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start || a.number - b.number)) {
    const last = stops.at(-1);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, span.end);
      last.spans.push(span);
    } else {
      stops.push({start: span.start, end: span.end, spans: [span]});
    }
  }
  return stops;
}

/** How long a stop was in each phase, within an interval. */
export function phaseTimes(spans: DownSpan[], within: Interval): PhaseTimes {
  const edges = spans.flatMap(({start, end, phase}) => [
    {time: start, phase, step: 1},
    {time: end, phase, step: -1},
  ]);
  const orders: PhaseTimes = {repair: 0, hold: 0, waiting: 0};
  const times = {...orders};
  let reached = within.start;
  for (const {time, phase, step} of edges.sort((a, b) => a.time - b.time)) {
    const until = Math.max(reached, Math.min(time, within.end));
    const present = PHASES.find(each => orders[each] > 0);
    if (present) {
      times[present] += until - reached;
    }
    reached = until;
    orders[phase] += step;
  }
  return times;
}

export const totalTime = ({repair, hold, waiting}: PhaseTimes): number => repair + hold + waiting;

/** Whole minutes, rounded so that the phases add up to the total. */
export function downMinutes(times: PhaseTimes): DownMinutes {
  const rounded = (time: number): number => Math.round(time / MINUTE_MS);
  const minutes = rounded(totalTime(times));
  const repairMinutes = rounded(times.repair);
  const holdMinutes = rounded(times.repair + times.hold) - repairMinutes;
  const waitingMinutes = minutes - repairMinutes - holdMinutes;
  return {minutes, waitingMinutes, repairMinutes, holdMinutes};
}
