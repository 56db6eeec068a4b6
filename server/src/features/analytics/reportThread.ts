import {MINUTE_MS} from '@mmt/domain';
import {Tinypool} from 'tinypool';

/** SQLite answers on the thread that asks, so reports get their own, with a read-only connection. */
export const reportThread = (script: URL, databaseFile: string): Tinypool =>
  new Tinypool({
    filename: script.href,
    workerData: databaseFile,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * MINUTE_MS,
    resourceLimits: {maxYoungGenerationSizeMb: 6},
  });
