import {canTakeWork} from '../permissions';
import {notAllowed, unmet} from '../errors';
import type {OrderPatch} from '../orders/inputs';
import type {OrderDraft} from './draft';

function checkAssignee(draft: OrderDraft, id: string): void {
  const person = draft.context.person(id);
  if (!person || !('role' in person)) {
    throw unmet('assigneeIds', 'This person is not in your organization.');
  }
  if (!canTakeWork(person)) {
    const why = person.active ? 'is a requester' : 'is deactivated';
    throw unmet('assigneeIds', `${person.name} ${why} and cannot be assigned.`);
  }
}

const sameCrew = (one: string[], other: string[]): boolean =>
  one.every(id => other.includes(id)) && other.every(id => one.includes(id));

/** Refuses a reassignment that would undo one which its author had not seen. */
export function assertKnownAssignees(
  draft: OrderDraft,
  {assigneeIds, replaces}: Pick<OrderPatch, 'assigneeIds' | 'replaces'>,
): void {
  const {assigneeIds: crew, activity} = draft.order;
  if (assigneeIds && replaces && !sameCrew(replaces, crew) && !sameCrew(assigneeIds, crew)) {
    const last = activity.filter(entry => entry.detail.kind === 'assignees').at(-1);
    const names = crew.map(id => draft.nameOf(id)).join(' and ') || 'no one';
    throw notAllowed(`Already reassigned to ${names} by ${draft.nameOf(last?.byUserId)}.`);
  }
}

/** Sets who does the work, how urgently and by when. What is left out stays. */
export function replan(
  draft: OrderDraft,
  {assigneeIds, priority, dueAt}: Pick<OrderPatch, 'assigneeIds' | 'priority' | 'dueAt'>,
): void {
  const before = draft.order;
  if (assigneeIds) {
    const ids = [...new Set(assigneeIds)];
    if (ids.length === 0 && before.status !== 'open') {
      throw unmet('assigneeIds', 'This order must keep at least one assignee.');
    }
    ids.forEach(id => checkAssignee(draft, id));
    if (!sameCrew(ids, before.assigneeIds)) {
      draft.set({assigneeIds: ids});
      draft.record({kind: 'assignees', ids});
    }
  }
  if (priority && priority !== before.priority) {
    draft.set({priority});
    draft.record({kind: 'priority', from: before.priority, to: priority});
  }
  if (dueAt !== undefined && dueAt !== before.dueAt) {
    draft.set({dueAt});
    draft.record({kind: 'due', dueAt});
  }
}
