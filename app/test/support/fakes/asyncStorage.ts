import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {phone} from '../hardware';

export function createAsyncStorage(name: string): AsyncStorage {
  const rows = phone.databases.get(name) ?? new Map<string, string>();
  phone.databases.set(name, rows);
  const storage: AsyncStorage = {
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => rows.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({[key]: value}),
    setMany: async entries => Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
  return storage;
}
