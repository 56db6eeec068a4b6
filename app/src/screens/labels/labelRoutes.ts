import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With no asset, it is a sheet of many. */
      TagLabel: {assetId?: string} | undefined;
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
