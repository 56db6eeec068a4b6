import type {Notice} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {markNoticesRead} from '../../api/account/noticeCalls';
import {useWorkspace} from '../../data/workspaceHooks';
import type {Workspace} from '../../sync/Workspace';

/** With no ids, all of them. */
export async function markRead({http, mirror}: Workspace, ids?: string[]): Promise<void> {
  await markNoticesRead(http, ids);
  await mirror.refreshQuietly('notices');
}

export function useOpenNotice(): (notice: Notice) => void {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  return useCallback(
    ({id, read, workOrderId}) => {
      if (!read) {
        // Offline it stays unread, which loses nothing.
        markRead(workspace, [id]).catch(() => undefined);
      }
      return workOrderId
        ? navigation.navigate('Order', {id: workOrderId})
        : navigation.navigate('Inbox');
    },
    [navigation, workspace],
  );
}
