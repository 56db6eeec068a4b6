import {hash} from 'node:crypto';
import {
  assetSchema,
  DomainError,
  idField,
  importSchema,
  orderSchema,
  planSchema,
  redactFor,
} from '@mmt/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {prepared, preparedWrite} from '@/db/prepared';
import type {Row, UnscopedDb} from '@/db/tables';

/** Whose write this is, the key that they gave it, and what it is for. */
export interface IdempotencyKey {
  userId: string;
  key: string;
  /** A digest of the method and the path. */
  target: string;
  /** Where the record that it answers with can be read again. */
  collection?: string;
}

/** These records can be large and change often, so a repeat reads them again. */
const COLLECTIONS = new Map<unknown, string>([
  [orderSchema, '/workorders'],
  [assetSchema, '/assets'],
  [importSchema, '/imports'],
  [planSchema, '/plans'],
]);

const LONGEST_KEPT_RECORD = 700;

type Kept = Pick<Row<'answers'>, 'status' | 'body' | 'location'>;

/** Thrown to end a request with the reply that its key already has. */
export class StoredReply extends Error {
  readonly kept: Kept;

  constructor(kept: Kept) {
    super('Already answered');
    this.kept = kept;
  }

  /** The body, as the caller may see it now. Of a record that they no longer may, it is the id. */
  async bodyFor({
    server,
    headers: {authorization},
    caller,
  }: FastifyRequest): Promise<string | undefined> {
    const {body, location} = this.kept;
    const read = location ? await server.inject({url: location, headers: {authorization}}) : null;
    if (read?.statusCode === 200) {
      return read.body;
    }
    return body ? JSON.stringify(redactFor(caller, JSON.parse(body))) : undefined;
  }
}

const badKey = (status: number, code: string, message: string): DomainError =>
  new DomainError(status, code, message, {fields: {'idempotency-key': message}});

/** The key of a signed-in write, if it has one. */
function idempotencyKeyOf({
  headers,
  method,
  url,
  caller,
  routeOptions,
}: FastifyRequest): IdempotencyKey | null {
  const header = headers['idempotency-key'];
  if (!caller || header === undefined || method === 'GET' || method === 'HEAD') {
    return null;
  }
  const key = idField.safeParse(header).data?.toLowerCase();
  if (!key) {
    throw badKey(400, 'bad_input', 'Idempotency-Key must be a UUID.');
  }
  const [success] = Object.values(routeOptions.schema?.response ?? {});
  const target = hash('sha256', `${method} ${url.split('?')[0]}`, 'base64url').slice(0, 12);
  return {userId: caller.id, key, target, collection: COLLECTIONS.get(success)};
}

/** Call it after the guard, which tells it who is calling. */
export function readIdempotencyKeys(app: FastifyInstance): void {
  app.addHook('onRequest', async request => {
    request.idempotencyKey = idempotencyKeyOf(request);
  });
}

const repliesTo = prepared((db: UnscopedDb, userId: string, key: string) =>
  db
    .selectFrom('answers')
    .select(['status', 'body', 'location', 'target'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

const storeReply = preparedWrite((db: UnscopedDb, row: Row<'answers'>) =>
  db.insertInto('answers').values(row),
);

export async function findStoredReply(
  db: UnscopedDb,
  given: IdempotencyKey | null,
): Promise<StoredReply | null> {
  const [first] = given ? await repliesTo(db, given.userId, given.key) : [];
  if (first?.target && first.target !== given?.target) {
    throw badKey(
      422,
      'key_reused',
      'This Idempotency-Key was used for another call. Send a new one.',
    );
  }
  return first ? new StoredReply(first) : null;
}

/**
 * Runs inside the write's own transaction, so the change and its reply are kept together. `first`
 * is the key's `findStoredReply` in that transaction, where the caller has it already.
 */
export async function replyOnce<T>(
  {db, now, first}: {db: UnscopedDb; now: string; first?: StoredReply | null},
  given: IdempotencyKey | null,
  status: () => number,
  work: () => Promise<T>,
): Promise<T> {
  const stored = first === undefined ? await findStoredReply(db, given) : first;
  if (stored) {
    throw stored;
  }
  const result = await work();
  if (given) {
    const {collection, ...key} = given;
    const {id} = (result ?? {}) as {id?: string};
    const body = result === undefined ? null : JSON.stringify(result);
    const kept =
      collection && id && body && body.length > LONGEST_KEPT_RECORD
        ? {body: JSON.stringify({id}), location: `${collection}/${id}`}
        : {body, location: null};
    await storeReply(db, {...key, ...kept, status: status(), at: now});
  }
  return result;
}
