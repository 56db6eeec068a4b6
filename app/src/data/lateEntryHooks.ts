import type {LateEntry, Order} from '@mmt/domain';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useWrite, type Write} from './useWrite';

const urlOf = (id: string): string => `/late-entries/${encodeURIComponent(id)}`;

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    lateEntry: build.query<LateEntry, string>({
      query: id => ({url: urlOf(id)}),
      providesTags: ['lateEntries'],
    }),
    bookLateEntry: mutation<Order, string>(build, {
      query: id => ({method: 'POST', url: `${urlOf(id)}/book`}),
      invalidatesTags: ['lateEntries', 'orders'],
    }),
  }),
});

export function useLateEntry(id: string): Fetching & {entry?: LateEntry} {
  const query = endpoints.lateEntry.useQuery(id);
  return {...fetchingOf(query), entry: query.currentData};
}

export const useBookLateEntry = (): Write<Order, string> => useWrite(endpoints.bookLateEntry);
