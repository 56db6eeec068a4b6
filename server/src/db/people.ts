import type {Plant} from './plant';
import {prepared} from './prepared';
import type {PlantDb, Row} from './tables';

export type People = ReadonlyMap<string, Row<'users'>>;

const rowsById = prepared((db: PlantDb, ids: string[]) =>
  db.selectFrom('users').selectAll().where('id', 'in', ids),
);

/**
 * Holds at least those of `ids` who exist. A transaction reads each person once, so this does not
 * show a change that it has made to them since.
 */
export async function peopleById(
  {db, people}: Pick<Plant, 'db' | 'people'>,
  ids: Iterable<string>,
): Promise<People> {
  const unread = [...new Set(ids)].filter(id => !people.has(id));
  const rows = unread.length > 0 ? await rowsById(db, unread) : [];
  rows.forEach(row => people.set(row.id, row));
  return people;
}
