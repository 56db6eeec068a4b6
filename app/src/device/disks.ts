import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type Disk = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

/** What a disk holds, by key. */
export type DiskTexts = Record<string, string | null>;

/** There is one database for each person who has signed in here. */
export const diskNameOf = (userId: string): string => `person-${userId}`;
