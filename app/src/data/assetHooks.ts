import {type Asset, assetSearchText, searcher, searchKey} from '@mmt/domain';
import {useCallback, useDeferredValue, useMemo} from 'react';
import {askForTag} from '@/api/assets/assetCalls';
import {assetsSeen, shelvedAsset} from '@/redux/assetsSlice';
import {assetsOf, assetWithTag} from '@/sync/lookups';
import {byName} from './directoryHooks';
import {type Fetching, useCachedTopic} from './useCachedTopic';
import {useStoreSelector, useUserSession} from './sessionHooks';

const useAssetFetching = (wanted = true): Fetching =>
  useCachedTopic('assets', useStoreSelector(state => state.assets.complete === true) || !wanted);

const keys = new WeakMap<Asset, string>();

function keyOf(asset: Asset): string {
  const key = keys.get(asset) ?? searchKey(assetSearchText(asset));
  keys.set(asset, key);
  return key;
}

/** The assets on this device that match a search, by name, archived ones included. */
export function useAssets(search = ''): Fetching & {assets: Asset[]} {
  const all = useStoreSelector(assetsOf);
  const words = useDeferredValue(search.trim());
  const sorted = useMemo(() => [...all].sort(byName), [all]);
  const assets = useMemo(() => {
    const matches = searcher(words);
    return words ? sorted.filter(asset => matches(keyOf(asset))) : sorted;
  }, [sorted, words]);
  return {...useAssetFetching(), assets};
}

export function useAsset(id: string | undefined): Fetching & {asset?: Asset} {
  const asset = useStoreSelector(state => (id ? shelvedAsset(state.assets, id) : undefined));
  const fetching = useAssetFetching(id !== undefined);
  return asset ? {asset, loading: false, refresh: fetching.refresh} : fetching;
}

/**
 * Finds the asset that scanned or typed text stands for: on the device first, then on the server.
 * Undefined means that the tag is unknown. It rejects when the server could not be asked.
 */
export function useTagLookup(): (text: string) => Promise<Asset | undefined> {
  const {store, client} = useUserSession();
  return useCallback(
    async text => {
      const local = assetWithTag(store.getState(), text);
      if (local) {
        return local;
      }
      const {items} = await askForTag(client, text);
      store.dispatch(assetsSeen(items));
      return items[0];
    },
    [store, client],
  );
}
