import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Settings: undefined;
  }

  namespace ReactNavigation {
    interface RootParamList {
      PlantSettings: undefined;
    }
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
  pushed: [
    {
      name: 'PlantSettings',
      path: 'settings/plant',
      title: 'Plant settings',
      roles: MANAGERS,
      load: async () => (await import('./PlantSettingsScreen')).PlantSettingsScreen,
    },
  ],
};
