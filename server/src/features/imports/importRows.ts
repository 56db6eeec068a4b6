import {
  type FileLayout,
  type FileRow,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportRecord,
  notFound,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import type {JudgedRow} from './importers';

/** A row that waits to be applied, with what the preview foresaw for it. */
export type WaitingRow = Pick<JudgedRow, 'row' | 'cells' | 'values' | 'keys' | 'outcome'>;

export const loadImport = ({db}: OrgContext, id: string): Promise<Row<'imports'>> =>
  db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('state', '!=', 'hidden')
    .executeTakeFirstOrThrow(() => notFound('import'));

export const problemsAfter = (
  {db}: OrgContext,
  importId: string,
  row: number,
  limit: number,
): Promise<Row<'importProblems'>[]> =>
  db
    .selectFrom('importProblems')
    .selectAll()
    .where('importId', '=', importId)
    .where('position', '>', row)
    .orderBy('position')
    .limit(limit)
    .execute();

export async function importRecord(org: OrgContext, id: string): Promise<ImportRecord> {
  const {kind, state, layout, counts, firstRows, done, total, failure, createdAt} =
    await loadImport(org, id);
  const problems = await problemsAfter(org, id, 0, IMPORT_LIMITS.problemsShown);
  return {
    id,
    kind,
    state,
    ...JSON.parse(layout),
    counts: JSON.parse(counts),
    problems: problems.map(({position, column, message}) => ({row: position, column, message})),
    firstRows: JSON.parse(firstRows),
    progress: {done, total},
    failure,
    createdAt,
  };
}

export async function updateImport(
  {db}: OrgContext,
  id: string,
  fields: Partial<Row<'imports'>>,
): Promise<void> {
  await db.updateTable('imports').set(fields).where('id', '=', id).execute();
}

/** Keeps those of the rows that have a fault. */
export async function addProblems(
  {db}: OrgContext,
  {id, kind, layout}: Pick<Row<'imports'>, 'id' | 'kind' | 'layout'>,
  rows: FileRow[],
): Promise<void> {
  const {columns}: FileLayout = JSON.parse(layout);
  const problems = rows.flatMap(({row, cells, fault}) =>
    fault
      ? {
          importId: id,
          position: row,
          column:
            columns[fault.field] ??
            IMPORT_FIELDS[kind][fault.field]?.label ??
            Object.values(columns)[0] ??
            '',
          message: fault.message,
          cells: JSON.stringify(cells),
        }
      : [],
  );
  if (problems.length > 0) {
    await db.insertInto('importProblems').values(problems).execute();
  }
}
