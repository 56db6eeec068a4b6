import {randomUUID} from 'node:crypto';
import {
  type Actor,
  type Amendment,
  amendOrder,
  type ChangeContext,
  type Order,
  type RaiseInput,
  raiseOrder,
  taken,
} from '@mmt/domain';
import {usersById} from '@/db/users';
import {nextCount, type OrgContext, type OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {assetByTag, loadAsset} from '@/features/assets/assetRows';
import {findPart} from '@/features/parts/catalogue';
import {toUser} from '@/features/users/userRows';
import {visibleOrder} from './loadOrder';
import {saveOrder} from './saveOrder';

/** Enough for a change that asks about no person, part or tag. */
export const bareContext = (actor: Actor, now: string): ChangeContext => ({
  actor,
  now,
  newId: randomUUID,
  person: () => undefined,
  part: () => undefined,
  assetByTag: () => undefined,
});

/** Loads all that the rules can ask about while they judge this change. */
export async function contextFor(
  org: OrgContext,
  base: ChangeContext,
  order: Order,
  change: Amendment,
): Promise<ChangeContext> {
  const {body} = change;
  const people = await usersById(org, [
    base.actor.id,
    ...order.assigneeIds,
    ...[...order.events, ...order.activity].map(entry => entry.byUserId),
    ...order.logs.map(log => log.technicianId),
    ...(('assigneeIds' in body && body.assigneeIds) || []),
  ]);
  const part = 'partId' in body && body.partId ? await findPart(org, body.partId) : undefined;
  const tagged = 'tag' in body ? await assetByTag(org, body.tag) : undefined;
  return {
    ...base,
    person(id) {
      const row = people.get(id);
      return row && toUser(row);
    },
    part: () => part,
    assetByTag: () => tagged,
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
  const number = await nextCount(org, 'lastNumber');
  return saveOrder(
    org,
    null,
    raiseOrder(input, asset, number, bareContext(actor, org.now)),
    actor.id,
  );
}

export async function changeOrder(
  org: OrgWrite,
  actor: Actor,
  id: string,
  change: Amendment,
): Promise<Order> {
  const before = await visibleOrder(org, actor, id);
  const context = await contextFor(org, bareContext(actor, org.now), before, change);
  return saveOrder(org, before, amendOrder(before, change, context), actor.id);
}
