import {
  ACTIVE_STATUSES,
  type Asset,
  type AssetChanges,
  assetSearchText,
  matchTag,
  notFound,
  searchKey,
  tagCandidates,
  tagKey,
} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import {nextCount, type OrgContext, type OrgWrite} from '@/db/orgContext';
import {prepared, preparedWrite} from '@/db/prepared';
import {flag, type OrgDb, type Row} from '@/db/tables';

const CHANGES_A_PAGE = 2000;

export const toAsset = (row: Row<'assets'>): Asset => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  tag: row.tag,
  location: row.location,
  model: row.model,
  serial: row.serial,
  status: row.status,
  hasActiveOrder: row.hasActiveOrder === 1,
  meterHours: row.meterHours,
  revision: row.revision,
  createdAt: row.createdAt,
});

const rowsById = prepared((db: OrgDb, id: string) =>
  db.selectFrom('assets').selectAll().where('id', '=', id),
);

const rowsByTag = prepared((db: OrgDb, keys: string[]) =>
  db.selectFrom('assets').selectAll().where('tagKey', 'in', keys),
);

const insertAsset = preparedWrite((db: OrgDb, row: Row<'assets'>) =>
  db.insertInto('assets').values(row),
);

const updateAsset = preparedWrite((db: OrgDb, id: string, fields: Partial<Row<'assets'>>) =>
  db.updateTable('assets').set(fields).where('id', '=', id),
);

/** Null when the asset has no active order. */
const worstActiveOrder = prepared((db: OrgDb, assetId: string) =>
  db
    .selectFrom('orders')
    .select(eb => eb.fn.max<number | null>('machineDown').as('down'))
    .where('assetId', '=', assetId)
    .where('status', 'in', ACTIVE_STATUSES),
);

export async function findAsset({db}: OrgContext, id: string): Promise<Asset | undefined> {
  const [row] = await rowsById(db, id);
  return row && toAsset(row);
}

export async function loadAsset(org: OrgContext, id: string): Promise<Asset> {
  const asset = await findAsset(org, id);
  if (!asset) {
    throw notFound('asset');
  }
  return asset;
}

/** The asset that scanned or typed text stands for. */
export async function assetByTag({db}: OrgContext, text: string): Promise<Asset | undefined> {
  const rows = await rowsByTag(db, tagCandidates(text));
  const row = matchTag(text, key => rows.find(each => each.tagKey === key));
  return row && toAsset(row);
}

/** Every change to an asset goes through here, so that its revision moves and devices hear of it. */
export async function saveAsset(
  org: OrgWrite,
  before: Asset | null,
  changed: Asset,
): Promise<Asset> {
  if (JSON.stringify(before) === JSON.stringify(changed)) {
    return changed;
  }
  const asset = {...changed, revision: await nextCount(org, 'assetRevision')};
  const {id, orgId, ...fields} = asset;
  const row = {
    ...fields,
    hasActiveOrder: flag(asset.hasActiveOrder),
    tagKey: tagKey(asset.tag),
    sortKey: sortKeyOf(asset.name),
    words: searchKey(assetSearchText(asset)),
  };
  await (before ? updateAsset(org.db, id, row) : insertAsset(org.db, {id, orgId, ...row}));
  org.signals.push({kind: 'asset', orgId, id});
  return asset;
}

function inOrderState(asset: Asset, [worst]: {down: number | null}[]): Asset {
  const down = worst?.down ?? null;
  const working = down ? 'down' : 'running';
  return {
    ...asset,
    status: asset.status === 'archived' ? 'archived' : working,
    hasActiveOrder: down !== null,
  };
}

/** The asset with the status that its orders give it. Archived overrides them. */
export async function withOrderState({db}: OrgContext, asset: Asset): Promise<Asset> {
  return inOrderState(asset, await worstActiveOrder(db, asset.id));
}

/** Brings a stored asset into line with its orders. */
export async function followOrders(org: OrgWrite, id: string): Promise<void> {
  const [asset, worst] = await Promise.all([loadAsset(org, id), worstActiveOrder(org.db, id)]);
  await saveAsset(org, asset, inOrderState(asset, worst));
}

export async function assetChanges({db}: OrgContext, asked: number): Promise<AssetChanges> {
  const {assetRevision} = await db
    .selectFrom('organizations')
    .select('assetRevision')
    .executeTakeFirstOrThrow();
  const reset = asked > assetRevision;
  const since = reset ? 0 : asked;
  const changed = await db
    .selectFrom('assets')
    .selectAll()
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(CHANGES_A_PAGE + 1)
    .execute();
  const deleted = await db
    .selectFrom('deletedAssets')
    .selectAll()
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(CHANGES_A_PAGE + 1)
    .execute();
  const revisions = [...changed, ...deleted].map(row => row.revision).sort((a, b) => a - b);
  const more = revisions.length > CHANGES_A_PAGE;
  const revision = (more && revisions[CHANGES_A_PAGE - 1]) || assetRevision;
  return {
    items: changed.filter(row => row.revision <= revision).map(toAsset),
    deletedIds: deleted.filter(row => row.revision <= revision).map(row => row.id),
    revision,
    more,
    reset,
  };
}
