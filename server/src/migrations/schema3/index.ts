import type {Upgrade} from '@/migrations/ddl';
import {accounts} from './accounts';
import {analytics} from './analytics';
import {assets} from './assets';
import {idempotency} from './idempotency';
import {imports} from './imports';
import {notifications} from './notifications';
import {orderLists} from './orderLists';
import {orders} from './orders';
import {parts} from './parts';
import {plans} from './plans';
import {sync} from './sync';

/** Each may read what those before it have filled in. */
export const schema3: Upgrade[] = [
  idempotency,
  accounts,
  orders,
  analytics,
  assets,
  parts,
  plans,
  orderLists,
  notifications,
  imports,
  sync,
];
