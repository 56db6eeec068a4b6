import * as z from 'zod';
import {dayField, idField, RANGE_BACKWARDS, runsForward} from '../fields';
import {PRIORITIES, STATUSES} from '../vocabulary';

const id = z.string();

const assetCost = z.object({assetId: id, name: z.string(), orderCount: z.int(), cost: z.number()});

export const analyticsSchema = z.object({
  orderCount: z.int(),
  byStatus: z.record(z.enum(STATUSES), z.int()),
  byPriority: z.record(z.enum(PRIORITIES), z.int()),
  meanResolutionMinutes: z.int().nullable(),
  totalCost: z.number(),
  byAsset: z.array(assetCost).describe('Costliest first'),
  topAssets: z.array(assetCost).describe('The five costliest that cost anything'),
  compliance: z.number().nullable(),
  preventiveDue: z.int(),
  preventiveOnTime: z.int(),
  monthly: z
    .array(z.object({month: z.string(), cost: z.number()}))
    .describe('Every month of the range, as YYYY-MM'),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const analyticsQuery = z
  .object({from: dayField, to: dayField, assetId: idField.optional()})
  .refine(runsForward, RANGE_BACKWARDS);
export type AnalyticsQuery = z.infer<typeof analyticsQuery>;
