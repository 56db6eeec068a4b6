import type {ReactElement} from 'react';
import {AsyncButton} from '@/components/plant/AsyncButton';
import {PlantPage} from '@/components/plant/PlantPage';
import {Hint} from '@/components/ui/AppText';
import {EmptyView} from '@/components/ui/EmptyView';
import {Row} from '@/components/ui/Flex';
import {Bell} from '@/components/ui/icons';
import {PagedList} from '@/components/ui/PagedList';
import {useInbox, useReadNotifications, useUnreadCount} from '@/data/notificationHooks';
import {InboxTile} from './InboxTile';

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const unread = useUnreadCount();
  const readNotifications = useReadNotifications();
  return (
    <PlantPage narrow title="Notifications" scroll={false}>
      {unread > 0 && (
        <Row spread wrap>
          <Hint>{unread.toLocaleString()} unread</Hint>
          <AsyncButton
            look="link"
            label="Mark all read"

            failedTitle="They are still unread"
            onPress={() => readNotifications(undefined)}
          />
        </Row>
      )}
      <PagedList
        {...inbox}
        anchored
        card={notification => <InboxTile notification={notification} />}
        empty={
          <EmptyView
            icon={Bell}
            title="Nothing new"
            message="Assignments, comments and resolved requests appear here."
          />
        }
      />
    </PlantPage>
  );
}
