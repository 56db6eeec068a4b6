import {createHash, randomBytes} from 'node:crypto';
import {type Actor, DAY_MS, DEFAULT_SETTINGS, HOUR_MS, DomainError} from '@mmt/domain';
import {type AccountWrite, type Backend, type OrgFacts, toOrgFacts} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {UnscopedDb} from '@/db/tables';
import {toActor} from '@/db/users';
import {StoredReply} from './idempotency';

const IDLE_MS = 30 * DAY_MS;

export interface Caller extends Actor {
  tokenHash: string;
  org: OrgFacts | null;
  /** The machines whose posters a guest came by. Anyone else sees them all. */
  guestAssetIds?: string[];
}

export const maySeeAsset = ({guestAssetIds}: Caller, assetId: string): boolean =>
  guestAssetIds?.includes(assetId) ?? true;

export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const signedOut = (): DomainError =>
  new DomainError(401, 'signed_out', 'Sign in to continue.');

export const deactivated = (): DomainError =>
  new DomainError(
    403,
    'deactivated',
    'Your account is deactivated. Ask a manager to reactivate it.',
  );

export async function openSession({db, now}: AccountWrite, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({tokenHash: digestOf(token), userId, usedAt: now})
    .execute();
  return token;
}

const holdersOf = prepared((db: UnscopedDb, tokenHash: string, key?: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('organizations', 'organizations.orgId', 'users.orgId')
    .select(['usedAt', 'id', 'role', 'active', 'shared', 'guest'])
    .select(['users.orgId', 'slot', 'timeZone', 'settings'])
    .$if(key !== undefined, query =>
      query
        .leftJoin('answers', join =>
          join.onRef('answers.userId', '=', 'id').on('key', '=', key ?? ''),
        )
        .select(['answers.status', 'answers.body']),
    )
    .where('tokenHash', '=', tokenHash),
);

/**
 * Who holds a token. It is read afresh each time, so a change of role or access applies at once.
 * If they have used the idempotency `key` before, its answer is thrown.
 */
export async function identify(
  {engine: {db}, clock}: Backend,
  tokenHash: string,
  key?: string,
): Promise<Caller> {
  const [row] = await holdersOf(db, tokenHash, key);
  const now = clock();
  const idle = row ? now.getTime() - Date.parse(row.usedAt) : Infinity;
  if (!row || idle > IDLE_MS) {
    throw signedOut();
  }
  if (!row.active) {
    throw deactivated();
  }
  // Noting every use would make each read a durable write.
  if (idle > HOUR_MS) {
    await db
      .updateTable('sessions')
      .set({usedAt: now.toISOString()})
      .where('tokenHash', '=', tokenHash)
      .execute()
      // A full disk must not stop reads, and the next use tries again.
      .catch(() => {});
  }
  if (row.status) {
    throw new StoredReply(row.status, row.body ?? null);
  }
  const {orgId, slot, timeZone, settings} = row;
  const org =
    orgId && slot && timeZone && settings ? toOrgFacts({orgId, slot, timeZone, settings}) : null;
  return {...toActor(row, org?.settings ?? DEFAULT_SETTINGS), tokenHash, org};
}

export async function forgetIdleSessions(db: UnscopedDb, now: Date): Promise<void> {
  const oldest = new Date(now.getTime() - IDLE_MS).toISOString();
  await db.deleteFrom('sessions').where('usedAt', '<', oldest).execute();
}
