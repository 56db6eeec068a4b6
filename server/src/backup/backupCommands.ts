import {resolve} from 'node:path';
import {causeOf, openDatabase} from '@/dataFolder';
import {readSettings, StartupError} from '@/settings';
import {resetAfterRestore} from './resetAfterRestore';
import {restoreBackup} from './restoreBackup';
import {writeBackup} from './writeBackup';

function embeddedDataDir(): string {
  const {DATA_DIR, DATABASE_URL} = readSettings(process.env);
  if (DATABASE_URL) {
    throw new StartupError(
      'This is for the embedded database. With DATABASE_URL, use pg_dump and pg_restore, and copy the photos in DATA_DIR.',
    );
  }
  return DATA_DIR;
}

const failing =
  (what: string) =>
  (error: unknown): never => {
    throw error instanceof StartupError ? error : new StartupError(`${what}: ${causeOf(error)}`);
  };

export async function backUp(file: string): Promise<void> {
  const dataDir = embeddedDataDir();
  const {missing} = await writeBackup(dataDir, resolve(file)).catch(
    failing(`Cannot write ${file}`),
  );
  if (missing.length > 0) {
    throw new StartupError(
      `${file} holds everything but ${missing.length} photo files that are missing, such as ${missing[0]}.`,
    );
  }
  console.log(`Backed up ${dataDir} to ${file}.`);
}

export async function restore(file: string): Promise<void> {
  const dataDir = embeddedDataDir();
  await restoreBackup(dataDir, resolve(file)).catch(failing(`Cannot restore ${file}`));
  console.log(`Restored ${file} into ${dataDir}. Everyone signs in again.`);
}

export async function afterRestore(): Promise<void> {
  const engine = await openDatabase(readSettings(process.env));
  await resetAfterRestore(engine).finally(engine.close);
  console.log('Everyone is signed out, and devices will fetch their copies afresh.');
}
