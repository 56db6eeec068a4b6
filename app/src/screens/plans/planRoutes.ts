import {MANAGERS, type ModuleRoutes} from '../../components/plant/routing';

declare global {
  interface SectionParams {
    Plans: undefined;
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
};
