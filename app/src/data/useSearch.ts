import type {RecordSearch} from '@mmt/domain';
import {useDeferredValue, useEffect, useMemo} from 'react';

const SLICE_MS = 10;

/** The records that match a search, best first. `records` must keep its identity between renders. */
export function useSearch<T extends object, R extends T>(
  kind: RecordSearch<T>,
  records: readonly R[],
  search: string,
): R[] {
  // Reading every record takes far longer than a search, so it is done before the first key.
  useEffect(() => {
    const unread = [...records];
    let timer = setTimeout(function readSome() {
      const until = Date.now() + SLICE_MS;
      while (unread.length > 0 && Date.now() < until) {
        unread.splice(-50).forEach(kind.keyOf);
      }
      if (unread.length > 0) {
        timer = setTimeout(readSome);
      }
    });
    return () => clearTimeout(timer);
  }, [kind, records]);
  const words = useDeferredValue(search.trim());
  return useMemo(() => kind.find(records, words), [kind, records, words]);
}
