import type {Notice} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {useWorkspace} from '../../data/workspaceHooks';
import {markRead} from './useOpenNotice';

/** The notifications about an order that were unread when it was opened, which reads them. */
export function useOrderNotices(orderId: string): Notice[] {
  const workspace = useWorkspace();
  const [unread] = useState(() =>
    (workspace.store.getState().directory.notices?.items ?? []).filter(
      notice => notice.workOrderId === orderId && !notice.read,
    ),
  );
  useEffect(() => {
    if (unread.length > 0) {
      const ids = unread.map(notice => notice.id);
      markRead(workspace, ids).catch(() => undefined);
    }
  }, [workspace, unread]);
  return unread;
}
