import {
  type Asset,
  type AssetInput,
  type AssetPatch,
  assetSearch,
  type AssetWarning,
  type Fix,
  isActive,
  locationsOf,
  maySeeFixes,
  type MeterInput,
  NO_WARNING,
  type OrderRow,
  type Page,
  type PlantLocation,
  stands,
  type WarningEvent,
} from '@mmt/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {mutation} from '@/api/mutation';
import {BY_CURSOR, plantApi} from '@/api/plantApi';
import {assetScannedFor, assetWithTag, recordOf} from '@/sync/lookups';
import type {StoreState} from '@/sync/userStore';
import {useCopy, useRecord} from './copyHooks';
import {byName} from './directoryHooks';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useQueued, useSubmit} from './queueHooks';
import {useMe, useOnline, useStoreSelector, useUserSession} from './sessionHooks';
import {useLoadMore} from './useLoadMore';
import {keptReply, useOfflineQuery} from './useOfflineQuery';
import {useQueuedStops} from './useQueuedStops';
import {useSearch} from './useSearch';
import {useWrite, type Write} from './useWrite';

type OfAsset<Fields> = Fields & {id: string};
type FixesPage = Page<Fix> & Pick<Asset, 'revision'>;

export const LAST_FIXES = 3;

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    taggedAssets: build.query<Page<Asset>, string>({
      query: tag => ({url: '/assets', params: {tag}}),
    }),
    // The spare one takes the place of the order that is being read, or shows that there are more.
    lastFixes: build.query<FixesPage, string>({
      query: id => ({url: `/assets/${id}/fixes`, params: {limit: LAST_FIXES + 1}}),
      providesTags: (_page, _error, id) => [{type: 'fixes', id}],
      extraOptions: {offline: true},
    }),
    allFixes: build.infiniteQuery<FixesPage, string, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({queryArg: id, pageParam: cursor}) => ({
        url: `/assets/${id}/fixes`,
        params: {cursor},
      }),
    }),
    pastWarnings: build.query<WarningEvent[], string>({
      query: id => ({url: `/assets/${id}/warnings`, allPages: true}),
    }),
    addAsset: mutation<Asset, AssetInput>(build, {
      query: data => ({method: 'POST', url: '/assets', data}),
      correct: ({id}, data) => ({method: 'PATCH', url: `/assets/${id}`, data}),
      invalidatesTags: ['assets'],
    }),
    changeAsset: mutation<Asset, OfAsset<AssetPatch>>(build, {
      query: ({id, ...data}) => ({method: 'PATCH', url: `/assets/${id}`, data}),
      invalidatesTags: ['assets'],
    }),
    removeAsset: mutation<Asset | undefined, string>(build, {
      query: id => ({method: 'DELETE', url: `/assets/${id}`}),
      invalidatesTags: ['assets', 'plans'],
    }),
    recordMeter: mutation<Asset, OfAsset<MeterInput>>(build, {
      query: ({id, ...data}) => ({method: 'POST', url: `/assets/${id}/meter`, data}),
      invalidatesTags: ['assets', 'plans'],
    }),
  }),
});

export const useAddAsset = (): Write<Asset, AssetInput> => useWrite(endpoints.addAsset);
export const useChangeAsset = (): Write<Asset, OfAsset<AssetPatch>> =>
  useWrite(endpoints.changeAsset);
export const useRecordMeter = (): Write<Asset, OfAsset<MeterInput>> =>
  useWrite(endpoints.recordMeter);

/** Answers with the asset if it has orders, and so was archived instead. */
export const useRemoveAsset = (): Write<Asset | undefined, string> =>
  useWrite(endpoints.removeAsset);

/** The assets on this device, archived ones included: by name, or the best match of a search first. */
export function useAssets(search = ''): Fetching & {assets: Asset[]} {
  const {items, ...fetching} = useCopy('assets');
  const sorted = useMemo(() => [...items].sort(byName), [items]);
  const withStops = useQueuedStops();
  const shown = useMemo(() => sorted.map(withStops), [sorted, withStops]);
  return {...fetching, assets: useSearch(assetSearch, shown, search)};
}

