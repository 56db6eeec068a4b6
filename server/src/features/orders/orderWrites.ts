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
import {peopleById} from '../../db/people';
import {nextCount, type Plant, type PlantWrite} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb} from '../../db/tables';
import {assetByTag, loadAsset} from '../assets/assetRows';
import {findPart} from '../parts/catalogue';
import {toMember} from '../people/members';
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
  plant: Plant,
  base: ChangeContext,
  order: Order,
  change: Amendment,
): Promise<ChangeContext> {
  const {body} = change;
  const people = await peopleById(plant, [
    base.actor.id,
    ...order.assigneeIds,
    ...[...order.events, ...order.activity].map(entry => entry.byUserId),
    ...order.logs.map(log => log.technicianId),
    ...(('assigneeIds' in body && body.assigneeIds) || []),
  ]);
  const part = 'partId' in body && body.partId ? await findPart(plant, body.partId) : undefined;
  const tagged = 'tag' in body ? await assetByTag(plant, body.tag) : undefined;
  return {
    ...base,
    person(id) {
      const row = people.get(id);
      return row && toMember(row);
    },
    part: () => part,
    assetByTag: () => tagged,
  };
}

const numbersById = prepared((db: PlantDb, id: string) =>
  db.selectFrom('orders').select('number').where('id', '=', id),
);

export async function createOrder(
  plant: PlantWrite,
  actor: Actor,
  input: RaiseInput,
): Promise<Order> {
  const [asset, [twin]] = await Promise.all([
    loadAsset(plant, input.assetId),
    input.id ? numbersById(plant.db, input.id) : [],
  ]);
  if (twin) {
    throw taken('id', 'A work order with this id already exists.');
  }
  const number = await nextCount(plant, 'lastNumber');
  return saveOrder(
    plant,
    null,
    raiseOrder(input, asset, number, bareContext(actor, plant.now)),
    actor.id,
  );
}

export async function changeOrder(
  plant: PlantWrite,
  actor: Actor,
  id: string,
  change: Amendment,
): Promise<Order> {
  const before = await visibleOrder(plant, actor, id);
  const context = await contextFor(plant, bareContext(actor, plant.now), before, change);
  return saveOrder(plant, before, amendOrder(before, change, context), actor.id);
}
