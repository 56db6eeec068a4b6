import {ACTIVE_STATUSES, type Overview, STATUSES} from '@mmt/domain';
import type {Plant} from '../../db/plant';
import {unableToWork} from './involvement';

export async function overviewOf({db}: Plant, now: string): Promise<Overview> {
  const counted = db.fn.countAll<number>().as('count');
  const assignments = db
    .selectFrom('orderPeople')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('assigned', '=', 1);

  const counts = await db.selectFrom('orderCounts').select(['status', 'count']).execute();
  const overdue = await db
    .selectFrom('orders')
    .select(counted)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('dueKey', '<', Date.parse(now))
    .executeTakeFirstOrThrow();
  const stranded = await assignments
    .select(db.fn.count<number>('number').distinct().as('count'))
    .where('userId', 'in', unableToWork())
    .executeTakeFirstOrThrow();
  const strandedPlans = await db
    .selectFrom('plans')
    .select(counted)
    .where('active', '=', 1)
    .where('technicianId', 'in', unableToWork())
    .executeTakeFirstOrThrow();
  // Grouped as the index runs, which needs no sorting.
  const shares = await assignments
    .select(['userId', counted])
    .groupBy(['status', 'userId'])
    .execute();

  const load: Overview['load'] = {};
  for (const {userId, count} of shares) {
    load[userId] = (load[userId] ?? 0) + count;
  }
  const byStatus = STATUSES.map(status => [
    status,
    counts.find(row => row.status === status)?.count ?? 0,
  ]);
  return {
    byStatus: Object.fromEntries(byStatus),
    overdue: overdue.count,
    stranded: stranded.count,
    strandedPlans: strandedPlans.count,
    load,
  };
}
