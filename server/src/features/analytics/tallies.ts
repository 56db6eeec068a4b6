import {dayIn, type Order, toCents} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {tally} from '@/db/tally';

export type PeriodTally = Omit<Row<'periodTallies'>, 'orgId'>;

type Costed = Pick<Row<'orders'>, 'status' | 'priority' | 'totalCents' | 'resolutionMinutes'>;

/** What one order adds to the figures of `day`, on which it was raised. */
export const dayTallyOf = (order: Costed, day: string): PeriodTally => ({
  period: day,
  status: order.status,
  priority: order.priority,
  count: 1,
  cents: order.totalCents,
  resolved: Number(order.resolutionMinutes !== null),
  resolutionMinutes: order.resolutionMinutes ?? 0,
});

const countPeriods = tally(
  'periodTallies',
  ['period', 'status', 'priority'],
  ['count', 'cents', 'resolved', 'resolutionMinutes'],
);

const countAssets = tally('assetTallies', ['assetId', 'month'], ['count', 'cents']);

/** Takes orders as they were out of the sums behind analytics, and puts them in as they are stored now. */
export async function updateAnalytics(
  {db, timeZone}: OrgContext,
  gone: Order[],
  come: Order[],
): Promise<void> {
  const periods = ({
    status,
    priority,
    createdAt,
    totals: {total, resolutionMinutes},
  }: Order): PeriodTally[] => {
    const day = dayIn(createdAt, timeZone);
    const row = dayTallyOf({status, priority, totalCents: toCents(total), resolutionMinutes}, day);
    return [row, {...row, period: day.slice(0, 7)}];
  };
  const ofAsset = ({assetId, createdAt, totals}: Order): Omit<Row<'assetTallies'>, 'orgId'> => ({
    assetId,
    month: dayIn(createdAt, timeZone).slice(0, 7),
    count: 1,
    cents: toCents(totals.total),
  });
  await countPeriods(db, gone.flatMap(periods), come.flatMap(periods));
  await countAssets(db, gone.map(ofAsset), come.map(ofAsset));
}
