import {deviceDisk} from './deviceDisk';

/** A phone is told where the plant's server is. A browser got the app from it. */
export const addressIsAsked: boolean = true;

export const readAddress = (): Promise<string | null> => deviceDisk().getItem('address');

export const writeAddress = (address: string): Promise<void> =>
  deviceDisk().setItem('address', address);
