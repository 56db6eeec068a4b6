import {
  absorbDuplicate,
  amendAsset,
  amendOrder,
  type Asset,
  type AssetChange,
  type Change,
  type ChangeContext,
  DEFAULT_SETTINGS,
  DomainError,
  notFound,
  type Order,
  raiseOrder,
  UNNUMBERED,
} from '@mmt/domain';
import {shallowEqual} from 'react-redux';
import {isAssetChange, type QueueEntry} from '@/redux/queueSlice';
import {heldOrders} from '@/redux/ordersSlice';
import {isSilent, lanesOf} from './dependence';
import {assetScannedFor, currentActor, queueOf, recordOf, unlessRefused, usersOf} from './lookups';
import type {StoreState} from './userStore';

/** An order as the screens show it: the server's last word with the queue replayed over it. */
export interface ShownOrder extends Order {
  /** Some of it has not reached the server. */
  pending: boolean;
  /** The device has its timeline, logs, parts and photos, and not only its list row. */
  whole: boolean;
}

/** Tries changes on the orders that `base` gives, as the server would, as far as a device can tell. */
export class Preview {
  private readonly changed = new Map<string, Order>();

  constructor(
    private readonly state: StoreState,
    private readonly base: (id: string) => Order | undefined,
    /** The changes arrive no earlier than this, and otherwise as they are made. */
    private readonly arrival = '',
  ) {}

  order(id: string): Order | undefined {
    return this.changed.get(id) ?? this.base(id);
  }

  /** Gives the changed order, or throws a DomainError. Ids that the change lacks come from `seed`. */
  apply(orderId: string, change: Change, seed = orderId): Order {
    const before = this.order(orderId);
    const {occurredAt = ''} = change.body;
    const now = occurredAt > this.arrival ? occurredAt : this.arrival;
    const context = this.context(now, seed, before);
    const after = changedOrder(before, change, context);
    const original = change.type === 'duplicate' && this.order(after.duplicateOfId ?? '');
    if (original && before) {
      this.changed.set(original.id, absorbDuplicate(original, before, context, after.statusAt));
    }
    this.changed.set(orderId, after);
    return after;
  }

  applyToAsset(assetId: string, change: AssetChange): Asset {
    const asset = recordOf(this.state, 'assets', assetId);
    if (!asset) {
      throw notFound('asset');
    }
    return amendAsset(asset, change, this.context(change.body.occurredAt ?? '', assetId));
  }

  private context(now: string, seed: string, order?: Order): ChangeContext {
    const {state} = this;
    let made = 0;
    return {
      actor: currentActor(state) ?? {id: '', role: 'requester', settings: DEFAULT_SETTINGS},
      now,
      newId: () => `${seed}-${order?.version}-${made++}`,
      user: id => usersOf(state).get(id),
      asset: id => recordOf(state, 'assets', id),
      order: id => this.order(id),
      part: id => recordOf(state, 'parts', id),
      assetByTag: text => assetScannedFor(state, order, text),
    };
  }
}

function changedOrder(order: Order | undefined, change: Change, context: ChangeContext): Order {
  if (change.type !== 'raise') {
    if (!order) {
      throw notFound('work order');
    }
    return amendOrder(order, change, context);
  }
  if (order) {
    throw new DomainError(409, 'taken', 'This request has already been submitted.');
  }
  const asset = context.asset(change.body.assetId);
  if (!asset) {
    throw notFound('asset');
  }
  return raiseOrder(change.body, asset, UNNUMBERED, context);
}

/** The entries that bear on each order. Orders that one entry names together share one list. */
function entriesByOrder(queue: QueueEntry[]): Map<string, QueueEntry[]> {
  const lists = new Map<string, QueueEntry[]>();
  for (const entry of queue.filter(each => each.state !== 'refused' && !each.assetId)) {
    const [own = [], other] = lanesOf(entry).map(id => lists.get(id));
    const joining = other && other !== own ? [...other, entry] : [entry];
    own.push(...joining);
    joining.flatMap(lanesOf).forEach(id => lists.set(id, own));
  }
  return lists;
}

/** Replays only the orders whose copy or entries changed, so the others keep their identity. */
export class Replayer {
  private inputs: unknown[] = [];
  private shown = new Map<string, ShownOrder>();
  private sources = new Map<string, unknown[]>();

  readonly orders = (state: StoreState): ReadonlyMap<string, ShownOrder> => {
    const inputs = [state.orders, state.queue, state.assets];
    if (!shallowEqual(inputs, this.inputs)) {
      this.inputs = inputs;
      this.rebuild(state);
    }
    return this.shown;
  };

  private rebuild(state: StoreState): void {
    const held = (id: string): Order | undefined => state.orders[id]?.order;
    const lists = entriesByOrder(queueOf(state));
    const preview = new Preview(state, held);
    const replayed = new Set<QueueEntry[]>();
    const shown = new Map<string, ShownOrder>();
    const sources = new Map<string, unknown[]>();
    let same = true;
    for (const id of new Set([
      ...heldOrders(state.orders).map(({order}) => order.id),
      ...lists.keys(),
    ])) {
      const entries = lists.get(id) ?? [];
      const source = [held(id), ...entries, ...new Set(entries.flatMap(lanesOf).map(held))];
      let view = shallowEqual(source, this.sources.get(id)) ? this.shown.get(id) : undefined;
      if (!view) {
        // A change that no longer applies is left out here; the server has the last word on it.
        for (const {id: seed, orderId, change} of replayed.has(entries) ? [] : entries) {
          unlessRefused(() => isAssetChange(change) || preview.apply(orderId, change, seed), true);
        }
        replayed.add(entries);
        const order = preview.order(id);
        const pending = entries.some(
          entry => entry.orderId === id && entry.state === 'waiting' && !isSilent(entry),
        );
        view = order && {...order, pending, whole: state.orders[id]?.detailVersion !== 0};
        same &&= !view;
      }
      if (view) {
        shown.set(id, view);
        sources.set(id, source);
      }
    }
    this.shown = same && shown.size === this.shown.size ? this.shown : shown;
    this.sources = sources;
  }
}
