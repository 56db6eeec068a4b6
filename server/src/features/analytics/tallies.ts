import {type CostEntry, costEntries, type Order, PHASES, wallClock} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import type {OrgDb, Row} from '@/db/tables';
import {tally} from '@/db/tally';
import {monthOf, yearOf} from './periods';
import {type StopChange, type StopRow, updateStops} from './stopRows';

/** The `assetId` under which the costs and stops of all machines are summed as well. */
export const WHOLE_PLANT = '';

export const ORDER_AMOUNTS = [
  'count',
  'resolved',
  'resolutionMinutes',
  'answered',
  'answerSeconds',
] as const;

export const ASSET_AMOUNTS = ['count', 'cents', 'stops', 'time', ...PHASES] as const;
export type AssetAmounts = Record<(typeof ASSET_AMOUNTS)[number], number>;
export const NO_AMOUNTS: AssetAmounts = {
  count: 0,
  cents: 0,
  stops: 0,
  time: 0,
  repair: 0,
  hold: 0,
  waiting: 0,
};

export const COUNTED_COLUMNS = [
  'assetId',
  'createdAt',
  'status',
  'priority',
  'resolutionMinutes',
  'answerSeconds',
] as const;

/** Orders, costs and stops, with the zone in whose days they are counted. */
interface Counted {
  orders?: Pick<Row<'orders'>, (typeof COUNTED_COLUMNS)[number]>[];
  costs?: CostEntry[];
  stops?: StopRow[];
  timeZone: string;
}

type Tally<Table extends 'periodTallies' | 'assetTallies'> = Omit<Row<Table>, 'orgId'>;

function talliesOf({orders = [], costs = [], stops = [], timeZone}: Counted): {
  periods: Tally<'periodTallies'>[];
  assets: Tally<'assetTallies'>[];
} {
  const periods: Tally<'periodTallies'>[] = [];
  const assets: Tally<'assetTallies'>[] = [];
  const {dayAt} = wallClock(timeZone);
  function add(assetId: string, day: string, amounts: Partial<AssetAmounts>): void {
    const {count = 0, cents = 0, stops: stopped = 0, repair = 0, hold = 0, waiting = 0} = amounts;
    const time = repair + hold + waiting;
    const under = (id: string, ...held: string[]): void =>
      held.forEach(period =>
        assets.push({
          assetId: id,
          period,
          count,
          cents,
          stops: stopped,
          time,
          repair,
          hold,
          waiting,
        }),
      );
    under(assetId, day, monthOf(day), yearOf(day));
    if (count === 0) {
      under(WHOLE_PLANT, day, monthOf(day));
    }
  }
  for (const {assetId, createdAt, status, priority, resolutionMinutes, answerSeconds} of orders) {
    const day = dayAt(Date.parse(createdAt));
    add(assetId, day, {count: 1});
    for (const period of [day, monthOf(day)]) {
      periods.push({
        period,
        status,
        priority,
        count: 1,
        resolved: Number(resolutionMinutes !== null),
        resolutionMinutes: resolutionMinutes ?? 0,
        answered: Number(answerSeconds !== null),
        answerSeconds: answerSeconds ?? 0,
      });
    }
  }
  costs.forEach(({assetId, at, cents}) => add(assetId, dayAt(Date.parse(at)), {cents}));
  for (const stop of stops.filter(({month}) => month)) {
    add(stop.assetId, dayAt(stop.end - 1), {...stop, stops: 1});
  }
  return {periods, assets};
}

const countPeriods = tally('periodTallies', ['period', 'status', 'priority'], [...ORDER_AMOUNTS]);
const countAssets = tally('assetTallies', ['period', 'assetId'], [...ASSET_AMOUNTS]);
const countCosts = tally('costEntries', ['at', 'number'], ['cents']);

export async function updateTallies(db: OrgDb, gone: Counted, come: Counted): Promise<void> {
  const [before, after] = [talliesOf(gone), talliesOf(come)];
  await countPeriods(db, before.periods, after.periods);
  await countAssets(db, before.assets, after.assets);
}

/** Takes orders as they were out of all that analytics reads, and puts them in as they are now. */
export async function updateAnalytics(
  org: OrgContext,
  gone: Order[],
  come: Order[],
): Promise<void> {
  const {db, timeZone} = org;
  const earlier = new Map(gone.map(order => [order.number, order]));
  const goneCosts: CostEntry[] = [];
  const comeCosts: CostEntry[] = [];
  const stops: StopChange[] = [];
  for (const after of come) {
    const before = earlier.get(after.number);
    if (before?.assetId === after.assetId && !after.imported) {
      comeCosts.push(...costEntries(after, before));
    } else {
      goneCosts.push(...(before ? costEntries(before) : []));
      comeCosts.push(...costEntries(after));
    }
    stops.push(...(await updateStops(org, before, after)));
  }

  const stored = (costs: CostEntry[]): Omit<CostEntry, 'assetId'>[] =>
    costs.map(({at, number, cents}) => ({at, number, cents}));
  const counted = (orders: Order[], costs: CostEntry[], side: keyof StopChange): Counted => ({
    orders: orders.map(({assetId, createdAt, status, priority, answerSeconds, totals}) => ({
      assetId,
      createdAt,
      status,
      priority,
      answerSeconds,
      resolutionMinutes: totals.resolutionMinutes,
    })),
    costs,
    stops: stops.flatMap(change => change[side]),
    timeZone,
  });
  await countCosts(db, stored(goneCosts), stored(comeCosts));
  await updateTallies(db, counted(gone, goneCosts, 'gone'), counted(come, comeCosts, 'come'));
}
