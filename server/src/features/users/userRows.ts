import type {UserRecord, CurrentUser} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';

export const toUser = (row: Row<'users'>): UserRecord => ({
  id: row.id,
  orgId: row.orgId,
  authId: row.authId,
  name: row.name,
  email: row.email,
  role: row.role,
  hourlyRate: row.hourlyRate,
  active: row.active === 1,
  shared: row.shared === 1,
  guest: row.guest === 1,
});

export const toCurrentUser = (row: Row<'users'>): CurrentUser => ({
  ...toUser(row),
  named: row.named === 1,
  pushToken: row.pushToken,
  mutedNotices: JSON.parse(row.mutedNotices),
});

/** The columns that change with a name, when one is given. */
export const namedAs = (name: string | undefined): Partial<Row<'users'>> =>
  name === undefined ? {} : {name, named: 1, sortKey: sortKeyOf(name)};

const activeManagers = prepared((db: OrgDb) =>
  db.selectFrom('users').select('id').where('role', '=', 'manager').where('active', '=', 1),
);

export async function activeManagerIds({db}: Pick<OrgContext, 'db'>): Promise<string[]> {
  return (await activeManagers(db)).map(row => row.id);
}
