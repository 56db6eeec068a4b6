import {
  type Changes,
  redactFor,
  seesCosts,
  SYNC_KINDS,
  type SyncCursor,
  type SyncKind,
  type SyncRecords,
  type SyncStatus,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {type Caller, digestOf} from '@/http/sessions';
import {lastRevision, type LogRow, logSince} from './changeLog';
import {seesOffers, TAKERS} from './orderSource';
import {type Source, SOURCES} from './sources';

const ROWS_A_PAGE = 2000;

/** A copy that lacks more orders than this is quicker started afresh. */
const ORDERS_A_PAGE = 200;

type Item = SyncRecords[SyncKind];

/** Some rows of one kind's log, with their records as they are now. */
export interface Batch {
  kind: SyncKind;
  rows: LogRow[];
  records: Map<string, Item>;
}

const sourceOf = (kind: SyncKind): Source<Item> => SOURCES[kind];

const epochs = prepared((db: OrgDb) => db.selectFrom('syncEpochs').select('epoch'));

const inboxMarks = prepared((db: OrgDb, userId: string) => {
  const own = db.selectFrom('notices').where('userId', '=', userId);
  return db.selectNoFrom([
    own.select(db.fn.max('position').as('last')).as('last'),
    own.select(db.fn.countAll().as('unread')).where('read', '=', 0).as('unread'),
  ]);
});

async function scopeOf({db, orgId}: OrgContext, viewer: Caller): Promise<string> {
  const [{epoch = ''} = {}] = await epochs(db);
  const sight = [viewer.role, seesOffers(viewer), seesCosts(viewer), viewer.guestAssetIds];
  return digestOf(JSON.stringify([orgId, epoch, sight])).slice(0, 12);
}

export async function inboxMarkOf({db}: OrgContext, userId: string): Promise<string> {
  const [marks] = await inboxMarks(db, userId);
  return `${marks?.last ?? 0}.${marks?.unread}`;
}

export async function syncStatusOf(org: OrgContext, viewer: Caller): Promise<SyncStatus> {
  const revisionOf = async (kind: SyncKind): Promise<[SyncKind, number]> => [
    kind,
    sourceOf(kind).isFor(viewer) ? await lastRevision(org.db, kind) : 0,
  ];
  const [scope, inbox, ...revisions] = await Promise.all([
    scopeOf(org, viewer),
    inboxMarkOf(org, viewer.id),
    ...SYNC_KINDS.map(revisionOf),
  ]);
  return {
    scope,
    revisions: Object.fromEntries(revisions) as SyncStatus['revisions'],
    inbox,
  };
}

async function idsFor(
  org: OrgContext,
  kind: SyncKind,
  rows: LogRow[],
  viewers: Caller[],
): Promise<string[]> {
  const ids = [...new Set(rows.map(row => row.id))];
  return (ids.length > 0 && (await sourceOf(kind).visibleAmong?.(org, ids, viewers))) || ids;
}

async function recordsOf(
  org: OrgContext,
  kind: SyncKind,
  ids: string[],
): Promise<Batch['records']> {
  const records = ids.length > 0 ? await sourceOf(kind).load(org, ids) : [];
  return new Map(records.map(record => [record.id, record]));
}

export async function readBatch(
  org: OrgContext,
  kind: SyncKind,
  rows: LogRow[],
  viewers: Caller[],
): Promise<Batch> {
  return {kind, rows, records: await recordsOf(org, kind, await idsFor(org, kind, rows, viewers))};
}

/** Only someone who could see a record is told that it is gone. */
function couldSee(viewer: Caller, kind: SyncKind, {lostBy}: LogRow): boolean {
  return kind === 'orders'
    ? (lostBy === viewer.id && viewer.role !== 'requester') ||
        (lostBy === TAKERS && seesOffers(viewer))
    : !viewer.guest;
}

/** One user's share of a batch, from behind the revision `since`. */
export function shareOf(
  {kind, rows, records}: Batch,
  viewer: Caller,
  since: number,
): Pick<Changes, 'items' | 'deletedIds'> {
  const {shownTo = (_viewer, record) => record} = sourceOf(kind);
  const items = new Map<string, Item>();
  const deletedIds = new Set<string>();
  for (const row of rows.filter(({revision}) => revision > since)) {
    const record = records.get(row.id);
    const shown = record && shownTo(viewer, record);
    if (shown) {
      items.set(row.id, shown);
    } else if (couldSee(viewer, kind, row)) {
      deletedIds.add(row.id);
    }
  }
  return {items: redactFor(viewer, [...items.values()]), deletedIds: [...deletedIds]};
}

/** The next page for a copy. One that names no scope is taken to be of the present one. */
export async function changesSince(
  org: OrgContext,
  viewer: Caller,
  kind: SyncKind,
  known: Partial<SyncCursor>,
): Promise<Changes> {
  const source = sourceOf(kind);
  const [scope, last] = await Promise.all([scopeOf(org, viewer), lastRevision(org.db, kind)]);
  const {revision: since = Infinity} = known;
  const reset = since > last || scope !== (known.scope ?? scope);
  const nothing = {items: [], deletedIds: [], scope, revision: last, more: false, reset};
  if (!source.isFor(viewer)) {
    return {...nothing, revision: 0};
  }
  const firstIds = reset ? await source.firstIds?.(org, viewer) : undefined;
  if (firstIds) {
    return {...nothing, items: [...(await recordsOf(org, kind, firstIds)).values()]};
  }
  const rows = await logSince(org.db, kind, reset ? 0 : since, ROWS_A_PAGE);
  const revision = rows.at(-1)?.revision ?? last;
  const more = revision < last;
  const ids = await idsFor(org, kind, rows, [viewer]);
  if (kind === 'orders' && (more || ids.length > ORDERS_A_PAGE)) {
    return changesSince(org, viewer, kind, {});
  }
  const batch = {kind, rows, records: await recordsOf(org, kind, ids)};
  return {...shareOf(batch, viewer, 0), scope, revision, more, reset};
}
