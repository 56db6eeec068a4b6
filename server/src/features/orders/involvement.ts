import type {Actor} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type {PlantTables} from '../../db/tables';

/** A person's tie to an order. With no `as`, raising it and being assigned both count. */
export interface Tie {
  userId: string;
  as?: 'assigned' | 'requested';
}

const eb = expressionBuilder<
  PlantTables & {tied: PlantTables['orderPeople']; ofAsset: PlantTables['orders']},
  'orders' | 'orderPeople' | 'tied' | 'ofAsset'
>();

/** The domain's `maySee` as ties: a manager needs none. */
export const tiesToSee = ({id, role}: Actor): Tie[] =>
  role === 'manager' ? [] : [{userId: id, as: role === 'requester' ? 'requested' : undefined}];

/** True of an `orderPeople` row that is this tie. */
export const isTie = (
  {userId, as}: Tie,
  table: 'orderPeople' | 'tied' = 'orderPeople',
): Expression<SqlBool> =>
  eb.and([eb(`${table}.userId`, '=', userId), ...(as ? [eb(`${table}.${as}`, '=', 1)] : [])]);

type Tied = 'orders' | 'orderPeople' | 'ofAsset';

const tieOf = (tie: Tie, table: Tied) =>
  eb
    .selectFrom('orderPeople as tied')
    .select('tied.number')
    .whereRef('tied.status', '=', `${table}.status`)
    .whereRef('tied.number', '=', `${table}.number`)
    .where(isTie(tie, 'tied'));

/** True of a row of `table` whose order has this tie. */
export const hasTie = (tie: Tie, table: Tied = 'orders'): Expression<SqlBool> =>
  eb.exists(tieOf(tie, table));

/**
 * The same of `orders`, for rows that nearly all have the tie. The offset makes PostgreSQL check
 * them one by one and stop with the page, where it would join all of the person's orders first.
 */
export const stillHasTie = (tie: Tie): Expression<SqlBool> =>
  eb.exists(tieOf(tie, 'orders').limit(sql.lit(1)).offset(sql.lit(0)));

/** The people of whom the domain's `canTakeWork` is false. */
export const unableToWork = (): SelectQueryBuilder<PlantTables, 'users', {id: string}> =>
  expressionBuilder<PlantTables, never>()
    .selectFrom('users')
    .select('users.id')
    .where(user => user.or([user('users.active', '=', 0), user('users.role', '=', 'requester')]));

/** Those of them who still have active orders. */
export const strandedPeople = (): SelectQueryBuilder<PlantTables, 'users', {id: string}> =>
  unableToWork().where(
    'users.id',
    'in',
    expressionBuilder<PlantTables, never>()
      .selectFrom('homeCounts')
      .select('homeCounts.key')
      .where('homeCounts.kind', '=', 'assignee')
      .where('homeCounts.count', '>', 0),
  );
