import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {ApiCaller, repositoryRoot} from '../../../testing/harness';
import {createDatabase, dropDatabase} from '../../../testing/tempPostgres';
import {type AppOptions, buildApp} from '@/buildApp';
import {openDatabase, photoDirIn, prepareDataDir} from '@/dataFolder';
import {sendReminders} from '@/features/calls/reminders';
import {OutboxSender} from '@/features/outbox/OutboxSender';
import {runPreventiveJob} from '@/features/plans/preventiveJob';

/** The setting for a new, empty database of the kind that this run is on. */
export async function databaseEnv(): Promise<{DATABASE_URL?: string}> {
  const url = inject('postgresUrl');
  return url ? {DATABASE_URL: await createDatabase(url)} : {};
}

/** For seeded tests, which learn more from another seed on each database than from the same twice. */
export const perDatabase = <T>({sqlite, postgres}: {sqlite: T; postgres: T}) =>
  inject('postgresUrl') ? postgres : sqlite;

/** The real app on loopback, in this process, so that a test can set its clock. */
export async function openBed(options: Partial<AppOptions> = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'mmt-test-'));
  prepareDataDir(DATA_DIR);
  const {DATABASE_URL} = await databaseEnv();
  const engine = await openDatabase({DATA_DIR, DATABASE_URL});
  const codes = new Map<string, string>();
  let frozen: number | null = null;
  const clock = () => new Date(frozen ?? Date.now());
  const appOptions: AppOptions = {
    engine,
    clock,
    photoDir: photoDirIn(DATA_DIR),
    mailer: {
      async sendCode(to, code) {
        codes.set(to, code);
      },
      async sendInvite() {},
    },
    newOrganizations: 'open',
    requestsPerMinute: 1e9,
    logLevel: 'error',
    workerDir: pathToFileURL(join(repositoryRoot(), 'dist/server/')),
    ...options,
  };
  const {app, backend} = await buildApp(appOptions);
  const outbox = new OutboxSender(backend, {...appOptions, publicUrlOf: app.publicUrlOf});
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {
    url,
    engine,
    photoDir: photoDirIn(DATA_DIR),
    stranger: new ApiCaller(url),
    codeFor: async (email: string) => codes.get(email.trim().toLowerCase()) ?? '',
    now: () => clock().toISOString(),
    /** Stops the clock at a time, or with null lets it run again. */
    setTime(time: string | null) {
      frozen = time === null ? null : Date.parse(time);
    },
    pass(ms: number) {
      frozen = clock().getTime() + ms;
    },
    runJob: (log = app.log) => runPreventiveJob(backend, log),
    sendReminders: () => sendReminders(backend),
    /** One round of the outbox, for at most five recipients. It needs the option `channels`. */
    async sendOutbox() {
      await outbox.startDue();
      await outbox.settled();
    },
    async close() {
      await app.close();
      await engine.close();
      if (DATABASE_URL) {
        await dropDatabase(DATABASE_URL);
      }
      rmSync(DATA_DIR, {recursive: true, force: true});
    },
  };
}

export type Bed = Awaited<ReturnType<typeof openBed>>;

/** One server for all the tests of a file. Each test starts with the real time. */
export function sharedBed(options?: Partial<AppOptions>): Bed {
  const bed = {} as Bed;
  beforeAll(async () => {
    Object.assign(bed, await openBed(options));
  });
  beforeEach(() => bed.setTime(null));
  afterAll(() => bed.close());
  return bed;
}
