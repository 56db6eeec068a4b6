import type {Channel, Channels, NotificationPage, UserNotification} from '@mmt/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {mutation} from '@/api/mutation';
import {plantApi, type Tag} from '@/api/plantApi';
import {usePainted} from '@/device/usePainted';
import type {NotificationHandler} from '@/sync/pushGateways';
import {type Fetching, fetchingOf} from './fetchingOf';
import {useStoreSelector, useUserSession} from './sessionHooks';
import {useLoadMore} from './useLoadMore';
import {useOfflineQuery} from './useOfflineQuery';
import {useWrite, type Write} from './useWrite';

/** What a notification says of its order follows that order. */
const tagsOf = (items: UserNotification[] = []): {type: Tag; id?: string}[] => [
  {type: 'notices'},
  ...items.flatMap(({workOrderId: id}) => (id ? {type: 'orderState' as const, id} : [])),
];

const {endpoints} = plantApi.injectEndpoints({
  endpoints: build => ({
    newestNotifications: build.query<NotificationPage, void>({
      query: () => ({url: '/notifications'}),
      providesTags: page => tagsOf(page?.items.filter(({call, read}) => call && !read)),
      extraOptions: {offline: true},
    }),
    inbox: build.infiniteQuery<NotificationPage, void, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
      query: ({pageParam}) => ({url: '/notifications', params: {cursor: pageParam}}),
      providesTags: data => tagsOf(data?.pages.flatMap(page => page.items)),
    }),
    unreadOfOrder: build.query<NotificationPage, string>({
      query: unreadOf => ({url: '/notifications', params: {unreadOf}}),
      providesTags: ['notices'],
      keepUnusedDataFor: 0,
    }),
    myChannels: build.query<{mail: boolean}, void>({
      query: () => ({url: '/me/channels'}),
      extraOptions: {offline: true},
    }),
    channels: build.query<Channels, void>({
      query: () => ({url: '/channels'}),
      providesTags: ['channels', 'profile'],
      extraOptions: {offline: true},
    }),
    readNotifications: mutation<void, string[] | undefined>(build, {
      query: ids => ({method: 'POST', url: '/notifications/read', data: {ids}}),
      invalidatesTags: ['notices'],
    }),
    testChannel: mutation<void, Channel>(build, {
      query: channel => ({method: 'POST', url: `/channels/${channel}/test`}),
      invalidatesTags: ['channels'],
    }),
  }),
});

/** Live messages keep it fresh, so a screen that opens need not ask again. */
const useNewest = (): NotificationPage | undefined =>
  useOfflineQuery(endpoints.newestNotifications, undefined, {refetchOnMountOrArgChange: false})
    .data;

export const useUnreadCount = (): number => useNewest()?.unread ?? 0;

/** Every page read so far, or without a connection the newest one, which the device keeps. */
export function useInbox(): Fetching & {items: UserNotification[]; loadMore?(): void} {
  const newest = useNewest();
  const query = endpoints.inbox.useInfiniteQuery();
  const pages = query.data?.pages ?? (newest && [newest]);
  const fetching = fetchingOf(query);
  return {
    ...(pages && !query.hasNextPage ? {loading: false, refresh: fetching.refresh} : fetching),
    items: pages?.flatMap(page => page.items) ?? [],
    loadMore: useLoadMore(query),
  };
}

/** The server is asked only when the newest page does not hold all that are unread. */
export function useUnreadOfOrder(orderId: string): UserNotification[] {
  const newest = useNewest();
  const partial = newest && newest.unread > newest.items.filter(({read}) => !read).length;
  const {currentData} = endpoints.unreadOfOrder.useQuery(
    usePainted() && partial ? orderId : skipToken,
  );
  const items = (currentData ?? newest)?.items;
  return useMemo(
    () => items?.filter(({read, workOrderId}) => !read && workOrderId === orderId) ?? [],
    [items, orderId],
  );
}

/** The unread notifications of calls that no one has answered. An answer that is not sent yet counts. */
export function useWaitingCalls(): UserNotification[] {
  const {replayer} = useUserSession();
  const items = useNewest()?.items;
  return useStoreSelector(
    state =>
      items?.filter(
        ({call, read, workOrderId}) =>
          call && !read && replayer.orders(state).get(workOrderId ?? '')?.calledAt !== null,
      ) ?? [],
    shallowEqual,
  );
}

/** With no ids, all of them. */
export const useReadNotifications = (): Write<void, string[] | undefined> =>
  useWrite(endpoints.readNotifications);

/** Hears of each notification as it is pushed, or as its user opens it from the push. */
export function usePushEvent(event: 'onMessage' | 'onOpen', handler: NotificationHandler): void {
  const {push} = useUserSession();
  const handle = useEffectEvent(handler);
  useEffect(() => push[event](notification => handle(notification)), [push, event]);
}

export const useCanBeMailed = (): boolean =>
  useOfflineQuery(endpoints.myChannels, undefined).data?.mail ?? false;

export const useChannels = (): Fetching & {data?: Channels} =>
  useOfflineQuery(endpoints.channels, undefined);

export const useTestChannel = (): Write<void, Channel> => useWrite(endpoints.testChannel);
