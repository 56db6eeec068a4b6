import {type Actor, takesWork} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type {OrgTables} from '@/db/tables';

/** A user's part in an order. With no `as`, raising it and being assigned both count. */
export interface ParticipantFilter {
  userId: string;
  /** For a `taker` those two count, and so does every order that is on offer. */
  as?: 'assigned' | 'requested' | 'taker';
}

const eb = expressionBuilder<
  OrgTables & {participant: OrgTables['orderPeople']; ofAsset: OrgTables['orders']},
  'orders' | 'orderPeople' | 'participant' | 'ofAsset'
>();

/** The domain's `maySee` as filters: a manager needs none. */
export function visibilityFilters(actor: Actor): ParticipantFilter[] {
  const crew = takesWork(actor) ? 'taker' : undefined;
  return actor.role === 'manager'
    ? []
    : [{userId: actor.id, as: actor.role === 'requester' ? 'requested' : crew}];
}

/** True of an `orderPeople` row that meets this filter. */
export const isParticipant = (
  {userId, as}: ParticipantFilter,
  table: 'orderPeople' | 'participant' = 'orderPeople',
): Expression<SqlBool> =>
  eb.and([
    eb(`${table}.userId`, '=', userId),
    ...(as && as !== 'taker' ? [eb(`${table}.${as}`, '=', 1)] : []),
  ]);

/**
 * The offset makes PostgreSQL look each one up and stop with the page, where it might read all of
 * the person's orders for each.
 */
export const participantExists = (
  filter: ParticipantFilter,
  ...ofOrder: Expression<SqlBool>[]
): Expression<SqlBool> =>
  eb.exists(
    eb
      .selectFrom('orderPeople as participant')
      .select('participant.number')
      .where(eb.and([...ofOrder, isParticipant(filter, 'participant')]))
      .limit(sql.lit(1))
      .offset(sql.lit(0)),
  );

/** True of a row of `table` whose order meets this filter. */
export const hasParticipant = (
  filter: ParticipantFilter,
  table: 'orders' | 'orderPeople' | 'ofAsset' = 'orders',
): Expression<SqlBool> =>
  participantExists(
    filter,
    eb('participant.status', '=', eb.ref(`${table}.status`)),
    eb('participant.number', '=', eb.ref(`${table}.number`)),
  );

export const IS_HANDED_OVER = sql<SqlBool>`orders."handedOver" = 1`;
export const IS_ON_OFFER = sql<SqlBool>`(orders.status = 'open' or ${IS_HANDED_OVER})`;

/** A user's `own` orders, and for a taker those on offer too. */
export const orOffered = (
  {as}: ParticipantFilter,
  own: Expression<SqlBool>,
  offered: Expression<SqlBool> = IS_ON_OFFER,
): Expression<SqlBool> => (as === 'taker' ? eb.or([offered, own]) : own);

/** True of an `orders` row that this user may see. */
export const visibleTo = (actor: Actor): Expression<SqlBool> =>
  eb.and(visibilityFilters(actor).map(filter => orOffered(filter, hasParticipant(filter))));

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
