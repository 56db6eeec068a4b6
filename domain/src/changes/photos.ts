import {LIMITS} from '../limits';
import {mayRemovePhoto, suppliesPhotos} from '../permissions';
import {forbidden, notAllowed, taken, unmet} from '../errors';
import type {Order} from '../orders/schemas';
import {isFinal, type PhotoKind} from '../vocabulary';
import type {PhotoInput} from './change';
import type {OrderDraft} from './draft';
import {findEntry, replacing} from './entries';

export const photoRoom = (order: Pick<Order, 'attachments'>, kind: PhotoKind): number =>
  LIMITS.photosPerKind -
  order.attachments.filter(photo => photo.kind === kind && photo.uploadState !== 'failed').length;

/** Reserves a place for each photo whose bytes are still to come. */
export function announcePhotos(draft: OrderDraft, kind: PhotoKind, ids: string[] = []): void {
  for (const id of new Set(ids)) {
    const {order} = draft;
    if (order.attachments.some(photo => photo.id === id)) {
      throw taken('photoIds', 'This photo is already on the order.');
    }
    if (photoRoom(order, kind) < 1) {
      throw unmet('photoIds', `An order takes at most ${LIMITS.photosPerKind} ${kind} photos.`);
    }
    draft.set({
      attachments: [
        ...order.attachments,
        {
          id,
          workOrderId: order.id,
          kind,
          storageKey: null,
          width: null,
          height: null,
          uploadState: 'pending',
          addedById: draft.context.actor.id,
          createdAt: draft.at,
        },
      ],
    });
  }
}

/** The bytes of an announced photo may arrive at any time, and the first to arrive stay. */
export function attachPhoto(draft: OrderDraft, {id, kind, stored}: PhotoInput): void {
  const announced = draft.order.attachments.find(photo => photo.id === id);
  if (!announced && isFinal(draft.order.status)) {
    throw draft.overtaken();
  }
  const removed = draft.order.activity.some(
    ({detail}) => detail.kind === 'photoRemoved' && detail.photoId === id,
  );
  if (removed || announced?.uploadState === 'failed') {
    throw notAllowed('This photo was given up.');
  }
  if (announced && announced.kind !== kind) {
    throw unmet('kind', `This photo was announced as an ${announced.kind} photo.`);
  }
  if (!suppliesPhotos(draft.order, draft.context.actor, kind)) {
    const supplier = kind === 'issue' ? 'the requester' : 'an assignee';
    throw forbidden(`Only ${supplier} or a manager can add ${kind} photos.`);
  }
  if (!announced) {
    announcePhotos(draft, kind, [id]);
  }
  if (stored && announced?.uploadState !== 'uploaded') {
    draft.set({
      attachments: draft.order.attachments.map(photo =>
        photo.id === id ? {...photo, ...stored, uploadState: 'uploaded'} : photo,
      ),
    });
  }
}

/** Removes a photo, or says that an announced one will never come. Either frees its place. */
export function abandonPhoto(draft: OrderDraft, id: string): void {
  const {order, context} = draft;
  if (isFinal(order.status)) {
    throw draft.overtaken();
  }
  const photo = findEntry(order.attachments, id, 'photo');
  if (!mayRemovePhoto(order, context.actor, photo)) {
    throw forbidden('Only whoever sent a photo, or a manager, can remove it.');
  }
  if (photo.uploadState === 'pending') {
    draft.set({
      attachments: replacing(order.attachments, photo, {...photo, uploadState: 'failed'}),
    });
  } else if (photo.uploadState === 'uploaded') {
    draft.set({attachments: replacing(order.attachments, photo, null)});
    draft.record({kind: 'photoRemoved', photoId: id});
  }
}
