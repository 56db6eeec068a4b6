import {type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With no use, a scan opens the asset. */
      Scan:
        | {use: 'request'}
        | {use: 'tag'; assetId?: string}
        | {use: 'verify'; orderId: string; then?: 'start'}
        | undefined;
    }
  }
}

export const scanRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'Scan',
      path: 'scan',
      title: 'Scan',
      load: async () => (await import('./ScanScreen')).ScanScreen,
    },
  ],
};
