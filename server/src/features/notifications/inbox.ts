import type {Actor, UserNotification, NotificationPage} from '@mmt/domain';
import * as z from 'zod';
import {pageOf, type PageRequest, readCursor} from '@/db/paging';
import type {OrgContext} from '@/db/orgContext';
import {hasParticipant, visibilityFilters} from '@/features/orderLists/participants';

/** A notice goes out of sight with its order, and a late entry with the manager's role. */
function visibleNotices({db}: OrgContext, actor: Actor) {
  const own = db
    .selectFrom('notices')
    .leftJoin('orders', 'orders.number', 'notices.number')
    .where('notices.userId', '=', actor.id);
  return visibilityFilters(actor).reduce(
    (rest, tie) => rest.where('kind', '!=', 'late_entry').where(hasParticipant(tie)),
    own,
  );
}

/** The newest notices at or before a position in the inbox. */
export async function notificationsUpTo(
  org: OrgContext,
  actor: Actor,
  last: number,
  limit: number,
): Promise<{position: number; notice: UserNotification}[]> {
  const rows = await visibleNotices(org, actor)
    .select([
      'position',
      'notices.id',
      'kind',
      'at',
      'read',
      'byUserId',
      'text',
      'orders.id as workOrderId',
      'orders.number as orderNumber',
      'orders.title as orderTitle',
    ])
    .where('position', '<=', last)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({position, ...row}) => ({position, notice: {...row, read: row.read === 1}}));
}

export async function inboxPage(
  org: OrgContext,
  actor: Actor,
  {limit, cursor}: PageRequest,
): Promise<NotificationPage> {
  const last = cursor ? readCursor(cursor, z.int32()) : 2 ** 31 - 1;
  const rows = await notificationsUpTo(org, actor, last, limit + 1);
  const {items, nextCursor} = pageOf(rows, limit, row => row.position - 1);
  const {unread} = await visibleNotices(org, actor)
    .select(eb => eb.fn.countAll<number>().as('unread'))
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return {items: items.map(row => row.notice), nextCursor, unread};
}
