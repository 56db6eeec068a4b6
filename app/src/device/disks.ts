import {type AsyncStorage, createAsyncStorage} from '@react-native-async-storage/async-storage';

/** One database for each person who has signed in here. */
export const diskOf = (userId: string): AsyncStorage => createAsyncStorage(`person-${userId}`);

/** What belongs to the device and to no person. */
export const deviceDisk = (): AsyncStorage => createAsyncStorage('device');
