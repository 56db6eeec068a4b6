import {type CostEntry, costEntries, dayIn, type Order} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import type {OrgDb, Row} from '@/db/tables';
import {tally} from '@/db/tally';
import {periodsOf} from './periods';
import {updateStops} from './stopRows';

/** The `assetId` under which the costs of all machines are summed as well. */
export const WHOLE_PLANT = '';

export const ORDER_AMOUNTS = [
  'count',
  'resolved',
  'resolutionMinutes',
  'answered',
  'answerSeconds',
] as const;

export const COUNTED_COLUMNS = [
  'assetId',
  'createdAt',
  'status',
  'priority',
  'resolutionMinutes',
  'answerSeconds',
] as const;

/** Orders and costs, with the zone in whose days they are counted. */
interface Counted {
  orders?: Pick<Row<'orders'>, (typeof COUNTED_COLUMNS)[number]>[];
  costs?: CostEntry[];
  timeZone: string;
}

type Tally<Table extends 'periodTallies' | 'assetTallies'> = Omit<Row<Table>, 'orgId'>;

function talliesOf({orders = [], costs = [], timeZone}: Counted): {
  periods: Tally<'periodTallies'>[];
  assets: Tally<'assetTallies'>[];
} {
  const periods: Tally<'periodTallies'>[] = [];
  const assets: Tally<'assetTallies'>[] = [];
  for (const {assetId, createdAt, status, priority, resolutionMinutes, answerSeconds} of orders) {
    for (const period of periodsOf(dayIn(createdAt, timeZone))) {
      assets.push({assetId, period, count: 1, cents: 0});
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
  for (const {assetId, at, cents} of costs) {
    for (const period of periodsOf(dayIn(at, timeZone))) {
      const cost = {assetId, period, count: 0, cents};
      assets.push(cost, {...cost, assetId: WHOLE_PLANT});
    }
  }
  return {periods, assets};
}

const countPeriods = tally('periodTallies', ['period', 'status', 'priority'], [...ORDER_AMOUNTS]);
const countAssets = tally('assetTallies', ['assetId', 'period'], ['count', 'cents']);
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
  for (const after of come) {
    const before = earlier.get(after.number);
    if (before?.assetId === after.assetId && !after.imported) {
      comeCosts.push(...costEntries(after, before));
    } else {
      goneCosts.push(...(before ? costEntries(before) : []));
      comeCosts.push(...costEntries(after));
    }
    await updateStops(org, before, after);
  }

  const stored = (costs: CostEntry[]): Omit<CostEntry, 'assetId'>[] =>
    costs.map(({at, number, cents}) => ({at, number, cents}));
  const counted = (orders: Order[], costs: CostEntry[]): Counted => ({
    orders: orders.map(({assetId, createdAt, status, priority, answerSeconds, totals}) => ({
      assetId,
      createdAt,
      status,
      priority,
      answerSeconds,
      resolutionMinutes: totals.resolutionMinutes,
    })),
    costs,
    timeZone,
  });
  await countCosts(db, stored(goneCosts), stored(comeCosts));
  await updateTallies(db, counted(gone, goneCosts), counted(come, comeCosts));
}
