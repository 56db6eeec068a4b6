import {
  ACTIVE_STATUSES,
  type Analytics,
  type AnalyticsQuery,
  backlogAges,
  dayIn,
  type Outcome,
  OUTCOMES,
  spanOfDays,
} from '@mmt/domain';
import {type Expression, type RawBuilder, sql, type SqlBool} from 'kysely';
import type {Row} from '@/db/tables';
import {monthsAndDays, sumsOver} from './periods';
import {isWholePlant, type Machines, numbersRaised, onMachines, type ReportContext} from './scope';
import {ORDER_AMOUNTS} from './tallies';

export type OrderSums = Omit<Row<'periodTallies'>, 'orgId' | 'period'>;

/** The plant's figures come from its kept sums, and those of some machines from their orders. */
export async function orderSums(org: ReportContext, query: AnalyticsQuery): Promise<OrderSums[]> {
  const {db, timeZone} = org;
  const {count, countAll} = db.fn;
  if (!isWholePlant(query)) {
    return (
      db
        .selectFrom('orders')
        .select(['status', 'priority', countAll<number>().as('count')])
        .select(count<number>('resolutionMinutes').as('resolved'))
        .select(count<number>('answerSeconds').as('answered'))
        .select(sql<number>`coalesce(sum("resolutionMinutes"), 0)`.as('resolutionMinutes'))
        .select(sql<number>`coalesce(sum("answerSeconds"), 0)`.as('answerSeconds'))
        .where('number', 'in', numbersRaised(query, timeZone))
        // Grouped by status first, SQLite would read every order in the order of an index.
        .groupBy([sql`status || priority`, 'status', 'priority'])
        .execute()
    );
  }
  const columns = {keys: ['status', 'priority'], amounts: ORDER_AMOUNTS} as const;
  return sumsOver(db, monthsAndDays(query, org), 'periodTallies', columns);
}

export function dueIn({from, to}: AnalyticsQuery, timeZone: string): Expression<SqlBool> {
  const {start, end} = spanOfDays(from, to, timeZone);
  return sql`"planId" is not null and "dueAt" >= ${start} and "dueAt" < ${end}`;
}

export const outcomeAt = (now: string): RawBuilder<Outcome> =>
  sql`case when "resolvedAt" <= "dueAt" then 'onTime'
    when orders.status = 'cancelled' then 'cancelled'
    when "resolvedAt" is null and "dueAt" >= ${now} then 'notDueYet'
    else 'late' end`;

export function preventiveOutcomes(
  {db, timeZone, now}: ReportContext,
  query: AnalyticsQuery,
): Promise<Record<Outcome, number>> {
  return db
    .selectFrom('orders')
    .select(
      OUTCOMES.map(each =>
        db.fn.countAll<number>().filterWhere(outcomeAt(now), '=', each).as(each),
      ),
    )
    .where(dueIn(query, timeZone))
    .where(onMachines(query))
    .executeTakeFirstOrThrow();
}

export async function backlogOf(
  {db, timeZone, now}: ReportContext,
  machines: Machines,
): Promise<Analytics['backlog']> {
  const ages = backlogAges(dayIn(now, timeZone));
  const all = db.fn.countAll<number>();
  const since = (day: string | null): typeof all =>
    day ? all.filterWhere(sql.ref('createdAt'), '>=', spanOfDays(day, day, timeZone).start) : all;
  const noOlder = await db
    .selectFrom('orders')
    .select(ages.map(({from}, place) => since(from).as(`age${place}`)))
    .where('status', 'in', ACTIVE_STATUSES)
    .where(onMachines(machines))
    .executeTakeFirstOrThrow();
  return ages.map((age, place) => ({
    ...age,
    count: (noOlder[`age${place}`] ?? 0) - (noOlder[`age${place - 1}`] ?? 0),
  }));
}
