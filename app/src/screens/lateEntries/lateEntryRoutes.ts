import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LateEntry: {id: string};
    }
  }
}

export const lateEntryRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'LateEntry',
      path: 'late-entries/:id',
      title: 'Late entry',
      roles: MANAGERS,
      load: async () => (await import('./LateEntryScreen')).LateEntryScreen,
    },
  ],
};
