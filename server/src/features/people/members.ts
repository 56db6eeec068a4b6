import type {Member, Self} from '@mmt/domain';
import {sortKeyOf} from '../../db/paging';
import type {Plant} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb, Row} from '../../db/tables';

export const toMember = (row: Row<'users'>): Member => ({
  id: row.id,
  orgId: row.orgId,
  authId: row.authId,
  name: row.name,
  email: row.email,
  role: row.role,
  hourlyRate: row.hourlyRate,
  active: row.active === 1,
});

export const toSelf = (row: Row<'users'>): Self => ({
  ...toMember(row),
  named: row.named === 1,
  pushToken: row.pushToken,
  mutedNotices: JSON.parse(row.mutedNotices),
});

/** The columns that change with a name, when one is given. */
export const namedAs = (name: string | undefined): Partial<Row<'users'>> =>
  name === undefined ? {} : {name, named: 1, sortKey: sortKeyOf(name)};

const activeManagers = prepared((db: PlantDb) =>
  db.selectFrom('users').select('id').where('role', '=', 'manager').where('active', '=', 1),
);

export async function activeManagerIds({db}: Pick<Plant, 'db'>): Promise<string[]> {
  return (await activeManagers(db)).map(row => row.id);
}
