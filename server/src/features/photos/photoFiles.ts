import {randomUUID} from 'node:crypto';
import {mkdir, rm} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {flushFile, flushFolder} from '@/flush';
import type {NormalPhoto} from './photoWorker';

export type PhotoSize = 'full' | 'thumb';

export const photoPath = (root: string, storageKey: string, size: PhotoSize): string =>
  join(root, size === 'thumb' ? storageKey.replace(/\.jpg$/, '.thumb.jpg') : storageKey);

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
    await flushFile(photoPath(root, storageKey, 'full'), photo.full);
    await flushFile(photoPath(root, storageKey, 'thumb'), photo.thumb);
    for (const path of [folder, dirname(folder), root]) {
      await flushFolder(path);
    }
  } catch (error) {
    await removePhoto(root, storageKey);
    throw error;
  }
  return storageKey;
}
