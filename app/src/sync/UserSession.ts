import {type Asset, isActive, type Profile} from '@mmt/domain';
import {endsSignIn, type Failure, ApiClient} from '@/api/ApiClient';
import {plantApi} from '@/api/plantApi';
import {subjectOf} from '@/format/words';
import {assetsKnown} from '@/redux/copySlices';
import {StorePersistor} from '@/redux/StorePersistor';
import {copiesDropped} from '@/redux/profileSlice';
import {ChangeQueue} from './ChangeQueue';
import {OFF_THE_ORDER} from './changeWords';
import {ChangeUploader} from './ChangeUploader';
import type {DevicePorts} from './devicePorts';
import {type LiveEvent, LiveLink} from './LiveLink';
import {CacheSync} from './CacheSync';
import {createUserStore, type UserStore} from './userStore';
import {localPush, type PushGateway, socketPush} from './pushGateways';
import {PROBE_URL, Reachability} from './Reachability';
import {Replayer} from './replay';
import {Sender} from './Sender';
import {ServerClock} from './ServerClock';
import {watchForStrandedDrafts} from './strandedDrafts';
import {sweepSparePhotos} from './sparePhotos';

export interface SignInKeys {
  address: string;
  token: string;
  userId: string;
  /** As it was at sign-in. It serves only until the disk or the server has a later one. */
  profile?: Profile;
}

/** Everything that belongs to one person's sign-in on this device. */
export class UserSession {
  readonly client: ApiClient;
  readonly store: UserStore;
  readonly replayer = new Replayer();
  readonly queue: ChangeQueue;
  readonly cacheSync: CacheSync;
  readonly push: PushGateway;
  readonly clock: ServerClock;
  private readonly storePersistor: StorePersistor;
  private readonly reachability: Reachability;
  private readonly uploader: ChangeUploader;
  private readonly sender: Sender;
  private readonly live: LiveLink;
  private readonly undo: (() => void)[] = [];
  private membership?: string;
  private serverStart?: number;
  private closed = false;

  constructor(
    private readonly keys: SignInKeys,
    private readonly ports: DevicePorts,
    private readonly onEnded: (failure: Failure) => void,
  ) {
    const client = new ApiClient(keys.address, keys.token, {
      replied: (serverTime, tookMs) => this.clock.replied(serverTime, tookMs),
      failed: (failure, call) => this.failed(failure, call.url),
    });
    const storePersistor = new StorePersistor(
      ports.storageOf(keys.userId),
      () => ports.tellOtherTabs(keys.userId),
      async (disk, stored) => (await import('./upgradeStorage')).upgradeStorage(disk, stored),
    );
    const store = createUserStore(client, storePersistor);
    this.client = client;
    this.storePersistor = storePersistor;
    this.store = store;
    this.reachability = new Reachability(client, store, ports, () => this.connect());
    this.clock = new ServerClock(store);
    this.live = new LiveLink(client, ports);
    this.cacheSync = new CacheSync(client, store, this.live, ports);
    const {clock, cacheSync, replayer} = this;
    this.uploader = new ChangeUploader({client, store, cacheSync, clock, ports});
    this.sender = new Sender(store, this.uploader, this.reachability, ports);
    const {sender, uploader} = this;
    this.queue = new ChangeQueue({store, storePersistor, replayer, sender, uploader, clock, ports});
    this.push = localPush(socketPush(this.live, keys.userId), ports.toast);
  }

  /**
   * Resolves once the disk has been read, and never waits for the network. If it cannot be read, this
   * rejects and nothing is written. `assets` serve until the device has its copy of them.
   */
  async open(profile?: Profile, assets: Asset[] = []): Promise<void> {
    await this.storePersistor.load(this.store, await this.ports.readWholeStorage(this.keys.userId));
    if (this.closed) {
      return;
    }
    const known = profile ?? this.store.getState().profile.current ?? this.keys.profile;
    if (known) {
      this.cacheSync.takeProfile(known);
    }
    if (assets.length > 0) {
      this.store.dispatch(assetsKnown(assets));
    }
    const {store, queue, uploader} = this;
    this.undo.push(
      watchForStrandedDrafts({store, queue, uploader, newId: this.ports.newId}),
      this.live.listen(event => this.hear(event)),
      this.ports.watchNetwork(() => void this.syncNow()),
      this.ports.watchOtherTabs(
        this.keys.userId,
        () => void this.storePersistor.reload().then(() => this.sender.wake()),
      ),
    );
    // The first screen is drawn before the calls go out.
    const starting = setTimeout(() => {
      this.undo.push(this.store.subscribe(() => this.followMembership()));
      this.followMembership();
      sweepSparePhotos(this.store, this.ports).catch(() => undefined);
    });
    this.undo.push(() => clearTimeout(starting));
  }

