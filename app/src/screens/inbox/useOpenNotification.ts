import type {UserNotification} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useReadNotifications} from '@/data/notificationHooks';

export function useOpenNotification(): (notification: UserNotification) => void {
  const navigation = useNavigation();
  const readNotifications = useReadNotifications();
  return useCallback(
    ({id, read, workOrderId, lateEntryId}) => {
      if (workOrderId && !lateEntryId) {
        // The order's page shows what is unread, and reads it.
        return navigation.navigate('Order', {id: workOrderId});
      }
      if (!read) {
        // Offline it stays unread, which loses nothing.
        readNotifications([id]).catch(() => undefined);
      }
      return lateEntryId
        ? navigation.navigate('LateEntry', {id: lateEntryId})
        : navigation.navigate('Inbox');
    },
    [navigation, readNotifications],
  );
}
