import type {UserNotification} from '@mmt/domain';
import type {Flag, Owned} from './columns';

interface NotificationsTable extends Pick<
  UserNotification,
  'id' | 'kind' | 'at' | 'byUserId' | 'text'
> {
  userId: string;
  position: number;
  number: number | null;
  read: Flag;
}

export interface NotificationTables {
  notices: Owned<NotificationsTable>;
}
