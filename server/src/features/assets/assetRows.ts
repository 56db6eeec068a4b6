import {
  type Asset,
  assetSearchText,
  locationKey,
  notFound,
  posterAssetId,
  searchKey,
  skeletonsFor,
  tagKey,
  tagReader,
  tagSkeleton,
} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {prepared, preparedWrite} from '@/db/prepared';
import {flag, type OrgDb, type Row} from '@/db/tables';
import {recordChanges} from '@/features/sync/changeLog';

const toJson = (value: object | null): string | null => value && JSON.stringify(value);
const fromJson = <T>(text: string | null): T | null => JSON.parse(text ?? 'null');

export const toAsset = (row: Row<'assets'>): Asset => ({
  id: row.id,
  orgId: row.orgId,
  name: row.name,
  tag: row.tag,
  location: row.location,
  model: row.model,
  serial: row.serial,
  notes: row.notes,
  warning: fromJson(row.warning),
  status: row.status,
  downSince: row.downSince,
  hasActiveOrder: row.hasActiveOrder === 1,
  progress: fromJson(row.progress),
  work: fromJson(row.work),
  meterHours: row.meterHours,
  meterReadAt: row.meterReadAt,
  revision: row.revision,
  createdAt: row.createdAt,
  archivedAt: row.archivedAt,
});

export const assetColumns = (asset: Asset): Row<'assets'> => ({
  tagKey: tagKey(asset.tag),
  tagSkeleton: tagSkeleton(asset.tag),
  locationKey: locationKey(asset.location),
  sortKey: sortKeyOf(asset.name),
  words: searchKey(assetSearchText(asset)),
  ...asset,
  warning: toJson(asset.warning),
  hasActiveOrder: flag(asset.hasActiveOrder),
  progress: toJson(asset.progress),
  work: toJson(asset.work),
});

const rowsById = prepared((db: OrgDb, id: string) =>
  db.selectFrom('assets').selectAll().where('id', '=', id),
);

const rowsBySkeleton = prepared((db: OrgDb, skeletons: string[]) =>
  db.selectFrom('assets').selectAll().where('tagSkeleton', 'in', skeletons),
);

const insertAsset = preparedWrite((db: OrgDb, row: Row<'assets'>) =>
  db.insertInto('assets').values(row),
);

const updateAsset = preparedWrite((db: OrgDb, id: string, fields: Partial<Row<'assets'>>) =>
  db.updateTable('assets').set(fields).where('id', '=', id),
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

/** Every asset that some reading of scanned or typed text leads to. */
export async function assetsLike({db}: OrgContext, text: string): Promise<Asset[]> {
  const id = posterAssetId(text);
  const rows = await (id ? rowsById(db, id) : rowsBySkeleton(db, skeletonsFor(text)));
  return rows.map(toAsset);
}

/** The asset that scanned or typed text stands for. */
export const assetByTag = async (org: OrgContext, text: string): Promise<Asset | undefined> =>
  tagReader(await assetsLike(org, text))(text);

/** Stores new assets, and sets their revisions. A batch shares the work of telling devices. */
export async function insertAssets(org: OrgWrite, assets: Asset[]): Promise<void> {
  const first = await recordChanges(
    org,
    'assets',
    assets.map(asset => asset.id),
  );
  for (const [offset, asset] of assets.entries()) {
    asset.revision = first + offset;
    await insertAsset(org.db, assetColumns(asset));
  }
}

/** Every change to an asset goes through here, so that its revision moves and devices hear of it. */
export async function saveAsset(org: OrgWrite, before: Asset, changed: Asset): Promise<Asset> {
  if (JSON.stringify(before) === JSON.stringify(changed)) {
    return changed;
  }
  const asset = {...changed, revision: await recordChanges(org, 'assets', [changed.id])};
  const {id, orgId: _owner, ...row} = assetColumns(asset);
  await updateAsset(org.db, id, row);
  return asset;
}
