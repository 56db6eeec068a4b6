import {useContext, useEffect, useState, useSyncExternalStore} from 'react';
import {SignedInContext} from './sessionHooks';

/** All who ask for the same interval tick together, so that a count and its list stay in step. */
function useTick(everyMs: number, offset = 0): string {
  const [tick, setTick] = useState(() => ({offset, at: Date.now()}));
  if (tick.offset !== offset) {
    setTick({offset, at: Date.now()});
  }
  useEffect(() => {
    const timer = setTimeout(
      () => setTick({offset: tick.offset, at: Date.now()}),
      everyMs - (Date.now() % everyMs),
    );
    return () => clearTimeout(timer);
  }, [everyMs, tick]);
  return new Date(tick.at + tick.offset).toISOString();
}

/** The device's own time, for a stopwatch that was started on it. */
export const useDeviceNow = (everyMs = 30_000): string => useTick(everyMs);

const never = () => () => undefined;

/** The time as an ISO string, which moves on by itself. Once signed in, it is the server's. */
export function useNow(everyMs = 30_000): string {
  const store = useContext(SignedInContext)?.session.store;
  const offset = useSyncExternalStore(
    store?.subscribe ?? never,
    () => store?.getState().clock.offset,
  );
  return useTick(everyMs, offset);
}
