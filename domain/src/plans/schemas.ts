import * as z from 'zod';
import {idField, instantField, numberField, textField} from '../fields';
import {LIMITS} from '../limits';
import {raiseInput} from '../orders/inputs';
import {PRIORITIES} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();

export const PLAN_LIMITS = {intervalMonths: 120, assetsAtOnce: 500} as const;

/** A plan has one interval: days or months with `nextDueAt`, or meter hours with `nextDueHours`. */
export const planSchema = z.object({
  id,
  orgId: id,
  assetId: id,
  title: z.string(),
  checklist: z.array(z.string()),
  intervalDays: z.int().nullable(),
  intervalMonths: z.int().nullable(),
  nextDueAt: time.nullable(),
  intervalHours: z.number().nullable(),
  nextDueHours: z.number().nullable(),
  technicianId: id.nullable(),
  priority: z.enum(PRIORITIES),
  leadDays: z.int(),
  active: z.boolean(),
  lastGeneratedAt: time.nullable(),
  skipped: z.int().describe('How many due points it passed over, the last time that it did'),
  skippedAt: time.nullable(),
  createdById: id,
});
export type Plan = z.infer<typeof planSchema>;

export const planInput = z.object({
  assetId: raiseInput.shape.assetId,
  title: raiseInput.shape.title,
  checklist: z
    .array(textField('A checklist item', 1, 200))
    .max(LIMITS.checklistItems, `A checklist can have at most ${LIMITS.checklistItems} items.`),
  intervalDays: numberField('The interval', 1, LIMITS.intervalDays, 0).nullish(),
  intervalMonths: numberField('The interval', 1, PLAN_LIMITS.intervalMonths, 0).nullish(),
  nextDueAt: instantField.nullish(),
  intervalHours: numberField('The interval', 1, LIMITS.meterHours, 2).nullish(),
  nextDueHours: numberField('The next reading', 0, LIMITS.meterHours, 2).nullish(),
  technicianId: idField.nullish(),
  priority: z.enum(PRIORITIES, 'Choose a priority.'),
  leadDays: numberField('Lead days', 0, LIMITS.leadDays, 0).optional(),
  active: z.boolean().optional(),
});
export type PlanInput = z.infer<typeof planInput>;

export const planPatch = planInput.partial();
export type PlanPatch = z.infer<typeof planPatch>;

/** The same plan for each machine. With no `nextDueHours`, each is due one interval from its meter. */
export const planBatchInput = planInput.omit({assetId: true}).extend({
  assetIds: z
    .array(idField, 'Choose the machine.')
    .min(1, 'Choose the machine.')
    .max(PLAN_LIMITS.assetsAtOnce, `Choose at most ${PLAN_LIMITS.assetsAtOnce} machines at once.`),
});
export type PlanBatchInput = z.infer<typeof planBatchInput>;

export const planBatchSchema = z.object({
  created: z.int(),
  existing: z.int().describe('Machines left alone, since they have a plan with this title'),
});
export type PlanBatch = z.infer<typeof planBatchSchema>;
