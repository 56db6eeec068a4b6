import {HOUR_MS} from '../calendar';
import type {Shift} from './shiftSchema';

/** A shift that no one ends, ends by itself after this long. */
export const LONGEST_SHIFT_MS = 12 * HOUR_MS;

/** A stored record's `onShift` goes out of date with no change to tell of it, and this does not. */
export const isOnShift = ({shiftEndsAt}: Pick<Shift, 'shiftEndsAt'>, now: string): boolean =>
  (shiftEndsAt ?? '') > now;
