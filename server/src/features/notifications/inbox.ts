import type {Actor, UserNotification, NotificationPage} from '@mmt/domain';
import * as z from 'zod';
import {pageOf} from '@/db/pageOf';
import {type PageRequest, readCursor} from '@/db/paging';
import type {OrgContext} from '@/db/orgContext';
import {visibleTo} from '@/features/orderLists/participants';
import {ordersOf, toNotification} from './notificationRows';

/** A notice goes out of sight with its order, and a late entry with the manager's role. */
function visibleNotifications({db}: OrgContext, actor: Actor) {
  return db
    .selectFrom('notices')
    .leftJoin('orders', 'orders.number', 'notices.number')
    .where('notices.userId', '=', actor.id)
    .where(visibleTo(actor))
    .$if(actor.role !== 'manager', query => query.where('kind', '!=', 'late_entry'));
}

/** The newest notices at or before a position in the inbox. */
export async function notificationsUpTo(
  org: OrgContext,
  actor: Actor,
  last: number,
  limit: number,
  unreadOf?: string,
): Promise<{position: number; notification: UserNotification}[]> {
  const rows = await visibleNotifications(org, actor)
    .selectAll('notices')
    .$if(unreadOf !== undefined, query =>
      query.where('read', '=', 0).where('orders.id', '=', unreadOf ?? ''),
    )
    .where('position', '<=', last)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  const orders = await ordersOf(org.db, rows);
  return rows.map(row => ({
    position: row.position,
    notification: toNotification(row, orders.get(row.number), row.read === 1),
  }));
}

export async function inboxPage(
  org: OrgContext,
  actor: Actor,
  {limit, cursor, unreadOf}: PageRequest & {unreadOf?: string},
): Promise<NotificationPage> {
  const last = cursor ? readCursor(cursor, z.int32()) : 2 ** 31 - 1;
  const rows = await notificationsUpTo(org, actor, last, limit + 1, unreadOf);
  const {items, nextCursor} = pageOf(rows, limit, row => row.position - 1);
  const {unread} = await visibleNotifications(org, actor)
    .select(eb => eb.fn.countAll<number>().as('unread'))
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return {items: items.map(row => row.notification), nextCursor, unread};
}
