import {idField, Refusal} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {prepared} from '../db/prepared';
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

export function answerKeyOf(request: FastifyRequest, userId: string): AnswerKey | null {
  const header = request.headers['idempotency-key'];
  if (header === undefined || request.method === 'GET' || request.method === 'HEAD') {
    return null;
  }
  const {data: key} = idField.safeParse(header);
  if (!key) {
    const message = 'Idempotency-Key must be a UUID.';
    throw new Refusal(400, 'bad_input', message, {fields: {'idempotency-key': message}});
  }
  return {userId, key: key.toLowerCase()};
}

const answersTo = prepared((db: WholeDb, {userId, key}: AnswerKey) =>
  db
    .selectFrom('answers')
    .select(['status', 'body'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

const keepAnswer = prepared((db: WholeDb, row: Row<'answers'>) =>
  db.insertInto('answers').values(row),
);

export async function replayAnswer(db: WholeDb, given: AnswerKey | null): Promise<void> {
  const [first] = given ? await answersTo(db, given) : [];
  if (first) {
    throw new Answered(first.status, first.body);
  }
}

/** Runs inside the write's own transaction, so the change and its answer are kept together. */
export async function answerOnce<T>(
  {db, now}: {db: WholeDb; now: string},
  given: AnswerKey | null,
  status: () => number,
  work: () => Promise<T>,
): Promise<T> {
  await replayAnswer(db, given);
  const result = await work();
  if (given) {
    const body = result === undefined ? null : JSON.stringify(result);
    await keepAnswer(db, {status: status(), body, at: now, ...given});
  }
  return result;
}
