import {isOverdue, type Overview} from '@mmt/domain';
import {useEffect, useEffectEvent} from 'react';
import {plantApi} from '@/api/plantApi';
import {hasCopyOf, recordsOf} from '@/sync/lookups';
import {useOnline, useStoreSelector, useUserSession} from './sessionHooks';
import {useNow} from './useNow';
import {useOfflineQuery} from './useOfflineQuery';

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    overview: build.query<Overview, void>({
      query: () => ({url: '/overview'}),
      providesTags: ['overview'],
      extraOptions: {offline: true},
    }),
  }),
});

/** A manager's counts. Falling due changes no order, so the device follows that by its clock. */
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
  const askAgain = useEffectEvent(refresh);
  useEffect(() => {
    if (passed && online) {
      askAgain();
    }
  }, [passed, online]);
  return data && {...data, overdue: data.overdue + fallenDue};
}

/** Undefined until the device has all the assets. */
export const useMachinesDown = (): number | undefined =>
  useStoreSelector(state =>
    hasCopyOf(state, 'assets')
      ? recordsOf(state, 'assets').filter(asset => asset.status === 'down').length
      : undefined,
  );
