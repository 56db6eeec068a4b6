import {MINUTE_MS, timePlus} from '../calendar';

export const MOST_REMINDERS = 6;

/** A reminder later than this fell due while the server was off, and is not made up. */
const REMINDER_GRACE_MS = 30_000;

/** Reminders fall at whole intervals from the call's arrival. `sent` is those it has had. */
export function isReminderDue(
  calledAt: string,
  sent: {count: number | null; lastAt: string | null},
  everyMinutes: number,
  now: string,
): boolean {
  const interval = everyMinutes * MINUTE_MS;
  const turn = Math.floor((Date.parse(now) - Date.parse(calledAt)) / interval);
  const dueAt = Date.parse(calledAt) + turn * interval;
  return (
    turn >= 1 &&
    turn <= MOST_REMINDERS &&
    (sent.count ?? 0) < MOST_REMINDERS &&
    dueAt > Date.parse(sent.lastAt ?? calledAt) &&
    Date.parse(now) - dueAt <= REMINDER_GRACE_MS
  );
}

/** When someone may next be mailed: once a minute, but a call does not wait behind lesser news. */
export function nextMailAt(
  last: {sentAt: string; call: boolean} | undefined,
  call: boolean,
  now: string,
): string {
  // A mail from the future was stamped by a wrong clock.
  return !last || (call && !last.call) || last.sentAt > now
    ? now
    : timePlus(last.sentAt, MINUTE_MS);
}
