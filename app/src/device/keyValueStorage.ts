import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** What a disk holds, by key. */
export type StoredTexts = Record<string, string | null>;

/** There is one database for each person who has signed in here. */
export const storageNameOf = (userId: string): string => `person-${userId}`;
