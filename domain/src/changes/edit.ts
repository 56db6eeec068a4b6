import {forbidden, notAllowed, notFound} from '../errors';
import {defaultPriority} from '../lifecycle';
import type {OrderPatch} from '../orders/inputs';
import {
  mayEditOrder,
  mayEditRequest,
  mayMove,
  mayReassign,
  maySetMachineDown,
} from '../permissions';
import {isFinal} from '../vocabulary';
import type {OrderDraft} from './draft';
import {raisePriority, replan} from './planning';
import {placedOn} from './raise';

const anyGiven = (...values: unknown[]): boolean => values.some(value => value !== undefined);

export function setMachineDown(draft: OrderDraft, machineDown: boolean): void {
  if (machineDown !== draft.order.machineDown) {
    draft.set({machineDown});
    draft.record({kind: 'machineDown', to: machineDown});
  }
}

function switchMachine(draft: OrderDraft, down: boolean): void {
  const {order, context} = draft;
  draft.assertActive(
    maySetMachineDown(order, context.actor, down || !order.machineDown),
    down
      ? 'Only the requester, an assignee or a manager can say that the machine is down.'
      : 'By now only an assignee or a manager can say that the machine runs.',
  );
  if (!down) {
    draft.assertSeenStop();
  }
  draft.comeAfter(draft.last('machineDown')?.at);
  setMachineDown(draft, down);
  if (down && !order.machineDown && !draft.order.prioritySet) {
    raisePriority(draft, defaultPriority(true));
  }
}

function move(draft: OrderDraft, assetId: string): void {
  const {order, context} = draft;
  if (isFinal(order.status)) {
    throw draft.overtaken();
  }
  if (order.source === 'preventive') {
    throw notAllowed("A preventive order stays on its plan's machine.");
  }
  if (!mayMove(order, context.actor)) {
    throw forbidden('Ask a manager to move this order to another machine.');
  }
  draft.assertSeen(draft.last('moved'), `moved it to ${order.asset.name}`);
  const asset = context.asset(assetId);
  if (!asset) {
    throw notFound('asset');
  }
  draft.set({
    ...placedOn(asset),
    assetVerifiedAt: null,
    assetVerifiedById: null,
    assetVerifiedMethod: null,
    assetVerifiedReason: null,
  });
  draft.record({kind: 'moved', from: order.asset, to: draft.order.asset});
}

function reword(draft: OrderDraft, {title, description, category}: OrderPatch): void {
  const {order, context} = draft;
  draft.assertActive(
    mayEditRequest(order, context.actor),
    'Only the requester or a manager can edit this order.',
  );
  if (title !== undefined && title !== order.title) {
    draft.set({title});
    draft.record({kind: 'title', from: order.title, to: title});
  }
  if (description !== undefined && description !== order.description) {
    draft.set({description});
    draft.record({kind: 'description'});
  }
  if (category !== undefined && category !== order.category) {
    draft.set({category});
    draft.record({kind: 'category', to: category});
  }
}

/** Only the fields in the patch change, so the last writer wins only those. */
export function editOrder(draft: OrderDraft, patch: OrderPatch): void {
  const {order, context} = draft;
  if (patch.assetId && patch.assetId !== order.assetId) {
    move(draft, patch.assetId);
  } else {
    draft.assertActive(mayEditOrder(order, context.actor), 'Take this order before you change it.');
  }
  if (anyGiven(patch.title, patch.description, patch.category)) {
    reword(draft, patch);
  }
  if (anyGiven(patch.assigneeIds, patch.priority, patch.dueAt)) {
    draft.assertActive(
      mayReassign(order, context.actor),
      'Only a manager can change the assignees, priority or due date.',
    );
    replan(draft, patch);
  }
  if (patch.machineDown !== undefined) {
    switchMachine(draft, patch.machineDown);
  }
}
