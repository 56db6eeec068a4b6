/** Marks a reply as the server's own, which tells it from a Wi-Fi portal's page. */
export const SERVER_HEADER = 'x-machine-maintenance';

/** The device's clock when it sends a change, from which the server corrects `occurredAt`. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** The server beats this often on `/live`, so that a silent connection is known to be dead. */
export const LIVE_BEAT_MS = 20_000;

/** Close codes of `/live`: the HTTP status plus 4000. */
export const LIVE_SIGNED_OUT = 4401;
export const LIVE_DEACTIVATED = 4403;

/** Moves a time from the device's clock to the server's. */
export function correctClock(occurredAt: string, deviceNow: string, serverNow: string): string {
  const age = Date.parse(deviceNow) - Date.parse(occurredAt);
  return new Date(Math.max(0, Date.parse(serverNow) - Math.max(0, age))).toISOString();
}

/** When a change was made: as its sender says, but never after `now`, when it arrived. */
export const claimedTime = ({occurredAt}: {occurredAt?: string}, now: string): string =>
  occurredAt && occurredAt < now ? occurredAt : now;

/** A rule's refusal is an answer like any other: the same idempotency key gets it again. */
export const KEPT_REFUSALS: readonly number[] = [404, 409, 422];

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}
