import {createAction, type Reducer, type Store} from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type {KeyValueStorage, StoredTexts} from '@/device/keyValueStorage';
import {type Entries, KeyedStorage} from './KeyedStorage';

/**
 * The format of what a device stores. To change it, raise the number and add a step from the
 * format before to the slice's migrations: what a released version stored must always open.
 */
export const STORED_FORMAT = 2;

const MIGRATIONS: Record<string, MigrationManifest> = {
  drafts: {
    // Format 1 has room for one request.
    2: stored => {
      const {request: draft, ...rest} = stored as PersistedState & {request?: {id: string}};
      return {...rest, ...(draft && {[`request:${draft.id}`]: {draft, keptAt: 0}})};
    },
  },
};

/** The slices whose loss could not be made good from the server. Browser tabs share them. */
const OWN_WORK = ['queue', 'drafts'];

const changedElsewhere = createAction<{slice: string; changes: Entries}>('changedElsewhere');

const withChanges = (state: object, changes: Entries): object =>
  Object.fromEntries(
    Object.entries({...state, ...changes}).filter(([, value]) => value !== undefined),
  );

/** Keeps a store's slices on one person's disk. */
export class StorePersistor {
  private readonly engines = new Map<string, KeyedStorage>();
  private store?: Store;
  private persistor?: Persistor;

  constructor(
    private readonly disk: KeyValueStorage,
    private readonly tellOtherTabs: () => void,
  ) {}

  keep<S extends object>({name, reducer}: {name: string; reducer: Reducer<S>}): Reducer<S> {
    const storage = new KeyedStorage(
      this.disk,
      name,
      () => OWN_WORK.includes(name) && this.tellOtherTabs(),
    );
    this.engines.set(name, storage);
    const config = {
      key: name,
      storage,
      version: STORED_FORMAT,
      migrate: createMigrate(MIGRATIONS[name] ?? {}),
      serialize: false,
      deserialize: false,
      // A slow disk must never be taken for an empty one.
      timeout: 0,
    };
    const shared: Reducer<S> = (state, action) =>
      state && changedElsewhere.match(action) && action.payload.slice === name
        ? (withChanges(state, action.payload.changes) as S)
        : reducer(state, action);
    return persistReducer(config, shared) as unknown as Reducer<S>;
  }

  load(store: Store, wholeDisk: Promise<StoredTexts>): Promise<void> {
    this.store = store;
    this.engines.forEach(engine => engine.openFrom(wholeDisk));
    return new Promise(resolve => {
      this.persistor = persistStore(store, null, resolve);
    });
  }

  /** Resolves once the queue and drafts are on disk, and rejects if the disk refuses. */
  async flush(): Promise<void> {
    await this.persistor?.flush();
    await Promise.all(OWN_WORK.map(slice => this.engines.get(slice)?.written()));
  }

  /** Takes in what another browser tab stored. */
  async reload(): Promise<void> {
    await this.persistor?.flush();
    for (const slice of OWN_WORK) {
      const changes = (await this.engines.get(slice)?.changesOnDisk()) ?? {};
      if (Object.keys(changes).length > 0) {
        this.store?.dispatch(changedElsewhere({slice, changes}));
      }
    }
  }

  async close(): Promise<void> {
    const flushed = this.persistor?.flush();
    this.persistor?.pause();
    await flushed;
  }
}

/** A kept slice's own values, without redux-persist's bookkeeping. */
export const keptValues = <T>(slice: Record<string, T>): T[] =>
  Object.entries(slice).flatMap(([key, value]) => (key === '_persist' ? [] : value));
