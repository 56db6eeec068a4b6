import {type DayRange, monthEnd, monthsOf, wallClock} from '@mmt/domain';
import {type Expression, expressionBuilder, sql, type SqlBool} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb, OrgTables, Row} from '@/db/tables';
import {type Chosen, onChosen, type ReportContext} from './scope';

/** A period is written as the start of its days' dates: 2027-03-01, 2027-03 or 2027. */
export const monthOf = (period: string): string => period.slice(0, 7);
export const yearOf = (period: string): string => period.slice(0, 4);

/** A range of days, as some periods less some others. */
export interface Periods {
  added: string[];
  taken: string[];
}

const joined = (all: Periods[]): Periods => ({
  added: all.flatMap(({added}) => added),
  taken: all.flatMap(({taken}) => taken),
});

/** Some parts of a period, or the whole less the others if they are fewer. Those to come are empty. */
function partsOf(
  whole: string,
  count: number,
  isWanted: (part: string) => boolean,
  {now, timeZone}: ReportContext,
): Periods {
  const today = wallClock(timeZone).dayAt(Date.parse(now));
  const begun = (some: string[]): number => some.filter(part => part <= today).length;
  const parts = Array.from(
    {length: count},
    (_, place) => `${whole}-${`${place + 1}`.padStart(2, '0')}`,
  );
  const [wanted, others] = [parts.filter(isWanted), parts.filter(part => !isWanted(part))];
  return begun(wanted) > begun(others) || others.length === 0
    ? {added: [whole], taken: others}
    : {added: wanted, taken: []};
}

export const monthsAndDays = (range: DayRange, org: ReportContext): Periods =>
  joined(
    monthsOf(range.from, range.to).map(({month, from, to}) =>
      range.from < from && to < range.to
        ? {added: [month], taken: []}
        : partsOf(month, Number(monthEnd(from).slice(8)), day => from <= day && day <= to, org),
    ),
  );

/** The same range in fewer periods. */
export function withYears({added, taken}: Periods, org: ReportContext): Periods {
  const months = new Set(added.filter(period => period === monthOf(period)));
  const years = [...new Set([...months].map(yearOf))];
  return joined([
    {added: added.filter(period => !months.has(period)), taken},
    ...years.map(year => partsOf(year, 12, month => months.has(month), org)),
  ]);
}

const eb = expressionBuilder<OrgTables, never>();

/** Reads a table's amounts over a range, summed for each value of its `keys`. */
export function tallyReader<
  Table extends 'assetTallies' | 'periodTallies',
  Column extends keyof Row<Table> & string,
>(
  table: Table,
  keys: readonly Column[],
  amounts: readonly Column[],
  condition: (chosen: Chosen) => Expression<SqlBool> = onChosen,
): (db: OrgDb, periods: Periods, chosen: Chosen) => Promise<Pick<Row<Table>, Column>[]> {
  return prepared((db: OrgDb, {added, taken}: Periods, chosen: Chosen) => {
    const rowsOf = (periods: string[], sign: string): Expression<unknown> =>
      eb
        .selectFrom(table as 'assetTallies')
        .select(keys as readonly string[] as 'period'[])
        .select(amounts.map(name => sql`${sql.raw(sign)}${sql.ref(name)}`.as(name)))
        .where('period', 'in', ['', ...periods])
        .where(condition(chosen));
    const signed = sql`(select * from ${rowsOf(added, '')} as added
      union all select * from ${rowsOf(taken, '-')} as taken)`;
    return db
      .selectFrom(signed.as('signed'))
      .select(keys.map(key => sql.ref(key).as(key)))
      .select(amounts.map(name => db.fn.sum(sql.ref(name)).as(name)))
      .groupBy(keys.map(key => sql.ref(key)))
      .$castTo<Pick<Row<Table>, Column>>();
  });
}
