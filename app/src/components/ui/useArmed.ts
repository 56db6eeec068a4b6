import {useEffect, useState} from 'react';

/** Longer than the gap in a double tap, even in gloves. */
const ARMED_AFTER_MS = 800;

/** False for a moment once `guarded`, so that the tap that brought a button cannot also press it. */
export function useArmed(guarded: boolean): boolean {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = guarded ? setTimeout(() => setWaited(true), ARMED_AFTER_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [guarded]);
  return waited || !guarded;
}
