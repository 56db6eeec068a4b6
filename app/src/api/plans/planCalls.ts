import {LIMITS, type Order, type Page, type Plan, type PlanPatch} from '@mmt/domain';
import type {Http} from '../Http';
import {plantApi} from '../plantApi';
import {RecordWriter} from '../RecordWriter';

export interface PlanScope {
  assetId?: string;
}

export const {usePlanListQuery, useOnePlanQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    planList: build.query<Plan[], PlanScope>({
      providesTags: ['plans'],
      async queryFn({assetId}, _api, _options, call) {
        const plans: Plan[] = [];
        let cursor: string | null = null;
        do {
          const params = {assetId, cursor, limit: LIMITS.pageMax};
          const {data, error} = await call({url: '/plans', params});
          if (error) {
            return {error};
          }
          const {items, nextCursor} = data as Page<Plan>;
          plans.push(...items);
          cursor = nextCursor;
        } while (cursor);
        return {data: plans};
      },
    }),
    onePlan: build.query<Plan, string>({
      providesTags: ['plans'],
      keepUnusedDataFor: 0,
      query: id => ({url: `/plans/${encodeURIComponent(id)}`}),
    }),
  }),
});

export const planWriter = (http: Http): RecordWriter<Plan, PlanPatch> =>
  new RecordWriter(http, '/plans');

/** A second try cannot double the order: the plan is skipped while the first is unfinished. */
export const generateNow = (http: Http, id: string): Promise<Order> =>
  http.call({method: 'POST', url: `/plans/${id}/generate`});
