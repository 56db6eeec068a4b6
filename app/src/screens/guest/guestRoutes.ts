import type {ModuleRoutes, PushedParams} from '@/components/plant/routing';

export const GUEST_SECTIONS: NonNullable<ModuleRoutes['sections']> = [
  {
    name: 'Home',
    path: '',
    title: 'My requests',
    load: async () => (await import('./GuestHome')).GuestHome,
  },
];

/** The pushed screens of other modules that a guest has. Any other is closed to them. */
export const GUEST_SCREENS: readonly (keyof PushedParams)[] = [
  'NewRequest',
  'Order',
  'EditOrder',
  'Sync',
  'ResendRequest',
];
