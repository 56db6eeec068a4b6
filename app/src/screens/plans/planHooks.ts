import {type Asset, canTakeWork, meterReached, type Plan} from '@mmt/domain';
import {useMemo} from 'react';
import {failureOf} from '@/api/ApiClient';
import {type PlanScope, useOnePlanQuery, usePlanListQuery} from '@/api/plans/planCalls';
import {fetchingOf} from '@/data/fetchingOf';
import type {Fetching} from '@/data/useCachedTopic';
import {useNow} from '@/data/useNow';
import {useStoreSelector} from '@/data/sessionHooks';
import {shelvedAsset} from '@/redux/assetsSlice';
import {usersOf} from '@/sync/lookups';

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

function useShowPlan(): (plan: Plan) => ShownPlan {
  const shelves = useStoreSelector(state => state.assets);
  const people = useStoreSelector(usersOf);
  const now = useNow();
  return useMemo(
    () => plan => {
      const asset = shelvedAsset(shelves, plan.assetId);
      const technician = people.get(plan.technicianId ?? '');
      return {
        ...plan,
        asset,
        technicianName: technician?.name,
        stranded: technician !== undefined && 'role' in technician && !canTakeWork(technician),
        state: stateOf(plan, asset, now),
      };
    },
    [shelves, people, now],
  );
}

/** Soonest first, with those that generate nothing at the end. */
export function usePlans(scope: PlanScope = {}): Fetching & {plans: ShownPlan[]} {
  const query = usePlanListQuery(scope);
  const show = useShowPlan();
  const plans = useMemo(() => {
    const all = query.currentData?.map(show) ?? [];
    return [...all.filter(generates), ...all.filter(plan => !generates(plan))];
  }, [query.currentData, show]);
  return {...fetchingOf(query), plans};
}

/** With no plan, no error and nothing loading, it does not exist. */
export function usePlan(id: string): Fetching & {plan?: ShownPlan} {
  const query = useOnePlanQuery(id);
  const show = useShowPlan();
  const fetching = fetchingOf(query);
  if (query.isError && [400, 404].includes(failureOf(query.error).status)) {
    return {loading: false, refresh: fetching.refresh};
  }
  return {...fetching, plan: query.currentData && show(query.currentData)};
}