export function useAsset(id: string | undefined): Fetching & {asset?: Asset} {
  const {record, ...fetching} = useRecord('assets', id);
  const withStops = useQueuedStops();
  return {...fetching, asset: useMemo(() => record && withStops(record), [record, withStops])};
}

export function useLocations(): PlantLocation[] {
  const {items} = useCopy('assets');
  return useMemo(() => locationsOf(items), [items]);
}

export interface TagLookup {
  /** The asset on this device that scanned or typed text stands for. */
  onDevice(text: string): Asset | undefined;
  /** Whether it stands for this order's machine, which the device may not have yet. */
  proves(order: OrderRow, text: string): boolean;
  /** Also asks the server, and rejects when that cannot be reached. */
  anywhere(text: string): Promise<Asset | undefined>;
}

export function useTagLookup(): TagLookup {
  const {store, cacheSync} = useUserSession();
  return useMemo(
    () => ({
      onDevice: text => assetWithTag(store.getState(), text),
      proves: (order, text) => assetScannedFor(store.getState(), order, text)?.id === order.assetId,
      async anywhere(text) {
        const asking = endpoints.taggedAssets.initiate(text, {
          subscribe: false,
          forceRefetch: true,
        });
        const [found] = (await store.dispatch(asking).unwrap()).items;
        if (found) {
          await cacheSync.refreshCopies(['assets']);
        }
        return found;
      },
    }),
    [store, cacheSync],
  );
}

export interface WarningControl {
  warning: AssetWarning | null;
  /** It was set here and has not reached the server. */
  unsent: boolean;
  /** `seen` is the warning that was on screen when the user decided. A newer one refuses both. */
  set(text: string, seen: AssetWarning | null): Promise<unknown>;
  clear(seen: AssetWarning): Promise<unknown>;
}

export function useWarning(assetId: string): WarningControl {
  const submit = useSubmit();
  const warning = useAsset(assetId).asset?.warning ?? null;
  return {
    warning,
    unsent: useQueued(assetId).some(
      ({change}) => change.type === 'setWarning' && change.body.id === warning?.id,
    ),
    set: (text, seen) =>
      submit(assetId, {
        type: 'setWarning',
        body: {text, replaces: seen?.id ?? NO_WARNING},
      }),
    clear: seen => submit(assetId, {type: 'clearWarning', body: {replaces: seen.id}}),
  };
}

export function usePastWarnings(assetId: string): Fetching & {events?: WarningEvent[]} {
  const query = endpoints.pastWarnings.useQuery(assetId);
  return {...fetchingOf(query), events: query.currentData};
}

/** One more than `LAST_FIXES`, if there are as many. Undefined until the server has once answered. */
export function useLastFixes(assetId: string): Fetching & {fixes?: Fix[]} {
  const wanted = maySeeFixes(useMe());
  const {data, ...fetching} = useOfflineQuery(endpoints.lastFixes, wanted ? assetId : skipToken);
  return {...fetching, fixes: data?.items};
}

export function useAllFixes(assetId: string): Fetching & {fixes: Fix[]; loadMore?(): void} {
  const query = endpoints.allFixes.useInfiniteQuery(assetId);
  return {
    ...fetchingOf(query),
    fixes: query.currentData?.pages.flatMap(page => page.items) ?? [],
    loadMore: useLoadMore(query),
  };
}

function lacksFixes(state: StoreState, assetId: string): boolean {
  const kept = keptReply<FixesPage>(state, endpoints.lastFixes, assetId);
  return !kept || kept.revision < (recordOf(state, 'assets', assetId)?.revision ?? 0);
}

/** Keeps the last fixes of the machines that this person has jobs on, for where there is no signal. */
export function useFixesOfOwnJobs(): void {
  const {store, replayer} = useUserSession();
  const me = useMe();
  const wanted = useOnline() && maySeeFixes(me);
  const assetIds = useStoreSelector(
    state =>
      (wanted ? [...replayer.orders(state).values()] : [])
        .filter(order => isActive(order.status) && stands(order, me, 'assignee'))
        .map(job => job.assetId)
        .filter(id => lacksFixes(state, id)),
    shallowEqual,
  );
  useEffect(() => {
    for (const id of assetIds) {
      void store.dispatch(endpoints.lastFixes.initiate(id, {subscribe: false, forceRefetch: true}));
    }
  }, [store, assetIds]);
}
