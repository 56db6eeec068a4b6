import type {VerifyMethod} from '@mmt/domain';
import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';
import type {ListParams} from '@/screens/orderList/listParams';

declare global {
  interface SectionParams {
    Orders: ListParams | undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      /** `tag` and `method` are those of the scan that found the machine. */
      NewRequest:
        {assetId?: string; followsId?: string; tag?: string; method?: VerifyMethod} | undefined;
      Order: {id: string};
      Assign: {id: string};
      Resolve: {id: string};
      EditOrder: {id: string};
    }
  }
}

export const orderRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Orders',
      path: 'orders',
      title: 'Work orders',
      load: async () => (await import('@/screens/orderList/OrderListScreen')).OrderListScreen,
    },
  ],
  pushed: [
    {
      name: 'NewRequest',
      path: 'request',
      title: 'New request',
      load: async () => (await import('./NewRequestScreen')).NewRequestScreen,
    },
    {
      name: 'Order',
      path: 'orders/:id',
      title: 'Work order',
      load: async () => (await import('./OrderScreen')).OrderScreen,
    },
    {
      name: 'Assign',
      path: 'orders/:id/assign',
      title: 'Assign',
      roles: MANAGERS,
      load: async () => (await import('./AssignScreen')).AssignScreen,
    },
    {
      name: 'Resolve',
      path: 'orders/:id/resolve',
      title: 'Resolve',
      load: async () => (await import('./ResolveScreen')).ResolveScreen,
    },
    {
      name: 'EditOrder',
      path: 'orders/:id/edit',
      title: 'Edit request',
      load: async () => (await import('./EditOrderScreen')).EditOrderScreen,
    },
  ],
};
