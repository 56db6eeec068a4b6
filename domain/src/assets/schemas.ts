import * as z from 'zod';
import {numberField, optionalTextField, tagField, textField} from '../fields';
import {LIMITS} from '../limits';
import {ASSET_STATUSES} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();
const name = textField('Name', 1, LIMITS.name);

export const assetSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  tag: z.string(),
  location: z.string(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  status: z.enum(ASSET_STATUSES),
  hasActiveOrder: z.boolean(),
  meterHours: z.number().nullable(),
  revision: z.int().describe("The organization's asset revision when this one last changed"),
  createdAt: time,
});
export type Asset = z.infer<typeof assetSchema>;

export const assetChangesSchema = z.object({
  items: z.array(assetSchema),
  deletedIds: z.array(id),
  revision: z.int().describe('Pass it as `since` next time'),
  more: z.boolean(),
  reset: z.boolean().describe('`since` is unknown here, so the answer starts from nothing'),
});
export type AssetChanges = z.infer<typeof assetChangesSchema>;

const location = textField('Location', 0, LIMITS.name);

export const assetInput = z.object({
  name,
  tag: tagField,
  location: location.default(''),
  model: optionalTextField('Model', LIMITS.name),
  serial: optionalTextField('Serial', LIMITS.name),
});
export type AssetInput = z.infer<typeof assetInput>;

export const assetPatch = assetInput
  .extend({
    location,
    archived: z.boolean(),
    status: z
      .enum(ASSET_STATUSES)
      .describe('Archives or restores. Running and down follow from its orders'),
  })
  .partial();
export type AssetPatch = z.infer<typeof assetPatch>;

export const meterInput = z.object({
  hours: numberField('The reading', 0, LIMITS.meterHours, 2),
  correction: z.boolean().optional().describe('Lets a manager go below the last reading'),
});
export type MeterInput = z.infer<typeof meterInput>;
