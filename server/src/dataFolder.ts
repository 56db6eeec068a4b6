import {accessSync, constants, existsSync, mkdirSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import type {Engine} from './db/engine';
import {migrate} from './migrations/migrate';
import {lockFile, openSqlite} from './db/sqlite';
import {type Settings, StartupError} from './settings';

export const databaseFileIn = (dataDir: string): string => join(dataDir, 'maintenance.sqlite');
export const photoDirIn = (dataDir: string): string => join(dataDir, 'photos');

/** A failed connection to a name with several addresses has a code and no message. */
export const causeOf = (error: unknown): string => {
  const {message, code} = error as NodeJS.ErrnoException;
  return message || String(code);
};

export function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(photoDirIn(dataDir), {recursive: true, mode: 0o700});
    [dataDir, photoDirIn(dataDir)].forEach(folder => accessSync(folder, constants.W_OK));
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot write to ${dataDir} (${code}). Set DATA_DIR to a folder that you can write to.`,
    );
  }
}

/** Keeps a second server off an embedded database, since neither would hear of the other's changes. */
export function lockDataDir({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): void {
  if (!DATABASE_URL) {
    const lock = lockFile(join(DATA_DIR, 'server.lock'));
    if (!lock) {
      throw new StartupError(
        `Another server is already using ${DATA_DIR}. Stop it first, or set DATABASE_URL to run several.`,
      );
    }
    process.once('exit', () => lock.close());
  }
}

/** A lost database must not pass for a new plant. It is checked unopened, since opening writes. */
export function assertDatabaseIsThere(dataDir: string): void {
  const [file, photos] = [databaseFileIn(dataDir), photoDirIn(dataDir)];
  const size = statSync(file, {throwIfNoEntry: false})?.size;
  const used = existsSync(`${file}-wal`) || (existsSync(photos) && readdirSync(photos).length > 0);
  if (size === 0 || (size === undefined && used)) {
    throw new StartupError(
      `The database ${file} is ${size === 0 ? 'empty' : 'missing, beside other data'}. Restore a backup, or set DATA_DIR to an empty folder for a new plant.`,
    );
  }
}

/** The database that the settings name, with its schema up to date. */
export async function openDatabase(
  {DATABASE_URL, DATA_DIR}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  file = databaseFileIn(DATA_DIR),
): Promise<Engine> {
  if (!DATABASE_URL) {
    assertDatabaseIsThere(DATA_DIR);
  }
  let engine: Engine | undefined;
  try {
    engine = DATABASE_URL
      ? (await import('./db/postgres')).openPostgres(DATABASE_URL)
      : openSqlite(file);
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine?.close();
    throw new StartupError(
      `Cannot open the database ${DATABASE_URL ? 'at DATABASE_URL' : file}: ${causeOf(error)}`,
    );
  }
}
