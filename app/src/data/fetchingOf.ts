import {failureText} from '@/api/ApiClient';
import type {Fetching} from './useCachedTopic';

interface QueryState {
  currentData?: unknown;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch(): unknown;
}

/** A query's loading and error states, in the shape that lists and pages take. */
export function fetchingOf(query: QueryState): Fetching {
  const failed = query.isError && !query.isFetching;
  return {
    loading: query.currentData === undefined && !failed,
    error: failed ? failureText(query.error) : undefined,
    refresh: () => void query.refetch(),
  };
}
