import {isActive, isOverdue, type OrderRow, type Overview} from '@mmt/domain';
import {useEffect, useEffectEvent} from 'react';
import {shallowEqual} from 'react-redux';
import {plantApi} from '@/api/plantApi';
import {hasCopyOf, queueOf, recordsOf} from '@/sync/lookups';
import {useOnline, useStoreSelector, useUserSession} from './sessionHooks';
import {useNow} from './useNow';
import {useOfflineQuery} from './useOfflineQuery';
import {useQueuedStops} from './useQueuedStops';

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    overview: build.query<Overview, void>({
      query: () => ({url: '/overview'}),
      providesTags: ['overview'],
      extraOptions: {offline: true},
    }),
  }),
});

/** The counts with one order more, or one fewer. */
function counting(
  overview: Overview,
  order: OrderRow | undefined,
  by: 1 | -1,
  at: string,
): Overview {
  if (!order) {
    return overview;
  }
  const {byStatus, load, overdue} = overview;
  const crew = isActive(order.status) ? order.assigneeIds : [];
  return {
    ...overview,
    byStatus: {...byStatus, [order.status]: Math.max(0, byStatus[order.status] + by)},
    load: {...load, ...Object.fromEntries(crew.map(id => [id, Math.max(0, (load[id] ?? 0) + by)]))},
    overdue: Math.max(0, overdue + (isOverdue(order, at) ? by : 0)),
  };
}

/**
 * A manager's counts, with the changes that wait to be sent. Falling due changes no order, so the
 * device follows that by its clock.
 */
export function useOverview(): Overview | undefined {
  const {replayer} = useUserSession();
  const {data, refresh} = useOfflineQuery(endpoints.overview, undefined);
  const online = useOnline();
  const now = useNow();
  const passed = data?.nextDueAt && data.nextDueAt < now ? data.nextDueAt : undefined;
  const fallenDue = useStoreSelector(state =>
    passed
      ? [...replayer.orders(state).values()].filter(
          order => isOverdue(order, now) && !isOverdue(order, passed),
        ).length
      : 0,
  );
  const queuedIds = useStoreSelector(
    state => [...new Set(queueOf(state).map(entry => entry.orderId))],
    shallowEqual,
  );
  const asCounted = useStoreSelector(
    state => queuedIds.map(id => state.orders[id]?.order),
    shallowEqual,
  );
  const asShown = useStoreSelector(
    state => queuedIds.map(id => replayer.orders(state).get(id)),
    shallowEqual,
  );
  const askAgain = useEffectEvent(refresh);
  useEffect(() => {
    if (passed && online) {
      askAgain();
    }
  }, [passed, online]);
  const at = passed ?? now;
  return (
    data &&
    asShown.reduce<Overview>(
      (counts, order, place) => counting(counting(counts, order, 1, at), asCounted[place], -1, at),
      {...data, overdue: data.overdue + fallenDue},
    )
  );
}

/** Undefined until the device has all the assets. */
export function useMachinesDown(): number | undefined {
  const withStops = useQueuedStops();
  return useStoreSelector(state =>
    hasCopyOf(state, 'assets')
      ? recordsOf(state, 'assets').filter(asset => withStops(asset).status === 'down').length
      : undefined,
  );
}
