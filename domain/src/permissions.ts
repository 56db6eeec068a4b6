import type {PlantSettings, UserRecord} from './accounts';
import type {OrderRow} from './orders/schemas';
import {isActive, isFinal, type PhotoKind} from './vocabulary';

/** A user, under the settings of their plant. */
export interface Actor
  extends Pick<UserRecord, 'id' | 'role'>, Partial<Pick<UserRecord, 'shared' | 'guest'>> {
  settings: PlantSettings;
}

/**
 * How a user stands to one order. `requester` is whoever raised it, whatever their role, and `taker`
 * is someone to whom it is on offer.
 */
export type Standing = 'manager' | 'requester' | 'assignee' | 'taker';

/** What decides who may see an order and act on it. */
export type OrderAccess = Pick<
  OrderRow,
  'status' | 'requesterId' | 'assigneeIds' | 'source' | 'imported' | 'handedOver' | 'duplicateCount'
>;

/** A plan's order and imported history name a manager as requester, who gains nothing by it. */
export const wasReported = (order: Pick<OrderRow, 'source' | 'imported'>): boolean =>
  order.source === 'request' && !order.imported;

export const isOnOffer = (order: Pick<OrderRow, 'status' | 'handedOver'>): boolean =>
  order.status === 'open' || order.handedOver;

export const takesWork = ({role, settings}: Actor): boolean =>
  role !== 'requester' && settings.techniciansTakeWork;

export const seesCosts = ({role, guest, settings}: Actor): boolean =>
  role !== 'requester' || (settings.requestersSeeCosts && !guest);

export function stands(order: OrderAccess, actor: Actor, ...any: readonly Standing[]): boolean {
  const held: Record<Standing, boolean> = {
    manager: actor.role === 'manager',
    requester: order.requesterId === actor.id && wasReported(order),
    assignee: actor.role !== 'requester' && order.assigneeIds.includes(actor.id),
    taker: takesWork(actor) && isOnOffer(order),
  };
  return any.some(standing => held[standing]);
}

export const canTakeWork = (user: Pick<UserRecord, 'role' | 'active'>): boolean =>
  user.active && user.role !== 'requester';

export const maySee = (order: OrderAccess, actor: Actor): boolean =>
  stands(order, actor, 'manager', 'requester', 'assignee', 'taker');

export const mayReadDuplicates = (order: OrderAccess, actor: Actor): boolean =>
  stands(order, actor, 'manager', 'assignee', 'taker');

export const mayEditRequest = (order: OrderAccess, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager', 'requester');

/** Its requester says that a machine runs only before work starts, and only for their own report. */
export const maySetMachineDown = (order: OrderAccess, actor: Actor, down: boolean): boolean =>
  mayAttend(order, actor) ||
  (mayEditRequest(order, actor) &&
    (down || (['open', 'assigned'].includes(order.status) && order.duplicateCount === 0)));

/** Moving a request to another machine. */
export const mayMove = (order: OrderAccess, actor: Actor): boolean =>
  order.source === 'request' &&
  ((stands(order, actor, 'manager') && !isFinal(order.status)) ||
    mayAttend(order, actor) ||
    (stands(order, actor, 'requester') &&
      !actor.guest &&
      order.status === 'open' &&
      order.duplicateCount === 0));

export const mayEditOrder = (order: OrderAccess, actor: Actor): boolean =>
  mayEditRequest(order, actor) || mayAttend(order, actor) || mayMove(order, actor);

export const mayReassign = (order: OrderAccess, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager');

/** Verifying the machine and ticking the checklist. */
export const mayAttend = (order: OrderAccess, actor: Actor): boolean =>
  isActive(order.status) && stands(order, actor, 'manager', 'assignee');

export const mayComment = (order: OrderAccess, actor: Actor): boolean =>
  !isFinal(order.status) && maySee(order, actor);

export const entriesAreOpen = (order: OrderAccess, actor: Actor): boolean =>
  order.status === 'in_progress' ||
  order.status === 'on_hold' ||
  (order.status === 'resolved' && actor.role === 'manager');

/** Adding, changing or deleting a log or part that belongs to `ownerId`. */
export const mayEditEntry = (order: OrderAccess, actor: Actor, ownerId = actor.id): boolean =>
  entriesAreOpen(order, actor) &&
  (stands(order, actor, 'manager') || (stands(order, actor, 'assignee') && ownerId === actor.id));

export const suppliesPhotos = (order: OrderAccess, actor: Actor, kind: PhotoKind): boolean =>
  stands(order, actor, 'manager', kind === 'issue' ? 'requester' : 'assignee');

export const mayRemovePhoto = (
  order: OrderAccess,
  actor: Actor,
  photo: {addedById: string},
): boolean => !isFinal(order.status) && (photo.addedById === actor.id || actor.role === 'manager');

export const mayReadMeter = (actor: Actor): boolean => actor.role !== 'requester';

/** Whose time a person may log, the likeliest first: their own if the job is theirs. */
export function loggableFor(order: OrderAccess, actor: Actor): string[] {
  const others = actor.role === 'manager' ? order.assigneeIds.filter(id => id !== actor.id) : [];
  return stands(order, actor, 'assignee') ? [actor.id, ...others] : [...others, actor.id];
}
