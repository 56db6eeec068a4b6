import {type Changes, type Profile, SYNC_KINDS, type SyncKind, type SyncStatus} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {plantApi, type Tag, TAGS} from '@/api/plantApi';
import {reconnected} from '@/redux/connectionSlice';
import {changesReceived} from '@/redux/copySlices';
import {nextMoment, ordersForgotten} from '@/redux/ordersSlice';
import {copiesDropped, profileSeen} from '@/redux/profileSlice';
import {replyKept} from '@/redux/repliesSlice';
import type {DevicePorts} from './devicePorts';
import {dropDrafts} from './dropDrafts';
import {joinedRuns, type LiveChanges} from './liveChanges';
import type {LiveEvent, LiveLink} from './LiveLink';
import {cursorOf} from './lookups';
import {Batcher, coalesced} from './pacing';
import {spareOrderIds} from './spareOrders';
import {type StaleTag, tagsOutdatedBy, TOPIC_TAGS, UNTRACKED_TAGS} from './staleTags';
import type {UserStore} from './userStore';

export type CopyName = SyncKind | 'profile';

/** However fast changes come, screens are drawn and queries fetched only so often. */
const APPLY_EVERY_MS = 200;
const REFETCH_EVERY_MS = 1000;

const INBOX_MARK = 'inboxMark';

/**
 * Keeps the device's copies and queries up to date. Each copy has a cursor. Changes that follow on
 * from it come over the socket, and any gap is fetched from `/sync`.
 */
export class CacheSync {
  private readonly fetchers = new Map<Tag, () => Promise<void>>([
    ['profile', coalesced(async () => this.takeProfile(await this.client.call({url: '/me'})))],
    ...SYNC_KINDS.map(kind => [kind, coalesced(() => this.fetchChanges(kind))] as const),
  ]);
  private readonly arriving = new Batcher<LiveChanges>(APPLY_EVERY_MS, all =>
    joinedRuns(all).forEach(run => this.takeLive(run)),
  );
  private readonly stale = new Batcher<StaleTag>(REFETCH_EVERY_MS, tags =>
    this.store.dispatch(plantApi.util.invalidateTags([...new Set(tags)])),
  );
  /** The revisions that the server has told of. */
  private announced: Partial<SyncStatus['revisions']> = {};
  /** Grows when the copies are dropped, so that an answer from before is not taken for news. */
  private generation = 0;
  private stopped = false;
  /** Orders that are gone, and that a query which is under way may still bring. */
  private readonly justGone = new Set<string>();

  constructor(
    private readonly client: ApiClient,
    private readonly store: UserStore,
    private readonly live: LiveLink,
    private readonly ports: DevicePorts,
  ) {}

  /** Resolves once a copy has all that was committed before this call. */
  async refresh(name: CopyName): Promise<void> {
    await this.fetchers.get(name)?.();
  }

  /** The same for the copies that these tags name. One that fails waits for the next catch-up. */
  readonly refreshCopies = async (tags: Tag[]): Promise<void> =>
    void (await Promise.allSettled(tags.map(tag => this.fetchers.get(tag)?.())));

  /** What a new socket sets off, for when there is none. */
  async catchUp(): Promise<void> {
    await Promise.allSettled([
      this.refresh('profile'),
      this.client.call<SyncStatus>({url: '/sync'}).then(status => this.takeStatus(status)),
    ]);
  }

  hear(event: LiveEvent): void {
    switch (event.type) {
      case 'ready':
        return void this.refreshCopies(['profile']);
      case 'status':
        this.arriving.flush();
        return void this.takeStatus(event.status);
      case 'changes':
      case 'behind':
        return this.arriving.add(event);
      case 'inbox':
        return this.takeInboxMark(event.mark);
      case 'stale':
        this.stale.add(...TOPIC_TAGS[event.topic]);
        return void this.refreshCopies(TOPIC_TAGS[event.topic]);
    }
  }

  /** Another organization or role starts the copies afresh, and no draft follows to another plant. */
  takeProfile(profile: Profile): void {
    const before = this.store.getState().profile.current?.user;
    const {orgId, role} = profile.user;
    const moved = before?.orgId && (before.orgId !== orgId || before.role !== role);
    this.store.dispatch(profileSeen(profile));
    if (before?.orgId && before.orgId !== orgId) {
      dropDrafts(this.store, this.ports);
    }
    if (moved) {
      this.startAfresh();
    }
  }

