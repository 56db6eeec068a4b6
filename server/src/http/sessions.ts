import {createHash, randomBytes} from 'node:crypto';
import {type Actor, DAY_MS, DEFAULT_SETTINGS, HOUR_MS, DomainError} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {type AccountWrite, type Backend, type OrgFacts, toOrgFacts} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {Row, UnscopedDb} from '@/db/tables';
import {invitesFor, toActor} from '@/db/users';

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

/** The key of a link: 128 random bits, which keep its QR code coarse enough to scan from afar. */
export const newKey = (): string => randomBytes(16).toString('base64url');

export const bearerOf = ({headers}: Pick<FastifyRequest, 'headers'>): string | undefined =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export async function openSession(
  {db, now}: AccountWrite,
  {id, epoch}: Pick<Row<'users'>, 'id' | 'epoch'>,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({tokenHash: digestOf(token), userId: id, epoch, usedAt: now})
    .execute();
  return token;
}

const postersOf = prepared((db: UnscopedDb, orgId: string, userId: string) =>
  db
    .selectFrom('posterGuests')
    .innerJoin('posters', join =>
      join.onRef('posters.orgId', '=', 'posterGuests.orgId').onRef('id', '=', 'posterId'),
    )
    .select('assetId')
    .where('posterGuests.orgId', '=', orgId)
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null),
);

const holdersOf = prepared((db: UnscopedDb, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('organizations', 'organizations.orgId', 'users.orgId')
    .select(['usedAt', 'id', 'role', 'active', 'shared', 'guest'])
    .select(['users.epoch', 'sessions.epoch as sessionEpoch', 'email'])
    .select(['users.orgId', 'slot', 'timeZone', 'settings'])
    .where('tokenHash', '=', tokenHash),
);

/** Who holds a token. It is read afresh each time, so a change of role or access applies at once. */
export async function identify({engine: {db}, clock}: Backend, tokenHash: string): Promise<Caller> {
  const [row] = await holdersOf(db, tokenHash);
  const now = clock();
  const idle = row ? now.getTime() - Date.parse(row.usedAt) : Infinity;
  if (!row || idle > IDLE_MS) {
    throw signedOut();
  }
  const ended = row.sessionEpoch !== row.epoch;
  // Someone deactivated can sign in anew to accept another plant's invite, and to do nothing else.
  if (!row.active && (ended || (await invitesFor(db, row.email)).length === 0)) {
    throw deactivated();
  }
  if (ended) {
    throw signedOut();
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
  const {orgId, slot, timeZone, settings} = row;
  const org =
    row.active && orgId && slot && timeZone && settings
      ? toOrgFacts({orgId, slot, timeZone, settings})
      : null;
  const posters = row.guest && org ? await postersOf(db, org.orgId, row.id) : undefined;
  const guestAssetIds = posters?.map(poster => poster.assetId);
  return {...toActor(row, org?.settings ?? DEFAULT_SETTINGS), tokenHash, org, guestAssetIds};
}

export async function forgetIdleSessions(db: UnscopedDb, now: Date): Promise<void> {
  const oldest = new Date(now.getTime() - IDLE_MS).toISOString();
  await db.deleteFrom('sessions').where('usedAt', '<', oldest).execute();
}
