import type {AnalyticsQuery, OrderFigure} from '@mmt/domain';
import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Analytics: Partial<AnalyticsQuery> | undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      Stops: Partial<AnalyticsQuery> | undefined;
      FigureRows: Partial<AnalyticsQuery> & {figure: OrderFigure};
    }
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
  pushed: [
    {
      name: 'Stops',
      path: 'analytics/stops',
      title: 'Stops',
      roles: MANAGERS,
      load: async () => (await import('./StopsScreen')).StopsScreen,
    },
    {
      name: 'FigureRows',
      path: 'analytics/orders/:figure',
      title: 'Analytics',
      roles: MANAGERS,
      load: async () => (await import('./FigureRowsScreen')).FigureRowsScreen,
    },
  ],
};
