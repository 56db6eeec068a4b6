import {type Asset, type AssetStatus, locationKey} from '@mmt/domain';
import {useMemo} from 'react';
import {useAssets} from '@/data/assetHooks';
import type {Fetching} from '@/data/fetchingOf';

export interface AssetFilter {
  q?: string;
  status?: AssetStatus;
  location?: string;
}

/** Without a status, archived assets are left out, and `hidden` counts them. */
export function useFilteredAssets({
  q,
  status,
  location = '',
}: AssetFilter): Fetching & {shown: Asset[]; hidden: number} {
  const {assets, ...fetching} = useAssets(q);
  const found = useMemo(() => {
    const place = locationKey(location);
    const there = place ? assets.filter(asset => locationKey(asset.location) === place) : assets;
    const shown = there.filter(asset =>
      status ? asset.status === status : asset.status !== 'archived',
    );
    return {shown, hidden: status ? 0 : there.length - shown.length};
  }, [assets, status, location]);
  return {...fetching, ...found};
}
