import {
  type Analytics,
  type AnalyticsQuery,
  complianceOf,
  fromCents,
  meanOf,
  monthsOf,
  PRIORITIES,
  rankAssets,
  STATUSES,
} from '@mmt/domain';
import {downtimeOf} from './downtime';
import {machineSums, monthSums} from './machineSums';
import {backlogOf, type OrderSums, orderSums, preventiveOutcomes} from './orderSums';
import type {ReportContext} from './scope';
import type {ORDER_AMOUNTS} from './tallies';

const totalOf = (sums: OrderSums[], amount: (typeof ORDER_AMOUNTS)[number]): number =>
  sums.reduce((total, each) => total + each[amount], 0);

function countsBy<Field extends 'status' | 'priority'>(
  sums: OrderSums[],
  field: Field,
  values: readonly OrderSums[Field][],
): Record<OrderSums[Field], number> {
  const counts = values.map(value => [
    value,
    totalOf(
      sums.filter(each => each[field] === value),
      'count',
    ),
  ]);
  return Object.fromEntries(counts);
}

export async function buildReport(org: ReportContext, query: AnalyticsQuery): Promise<Analytics> {
  const [orders, machines, months, {onTime, late, cancelled, notDueYet}, backlog] =
    await Promise.all([
      orderSums(org, query),
      machineSums(org, query),
      monthSums(org, query),
      preventiveOutcomes(org, query),
      backlogOf(org, query),
    ]);
  const due = onTime + late + cancelled + notDueYet;
  const costs = machines
    .filter(({sums}) => sums.count !== 0 || sums.cents !== 0)
    .map(({id, name, tag, sums}) => ({
      assetId: id,
      name,
      tag,
      orderCount: sums.count,
      cost: fromCents(sums.cents),
    }));
  return {
    orderCount: totalOf(orders, 'count'),
    byStatus: countsBy(orders, 'status', STATUSES),
    byPriority: countsBy(orders, 'priority', PRIORITIES),
    meanResolutionMinutes: meanOf(
      totalOf(orders, 'resolutionMinutes'),
      totalOf(orders, 'resolved'),
    ),
    answeredCalls: totalOf(orders, 'answered'),
    meanAnswerSeconds: meanOf(totalOf(orders, 'answerSeconds'), totalOf(orders, 'answered')),
    totalCost: fromCents(machines.reduce((total, {sums}) => total + sums.cents, 0)),
    ...rankAssets(costs),
    compliance: complianceOf(onTime, due),
    preventiveDue: due,
    preventiveOnTime: onTime,
    preventiveLate: late,
    preventiveCancelled: cancelled,
    preventiveNotDueYet: notDueYet,
    monthly: monthsOf(query.from, query.to).map(({month}) => ({
      month,
      cost: fromCents(months.get(month)?.cents ?? 0),
    })),
    ...(await downtimeOf(org, query, machines, months)),
    backlog,
  };
}
