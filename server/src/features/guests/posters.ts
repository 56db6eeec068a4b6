import {randomUUID} from 'node:crypto';
import {DomainError, notAllowed, type Poster, posterUrl, requestBar} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {loadAsset} from '@/features/assets/assetRows';
import {newKey} from '@/http/sessions';

/** A refusal for a guest, which says how else to reach the plant. */
export function guestRefusal(
  {settings: {phone}}: Pick<OrgContext, 'settings'>,
  status: number,
  code: string,
  cause: string,
): DomainError {
  const instead = `To report a problem, ${phone ? `ring ${phone}` : 'tell a supervisor'}.`;
  return new DomainError(status, code, `${cause} ${instead}`, phone ? {fields: {phone}} : {});
}

export const posterRevoked = (org: OrgContext): DomainError =>
  guestRefusal(org, 403, 'poster_revoked', 'This poster has been revoked, and no longer works.');

export const toPoster = (
  {assetId, key}: Pick<Row<'posters'>, 'assetId' | 'key'>,
  address: string,
): Poster => ({assetId, key, url: posterUrl(address, assetId, key)});

export const findPoster = (
  {db}: OrgContext,
  assetId: string,
): Promise<Row<'posters'> | undefined> =>
  db
    .selectFrom('posters')
    .selectAll()
    .where('assetId', '=', assetId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();

/** A machine keeps the poster that it has, so that printing again spoils none on the wall. */
export async function makePoster(org: OrgWrite, assetId: string, address: string): Promise<Poster> {
  const barred = requestBar(await loadAsset(org, assetId));
  if (barred) {
    throw notAllowed(barred);
  }
  const poster =
    (await findPoster(org, assetId)) ??
    (await org.db
      .insertInto('posters')
      .values({id: randomUUID(), assetId, key: newKey(), createdAt: org.now})
      .returningAll()
      .executeTakeFirstOrThrow());
  return toPoster(poster, address);
}

export async function revokePoster(org: OrgWrite, assetId: string): Promise<void> {
  await loadAsset(org, assetId);
  const poster = await findPoster(org, assetId);
  if (!poster) {
    return;
  }
  const {db, now, signals} = org;
  await db.updateTable('posters').set({revokedAt: now}).where('id', '=', poster.id).execute();
  const guests = await db
    .selectFrom('posterGuests')
    .select('userId')
    .where('posterId', '=', poster.id)
    .execute();
  guests.forEach(({userId}) => signals.push({kind: 'account', userId}));
}
