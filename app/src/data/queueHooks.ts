import {shallowEqual} from 'react-redux';
import type {QueuedChange, QueueEntry} from '@/redux/queueSlice';
import type {ChangeQueue} from '@/sync/ChangeQueue';
import {isSilent} from '@/sync/dependence';
import {queueOf} from '@/sync/lookups';
import {type Remedies, remediesFor} from '@/sync/remedies';
import type {StoreState} from '@/sync/userStore';
import {useStoreSelector, useUserSession} from './sessionHooks';

export {changeText, changeTitle} from '@/sync/changeWords';
export type {QueuedChange, QueueEntry};

/** Every write to an order or a warning. It is checked against the rules, and on disk when it resolves. */
export const useSubmit = (): ChangeQueue['submit'] => useUserSession().queue.submit;

/** For time, parts or a resolution, which are kept under "Not sent" if the order has moved on. */
export const useSubmitSpent = (): ChangeQueue['submitSpent'] => useUserSession().queue.submitSpent;

/** What can be done about an entry that did not go through. */
export const useRemedies = (): Pick<
  ChangeQueue,
  'retry' | 'discard' | 'resubmit' | 'forward' | 'salvagePhotos'
> => useUserSession().queue;

export function useWorkingRemedies(entry: QueueEntry): Remedies {
  const {replayer, store} = useUserSession();
  return remediesFor(store.getState(), useStoreSelector(replayer.orders), entry);
}

/** How much of a photo has gone, from 0 to 1, while it is being uploaded. */
export const useUploadShare = (photoId: string): number | undefined =>
  useStoreSelector(state => state.connection.uploads[photoId]);

const shownQueue = (state: StoreState): QueueEntry[] =>
  queueOf(state).filter(entry => !isSilent(entry));

/** The queue's entries for one order or asset, or all of them. */
export const useQueued = (recordId?: string): QueueEntry[] =>
  useStoreSelector(
    state =>
      shownQueue(state).filter(entry => !recordId || (entry.assetId ?? entry.orderId) === recordId),
    shallowEqual,
  );

/** What the server said when it could not take a waiting change, such as that its disk is full. */
export const useHoldup = (): string | undefined =>
  useStoreSelector(state =>
    state.connection.online
      ? queueOf(state).find(entry => entry.state === 'waiting' && entry.reason)?.reason
      : undefined,
  );

/** A refused entry that only followed another is not counted again. */
export const needsAttention = (entry: QueueEntry): boolean =>
  entry.state !== 'waiting' && !entry.blockedBy;

export const isUnsentRequest = ({state, change}: QueueEntry): boolean =>
  state === 'refused' && change.type === 'raise';

export const useQueueCounts = (): {waiting: number; notSent: number; untold: boolean} =>
  useStoreSelector(state => {
    const queue = shownQueue(state);
    return {
      waiting: queue.filter(entry => entry.state === 'waiting').length,
      notSent: queue.filter(needsAttention).length,
      untold: queue.some(isUnsentRequest),
    };
  }, shallowEqual);
