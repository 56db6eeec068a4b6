import {
  DEFAULT_SETTINGS,
  type Asset,
  matchTag,
  type UserRecord,
  type OrderRow,
  type SyncKind,
  type SyncRecords,
  type UserSummary,
  tagKey,
} from '@mmt/domain';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {allShelved} from '@/redux/assetsSlice';
import {keptValues} from '@/redux/StorePersistor';
import type {QueueEntry} from '@/redux/queueSlice';
import type {StoreState} from './userStore';

type Lookup<T> = (state: StoreState) => T;

const LATEST_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

/** Every entry, in the order in which it was made. */
export const queueOf: Lookup<QueueEntry[]> = createSelector(
  (state: StoreState) => state.queue,
  queue => keptValues(queue).sort((a, b) => a.place - b.place),
  LATEST_ONLY,
);

export const assetsOf: Lookup<Asset[]> = createSelector(
  (state: StoreState) => state.assets,
  allShelved,
  LATEST_ONLY,
);

const assetsByTag = createSelector(
  assetsOf,
  assets => new Map(assets.map(asset => [tagKey(asset.tag), asset])),
  LATEST_ONLY,
);

/** The asset on this device that scanned or typed text stands for. */
export const assetWithTag = (state: StoreState, text: string): Asset | undefined =>
  matchTag(text, key => assetsByTag(state).get(key));

export const usersOf: Lookup<Map<string, UserSummary | UserRecord>> = createSelector(
  (state: StoreState) => state.directory.people,
  (state: StoreState) => state.profile.current?.user,
  (people = [], me) => new Map([...people, ...(me ? [me] : [])].map(person => [person.id, person])),
  LATEST_ONLY,
);

/** The same for an order, whose own copy of its tag serves until the device has all the assets. */
export const assetScannedFor = (
  state: StoreState,
  order: OrderRow | undefined,
  text: string,
): Pick<Asset, 'id' | 'name' | 'tag'> | undefined =>
  assetWithTag(state, text) ??
  matchTag(text, key =>
    order && key === tagKey(order.asset.tag) ? {id: order.assetId, ...order.asset} : undefined,
  );

/** The signed-in user, as the domain's rules take them. */
export const currentActor = createSelector(
  (state: StoreState) => state.profile.current,
  profile => profile && {...profile.user, settings: {...DEFAULT_SETTINGS, ...profile.organization}},
);

export type ListKind = Exclude<SyncKind, 'orders'>;

const NONE: never[] = [];

const listOf = (state: StoreState, kind: ListKind): {id: string}[] | undefined =>
  kind === 'assets' ? assetsOf(state) : state.directory[kind === 'users' ? 'people' : kind];

export const hasCopyOf = (state: StoreState, kind: ListKind): boolean =>
  kind === 'assets' ? state.assets.complete === true : listOf(state, kind) !== undefined;

export const recordsOf = <Kind extends ListKind>(
  state: StoreState,
  kind: Kind,
): SyncRecords[Kind][] => (listOf(state, kind) ?? NONE) as SyncRecords[Kind][];

export const recordOf = <Kind extends ListKind>(
  state: StoreState,
  kind: Kind,
  id: string,
): SyncRecords[Kind] | undefined => recordsOf(state, kind).find(record => record.id === id);
