import type {Channel, UserNotification} from '@mmt/domain';
import type {Generated, Selectable} from 'kysely';
import type {Flag, Json, Owned} from './columns';

/** Columns of `users`. */
export interface UserCallColumns {
  shiftEndsAt: string | null;
  mailedNotices: Generated<Json>;
}

/** What is stored of a notification. The rest is read from its order. */
interface NotificationColumns extends Pick<
  UserNotification,
  'id' | 'kind' | 'at' | 'byUserId' | 'text'
> {
  userId: string;
  number: number | null;
  lateEntryId: string | null;
  /** It asked for an answer to a call. */
  call: Generated<Flag>;
}

export type NotificationFacts = Selectable<NotificationColumns>;

interface OutboxTable extends Pick<NotificationFacts, 'id' | 'at' | 'number' | 'call'> {
  channel: Channel;
  /** A user, or an invite. */
  recipientId: string;
  /** An `OutboxContent`. */
  content: Json;
  /** Null for an invite's mail that was given up. */
  dueAt: string | null;
  attempts: number;
}

interface ChannelsTable {
  channel: Channel;
  /** The one process that may send, until `heldUntil`. */
  holder: string | null;
  heldUntil: Generated<string>;
  failing: Flag;
  sentAt: string | null;
  failedAt: string | null;
  failure: string | null;
}

export interface NotificationTables {
  notices: Owned<NotificationColumns & {position: number; read: Flag}>;
  outbox: Owned<OutboxTable>;
  channels: Owned<ChannelsTable>;
  lastMails: Owned<{userId: string; sentAt: string; call: Flag}>;
  /** The reminders of an order's present call. */
  reminders: Owned<{number: number; count: number; lastAt: string}>;
  appAddresses: Owned<{origin: string; loopback: Flag}>;
  boardLinks: Owned<{key: string; tokenHash: string}>;
}
