import type {Change, DomainError, Order} from '@mmt/domain';
import {isAssetChange, type QueuedChange, type QueueEntry} from '@/redux/queueSlice';
import {announcedPhotos, holdsWork} from './dependence';
import {currentActor} from './lookups';
import {Preview} from './replay';
import type {StoreState} from './userStore';

/**
 * Whoever sends a change again does so knowing the order as it is now. A hold is the exception: it is
 * lifted only from the order's own page, which shows why it is there.
 */
export function knowing<Given extends QueuedChange>(
  order: Order | undefined,
  change: Given,
): Given {
  const present = order && {
    reopens: order.reopens,
    crew: order.assigneeIds,
    replaces: order.assigneeIds,
    replacesPriority: order.priority,
    replacesDueAt: order.dueAt,
  };
  const known = Object.entries(present ?? {}).filter(([name]) => name in change.body);
  return {...change, body: {...change.body, ...Object.fromEntries(known)}};
}

/** What could work for an entry under "Not sent", beside discarding it. */
export interface Remedies {
  retry: boolean;
  /** Other values might be accepted. */
  edit: boolean;
  sendPhotos: boolean;
  forward: boolean;
}

export function remediesFor(
  state: StoreState,
  orders: ReadonlyMap<string, Order>,
  entry: QueueEntry,
): Remedies {
  const {orderId, change} = entry;
  if (isAssetChange(change) || entry.state === 'failed') {
    return {retry: entry.state === 'failed', edit: false, sendPhotos: false, forward: false};
  }
  const refusalOf = (...changes: Change[]): DomainError | undefined => {
    const preview = new Preview(state, id => orders.get(id), orders.get(orderId)?.updatedAt);
    try {
      changes.forEach(each => preview.apply(orderId, each));
      return undefined;
    } catch (error) {
      return error as DomainError;
    }
  };
  const refusal = refusalOf(knowing(orders.get(orderId), change));
  const {occurredAt} = change.body;
  const photos = announcedPhotos(change).map((id): Change => ({
    type: 'photo',
    body: {id, kind: 'after', occurredAt},
  }));
  const isRequest = change.type === 'raise';
  return {
    retry: !refusal,
    edit: isRequest || !refusal || refusal.fields !== undefined,
    sendPhotos: !isRequest && photos.length > 0 && !refusalOf(...photos),
    forward: !isRequest && holdsWork(entry) && !currentActor(state)?.guest,
  };
}
