import {createAction, type Reducer, type Store} from '@reduxjs/toolkit';
import {FLUSH, type Persistor, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import type {KeyValueStorage, StoredTexts} from '@/device/keyValueStorage';
import {type Entries, KeyedStorage} from './KeyedStorage';

/**
 * The format of what a device stores. To change it, raise the number and add a step from the
 * format before to `upgradeStorage`: what a released version stored must always open.
 */
export const STORED_FORMAT = 3;

const formatsOf = (stored: StoredTexts): number[] =>
  Object.keys(stored)
    .filter(key => key.endsWith('/_persist') && stored[key])
    .map(key => JSON.parse(stored[key] ?? '').version);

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
  private written?: unknown;
  private writing?: ReturnType<typeof setTimeout>;
  private stopWatching?: () => void;

  constructor(
    private readonly disk: KeyValueStorage,
    private readonly tellOtherTabs: () => void,
    private readonly upgrade: (disk: KeyValueStorage, stored: StoredTexts) => Promise<StoredTexts>,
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
      serialize: false,
      deserialize: false,
      // A slow disk must never be taken for an empty one.
      timeout: 0,
    };
    const shared: Reducer<S> = (state, action) =>
      state && changedElsewhere.match(action) && action.payload.slice === name
        ? (withChanges(state, action.payload.changes) as S)
        : reducer(state, action);
    const persisted = persistReducer(config, shared) as unknown as Reducer<S>;
    return (state, action) => {
      if (state && action.type === REHYDRATE && action.key !== name) {
        return state;
      }
      const next = persisted(state, action);
      // A flush changes nothing, but makes a copy of the slice for which every screen would be drawn.
      return state && action.type === FLUSH ? state : next;
    };
  }

  /** Rejects, with nothing overwritten, if what is stored cannot be read. */
  async load(store: Store, stored: StoredTexts): Promise<void> {
    const formats = formatsOf(stored);
    if (formats.some(format => format > STORED_FORMAT)) {
      throw new Error('What this device holds was stored by a newer version of the app.');
    }
    const texts = formats.some(format => format < STORED_FORMAT)
      ? await this.upgrade(this.disk, stored)
      : stored;
    this.engines.forEach(engine => engine.openFrom(texts));
    this.store = store;
    await new Promise<void>(resolve => (this.persistor = persistStore(store, null, resolve)));
    this.stopWatching = store.subscribe(() => this.writeSoon());
    this.writeSoon();
  }

  /** Left to itself, redux-persist takes a turn of a timer for each key before it writes any. */
  private writeSoon(): void {
    if (this.store?.getState() !== this.written) {
      this.writing ??= setTimeout(() => {
        this.written = this.store?.getState();
        this.writing = undefined;
        void this.persistor?.flush();
      });
    }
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
    this.stopWatching?.();
    clearTimeout(this.writing);
    const flushed = this.persistor?.flush();
    this.persistor?.pause();
    await flushed;
    await Promise.allSettled([...this.engines.values()].map(engine => engine.written()));
  }
}

/** A kept slice's own values, without its bookkeeping. */
export const keptValues = <T>(slice: Record<string, T>): T[] =>
  Object.keys(slice)
    .filter(key => key !== '_persist' && key !== '_cursor')
    .map(key => slice[key] as T);
