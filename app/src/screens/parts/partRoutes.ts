import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Parts: undefined;
  }
}

export const partRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Parts',
      path: 'parts',
      title: 'Parts',
      roles: MANAGERS,
      load: async () => (await import('./PartListScreen')).PartListScreen,
    },
  ],
};
