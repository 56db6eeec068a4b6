import type {Poster} from '@mmt/domain';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useWrite, type Write} from './useWrite';

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    // It holds a key, so it is never kept for offline use.
    poster: build.query<{poster: Poster | null}, string>({
      query: assetId => ({url: `/assets/${assetId}/report-link`}),
      providesTags: ['posters'],
    }),
    makePosters: mutation<{items: Poster[]}, string[]>(build, {
      query: assetIds => ({method: 'POST', url: '/report-links', data: {assetIds}}),
      invalidatesTags: ['posters'],
    }),
    revokePoster: mutation<void, string>(build, {
      query: assetId => ({method: 'DELETE', url: `/assets/${assetId}/report-link`}),
      invalidatesTags: ['posters'],
    }),
  }),
});

export function usePoster(assetId: string): Fetching & {poster?: Poster | null} {
  const query = endpoints.poster.useQuery(assetId);
  return {...fetchingOf(query), poster: query.currentData?.poster};
}

export const useMakePosters = (): Write<{items: Poster[]}, string[]> =>
  useWrite(endpoints.makePosters);

export const useRevokePoster = (): Write<void, string> => useWrite(endpoints.revokePoster);
