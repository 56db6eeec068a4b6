import type {AxiosStatic} from 'axios';

let axios: AxiosStatic | undefined;

/** The library first runs here, since a screen that is drawn from the disk need not wait for it. */
export const loadAxios = async (): Promise<AxiosStatic> =>
  (axios ??= (await import('axios')).default);
