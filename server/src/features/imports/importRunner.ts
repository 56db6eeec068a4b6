import {DAY_MS, DomainError} from '@mmt/domain';
import {Cron} from 'croner';
import type {FastifyBaseLogger} from 'fastify';
import {type Backend, type OrgWrite, writeOrg} from '@/db/orgContext';
import {refreshStatistics} from '@/db/statistics';
import {startLongJob} from '@/longJob';
import {applyStep, type Refusals, RowRefused} from './apply';
import {updateImport} from './importRows';

export interface ImportRunner {
  /** Works on a running import, unless this process does so already. */
  apply(orgId: string, id: string): void;
  /** Removes an organization's old imports. */
  tidy(orgId: string): void;
  /** Takes up what a stop or a crash has left, now and then every hour. */
  start(): void;
  stop(): Promise<void>;
}

const KEPT_DAYS = 7;
const KEPT_IMPORTS = 20;

/** Statistics are refreshed after this many rows, and whenever they have tripled since. */
const FIRST_REFRESH = 300;

/** How many of a list's rows one step removes. */
const REMOVED_AT_ONCE = [
  ['importBatches', 10],
  ['importProblems', 1000],
] as const;

/** Removes a piece of an old import. False when none is left. */
async function tidyStep({db, now}: OrgWrite): Promise<boolean> {
  const oldest = new Date(Date.parse(now) - KEPT_DAYS * DAY_MS).toISOString();
  const imports = await db
    .selectFrom('imports')
    .select(['id', 'createdAt'])
    .where('state', '!=', 'running')
    .orderBy('createdAt', 'desc')
    .execute();
  const old = imports.find(({createdAt}, place) => place >= KEPT_IMPORTS || createdAt < oldest);
  if (!old) {
    return false;
  }
  // Hidden first, so that no one applies what is left of it.
  await db.updateTable('imports').set({state: 'hidden'}).where('id', '=', old.id).execute();
  for (const [table, count] of REMOVED_AT_ONCE) {
    const next = await db
      .selectFrom(table)
      .select('position')
      .where('importId', '=', old.id)
      .orderBy('position')
      .limit(1)
      .offset(count)
      .executeTakeFirst();
    if (next) {
      await db
        .deleteFrom(table)
        .where('importId', '=', old.id)
        .where('position', '<', next.position)
        .execute();
      return true;
    }
  }
  await db.deleteFrom('imports').where('id', '=', old.id).execute();
  return true;
}

export function importRunner(backend: Backend, log: FastifyBaseLogger): ImportRunner {
  const jobs = new Map<string, Promise<void>>();
  let timer: Cron | undefined;
  let stopped = false;

  function once(key: string, work: () => Promise<void>): void {
    if (!stopped && !jobs.has(key)) {
      const job = work().catch(error => log.error({err: error}, 'Work on an import failed'));
      jobs.set(
        key,
        job.finally(() => jobs.delete(key)),
      );
    }
  }

  async function repeat(step: () => Promise<boolean>): Promise<void> {
    const {giveWay} = startLongJob();
    for (let more = true; more && !stopped;) {
      await giveWay();
      more = await step().catch(error => error instanceof RowRefused || Promise.reject(error));
    }
  }

  const tidy: ImportRunner['tidy'] = orgId =>
    once(orgId, () => repeat(() => writeOrg(backend, orgId, tidyStep)));

  const apply: ImportRunner['apply'] = (orgId, id) =>
    once(id, async () => {
      const refusals: Refusals = new Map();
      try {
        let refreshAt = FIRST_REFRESH;
        await repeat(async () => {
          const done = await writeOrg(backend, orgId, org => applyStep(org, id, refusals));
          if (done && done >= refreshAt) {
            refreshAt = done * 3;
            await refreshStatistics(backend.engine);
          }
          return done !== false;
        });
      } catch (error) {
        const failure =
          error instanceof DomainError
            ? error.message
            : 'The server could not save the next rows. Its log says why.';
        await writeOrg(backend, orgId, org =>
          updateImport(org, id, {state: 'failed', failure}),
        ).finally(() => Promise.reject(error));
      }
    });

  const resume = (): void =>
    once('resume', async () => {
      const imports = await backend.engine.db
        .selectFrom('imports')
        .select(['orgId', 'id', 'state'])
        .execute();
      imports.forEach(({orgId, id, state}) =>
        state === 'running' ? apply(orgId, id) : tidy(orgId),
      );
    });

  return {
    apply,
    tidy,
    start() {
      resume();
      timer = new Cron('@hourly', {unref: true}, resume);
    },
    async stop() {
      stopped = true;
      timer?.stop();
      await Promise.all(jobs.values());
    },
  };
}
