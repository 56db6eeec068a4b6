import {type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Settings: undefined;
  }
}

export const settingsRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Settings',
      path: 'settings',
      title: 'Settings',
      load: async () => (await import('./SettingsScreen')).SettingsScreen,
    },
  ],
};
