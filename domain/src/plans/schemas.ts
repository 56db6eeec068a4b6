import * as z from 'zod';
import {idField, instantField, numberField, textField} from '../fields';
import {LIMITS} from '../limits';
import {PRIORITIES} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();

/** A plan runs on days (`intervalDays`, `nextDueAt`) or on meter hours; the other pair is null. */
export const planSchema = z.object({
  id,
  orgId: id,
  assetId: id,
  title: z.string(),
  checklist: z.array(z.string()),
  intervalDays: z.int().nullable(),
  nextDueAt: time.nullable(),
  intervalHours: z.number().nullable(),
  nextDueHours: z.number().nullable(),
  technicianId: id.nullable(),
  priority: z.enum(PRIORITIES),
  leadDays: z.int(),
  active: z.boolean(),
  lastGeneratedAt: time.nullable(),
  createdById: id,
});
export type Plan = z.infer<typeof planSchema>;

export const planInput = z.object({
  assetId: z.string('Choose the machine.').min(1, 'Choose the machine.').pipe(idField),
  title: textField('Title', LIMITS.titleMin, LIMITS.titleMax),
  checklist: z
    .array(textField('A checklist item', 1, 200))
    .max(LIMITS.checklistItems, `A checklist can have at most ${LIMITS.checklistItems} items.`),
  intervalDays: numberField('The interval', 1, LIMITS.intervalDays, 0).nullish(),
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
