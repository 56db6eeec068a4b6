import * as z from 'zod';
import {moneySchema} from '../fields';
import {MUTABLE_KINDS, NOTIFICATION_KINDS} from '../notifications/kinds';
import {shiftSchema} from '../notifications/shiftSchema';
import {ROLES} from '../vocabulary';
import {plantSettingsSchema} from './settings';

const id = z.string();
const time = z.iso.datetime();

export const organizationSchema = plantSettingsSchema.extend({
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
  email: z.string().nullable(),
  role: z.enum(ROLES),
  hourlyRate: moneySchema,
  active: z.boolean(),
  shared: z.boolean().describe("A line's tablet, which several people use"),
  guest: z.boolean().describe("Someone who came by a machine's poster"),
  ...shiftSchema.shape,
});
export type UserRecord = z.infer<typeof userSchema>;

/** The User record, as its owner sees it. Until they give a name, it is their address. */
const currentUserSchema = userSchema.extend({
  named: z.boolean(),
  pushToken: z.string().nullable(),
  mutedNotices: z.array(z.enum(MUTABLE_KINDS)),
  mailedNotices: z.array(z.enum(NOTIFICATION_KINDS)),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const inviteSchema = z.object({
  id,
  orgId: id,
  email: z.string(),
  name: z.string().nullable().describe('What they are called on joining, if they have no name yet'),
  role: z.enum(ROLES),
  hourlyRate: z.number(),
  createdAt: time,
  acceptedAt: time.nullable(),
  mail: z
    .enum(['waiting', 'failed'])
    .nullable()
    .describe('Null once its mail has left, and without a mail server'),
});
export type Invite = z.infer<typeof inviteSchema>;

export const profileSchema = z.object({
  user: currentUserSchema,
  organization: organizationSchema.nullable(),
  invites: z
    .array(z.object({id, orgName: z.string(), role: z.enum(ROLES)}))
    .describe('Pending invites. Accepting one leaves the present organization'),
});
export type Profile = z.infer<typeof profileSchema>;

export const signedInSchema = profileSchema.extend({token: z.string()});
export type SignedIn = z.infer<typeof signedInSchema>;
