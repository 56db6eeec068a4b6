import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    People: undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      Invite: undefined;
    }
  }
}

export const userRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'People',
      path: 'users',
      title: 'Users',
      roles: MANAGERS,
      load: async () => (await import('./UserListScreen')).UserListScreen,
    },
  ],
  pushed: [
    {
      name: 'Invite',
      path: 'invite',
      title: 'Invite',
      roles: MANAGERS,
      load: async () => (await import('./InviteScreen')).InviteScreen,
    },
  ],
};
