import {ACTIVE_STATUSES, type Overview, STATUSES} from '@mmt/domain';
import {sql} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {strandedPeople, unableToWork} from './participants';
import {dayOf} from './orderDays';

const keptCounts = prepared((db: OrgDb) =>
  db
    .selectFrom('homeCounts')
    .select(['kind', 'key', 'count'])
    .where('kind', 'in', ['status', 'assignee'])
    .where('count', '>', 0),
);

/** Of the overdue orders, only those that fell due today are counted one by one. */
const otherCounts = prepared((db: OrgDb, today: string, midnight: number, now: number) => {
  const counted = db.fn.countAll<number>().as('count');
  return db.selectNoFrom(eb => [
    eb
      .selectFrom('homeCounts')
      .select(db.fn.sum<number>('count').as('count'))
      .where('kind', '=', 'due')
      .where('key', '<', today)
      .as('dueEarlier'),
    eb
      .selectFrom('orders')
      .select(counted)
      .where('status', 'in', ACTIVE_STATUSES)
      .where('dueKey', '>=', midnight)
      .where('dueKey', '<', now)
      .as('dueToday'),
    eb
      .selectFrom('orderPeople')
      .select(db.fn.count<number>('number').distinct().as('count'))
      .where('status', 'in', ACTIVE_STATUSES)
      .where('userId', 'in', strandedPeople())
      .where('assigned', '=', 1)
      .as('stranded'),
    eb
      .selectFrom('plans')
      .select(counted)
      .where('active', '=', 1)
      .where('technicianId', 'in', unableToWork())
      .as('strandedPlans'),
  ]);
});

const nextDueOfEach = prepared((db: OrgDb, now: number) =>
  db.selectNoFrom(eb =>
    ACTIVE_STATUSES.map(status =>
      eb
        .selectFrom('orders')
        .select('dueAt')
        .where('status', '=', sql.lit(status))
        .where('dueKey', '>=', now)
        .orderBy('dueKey')
        .limit(sql.lit(1))
        .as(status),
    ),
  ),
);

export async function overviewOf({db}: OrgContext, now: string): Promise<Overview> {
  const today = dayOf(now);
  const [kept, [other], [nextDue = {}]] = await Promise.all([
    keptCounts(db),
    otherCounts(db, today, Date.parse(today), Date.parse(now)),
    nextDueOfEach(db, Date.parse(now)),
  ]);
  const countsBy = (wanted: 'status' | 'assignee'): Record<string, number> =>
    Object.fromEntries(kept.filter(({kind}) => kind === wanted).map(row => [row.key, row.count]));
  const none = Object.fromEntries(STATUSES.map(status => [status, 0])) as Overview['byStatus'];
  return {
    byStatus: {...none, ...countsBy('status')},
    overdue: (other?.dueEarlier ?? 0) + (other?.dueToday ?? 0),
    nextDueAt: Object.values<string | null>(nextDue).filter(Boolean).sort()[0] ?? null,
    stranded: other?.stranded ?? 0,
    strandedPlans: other?.strandedPlans ?? 0,
    load: countsBy('assignee'),
  };
}
