import * as z from 'zod';
import {assetFacts} from '../orders/schemas';
import {PRIORITIES, STAGES} from '../vocabulary';

const time = z.iso.datetime();

const boardEntrySchema = z.object({
  number: z.int(),
  title: z.string(),
  asset: assetFacts,
  machineDown: z.boolean().describe('False for a Critical call on a machine that runs'),
  priority: z.enum(PRIORITIES),
  since: time.describe('When the machine stopped, or else when the call began'),
  calledAt: time.nullable(),
  stage: z.enum(STAGES),
  handedOver: z.boolean(),
  names: z.array(z.string()).describe('Who has it'),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

export const boardSchema = z.object({
  organization: z.object({name: z.string(), timeZone: z.string(), phone: z.string().nullable()}),
  now: time,
  items: z
    .array(boardEntrySchema)
    .describe('One for each machine that is stopped or has a call. Calls first, then the oldest'),
});
export type Board = z.infer<typeof boardSchema>;
