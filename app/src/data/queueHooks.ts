import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {QueueEntry} from '@/redux/queueSlice';
import type {ChangeQueue} from '@/sync/ChangeQueue';
import {queueOf} from '@/sync/lookups';
import {useStoreSelector, useUserSession} from './sessionHooks';

export {changeText, changeTitle} from '@/sync/changeWords';
export type {QueueEntry};

/** Every write to an order. It is checked against the rules and on disk when it resolves. */
export function useSubmit(): ChangeQueue['submit'] {
  const {queue} = useUserSession();
  return useMemo(() => queue.submit.bind(queue), [queue]);
}

/** For time, parts or a resolution, which are kept under "Not sent" if the order has moved on. */
export function useSubmitSpent(): ChangeQueue['submitSpent'] {
  const {queue} = useUserSession();
  return useMemo(() => queue.submitSpent.bind(queue), [queue]);
}

/** Gives a failed photo its attempts again, or gives up on an entry. */
export function useRemedies(): Pick<ChangeQueue, 'retry' | 'discard'> {
  const {queue} = useUserSession();
  return {retry: entry => queue.retry(entry), discard: entry => queue.discard(entry)};
}

/** How much of a photo has gone, from 0 to 1, while it is being uploaded. */
export const useUploadShare = (photoId: string): number | undefined =>
  useStoreSelector(state => state.connection.uploads[photoId]);

/** The queue's entries for one order, or all of them. */
export const useQueued = (orderId?: string): QueueEntry[] =>
  useStoreSelector(
    state => queueOf(state).filter(entry => !orderId || entry.orderId === orderId),
    shallowEqual,
  );

/** A refused entry that only followed another is not counted again. */
export const needsAttention = (entry: QueueEntry): boolean =>
  entry.state !== 'waiting' && !entry.blockedBy;

export const isUnsentRequest = ({state, change}: QueueEntry): boolean =>
  state === 'refused' && change.type === 'raise';

export const useQueueCounts = (): {waiting: number; notSent: number; untold: boolean} =>
  useStoreSelector(state => {
    const queue = queueOf(state);
    return {
      waiting: queue.filter(entry => entry.state === 'waiting').length,
      notSent: queue.filter(needsAttention).length,
      untold: queue.some(isUnsentRequest),
    };
  }, shallowEqual);
