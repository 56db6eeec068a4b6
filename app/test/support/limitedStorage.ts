import type {AsyncStorage} from '@react-native-async-storage/async-storage';

const MOST_KEYS = 999;
const ROW_BYTES = 2 * 1024 * 1024;

function bound(keys: string[]) {
  if (keys.length > MOST_KEYS) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

/** async-storage on older Android: 999 keys a call, and a row over 2 MB is stored but never read. */
export function limitedStorage(rows: Map<string, string>): AsyncStorage {
  function read(key: string) {
    const text = rows.get(key) ?? null;
    if (text && Buffer.byteLength(text) > ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return text;
  }
  const storage: AsyncStorage = {
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(bound(keys).map(key => [key, read(key)])),
    setItem: (key, value) => storage.setMany({[key]: value}),
    // Through UTF-8, as on the way into SQLite.
    setMany: async entries =>
      bound(Object.keys(entries)).forEach(key =>
        rows.set(key, Buffer.from(entries[key] ?? '').toString()),
      ),
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => bound(keys).forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
  return storage;
}
