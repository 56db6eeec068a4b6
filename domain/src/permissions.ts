import type {OrderRow} from './orders/schemas';
import type {UserRecord} from './accounts/schemas';
import {isActive, isFinal, type PhotoKind} from './vocabulary';

export type Actor = Pick<UserRecord, 'id' | 'role'>;

/** How a person stands to one order. `requester` is whoever raised it, whatever their role. */
export type Standing = 'manager' | 'requester' | 'assignee';

type People = Pick<OrderRow, 'requesterId' | 'assigneeIds'>;
type Staffed = People & Pick<OrderRow, 'status'>;

export function stands(order: People, actor: Actor, ...any: readonly Standing[]): boolean {
  const held: Record<Standing, boolean> = {
    manager: actor.role === 'manager',
    requester: order.requesterId === actor.id,
    assignee: actor.role !== 'requester' && order.assigneeIds.includes(actor.id),
  };
  return any.some(standing => held[standing]);
}

export const canTakeWork = (member: Pick<UserRecord, 'role' | 'active'>): boolean =>
  member.active && member.role !== 'requester';

export const maySee = (order: People, actor: Actor): boolean =>
  stands(order, actor, 'manager', 'requester', 'assignee');

export const mayEditRequest = (order: Staffed, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager', 'requester');

export const mayReassign = (order: Staffed, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager');

/** Verifying the machine and ticking the checklist. */
export const mayAttend = (order: Staffed, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager', 'assignee');

export const mayComment = (order: Staffed, actor: Actor): boolean =>
  !isFinal(order.status) && maySee(order, actor);

export const entriesAreOpen = (order: Staffed, actor: Actor): boolean =>
  order.status === 'in_progress' ||
  order.status === 'on_hold' ||
  (order.status === 'resolved' && actor.role === 'manager');

/** Adding, changing or deleting a log or part that belongs to `ownerId`. */
export const mayEditEntry = (order: Staffed, actor: Actor, ownerId = actor.id): boolean =>
  entriesAreOpen(order, actor) &&
  (stands(order, actor, 'manager') || (stands(order, actor, 'assignee') && ownerId === actor.id));

export const suppliesPhotos = (order: People, actor: Actor, kind: PhotoKind): boolean =>
  stands(order, actor, 'manager', kind === 'issue' ? 'requester' : 'assignee');

export const mayReadMeter = (actor: Actor): boolean => actor.role !== 'requester';

/** Whose time a person may log, the likeliest first: their own if the job is theirs. */
export function loggableFor(order: People, actor: Actor): string[] {
  const others = actor.role === 'manager' ? order.assigneeIds.filter(id => id !== actor.id) : [];
  return stands(order, actor, 'assignee') ? [actor.id, ...others] : [...others, actor.id];
}
