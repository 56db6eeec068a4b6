import {type AsyncStorage, createAsyncStorage} from '@react-native-async-storage/async-storage';

/** What belongs to the device and to no person. */
export const deviceStorage = (): AsyncStorage => createAsyncStorage('device');
