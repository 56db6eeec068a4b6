import * as z from 'zod';
import {numberField, optionalTextField, tagField, textField} from '../fields';
import {LIMITS} from '../limits';
import {progressSchema} from '../orders/schemas';
import {ASSET_STATUSES} from '../vocabulary';
import {isOwnLink} from './tags';

export const ASSET_LIMITS = {notes: 4000, warning: 500} as const;

const id = z.string();
const time = z.iso.datetime();
const name = textField('Name', 1, LIMITS.name);

const warningSchema = z.object({id, text: z.string(), byName: z.string(), at: time});
export type AssetWarning = z.infer<typeof warningSchema>;

export const warningEventSchema = warningSchema
  .omit({id: true})
  .extend({kind: z.enum(['set', 'cleared']), byUserId: id});
export type WarningEvent = z.infer<typeof warningEventSchema>;

export const assetSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  tag: z.string(),
  location: z.string(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  notes: z.string().nullable().describe('Null for a guest'),
  warning: warningSchema.nullable(),
  status: z.enum(ASSET_STATUSES),
  downSince: time.nullable(),
  hasActiveOrder: z.boolean(),
  progress: progressSchema
    .nullable()
    .describe('How far its furthest active request has got, among those that stop it if any do'),
  work: progressSchema.nullable().describe('The same for started work, preventive work included'),
  meterHours: z.number().nullable(),
  meterReadAt: time.nullable(),
  revision: z.int().describe("The organization's asset revision when this one last changed"),
  createdAt: time,
  archivedAt: time.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export const locationSchema = z.object({location: z.string(), count: z.int()});
export type PlantLocation = z.infer<typeof locationSchema>;

/** What was done in a finished order, without its money. */
export const fixSchema = z.object({
  id: id.describe("The order's"),
  number: z.int(),
  title: z.string(),
  resolutionNote: z.string().nullable(),
  resolvedAt: time.describe('When it was raised, for imported history that lacks this'),
  byNames: z.array(z.string()).describe('Its assignees'),
  partNames: z.array(z.string()),
});
export type Fix = z.infer<typeof fixSchema>;

/** A scanned code may hold far more than a tag can, such as a link with the tag in it. */
export const scannedTextField = textField('The tag', 0, 4000);

export const assetTagField = tagField.refine(
  tag => !isOwnLink(tag),
  'The link of a poster or a sign-in cannot be a tag.',
);

const location = textField('Location', 0, LIMITS.name);

export const assetInput = z.object({
  name,
  tag: assetTagField,
  location: location.default(''),
  model: optionalTextField('Model', LIMITS.name),
  serial: optionalTextField('Serial', LIMITS.name),
  notes: optionalTextField('The notes', ASSET_LIMITS.notes),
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
