import {useCallback} from 'react';
import type {Download} from '@/api/ApiClient';
import {useUserSession} from './sessionHooks';

/** Fetches a file from the API, with the name that the server gives it. */
export function useDownload(): (url: string, params?: object) => Promise<Download> {
  const {client} = useUserSession();
  return useCallback((url, params) => client.download(url, params), [client]);
}
