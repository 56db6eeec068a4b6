import {type ModuleRoutes} from '@/components/plant/routing';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
    }
  }
}

export const inboxRoutes: ModuleRoutes = {
  pushed: [
    {
      name: 'Inbox',
      path: 'inbox',
      title: 'Notifications',
      load: async () => (await import('./InboxScreen')).InboxScreen,
    },
  ],
};
