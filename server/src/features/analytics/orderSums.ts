import {
  ACTIVE_STATUSES,
  type Analytics,
  type AnalyticsQuery,
  backlogAges,
  dayIn,
  type Outcome,
  type Span,
  spanOfDays,
} from '@mmt/domain';
import {type Expression, type RawBuilder, sql, type SqlBool} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {monthsAndDays, tallyReader} from './periods';
import {
  type Chosen,
  chosenOf,
  isWholePlant,
  type Machines,
  numbersRaised,
  onChosen,
  type ReportContext,
} from './scope';
import {ORDER_AMOUNTS} from './tallies';

export type OrderSums = Omit<Row<'periodTallies'>, 'orgId' | 'period'>;

const plantSums = tallyReader('periodTallies', ['status', 'priority'], ORDER_AMOUNTS);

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
  return plantSums(db, monthsAndDays(query, org), {});
}

export const dueIn = ({start, end}: Span): Expression<SqlBool> =>
  sql`"planId" is not null and "dueAt" >= ${start} and "dueAt" < ${end}`;

/** At most one of these is true of a preventive order. If none is, it is late. */
const outcomeTests = (now: string): [Exclude<Outcome, 'late'>, Expression<SqlBool>][] => [
  ['onTime', sql`"resolvedAt" <= "dueAt"`],
  ['cancelled', sql`"resolvedAt" is null and orders.status = 'cancelled'`],
  ['notDueYet', sql`"resolvedAt" is null and orders.status <> 'cancelled' and "dueAt" >= ${now}`],
];

export function outcomeAt(now: string): RawBuilder<Outcome> {
  const cases = outcomeTests(now).map(([name, test]) => sql`when ${test} then ${sql.lit(name)}`);
  return sql`case ${sql.join(cases, sql` `)} else 'late' end`;
}

const outcomeCounts = prepared((db: OrgDb, span: Span, chosen: Chosen, now: string) =>
  db
    .selectFrom('orders')
    .select(db.fn.countAll<number>().as('due'))
    .select(
      outcomeTests(now).map(([name, test]) => db.fn.countAll<number>().filterWhere(test).as(name)),
    )
    .where(dueIn(span))
    .where(onChosen(chosen)),
);

export async function preventiveOutcomes(
  {db, timeZone, now}: ReportContext,
  query: AnalyticsQuery,
): Promise<Record<Outcome, number>> {
  const span = spanOfDays(query.from, query.to, timeZone);
  const [counts] = await outcomeCounts(db, span, chosenOf(query), now);
  const {due = 0, onTime = 0, cancelled = 0, notDueYet = 0} = counts ?? {};
  return {onTime, cancelled, notDueYet, late: due - onTime - cancelled - notDueYet};
}

const activeSince = prepared((db: OrgDb, times: (string | null)[], chosen: Chosen) => {
  const all = db.fn.countAll<number>();
  return db
    .selectFrom('orders')
    .select(
      times.map((time, place) =>
        (time ? all.filterWhere(sql.ref('createdAt'), '>=', time) : all).as(`age${place}`),
      ),
    )
    .where('status', 'in', ACTIVE_STATUSES)
    .where(onChosen(chosen));
});

/** The same for the whole plant, from its kept sums. `days` are newest first, and end with null. */
const plantActiveSince = prepared((db: OrgDb, days: (string | null)[]) => {
  const sum = db.fn.sum<number>(sql.ref('count'));
  const all = db
    .selectFrom('homeCounts')
    .select(sum.as('count'))
    .where('kind', '=', 'status')
    .where('key', 'in', ACTIVE_STATUSES);
  return db
    .selectFrom('periodTallies')
    .select(
      days.map((day, place) =>
        sql<number | null>`${day ? sum.filterWhere(sql.ref('period'), '>=', day) : all}`.as(
          `age${place}`,
        ),
      ),
    )
    .where(sql<SqlBool>`period >= ${days.at(-2)} and period like '____-__-__'`)
    .where('status', 'in', ACTIVE_STATUSES);
});

export async function backlogOf(
  {db, timeZone, now}: ReportContext,
  machines: Machines,
): Promise<Analytics['backlog']> {
  const ages = backlogAges(dayIn(now, timeZone));
  const days = ages.map(({from}) => from);
  const starts = days.map(day => day && spanOfDays(day, day, timeZone).start);
  const [noOlder = {}] = await (isWholePlant(machines)
    ? plantActiveSince(db, days)
    : activeSince(db, starts, chosenOf(machines)));
  return ages.map((age, place) => ({
    ...age,
    count: (noOlder[`age${place}`] ?? 0) - (noOlder[`age${place - 1}`] ?? 0),
  }));
}
