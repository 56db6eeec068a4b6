import * as z from 'zod';
import {
  idField,
  instantField,
  numberField,
  optionalTextField,
  priceField,
  tagField,
  textField,
} from '../fields';
import {LIMITS} from '../limits';
import {ACTIONS, CATEGORIES, PRIORITIES, STATUSES, VERIFY_METHODS} from '../vocabulary';

/** Every change to an order may say when it was done. */
export const timedInput = z.object({occurredAt: instantField.optional()});

/** A change that could undo another says how much of the order its sender had seen. */
const decisionInput = timedInput.extend({
  seenVersion: z.int().min(0).optional().describe("The order's version that the sender knows of"),
});
export type DecisionInput = z.infer<typeof decisionInput>;

const title = textField('Title', LIMITS.titleMin, LIMITS.titleMax);
const description = optionalTextField('Description', LIMITS.longText);
const category = z.enum(CATEGORIES, 'Choose a category.');
const note = optionalTextField('The note', LIMITS.longText);
const assigneeIds = z.array(idField).max(LIMITS.assignees).optional();
const priority = z.enum(PRIORITIES, 'Choose a priority.').optional();
const dueAt = instantField.nullish();
const reason = optionalTextField('The reason', LIMITS.reason);
const reporterName = optionalTextField('Your name', LIMITS.name).describe('On a shared tablet');
const assetId = z.string('Choose the machine.').min(1, 'Choose the machine.').pipe(idField);
const photoIds = z
  .array(idField)
  .max(LIMITS.photosPerKind, `At most ${LIMITS.photosPerKind} photos can be added.`)
  .optional();
const minutes = numberField('Minutes', 1, LIMITS.logMinutes, 0);
const quantity = numberField('Quantity', LIMITS.quantityMin, LIMITS.quantityMax, 2);
const unitCost = priceField('Unit cost').optional();
const partName = textField('Part name', 1, LIMITS.name).optional();

export const raiseInput = timedInput.extend({
  id: idField.optional(),
  assetId,
  title,
  description,
  category,
  machineDown: z.boolean(),
  photoIds,
  reporterName,
  followsId: idField.optional(),
  take: z
    .boolean()
    .optional()
    .describe('If its sender takes work, it is theirs and starts no call'),
});
export type RaiseInput = z.infer<typeof raiseInput>;

/** Who does the work, how urgently and by when, each beside the value that the sender knows of. */
const planningInput = decisionInput.extend({
  assigneeIds,
  replaces: assigneeIds.describe('The assignees that the sender knows of'),
  priority,
  replacesPriority: priority,
  dueAt,
  replacesDueAt: dueAt,
});
export type PlanningInput = z.infer<typeof planningInput>;

export const orderPatch = planningInput
  .extend({
    title: title.optional(),
    description,
    category: category.optional(),
    machineDown: z.boolean().optional(),
    assetId: assetId.optional(),
  })
  .strict();
export type OrderPatch = z.infer<typeof orderPatch>;

export const statusInput = planningInput.extend({
  id: idField.optional().describe('For the status event'),
  to: z.enum(STATUSES),
  action: z.enum(ACTIONS).optional(),
  reopens: z.int().min(0).optional(),
  holdId: idField.optional().describe('The hold that a Resume lifts'),
  crew: assigneeIds.describe('The assignees for whom a manager resumes, resolves or cancels'),
  note,
  photoIds,
});
export type StatusInput = z.infer<typeof statusInput>;

export const handoverInput = decisionInput.extend({id: idField.optional(), note});
export type HandoverInput = z.infer<typeof handoverInput>;

export const duplicateInput = timedInput.extend({ofId: idField});
export type DuplicateInput = z.infer<typeof duplicateInput>;

export const verifyInput = timedInput.extend({
  tag: tagField,
  method: z.enum(VERIFY_METHODS),
  reason,
});
export type VerifyInput = z.infer<typeof verifyInput>;

export const logInput = timedInput.extend({
  id: idField.optional(),
  technicianId: idField.optional().describe('A manager may log for an assignee, past or present'),
  lateEntry: z.boolean().optional().describe('It was sent to a manager, by whoever in the plant'),
  minutes,
  note,
});
export type LogInput = z.infer<typeof logInput>;

export const logPatch = timedInput.extend({
  minutes: minutes.optional(),
  note,
  rerate: z.boolean().optional().describe("Give a log at rate 0 its technician's present rate"),
});
export type LogPatch = z.infer<typeof logPatch>;

export const usageInput = timedInput
  .extend({id: idField.optional(), partId: idField.nullish(), name: partName, quantity, unitCost})
  .refine(usage => usage.partId || usage.name, {path: ['name'], error: 'Choose or name a part.'});
export type UsageInput = z.infer<typeof usageInput>;

export const usagePatch = timedInput.extend({
  name: partName,
  quantity: quantity.optional(),
  unitCost,
});
export type UsagePatch = z.infer<typeof usagePatch>;

export const commentInput = timedInput.extend({
  id: idField.optional(),
  text: textField('The comment', 1, LIMITS.longText),
  reporterName,
});
export type CommentInput = z.infer<typeof commentInput>;

export const tickInput = decisionInput.extend({
  index: z.int().min(0),
  done: z.boolean(),
  reason: reason.describe('Skips an item that is not done'),
});
export type TickInput = z.infer<typeof tickInput>;
