import * as z from 'zod';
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

export const changesSchema = <Item>(item: z.ZodType<Item>): z.ZodType<Changes<Item>> =>
  z.object({
    items: z.array(item),
    deletedIds: z.array(z.string()).describe('Deleted, or no longer yours to see'),
    revision: z.int().describe('Pass it as `since` next time'),
    scope: z.string().describe('Pass it as `scope` next time'),
    more: z.boolean(),
    reset: z.boolean().describe('The answer starts from nothing, so drop what you had'),
  });

export const syncStatusSchema = z.object({
  scope: z.string(),
  revisions: z.record(z.enum(SYNC_KINDS), z.int()),
  inbox: z.string().describe('Changes when a notification comes or is read'),
});
/** Where the server stands, from which a device can tell what it has to fetch. */
export type SyncStatus = z.infer<typeof syncStatusSchema>;
