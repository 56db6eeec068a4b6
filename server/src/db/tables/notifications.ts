import type {Channel, UserNotification} from '@mmt/domain';
import type {Generated} from 'kysely';
import type {Flag, Json, Owned} from './columns';

/** Columns of `users`. */
export interface UserCallColumns {
  shiftEndsAt: string | null;
  mailedNotices: Generated<Json>;
}

/** What is stored of a notification. The rest is read from its order. */
export interface NotificationFacts extends Pick<
  UserNotification,
  'id' | 'kind' | 'at' | 'byUserId' | 'text'
> {
  userId: string;
  number: number | null;
  lateEntryId: string | null;
}

interface OutboxTable extends NotificationFacts {
  channel: Channel;
  /** It asks for an answer to a call. */
  call: Flag;
  dueAt: string;
  attempts: number;
  /** The id of the message in which it was first tried, which a retry keeps. */
  messageId: string | null;
}

interface ChannelsTable {
  channel: Channel;
  /** The one process that may send, until `heldUntil`. */
  holder: string | null;
  heldUntil: string | null;
  sentAt: string | null;
  failedAt: string | null;
  failure: string | null;
}

export interface NotificationTables {
  notices: Owned<NotificationFacts & {position: number; read: Flag}>;
  outbox: Owned<OutboxTable>;
  channels: Owned<ChannelsTable>;
  lastMails: Owned<{userId: string; sentAt: string; call: Flag}>;
  /** The reminders of an order's present call. */
  reminders: Owned<{number: number; count: number; lastAt: string}>;
  appAddresses: Owned<{origin: string; loopback: Flag}>;
  boardLinks: Owned<{key: string; tokenHash: string}>;
}
