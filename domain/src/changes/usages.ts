import {LIMITS} from '../limits';
import {unmet} from '../errors';
import type {UsageInput, UsagePatch} from '../orders/inputs';
import type {PartUsage} from '../orders/schemas';
import type {OrderDraft} from './draft';
import {assertEditable, findEntry, replacing, withEntry} from './entries';

function save(
  draft: OrderDraft,
  parts: PartUsage[],
  before: PartUsage | null,
  after: PartUsage | null,
): void {
  const [from = null, to = null] = [before, after].map(
    used =>
      used && {name: used.nameSnapshot, quantity: used.quantity, unitCost: used.unitCostSnapshot},
  );
  draft.set({parts});
  draft.record({kind: 'part', from, to});
}

function editableUsage(draft: OrderDraft, id: string): PartUsage {
  assertEditable(draft);
  const used = findEntry(draft.order.parts, id, 'part');
  assertEditable(draft, used.addedById);
  return used;
}

/** A device sends the name along with the id, so a part that left the catalogue still counts. */
export function addUsage(draft: OrderDraft, input: UsageInput): void {
  const {order, context} = draft;
  assertEditable(draft);
  const found = input.partId ? context.part(input.partId) : undefined;
  const part = found?.deleted ? undefined : found;
  const nameSnapshot = part?.name ?? input.name;
  if (!nameSnapshot) {
    throw unmet('partId', 'This part is not in the catalogue.');
  }
  const used: PartUsage = {
    id: input.id ?? context.newId(),
    workOrderId: order.id,
    partId: part?.id ?? null,
    nameSnapshot,
    unitSnapshot: part?.unit ?? null,
    quantity: input.quantity,
    unitCostSnapshot: input.unitCost ?? part?.unitCost ?? 0,
    addedById: context.actor.id,
    addedAt: draft.at,
  };
  save(draft, withEntry(order.parts, used, LIMITS.partsPerOrder), null, used);
}

export function editUsage(draft: OrderDraft, id: string, patch: UsagePatch): void {
  const used = editableUsage(draft, id);
  const {
    name = used.nameSnapshot,
    quantity = used.quantity,
    unitCost = used.unitCostSnapshot,
  } = patch;
  if (
    name !== used.nameSnapshot ||
    quantity !== used.quantity ||
    unitCost !== used.unitCostSnapshot
  ) {
    const next = {...used, nameSnapshot: name, quantity, unitCostSnapshot: unitCost};
    save(draft, replacing(draft.order.parts, used, next), used, next);
  }
}

export function deleteUsage(draft: OrderDraft, id: string): void {
  const used = editableUsage(draft, id);
  save(draft, replacing(draft.order.parts, used, null), used, null);
}
