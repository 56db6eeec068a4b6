import {actionBetween, LIFECYCLE, missingFor, STANDING_NAMES, suggestedDue} from '../lifecycle';
import {stands} from '../permissions';
import {notAllowed, DomainError} from '../errors';
import type {StatusInput} from '../orders/inputs';
import type {Action} from '../vocabulary';
import type {OrderDraft} from './draft';
import {announcePhotos} from './photos';
import {replan} from './planning';

function allowedAction(draft: OrderDraft, input: StatusInput): Action {
  const {order, context} = draft;
  if (input.reopens !== undefined && input.reopens < order.reopens) {
    const reopen = order.events.filter(event => actionBetween(event.from, event.to) === 'reopen');
    throw notAllowed(`Reopened by ${draft.nameOf(reopen.at(-1)?.byUserId)} in the meantime.`);
  }
  const action = actionBetween(order.status, input.to);
  if (!action || action !== (input.action ?? action)) {
    throw draft.overtaken();
  }
  const {who, label} = LIFECYCLE[action];
  if (!stands(order, context.actor, ...who)) {
    const people = who.map(standing => STANDING_NAMES[standing]).join(' or ');
    throw notAllowed(`Only ${people} can ${label.toLowerCase()} this order.`);
  }
  return action;
}

export function changeStatus(draft: OrderDraft, input: StatusInput): void {
  const {order, at} = draft;
  const action = allowedAction(draft, input);
  const fields = missingFor(action, order, input);
  if (Object.keys(fields).length > 0) {
    throw new DomainError(422, 'unmet', Object.values(fields).join(' '), {fields});
  }
  const note = input.note ?? null;
  draft.moveTo(input.to, note);
  draft.set({holdNote: action === 'hold' ? note : null});

  if (action === 'assign') {
    const {assigneeIds = order.assigneeIds, priority = order.priority} = input;
    const dueAt = input.dueAt ?? order.dueAt ?? suggestedDue(priority, at);
    replan(draft, {assigneeIds, priority, dueAt});
  } else if (action === 'start') {
    draft.set({startedAt: at});
  } else if (action === 'resolve') {
    draft.set({resolvedAt: at, resolutionNote: note});
    announcePhotos(draft, 'after', input.photoIds);
  } else if (action === 'reopen') {
    draft.set({resolvedAt: null, resolutionNote: null, reopens: order.reopens + 1});
  } else if (action === 'close') {
    draft.set({closedAt: at});
  }
}
