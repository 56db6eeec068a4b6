import type {OrderRow} from '@mmt/domain';
import {subjectOf} from '@/format/words';
import {draftsChanged, type RunningTimer} from '@/redux/draftsSlice';
import {useStoreSelector, useUserSession} from './sessionHooks';

export type {RunningTimer};

interface TimerControls {
  timer?: RunningTimer;
  start(order: OrderRow): Promise<void>;
  clear(): Promise<void>;
}

/** A timer is only its start time, on disk, so sleep, a restart or a lost network cannot stop it. */
export function useTimer(): TimerControls {
  const session = useUserSession();
  const keep = (timer?: RunningTimer): Promise<void> => {
    session.store.dispatch(draftsChanged({timer}));
    return session.flush();
  };
  return {
    timer: useStoreSelector(state => state.drafts.timer),
    start: order =>
      keep({orderId: order.id, subject: subjectOf(order), startedAt: new Date().toISOString()}),
    clear: () => keep(undefined),
  };
}
