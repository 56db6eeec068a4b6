import {randomUUID} from 'node:crypto';
import type {SyncKind} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {prepared, preparedWrite} from '@/db/prepared';
import type {OrgDb, Row, UnscopedDb} from '@/db/tables';

/** A transaction that holds its organization's lock, so that revisions commit in their order. */
export type LockedOrg = Pick<OrgWrite, 'db' | 'orgId' | 'signals'>;

export type LogRow = Pick<Row<'changeLog'>, 'id' | 'lostBy' | 'revision'>;

const ROWS_A_STATEMENT = 20;

const lastRevisions = prepared((db: OrgDb, kind: SyncKind) =>
  db
    .selectFrom('changeLog')
    .select(eb => eb.fn.max<number | null>('revision').as('revision'))
    .where('kind', '=', kind),
);

const putRows = preparedWrite((db: OrgDb, kind: SyncKind, rows: LogRow[]) =>
  db
    .insertInto('changeLog')
    .values(rows.map(row => ({...row, kind})))
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'kind', 'id', 'lostBy'])
        .doUpdateSet(eb => ({revision: eb.ref('excluded.revision')})),
    ),
);

export const logSince = prepared((db: OrgDb, kind: SyncKind, since: number, limit: number) =>
  db
    .selectFrom('changeLog')
    .select(['id', 'lostBy', 'revision'])
    .where('kind', '=', kind)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(limit),
);

export async function lastRevision(db: OrgDb, kind: SyncKind): Promise<number> {
  return (await lastRevisions(db, kind))[0]?.revision ?? 0;
}

export async function appendToLog(
  {db, orgId, signals}: LockedOrg,
  kind: SyncKind,
  entries: Omit<LogRow, 'revision'>[],
): Promise<number> {
  const first = (await lastRevision(db, kind)) + 1;
  const rows = entries.map((entry, offset) => ({...entry, revision: first + offset}));
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await putRows(db, kind, rows.slice(start, start + ROWS_A_STATEMENT));
  }
  const signalled = signals.some(
    each => each.kind === 'changed' && each.orgId === orgId && each.of === kind,
  );
  if (rows.length > 0 && !signalled) {
    signals.push({kind: 'changed', orgId, of: kind, since: first - 1});
  }
  return first;
}

/**
 * Notes that these distinct records were made, changed or deleted, which is all that devices need to
 * get them. It gives the revision of the first; the others count up from it.
 */
export const recordChanges = (org: LockedOrg, kind: SyncKind, ids: string[]): Promise<number> =>
  appendToLog(
    org,
    kind,
    ids.map(id => ({id, lostBy: ''})),
  );

/** Makes the devices of every organization start their copies afresh, as they must after a restore. */
export async function startSyncEpoch(db: UnscopedDb): Promise<void> {
  await db.deleteFrom('syncEpochs').execute();
  for (const {orgId} of await db.selectFrom('organizations').select('orgId').execute()) {
    await db.insertInto('syncEpochs').values({orgId, epoch: randomUUID()}).execute();
  }
}
