import * as z from 'zod';
import {assetFacts} from '../orders/schemas';
import {NOTIFICATION_KINDS} from './kinds';
import type {Page} from '../protocol';

const id = z.string();
const time = z.iso.datetime();

export const notificationSchema = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  workOrderId: id.nullable(),
  at: time,
  read: z.boolean(),
  byUserId: id.nullable(),
  byName: z.string().nullable().describe('Given for a guest, who is on no list of users'),
  orderNumber: z.int().nullable(),
  orderTitle: z.string().nullable(),
  text: z.string().nullable().describe('The comment, note or late entry that it carries'),
  lateEntryId: id.nullable(),
  asset: assetFacts.nullable(),
  machineDown: z.boolean().describe('Its order holds the machine down now'),
  call: z.boolean().describe('It asks for an answer to a call that still waits for one'),
  joined: z.boolean().describe('It tells that its order was marked as a duplicate'),
  awaitsClose: z.boolean().describe("Its order is this person's request, and is resolved"),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export interface NotificationPage extends Page<UserNotification> {
  unread: number;
}

const channelStatusSchema = z.object({
  configured: z.boolean(),
  failing: z.boolean().describe('Its last attempt failed'),
  sentAt: time.nullable(),
  failedAt: time.nullable(),
  failure: z.string().nullable(),
  waiting: z.int().describe('Notifications that it has yet to send'),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

export const channelsSchema = z.object({
  mail: channelStatusSchema,
  webhook: channelStatusSchema,
  callsAreMailed: z.boolean().describe('Someone who hears of a new call has its mail switched on'),
  publicUrl: z.string().describe('The start of the links in mail'),
});
export type Channels = z.infer<typeof channelsSchema>;
