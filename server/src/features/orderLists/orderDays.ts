import type {OrderRow, Span} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';

/** The orders numbered `first` to `last`. */
export interface NumberRange {
  first: number;
  last: number;
}

/** In UTC. */
export const dayOf = (time: string): string => time.slice(0, 10);

const stretchDay = preparedWrite((db: OrgDb, day: string, number: number) =>
  db
    .insertInto('orderDays')
    .values({day, first: number, last: number})
    .onConflict(conflict => conflict.columns(['orgId', 'day']).doUpdateSet({last: number})),
);

export async function noteDay({db}: OrgWrite, {createdAt, number}: OrderRow): Promise<void> {
  await stretchDay(db, dayOf(createdAt), number);
}

/**
 * A stretch that holds every order raised in a span, and few others. Indexes hold orders by number,
 * which follows time only roughly, since a request made offline is numbered when it arrives.
 */
export async function numberRangeOf({db}: OrgContext, {start, end}: Span): Promise<NumberRange> {
  const {first, last} = await db
    .selectFrom('orderDays')
    .select(({fn}) => [
      fn.min<number | null>('first').as('first'),
      fn.max<number | null>('last').as('last'),
    ])
    .where('day', '>=', dayOf(start))
    .where('day', '<=', dayOf(end))
    .executeTakeFirstOrThrow();
  return {first: first ?? 0, last: last ?? 0};
}
