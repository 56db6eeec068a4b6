import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {type DomainError, idField, LIMITS, PHOTO_KINDS, timedInput} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import {parseInput} from '@/http/errorHandler';
import {receiveFile} from '@/http/multipart';
import {badPhoto} from './normalize';

export const UPLOAD_LIMITS = {fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1000};

export const uploadFields = timedInput.extend({
  id: idField.optional().describe('An announced photo'),
  kind: z.enum(PHOTO_KINDS, 'Say whether this is an issue or an after photo.'),
});
export type UploadFields = z.infer<typeof uploadFields>;

const tooLarge = (): DomainError =>
  badPhoto(413, `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);

/** Hands `work` an upload's fields and the path of its file, which is gone afterwards. */
export async function withUpload<T>(
  request: FastifyRequest,
  work: (fields: UploadFields & {id: string}, path: string) => Promise<T>,
): Promise<T> {
  const path = join(tmpdir(), `machine-maintenance-${randomUUID()}`);
  try {
    const {id = randomUUID(), ...fields} = parseInput(
      uploadFields,
      await receiveFile(request, path, tooLarge),
    );
    return await work({id, ...fields}, path);
  } finally {
    await rm(path, {force: true});
  }
}
