import {LIMITS, DomainError} from '@mmt/domain';
import {Tinypool} from 'tinypool';
import type {NormalPhoto, PhotoFault, PhotoJob} from './photoWorker';

/** Long enough for the photos of one request to share a process. */
const IDLE_MS = 3000;

export const badPhoto = (status: 400 | 413 | 422, message: string): DomainError =>
  new DomainError(status, status === 413 ? 'too_large' : 'bad_photo', message, {
    fields: {file: message},
  });

const FAULTS: Record<PhotoFault, Parameters<typeof badPhoto>> = {
  heic: [422, 'This is a HEIC photo, which the server cannot read. Send it as JPEG.'],
  notPhoto: [400, 'This file is not a photo. Send a JPEG, PNG or WebP image.'],
  tooLarge: [413, `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`],
  tooCostly: [
    413,
    'This picture is too large for the way it is saved. Send it smaller, or as an ordinary JPEG.',
  ],
  damaged: [400, 'This photo is damaged or cut off. Take or choose it again.'],
};

export interface PhotoProcessor {
  /** An upright JPEG within the size limit, with no metadata, and its thumbnail. */
  normalize(path: string): Promise<NormalPhoto>;
  close(): Promise<void>;
}

/**
 * Photos are decoded in a process of their own. The memory that takes comes back only when a process
 * ends, and a file that crashes the decoder then costs one upload and not the server.
 */
export function startPhotoProcessor(script: URL): PhotoProcessor {
  const pool = new Tinypool({
    filename: script.href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    execArgv: [],
    // glibc otherwise keeps a heap for each of the decoder's threads.
    env: {...(process.env as Record<string, string>), MALLOC_ARENA_MAX: '1'},
  });
  return {
    async normalize(path) {
      const job: PhotoJob = {path, mostPixels: LIMITS.photoPixels, edge: LIMITS.photoEdge};
      const photo: NormalPhoto | PhotoFault = await pool.run(job);
      if (typeof photo === 'string') {
        throw badPhoto(...FAULTS[photo]);
      }
      return photo;
    },
    close: () => pool.destroy(),
  };
}
