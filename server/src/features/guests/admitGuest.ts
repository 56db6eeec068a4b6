import {
  DAY_MS,
  DomainError,
  type GuestSignedIn,
  HOUR_MS,
  isFinal,
  NEW_GUESTS_AN_HOUR,
  redactFor,
  STATUSES,
} from '@mmt/domain';
import type {AccountWrite, OrgWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {toActor} from '@/db/users';
import {enterOrg} from '@/features/accounts/enterOrg';
import {accountById, profileOf} from '@/features/accounts/profiles';
import {spendQuota} from '@/features/accounts/quotas';
import {findAsset} from '@/features/assets/assetRows';
import {namedAs, newUserRow} from '@/features/users/userRows';
import {type Caller, openSession} from '@/http/sessions';
import {guestRefusal, posterRevoked} from './posters';

interface Arrival {
  key: string;
  name?: string;
  /** Whoever the device is signed in as already. */
  holder?: Caller & {token: string};
}

async function addGuest(org: OrgWrite, posterId: string): Promise<Row<'users'>> {
  const quota = {key: `guests ${posterId}`, most: NEW_GUESTS_AN_HOUR, periodMs: HOUR_MS};
  if (!(await spendQuota(org, quota))) {
    const cause = `This poster takes ${quota.most} new guests an hour.`;
    throw guestRefusal(org, 429, 'guest_limit', cause);
  }
  return org.db
    .insertInto('users')
    .values({...newUserRow('A guest'), named: 0, guest: 1})
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Whether a guest comes to this poster for a request of theirs. One that has its own poster is found
 * there, and one that the plant moved to another machine is found at any.
 */
async function isFollowing(
  {db, now}: OrgWrite,
  guest: Row<'users'>,
  assetId: string,
): Promise<boolean> {
  if (!guest.hasHistory) {
    return false;
  }
  const own = await db
    .selectFrom('orders')
    .select(['status', 'statusAt'])
    .where('number', 'in', eb =>
      eb
        .selectFrom('orderPeople')
        .select('orderPeople.number')
        .where('orderPeople.status', 'in', STATUSES)
        .where('userId', '=', guest.id),
    )
    .where('assetId', 'not in', eb =>
      eb
        .selectFrom('posterGuests')
        .innerJoin('posters', 'posters.id', 'posterId')
        .select('posters.assetId')
        .where('userId', '=', guest.id)
        .where('posters.assetId', '!=', assetId),
    )
    .execute();
  // They come back to read why a request was declined, too.
  return own.some(
    ({status, statusAt}) =>
      !isFinal(status) ||
      (status === 'cancelled' && Date.parse(now) - Date.parse(statusAt) < 7 * DAY_MS),
  );
}

/** Lets in whoever has a poster's key. A guest of that plant stays the same guest. */
export async function admitGuest(
  write: AccountWrite,
  {key, name, holder}: Arrival,
): Promise<GuestSignedIn> {
  const poster = await write.db
    .selectFrom('posters')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  if (!poster) {
    const message = 'This link is not valid. Scan the poster again, or tell a supervisor.';
    throw new DomainError(401, 'wrong_link', message);
  }
  const org = await enterOrg(write, poster.orgId);
  if (poster.revokedAt) {
    throw posterRevoked(org);
  }
  const asset = await findAsset(org, poster.assetId);
  if (!asset || asset.status === 'archived') {
    const cause = 'This machine is archived, and takes no new requests.';
    throw guestRefusal(org, 403, 'poster_archived', cause);
  }
  const returning = holder?.guest && holder.org?.orgId === org.orgId ? holder : undefined;
  const guest = await (returning ? accountById(write.db, returning.id) : addGuest(org, poster.id));
  if (name) {
    await org.db.updateTable('users').set(namedAs(name)).where('id', '=', guest.id).execute();
  }
  await org.db
    .insertInto('posterGuests')
    .values({userId: guest.id, posterId: poster.id})
    .onConflict(known => known.doNothing())
    .execute();
  write.signals.push({kind: 'account', userId: guest.id});
  return redactFor(toActor(guest, org.settings), {
    token: returning?.token ?? (await openSession(write, guest)),
    ...(await profileOf(write, guest.id)),
    asset,
    following: await isFollowing(org, guest, asset.id),
  });
}
