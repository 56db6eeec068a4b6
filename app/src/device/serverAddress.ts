import {deviceStorage} from './deviceStorage';

/** A phone is told where the plant's server is. A browser got the app from it. */
export const addressIsAsked: boolean = true;

export const readAddress = (): Promise<string | null> => deviceStorage().getItem('address');

export const writeAddress = (address: string): Promise<void> =>
  deviceStorage().setItem('address', address);
