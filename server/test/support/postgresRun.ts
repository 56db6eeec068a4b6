import type {TestProject} from 'vitest/node';
import {startPostgres} from '../../../testing/tempPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set in the run on PostgreSQL. */
    postgresUrl?: string;
  }
}

export async function setup(project: TestProject) {
  const postgres = await startPostgres({durable: false});
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
