import type {AssetStatus, VerifyMethod} from '@mmt/domain';
import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Assets: {status?: AssetStatus; location?: string} | undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      AssetForm: {id?: string; scannedTag?: string} | undefined;
      /** `tag` and `method` come from the scan that opened it. */
      Asset: {id: string; tag?: string; method?: VerifyMethod};
    }
  }
}

export const assetRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Assets',
      path: 'assets',
      title: 'Assets',
      load: async () => (await import('./AssetListScreen')).AssetListScreen,
    },
  ],
  pushed: [
    {
      name: 'AssetForm',
      path: 'asset-form/:id?',
      title: 'Asset',
      roles: MANAGERS,
      load: async () => (await import('./AssetFormScreen')).AssetFormScreen,
    },
    {
      name: 'Asset',
      path: 'assets/:id',
      title: 'Asset',
      load: async () => (await import('./AssetScreen')).AssetScreen,
    },
  ],
};
