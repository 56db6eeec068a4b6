import type {Changes, LiveTopic, Order, SyncKind} from '@mmt/domain';
import type {TagDescription} from '@reduxjs/toolkit/query';
import type {Tag} from '@/api/plantApi';
import type {StoreState} from './userStore';

export type StaleTag = TagDescription<Tag>;

export const TOPIC_TAGS: Record<LiveTopic, Tag[]> = {
  profile: ['profile', 'channels'],
  people: ['invites'],
  notices: ['notices', 'lateEntries'],
  assets: ['assets', 'posters'],
  parts: ['parts'],
  plans: ['plans'],
  board: ['board'],
  channels: ['channels'],
};

/** The server keeps no revision of these, so after a time without it they may be stale. */
export const UNTRACKED_TAGS: Tag[] = [
  'invites',
  'posters',
  'board',
  'channels',
  'imports',
  'lateEntries',
];

/** With more assets than this in one go, it is an import or a download, and no repair. */
const FEW_ASSETS = 20;

/** What counts and notifications depend on. Comments, ticks and logs leave it alone. */
const stateOf = (order?: Order): string =>
  order
    ? [
        order.status,
        order.priority,
        order.dueAt,
        order.calledAt,
        order.machineDown,
        order.handedOver,
        order.assetId,
        order.assigneeIds,
      ].join()
    : '';

function orderTags({orders}: StoreState, {items, deletedIds}: Changes<Order>): StaleTag[] {
  const moved = items.filter(order => stateOf(order) !== stateOf(orders[order.id]?.order));
  const tags: StaleTag[] = moved.map(({id}) => ({type: 'orderState', id}));
  if (moved.length > 0) {
    tags.push('overview');
  }
  if (moved.some(order => order.resolvedAt !== (orders[order.id]?.order.resolvedAt ?? null))) {
    tags.push('fixes');
  }
  if (deletedIds.length > 0) {
    tags.push('notices');
  }
  return [...tags, 'analytics'];
}

/** The queries that these changes outdate. `state` does not have the changes yet. */
export function tagsOutdatedBy(state: StoreState, kind: SyncKind, changes: Changes): StaleTag[] {
  const {items, deletedIds, reset} = changes;
  if (kind === 'orders' && reset) {
    return ['orders', 'orderState', 'overview', 'analytics', 'fixes'];
  }
  if (items.length + deletedIds.length === 0) {
    return [];
  }
  switch (kind) {
    case 'orders':
      return orderTags(state, changes as Changes<Order>);
    case 'assets': {
      const repaired = items.length > FEW_ASSETS ? [] : items;
      return [kind, 'overview', ...repaired.map(({id}) => ({type: 'fixes' as const, id}))];
    }
    case 'users':
      return [kind, 'overview', 'invites', 'channels'];
    case 'plans':
      return [kind, 'overview'];
    case 'parts':
      return [kind];
  }
}
