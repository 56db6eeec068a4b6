import {endsSignIn, type Failure, failureOf} from '@/api/ApiClient';
import {queueChanged, type QueueEntry} from '@/redux/queueSlice';
import {changeTitle, refusalText} from './changeWords';
import type {ChangeUploader} from './ChangeUploader';
import {withCorrections} from './corrections';
import {isSilent, refusedWith, sendable} from './dependence';
import {type DevicePorts, retryDelay} from './devicePorts';
import {currentActor, queueOf} from './lookups';
import type {UserStore} from './userStore';
import type {Reachability} from './Reachability';

/** The first try and three retries. */
const PHOTO_ATTEMPTS = 4;

/** Photos have slots of their own, so that a slow upload never holds up a change. */
const SLOTS = {change: 3, photo: 2};

const isPhoto = (entry: QueueEntry): boolean => entry.change.type === 'photo';

const isVerdict = ({status}: Failure): boolean =>
  status >= 400 && status < 500 && status !== 408 && status !== 429;

/** Empties the queue: in order within one work order, and side by side across them. */
export class Sender {
  private readonly inFlight = new Map<string, QueueEntry>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failures = new Map<string, number>();
  /** Entries that are still on their way to disk. */
  readonly withheld = new Set<string>();
  private stopped = false;

  constructor(
    private readonly store: UserStore,
    private readonly uploader: ChangeUploader,
    private readonly reachability: Reachability,
    private readonly ports: DevicePorts,
  ) {}

  wake(): void {
    const state = this.store.getState();
    if (this.stopped || !state.connection.online) {
      return;
    }
    for (const entry of sendable(queueOf(state))) {
      const sameKind = [...this.inFlight.values()].filter(
        other => isPhoto(other) === isPhoto(entry),
      );
      const busy = [this.inFlight, this.resting, this.withheld].some(ids => ids.has(entry.id));
      if (!busy && sameKind.length < SLOTS[isPhoto(entry) ? 'photo' : 'change']) {
        this.inFlight.set(entry.id, entry);
        void this.send(entry).finally(() => {
          this.inFlight.delete(entry.id);
          this.wake();
        });
      }
    }
  }

  /** Skips every wait, as when the connection is back. */
  hurry(): void {
    this.resting.forEach(clearTimeout);
    this.resting.clear();
    this.wake();
  }

  stop(): void {
    this.stopped = true;
    this.resting.forEach(clearTimeout);
  }

  private async send(entry: QueueEntry): Promise<void> {
    try {
      await this.uploader.deliver(entry);
    } catch (error) {
      const failure = failureOf(error);
      if (this.stopped || endsSignIn(failure)) {
        return;
      }
      return isVerdict(failure) ? this.refuse(entry, failure) : this.postpone(entry, failure);
    }
    try {
      await this.uploader.awaitEffect(entry);
    } catch {
      return this.rest(entry);
    }
    await this.finish(entry);
  }

  private async finish({id, change}: QueueEntry): Promise<void> {
    if (!this.stopped) {
      this.failures.delete(id);
      this.store.dispatch(queueChanged({drop: [id]}));
      if (change.type === 'photo') {
        await this.ports.dropPhoto(change.body.id).catch(() => undefined);
      }
    }
  }

  /** Reverts the change, and keeps it with those that depend on it under "Not sent". */
  private async refuse(entry: QueueEntry, failure: Failure): Promise<void> {
    const {orderId, change} = entry;
    const order = orderId
      ? await this.uploader.fetchOrder(orderId).catch(() => undefined)
      : undefined;
    const state = this.store.getState();
    const hasItAnyway =
      change.type === 'take' && order?.assigneeIds.includes(currentActor(state)?.id ?? '');
    if (this.stopped || !state.queue[entry.id] || isSilent(entry) || hasItAnyway) {
      return this.finish(entry);
    }
    const own = queueOf(state).filter(each => each.orderId === orderId);
    const waiting = own.filter(each => each.state !== 'refused' && !isSilent(each));
    const refused = [
      ...own.filter(each => each.state === 'refused'),
      ...refusedWith(entry, refusalText(failure, change), waiting),
    ];
    const put = withCorrections(refused);
    this.store.dispatch(queueChanged({drop: refused.map(each => each.id), put}));
    const kept = put.find(each => each.id === entry.id);
    if (kept) {
      this.ports.toast({
        tone: 'error',
        title: `Not sent: ${changeTitle(kept.change)}`,
        message: `${kept.subject}. ${kept.reason}`,
      });
    }
  }

  private async postpone(entry: QueueEntry, failure: Failure): Promise<void> {
    // Time spent offline uses none of a photo's attempts.
    const counts = isPhoto(entry) && (failure.status !== 0 || (await this.reachability.check()));
    if (this.stopped || this.store.getState().queue[entry.id]?.state !== 'waiting') {
      return;
    }
    const attempts = entry.attempts + (counts ? 1 : 0);
    if (attempts >= PHOTO_ATTEMPTS) {
      this.failures.delete(entry.id);
      this.store.dispatch(
        queueChanged({put: [{...entry, attempts, state: 'failed', reason: failure.message}]}),
      );
      return this.ports.toast({
        tone: 'error',
        title: 'A photo failed to upload',
        message: `${entry.subject}. It is kept, and you can retry.`,
      });
    }
    const reason = failure.status === 0 ? undefined : failure.message;
    if (counts || reason !== entry.reason) {
      this.store.dispatch(queueChanged({put: [{...entry, attempts, reason}]}));
    }
    this.rest(entry);
  }

  private rest({id}: QueueEntry): void {
    if (this.stopped) {
      return;
    }
    const failures = (this.failures.get(id) ?? 0) + 1;
    this.failures.set(id, failures);
    const timer = setTimeout(
      () => {
        this.resting.delete(id);
        this.wake();
      },
      retryDelay(this.ports, failures),
    );
    this.resting.set(id, timer);
  }
}
