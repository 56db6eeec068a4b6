import type {Asset, Order, OrderRow, SyncCursor} from '@mmt/domain';
import {createAction, type Reducer} from '@reduxjs/toolkit';
import {changesReceived} from './copySlices';
import {copiesDropped, keepingIdentity} from './profileSlice';
import {keptValues} from './StorePersistor';

/** The last that the server said of an order. */
export interface HeldOrder {
  order: Order;
  /** The version that its timeline, logs, parts and photos are from; 0 if only a list row came. */
  detailVersion: number;
  /** `UNCONFIRMED` if the copy has since started afresh without it. */
  seenAt: number;
}

export const UNCONFIRMED = 0;

/** By id. The cursor lies among them, so that one write stores both. */
export type HeldOrders = Record<string, HeldOrder> & {_cursor?: SyncCursor};

export const heldOrders = (state: HeldOrders): HeldOrder[] => keptValues<HeldOrder>(state);

const NO_DETAIL = {
  checklist: [],
  duplicates: [],
  events: [],
  activity: [],
  logs: [],
  parts: [],
  attachments: [],
};

let lastMoment = 0;

/** A time that only grows, also when the device's clock is set back. */
export const nextMoment = (): number => (lastMoment = Math.max(Date.now(), lastMoment + 1));

export const ordersSeen = createAction('ordersSeen', (orders: (OrderRow | Order)[]) => ({
  payload: {orders, at: nextMoment()},
}));

export const ordersForgotten = createAction<string[]>('ordersForgotten');

function withSeen(state: HeldOrders, orders: (OrderRow | Order)[], seenAt: number): HeldOrders {
  const next = {...state};
  for (const seen of orders) {
    const held = next[seen.id];
    // Replies can overtake each other.
    if (!held || seen.version >= held.order.version) {
      next[seen.id] = {
        order: keepingIdentity(held?.order, {...NO_DETAIL, ...held?.order, ...seen}),
        detailVersion: 'events' in seen ? seen.version : (held?.detailVersion ?? 0),
        seenAt,
      };
    }
  }
  return next;
}

function without(state: HeldOrders, ids: string[]): HeldOrders {
  const next = {...state};
  ids.forEach(id => delete next[id]);
  return next;
}

function withEach(state: HeldOrders, change: (held: HeldOrder) => HeldOrder): HeldOrders {
  const changed = heldOrders(state)
    .map(change)
    .filter(held => held !== state[held.order.id]);
  return changed.length > 0
    ? {...state, ...Object.fromEntries(changed.map(held => [held.order.id, held]))}
    : state;
}

/** Renaming a machine changes none of its orders on the server, though they show its name. */
function withAssets(state: HeldOrders, assets: Asset[]): HeldOrders {
  const byId = new Map(assets.map(asset => [asset.id, asset]));
  return withEach(state, held => {
    const {name, tag, location} = byId.get(held.order.assetId) ?? held.order.asset;
    const asset = keepingIdentity(held.order.asset, {name, tag, location});
    return asset === held.order.asset ? held : {...held, order: {...held.order, asset}};
  });
}

const reducer: Reducer<HeldOrders> = (state = {}, action) => {
  if (ordersSeen.match(action)) {
    const {orders, at} = action.payload;
    return orders.length > 0 ? withSeen(state, orders, at) : state;
  }
  if (ordersForgotten.match(action)) {
    return action.payload.some(id => id in state) ? without(state, action.payload) : state;
  }
  if (changesReceived.match(action) && action.payload.kind === 'assets') {
    return withAssets(state, action.payload.changes.items as Asset[]);
  }
  if (changesReceived.match(action) && action.payload.kind === 'orders') {
    const {items, deletedIds, reset, scope, revision} = action.payload.changes;
    const kept = reset
      ? withEach(state, held => ({...held, seenAt: UNCONFIRMED}))
      : without(state, deletedIds);
    return Object.assign(withSeen(kept, items as Order[], action.payload.at), {
      _cursor: {scope, revision},
    });
  }
  return copiesDropped.match(action) ? {} : state;
};

export const ordersSlice = {name: 'orders', reducer};
