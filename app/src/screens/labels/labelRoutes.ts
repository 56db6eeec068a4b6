import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';
import type {AssetFilter} from '@/screens/assets/useFilteredAssets';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With no asset, it is a sheet of many, to be ticked among those that the filter leaves. */
      TagLabel: ({assetId?: string; addedSince?: string} & AssetFilter) | undefined;
    }
  }
}

export const labelRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'TagLabel',
      path: 'labels',
      title: 'Print tag',
      roles: MANAGERS,
      load: async () => (await import('./TagLabelScreen')).TagLabelScreen,
    },
  ],
};
