import type {OrgContext} from './orgContext';
import {prepared} from './prepared';
import type {OrgDb, Row} from './tables';

export type UsersById = ReadonlyMap<string, Row<'users'>>;

const rowsById = prepared((db: OrgDb, ids: string[]) =>
  db.selectFrom('users').selectAll().where('id', 'in', ids),
);

/**
 * Holds at least those of `ids` who exist. A transaction reads each person once, so this does not
 * show a change that it has made to them since.
 */
export async function usersById(
  {db, people}: Pick<OrgContext, 'db' | 'people'>,
  ids: Iterable<string>,
): Promise<UsersById> {
  const unread = [...new Set(ids)].filter(id => !people.has(id));
  const rows = unread.length > 0 ? await rowsById(db, unread) : [];
  rows.forEach(row => people.set(row.id, row));
  return people;
}
