import {setTimeout} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS} from '@mmt/domain';

/** Waits out the last minute of the UTC day, so that a test has one "today" from start to end. */
export async function clearOfMidnight(): Promise<void> {
  const left = DAY_MS - (Date.now() % DAY_MS);
  if (left < MINUTE_MS) {
    await setTimeout(left + 1000);
  }
}
