import {
  type AnalyticsQuery,
  type DayRange,
  type Interval,
  locationKey,
  spanOfDays,
} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import type {OrgTables} from '@/db/tables';

export type Machines = Pick<AnalyticsQuery, 'assetId' | 'location'>;

/** An organization as a report reads it. */
export interface ReportContext extends OrgContext {
  now: string;
}

const eb = expressionBuilder<OrgTables, 'assets'>();

export const isWholePlant = ({assetId, location}: Machines): boolean => !assetId && !location;

/** The machines that were asked for, as values that a prepared query can place. */
export type Chosen = Partial<Record<'assets.id' | 'assets.locationKey', string>>;

export const chosenOf = ({assetId, location}: Machines): Chosen => ({
  ...(assetId && {'assets.id': assetId}),
  ...(location && {'assets.locationKey': locationKey(location)}),
});

/** Whether a row of `assets` is among them. */
export const isChosen = (chosen: Chosen): Expression<SqlBool> => eb.and(chosen);

/** Whether a row's `assetId` is one of theirs. */
export const onChosen = (chosen: Chosen): Expression<SqlBool> =>
  Object.keys(chosen).length === 0
    ? eb.and([])
    : eb(
        sql.ref('assetId'),
        'in',
        eb.selectFrom('assets').select('assets.id').where(isChosen(chosen)),
      );

export const onMachines = (machines: Machines): Expression<SqlBool> => onChosen(chosenOf(machines));

/** The numbers of the orders raised in a range, found machine by machine in a covering index. */
export function numbersRaised(
  query: AnalyticsQuery,
  timeZone: string,
): SelectQueryBuilder<OrgTables, 'assets' | 'orders', {number: number}> {
  const {start, end} = spanOfDays(query.from, query.to, timeZone);
  return eb
    .selectFrom('assets')
    .crossJoin('orders')
    .whereRef('orders.assetId', '=', 'assets.id')
    .where(isChosen(chosenOf(query)))
    .where('orders.createdAt', '>=', start)
    .where('orders.createdAt', '<', end)
    .select('orders.number');
}

export function intervalOf({from, to}: DayRange, timeZone: string): Interval {
  const {start, end} = spanOfDays(from, to, timeZone);
  return {start: Date.parse(start), end: Date.parse(end)};
}

/** The part of an interval that has passed. */
export const upToNow = ({start, end}: Interval, now: string): Interval => ({
  start,
  end: Math.min(end, Date.parse(now)),
});
