import {MAILED_BY_DEFAULT} from '@mmt/domain';
import {addColumns, flag, index, int, unique, type Upgrade} from '@/migrations/ddl';

export const notifications: Upgrade = {
  statements({text, maybeText, table, owned}) {
    const orgId = `${text} references organizations on delete cascade`;
    // prettier-ignore
    return [
      ...addColumns('users', {
        shiftEndsAt: maybeText,
        mailedNotices: `${text} default '${JSON.stringify(MAILED_BY_DEFAULT)}'`,
      }),
      ...addColumns('notices', {lateEntryId: maybeText}),
      owned('outbox', 'channel, userId, id', {
        channel: text, userId: text, id: text, kind: text, number: 'integer', at: text,
        byUserId: maybeText, text: maybeText, lateEntryId: maybeText, call: flag, dueAt: text,
        attempts: int, messageId: maybeText,
      }),
      index('outbox', 'due', 'dueAt'),
      owned('channels', 'channel', {
        channel: text, holder: maybeText, heldUntil: maybeText, sentAt: maybeText,
        failedAt: maybeText, failure: maybeText,
      }),
      owned('lastMails', 'userId', {userId: text, sentAt: text, call: flag}),
      owned('reminders', 'number', {number: int, count: int, lastAt: text}),
      table('appAddresses', 'orgId', {orgId, origin: text, loopback: flag}),
      table('boardLinks', 'orgId', {orgId, key: text, tokenHash: text}),
      unique('boardLinks', 'token', 'tokenHash'),
    ];
  },
};
