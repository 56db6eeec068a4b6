import type {Engine} from '@/db/engine';
import {startSyncEpoch} from '@/features/sync/changeLog';

/**
 * A restored database holds ways in that may have been revoked since, and mail that has been sent
 * since. Devices may hold what it lacks.
 */
export function resetAfterRestore(engine: Engine): Promise<void> {
  return engine.write(async db => {
    for (const table of [
      'sessions',
      'signInCodes',
      'signInLinks',
      'boardLinks',
      'outbox',
    ] as const) {
      await db.deleteFrom(table).execute();
    }
    await startSyncEpoch(db);
  });
}
