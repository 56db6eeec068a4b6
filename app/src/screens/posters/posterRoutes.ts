import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With no asset, it is for the machines of a location. */
      Posters: {assetId?: string; location?: string} | undefined;
    }
  }
}

export const posterRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'Posters',
      path: 'posters',
      title: 'Posters',
      roles: MANAGERS,
      load: async () => (await import('./PostersScreen')).PostersScreen,
    },
  ],
};
