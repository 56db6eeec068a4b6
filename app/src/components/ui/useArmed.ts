import {useEffect, useState} from 'react';
import {afterPause} from './tapGuard';

/** Longer than the gap in a double tap, even in gloves. */
const ARMED_AFTER_MS = 800;

/** False for a moment once `guarded`, so that the tap that brought a button cannot also press it. */
export function useArmed(guarded: boolean): boolean {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const cancel = guarded ? afterPause(ARMED_AFTER_MS, () => setWaited(true)) : undefined;
    return () => {
      cancel?.();
      setWaited(false);
    };
  }, [guarded]);
  return waited || !guarded;
}
