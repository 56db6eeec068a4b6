import {useEffect, useState} from 'react';

export interface PagedQuery<Page = {nextCursor: string | null}> {
  currentData?: {pages: Page[]};
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/** Given while there are more pages. A list asks only once, so a call during a refresh waits its turn. */
export function useLoadMore(query: PagedQuery): (() => void) | undefined {
  const {currentData, isFetching, isError, fetchNextPage} = query;
  const cursor = currentData?.pages.at(-1)?.nextCursor ?? null;
  const [wanted, setWanted] = useState<string>();
  const due = wanted === cursor && !isFetching && !isError;
  useEffect(() => {
    if (due) {
      void fetchNextPage();
    }
  }, [due, fetchNextPage]);
  return cursor
    ? () => (isError && !isFetching ? void fetchNextPage() : setWanted(cursor))
    : undefined;
}
