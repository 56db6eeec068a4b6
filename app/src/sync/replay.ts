import {
  amendOrder,
  type Change,
  type ChangeContext,
  DEFAULT_SETTINGS,
  notFound,
  type Order,
  raiseOrder,
  DomainError,
  UNNUMBERED,
} from '@mmt/domain';
import {shallowEqual} from 'react-redux';
import {shelvedAsset} from '@/redux/assetsSlice';
import {keptValues} from '@/redux/StorePersistor';
import type {QueueEntry} from '@/redux/queueSlice';
import {assetScannedFor, currentActor, usersOf, queueOf} from './lookups';
import type {StoreState} from './userStore';

/** An order as the screens show it: the server's last word with the queue replayed over it. */
export interface ShownOrder extends Order {
  /** Some of it has not reached the server. */
  pending: boolean;
  /** The device has its timeline, logs, parts and photos, and not only its list row. */
  whole: boolean;
}

function contextFor(
  state: StoreState,
  order: Order | undefined,
  id: string,
  now: string,
): ChangeContext {
  let made = 0;
  return {
    actor: currentActor(state) ?? {id: '', role: 'requester', settings: DEFAULT_SETTINGS},
    now,
    newId: () => `${id}-${made++}`,
    user: userId => usersOf(state).get(userId),
    asset: assetId => shelvedAsset(state.assets, assetId),
    order: orderId => state.orders[orderId]?.order,
    part: partId => state.directory.parts?.find(part => part.id === partId),
    assetByTag: text => assetScannedFor(state, order, text),
  };
}

/** What the server would make of a change, as far as this device can tell. Throws its Refusal. */
export function previewChange(
  state: StoreState,
  order: Order | undefined,
  id: string,
  change: Change,
): Order {
  const context = contextFor(state, order, id, change.body.occurredAt ?? new Date().toISOString());
  if (change.type !== 'raise') {
    if (!order) {
      throw notFound('work order');
    }
    return amendOrder(order, change, context);
  }
  if (order) {
    throw new DomainError(409, 'taken', 'This request has already been submitted.');
  }
  const asset = shelvedAsset(state.assets, change.body.assetId);
  if (!asset) {
    throw notFound('asset');
  }
  return raiseOrder(change.body, asset, UNNUMBERED, context);
}

/** A change that no longer applies is left out here; the server has the last word on it. */
function replayed(
  state: StoreState,
  base: Order | undefined,
  entries: QueueEntry[],
): Order | undefined {
  return entries.reduce((order, {id, change}) => {
    try {
      return previewChange(state, order, id, change);
    } catch (error) {
      if (error instanceof DomainError) {
        return order;
      }
      throw error;
    }
  }, base);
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
    const lanes = new Map<string, QueueEntry[]>(
      keptValues(state.orders).map(held => [held.order.id, []]),
    );
    for (const entry of queueOf(state).filter(each => each.state !== 'refused')) {
      const lane = lanes.get(entry.orderId) ?? [];
      lane.push(entry);
      lanes.set(entry.orderId, lane);
    }
    const shown = new Map<string, ShownOrder>();
    const sources = new Map<string, unknown[]>();
    for (const [id, entries] of lanes) {
      const held = state.orders[id];
      const source = [held?.order, ...entries];
      let view = shallowEqual(source, this.sources.get(id)) ? this.shown.get(id) : undefined;
      if (!view) {
        const order = replayed(state, held?.order, entries);
        const pending = entries.some(entry => entry.state === 'waiting');
        view = order && {...order, pending, whole: held?.detailVersion !== 0};
      }
      if (view) {
        shown.set(id, view);
        sources.set(id, source);
      }
    }
    this.shown = shown;
    this.sources = sources;
  }
}
