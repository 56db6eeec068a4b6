import * as z from 'zod';
import {CATEGORIES, PHOTO_KINDS, PRIORITIES, STATUSES, VERIFY_METHODS} from '../vocabulary';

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

const logFacts = z.object({technicianId: id, minutes: z.int(), rate: z.number()});
const partFacts = z.object({name: z.string(), quantity: z.number(), unitCost: z.number()});

const activityDetailSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('assignees'), ids: z.array(id)}),
  z.object({kind: z.literal('priority'), from: z.enum(PRIORITIES), to: z.enum(PRIORITIES)}),
  z.object({kind: z.literal('due'), dueAt: time.nullable()}),
  z.object({kind: z.literal('title'), from: z.string(), to: z.string()}),
  z.object({kind: z.literal('description')}),
  z.object({kind: z.literal('category'), to: z.enum(CATEGORIES)}),
  z.object({kind: z.literal('machineDown'), to: z.boolean()}),
  z.object({kind: z.literal('verified'), method: z.enum(VERIFY_METHODS)}),
  z.object({kind: z.literal('log'), from: logFacts.nullable(), to: logFacts.nullable()}),
  z.object({kind: z.literal('part'), from: partFacts.nullable(), to: partFacts.nullable()}),
  z.object({kind: z.literal('checklist'), item: z.string(), done: z.boolean()}),
  z.object({kind: z.literal('comment'), text: z.string()}),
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
  rateSnapshot: z.number(),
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
  unitCostSnapshot: z.number(),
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
  labour: z.number(),
  parts: z.number(),
  total: z.number(),
  resolutionMinutes: z.int().nullable(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** What a list shows of an order. */
export const orderRowSchema = z.object({
  id,
  orgId: id,
  number: z.int().describe('Sequential in the organization, from 1'),
  version: z.int().describe('Grows by one with every change'),
  assetId: id,
  asset: z.object({name: z.string(), tag: z.string(), location: z.string()}),
  title: z.string(),
  description: z.string().nullable(),
  category: z.enum(CATEGORIES),
  machineDown: z.boolean(),
  priority: z.enum(PRIORITIES),
  status: z.enum(STATUSES),
  statusAt: time.describe('When the order took its present status'),
  holdNote: z.string().nullable().describe('The reason, while the order is on hold'),
  reopens: z.int(),
  source: z.enum(['request', 'preventive']),
  planId: id.nullable(),
  requesterId: id,
  assigneeIds: z.array(id),
  dueAt: time.nullable(),
  assetVerifiedAt: time.nullable(),
  assetVerifiedById: id.nullable(),
  assetVerifiedMethod: z.enum(VERIFY_METHODS).nullable(),
  resolutionNote: z.string().nullable(),
  createdAt: time,
  startedAt: time.nullable(),
  resolvedAt: time.nullable(),
  closedAt: time.nullable(),
  updatedAt: time,
  totals: totalsSchema,
});
export type OrderRow = z.infer<typeof orderRowSchema>;

/** A whole order. Each of its lists is oldest first. */
export const orderSchema = orderRowSchema.extend({
  checklist: z.array(z.object({text: z.string(), done: z.boolean()})),
  events: z.array(statusEventSchema),
  activity: z.array(activitySchema),
  logs: z.array(workLogSchema),
  parts: z.array(partUsageSchema),
  attachments: z.array(attachmentSchema),
});
export type Order = z.infer<typeof orderSchema>;
