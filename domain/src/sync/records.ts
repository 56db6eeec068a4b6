import type {UserRecord, UserSummary} from '../accounts/schemas';
import type {Asset} from '../assets/schemas';
import type {Order} from '../orders/schemas';
import type {Part} from '../parts/schemas';
import type {Plan} from '../plans/schemas';

/** What a device keeps a copy of, in the order in which it needs them. */
export const SYNC_KINDS = ['users', 'orders', 'assets', 'parts', 'plans'] as const;
export type SyncKind = (typeof SYNC_KINDS)[number];

export interface SyncRecords {
  users: UserRecord | UserSummary;
  orders: Order;
  assets: Asset;
  parts: Part;
  plans: Plan;
}

/** How far a copy has got. */
export interface SyncCursor {
  /** Stands for all that decides what its user may see. A copy of another scope is of no use. */
  scope: string;
  revision: number;
}

/** What takes a copy from one revision to a later one. */
export interface Changes<Item = SyncRecords[SyncKind]> extends SyncCursor {
  items: Item[];
  deletedIds: string[];
  more: boolean;
  reset: boolean;
}
