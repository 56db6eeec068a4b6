import {
  ACTIVE_STATUSES,
  activityOf,
  type Asset,
  type AssetStatus,
  isActive,
  keepsAssetDown,
  type Order,
  progressOf,
} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {ongoingStopStart} from '@/features/analytics/stopRows';
import {loadAsset, saveAsset} from './assetRows';

const activeOrders = prepared((db: OrgDb, assetId: string) =>
  db
    .selectFrom('orders')
    .select(['status', 'statusAt', 'seenAt', 'answeredAt', 'source', 'machineDown'])
    .where('assetId', '=', assetId)
    .where('status', 'in', ACTIVE_STATUSES),
);

export const statusOf = (archived: boolean, downSince: string | null): AssetStatus =>
  archived ? 'archived' : downSince ? 'down' : 'running';

/** The asset in the state that its orders give it. */
export async function withOrderState(org: OrgContext, asset: Asset): Promise<Asset> {
  const rows = await activeOrders(org.db, asset.id);
  const orders = rows.map(row => ({...row, machineDown: row.machineDown === 1}));
  const stopping = orders.find(order => order.machineDown);
  const downSince = stopping
    ? ((await ongoingStopStart(org, asset.id)) ?? stopping.statusAt)
    : null;
  const status = statusOf(asset.status === 'archived', downSince);
  return {...asset, ...activityOf(orders), downSince, status};
}

/** Brings a stored asset into line with its orders. */
export async function followOrders(org: OrgWrite, id: string): Promise<void> {
  const asset = await loadAsset(org, id);
  await saveAsset(org, asset, await withOrderState(org, asset));
}

const bearingOnAsset = (order: Order | null): string =>
  order && isActive(order.status)
    ? JSON.stringify([order.assetId, keepsAssetDown(order), progressOf(order)])
    : '';

/** Brings the assets that a stored change of an order bears on into line with it. */
export async function updateAssetState(
  org: OrgWrite,
  before: Order | null,
  after: Order,
): Promise<void> {
  if (bearingOnAsset(before) !== bearingOnAsset(after)) {
    for (const id of new Set([(before ?? after).assetId, after.assetId])) {
      await followOrders(org, id);
    }
  }
}
