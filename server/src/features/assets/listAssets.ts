import {
  type Asset,
  LIMITS,
  locationKey,
  type Page,
  pageQuery,
  searchParam,
  textField,
} from '@mmt/domain';
import type * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {hasWords, sortedPage} from '@/db/paging';
import {assetByTag, toAsset} from './assetRows';

/** A scanned code may hold far more than a tag can, and is then simply unknown. */
export const assetQuery = pageQuery.extend({
  q: searchParam,
  tag: textField('The tag', 0, 4000).optional(),
  location: textField('Location', 0, LIMITS.name).optional(),
});

export async function listAssets(
  org: OrgContext,
  query: z.infer<typeof assetQuery>,
): Promise<Page<Asset>> {
  const {tag, q, location} = query;
  let assets = org.db.selectFrom('assets').selectAll().where(hasWords(q));
  if (tag !== undefined) {
    assets = assets.where('id', '=', (await assetByTag(org, tag))?.id ?? '');
  }
  if (location) {
    assets = assets.where('locationKey', '=', locationKey(location));
  }
  return sortedPage(assets, query, toAsset);
}
