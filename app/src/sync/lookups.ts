import {
  amendAsset,
  type Asset,
  DEFAULT_SETTINGS,
  DomainError,
  type OrderRow,
  type SyncCursor,
  type SyncKind,
  type SyncRecords,
  tagReader,
} from '@mmt/domain';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Copy, type ListKind, pagesOf} from '@/redux/copySlices';
import {keptValues} from '@/redux/StorePersistor';
import {isAssetChange, type QueueEntry} from '@/redux/queueSlice';
import type {StoreState} from './userStore';

export type {ListKind};

type Lookup<T> = (state: StoreState) => T;

export const LATEST_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

/** Every entry, in the order in which it was made. */
export const queueOf: Lookup<QueueEntry[]> = createSelector(
  (state: StoreState) => state.queue,
  queue => keptValues(queue).sort((a, b) => a.place - b.place),
  LATEST_ONLY,
);

/** The signed-in user, as the domain's rules take them. */
export const currentActor = createSelector(
  (state: StoreState) => state.profile.current,
  profile => profile && {...profile.user, settings: profile.organization ?? DEFAULT_SETTINGS},
);

export const cursorOf = (state: StoreState, kind: SyncKind): SyncCursor | undefined =>
  kind === 'orders' ? state.orders._cursor : state[kind].cursor;

export const hasCopyOf = (state: StoreState, kind: ListKind): boolean =>
  state[kind].complete === true;

interface Views<Item> {
  list: Lookup<Item[]>;
  byId: Lookup<Map<string, Item>>;
}

const storedList = <Kind extends ListKind>(kind: Kind): Lookup<SyncRecords[Kind][]> =>
  createSelector(
    (state: StoreState) => state[kind] as Copy<SyncRecords[Kind]>,
    copy => pagesOf(copy).flatMap(([, page]) => page),
    LATEST_ONLY,
  );

const viewsOf = <Item extends {id: string}>(list: Lookup<Item[]>): Views<Item> => ({
  list,
  byId: createSelector(list, items => new Map(items.map(item => [item.id, item])), LATEST_ONLY),
});

const waitingForAssets: Lookup<QueueEntry[]> = createSelector(
  queueOf,
  queue => queue.filter(entry => entry.assetId && entry.state === 'waiting'),
  {...LATEST_ONLY, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** The result of a queued change, or `otherwise` if the rules no longer allow it. */
export function unlessRefused<T>(preview: () => T, otherwise: T): T {
  try {
    return preview();
  } catch (error) {
    if (error instanceof DomainError) {
      return otherwise;
    }
    throw error;
  }
}

/** The assets with the warnings that are still in the queue. */
const shownAssets: Lookup<Asset[]> = createSelector(
  [storedList('assets'), waitingForAssets, currentActor],
  (assets, entries, actor) => {
    if (!actor || entries.length === 0) {
      return assets;
    }
    const replay = (asset: Asset, {id, assetId, change}: QueueEntry): Asset => {
      if (assetId !== asset.id || !isAssetChange(change)) {
        return asset;
      }
      const context = {
        actor,
        now: change.body.occurredAt ?? '',
        newId: () => id,
        user: () => actor,
      };
      return unlessRefused(() => amendAsset(asset, change, context), asset);
    };
    return assets.map(asset => entries.reduce(replay, asset));
  },
  LATEST_ONLY,
);

const VIEWS: {[Kind in ListKind]: Views<SyncRecords[Kind]>} = {
  assets: viewsOf(shownAssets),
  parts: viewsOf(storedList('parts')),
  plans: viewsOf(storedList('plans')),
  users: viewsOf(storedList('users')),
};

export const recordsOf = <Kind extends ListKind>(
  state: StoreState,
  kind: Kind,
): SyncRecords[Kind][] => VIEWS[kind].list(state);

export const recordOf = <Kind extends ListKind>(
  state: StoreState,
  kind: Kind,
  id: string,
): SyncRecords[Kind] | undefined => VIEWS[kind].byId(state).get(id);

/** By id, with the signed-in user in full. */
export const usersOf: Lookup<Map<string, SyncRecords['users']>> = createSelector(
  VIEWS.users.byId,
  (state: StoreState) => state.profile.current?.user,
  (users, me) => (me ? new Map(users).set(me.id, me) : users),
  LATEST_ONLY,
);

const readerOf = createSelector(VIEWS.assets.list, assets => tagReader(assets), LATEST_ONLY);

/** The asset on this device that scanned or typed text stands for. */
export const assetWithTag = (state: StoreState, text: string): Asset | undefined =>
  readerOf(state)(text);

/** The same for an order, whose own copy of its tag serves until the device has its asset. */
export const assetScannedFor = (
  state: StoreState,
  order: OrderRow | undefined,
  text: string,
): Pick<Asset, 'id' | 'name' | 'tag' | 'location'> | undefined =>
  assetWithTag(state, text) ??
  (order && !recordOf(state, 'assets', order.assetId)
    ? tagReader([{id: order.assetId, ...order.asset}])(text)
    : undefined);
