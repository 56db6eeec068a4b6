import * as z from 'zod';
import {type Changes, SYNC_KINDS} from './records';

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
