import {MAILED_BY_DEFAULT} from '@mmt/domain';
import {addColumns, flag, int, unique, type Upgrade} from '@/migrations/ddl';

export const notifications: Upgrade = {
  statements({text, maybeText, table, owned}) {
    const orgId = `${text} references organizations on delete cascade`;
    // prettier-ignore
    return [
      ...addColumns('users', {
        shiftEndsAt: maybeText,
        mailedNotices: `${text} default '${JSON.stringify(MAILED_BY_DEFAULT)}'`,
      }),
      ...addColumns('notices', {lateEntryId: maybeText, call: `${flag} default 0`}),
      owned('outbox', 'channel, recipientId, id', {
        channel: text, recipientId: text, id: text, at: text, number: 'integer', call: flag,
        content: text, dueAt: maybeText, attempts: int,
      }),
      owned('channels', 'channel', {
        channel: text, holder: maybeText, heldUntil: `${text} default ''`, failing: flag,
        sentAt: maybeText, failedAt: maybeText, failure: maybeText,
      }),
      owned('lastMails', 'userId', {userId: text, sentAt: text, call: flag}),
      owned('reminders', 'number', {number: int, count: int, lastAt: text}),
      table('appAddresses', 'orgId', {orgId, origin: text, loopback: flag}),
      table('boardLinks', 'orgId', {orgId, key: text, tokenHash: text}),
      unique('boardLinks', 'token', 'tokenHash'),
    ];
  },

  /** What someone had switched off does not start to come by mail. */
  async fill({db}) {
    const choices = await db.selectFrom('users').select('mutedNotices').distinct().execute();
    for (const {mutedNotices} of choices) {
      const mailed = MAILED_BY_DEFAULT.filter(kind => !JSON.parse(mutedNotices).includes(kind));
      await db
        .updateTable('users')
        .set({mailedNotices: JSON.stringify(mailed)})
        .where('mutedNotices', '=', mutedNotices)
        .execute();
    }
  },
};
