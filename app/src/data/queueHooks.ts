import {shallowEqual} from 'react-redux';
import type {QueueEntry} from '@/redux/queueSlice';
import {queueOf} from '@/sync/lookups';
import {useStoreSelector} from './sessionHooks';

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
