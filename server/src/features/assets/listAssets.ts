import {
  type Asset,
  ASSET_STATUSES,
  locationKey,
  locationParam,
  type Page,
  pageQuery,
  scannedTextField,
  searchParam,
} from '@mmt/domain';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {hasWords, machineNames, sortedPage} from '@/db/paging';
import {assetByTag, toAsset} from './assetRows';

export const assetQuery = pageQuery.extend({
  q: searchParam,
  tag: scannedTextField.optional(),
  location: locationParam,
  status: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.enum(ASSET_STATUSES)))
    .optional(),
});

export async function listAssets(
  org: OrgContext,
  query: z.infer<typeof assetQuery>,
): Promise<Page<Asset>> {
  const {tag, q, location, status} = query;
  let assets = org.db
    .selectFrom('assets')
    .selectAll()
    .where(hasWords(q, await machineNames(org.db, q)));
  if (tag !== undefined) {
    assets = assets.where('id', '=', (await assetByTag(org, tag))?.id ?? '');
  }
  if (location) {
    assets = assets.where('locationKey', '=', locationKey(location));
  }
  if (status) {
    assets = assets.where('status', 'in', [...new Set(status)]);
  }
  return sortedPage(assets, query, toAsset);
}
