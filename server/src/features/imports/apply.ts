import {
  DomainError,
  faultOf,
  type FileRow,
  forbidden,
  type ImportRecord,
  wallClock,
} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {findUser, toActor} from '@/db/users';
import {judgeRows} from './importers';
import {addProblems, loadImport, updateImport, type WaitingRow} from './importRows';

/** How long one step may go on writing, since the plant's other writes wait for it. */
const STEP_MS = 50;

/** The rows that a write has turned down, by their number. */
export type Refusals = Map<number, FileRow['fault']>;

/** Undoes a step in which a row was turned down half written. The next try leaves that row out. */
export class RowRefused extends Error {}

/**
 * Applies some of an import's waiting rows, and takes them off its list in the same transaction. So
 * a row is applied once, whatever crashes and however many processes help. It gives how many
 * are done, or false when none is left.
 */
export async function applyStep(
  org: OrgWrite,
  id: string,
  refusals: Refusals,
): Promise<number | false> {
  const head = await loadImport(org, id);
  if (head.state !== 'running') {
    return false;
  }
  const batch = await org.db
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', id)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!batch) {
    await updateImport(org, id, {state: 'done'});
    return false;
  }
  const manager = await findUser(org, head.userId);
  if (!manager?.active || manager.role !== 'manager') {
    throw forbidden('The person who applied it is no longer a manager.');
  }

  const waiting: WaitingRow[] = JSON.parse(batch.rows);
  const {judged, flush} = await judgeRows(
    org,
    head.kind,
    waiting.map(row => Object.assign(row, {fault: refusals.get(row.row)})),
    {actor: toActor(manager, org.settings), now: org.now, clock: wallClock(org.timeZone)},
  );
  const counts: ImportRecord['counts'] = JSON.parse(head.counts);
  const until = performance.now() + STEP_MS;
  let taken = 0;
  for (const {row, outcome, write} of judged) {
    await write?.(org).catch(error => {
      if (error instanceof DomainError) {
        refusals.set(row, faultOf(error));
        throw new RowRefused();
      }
      throw error;
    });
    counts[outcome]++;
    taken++;
    if (performance.now() > until) {
      break;
    }
  }
  await flush?.(org);

  waiting.splice(0, taken).forEach(({outcome}) => counts[outcome]--);
  await addProblems(org, head, judged.slice(0, taken));
  await org.db
    .deleteFrom('importBatches')
    .where('importId', '=', id)
    .where('position', '=', batch.position)
    .execute();
  if (waiting.length > 0) {
    await org.db
      .insertInto('importBatches')
      .values({...batch, rows: JSON.stringify(waiting)})
      .execute();
  }
  await updateImport(org, id, {counts: JSON.stringify(counts), done: head.done + taken});
  return head.done + taken;
}
