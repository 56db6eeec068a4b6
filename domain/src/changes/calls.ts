import type {DomainError} from '../errors';
import {suggestedDue} from '../lifecycle';
import {marksSeen, mayAnswer, UNANSWERED} from '../orders/calls';
import type {HandoverInput} from '../orders/inputs';
import type {Order} from '../orders/schemas';
import {isOnOffer, stands, takesWork} from '../permissions';
import {isActive} from '../vocabulary';
import type {ChangeContext} from './change';
import {addComment} from './details';
import {OrderDraft} from './draft';
import {reassigned, replan} from './planning';
import {assertAllowed, assertComplete} from './status';

export function markSeen(draft: OrderDraft): void {
  const {actor} = draft.context;
  if (marksSeen(draft.order, actor)) {
    draft.set({seenAt: draft.at, seenById: actor.id, seenByName: draft.nameOf(actor.id)});
  }
}

/** An answer from before a reopening or a handover must not silence the call that followed. */
function assertSameCall(draft: OrderDraft): void {
  const {startedAt, statusAt, handedOver} = draft.order;
  if (startedAt && draft.missed((handedOver && draft.last('handedOver')?.at) || statusAt)) {
    throw draft.overtaken();
  }
}

/** "On my way". The first answer stands. */
export function answerCall(draft: OrderDraft): void {
  const {order, context} = draft;
  draft.assertActive(stands(order, context.actor, 'assignee'), 'Only an assignee can answer.');
  if (mayAnswer(order, context.actor)) {
    assertSameCall(draft);
    draft.answer();
    draft.record({kind: 'answered'});
  }
}

/** Whoever reaches for a job that another took first no longer sees it, but is told who has it. */
export const lostRace = (draft: OrderDraft): DomainError | false =>
  takesWork(draft.context.actor) &&
  draft.last('assignees', 'taken')?.detail.kind === 'taken' &&
  reassigned(draft);

export function takeOrder(draft: OrderDraft): void {
  const {order, context} = draft;
  if (takesWork(context.actor) && isActive(order.status) && !isOnOffer(order)) {
    // A manager may have given it to the very one who was reaching for it.
    if (mayAnswer(order, context.actor)) {
      return answerCall(draft);
    }
    throw reassigned(draft);
  }
  assertAllowed(draft, 'take');
  assertSameCall(draft);
  if (!order.handedOver) {
    draft.moveTo('assigned', null);
  }
  draft.set({assigneeIds: [context.actor.id]});
  draft.record({kind: 'taken'});
  replan(draft, {dueAt: order.dueAt ?? suggestedDue(order.priority, draft.at)});
  draft.answer();
}

/** A hold that is already there may be a lock-out, so its reason stays. */
export function handOver(draft: OrderDraft, input: HandoverInput): void {
  assertAllowed(draft, 'handover');
  assertComplete(draft, 'handover', input);
  if (!stands(draft.order, draft.context.actor, 'assignee')) {
    draft.assertSeen(draft.last('assignees', 'taken'), 'changed who has it');
  }
  const text = input.note ?? '';
  if (draft.order.status === 'on_hold') {
    addComment(draft, {id: input.id, text});
  } else {
    draft.moveTo('on_hold', text, input.id);
  }
  draft.set({handedOver: true});
  draft.record({kind: 'handedOver'});
}

/** The order once the user who answered it can no longer work. */
export function withdrawAnswer(order: Order, context: ChangeContext): Order {
  const draft = new OrderDraft(order, context);
  draft.set(UNANSWERED);
  return draft.finish();
}
