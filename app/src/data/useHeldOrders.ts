import type {ShownOrder} from './orderHooks';
import {useStoreSelector, useUserSession} from './sessionHooks';

/** Every order on the device by its id, without asking the server. */
export const useHeldOrders = (): ReadonlyMap<string, ShownOrder> =>
  useStoreSelector(useUserSession().replayer.orders);
