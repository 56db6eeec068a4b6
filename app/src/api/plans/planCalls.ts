import {DAY_MS, LIMITS, type Order, type Page, type Plan, type PlanPatch} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {plantApi} from '@/api/plantApi';
import {RecordWriter} from '@/api/RecordWriter';

export interface PlanScope {
  assetId?: string;
  /** Leaves out the plans whose date is more than so many days ahead. */
  withinDays?: number;
}

export const {usePlanListQuery, useOnePlanQuery} = plantApi.injectEndpoints({
  endpoints: build => ({
    planList: build.query<Plan[], PlanScope>({
      providesTags: ['plans'],
      async queryFn({assetId, withinDays}, _api, _options, call) {
        const dueBy = withinDays && new Date(Date.now() + withinDays * DAY_MS).toISOString();
        const plans: Plan[] = [];
        let cursor: string | null = null;
        do {
          const params = {assetId, dueBy, cursor, limit: LIMITS.pageMax};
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

export const planWriter = (client: ApiClient): RecordWriter<Plan, PlanPatch> =>
  new RecordWriter(client, '/plans');

/** A second try cannot double the order: the plan is skipped while the first is unfinished. */
export const generateNow = (client: ApiClient, id: string): Promise<Order> =>
  client.call({method: 'POST', url: `/plans/${id}/generate`});
