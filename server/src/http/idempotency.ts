import {idField, DomainError} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {prepared, preparedWrite} from '@/db/prepared';
import type {Row, UnscopedDb} from '@/db/tables';

/** Whose write this is, and the key that they gave it. */
export interface IdempotencyKey {
  userId: string;
  key: string;
}

/** Thrown to end a request with the answer that its key already has. */
export class StoredReply extends Error {
  readonly status: number;
  readonly body: string | null;

  constructor(status: number, body: string | null) {
    super('Already answered');
    this.status = status;
    this.body = body;
  }
}

/** The key of a write. A malformed one is given as its refusal, which a stranger does not get. */
export function keyOf(request: FastifyRequest): string | DomainError | undefined {
  const header = request.headers['idempotency-key'];
  if (header === undefined || request.method === 'GET' || request.method === 'HEAD') {
    return undefined;
  }
  const message = 'Idempotency-Key must be a UUID.';
  return (
    idField.safeParse(header).data?.toLowerCase() ??
    new DomainError(400, 'bad_input', message, {fields: {'idempotency-key': message}})
  );
}

const answersTo = prepared((db: UnscopedDb, {userId, key}: IdempotencyKey) =>
  db
    .selectFrom('answers')
    .select(['status', 'body'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

const keepAnswer = preparedWrite((db: UnscopedDb, row: Row<'answers'>) =>
  db.insertInto('answers').values(row),
);

export async function findStoredReply(
  db: UnscopedDb,
  given: IdempotencyKey | null,
): Promise<StoredReply | null> {
  const [first] = given ? await answersTo(db, given) : [];
  return first ? new StoredReply(first.status, first.body) : null;
}

/**
 * Runs inside the write's own transaction, so the change and its answer are kept together. `first`
 * is the key's `findStoredReply` in that transaction, where the caller has it already.
 */
export async function replyOnce<T>(
  {db, now, first}: {db: UnscopedDb; now: string; first?: StoredReply | null},
  given: IdempotencyKey | null,
  status: () => number,
  work: () => Promise<T>,
): Promise<T> {
  const answered = first === undefined ? await findStoredReply(db, given) : first;
  if (answered) {
    throw answered;
  }
  const result = await work();
  if (given) {
    const body = result === undefined ? null : JSON.stringify(result);
    await keepAnswer(db, {status: status(), body, at: now, ...given});
  }
  return result;
}
