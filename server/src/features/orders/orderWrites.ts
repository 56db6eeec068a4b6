import {randomUUID} from 'node:crypto';
import {
  absorbDuplicate,
  ACTIVE_STATUSES,
  type Actor,
  type Amendment,
  amendOrder,
  type ChangeContext,
  followOriginal,
  notFound,
  type Order,
  type RaiseInput,
  raiseOrder,
  taken,
  withdrawAnswer,
} from '@mmt/domain';
import {usersById} from '@/db/users';
import {nextOrderNumber, type OrgContext, type OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {assetByTag, findAsset, loadAsset} from '@/features/assets/assetRows';
import {findPart} from '@/features/parts/catalogue';
import {toUser} from '@/features/users/userRows';
import {findOrder, visibleOrder} from './loadOrder';
import {saveOrder} from './saveOrder';

/** Enough for a change that asks about nothing but its order. */
export const bareContext = (actor: Actor, now: string): ChangeContext => ({
  actor,
  now,
  newId: randomUUID,
  user: () => undefined,
  asset: () => undefined,
  order: () => undefined,
  part: () => undefined,
  assetByTag: () => undefined,
});

const callsOnAsset = prepared((db: OrgDb, assetId: string) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('calledAt', 'is not', null)
    .where('assetId', '=', assetId),
);

/** Anyone can use a poster, so a guest starts no second call on a machine. */
async function withUsers(
  org: OrgContext,
  base: ChangeContext,
  order: {id?: string; assetId: string},
  userIds: string[],
): Promise<ChangeContext> {
  const users = await usersById(org, [base.actor.id, ...userIds]);
  const calls = base.actor.guest ? await callsOnAsset(org.db, order.assetId) : [];
  return {
    ...base,
    quiet: base.quiet || calls.some(({id}) => id !== order.id),
    user(id) {
      const row = users.get(id);
      return row && {...toUser(row), pastRates: JSON.parse(row.pastRates)};
    },
  };
}

/** Loads all that the rules can ask about while they judge this change. */
export async function contextFor(
  org: OrgContext,
  base: ChangeContext,
  order: Order,
  {body}: Amendment,
): Promise<ChangeContext> {
  const context = await withUsers(org, base, order, [
    ...order.assigneeIds,
    ...[...order.events, ...order.activity].map(entry => entry.byUserId),
    ...order.logs.map(log => log.technicianId),
    ...(('assigneeIds' in body && body.assigneeIds) || []),
    ...('technicianId' in body && body.technicianId ? [body.technicianId] : []),
  ]);
  const part = 'partId' in body && body.partId ? await findPart(org, body.partId) : undefined;
  const tagged = 'tag' in body ? await assetByTag(org, body.tag) : undefined;
  const asset = 'assetId' in body && body.assetId ? await findAsset(org, body.assetId) : undefined;
  const named = 'ofId' in body ? await findOrder(org, body.ofId) : undefined;
  const original = named?.duplicateOfId ? await findOrder(org, named.duplicateOfId) : undefined;
  return {
    ...context,
    part: () => part,
    assetByTag: () => tagged,
    asset: () => asset,
    order: id => (id === named?.id ? named : original),
  };
}

const numbersById = prepared((db: OrgDb, id: string) =>
  db.selectFrom('orders').select('number').where('id', '=', id),
);

export async function createOrder(org: OrgWrite, actor: Actor, input: RaiseInput): Promise<Order> {
  const [asset, [twin]] = await Promise.all([
    loadAsset(org, input.assetId),
    input.id ? numbersById(org.db, input.id) : [],
  ]);
  if (twin) {
    throw taken('id', 'A work order with this id already exists.');
  }
  if (input.followsId) {
    await visibleOrder(org, actor, input.followsId);
  }
  const number = await nextOrderNumber(org);
  const context = await withUsers(org, bareContext(actor, org.now), input, []);
  return saveOrder(org, null, raiseOrder(input, asset, number, context), actor.id);
}

export async function changeOrder(
  org: OrgWrite,
  actor: Actor,
  id: string,
  change: Amendment,
): Promise<Order> {
  const before = await findOrder(org, id);
  if (!before) {
    throw notFound('work order');
  }
  const context = await contextFor(org, bareContext(actor, org.now), before, change);
  const after = amendOrder(before, change, context);
  if (after.duplicateOfId && !before.duplicateOfId) {
    // The original goes first, so that the machine is down throughout.
    const original = await visibleOrder(org, actor, after.duplicateOfId);
    const merged = absorbDuplicate(original, before, context, after.statusAt);
    await saveOrder(org, original, merged, actor.id);
    return saveOrder(org, before, followOriginal(after, merged, org.now), actor.id);
  }
  return saveOrder(org, before, after, actor.id);
}

/** A user can no longer work, so what they had answered waits for an answer again. */
export async function withdrawAnswers(org: OrgWrite, actor: Actor, userId: string): Promise<void> {
  const answered = await org.db
    .selectFrom('orders')
    .select('id')
    .where('status', 'in', ACTIVE_STATUSES)
    .where('answeredById', '=', userId)
    .execute();
  for (const {id} of answered) {
    const order = await findOrder(org, id);
    if (order?.assigneeIds.includes(userId)) {
      await saveOrder(org, order, withdrawAnswer(order, bareContext(actor, org.now)), actor.id);
    }
  }
}
