import {
  type Asset,
  canTakeWork,
  DAY_MS,
  meterReached,
  type Order,
  type Plan,
  type PlanBatch,
  type PlanBatchInput,
  type PlanInput,
  type PlanPatch,
} from '@mmt/domain';
import {useMemo} from 'react';
import {mutation} from '@/api/mutation';
import {plantApi} from '@/api/plantApi';
import {useCopy, useRecord, useRecordLookup} from './copyHooks';
import {useUsers} from './directoryHooks';
import type {Fetching} from './fetchingOf';
import {useNow} from './useNow';
import {useWrite, type Write} from './useWrite';

type PlanChange = PlanPatch & {id: string};

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    addPlan: mutation<Plan, PlanInput>(build, {
      query: data => ({method: 'POST', url: '/plans', data}),
      correct: ({id}, data) => ({method: 'PATCH', url: `/plans/${id}`, data}),
      invalidatesTags: ['plans'],
    }),
    addPlans: mutation<PlanBatch, PlanBatchInput>(build, {
      query: data => ({method: 'POST', url: '/plans/batch', data}),
      invalidatesTags: ['plans'],
    }),
    changePlan: mutation<Plan, PlanChange>(build, {
      query: ({id, ...data}) => ({method: 'PATCH', url: `/plans/${id}`, data}),
      invalidatesTags: ['plans'],
    }),
    deletePlan: mutation<void, string>(build, {
      query: id => ({method: 'DELETE', url: `/plans/${id}`}),
      invalidatesTags: ['plans'],
    }),
    generateOrder: mutation<Order, string>(build, {
      query: id => ({method: 'POST', url: `/plans/${id}/generate`}),
      invalidatesTags: ['plans', 'orders'],
    }),
  }),
});

export const useAddPlan = (): Write<Plan, PlanInput> => useWrite(endpoints.addPlan);
export const useAddPlans = (): Write<PlanBatch, PlanBatchInput> => useWrite(endpoints.addPlans);
export const useChangePlan = (): Write<Plan, PlanChange> => useWrite(endpoints.changePlan);
export const useDeletePlan = (): Write<void, string> => useWrite(endpoints.deletePlan);
export const useGenerateOrder = (): Write<Order, string> => useWrite(endpoints.generateOrder);

/** A plan with what the device knows of its machine and its technician. */
export interface ShownPlan extends Plan {
  asset?: Asset;
  technicianName?: string;
  /** Its technician can no longer take work, so its orders would stay unassigned. */
  stranded: boolean;
  state: 'upcoming' | 'due' | 'off' | 'archived';
}

function stateOf(plan: Plan, asset: Asset | undefined, now: string): ShownPlan['state'] {
  if (asset?.status === 'archived') {
    return 'archived';
  }
  if (!plan.active) {
    return 'off';
  }
  const due = plan.nextDueAt
    ? plan.nextDueAt <= now
    : meterReached(plan, asset?.meterHours ?? null);
  return due ? 'due' : 'upcoming';
}

export const generates = ({state}: ShownPlan): boolean => state === 'upcoming' || state === 'due';

function useShowPlan(now: string): (plan: Plan) => ShownPlan {
  const assetWith = useRecordLookup('assets');
  const {members} = useUsers();
  const users = useMemo(() => new Map(members.map(user => [user.id, user])), [members]);
  return useMemo(
    () => plan => {
      const asset = assetWith(plan.assetId);
      const technician = users.get(plan.technicianId ?? '');
      return {
        ...plan,
        asset,
        technicianName: technician?.name,
        stranded: technician !== undefined && !canTakeWork(technician),
        state: stateOf(plan, asset, now),
      };
    },
    [assetWith, users, now],
  );
}

/** Meter plans have no date, and those that generate nothing come last. */
const sortKeyOf = (plan: ShownPlan): string =>
  [Number(!generates(plan)), plan.nextDueAt ?? '~', plan.title, plan.asset?.name, plan.id].join();

interface PlanScope {
  assetId?: string;
  /** Leaves out the plans whose date is more than so many days ahead. */
  withinDays?: number;
}

/** Soonest first. */
export function usePlans({assetId, withinDays = Infinity}: PlanScope = {}): Fetching & {
  plans: ShownPlan[];
} {
  const {items, ...fetching} = useCopy('plans');
  const now = useNow();
  const show = useShowPlan(now);
  const plans = useMemo(() => {
    const dueBy = Date.parse(now) + withinDays * DAY_MS;
    return items
      .filter(plan => plan.assetId === (assetId ?? plan.assetId))
      .filter(plan => Date.parse(plan.nextDueAt ?? now) <= dueBy)
      .map(show)
      .map(plan => ({plan, key: sortKeyOf(plan)}))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({plan}) => plan);
  }, [items, assetId, withinDays, now, show]);
  return {...fetching, plans};
}

/** With no plan, no error and nothing loading, it does not exist. */
export function usePlan(id: string | undefined): Fetching & {plan?: ShownPlan} {
  const {record, ...fetching} = useRecord('plans', id);
  const show = useShowPlan(useNow());
  return {...fetching, plan: record && show(record)};
}
