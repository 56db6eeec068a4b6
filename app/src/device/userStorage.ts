import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {type KeyValueStorage, storageNameOf, type StoredTexts} from './keyValueStorage';
import {withinLimits} from './withinLimits';

export const storageOf = (userId: string): KeyValueStorage =>
  withinLimits(createAsyncStorage(storageNameOf(userId)));

export async function readWholeStorage(userId: string): Promise<StoredTexts> {
  const disk = storageOf(userId);
  return disk.getMany(await disk.getAllKeys());
}
