import {failureText} from '@/api/ApiClient';

export interface Fetching {
  loading: boolean;
  error?: string;
  refresh(): void;
}

interface QueryState {
  currentData?: unknown;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** A query's loading and error states, in the shape that lists and pages take. */
export function fetchingOf(query: QueryState): Fetching {
  const failed = query.isError && !query.isFetching;
  return {
    loading: query.currentData === undefined && !failed,
    error: failed ? failureText(query.error) : undefined,
    refresh: () => void (query.isUninitialized || query.refetch()),
  };
}
