import {
  assetSearch,
  canTakeWork,
  ORDER_COMPARISONS,
  type OrderFilter,
  orderMatcher,
} from '@mmt/domain';
import {createSelector} from '@reduxjs/toolkit';
import type {ListedPage} from '@/api/orderApi';
import {UNCONFIRMED} from '@/redux/ordersSlice';
import {LATEST_ONLY, recordsOf, usersOf} from './lookups';
import type {Replayer, ShownOrder} from './replay';
import type {StoreState} from './userStore';

/** Selects a list's orders: those of its pages that still match, and those that have come to. */
export function listSelector(
  replayer: Replayer,
  filter: OrderFilter,
  pages: ListedPage[] | undefined,
  {online, now, timeZone}: {online: boolean; now: string; timeZone: string},
): (state: StoreState) => ShownOrder[] {
  const compare = ORDER_COMPARISONS[filter.sort ?? 'newest'];
  const listed = new Map(pages?.flatMap(page => Object.entries(page.versions)));
  const [first, last] = [pages?.[0], pages?.at(-1)];
  const edge = last?.nextCursor ? last.last : undefined;
  // The server searches with more knowledge than a device has, so its word stands until a change.
  const found = (order: ShownOrder): boolean =>
    Boolean(filter.q) && listed.get(order.id) === order.version;
  return createSelector(
    [
      replayer.orders,
      (state: StoreState) => state.orders,
      usersOf,
      (state: StoreState) => (filter.q ? recordsOf(state, 'assets') : undefined),
    ],
    (shown, held, users, assets) => {
      const inReach = (order: ShownOrder): boolean => {
        const seenAt = held[order.id]?.seenAt;
        return !first || !online
          ? order.pending || seenAt !== UNCONFIRMED
          : (order.pending || (seenAt ?? 0) >= first.askedAt) &&
              (!edge || compare(order, edge) < 0);
      };
      const matches = orderMatcher(filter, {
        now,
        timeZone,
        namesMachine: assets && assetSearch.namesAmong(assets),
        canTakeWork(id: string): boolean {
          const user = users.get(id);
          return !user || !('role' in user) || canTakeWork(user);
        },
      });
      return [...shown.values()]
        .filter(
          order => (listed.has(order.id) || inReach(order)) && (found(order) || matches(order)),
        )
        .sort(compare);
    },
    LATEST_ONLY,
  );
}