  stop(): void {
    this.stopped = true;
    this.arriving.stop();
    this.stale.stop();
  }

  private startAfresh(): void {
    this.generation++;
    this.store.dispatch(copiesDropped());
    if (this.store.getState().profile.current?.organization) {
      this.stale.add(...TAGS);
      this.stale.flush();
      void this.refreshCopies([...SYNC_KINDS]);
    }
  }

  private async takeStatus({scope, revisions, inbox}: SyncStatus): Promise<void> {
    const state = this.store.getState();
    this.announced = {...revisions};
    if (SYNC_KINDS.some(kind => (cursorOf(state, kind)?.scope ?? scope) !== scope)) {
      this.startAfresh();
    }
    const failed = Object.values(state.calls.queries).some(query => query?.status === 'rejected');
    this.takeInboxMark(inbox, failed ? [...TAGS] : UNTRACKED_TAGS);
    this.store.dispatch(reconnected());
    await this.refreshCopies(
      SYNC_KINDS.filter(
        kind => cursorOf(this.store.getState(), kind)?.revision !== revisions[kind],
      ),
    );
  }

  private takeInboxMark(mark: string, alsoStale: Tag[] = []): void {
    const known = mark === this.store.getState().replies[INBOX_MARK];
    this.stale.add(...alsoStale, ...(known ? [] : TOPIC_TAGS.notices));
    if (!known) {
      this.store.dispatch(replyKept({key: INBOX_MARK, data: mark}));
    }
  }

  private takeLive(run: LiveChanges): void {
    const {kind} = run;
    const cursor = cursorOf(this.store.getState(), kind);
    this.announced[kind] = run.type === 'changes' ? run.changes.revision : run.revision;
    if (
      run.type === 'changes' &&
      cursor?.scope === run.changes.scope &&
      cursor.revision >= run.since
    ) {
      this.apply(kind, run.changes);
    } else {
      void this.refreshCopies([kind]);
    }
  }

  /** Behind its pong the socket has brought every changed order, in far fewer bytes than a fetch. */
  private async ordersCameLive(): Promise<boolean> {
    const keepsUp = (): boolean => {
      this.arriving.flush();
      const cursor = cursorOf(this.store.getState(), 'orders');
      return cursor !== undefined && cursor.revision >= (this.announced.orders ?? Infinity);
    };
    return keepsUp() && (await this.live.ping()) && keepsUp();
  }

  private async fetchChanges(kind: SyncKind): Promise<void> {
    if (kind !== 'users' && !cursorOf(this.store.getState(), kind)) {
      // What a screen is waiting for goes before a first download, which may be large.
      await Promise.all(this.store.dispatch(plantApi.util.getRunningQueriesThunk()));
    }
    let more = kind !== 'orders' || !(await this.ordersCameLive());
    while (more && !this.stopped) {
      const {generation} = this;
      const cursor = cursorOf(this.store.getState(), kind);
      const params = {since: cursor?.revision, scope: cursor?.scope};
      const changes = await this.client.call<Changes>({url: `/sync/${kind}`, params});
      if (generation !== this.generation || this.stopped) {
        continue;
      }
      if (cursor && (cursor.scope !== changes.scope || changes.revision < cursor.revision)) {
        this.startAfresh();
      } else {
        this.apply(kind, changes);
        more = changes.more;
      }
    }
  }

  private apply(kind: SyncKind, changes: Changes): void {
    const {dispatch, getState} = this.store;
    if (changes.revision <= (cursorOf(getState(), kind)?.revision ?? -1)) {
      return;
    }
    const tags = tagsOutdatedBy(getState(), kind, changes);
    dispatch(changesReceived({kind, changes, at: nextMoment()}));
    if (kind === 'orders') {
      this.keepGone(changes);
      const spare = spareOrderIds(getState());
      if (spare.length > 0) {
        dispatch(ordersForgotten(spare));
        tags.push('orders');
      }
    }
    this.stale.add(...tags);
  }

  private keepGone({items, deletedIds}: Changes): void {
    const {dispatch} = this.store;
    items.forEach(({id}) => this.justGone.delete(id));
    deletedIds.forEach(id => this.justGone.add(id));
    if (deletedIds.length > 0) {
      void Promise.all(dispatch(plantApi.util.getRunningQueriesThunk())).then(() =>
        dispatch(ordersForgotten(deletedIds.filter(id => this.justGone.delete(id)))),
      );
    }
  }
}
