import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {phone} from '../hardware';
import {limitedStorage} from '../limitedStorage';

export function createAsyncStorage(name: string): AsyncStorage {
  const rows = phone.databases.get(name) ?? new Map<string, string>();
  phone.databases.set(name, rows);
  return limitedStorage(rows);
}
