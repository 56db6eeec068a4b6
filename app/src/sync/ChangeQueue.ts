import {type Change, DomainError, isFinal, nameWithTag, type Order} from '@mmt/domain';
import {subjectOf} from '@/format/words';
import {isAssetChange, queueChanged, type QueuedChange, type QueueEntry} from '@/redux/queueSlice';
import type {StorePersistor} from '@/redux/StorePersistor';
import type {ChangeUploader} from './ChangeUploader';
import {refusalText} from './changeWords';
import {withCorrections} from './corrections';
import {announcedPhotos, refusedWith} from './dependence';
import type {DevicePorts} from './devicePorts';
import {queueOf} from './lookups';
import {Preview, type Replayer} from './replay';
import {knowing} from './remedies';
import type {Sender} from './Sender';
import type {ServerClock} from './ServerClock';
import type {UserStore} from './userStore';

export type About = Pick<QueueEntry, 'orderId' | 'subject'>;

type NewEntry = About & Pick<QueueEntry, 'change' | 'assetId' | 'stamp' | 'unannounced'>;

const photosOf = (entries: QueueEntry[]): Extract<Change, {type: 'photo'}>[] =>
  entries.map(entry => entry.change).filter(change => change.type === 'photo');

/** A change, and behind it the photos that it announces. */
function withPhotos(entry: NewEntry): NewEntry[] {
  const {change} = entry;
  const {occurredAt} = change.body;
  const kind = change.type === 'raise' ? 'issue' : 'after';
  return [
    change.type === 'photo' ? {...entry, unannounced: true} : entry,
    ...announcedPhotos(change).map((id): NewEntry => ({
      ...entry,
      change: {type: 'photo', body: {id, kind, occurredAt}},
    })),
  ];
}

/** What a user can do to their queue. Every write to an order goes through `submit`. */
export class ChangeQueue {
  constructor(
    private readonly parts: {
      store: UserStore;
      storePersistor: StorePersistor;
      replayer: Replayer;
      sender: Sender;
      uploader: ChangeUploader;
      clock: ServerClock;
      ports: DevicePorts;
    },
  ) {}

  /**
   * Checks changes to one order or asset against the rules and queues them all or none, with the
   * photos that they announce. It resolves once they are on disk, and throws a DomainError otherwise.
   */
  readonly submit = async (recordId: string, ...changes: QueuedChange[]): Promise<void> =>
    this.commit([], this.inLine(this.checked(recordId, changes)));

  /**
   * Submits time, parts or a resolution. That work was really done, so if the order has moved on
   * it is kept under "Not sent", from where it can reach a manager.
   */
  readonly submitSpent = async (about: About, ...changes: Change[]): Promise<void> => {
    try {
      await this.submit(about.orderId, ...changes);
    } catch (error) {
      if (!(error instanceof DomainError) || error.fields) {
        throw error;
      }
      await this.keepUnsent(about, refusalText(error), changes);
    }
  };

  /** Puts changes straight under "Not sent". Keeping them again with the same `key` replaces them. */
  async keepUnsent(
    {orderId, subject}: About,
    reason: string,
    changes: Change[],
    key?: string,
  ): Promise<void> {
    const entries = this.inLine(
      changes.flatMap(change =>
        withPhotos({orderId, subject, change: this.completed(orderId, change)}),
      ),
    ).map((entry, index) => (key ? {...entry, id: `${key}-${index}`} : entry));
    const heads = entries.filter(entry => entry.change.type !== 'photo' || entry.unannounced);
    const earlier = queueOf(this.parts.store.getState())
      .filter(each => each.orderId === orderId && each.state === 'refused')
      .filter(each => !entries.some(({id}) => id === each.id));
    const refused = heads.flatMap(head => refusedWith(head, reason, entries));
    await this.commit(earlier, withCorrections([...earlier, ...refused]));
    this.parts.ports.toast({
      tone: 'error',
      title: 'Kept under “Not sent”',
      message: `${reason} You can send it to a manager from there.`,
    });
  }

  /** Sends a refused change again with corrections, followed by what waited on it. */
  readonly resubmit = async (refused: QueueEntry, edits: object = {}): Promise<void> => {
    const {orderId, assetId, change, stamp} = refused;
    const known = knowing(this.orderOf(orderId), change);
    const again = this.checked(assetId ?? orderId, [
      {...known, body: {...known.body, ...edits}} as QueuedChange,
    ]);
    const family = this.familyOf(refused);
    const followers = family
      .slice(1)
      .filter(
        ({change: {type, body}}) => type !== 'photo' || !announcedPhotos(change).includes(body.id),
      );
    await this.commit(
      family,
      this.inLine([...again.map(each => ({...each, stamp})), ...followers]),
    );
  };

