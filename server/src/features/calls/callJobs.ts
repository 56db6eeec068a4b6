import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import type {Backend} from '@/db/orgContext';
import type {OutboxSender} from '@/features/outbox/OutboxSender';
import {sendReminders} from './reminders';

const REMINDERS_EVERY_MS = 2000;

/** Asking the database is how a process also learns of what another has queued. */
const OUTBOX_EVERY_MS = 250;

const PAUSE_AFTER_FAILURE_MS = 5000;

/** Keeps reminders and the outbox going. Gives the way to stop. */
export function startCallJobs(
  backend: Backend,
  outbox: OutboxSender,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stopping = new AbortController();
  const {signal} = stopping;

  async function repeat(name: string, everyMs: number, job: () => Promise<void>): Promise<void> {
    for (let failed = false; !signal.aborted;) {
      try {
        await job();
        failed = false;
      } catch (error) {
        if (!failed) {
          log.error({err: error}, `${name} failed, and will be tried until it works`);
        }
        failed = true;
      }
      await sleep(failed ? PAUSE_AFTER_FAILURE_MS : everyMs, null, {signal}).catch(() => {});
    }
  }

  const running = Promise.all([
    repeat('Sending reminders', REMINDERS_EVERY_MS, () => sendReminders(backend)),
    backend.channels?.length && repeat('The outbox', OUTBOX_EVERY_MS, () => outbox.startDue()),
  ]);
  return async () => {
    stopping.abort();
    await running;
    await outbox.stop();
  };
}
