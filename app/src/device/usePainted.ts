import {useDeferredValue, useEffect, useState} from 'react';

/** React begins a deferred render afresh at each change in the store, so it is given only so long. */
const LONGEST_WAIT_MS = 50;

/** False for a component's first frame, so that what is further down does not hold up its top. */
export function usePainted(): boolean {
  const deferred = useDeferredValue(true, false);
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (deferred) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setOverdue(true), LONGEST_WAIT_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [deferred]);
  return deferred || overdue;
}
