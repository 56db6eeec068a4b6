import type {OrderRow} from '@mmt/domain';
import {useState} from 'react';

export interface Selection {
  /** As they were when they were ticked. */
  orders: OrderRow[];
  has(order: OrderRow): boolean;
  toggle(order: OrderRow): void;
  set(orders: OrderRow[]): void;
}

/** The ticked rows. Another `listKey` starts with none, so that none is ticked out of sight. */
export function useSelection(listKey: string): Selection {
  const [state, setState] = useState({listKey, orders: [] as OrderRow[]});
  const set = (orders: OrderRow[]): void => setState({listKey, orders});
  if (state.listKey !== listKey) {
    set([]);
  }
  const {orders} = state;
  const has = (order: OrderRow): boolean => orders.some(({id}) => id === order.id);
  return {
    orders,
    has,
    set,
    toggle: order =>
      set(has(order) ? orders.filter(({id}) => id !== order.id) : [...orders, order]),
  };
}
