import {readFile} from 'node:fs/promises';
import {DAY_MS, DomainError, type PhotoInput} from '@mmt/domain';
import {Cron} from 'croner';
import type {FastifyReply} from 'fastify';
import type {Backend} from '@/db/orgContext';
import {StoredReply} from '@/http/idempotency';
import type {Api} from '@/http/schemas';
import {startPhotoProcessor} from './normalize';
import {photoPath, type PhotoSize, removePhoto, storePhoto} from './photoFiles';

type Stored = NonNullable<PhotoInput['stored']>;

export interface PhotoStore {
  /** Puts an upload on disk and has `commit` record it. Its files go again if that did not take them. */
  add<T extends {storageKey: string | null}>(
    orgId: string,
    upload: string,
    commit: (stored: Stored) => Promise<T>,
  ): Promise<T>;
  send(reply: FastifyReply, storageKey: string, size: PhotoSize): Promise<FastifyReply>;
}

/** A removed photo's files stay for a day, since a backup under way may still be copying them. */
export async function deleteRemovedPhotos(
  {engine: {db}, clock}: Pick<Backend, 'engine' | 'clock'>,
  root: string,
): Promise<void> {
  const dayAgo = new Date(clock().getTime() - DAY_MS).toISOString();
  for (const {storageKey} of await db
    .selectFrom('removedPhotos')
    .select('storageKey')
    .where('at', '<', dayAgo)
    .execute()) {
    await removePhoto(root, storageKey);
  }
  await db.deleteFrom('removedPhotos').where('at', '<', dayAgo).execute();
}

export function openPhotoStore(app: Api, backend: Backend, root: string, script: URL): PhotoStore {
  const processor = startPhotoProcessor(script);
  const sweeping = new Cron(
    '@hourly',
    {protect: true, catch: err => app.log.error({err}, 'Removed photos could not be deleted')},
    () => deleteRemovedPhotos(backend, root),
  );
  app.addHook('onClose', async () => {
    sweeping.stop();
    await processor.close();
  });

  return {
    async add(orgId, upload, commit) {
      const photo = await processor.normalize(upload);
      const storageKey = await storePhoto(root, orgId, photo);
      const kept = await commit({storageKey, width: photo.width, height: photo.height}).catch(
        async error => {
          // After any other failure the commit may have gone through, so the files stay.
          if (error instanceof DomainError || error instanceof StoredReply) {
            await removePhoto(root, storageKey);
          }
          throw error;
        },
      );
      if (kept.storageKey !== storageKey) {
        await removePhoto(root, storageKey);
      }
      return kept;
    },

    async send(reply, storageKey, size) {
      const bytes = await readFile(photoPath(root, storageKey, size)).catch(error => {
        if (error.code !== 'ENOENT') {
          throw error;
        }
        reply.log.error({storageKey}, "A photo's file is missing");
        throw new DomainError(
          404,
          'photo_missing',
          "This photo's file is missing on the server. A backup may still have it.",
        );
      });
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(bytes);
    },
  };
}
