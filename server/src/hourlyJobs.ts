import {setTimeout as pause} from 'node:timers/promises';
import {Cron} from 'croner';
import type {FastifyBaseLogger} from 'fastify';
import type {Backend} from './db/orgContext';
import {forgetOldCodes} from './features/accounts/codes';
import {forgetPassingGuests} from './features/guests/forgetGuests';
import {runPreventiveJob} from './features/plans/preventiveJob';
import {forgetIdleSessions} from './http/sessions';

/** A usual first run ends within this. A longer one goes on while the server answers calls. */
const FIRST_RUN_WAIT_MS = 300;

/** Runs the jobs now and then every hour. Gives the way to stop, which cuts a run short. */
export async function startHourlyJobs(
  backend: Backend,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();

  async function runAll(): Promise<void> {
    try {
      await runPreventiveJob(backend, log, stopping.signal);
      await forgetOldCodes(backend.engine.db, backend.clock());
      await forgetIdleSessions(backend.engine.db, backend.clock());
      await forgetPassingGuests(backend.engine.db);
    } catch (error) {
      log.error({err: error}, 'The hourly jobs failed, and will run again in an hour');
    }
  }

  let running = runAll();
  await Promise.race([running, pause(FIRST_RUN_WAIT_MS)]);
  const timer = new Cron('@hourly', {protect: true}, () => (running = runAll()));
  return async () => {
    timer.stop();
    stopping.abort();
    await running;
  };
}
