import {existsSync} from 'node:fs';
import {mkdtemp, rename, rm} from 'node:fs/promises';
import {dirname, join, relative, sep} from 'node:path';
import {sql} from 'kysely';
import {create} from 'tar';
import {assertDatabaseIsThere, databaseFileIn, photoDirIn} from '@/dataFolder';
import {openSqlite} from '@/db/sqlite';
import type {UnscopedDb} from '@/db/tables';
import {photoPath} from '@/features/photos/photoFiles';
import {flushFile, flushFolder} from '@/flush';
import {StartupError} from '@/settings';

/** A database that has not been upgraded yet lacks some of the tables. */
async function photoKeysIn(db: UnscopedDb): Promise<string[]> {
  const keys = new Set<string>();
  for (const {name} of await db.introspection.getTables()) {
    if (name === 'attachments' || name === 'lateEntryPhotos') {
      const rows = await db.selectFrom(name).select('storageKey').execute();
      rows.forEach(({storageKey}) => storageKey && keys.add(storageKey));
    }
  }
  return [...keys];
}

/** One moment of the database, taken while the server goes on writing. Gives its photos' keys. */
async function takeSnapshot(databaseFile: string, snapshot: string): Promise<string[]> {
  const live = openSqlite(databaseFile);
  await sql`vacuum into ${snapshot}`.execute(live.db).finally(() => live.close());
  const copy = openSqlite(snapshot, {readonly: true});
  return photoKeysIn(copy.db).finally(copy.close);
}

/**
 * Writes a gzipped tar file laid out as the data folder is, and gives the photo files that it could
 * not find. A photo is on disk before its row and for a day after it, so the two agree.
 */
export async function writeBackup(dataDir: string, file: string): Promise<{missing: string[]}> {
  if (!existsSync(databaseFileIn(dataDir))) {
    throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR to the server's.`);
  }
  assertDatabaseIsThere(dataDir);
  if (existsSync(file)) {
    throw new StartupError(`${file} already exists. Choose another name.`);
  }
  // The work happens beside the result, so it cannot fill the server's own disk.
  const workDir = await mkdtemp(`${file}.partial-`);
  try {
    const snapshot = databaseFileIn(workDir);
    const keys = await takeSnapshot(databaseFileIn(dataDir), snapshot);
    const photos = keys.flatMap(key =>
      (['full', 'thumb'] as const).map(size => photoPath(photoDirIn(dataDir), key, size)),
    );
    const missing = new Set(photos.filter(path => !existsSync(path)));
    const archive = join(workDir, 'archive');
    await create(
      {
        file: archive,
        mode: 0o600,
        gzip: {level: 1},
        strict: true,
        follow: true,
        preservePaths: true,
        onWriteEntry(entry) {
          const home = relative(entry.path, snapshot) === '' ? workDir : dataDir;
          entry.path = relative(home, entry.path).replaceAll(sep, '/');
        },
      },
      [snapshot, ...photos.filter(path => !missing.has(path))],
    );
    await flushFile(archive);
    await rename(archive, file);
    await flushFolder(dirname(file));
    return {missing: [...missing]};
  } finally {
    await rm(workDir, {recursive: true, force: true});
  }
}
