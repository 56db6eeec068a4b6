import {DAY_MS, DomainError, notAllowed, type SignInLink, signInUrl, timePlus} from '@mmt/domain';
import type {AccountWrite, OrgWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {loadMember} from '@/features/users/userRows';
import {deactivated, digestOf, newKey} from '@/http/sessions';

const NEXT = 'Ask a manager to show you a new one.';

export async function makeSignInLink(
  org: OrgWrite,
  userId: string,
  address: string,
): Promise<SignInLink> {
  const {email, active, name, epoch} = await loadMember(org, userId);
  if (email !== null) {
    throw notAllowed(`${name} has an e-mail address, and signs in with a code.`);
  }
  if (!active) {
    throw notAllowed(`${name} is deactivated.`);
  }
  const key = newKey();
  const expiresAt = timePlus(org.now, DAY_MS);
  await org.db
    .insertInto('signInLinks')
    .values({keyHash: digestOf(key), userId, epoch, expiresAt})
    .execute();
  return {key, url: signInUrl(address, key), expiresAt};
}

/** Uses a link up, and gives the user that it is for. */
export async function spendSignInLink({db, now}: AccountWrite, key: string): Promise<Row<'users'>> {
  const keyHash = digestOf(key);
  const found = await db
    .selectFrom('signInLinks')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .select(['usedAt', 'expiresAt', 'signInLinks.epoch as linkEpoch'])
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  if (!found) {
    throw new DomainError(401, 'wrong_link', `This sign-in link is not valid. ${NEXT}`);
  }
  const {usedAt, expiresAt, linkEpoch, ...user} = found;
  if (usedAt) {
    throw new DomainError(401, 'link_used', `This sign-in link has already been used. ${NEXT}`);
  }
  if (!user.active) {
    throw deactivated();
  }
  if (expiresAt <= now || linkEpoch !== user.epoch) {
    throw new DomainError(401, 'link_expired', `This sign-in link has expired. ${NEXT}`);
  }
  await db.updateTable('signInLinks').set({usedAt: now}).where('keyHash', '=', keyHash).execute();
  return user;
}
