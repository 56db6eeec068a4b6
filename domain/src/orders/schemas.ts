import * as z from 'zod';
import {moneySchema} from '../fields';
import {ORDER_SOURCES} from '../lists/choices';
import {CATEGORIES, PHOTO_KINDS, PRIORITIES, STAGES, STATUSES, VERIFY_METHODS} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();

/** `at` is when it was done, `receivedAt` when it reached the server, `step` the version it made. */
const happening = {id, workOrderId: id, byUserId: id, at: time, receivedAt: time, step: z.int()};

const statusEventSchema = z.object({
  ...happening,
  from: z.enum(STATUSES).nullable(),
  to: z.enum(STATUSES),
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const logFacts = z.object({technicianId: id, minutes: z.int(), rate: moneySchema});
const partFacts = z.object({name: z.string(), quantity: z.number(), unitCost: moneySchema});
export const assetFacts = z.object({name: z.string(), tag: z.string(), location: z.string()});

const activityDetailSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('assignees'), ids: z.array(id)}),
  z.object({kind: z.literal('priority'), from: z.enum(PRIORITIES), to: z.enum(PRIORITIES)}),
  z.object({kind: z.literal('due'), dueAt: time.nullable()}),
  z.object({kind: z.literal('title'), from: z.string(), to: z.string()}),
  z.object({kind: z.literal('description')}),
  z.object({kind: z.literal('category'), to: z.enum(CATEGORIES)}),
  z.object({kind: z.literal('machineDown'), to: z.boolean()}),
  z.object({
    kind: z.literal('verified'),
    method: z.enum(VERIFY_METHODS),
    reason: z.string().optional(),
  }),
  z.object({kind: z.literal('log'), from: logFacts.nullable(), to: logFacts.nullable()}),
  z.object({kind: z.literal('part'), from: partFacts.nullable(), to: partFacts.nullable()}),
  z.object({
    kind: z.literal('checklist'),
    item: z.string(),
    done: z.boolean(),
    skipReason: z.string().optional(),
  }),
  z.object({kind: z.literal('comment'), text: z.string(), reporterName: z.string().optional()}),
  z.object({kind: z.literal('answered')}),
  z.object({kind: z.literal('taken')}),
  z.object({kind: z.literal('handedOver')}),
  z.object({kind: z.literal('moved'), from: assetFacts, to: assetFacts}),
  z.object({kind: z.literal('duplicateAdded'), number: z.int()}),
  z.object({kind: z.literal('photoRemoved'), photoId: id}),
]);
export type ActivityDetail = z.infer<typeof activityDetailSchema>;

/** Anything on the timeline that is not a change of status. */
export const activitySchema = z.object({...happening, detail: activityDetailSchema});
export type Activity = z.infer<typeof activitySchema>;

export const workLogSchema = z.object({
  id,
  workOrderId: id,
  technicianId: id,
  minutes: z.int(),
  rateSnapshot: moneySchema,
  note: z.string().nullable(),
  loggedAt: time,
});
export type WorkLog = z.infer<typeof workLogSchema>;

export const partUsageSchema = z.object({
  id,
  workOrderId: id,
  partId: id.nullable(),
  nameSnapshot: z.string(),
  unitSnapshot: z.string().nullable(),
  quantity: z.number(),
  unitCostSnapshot: moneySchema,
  addedById: id,
  addedAt: time,
});
export type PartUsage = z.infer<typeof partUsageSchema>;

/** The key and the size are null until the bytes arrive. */
export const attachmentSchema = z.object({
  id,
  workOrderId: id,
  kind: z.enum(PHOTO_KINDS),
  storageKey: z.string().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  addedById: id,
  createdAt: time,
});
export type Attachment = z.infer<typeof attachmentSchema>;

const totalsSchema = z.object({
  minutes: z.int(),
  labour: moneySchema,
  parts: moneySchema,
  total: moneySchema,
  resolutionMinutes: z.int().nullable(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** All that someone may learn of an order which they may not see. */
export const progressSchema = z.object({stage: z.enum(STAGES), since: time});
export type Progress = z.infer<typeof progressSchema>;

const duplicateSchema = z.object({
  id,
  number: z.int(),
  title: z.string(),
  description: z.string().nullable(),
  requesterId: id,
  reporterName: z.string().nullable(),
  createdAt: time,
  photoIds: z.array(id).describe('Attachments of the duplicate'),
});
export type Duplicate = z.infer<typeof duplicateSchema>;

/** What a list shows of an order. */
export const orderRowSchema = z.object({
  id,
  orgId: id,
  number: z.int().describe('Sequential in the organization, from 1'),
  version: z.int().describe('Grows by one with every change'),
  assetId: id,
  asset: assetFacts,
  title: z.string(),
  description: z.string().nullable(),
  category: z.enum(CATEGORIES),
  machineDown: z.boolean(),
  priority: z.enum(PRIORITIES),
  prioritySet: z.boolean().describe('A manager chose the priority'),
  status: z.enum(STATUSES),
  statusAt: time.describe('When the order took its present status'),
  holdNote: z.string().nullable().describe('The reason, while the order is on hold'),
  holdId: id.nullable().describe('The status event that put it on hold, while it is'),
  handedOver: z.boolean().describe('On hold, and offered to the other technicians'),
  reopens: z.int(),
  source: z.enum(ORDER_SOURCES),
  planId: id.nullable(),
  followsId: id.nullable().describe('The order that this one follows up'),
  imported: z.boolean(),
  reference: z.string().nullable().describe('Its number where it was imported from'),
  duplicateOfId: id.nullable(),
  duplicateOf: progressSchema.nullable().describe('How far that order has got'),
  duplicateCount: z.int(),
  requesterId: id,
  reporterName: z.string().nullable().describe('Who reported it as a guest or on a shared tablet'),
  fromGuest: z.boolean(),
  assigneeIds: z.array(id),
  dueAt: time.nullable(),
  assetVerifiedAt: time.nullable(),
  assetVerifiedById: id.nullable(),
  assetVerifiedMethod: z.enum(VERIFY_METHODS).nullable(),
  assetVerifiedReason: z.string().nullable().describe('Why the tag was typed'),
  checklistTotal: z.int(),
  checklistDone: z.int(),
  photoId: id.nullable().describe('Its first uploaded photo of the issue'),
  resolutionNote: z.string().nullable(),
  createdAt: time,
  calledAt: time.nullable().describe('When its call began, until that is answered'),
  seenAt: time.nullable(),
  seenById: id.nullable(),
  seenByName: z.string().nullable(),
  answeredAt: time.nullable(),
  answeredById: id.nullable(),
  answeredByName: z.string().nullable(),
  answerSeconds: z.int().nullable().describe('How long its first answered call waited'),
  startedAt: time.nullable(),
  resolvedAt: time.nullable(),
  closedAt: time.nullable(),
  updatedAt: time,
  totals: totalsSchema,
});
export type OrderRow = z.infer<typeof orderRowSchema>;

/** A whole order. Each of its lists is oldest first. */
export const orderSchema = orderRowSchema.extend({
  checklist: z.array(
    z.object({text: z.string(), done: z.boolean(), skipReason: z.string().optional()}),
  ),
  duplicates: z.array(duplicateSchema).describe('Empty for someone who only raised the order'),
  events: z.array(statusEventSchema),
  activity: z.array(activitySchema),
  logs: z.array(workLogSchema),
  parts: z.array(partUsageSchema),
  attachments: z.array(attachmentSchema),
});
export type Order = z.infer<typeof orderSchema>;
