import {nameWithTag} from '../assets/names';
import {forbidden, notAllowed, notFound, unmet} from '../errors';
import {mayDo} from '../lifecycle';
import {LIMITS} from '../limits';
import type {DuplicateInput} from '../orders/inputs';
import {progressOf} from '../orders/progress';
import type {Duplicate, Order} from '../orders/schemas';
import type {Actor, OrderAccess} from '../permissions';
import {isActive, STATUS_NAMES} from '../vocabulary';
import type {ChangeContext} from './change';
import {OrderDraft} from './draft';
import {setMachineDown} from './edit';
import {raisePriority} from './planning';
import {assertAllowed} from './status';

export const mayMarkDuplicate = (order: OrderAccess, actor: Actor): boolean =>
  actor.role === 'manager' && order.source === 'request' && mayDo(order, actor, 'cancel');

/** Cancels a request in favour of another order. `absorbDuplicate` is that order's side of it. */
export function markDuplicate(draft: OrderDraft, {ofId}: DuplicateInput): void {
  const {order, context} = draft;
  if (context.actor.role !== 'manager') {
    throw forbidden('Only a manager can mark a duplicate.');
  }
  assertAllowed(draft, 'cancel');
  if (!mayMarkDuplicate(order, context.actor)) {
    throw notAllowed('Only a request can be a duplicate.');
  }
  const named = context.order(ofId);
  if (ofId === order.id || named?.duplicateOfId === order.id) {
    throw unmet('ofId', 'An order cannot be a duplicate of itself, or of its own duplicate.');
  }
  const original = named?.duplicateOfId ? context.order(named.duplicateOfId) : named;
  if (!original) {
    throw notFound('other order');
  }
  if (!isActive(original.status)) {
    throw notAllowed(
      `#${original.number} is already ${STATUS_NAMES[original.status].toLowerCase()}.`,
    );
  }
  if (original.assetId !== order.assetId) {
    throw unmet(
      'ofId',
      `#${original.number} is on another machine: ${nameWithTag(original.asset)}.`,
    );
  }
  if (original.duplicateCount + order.duplicateCount >= LIMITS.duplicatesPerOrder) {
    throw unmet('ofId', `An order takes at most ${LIMITS.duplicatesPerOrder} duplicates.`);
  }
  draft.moveTo('cancelled', 'This problem has been reported already.');
  draft.set({
    duplicateOfId: original.id,
    duplicateOf: progressOf(original),
    duplicates: [],
    duplicateCount: 0,
  });
}

const reportOf = (order: Order): Duplicate => ({
  id: order.id,
  number: order.number,
  title: order.title,
  description: order.description,
  requesterId: order.requesterId,
  reporterName: order.reporterName,
  createdAt: order.createdAt,
  photoIds: order.attachments.filter(photo => photo.uploadState !== 'failed').map(({id}) => id),
});

/** `original` with the report, the duplicates and the urgency that `duplicate` had until `at`. */
export function absorbDuplicate(
  original: Order,
  duplicate: Order,
  context: ChangeContext,
  at: string,
): Order {
  const draft = new OrderDraft(original, context);
  // At the very time of the Cancel, so that the machine's stop is unbroken.
  draft.at = at;
  const duplicates = [...original.duplicates, reportOf(duplicate), ...duplicate.duplicates];
  draft.set({duplicates, duplicateCount: duplicates.length});
  draft.record({kind: 'duplicateAdded', number: duplicate.number});
  setMachineDown(draft, original.machineDown || duplicate.machineDown);
  raisePriority(draft, duplicate.priority);
  return draft.finish();
}

/** A duplicate shows how far its original has got, and goes where that is moved. */
export function followOriginal(duplicate: Order, original: Order, now: string): Order {
  const {id: duplicateOfId, assetId, asset} = original;
  const duplicateOf = progressOf(original);
  const same =
    duplicate.duplicateOfId === duplicateOfId &&
    duplicate.assetId === assetId &&
    duplicate.duplicateOf?.stage === duplicateOf.stage;
  return same
    ? duplicate
    : {
        ...duplicate,
        duplicateOfId,
        duplicateOf,
        assetId,
        asset,
        version: duplicate.version + 1,
        updatedAt: now,
      };
}
