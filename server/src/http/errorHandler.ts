import {KEPT_REFUSALS, messagesByField, type Problem, DomainError} from '@mmt/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type * as z from 'zod';
import {type Backend, writeAccounts, writeOrg} from '@/db/orgContext';
import type {UnscopedDb} from '@/db/tables';
import {StoredReply, replyOnce} from './idempotency';

export const BODY_BYTES = 256 * 1024;

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|SQLITE_(BUSY|IOERR)\w*|08\w{3}|57P0\d|53300)$/;
const CONNECTION_LOST = /connection (terminated|error)|timeout exceeded when trying to connect/i;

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

function asRefusal(error: Error & {code?: unknown; statusCode?: number}): DomainError {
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

/** Sends any error as a Problem. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const answer = error instanceof StoredReply ? error : asRefusal(error);
  if (answer.status >= 500) {
    request.log.error({err: error, route: request.routeOptions.url}, 'A request failed');
  }
  const body = answer instanceof StoredReply ? answer.body : JSON.stringify(problemOf(answer));
  void reply
    .code(answer.status)
    .type('application/json; charset=utf-8')
    .send(body ?? undefined);
}

export function registerErrorHandler(app: FastifyInstance, backend: Backend): void {
  /** Makes a refusal its key's answer, unless a twin request has been answered in the meantime. */
  async function keep(
    refusal: DomainError,
    {idempotencyKey, caller}: FastifyRequest,
  ): Promise<void> {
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
    sendError(outcome, request, reply);
    return reply;
  });
  app.setNotFoundHandler(() => {
    throw new DomainError(404, 'not_found', 'There is nothing at this address.');
  });
}
