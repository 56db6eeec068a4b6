import type {Analytics, AnalyticsQuery} from '@mmt/domain';
import {plantApi} from '@/api/plantApi';

export const {usePlantFiguresQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    plantFigures: build.query<Analytics, AnalyticsQuery>({
      providesTags: ['analytics'],
      query: params => ({url: '/analytics', params}),
    }),
  }),
});
