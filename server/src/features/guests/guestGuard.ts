import {GUEST_LIMITS, HOUR_MS, notFound, type Order, unmet} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {findUser} from '@/db/users';
import {spendQuota} from '@/features/accounts/quotas';
import {namedAs} from '@/features/users/userRows';
import {guestRefusal, posterRevoked} from './posters';

const uploads = (order: Order): number =>
  order.attachments.filter(photo => photo.uploadState === 'uploaded').length;

function kindOf(before: Order | null, after: Order): keyof typeof GUEST_LIMITS {
  if (!before) {
    return 'requests';
  }
  return uploads(after) > uploads(before) ? 'photos' : 'changes';
}

/** The poster through which a guest acts on their order, unless it has been revoked. */
async function posterBehind(
  {db}: OrgWrite,
  {requesterId, assetId}: Order,
  isNew: boolean,
): Promise<string | undefined> {
  const held = await db
    .selectFrom('posterGuests')
    .innerJoin('posters', 'posters.id', 'posterId')
    .select(['id', 'assetId', 'revokedAt'])
    .where('userId', '=', requesterId)
    .execute();
  const here = held.filter(poster => poster.assetId === assetId);
  if (isNew && here.length === 0) {
    throw notFound('asset');
  }
  // The plant may have moved the request to a machine whose poster the guest never saw.
  return (here.length > 0 ? here : held).find(poster => !poster.revokedAt)?.id;
}

async function keepName(org: OrgWrite, {requesterId: id, reporterName}: Order): Promise<void> {
  const guest = await findUser(org, id);
  if (reporterName && reporterName !== guest?.name) {
    await org.db.updateTable('users').set(namedAs(reporterName)).where('id', '=', id).execute();
    org.signals.push({kind: 'account', userId: id});
  } else if (!guest?.named) {
    throw unmet('reporterName', 'Give your name, so that maintenance knows whom to ask.');
  }
}

/** Holds a guest's change of an order to their posters and limits. It passes anyone else's. */
export async function guardGuest(
  org: OrgWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<void> {
  if (!after.fromGuest || actorId !== after.requesterId) {
    return;
  }
  const posterId = await posterBehind(org, after, !before);
  if (!posterId && (!before || after.reopens > before.reopens)) {
    throw posterRevoked(org);
  }
  const kind = kindOf(before, after);
  const fits = (id: string, most: number): Promise<boolean> =>
    spendQuota(org, {key: `${kind} ${id}`, most, periodMs: HOUR_MS});
  const {guest, poster} = GUEST_LIMITS[kind];
  if (!(await fits(actorId, guest))) {
    throw guestRefusal(org, 429, 'guest_limit', `A guest can send ${guest} ${kind} an hour.`);
  }
  if (posterId && !(await fits(posterId, poster))) {
    throw guestRefusal(org, 429, 'guest_limit', `This poster takes ${poster} ${kind} an hour.`);
  }
  if (!before) {
    await keepName(org, after);
  }
}
