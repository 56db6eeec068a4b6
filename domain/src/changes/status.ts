import {DomainError, forbidden, notAllowed} from '../errors';
import {
  actionBetween,
  isSwitchedOn,
  LIFECYCLE,
  missingFor,
  STANDING_NAMES,
  startsFrom,
  suggestedDue,
  whoMay,
} from '../lifecycle';
import type {StatusInput} from '../orders/inputs';
import {stands} from '../permissions';
import type {Action, ShiftAction} from '../vocabulary';
import type {OrderDraft} from './draft';
import {announcePhotos} from './photos';
import {reassigned, replan} from './planning';

/** Refuses an action that the lifecycle does not give this user now. */
export function assertAllowed(draft: OrderDraft, action: Action | ShiftAction): void {
  const {order, context} = draft;
  if (!isSwitchedOn(action, context.actor.settings)) {
    throw forbidden('In this plant a manager assigns the work.');
  }
  if (!startsFrom(action, order.status)) {
    throw draft.overtaken();
  }
  const who = whoMay(order, action);
  if (!stands(order, context.actor, ...who)) {
    const people = who.map(standing => STANDING_NAMES[standing]).join(' or ');
    throw notAllowed(`Only ${people} can ${LIFECYCLE[action].label.toLowerCase()} this order.`);
  }
}

export function assertComplete(
  {order, context}: OrderDraft,
  action: Action | ShiftAction,
  input: Pick<StatusInput, 'note' | 'assigneeIds'>,
): void {
  const fields = missingFor(action, order, input, context.actor.settings);
  if (Object.keys(fields).length > 0) {
    throw new DomainError(422, 'unmet', Object.values(fields).join(' '), {fields});
  }
}

function assertNotReopened(draft: OrderDraft, {reopens}: StatusInput): void {
  const {order} = draft;
  if (reopens !== undefined && reopens < order.reopens) {
    const reopen = order.events.filter(event => actionBetween(event.from, event.to) === 'reopen');
    throw notAllowed(`Reopened by ${draft.nameOf(reopen.at(-1)?.byUserId)} in the meantime.`);
  }
}

/** A Resume lifts only the hold that it names. One that names none must be no older than the hold. */
function assertKnownHold(draft: OrderDraft, {holdId}: StatusInput): void {
  const {order} = draft;
  if (holdId ? holdId !== order.holdId : draft.missed(order.statusAt)) {
    const name = draft.nameOf(order.events.at(-1)?.byUserId);
    throw notAllowed(`Put on hold by ${name} in the meantime: ${order.holdNote}`);
  }
}

/** A manager resumes, resolves or cancels for the assignees, and so must know who they are. */
function assertKnownAssignees(draft: OrderDraft, {crew}: StatusInput): void {
  const {order, context} = draft;
  const [, ...reassignments] = order.activity.filter(({detail}) =>
    ['assignees', 'taken'].includes(detail.kind),
  );
  const unknown = crew
    ? order.assigneeIds.some(id => !crew.includes(id))
    : reassignments.some(({at}) => draft.missed(at));
  if (unknown && !stands(order, context.actor, 'assignee')) {
    throw reassigned(draft);
  }
}

export function changeStatus(draft: OrderDraft, input: StatusInput): void {
  const {order, context} = draft;
  assertNotReopened(draft, input);
  const action = actionBetween(order.status, input.to);
  if (!action || action !== (input.action ?? action)) {
    throw draft.overtaken();
  }
  assertAllowed(draft, action);
  const note = input.note ?? null;
  const move = (): string => {
    assertComplete(draft, action, input);
    draft.moveTo(input.to, note, input.id);
    return draft.at;
  };

  switch (action) {
    case 'assign': {
      const {assigneeIds = order.assigneeIds, priority = order.priority} = input;
      const suggested = suggestedDue(priority, move());
      // A sender who knew of no due date was shown the suggested one.
      const kept = input.replacesDueAt === null ? null : order.dueAt;
      return replan(draft, {...input, assigneeIds, dueAt: input.dueAt ?? kept ?? suggested});
    }
    case 'start':
      draft.comeAfter(order.assetVerifiedById === context.actor.id ? order.assetVerifiedAt : null);
      draft.set({startedAt: move()});
      return draft.answer();
    case 'resume':
      assertKnownHold(draft, input);
      assertKnownAssignees(draft, input);
      draft.assertSeen(order.handedOver ? draft.last('handedOver') : undefined, 'handed it over');
      move();
      return draft.answer();
    case 'resolve':
      assertKnownAssignees(draft, input);
      draft.comeAfter(
        ...order.logs.map(log => log.loggedAt),
        ...order.parts.map(used => used.addedAt),
      );
      draft.set({resolvedAt: move(), resolutionNote: note});
      return announcePhotos(draft, 'after', input.photoIds);
    case 'reopen':
      move();
      return draft.set({resolvedAt: null, resolutionNote: null, reopens: order.reopens + 1});
    case 'close':
      return draft.set({closedAt: move()});
    case 'cancel':
      draft.assertSeenStop();
      // A requester may withdraw a request whoever has it.
      if (input.crew && context.actor.role === 'manager') {
        assertKnownAssignees(draft, input);
      }
      move();
      return;
    default:
      move();
  }
}
