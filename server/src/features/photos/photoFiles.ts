import {randomUUID} from 'node:crypto';
import {mkdir, open, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {NormalPhoto} from './normalize';

export type PhotoSize = 'full' | 'thumb';

export const photoPath = (root: string, storageKey: string, size: PhotoSize): string =>
  join(root, size === 'thumb' ? storageKey.replace(/\.jpg$/, '.thumb.jpg') : storageKey);

async function flush(path: string, bytes?: Buffer): Promise<void> {
  const file = await open(path, bytes ? 'wx' : 'r');
  try {
    if (bytes) {
      await file.writeFile(bytes);
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

export async function removePhoto(root: string, storageKey: string): Promise<void> {
  await rm(photoPath(root, storageKey, 'full'), {force: true});
  await rm(photoPath(root, storageKey, 'thumb'), {force: true});
}

/** Resolves with the new storage key once both files, and their names, would survive a power cut. */
export async function storePhoto(root: string, orgId: string, photo: NormalPhoto): Promise<string> {
  const name = randomUUID();
  const storageKey = `${orgId}/${name.slice(0, 2)}/${name}.jpg`;
  const folder = dirname(join(root, storageKey));
  try {
    await mkdir(folder, {recursive: true});
    await flush(photoPath(root, storageKey, 'full'), photo.full);
    await flush(photoPath(root, storageKey, 'thumb'), photo.thumb);
    // Windows cannot open a folder, and journals its entries anyway.
    for (const path of process.platform === 'win32' ? [] : [folder, dirname(folder), root]) {
      await flush(path);
    }
  } catch (error) {
    await removePhoto(root, storageKey);
    throw error;
  }
  return storageKey;
}
