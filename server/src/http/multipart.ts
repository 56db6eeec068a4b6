import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import type {DomainError} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {badInput} from './errorHandler';

const MALFORMED = 'Send the fields and one file as multipart/form-data.';

/** Streams an upload's one file to `path`, and gives its other fields. */
export async function receiveFile(
  request: FastifyRequest,
  path: string,
  tooLarge: () => DomainError,
): Promise<Record<string, unknown>> {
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
      throw tooLarge();
    }
    // A failed system call is the disk's fault, and anything else the sender's.
    throw syscall ? error : badInput({file: MALFORMED});
  }
  if (!received) {
    throw badInput({file: MALFORMED});
  }
  return fields;
}
