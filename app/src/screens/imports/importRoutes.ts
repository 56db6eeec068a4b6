import type {ImportKind} from '@mmt/domain';
import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `id` is an import that has been applied, so that a reload still shows its progress. */
      Import: {kind?: ImportKind; id?: string} | undefined;
    }
  }
}

export const importRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'Import',
      path: 'import',
      title: 'Import',
      roles: MANAGERS,
      load: async () => (await import('./ImportScreen')).ImportScreen,
    },
  ],
};
