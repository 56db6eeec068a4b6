import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Analytics: {from?: string; to?: string; assetId?: string} | undefined;
  }
}

export const analyticsRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Analytics',
      path: 'analytics',
      title: 'Analytics',
      roles: MANAGERS,
      load: async () => (await import('./AnalyticsScreen')).AnalyticsScreen,
    },
  ],
};
