import {
  type Actor,
  forbidden,
  isOnShift,
  LONGEST_SHIFT_MS,
  type Shift,
  takesWork,
  timePlus,
} from '@mmt/domain';
import type {UserCallColumns} from '@/db/tables/notifications';

type ShiftColumns = Pick<UserCallColumns, 'shiftEndsAt'>;

export const toShift = (row: ShiftColumns, now = new Date().toISOString()): Shift =>
  isOnShift(row, now)
    ? {onShift: true, shiftEndsAt: row.shiftEndsAt}
    : {onShift: false, shiftEndsAt: null};

/** The columns that start or end the shift of `user`, when `onShift` is given. */
export function shiftColumns(
  user: Actor,
  onShift: boolean | undefined,
  now: string,
): Partial<ShiftColumns> {
  if (!onShift) {
    return onShift === undefined ? {} : {shiftEndsAt: null};
  }
  if (!takesWork(user)) {
    throw forbidden('Shifts are for technicians, in a plant where they take work.');
  }
  return {shiftEndsAt: timePlus(now, LONGEST_SHIFT_MS)};
}
