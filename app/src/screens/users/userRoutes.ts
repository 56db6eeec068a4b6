import {MANAGERS, type ModuleRoutes} from '@/components/plant/routing';

declare global {
  interface SectionParams {
    Users: undefined;
  }
  namespace ReactNavigation {
    interface RootParamList {
      Invite: undefined;
      AddUser: undefined;
      SignInLink: {id: string};
    }
  }
}

export const userRoutes: ModuleRoutes = {
  sections: [
    {
      name: 'Users',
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
    {
      name: 'AddUser',
      path: 'users/new',
      title: 'Add without e-mail',
      roles: MANAGERS,
      load: async () => (await import('./AddUserScreen')).AddUserScreen,
    },
    {
      name: 'SignInLink',
      path: 'users/:id/code',
      title: 'Sign-in code',
      roles: MANAGERS,
      load: async () => (await import('./SignInLinkScreen')).SignInLinkScreen,
    },
  ],
};
