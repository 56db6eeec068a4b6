import type {Actor} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type {OrgTables} from '@/db/tables';

/** A person's tie to an order. With no `as`, raising it and being assigned both count. */
export interface ParticipantFilter {
  userId: string;
  as?: 'assigned' | 'requested';
}

const eb = expressionBuilder<
  OrgTables & {tied: OrgTables['orderPeople']; ofAsset: OrgTables['orders']},
  'orders' | 'orderPeople' | 'tied' | 'ofAsset'
>();

/** The domain's `maySee` as ties: a manager needs none. */
export const visibilityFilters = ({id, role}: Actor): ParticipantFilter[] =>
  role === 'manager' ? [] : [{userId: id, as: role === 'requester' ? 'requested' : undefined}];

/** True of an `orderPeople` row that is this tie. */
export const isParticipantFilter = (
  {userId, as}: ParticipantFilter,
  table: 'orderPeople' | 'tied' = 'orderPeople',
): Expression<SqlBool> =>
  eb.and([eb(`${table}.userId`, '=', userId), ...(as ? [eb(`${table}.${as}`, '=', 1)] : [])]);

/**
 * The offset makes PostgreSQL look each one up and stop with the page, where it might read all of
 * the person's orders for each.
 */
export const participantExists = (
  tie: ParticipantFilter,
  ...ofOrder: Expression<SqlBool>[]
): Expression<SqlBool> =>
  eb.exists(
    eb
      .selectFrom('orderPeople as tied')
      .select('tied.number')
      .where(eb.and([...ofOrder, isParticipantFilter(tie, 'tied')]))
      .limit(sql.lit(1))
      .offset(sql.lit(0)),
  );

/** True of a row of `table` whose order has this tie. */
export const hasParticipant = (
  tie: ParticipantFilter,
  table: 'orders' | 'orderPeople' | 'ofAsset' = 'orders',
): Expression<SqlBool> =>
  participantExists(
    tie,
    eb('tied.status', '=', eb.ref(`${table}.status`)),
    eb('tied.number', '=', eb.ref(`${table}.number`)),
  );

/** The people of whom the domain's `canTakeWork` is false. */
export const unableToWork = (): SelectQueryBuilder<OrgTables, 'users', {id: string}> =>
  expressionBuilder<OrgTables, never>()
    .selectFrom('users')
    .select('users.id')
    .where(user => user.or([user('users.active', '=', 0), user('users.role', '=', 'requester')]));

/** Those of them who still have active orders. */
export const strandedPeople = (): SelectQueryBuilder<OrgTables, 'users', {id: string}> =>
  unableToWork().where(
    'users.id',
    'in',
    expressionBuilder<OrgTables, never>()
      .selectFrom('homeCounts')
      .select('homeCounts.key')
      .where('homeCounts.kind', '=', 'assignee')
      .where('homeCounts.count', '>', 0),
  );
