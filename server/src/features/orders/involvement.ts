import type {Actor} from '@mmt/domain';
import {type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool} from 'kysely';
import type {PlantTables} from '../../db/tables';

/** A person's tie to an order. With no `as`, raising it and being assigned both count. */
export interface Tie {
  userId: string;
  as?: 'assigned' | 'requested';
}

const eb = expressionBuilder<PlantTables, 'orders' | 'orderPeople'>();

/** The domain's `maySee` as ties: a manager needs none. */
export const tiesToSee = ({id, role}: Actor): Tie[] =>
  role === 'manager' ? [] : [{userId: id, as: role === 'requester' ? 'requested' : undefined}];

/** True of an `orderPeople` row that is this tie. */
export const isTie = ({userId, as}: Tie): Expression<SqlBool> =>
  eb.and([eb('orderPeople.userId', '=', userId), ...(as ? [eb(`orderPeople.${as}`, '=', 1)] : [])]);

/** True of an `orders` row that has this tie. */
export const hasTie = (tie: Tie): Expression<SqlBool> =>
  eb.exists(
    expressionBuilder<PlantTables, 'orders'>()
      .selectFrom('orderPeople')
      .select('orderPeople.number')
      .whereRef('orderPeople.status', '=', 'orders.status')
      .whereRef('orderPeople.number', '=', 'orders.number')
      .where(isTie(tie)),
  );

/** The people of whom the domain's `canTakeWork` is false. */
export const unableToWork = (): SelectQueryBuilder<PlantTables, 'users', {id: string}> =>
  expressionBuilder<PlantTables, never>()
    .selectFrom('users')
    .select('users.id')
    .where(user => user.or([user('users.active', '=', 0), user('users.role', '=', 'requester')]));
