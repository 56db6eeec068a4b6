import {ACTIVE_STATUSES, type Overview, STATUSES} from '@mmt/domain';
import type {Plant} from '../../db/plant';
import {strandedPeople, unableToWork} from './involvement';

export async function overviewOf({db}: Plant, now: string): Promise<Overview> {
  const counted = db.fn.countAll<number>().as('count');
  const counts = await db.selectFrom('orderCounts').select(['status', 'count']).execute();
  const loads = await db
    .selectFrom('workloads')
    .select(['userId', 'count'])
    .where('count', '>', 0)
    .execute();
  const overdue = await db
    .selectFrom('orders')
    .select(counted)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('dueKey', '<', Date.parse(now))
    .executeTakeFirstOrThrow();
  const stranded = await db
    .selectFrom('orderPeople')
    .select(db.fn.count<number>('number').distinct().as('count'))
    .where('status', 'in', ACTIVE_STATUSES)
    .where('userId', 'in', strandedPeople())
    .where('assigned', '=', 1)
    .executeTakeFirstOrThrow();
  const strandedPlans = await db
    .selectFrom('plans')
    .select(counted)
    .where('active', '=', 1)
    .where('technicianId', 'in', unableToWork())
    .executeTakeFirstOrThrow();

  const byStatus = STATUSES.map(status => [
    status,
    counts.find(row => row.status === status)?.count ?? 0,
  ]);
  return {
    byStatus: Object.fromEntries(byStatus),
    overdue: overdue.count,
    stranded: stranded.count,
    strandedPlans: strandedPlans.count,
    load: Object.fromEntries(loads.map(({userId, count}) => [userId, count])),
  };
}
