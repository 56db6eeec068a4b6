import {idField, Refusal} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {prepared, preparedWrite} from '../db/prepared';
import type {Row, WholeDb} from '../db/tables';

/** Whose write this is, and the key that they gave it. */
export interface AnswerKey {
  userId: string;
  key: string;
}

/** Thrown to end a request with the answer that its key already has. */
export class Answered extends Error {
  readonly status: number;
  readonly body: string | null;

  constructor(status: number, body: string | null) {
    super('Already answered');
    this.status = status;
    this.body = body;
  }
}

/** The key of a write. A malformed one is given as its refusal, which a stranger does not get. */
export function keyOf(request: FastifyRequest): string | Refusal | undefined {
  const header = request.headers['idempotency-key'];
  if (header === undefined || request.method === 'GET' || request.method === 'HEAD') {
    return undefined;
  }
  const message = 'Idempotency-Key must be a UUID.';
  return (
    idField.safeParse(header).data?.toLowerCase() ??
    new Refusal(400, 'bad_input', message, {fields: {'idempotency-key': message}})
  );
}

const answersTo = prepared((db: WholeDb, {userId, key}: AnswerKey) =>
  db
    .selectFrom('answers')
    .select(['status', 'body'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

const keepAnswer = preparedWrite((db: WholeDb, row: Row<'answers'>) =>
  db.insertInto('answers').values(row),
);

export async function firstAnswer(db: WholeDb, given: AnswerKey | null): Promise<Answered | null> {
  const [first] = given ? await answersTo(db, given) : [];
  return first ? new Answered(first.status, first.body) : null;
}

/**
 * Runs inside the write's own transaction, so the change and its answer are kept together. `first`
 * is the key's `firstAnswer` in that transaction, where the caller has it already.
 */
export async function answerOnce<T>(
  {db, now, first}: {db: WholeDb; now: string; first?: Answered | null},
  given: AnswerKey | null,
  status: () => number,
  work: () => Promise<T>,
): Promise<T> {
  const answered = first === undefined ? await firstAnswer(db, given) : first;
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
