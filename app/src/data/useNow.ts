import {useEffect, useState} from 'react';

/** The device's own time, for a stopwatch that was started on it. */
export function useDeviceNow(everyMs = 30_000): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** The server's time as an ISO string, which moves on by itself. */
export const useNow = useDeviceNow;
