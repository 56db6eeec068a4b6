import type {NoticePage} from '@mmt/domain';
import type {Http} from '../Http';
import {plantApi} from '../plantApi';

export const markNoticesRead = (http: Http, ids?: string[]): Promise<void> =>
  http.call({method: 'POST', url: '/notifications/read', data: {ids}});

/** The device keeps the first page. These are the ones after it, from that page's cursor. */
export const {useOlderNoticesInfiniteQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    olderNotices: build.infiniteQuery<NoticePage, string, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['notices'],
      query: ({queryArg, pageParam}) => ({
        url: '/notifications',
        params: {cursor: pageParam ?? queryArg},
      }),
    }),
  }),
});
