import type {NotificationPage} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {plantApi} from '@/api/plantApi';

export const markAsRead = (client: ApiClient, ids?: string[]): Promise<void> =>
  client.call({method: 'POST', url: '/notifications/read', data: {ids}});

/** The device keeps the first page. These are the ones after it, from that page's cursor. */
export const {useOlderNoticesInfiniteQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    olderNotices: build.infiniteQuery<NotificationPage, string, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      providesTags: ['notices'],
      query: ({queryArg, pageParam}) => ({
        url: '/notifications',
        params: {cursor: pageParam ?? queryArg},
      }),
    }),
  }),
});
