import * as z from 'zod';
import {HOUR_MS} from '../calendar';

/** A shift that no one ends, ends by itself after this long. */
export const LONGEST_SHIFT_MS = 12 * HOUR_MS;

export const shiftSchema = z.object({
  onShift: z.boolean(),
  shiftEndsAt: z.iso.datetime().nullable().describe('When the shift ends by itself'),
});
export type Shift = z.infer<typeof shiftSchema>;

/** A stored record's `onShift` goes out of date with no change to tell of it, and this does not. */
export const isOnShift = ({shiftEndsAt}: Pick<Shift, 'shiftEndsAt'>, now: string): boolean =>
  (shiftEndsAt ?? '') > now;
