import type {UserNotification} from '@mmt/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useReadNotifications, useUnreadOfOrder} from '@/data/notificationHooks';
import {useOnline} from '@/data/sessionHooks';
import {useForeground} from '@/device/camera/useForeground';

/**
 * The notifications about an order that were unread when it was opened or have come since, newest
 * first. They count as read once its page is in front.
 */
export function useOrderNotifications(orderId: string): UserNotification[] {
  const unread = useUnreadOfOrder(orderId);
  const readNotifications = useReadNotifications();
  const readable = [useIsFocused(), useForeground(), useOnline()].every(Boolean);
  const [shown, setShown] = useState(unread);
  const fresh = unread.filter(({id}) => !shown.some(earlier => earlier.id === id));
  if (fresh.length > 0) {
    setShown([...fresh, ...shown].sort((one, other) => other.at.localeCompare(one.at)));
  }
  const ids = unread.map(({id}) => id).join();
  useEffect(() => {
    if (ids && readable) {
      readNotifications(ids.split(',')).catch(() => undefined);
    }
  }, [ids, readable, readNotifications]);
  return shown.filter(({workOrderId}) => workOrderId === orderId);
}
