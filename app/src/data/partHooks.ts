import type {Part, PartInput, PartPatch} from '@mmt/domain';
import {useMemo} from 'react';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {useCopy} from './copyHooks';
import {byName} from './directoryHooks';
import type {Fetching} from './fetchingOf';
import {useWrite, type Write} from './useWrite';

type PartChange = PartPatch & {id: string};

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    addPart: mutation<Part, PartInput>(build, {
      query: data => ({method: 'POST', url: '/parts', data}),
      correct: ({id}, data) => ({method: 'PATCH', url: `/parts/${id}`, data}),
      invalidatesTags: ['parts'],
    }),
    changePart: mutation<Part, PartChange>(build, {
      query: ({id, ...data}) => ({method: 'PATCH', url: `/parts/${id}`, data}),
      invalidatesTags: ['parts'],
    }),
    deletePart: mutation<void, string>(build, {
      query: id => ({method: 'DELETE', url: `/parts/${id}`}),
      invalidatesTags: ['parts'],
    }),
  }),
});

/** The device's copy of the catalogue, by name. */
export function useCatalogue(): Fetching & {parts: Part[]} {
  const {items, ...fetching} = useCopy('parts');
  return {...fetching, parts: useMemo(() => [...items].sort(byName), [items])};
}

export const useAddPart = (): Write<Part, PartInput> => useWrite(endpoints.addPart);
export const useChangePart = (): Write<Part, PartChange> => useWrite(endpoints.changePart);
export const useDeletePart = (): Write<void, string> => useWrite(endpoints.deletePart);
