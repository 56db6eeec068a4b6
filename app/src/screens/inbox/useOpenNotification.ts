import type {UserNotification} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {markAsRead} from '@/api/account/notificationCalls';
import {useUserSession} from '@/data/sessionHooks';
import type {UserSession} from '@/sync/UserSession';

/** With no ids, all of them. */
export async function markRead({client, cacheSync}: UserSession, ids?: string[]): Promise<void> {
  await markAsRead(client, ids);
  await cacheSync.refreshQuietly('notices');
}

export function useOpenNotification(): (notice: UserNotification) => void {
  const navigation = useNavigation();
  const session = useUserSession();
  return useCallback(
    ({id, read, workOrderId}) => {
      if (!read) {
        // Offline it stays unread, which loses nothing.
        markRead(session, [id]).catch(() => undefined);
      }
      return workOrderId
        ? navigation.navigate('Order', {id: workOrderId})
        : navigation.navigate('Inbox');
    },
    [navigation, session],
  );
}
