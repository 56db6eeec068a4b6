import {type IDBPDatabase, type IDBPObjectStore, openDB} from 'idb';
import {type KeyValueStorage, storageNameOf, type StoredTexts} from './keyValueStorage';
import {watchOtherTabs} from './otherTabs';

type Tables = {entries: {key: string; value: string}};
type Entries = IDBPObjectStore<Tables, ['entries'], 'entries', 'readwrite'>;

const connections = new Map<string, Promise<IDBPDatabase<Tables>>>();

/** Safari drops the connections of a page left in the background, so a lost one is made afresh. */
function onDisk<T>(userId: string, work: (disk: IDBPDatabase<Tables>) => Promise<T>): Promise<T> {
  const forget = (): void => void connections.delete(userId);
  const connection =
    connections.get(userId) ??
    openDB<Tables>(storageNameOf(userId), 1, {
      upgrade: fresh => fresh.createObjectStore('entries'),
      terminated: forget,
    });
  connections.set(userId, connection);
  const result = connection.then(work);
  result.catch(forget);
  return result;
}

const paired = (keys: string[], texts: (string | undefined)[]): StoredTexts =>
  Object.fromEntries(keys.map((key, place) => [key, texts[place] ?? null]));

export function storageOf(userId: string): KeyValueStorage {
  const write = (requests: (entries: Entries) => Promise<unknown>[]): Promise<void> =>
    onDisk(userId, async disk => {
      // Without `strict`, a browser reports a write that a dead battery would still lose.
      const {store, done} = disk.transaction('entries', 'readwrite', {durability: 'strict'});
      await Promise.all([done, ...requests(store)]);
    });
  return {
    getAllKeys: () => onDisk(userId, disk => disk.getAllKeys('entries')),
    getMany: keys =>
      onDisk(userId, async disk => {
        const {store} = disk.transaction('entries');
        return paired(keys, await Promise.all(keys.map(key => store.get(key))));
      }),
    setMany: texts =>
      write(entries => Object.entries(texts).map(([key, text]) => entries.put(text, key))),
    removeMany: keys => write(entries => keys.map(key => entries.delete(key))),
  };
}

const read = (userId: string): Promise<StoredTexts> =>
  onDisk(userId, async disk => {
    const {store} = disk.transaction('entries');
    return paired(...(await Promise.all([store.getAllKeys(), store.getAll()])));
  });

const readEarly = new Map<string, Promise<StoredTexts>>();

export const readWholeStorage = (userId: string): Promise<StoredTexts> =>
  readEarly.get(userId) ?? read(userId);

/** Reads a disk for an app that `start` then loads, unless another tab writes to it meanwhile. */
export async function withStoragePreloaded(
  userId: string,
  start: () => Promise<void>,
): Promise<void> {
  const forget = (): void => void readEarly.delete(userId);
  const stopWatching = watchOtherTabs(userId, forget);
  const texts = read(userId);
  readEarly.set(userId, texts);
  await texts.catch(forget);
  await start();
  setTimeout(() => {
    stopWatching();
    forget();
  });
}
