import {isActive, keepsAssetDown, type Order} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {followOrders} from './assetRows';

const bearingOnAsset = (order: Order | null): string =>
  order && isActive(order.status) ? `${order.assetId} ${keepsAssetDown(order)}` : '';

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
