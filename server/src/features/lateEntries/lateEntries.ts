import {randomUUID} from 'node:crypto';
import {
  type Actor,
  type Amendment,
  claimedTime,
  type LateEntry,
  type LateEntryBody,
  LIMITS,
  notAllowed,
  notFound,
  type Order,
  photoRoom,
  taken,
  unmet,
} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {notifyOfLateEntry} from '@/features/notifications/notify';
import {findOrder, visibleOrder} from '@/features/orders/loadOrder';
import {changeOrder} from '@/features/orders/orderWrites';

type Photo = LateEntry['photos'][number];

/** Only managers and its sender can see it. */
export async function loadLateEntry(
  {db}: OrgContext,
  actor: Actor,
  id: string,
): Promise<LateEntry> {
  const row = await db
    .selectFrom('lateEntries')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || (actor.role !== 'manager' && row.byUserId !== actor.id)) {
    throw notFound('entry');
  }
  const photos = await db
    .selectFrom('lateEntryPhotos')
    .selectAll()
    .where('entryId', '=', id)
    .execute();
  return {...row, logs: JSON.parse(row.logs), parts: JSON.parse(row.parts), photos};
}

/** It works the same whether or not the order exists, so the sender learns nothing from it. */
export async function createLateEntry(
  org: OrgWrite,
  actor: Actor,
  input: LateEntryBody,
): Promise<void> {
  const {id = randomUUID(), workOrderId, text} = input;
  const doneAt = claimedTime(input, org.now);
  const stored = (lines: object[] = []): string =>
    JSON.stringify(lines.map(line => ({id: randomUUID(), occurredAt: doneAt, ...line})));
  const added = await org.db
    .insertInto('lateEntries')
    .values({
      id,
      workOrderId,
      byUserId: actor.id,
      text,
      doneAt,
      logs: stored(input.logs),
      parts: stored(input.parts),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) {
    throw taken('id', 'This entry has been sent already.');
  }
  const order = await findOrder(org, workOrderId);
  await notifyOfLateEntry(org, {lateEntryId: id, byUserId: actor.id, text, order});
}

/** The first bytes to arrive under an id stay. */
export async function addLateEntryPhoto(
  org: OrgWrite,
  actor: Actor,
  entryId: string,
  photo: Photo,
): Promise<Photo> {
  const {photos} = await loadLateEntry(org, actor, entryId);
  const first = photos.find(({id}) => id === photo.id);
  if (first) {
    return first;
  }
  if (photos.filter(({kind}) => kind === photo.kind).length >= LIMITS.photosPerKind) {
    throw unmet('file', `An entry takes at most ${LIMITS.photosPerKind} ${photo.kind} photos.`);
  }
  await org.db
    .insertInto('lateEntryPhotos')
    .values({...photo, entryId})
    .execute();
  return photo;
}

/** Puts an entry on its order by the ordinary rules: its time as its sender's, and the photos that fit. */
export async function bookLateEntry(org: OrgWrite, actor: Actor, id: string): Promise<Order> {
  const entry = await loadLateEntry(org, actor, id);
  if (entry.bookedAt) {
    throw notAllowed('It has been booked already.');
  }
  let order = await visibleOrder(org, actor, entry.workOrderId);
  const apply = async (lineId: string, change: Amendment): Promise<void> => {
    const uploaded = order.attachments.filter(photo => photo.uploadState !== 'pending');
    if (![...order.logs, ...order.parts, ...uploaded].some(line => line.id === lineId)) {
      order = await changeOrder(org, actor, order.id, change);
    }
  };
  for (const log of entry.logs) {
    await apply(log.id, {
      type: 'addLog',
      body: {...log, technicianId: entry.byUserId, lateEntry: true},
    });
  }
  for (const body of entry.parts) {
    await apply(body.id, {type: 'addPart', body});
  }
  for (const {id: photoId, kind, storageKey, width, height} of entry.photos) {
    if (photoRoom(order, kind) > 0) {
      await apply(photoId, {
        type: 'photo',
        body: {id: photoId, kind, stored: {storageKey, width, height}},
      });
    }
  }
  await org.db.updateTable('lateEntries').set({bookedAt: org.now}).where('id', '=', id).execute();
  return order;
}
