import {canTakeWork} from '../permissions';
import {type DomainError, notAllowed, unmet} from '../errors';
import type {PlanningInput} from '../orders/inputs';
import {PRIORITIES, type Priority} from '../vocabulary';
import type {OrderDraft} from './draft';

function checkAssignee(draft: OrderDraft, id: string): void {
  const user = draft.context.user(id);
  if (!user || !('role' in user)) {
    throw unmet('assigneeIds', 'This person is not in your organization.');
  }
  if (!canTakeWork(user)) {
    const why = user.active ? 'is a requester' : 'is deactivated';
    throw unmet('assigneeIds', `${user.name} ${why} and cannot be assigned.`);
  }
}

const sameCrew = (one: string[], other: string[]): boolean =>
  one.every(id => other.includes(id)) && other.every(id => one.includes(id));

/** The refusal for a change made without knowing who has the order now. */
export function reassigned(draft: OrderDraft): DomainError {
  const names = draft.order.assigneeIds.map(id => draft.nameOf(id)).join(' and ') || 'no one';
  const last = draft.last('assignees', 'taken');
  return notAllowed(
    last?.detail.kind === 'taken'
      ? `Already taken by ${names}.`
      : `Already reassigned to ${names} by ${draft.nameOf(last?.byUserId)}.`,
  );
}

/** Whether writing `wanted` would undo a `present` value that is not the `known` one. */
const undoes = <T>(
  present: T,
  known?: T,
  wanted?: T,
  same: (a: T, b: T) => boolean = Object.is,
): boolean =>
  known !== undefined && wanted !== undefined && !same(known, present) && !same(wanted, present);

function assertUndoesNothing(draft: OrderDraft, input: PlanningInput): void {
  const {assigneeIds, priority, dueAt} = draft.order;
  const author = (kind: 'priority' | 'due'): string => draft.nameOf(draft.last(kind)?.byUserId);
  if (undoes(assigneeIds, input.replaces, input.assigneeIds, sameCrew)) {
    throw reassigned(draft);
  }
  if (undoes(priority, input.replacesPriority, input.priority)) {
    throw notAllowed(`${author('priority')} has made its priority ${priority} in the meantime.`);
  }
  if (undoes(dueAt, input.replacesDueAt, input.dueAt)) {
    throw notAllowed(`${author('due')} has changed its due date in the meantime.`);
  }
}

function setPriority(draft: OrderDraft, to: Priority): void {
  const from = draft.order.priority;
  if (to !== from) {
    draft.set({priority: to});
    draft.record({kind: 'priority', from, to});
  }
}

export function raisePriority(draft: OrderDraft, least: Priority): void {
  if (PRIORITIES.indexOf(least) > PRIORITIES.indexOf(draft.order.priority)) {
    setPriority(draft, least);
  }
}

/** Sets who does the work, how urgently and by when. What is left out stays. */
export function replan(draft: OrderDraft, input: PlanningInput): void {
  const {assigneeIds, priority, dueAt} = input;
  const before = draft.order;
  assertUndoesNothing(draft, input);
  if (assigneeIds) {
    const ids = [...new Set(assigneeIds)];
    if (ids.length === 0 && before.status !== 'open') {
      throw unmet('assigneeIds', 'This order must keep at least one assignee.');
    }
    ids.forEach(id => checkAssignee(draft, id));
    if (!sameCrew(ids, before.assigneeIds)) {
      draft.set({assigneeIds: ids, handedOver: false});
      draft.record({kind: 'assignees', ids});
    }
  }
  if (priority) {
    setPriority(draft, priority);
  }
  if (priority && priority !== input.replacesPriority && !before.prioritySet) {
    draft.set({prioritySet: true});
  }
  if (dueAt !== undefined && dueAt !== before.dueAt) {
    draft.set({dueAt});
    draft.record({kind: 'due', dueAt});
  }
}
