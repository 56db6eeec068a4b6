import {type Actor, type OrderAccess, stands} from '../permissions';
import {isActive} from '../vocabulary';
import type {OrderRow} from './schemas';

const isUrgent = (order: Pick<OrderRow, 'status' | 'machineDown' | 'priority'>): boolean =>
  isActive(order.status) && (order.machineDown || order.priority === 'critical');

/** A machine-down or Critical order that waits for someone to answer. */
export const isCall = (order: Pick<OrderRow, 'calledAt'>): boolean => order.calledAt !== null;

/** Whether the step from `before`, which is null for a new order, began a call. */
export const startsCall = (before: OrderRow | null, after: OrderRow): boolean =>
  isCall(after) && after.calledAt !== before?.calledAt;

/** "On my way". */
export const mayAnswer = (
  order: OrderAccess & Pick<OrderRow, 'answeredAt'>,
  actor: Actor,
): boolean => isActive(order.status) && !order.answeredAt && stands(order, actor, 'assignee');

/** Whether this user's opening the order is the first look that its requester waits for. */
export const marksSeen = (order: OrderAccess & Pick<OrderRow, 'seenAt'>, actor: Actor): boolean =>
  isActive(order.status) &&
  !order.seenAt &&
  actor.role !== 'requester' &&
  !stands(order, actor, 'requester');

export const UNANSWERED = {answeredAt: null, answeredById: null, answeredByName: null};

/** How an order's call follows from a step that arrives at `now`. */
export function callAfter(
  before: OrderRow,
  after: OrderRow,
  now: string,
  quiet = false,
): Partial<OrderRow> {
  const worse =
    (after.machineDown && !before.machineDown) ||
    (after.priority === 'critical' && before.priority !== 'critical');
  const onTheWay = after.status === 'assigned' && isUrgent(before);
  const attended = after.answeredAt !== null && (after.status === 'in_progress' || onTheWay);
  const answerer = after.answeredById ?? '';
  const needsAnswer =
    (worse && !attended) ||
    (after.answeredAt === null && before.answeredAt !== null) ||
    after.reopens > before.reopens ||
    (after.handedOver && !before.handedOver) ||
    (before.assigneeIds.includes(answerer) && !after.assigneeIds.includes(answerer));

  if (needsAnswer) {
    return {...UNANSWERED, calledAt: isUrgent(after) && !quiet ? now : null};
  }
  if (after.calledAt && after.answeredAt) {
    const waited = Math.max(0, Date.parse(after.answeredAt) - Date.parse(after.calledAt));
    return {calledAt: null, answerSeconds: after.answerSeconds ?? Math.round(waited / 1000)};
  }
  return isUrgent(after) ? {} : {calledAt: null};
}