  /** Adds the photos of a refused Resolve to the order as it is. The note stays under "Not sent". */
  readonly salvagePhotos = async (refused: QueueEntry): Promise<void> => {
    const {orderId, change} = refused;
    const family = this.familyOf(refused);
    const rest = {...refused, change: {...change, body: {...change.body, photoIds: []}} as Change};
    await this.commit(family, [rest, ...this.inLine(this.checked(orderId, photosOf(family)))]);
  };

  /** Gives a failed photo its attempts again. */
  readonly retry = (entry: QueueEntry): void => {
    this.parts.store.dispatch(
      queueChanged({put: [{...entry, state: 'waiting', attempts: 0, reason: undefined}]}),
    );
    this.parts.sender.hurry();
  };

  /** The server is told of a photo that it expects, so that no one waits for it. */
  readonly discard = (entry: QueueEntry): Promise<void> => {
    const {orderId, change} = entry;
    const order = this.orderOf(orderId);
    const expected =
      change.type === 'photo' && !entry.unannounced && order && !isFinal(order.status);
    const abandoning: NewEntry[] = expected
      ? [
          {
            ...entry,
            change: this.completed(orderId, {
              type: 'abandonPhoto',
              entryId: change.body.id,
              body: {},
            }),
          },
        ]
      : [];
    return this.commit(this.familyOf(entry), this.inLine(abandoning));
  };

  /** Delivers time, a part, words or photos that came too late to the managers. */
  readonly forward = async (entry: QueueEntry): Promise<void> => {
    const {store, uploader, ports} = this.parts;
    const family = this.familyOf(entry);
    const forwardKey = store.getState().queue[entry.id]?.forwardKey ?? ports.newId();
    store.dispatch(queueChanged({put: [{...entry, forwardKey}]}));
    await uploader.deliverLate(
      forwardKey,
      entry,
      photosOf(family).map(photo => photo.body),
    );
    await this.commit(family, []);
  };

  private orderOf(id: string): Order | undefined {
    return this.parts.replayer.orders(this.parts.store.getState()).get(id);
  }

  private familyOf(root: QueueEntry): QueueEntry[] {
    return [
      root,
      ...queueOf(this.parts.store.getState()).filter(each => each.blockedBy === root.id),
    ];
  }

  /**
   * With its time, the version of the order that its author had, and the id by which a later change
   * names a hold or warning that is still queued.
   */
  private completed<Given extends QueuedChange>(recordId: string, change: Given): Given {
    const {store, clock, ports} = this.parts;
    const named = ['status', 'handover', 'setWarning'].includes(change.type) && {id: ports.newId()};
    const seen = ['edit', 'status', 'handover', 'tick'].includes(change.type) && {
      seenVersion: store.getState().orders[recordId]?.order.version ?? 0,
    };
    const occurredAt = change.body.occurredAt ?? new Date(clock.now()).toISOString();
    return {...change, body: {...named, ...seen, ...change.body, occurredAt}};
  }

  private checked(recordId: string, changes: QueuedChange[]): NewEntry[] {
    const preview = new Preview(this.parts.store.getState(), id => this.orderOf(id));
    return changes
      .map(change => this.completed(recordId, change))
      .flatMap(change => {
        if (isAssetChange(change)) {
          const subject = nameWithTag(preview.applyToAsset(recordId, change));
          return {orderId: '', assetId: recordId, change, subject};
        }
        return withPhotos({
          orderId: recordId,
          change,
          subject: subjectOf(preview.apply(recordId, change)),
        });
      });
  }

  private inLine(entries: NewEntry[]): QueueEntry[] {
    const {store, clock, ports} = this.parts;
    const first = Math.max(Date.now(), (queueOf(store.getState()).at(-1)?.place ?? 0) + 1);
    return entries.map(({orderId, assetId, subject, change, unannounced, stamp}, index) => ({
      id: ports.newId(),
      orderId,
      assetId,
      subject,
      change,
      unannounced,
      stamp: stamp ?? clock.stamp(),
      place: first + index,
      state: 'waiting',
      attempts: 0,
    }));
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
    const kept = new Set(photosOf(put).map(photo => photo.body.id));
    const spare = photosOf(out).filter(photo => !kept.has(photo.body.id));
    await Promise.allSettled(spare.map(photo => ports.dropPhoto(photo.body.id)));
  }
}
