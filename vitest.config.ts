import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';
import {postgresIsAvailable} from './testing/tempPostgres.ts';

const sourceOf = (part: string) => ({
  alias: {'@': fileURLToPath(new URL(`${part}/src`, import.meta.url))},
});

// No test replaces a module, and loading the server takes longer than most files' tests.
const isolate = false;

/** The API tests run once on each database, along with those that only that database has. */
const onDatabase = (name: string, ownFolder: string, ...globalSetup: string[]) => ({
  resolve: sourceOf('server'),
  test: {
    name,
    isolate,
    include: [`server/test/{api,${ownFolder}}/*.test.ts`],
    globalSetup: ['server/test/support/buildFirst.ts', ...globalSetup],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    // Much of a test is waiting for a disk or a process, so even two cores keep three busy.
    maxWorkers: 3,
    silent: 'passed-only',
    projects: [
      {test: {name: 'domain', isolate, include: ['domain/test/**/*.test.ts']}},
      {
        resolve: sourceOf('app'),
        test: {
          name: 'app',
          isolate,
          include: ['app/test/**/*.test.ts'],
          globalSetup: ['server/test/support/buildFirst.ts'],
          testTimeout: 60_000,
        },
      },
      onDatabase('sqlite', 'embedded'),
      ...(postgresIsAvailable()
        ? [onDatabase('postgres', 'postgres', 'server/test/support/postgresRun.ts')]
        : []),
    ],
  },
});
