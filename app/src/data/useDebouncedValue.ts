import {useEffect, useState} from 'react';

/** A value once it has stopped changing, so that a search does not run for every key. */
export function useDebouncedValue<T>(value: T, afterMs = 200, first = value): T {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}
