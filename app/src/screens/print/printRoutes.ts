import type {AnalyticsQuery, DayRange} from '@mmt/domain';
import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PrintReport: Partial<AnalyticsQuery> | undefined;
      PrintOrder: {id: string};
      PrintRecord: Partial<DayRange> & {assetId: string};
    }
  }
}

export const printRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'PrintReport',
      path: 'analytics/print',
      title: 'Maintenance report',
      roles: MANAGERS,
      load: async () => (await import('./PrintReportScreen')).PrintReportScreen,
    },
    {
      name: 'PrintOrder',
      path: 'orders/:id/print',
      title: 'Work order',
      roles: ['technician', 'manager'],
      load: async () => (await import('./PrintOrderScreen')).PrintOrderScreen,
    },
    {
      name: 'PrintRecord',
      path: 'assets/:assetId/record',
      title: 'Machine record',
      roles: MANAGERS,
      load: async () => (await import('./PrintRecordScreen')).PrintRecordScreen,
    },
  ],
};
