import type {OrderRow} from '@mmt/domain';
import {useEffect} from 'react';
import {subjectOf} from '@/format/words';
import {draftsChanged, type RunningTimer} from '@/redux/draftsSlice';
import {useStoreSelector, useUserSession} from './sessionHooks';
import {useNow} from './useNow';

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
      keep({
        orderId: order.id,
        subject: subjectOf(order),
        startedAt: new Date().toISOString(),
        stamp: session.clock.stamp(),
      }),
    clear: () => keep(undefined),
  };
}

/** A timer's start and the present, on the server's clock, so that setting the device's adds no time. */
export function useTimedSpan({startedAt, stamp}: RunningTimer): {since: string; now: string} {
  const session = useUserSession();
  const tick = useNow(1000);
  useEffect(() => session.checkClock(), [session, tick]);
  const start = session.clock.timeOf(stamp ?? {deviceTime: Date.parse(startedAt), notBefore: 0});
  return {since: new Date(start).toISOString(), now: new Date(session.clock.now()).toISOString()};
}
