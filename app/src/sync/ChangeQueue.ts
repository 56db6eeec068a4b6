import type {Change, Order} from '@mmt/domain';
import type {Http} from '../api/Http';
import {subjectOf} from '../format/words';
import type {Keeper} from '../redux/Keeper';
import {queueChanged, type QueueEntry} from '../redux/queueSlice';
import {changeText, changeTitle} from './changeWords';
import {announcedPhotos} from './dependence';
import type {DevicePorts} from './devicePorts';
import {queueOf} from './lookups';
import type {PersonalStore} from './personalStore';
import {previewChange, type Replayer} from './replay';
import type {Sender} from './Sender';

const photosOf = (entries: QueueEntry[]): string[] =>
  entries.flatMap(({change}) => (change.type === 'photo' ? change.body.id : []));

/** What a person can do to their queue. Every write to an order goes through `submit`. */
export class ChangeQueue {
  constructor(
    private readonly parts: {
      store: PersonalStore;
      keeper: Keeper;
      replayer: Replayer;
      sender: Sender;
      http: Http;
      ports: DevicePorts;
    },
  ) {}

  /**
   * Checks changes to one order against the rules and queues them all or none, with the photos
   * that they announce. It resolves once they are on disk, and throws a Refusal otherwise.
   */
  async submit(orderId: string, ...changes: Change[]): Promise<void> {
    await this.commit([], this.entriesFor(orderId, changes));
  }

  /** Sends a corrected change in the place of a refused one, followed by what waited on it. */
  async resubmit(refused: QueueEntry, change: Change): Promise<void> {
    const family = this.familyOf(refused);
    const announced = announcedPhotos(refused.change);
    const followers = family
      .slice(1)
      .filter(each => each.change.type !== 'photo' || !announced.includes(each.change.body.id));
    const timed = {
      ...change,
      body: {occurredAt: refused.change.body.occurredAt, ...change.body},
    } as Change;
    const entries = this.entriesFor(refused.orderId, [timed]);
    const last = entries.at(-1)?.place ?? 0;
    const again = followers.map((each, index) => this.entry(each, each.change, last + 1 + index));
    await this.commit(family, [...entries, ...again]);
  }

  /** Keeps a change that the device already knows to be too late under "Not sent". */
  setAside(
    about: Pick<QueueEntry, 'orderId' | 'subject'>,
    change: Change,
    reason: string,
  ): Promise<void> {
    return this.commit(
      [],
      [{...this.entry(about, change, this.nextPlace()), state: 'refused', reason}],
    );
  }

  /** Gives a failed photo its attempts again. */
  retry(entry: QueueEntry): void {
    this.parts.store.dispatch(
      queueChanged({put: [{...entry, state: 'waiting', attempts: 0, reason: undefined}]}),
    );
    this.parts.sender.hurry();
  }

  discard(entry: QueueEntry): Promise<void> {
    return this.commit(this.familyOf(entry), []);
  }

  /** Delivers a log or part that came too late as a notification to the managers. */
  async forward(entry: QueueEntry): Promise<void> {
    const family = this.familyOf(entry);
    const lines = family.flatMap(({change}) => [changeTitle(change), changeText(change)]);
    const forwardKey = entry.forwardKey ?? this.parts.ports.newId();
    this.parts.store.dispatch(queueChanged({put: [{...entry, forwardKey}]}));
    await this.parts.http.call({
      method: 'POST',
      url: '/late-entries',
      headers: {'Idempotency-Key': forwardKey},
      data: {
        workOrderId: entry.orderId,
        text: [entry.subject, ...lines].filter(Boolean).join('\n').slice(0, 4000),
      },
    });
    await this.commit(family, []);
  }

  private familyOf(root: QueueEntry): QueueEntry[] {
    return [
      root,
      ...queueOf(this.parts.store.getState()).filter(each => each.blockedBy === root.id),
    ];
  }

  private entriesFor(orderId: string, changes: Change[]): QueueEntry[] {
    const state = this.parts.store.getState();
    const occurredAt = new Date().toISOString();
    let order: Order | undefined = this.parts.replayer.orders(state).get(orderId);
    let place = this.nextPlace();
    return changes.flatMap(given => {
      const change = {...given, body: {occurredAt, ...given.body}} as Change;
      order = previewChange(state, order, orderId, change);
      const about = {orderId, subject: subjectOf(order)};
      const kind = change.type === 'raise' ? 'issue' : 'after';
      const photos = announcedPhotos(change).map((id): Change => ({
        type: 'photo',
        body: {id, kind, occurredAt},
      }));
      return [change, ...photos].map(each => this.entry(about, each, place++));
    });
  }

  private nextPlace(): number {
    return Math.max(Date.now(), (queueOf(this.parts.store.getState()).at(-1)?.place ?? 0) + 1);
  }

  private entry(
    {orderId, subject}: Pick<QueueEntry, 'orderId' | 'subject'>,
    change: Change,
    place: number,
  ): QueueEntry {
    return {
      id: this.parts.ports.newId(),
      orderId,
      subject,
      change,
      place,
      state: 'waiting',
      attempts: 0,
    };
  }

  private async commit(out: QueueEntry[], put: QueueEntry[]): Promise<void> {
    const {store, keeper, sender, ports} = this.parts;
    const ids = put.map(entry => entry.id);
    ids.forEach(id => sender.withheld.add(id));
    store.dispatch(queueChanged({drop: out.map(entry => entry.id), put}));
    try {
      await keeper.flush();
    } catch {
      store.dispatch(queueChanged({drop: ids, put: out}));
      throw new Error('This could not be saved on the device. Free some storage and try again.');
    } finally {
      ids.forEach(id => sender.withheld.delete(id));
    }
    sender.wake();
    const kept = photosOf(put);
    await Promise.allSettled(
      photosOf(out)
        .filter(id => !kept.includes(id))
        .map(ports.dropPhoto),
    );
  }
}
