import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Plans: undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      Plan: {id: string};
      /** With no id it is a new plan, for `assetId` if that is given. */
      PlanForm: {id?: string; assetId?: string} | undefined;
    }
  }
}

export const planRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Plans',
      path: 'plans',
      title: 'Preventive plans',
      roles: MANAGERS,
      load: async () => (await import('./PlanListScreen')).PlanListScreen,
    },
  ],
  pushed: [
    {
      name: 'Plan',
      path: 'plans/:id',
      title: 'Plan',
      roles: MANAGERS,
      load: async () => (await import('./PlanScreen')).PlanScreen,
    },
    {
      name: 'PlanForm',
      path: 'plan-form/:id?',
      title: 'Plan',
      roles: MANAGERS,
      load: async () => (await import('./PlanFormScreen')).PlanFormScreen,
    },
  ],
};
