import {randomUUID} from 'node:crypto';
import {open} from 'node:fs/promises';
import {
  type Actor,
  type FileRow,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportRecord,
  wallClock,
  withoutEmpty,
} from '@mmt/domain';
import {type Backend, type OrgFacts, writeOrg} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {startLongJob} from '@/longJob';
import {type JudgedRow, judgeRows} from './importers';
import {addProblems, type WaitingRow} from './importRows';
import type {ReadResult} from './sheetWorker';

async function* batchesIn(path: string, sizes: number[]): AsyncGenerator<FileRow[]> {
  const file = await open(path);
  try {
    for (const size of sizes) {
      yield JSON.parse((await file.read(Buffer.alloc(size))).buffer.toString());
    }
  } finally {
    await file.close();
  }
}

const toWaiting = ({row, cells, values, keys, outcome}: JudgedRow): WaitingRow => ({
  row,
  cells,
  values,
  keys,
  outcome,
});

/**
 * Judges a file's rows a batch at a time, and stores those that are to be applied and the problems.
 * It gives the columns that turn the import into a preview.
 */
export async function stageImport(
  backend: Backend,
  {orgId, timeZone}: OrgFacts,
  actor: Actor,
  {kind, path, layout, batchBytes}: ReadResult & {kind: ImportKind; path: string},
): Promise<Pick<Row<'imports'>, 'id' | 'state' | 'counts' | 'firstRows' | 'total'>> {
  const context = {actor, now: backend.clock().toISOString(), clock: wallClock(timeZone)};
  const head = {id: randomUUID(), kind, layout: JSON.stringify(layout)};
  const blank = {state: 'hidden', counts: '', firstRows: '', done: 0, total: 0} as const;
  await writeOrg(backend, orgId, ({db}) =>
    db
      .insertInto('imports')
      .values({...head, ...blank, userId: actor.id, createdAt: context.now})
      .execute(),
  );

  const counts: ImportRecord['counts'] = {create: 0, update: 0, same: 0, problem: 0};
  let first: JudgedRow[] = [];
  let position = 0;
  const {giveWay} = startLongJob();
  for await (const rows of batchesIn(path, batchBytes)) {
    await writeOrg(backend, orgId, async org => {
      const {judged} = await judgeRows(org, kind, rows, context);
      const waiting = judged.filter(row => row.write).map(toWaiting);
      if (waiting.length > 0) {
        await org.db
          .insertInto('importBatches')
          .values({importId: head.id, position: position++, rows: JSON.stringify(waiting)})
          .execute();
      }
      await addProblems(org, head, judged);
      judged.forEach(({outcome}) => counts[outcome]++);
      first = [...first, ...judged.filter(row => row.shown)]
        .sort((a, b) => a.row - b.row)
        .slice(0, IMPORT_LIMITS.rowsShown);
    });
    await giveWay();
  }

  const firstRows = first.map(({row, outcome, shown = {}}) => ({
    row,
    outcome,
    values: withoutEmpty(shown),
  }));
  return {
    id: head.id,
    state: 'preview',
    counts: JSON.stringify(counts),
    firstRows: JSON.stringify(firstRows),
    total: counts.create + counts.update,
  };
}
