import type {Span} from '@mmt/domain';
import {sql} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {Fixed, prepared, preparedWrite} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';

/** The orders numbered `first` to `last`. */
export interface NumberRange {
  first: number;
  last: number;
}

export const ALL_NUMBERS: NumberRange = {first: 1, last: 2 ** 31 - 1};

/** By the day on which orders were raised, or are due. */
type DayTable = 'orderDays' | 'dueDays';

/** In UTC. */
export const dayOf = (time: string): string => time.slice(0, 10);

const widenDay = preparedWrite(
  (db: OrgDb, {value: table}: Fixed<DayTable>, day: string, number: number) => {
    const [first, last] = [sql.ref(`${table}.first`), sql.ref(`${table}.last`)];
    return db
      .insertInto(table)
      .values({day, first: number, last: number})
      .onConflict(conflict =>
        conflict.columns(['orgId', 'day']).doUpdateSet({
          first: sql`case when excluded.first < ${first} then excluded.first else ${first} end`,
          last: sql`case when excluded.last > ${last} then excluded.last else ${last} end`,
        }),
      );
  },
);

export async function noteDay(
  db: OrgDb,
  table: DayTable,
  time: string | null,
  number: number,
): Promise<void> {
  if (time) {
    await widenDay(db, new Fixed(table), dayOf(time), number);
  }
}

const rangeOfDays = prepared(
  (db: OrgDb, {value: table}: Fixed<DayTable>, from: string, to: string) =>
    db
      .selectFrom(table)
      .select(({fn}) => [
        fn.min<number | null>('first').as('first'),
        fn.max<number | null>('last').as('last'),
      ])
      .where('day', '>=', from)
      .where('day', '<=', to),
);

/**
 * A range that holds every order raised or due in a span, and few others. Indexes hold orders by
 * number, which follows time only roughly: a request made offline is numbered when it arrives.
 */
export async function numberRangeOf(
  {db}: OrgContext,
  table: DayTable,
  {start, end}: Span,
): Promise<NumberRange> {
  const [range] = await rangeOfDays(db, new Fixed(table), dayOf(start), dayOf(end));
  return {first: range?.first ?? 0, last: range?.last ?? 0};
}