  /** Tries the server at once, whatever waits are running. */
  async syncNow(): Promise<void> {
    // Coming back online connects by itself. Otherwise the socket may be dead without knowing it.
    const wasOnline = this.store.getState().connection.online;
    if (!this.closed && (await this.reachability.checkAfresh()) && wasOnline) {
      this.connect();
    }
  }

  /** Has the server tell the time. Offline, it is being asked already. */
  checkClock(): void {
    if (this.store.getState().connection.online && !this.clock.isMeasured()) {
      void this.reachability.check();
    }
  }

  /** Puts drafts on disk now, for those that must survive the app being killed. */
  flush(): Promise<void> {
    return this.storePersistor.flush();
  }

  /** `forget` also wipes the copies of the server's data. The queue always stays. */
  async close(forget: boolean): Promise<void> {
    this.closed = true;
    this.undo.splice(0).forEach(undo => undo());
    this.sender.stop();
    this.reachability.stop();
    this.cacheSync.stop();
    this.live.close();
    if (forget) {
      this.store.dispatch(copiesDropped());
    }
    await this.storePersistor.close();
    this.store.dispatch(plantApi.util.resetApiState());
  }

  private followMembership(): void {
    const user = this.store.getState().profile.current?.user;
    const membership = user?.orgId ? `${user.orgId} ${user.role}` : '';
    if (this.closed || membership === this.membership) {
      return;
    }
    this.membership = membership;
    this.connect();
    if (membership && !user?.guest) {
      void this.registerPush();
    }
  }

  private connect(): void {
    const {connection, profile} = this.store.getState();
    this.live.close();
    if (this.closed || !connection.online) {
      return;
    }
    if (profile.current?.user.orgId) {
      this.live.open();
      this.sender.hurry();
    } else {
      void this.cacheSync.refreshCopies(['profile']);
    }
  }

  private hear(event: LiveEvent): void {
    if (event.type === 'lost') {
      // The same calls tell a dead network or an ended sign-in from a proxy that drops sockets.
      void this.reachability
        .check()
        .then(online => (online && !this.closed ? this.cacheSync.catchUp() : undefined));
    } else {
      this.clock.inTouch();
    }
    if (event.type === 'status') {
      void this.offerNewerVersion(event.serverStart);
    }
    for (const id of event.type === 'changes' ? event.changes.deletedIds : []) {
      const lost = this.store.getState().orders[id]?.order;
      if (lost && isActive(lost.status) && lost.assigneeIds.includes(this.keys.userId)) {
        this.ports.toast({tone: 'info', title: subjectOf(lost), message: OFF_THE_ORDER});
      }
    }
    this.cacheSync.hear(event);
  }

  /** An upgrade restarts the server, so only then is it worth a look. */
  private async offerNewerVersion(serverStart: number): Promise<void> {
    const restarted = serverStart !== (this.serverStart ?? serverStart);
    this.serverStart = serverStart;
    const reload = restarted && (await this.ports.findNewerVersion());
    if (reload) {
      const action = {label: 'Reload', onPress: reload};
      this.ports.toast({tone: 'info', title: 'The app has been updated', action});
    }
  }

  private async registerPush(): Promise<void> {
    try {
      const pushToken = await this.push.register();
      if (pushToken !== this.store.getState().profile.current?.user.pushToken) {
        await this.client.call({method: 'PATCH', url: '/me', data: {pushToken}});
      }
    } catch {
      // The inbox and live updates need no push token.
    }
  }

  private failed(failure: Failure, url?: string): void {
    if (this.closed || url === PROBE_URL) {
      return;
    }
    if (endsSignIn(failure)) {
      this.sender.stop();
      this.onEnded(failure);
    } else if (failure.status === 0) {
      void this.reachability.check();
    }
  }
}
