import type {UserNotification} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {useUserSession} from '@/data/sessionHooks';
import {markRead} from './useOpenNotification';

/** The notifications about an order that were unread when it was opened, which reads them. */
export function useOrderNotifications(orderId: string): UserNotification[] {
  const session = useUserSession();
  const [unread] = useState(() =>
    (session.store.getState().directory.notices?.items ?? []).filter(
      notice => notice.workOrderId === orderId && !notice.read,
    ),
  );
  useEffect(() => {
    if (unread.length > 0) {
      const ids = unread.map(notice => notice.id);
      markRead(session, ids).catch(() => undefined);
    }
  }, [session, unread]);
  return unread;
}
