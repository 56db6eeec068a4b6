import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {idField, LIMITS, PHOTO_KINDS, timedInput} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import {badInput, parseInput} from '@/http/errorHandler';
import {badPhoto} from './normalize';

export const UPLOAD_LIMITS = {fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1000};

export const uploadFields = timedInput.extend({
  id: idField.optional().describe('An announced photo'),
  kind: z.enum(PHOTO_KINDS, 'Say whether this is an issue or an after photo.'),
});
export type UploadFields = z.infer<typeof uploadFields>;

const MALFORMED = 'Send the fields and one file as multipart/form-data.';

/** Streams the upload's file to `path`, and gives its checked fields. */
async function receiveUpload(request: FastifyRequest, path: string): Promise<UploadFields> {
  const fields: Record<string, unknown> = {};
  let received = false;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        await pipeline(part.file, createWriteStream(path, {mode: 0o600}));
        received = true;
      } else {
        fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    // The rest is read and dropped, or the sender would never get to see the answer.
    request.raw.unpipe().resume();
    const {code, syscall} = error as NodeJS.ErrnoException;
    if (code === 'FST_REQ_FILE_TOO_LARGE') {
      throw badPhoto(413, `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);
    }
    // A failed system call is the disk's fault, and anything else the sender's.
    throw syscall ? error : badInput({file: MALFORMED});
  }
  if (!received) {
    throw badInput({file: MALFORMED});
  }
  return parseInput(uploadFields, fields);
}

/** Hands `work` an upload's fields and the path of its file, which is gone afterwards. */
export async function withUpload<T>(
  request: FastifyRequest,
  work: (fields: UploadFields & {id: string}, path: string) => Promise<T>,
): Promise<T> {
  const path = join(tmpdir(), `machine-maintenance-${randomUUID()}`);
  try {
    const {id = randomUUID(), ...fields} = await receiveUpload(request, path);
    return await work({id, ...fields}, path);
  } finally {
    await rm(path, {force: true});
  }
}
