import {MINUTE_MS, type Order, type OrderRow} from '@mmt/domain';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copiesDropped} from './profileSlice';

/** The last that the server said of an order. */
export interface HeldOrder {
  order: Order;
  /** The version that its timeline, logs, parts and photos are from; 0 if only a list row came. */
  detailVersion: number;
  seenAt: number;
}

const NO_DETAIL = {
  checklist: [],
  duplicates: [],
  events: [],
  activity: [],
  logs: [],
  parts: [],
  attachments: [],
};

function merged(held: HeldOrder | undefined, seen: OrderRow | Order, seenAt: number): HeldOrder {
  // Replies overtake each other only briefly. Long after, a lower version is a restored backup.
  if (held && seen.version < held.order.version && seenAt - held.seenAt < MINUTE_MS) {
    return held;
  }
  const detailVersion = 'events' in seen ? seen.version : (held?.detailVersion ?? 0);
  const same =
    held?.order.version === seen.version &&
    held.detailVersion === detailVersion &&
    JSON.stringify(held.order.asset) === JSON.stringify(seen.asset);
  return {
    order: same ? held.order : {...NO_DETAIL, ...held?.order, ...seen},
    detailVersion,
    seenAt,
  };
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState: {} as Record<string, HeldOrder>,
  reducers: {
    ordersSeen: {
      prepare: (orders: (OrderRow | Order)[]) => ({payload: {orders, at: Date.now()}}),
      reducer(state, {payload}: PayloadAction<{orders: (OrderRow | Order)[]; at: number}>) {
        const next = {...original(state)};
        for (const order of payload.orders) {
          next[order.id] = merged(next[order.id], order, payload.at);
        }
        return next;
      },
    },
    ordersForgotten(state, {payload}: PayloadAction<string[]>) {
      payload.forEach(id => delete state[id]);
    },
  },
  extraReducers: builder => builder.addCase(copiesDropped, () => ({})),
});

export const {ordersSeen, ordersForgotten} = ordersSlice.actions;
