import * as z from 'zod';
import {
  ASSET_STATUSES,
  MUTABLE_KINDS,
  NOTIFICATION_KINDS,
  PRIORITIES,
  ROLES,
  STATUSES,
} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();

export const organizationSchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  createdAt: time,
});
export type Organization = z.infer<typeof organizationSchema>;

/** All that someone who is not a manager learns of another person. */
export const userSummarySchema = z.object({id, name: z.string()});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** The User record, as a manager sees it. */
export const userSchema = userSummarySchema.extend({
  orgId: id.nullable(),
  authId: id,
  email: z.string(),
  role: z.enum(ROLES),
  hourlyRate: z.number(),
  active: z.boolean(),
});
export type UserRecord = z.infer<typeof userSchema>;

/** The User record, as its owner sees it. Until they give a name, it is their address. */
const currentUserSchema = userSchema.extend({
  named: z.boolean(),
  pushToken: z.string().nullable(),
  mutedNotices: z.array(z.enum(MUTABLE_KINDS)),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const inviteSchema = z.object({
  id,
  orgId: id,
  email: z.string(),
  role: z.enum(ROLES),
  hourlyRate: z.number(),
  createdAt: time,
  acceptedAt: time.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const profileSchema = z.object({
  user: currentUserSchema,
  organization: organizationSchema.nullable(),
  invites: z
    .array(z.object({id, orgName: z.string(), role: z.enum(ROLES)}))
    .describe('Pending invites, for someone with no organization'),
});
export type Profile = z.infer<typeof profileSchema>;

export const signedInSchema = profileSchema.extend({token: z.string()});
export type SignedIn = z.infer<typeof signedInSchema>;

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

export const partSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  partNumber: z.string().nullable(),
  unit: z.string(),
  unitCost: z.number(),
  deleted: z.boolean(),
});
export type Part = z.infer<typeof partSchema>;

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

export const notificationSchema = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  workOrderId: id.nullable(),
  at: time,
  read: z.boolean(),
  byUserId: id.nullable(),
  orderNumber: z.int().nullable(),
  orderTitle: z.string().nullable(),
  text: z.string().nullable().describe('The comment, note or late entry that it carries'),
});
export type UserNotification = z.infer<typeof notificationSchema>;

const byStatus = z.record(z.enum(STATUSES), z.int());

export const overviewSchema = z.object({
  byStatus,
  overdue: z.int(),
  stranded: z.int().describe('Active orders with an assignee who can no longer take work'),
  strandedPlans: z.int(),
  load: z.record(id, z.int()).describe('Active orders for each assignee'),
});
export type Overview = z.infer<typeof overviewSchema>;

const assetCost = z.object({assetId: id, name: z.string(), orderCount: z.int(), cost: z.number()});

export const analyticsSchema = z.object({
  orderCount: z.int(),
  byStatus,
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

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  reason: z.string().optional(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export interface NotificationPage extends Page<UserNotification> {
  unread: number;
}
