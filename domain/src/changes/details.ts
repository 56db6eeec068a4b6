import {LIMITS} from '../limits';
import {mayAttend, mayComment, mayEditRequest, mayReassign} from '../permissions';
import {forbidden, notFound, DomainError, taken, unmet} from '../errors';
import type {CommentInput, OrderPatch, TickInput, VerifyInput} from '../orders/inputs';
import {mismatchMessage} from '../assets/tags';
import {isActive} from '../vocabulary';
import type {OrderDraft} from './draft';
import {assertKnownAssignees, replan} from './planning';

function demand(draft: OrderDraft, permitted: boolean, otherwise: string): void {
  if (!isActive(draft.order.status)) {
    throw draft.overtaken();
  }
  if (!permitted) {
    throw forbidden(otherwise);
  }
}

const anyGiven = (...values: unknown[]): boolean => values.some(value => value !== undefined);

/** Only the fields in the patch change, so the last writer wins only those. */
export function editOrder(draft: OrderDraft, patch: OrderPatch): void {
  const {order, context} = draft;
  const {title, description, category, machineDown} = patch;
  demand(
    draft,
    mayEditRequest(order, context.actor),
    'Only the requester or a manager can edit this order.',
  );
  if (anyGiven(patch.assigneeIds, patch.priority, patch.dueAt)) {
    demand(
      draft,
      mayReassign(order, context.actor),
      'Only a manager can change the assignees, priority or due date.',
    );
    assertKnownAssignees(draft, patch);
    replan(draft, patch);
  }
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
  if (machineDown !== undefined && machineDown !== order.machineDown) {
    draft.set({machineDown});
    draft.record({kind: 'machineDown', to: machineDown});
  }
}

export function verifyAsset(draft: OrderDraft, {tag, method}: VerifyInput): void {
  const {order, context} = draft;
  demand(draft, mayAttend(order, context.actor), 'Only an assignee or a manager can verify.');
  const found = context.assetByTag(tag);
  if (found?.id !== order.assetId) {
    const reason = found ? `That tag is on ${found.name} (${found.tag}).` : 'That tag is unknown.';
    throw new DomainError(422, 'mismatch', mismatchMessage(order.asset), {reason});
  }
  draft.set({
    assetVerifiedAt: draft.at,
    assetVerifiedById: context.actor.id,
    assetVerifiedMethod: method,
  });
  draft.record({kind: 'verified', method});
}

export function tickItem(draft: OrderDraft, {index, done}: TickInput): void {
  const {order, context} = draft;
  demand(draft, mayAttend(order, context.actor), 'Only an assignee or a manager can tick this.');
  const item = order.checklist[index];
  if (!item) {
    throw notFound('checklist item');
  }
  if (item.done !== done) {
    draft.set({checklist: order.checklist.map(each => (each === item ? {...item, done} : each))});
    draft.record({kind: 'checklist', item: item.text, done});
  }
}

export function addComment(draft: OrderDraft, {id, text}: CommentInput): void {
  const {order, context} = draft;
  if (!mayComment(order, context.actor)) {
    throw draft.overtaken();
  }
  if (order.activity.some(entry => entry.id === id)) {
    throw taken('id', 'This comment is already on the order.');
  }
  const comments = order.activity.filter(entry => entry.detail.kind === 'comment');
  if (comments.length >= LIMITS.commentsPerOrder) {
    throw unmet('text', `An order takes at most ${LIMITS.commentsPerOrder} comments.`);
  }
  draft.record({kind: 'comment', text}, id);
}
