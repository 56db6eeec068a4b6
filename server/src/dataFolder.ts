import {accessSync, constants, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Engine} from './db/engine';
import {migrate} from './migrations/migrate';
import {openPostgres} from './db/postgres';
import {openSqlite} from './db/sqlite';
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

/** The database that the settings name, with its schema up to date. */
export async function openDatabase(
  {DATABASE_URL, DATA_DIR}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  file = databaseFileIn(DATA_DIR),
): Promise<Engine> {
  let engine: Engine | undefined;
  try {
    engine = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(file);
    await migrate(engine);
    return engine;
  } catch (error) {
    await engine?.close();
    throw new StartupError(
      `Cannot open the database ${DATABASE_URL ? 'at DATABASE_URL' : file}: ${causeOf(error)}`,
    );
  }
}
