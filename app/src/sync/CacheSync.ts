import {
  type AssetChanges,
  isFinal,
  LIVE_STATUSES,
  type LiveTopic,
  type NotificationPage,
  type Order,
  type OrderFilter,
  type Overview,
  type Page,
  type Part,
  type Plan,
  type UserSummary,
  type Profile,
  stands,
} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {filterParams} from '@/api/orders/orderRequests';
import {plantApi, type Tag, TAGS} from '@/api/plantApi';
import {assetChangesSeen, assetsSeen} from '@/redux/assetsSlice';
import {reconnected} from '@/redux/connectionSlice';
import {directorySeen} from '@/redux/directorySlice';
import {keptValues} from '@/redux/StorePersistor';
import {ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import {copiesDropped, profileSeen} from '@/redux/profileSlice';
import type {LiveEvent} from './LiveLink';
import {currentActor, queueOf} from './lookups';
import type {UserStore} from './userStore';

export type CachedTopic =
  Exclude<LiveTopic, 'board' | 'channels'> | 'overview' | 'orders' | 'users';

/** Beside a person's own unfinished orders, the device keeps this many that it saw last. */
const OTHER_ORDERS_KEPT = 300;

/** How many of the newest unfinished orders a manager has in full while offline. */
const MANAGER_ORDERS = 100;

/** Keeps the device's copy of the server's data up to date. */
export class CacheSync {
  private readonly running = new Map<CachedTopic, Promise<void>>();
  private readonly queued = new Map<CachedTopic, Promise<void>>();

  constructor(
    private readonly client: ApiClient,
    private readonly store: UserStore,
  ) {}

  /** Fetches a topic. Calls made while it is being fetched share one more fetch after it. */
  refresh(topic: CachedTopic): Promise<void> {
    const running = this.running.get(topic);
    if (!running) {
      const fetch = this.fetchers[topic]().finally(() => this.running.delete(topic));
      this.running.set(topic, fetch);
      return fetch;
    }
    const again = (): Promise<void> => {
      this.queued.delete(topic);
      return this.refresh(topic);
    };
    const next = this.queued.get(topic) ?? running.then(again, again);
    this.queued.set(topic, next);
    return next;
  }

  /** A topic that fails keeps its last copy until the next catch-up. */
  async refreshQuietly(...topics: CachedTopic[]): Promise<void> {
    await Promise.allSettled(topics.map(topic => this.refresh(topic)));
  }

  /** Brings up to date those of the device's copies that these tags name. */
  readonly refreshCopies = (tags: Tag[]): Promise<void> =>
    this.refreshQuietly(...(tags.filter(tag => tag in this.fetchers) as CachedTopic[]));

  /** After a time without live updates, anything may have changed. */
  async catchUp(): Promise<void> {
    this.store.dispatch(reconnected());
    this.store.dispatch(plantApi.util.invalidateTags([...TAGS]));
    // The profile comes first, since the role decides what the rest holds.
    await this.refreshQuietly('profile');
    // What a screen is waiting for goes before what is only kept in stock.
    await Promise.all(this.store.dispatch(plantApi.util.getRunningQueriesThunk()));
    await this.refreshQuietly('people', 'overview', 'notices', 'assets', 'parts', 'orders');
  }

  hear(event: LiveEvent): void {
    const {dispatch} = this.store;
    switch (event.type) {
      case 'order':
        dispatch(ordersSeen([event.order]));
        return void this.refreshQuietly('overview');
      case 'orderGone':
        dispatch(ordersForgotten([event.id]));
        return void this.refreshQuietly('notices');
      case 'asset':
        return void dispatch(assetsSeen([event.asset]));
      case 'notice':
        return void this.refreshQuietly('notices');
      case 'stale':
        return event.topic === 'board' || event.topic === 'channels'
          ? void dispatch(plantApi.util.invalidateTags([event.topic]))
          : void this.refreshQuietly(event.topic, 'overview');
      case 'ready':
        return void this.catchUp();
    }
  }

  /** What a person may see follows their organization and role, so a change starts afresh. */
  takeProfile(profile: Profile): void {
    const before = this.store.getState().profile.current?.user;
    const moved =
      before && (before.orgId !== profile.user.orgId || before.role !== profile.user.role);
    if (moved) {
      this.store.dispatch(copiesDropped());
    }
    this.store.dispatch(profileSeen(profile));
  }

  private readonly fetchers: Record<CachedTopic, () => Promise<void>> = {
    profile: async () => this.takeProfile(await this.client.call<Profile>({url: '/me'})),
    people: async () => {
      this.store.dispatch(plantApi.util.invalidateTags(['invites']));
      this.store.dispatch(directorySeen({people: await this.client.all<UserSummary>('/users')}));
    },
    parts: async () =>
      void this.store.dispatch(directorySeen({parts: await this.client.all<Part>('/parts')})),
    users: () => this.fetchers.people(),
    plans: async () => {
      this.store.dispatch(plantApi.util.invalidateTags(['plans']));
      this.store.dispatch(directorySeen({plans: await this.client.all<Plan>('/plans')}));
    },
    notices: async () => {
      this.store.dispatch(plantApi.util.invalidateTags(['notices']));
      this.store.dispatch(
        directorySeen({notices: await this.client.call<NotificationPage>({url: '/notifications'})}),
      );
    },
    overview: async () => {
      this.store.dispatch(plantApi.util.invalidateTags(['overview', 'analytics', 'fixes']));
      if (this.store.getState().profile.current?.user.role === 'manager') {
        this.store.dispatch(
          directorySeen({overview: await this.client.call<Overview>({url: '/overview'})}),
        );
      }
    },
    assets: async () => {
      let changes: AssetChanges;
      do {
        const since = this.store.getState().assets.revision ?? 0;
        changes = await this.client.call({url: '/assets/changes', params: {since}});
        this.store.dispatch(assetChangesSeen(changes));
      } while (changes.more);
    },
    orders: () => this.fetchOwnOrders(),
  };

  /** The orders that a person may need to work on without a connection, in full. */
  private async fetchOwnOrders(): Promise<void> {
    const me = currentActor(this.store.getState());
    if (!me) {
      return;
    }
    const askedAt = Date.now();
    const params = (filter: OrderFilter): object => ({
      ...filterParams({...filter, status: [...LIVE_STATUSES]}),
      full: true,
    });
    const lists = await Promise.all([
      this.client.all<Order>('/workorders', params({requesterId: me.id})),
      me.role === 'requester'
        ? []
        : this.client.all<Order>('/workorders', params({assigneeId: me.id})),
      me.role === 'manager'
        ? this.client
            .call<Page<Order>>({url: '/workorders', params: {...params({}), limit: MANAGER_ORDERS}})
            .then(page => page.items)
        : [],
    ]);
    this.store.dispatch(ordersSeen(lists.flat()));

    const state = this.store.getState();
    const queued = new Set(queueOf(state).map(entry => entry.orderId));
    const unseen = keptValues(state.orders)
      .filter(({order, seenAt}) => seenAt < askedAt && !queued.has(order.id))
      .sort((a, b) => b.seenAt - a.seenAt);
    // One of their own that did not come has been finished or taken from them in the meantime.
    const outdated = unseen.filter(
      ({order}, rank) =>
        rank >= OTHER_ORDERS_KEPT ||
        (!isFinal(order.status) && stands(order, me, 'requester', 'assignee')),
    );
    if (outdated.length > 0) {
      this.store.dispatch(ordersForgotten(outdated.map(held => held.order.id)));
      this.store.dispatch(plantApi.util.invalidateTags(['orders']));
    }
  }
}
