import {type AsyncStorage, createAsyncStorage} from '@react-native-async-storage/async-storage';

/** What a disk holds, by key. */
export type DiskTexts = Record<string, string | null>;

export const diskNameOf = (userId: string): string => `person-${userId}`;

/** One database for each person who has signed in here. */
export const diskOf = (userId: string): AsyncStorage => createAsyncStorage(diskNameOf(userId));

/** What belongs to the device and to no person. */
export const deviceDisk = (): AsyncStorage => createAsyncStorage('device');
