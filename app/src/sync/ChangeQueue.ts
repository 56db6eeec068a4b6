import {type Change, isFinal, type Order, DomainError} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {subjectOf} from '@/format/words';
import type {StorePersistor} from '@/redux/StorePersistor';
import {queueChanged, type QueueEntry} from '@/redux/queueSlice';
import {changeText, changeTitle, refusalText} from './changeWords';
import {announcedPhotos, refusedWith, yieldingTo} from './dependence';
import type {DevicePorts} from './devicePorts';
import {queueOf} from './lookups';
import type {UserStore} from './userStore';
import {previewChange, type Replayer} from './replay';
import type {Sender} from './Sender';

type About = Pick<QueueEntry, 'orderId' | 'subject'>;

const photosOf = (entries: QueueEntry[]): string[] =>
  entries.flatMap(({change}) => (change.type === 'photo' ? change.body.id : []));

/** What a person can do to their queue. Every write to an order goes through `submit`. */
export class ChangeQueue {
  constructor(
    private readonly parts: {
      store: UserStore;
      storePersistor: StorePersistor;
      replayer: Replayer;
      sender: Sender;
      client: ApiClient;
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

  /**
   * Submits time, parts or a resolution. That work was really done, so if the order has moved on
   * it is kept under "Not sent", from where it can reach a manager.
   */
  async submitSpent(about: About, ...changes: Change[]): Promise<void> {
    try {
      await this.submit(about.orderId, ...changes);
    } catch (error) {
      if (!(error instanceof DomainError) || error.fields) {
        throw error;
      }
      const reason = refusalText(error);
      const entries = this.inLine(changes.map(change => [about, change]));
      const heads = entries.filter(entry => entry.change.type !== 'photo');
      await this.commit(
        [],
        heads.flatMap(head => refusedWith(head, reason, entries)),
      );
      this.parts.ports.toast({
        tone: 'error',
        title: 'Kept under “Not sent”',
        message: `${reason} You can send it to a manager from there.`,
      });
    }
  }

  /** Sends a refused change again with corrections, followed by what waited on it. */
  async resubmit(refused: QueueEntry, edits: object = {}): Promise<void> {
    const {orderId, change} = refused;
    // Whoever sends a change again does so knowing the order as it is now.
    const order = this.orderOf(orderId);
    const known =
      change.type === 'status'
        ? {reopens: order?.reopens}
        : 'replaces' in change.body && {replaces: order?.assigneeIds};
    const entries = this.entriesFor(orderId, [
      {...change, body: {...change.body, ...known, ...edits}} as Change,
    ]);
    const family = this.familyOf(refused);
    const last = entries.at(-1)?.place ?? 0;
    const again = family
      .slice(1)
      .filter(
        each =>
          each.change.type !== 'photo' || !announcedPhotos(change).includes(each.change.body.id),
      )
      .map((each, index) => ({
        ...this.entry(each, yieldingTo(edits, change, each.change), last + 1 + index),
        unannounced: each.unannounced,
      }));
    await this.commit(family, [...entries, ...again]);
  }

  /** Adds the photos of a refused Resolve to the order as it is. The note stays under "Not sent". */
  async salvagePhotos(refused: QueueEntry): Promise<void> {
    const [, ...photos] = this.familyOf(refused);
    const rest = {
      ...refused,
      change: {...refused.change, body: {...refused.change.body, photoIds: []}} as Change,
    };
    await this.commit(
      [refused, ...photos],
      [
        rest,
        ...this.entriesFor(
          refused.orderId,
          photos.map(each => each.change),
        ),
      ],
    );
  }

  /** Gives a failed photo its attempts again. */
  retry(entry: QueueEntry): void {
    this.parts.store.dispatch(
      queueChanged({put: [{...entry, state: 'waiting', attempts: 0, reason: undefined}]}),
    );
    this.parts.sender.hurry();
  }

  /** The server is told of a photo that it expects, so that no one waits for it. */
  discard(entry: QueueEntry): Promise<void> {
    const {orderId, change} = entry;
    const order = this.orderOf(orderId);
    const expected =
      change.type === 'photo' && !entry.unannounced && order && !isFinal(order.status);
    const notice = expected
      ? [
          this.entry(
            entry,
            {type: 'abandonPhoto', entryId: change.body.id, body: {}},
            this.nextPlace(),
          ),
        ]
      : [];
    return this.commit(this.familyOf(entry), notice);
  }

  /** Delivers a log, part or note that came too late as a notification to the managers. */
  async forward(entry: QueueEntry): Promise<void> {
    const family = this.familyOf(entry);
    const lines = family.flatMap(({change}) => [changeTitle(change), changeText(change)]);
    const forwardKey = entry.forwardKey ?? this.parts.ports.newId();
    this.parts.store.dispatch(queueChanged({put: [{...entry, forwardKey}]}));
    await this.parts.client.call({
      method: 'POST',
      url: '/late-entries',
      headers: {'Idempotency-Key': forwardKey},
      data: {
        workOrderId: entry.orderId,
        text: [entry.subject, ...lines].filter(Boolean).join('\n').slice(0, 4000),
      },
    });
    // A notification carries no photos, so they stay until they are sent or discarded themselves.
    const reason = 'Only its text was sent to a manager.';
    const photos = family.filter(each => each.change.type === 'photo');
    await this.commit(
      family,
      photos.map(each => ({...each, blockedBy: undefined, unannounced: true, reason})),
    );
  }

  private orderOf(id: string): Order | undefined {
    return this.parts.replayer.orders(this.parts.store.getState()).get(id);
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
    let order: Order | undefined = this.orderOf(orderId);
    return this.inLine(
      changes.map(given => {
        // A Resume names its hold by this id, also while that hold is still in the queue.
        const event = ['status', 'handover'].includes(given.type) && {id: this.parts.ports.newId()};
        const change = {...given, body: {occurredAt, ...event, ...given.body}} as Change;
        order = previewChange(state, order, orderId, change);
        return [{orderId, subject: subjectOf(order)}, change];
      }),
    );
  }

  /** Entries for the end of the queue: each change, and then the photos that it announces. */
  private inLine(changes: [About, Change][]): QueueEntry[] {
    let place = this.nextPlace();
    return changes.flatMap(([about, change]) => {
      const kind = change.type === 'raise' ? 'issue' : 'after';
      const photos = announcedPhotos(change).map((id): Change => ({
        type: 'photo',
        body: {id, kind, occurredAt: change.body.occurredAt},
      }));
      const own = {
        ...this.entry(about, change, place++),
        ...(change.type === 'photo' && {unannounced: true}),
      };
      return [own, ...photos.map(photo => this.entry(about, photo, place++))];
    });
  }

  private nextPlace(): number {
    return Math.max(Date.now(), (queueOf(this.parts.store.getState()).at(-1)?.place ?? 0) + 1);
  }

  private entry({orderId, subject}: About, change: Change, place: number): QueueEntry {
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
    const {store, storePersistor, sender, ports} = this.parts;
    const ids = put.map(entry => entry.id);
    ids.forEach(id => sender.withheld.add(id));
    store.dispatch(queueChanged({drop: out.map(entry => entry.id), put}));
    try {
      await storePersistor.flush();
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
