import {KEPT_REFUSALS, messagesByField, type Problem, DomainError} from '@mmt/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type * as z from 'zod';
import {type Backend, writeAccounts, writeOrg} from '@/db/orgContext';
import type {UnscopedDb} from '@/db/tables';
import {findStoredReply, replyOnce, StoredReply} from './idempotency';

export const BODY_BYTES = 256 * 1024;

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|SQLITE_(BUSY|IOERR)\w*|08\w{3}|57P0\d|53300)$/;
const CONNECTION_LOST = /connection (terminated|error)|timeout exceeded when trying to connect/i;

const DAMAGED = /^(SQLITE_(CORRUPT\w*|NOTADB)|XX00[12]|42P01)$/;

export const isDamage = ({code, message}: Error & {code?: unknown}): boolean =>
  DAMAGED.test(String(code)) || (code === 'SQLITE_ERROR' && message.startsWith('no such table'));

export function badInput(fields: Record<string, string>): DomainError {
  const causes = Object.entries(fields).map(([field, message]) =>
    field && !message.endsWith('.') ? `${field}: ${message}.` : message,
  );
  return new DomainError(400, 'bad_input', [...new Set(causes)].join(' ').slice(0, 1000), {fields});
}

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw badInput(messagesByField(result.error));
  }
  return result.data;
}

function toDomainError(error: Error & {code?: unknown; statusCode?: number}): DomainError {
  const {statusCode = 500} = error;
  const code = String(error.code);
  if (error instanceof DomainError) {
    return error;
  }
  if (statusCode === 413) {
    return new DomainError(413, 'too_large', `A request can be at most ${BODY_BYTES / 1024} kB.`);
  }
  if (statusCode >= 400 && statusCode < 500) {
    return badInput({'': error.message});
  }
  if (DISK_FULL.test(code)) {
    return new DomainError(507, 'disk_full', "The server's disk is full, so nothing was saved.");
  }
  if (isDamage(error)) {
    return new DomainError(
      503,
      'damaged',
      "The server's database is damaged. Restore it from a backup.",
    );
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(error.message)) {
    return new DomainError(
      503,
      'unavailable',
      'The server cannot reach its database. Try again soon.',
    );
  }
  return new DomainError(500, 'server_error', 'Something went wrong on the server.');
}

const problemOf = ({code, message, reason, fields}: DomainError): Problem => ({
  code,
  message,
  reason,
  fields,
});

const sendJson = (reply: FastifyReply, status: number, body?: string): FastifyReply =>
  reply.code(status).type('application/json; charset=utf-8').send(body);

/** Sends any error as a Problem. */
export function sendError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const answer = toDomainError(error);
  if (answer.status >= 500) {
    request.log.error({err: error, route: request.routeOptions.url}, 'A request failed');
  }
  return sendJson(reply, answer.status, JSON.stringify(problemOf(answer)));
}

export function registerErrorHandler(app: FastifyInstance, backend: Backend): void {
  /** Makes a refusal its key's reply. Where the key has one already, that is thrown. */
  async function keep(
    refusal: DomainError,
    {idempotencyKey, caller}: FastifyRequest,
  ): Promise<void> {
    const first = await findStoredReply(backend.engine.db, idempotencyKey);
    if (first) {
      throw first;
    }
    if (!idempotencyKey || !KEPT_REFUSALS.includes(refusal.status)) {
      return;
    }
    const store = (db: UnscopedDb, now: string): Promise<Problem> =>
      replyOnce(
        {db, now},
        idempotencyKey,
        () => refusal.status,
        async () => problemOf(refusal),
      );
    await (caller.org
      ? writeOrg(backend, caller.org.orgId, ({now}, db) => store(db, now))
      : writeAccounts(backend, ({db, now}) => store(db, now)));
  }

  app.setErrorHandler(async (error: Error, request, reply) => {
    const outcome =
      error instanceof DomainError
        ? await keep(error, request).then(
            () => error,
            (thrown: Error) => thrown,
          )
        : error;
    return outcome instanceof StoredReply
      ? sendJson(reply, outcome.kept.status, await outcome.bodyFor(request))
      : sendError(outcome, request, reply);
  });
  app.setNotFoundHandler(() => {
    throw new DomainError(404, 'not_found', 'There is nothing at this address.');
  });
}
