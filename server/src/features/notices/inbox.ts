import type {Actor, Notice, NoticePage} from '@mmt/domain';
import * as z from 'zod';
import {pageOf, type PageRequest, readCursor} from '../../db/paging';
import type {Plant} from '../../db/plant';
import {hasTie, tiesToSee} from '../orders/involvement';

/** A notice goes out of sight with its order, and a late entry with the manager's role. */
function visibleNotices({db}: Plant, actor: Actor) {
  const own = db
    .selectFrom('notices')
    .leftJoin('orders', 'orders.number', 'notices.number')
    .where('notices.userId', '=', actor.id);
  return tiesToSee(actor).reduce(
    (rest, tie) => rest.where('kind', '!=', 'late_entry').where(hasTie(tie)),
    own,
  );
}

/** The newest notices at or before a position in the inbox. */
export async function noticesUpTo(
  plant: Plant,
  actor: Actor,
  last: number,
  limit: number,
): Promise<{position: number; notice: Notice}[]> {
  const rows = await visibleNotices(plant, actor)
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
  plant: Plant,
  actor: Actor,
  {limit, cursor}: PageRequest,
): Promise<NoticePage> {
  const last = cursor ? readCursor(cursor, z.int32()) : 2 ** 31 - 1;
  const rows = await noticesUpTo(plant, actor, last, limit + 1);
  const {items, nextCursor} = pageOf(rows, limit, row => row.position - 1);
  const {unread} = await visibleNotices(plant, actor)
    .select(eb => eb.fn.countAll<number>().as('unread'))
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return {items: items.map(row => row.notice), nextCursor, unread};
}
