import {createReadStream, createWriteStream, existsSync, readdirSync} from 'node:fs';
import {mkdir, mkdtemp, rename, rm, rmdir} from 'node:fs/promises';
import {devNull} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGunzip} from 'node:zlib';
import {extract} from 'tar';
import {databaseFileIn, openDatabase, photoDirIn, prepareDataDir} from '@/dataFolder';
import {resetAfterRestore} from './resetAfterRestore';
import {flushFile, flushFolder} from '@/flush';
import {StartupError} from '@/settings';

async function unpack(file: string, folder: string): Promise<void> {
  const damaged = new StartupError(`${file} is not a backup, or is damaged. Nothing was restored.`);
  await mkdir(photoDirIn(folder), {mode: 0o700});
  try {
    // The checksum at the end proves every byte before any is unpacked.
    await pipeline(createReadStream(file), createGunzip(), createWriteStream(devNull));
    extract({
      file,
      cwd: folder,
      sync: true,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged;
  }
  if (!existsSync(databaseFileIn(folder))) {
    throw damaged;
  }
}

async function flushTree(folder: string): Promise<void> {
  for (const entry of readdirSync(folder, {withFileTypes: true})) {
    await (entry.isDirectory() ? flushTree : flushFile)(join(folder, entry.name));
  }
  await flushFolder(folder);
}

/** Fills a data folder that holds no data. The database appears last, and only if all is whole. */
export async function restoreBackup(dataDir: string, file: string): Promise<void> {
  const [database, photos] = [databaseFileIn(dataDir), photoDirIn(dataDir)];
  prepareDataDir(dataDir);
  if ([database, `${database}-wal`].some(existsSync) || readdirSync(photos).length > 0) {
    throw new StartupError(
      `${dataDir} already holds data, which a restore never overwrites. Set DATA_DIR to an empty folder.`,
    );
  }
  const workDir = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    await unpack(file, workDir);
    // Opening it refuses a backup from a newer release.
    const engine = await openDatabase({DATA_DIR: workDir});
    await resetAfterRestore(engine).finally(engine.close);
    await flushTree(workDir);
    await rmdir(photos);
    await rename(photoDirIn(workDir), photos);
    await rename(databaseFileIn(workDir), database);
    await flushFolder(dataDir);
  } finally {
    await rm(workDir, {recursive: true, force: true});
  }
}
