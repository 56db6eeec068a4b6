import {type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
      ResendRequest: {entryId: string};
    }
  }
}

export const syncRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'Sync',
      path: 'sync',
      title: 'Sync',
      load: async () => (await import('./SyncScreen')).SyncScreen,
    },
    {
      name: 'ResendRequest',
      path: 'sync/:entryId',
      title: 'Edit request',
      load: async () => (await import('./ResendRequestScreen')).ResendRequestScreen,
    },
  ],
};
