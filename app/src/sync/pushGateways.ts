import {
  notificationHeadline,
  notificationPlace,
  notificationSubject,
  type UserNotification,
} from '@mmt/domain';
import type {DevicePorts} from './devicePorts';
import type {LiveLink} from './LiveLink';

export type NotificationHandler = (notice: UserNotification) => void;

/** How notifications reach a device. Each `on…` answers with a function that stops listening. */
export interface PushGateway {
  register(): Promise<string>;
  onMessage(handler: NotificationHandler): () => void;
  onOpen(handler: NotificationHandler): () => void;
}

/** Push over our own WebSocket. It shows nothing outside the app, so nothing is opened from it. */
export function socketPush(live: LiveLink, userId: string): PushGateway {
  return {
    register: async () => `live:${userId}`,
    onMessage: handler => live.listen(event => event.type === 'notice' && handler(event.notice)),
    onOpen: () => () => undefined,
  };
}

/** Logs what another gateway receives and shows it as a toast, whose button opens it. */
export function localPush(source: PushGateway, toast: DevicePorts['toast']): PushGateway {
  const openers = new Set<NotificationHandler>();
  const open: NotificationHandler = notice => openers.forEach(opener => opener(notice));
  source.onOpen(open);
  source.onMessage(notice => {
    console.debug(`Notification: ${notice.kind}`);
    // A call has an alert of its own, which stays.
    if (!notice.call) {
      toast({
        tone: notice.machineDown ? 'error' : 'info',
        title: notificationHeadline(notice),
        message: [notificationSubject(notice), notificationPlace(notice)].join('\n').trim(),
        action: {label: 'View', onPress: () => open(notice)},
      });
    }
  });
  return {
    ...source,
    onOpen(handler) {
      openers.add(handler);
      return () => openers.delete(handler);
    },
  };
}
