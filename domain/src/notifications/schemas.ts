import * as z from 'zod';
import {idField, textField} from '../fields';
import {LIMITS} from '../limits';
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
  orderNumber: z.int().nullable(),
  orderTitle: z.string().nullable(),
  text: z.string().nullable().describe('The comment, note or late entry that it carries'),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export interface NotificationPage extends Page<UserNotification> {
  unread: number;
}

/** A log or part that came too late for its order, on its way to the managers. */
export const lateEntryInput = z.object({
  workOrderId: idField,
  text: textField('The entry', 1, 2 * LIMITS.longText),
});
export type LateEntryInput = z.infer<typeof lateEntryInput>;
