import {Cron} from 'croner';
import type {FastifyBaseLogger} from 'fastify';
import type {Backend} from './db/orgContext';
import {forgetOldCodes} from './features/accounts/codes';
import {runPreventiveJob} from './features/plans/preventiveJob';
import {forgetIdleSessions} from './http/sessions';

/** Runs the jobs now and then every hour. Gives the way to stop, which waits for a run to end. */
export async function startHourlyJobs(
  backend: Backend,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  async function runAll(): Promise<void> {
    try {
      await runPreventiveJob(backend, log);
      await forgetOldCodes(backend.engine.db, backend.clock());
      await forgetIdleSessions(backend.engine.db, backend.clock());
    } catch (error) {
      log.error({err: error}, 'The hourly jobs failed, and will run again in an hour');
    }
  }

  let running = runAll();
  await running;
  const timer = new Cron('@hourly', {protect: true}, () => (running = runAll()));
  return async () => {
    timer.stop();
    await running;
  };
}
