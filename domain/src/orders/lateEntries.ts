import * as z from 'zod';
import {idField, textField} from '../fields';
import {LIMITS} from '../limits';
import {PHOTO_KINDS} from '../vocabulary';
import {logInput, timedInput, usageInput} from './inputs';

const MOST_LINES = 50;

/** Work that came too late for its order, on its way to the managers. */
export const lateEntryBody = timedInput.extend({
  id: idField.optional(),
  workOrderId: idField,
  text: textField('The entry', 1, 2 * LIMITS.longText),
  logs: z.array(logInput).max(MOST_LINES).optional(),
  parts: z.array(usageInput).max(MOST_LINES).optional(),
});
export type LateEntryBody = z.infer<typeof lateEntryBody>;

export const lateEntryPhotoSchema = z.object({
  id: z.string(),
  kind: z.enum(PHOTO_KINDS),
  storageKey: z.string(),
  width: z.int(),
  height: z.int(),
});

const line = {id: z.string(), occurredAt: z.iso.datetime()};

export const lateEntrySchema = z.object({
  id: z.string(),
  workOrderId: z.string(),
  byUserId: z.string(),
  text: z.string(),
  doneAt: z.iso.datetime(),
  logs: z.array(z.object({...line, minutes: z.int(), note: z.string().nullish()})),
  parts: z.array(
    z.object({
      ...line,
      partId: z.string().nullish(),
      name: z.string().optional(),
      quantity: z.number(),
      unitCost: z.number().optional(),
    }),
  ),
  photos: z.array(lateEntryPhotoSchema),
  bookedAt: z.iso.datetime().nullable(),
});
export type LateEntry = z.infer<typeof lateEntrySchema>;
