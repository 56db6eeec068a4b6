import {isCall, startsCall} from '../orders/calls';
import type {Order, OrderRow} from '../orders/schemas';
import {wasReported} from '../permissions';
import type {NotificationKind} from './kinds';

export interface DueNotification {
  kind: NotificationKind;
  userId: string;
  byUserId: string | null;
  text: string | null;
  /** It asks this person to answer a call. */
  call: boolean;
}

/** The active people who can act on an order. */
export interface Staff {
  managerIds: readonly string[];
  /** None of its assignees can take work. */
  unattended: boolean;
  /** Empty where technicians take no work. */
  technicians: readonly {id: string; onShift: boolean}[];
}

type News = [kind: NotificationKind, userIds: readonly string[], text?: string | null];

/** Whoever hands a job over is leaving it, so their shift does not count as cover. */
function offeredTo(order: OrderRow, {technicians}: Staff): string[] {
  if (order.assigneeIds.length > 0 && !order.handedOver) {
    return [];
  }
  const others = technicians.filter(({id}) => !order.assigneeIds.includes(id));
  const onShift = others.filter(technician => technician.onShift);
  return (onShift.length > 0 ? onShift : others).map(({id}) => id);
}

const crewOf = (order: OrderRow, staff: Staff): string[] => [
  ...new Set([...staff.managerIds, ...order.assigneeIds, ...offeredTo(order, staff)]),
];

function urgentKinds(order: OrderRow | null): NotificationKind[] {
  return [
    ...(order?.machineDown ? (['machine_down'] as const) : []),
    ...(order?.priority === 'critical' ? (['critical'] as const) : []),
  ];
}

const commentsOf = (order: Order, from = 0): {byUserId: string; text: string}[] =>
  order.activity
    .slice(from)
    .flatMap(({byUserId, detail}) => (detail.kind === 'comment' ? {byUserId, ...detail} : []));

/** What asks someone to take up an order. */
function* newWork(before: Order | null, after: Order, staff: Staff): Generator<News> {
  const reopened = after.reopens > (before?.reopens ?? 0);
  const handedOver = after.handedOver && !before?.handedOver;
  const [comment] = commentsOf(after, before?.activity.length);
  const note = reopened || handedOver ? (comment?.text ?? after.events.at(-1)?.note) : null;
  const worse = urgentKinds(after).filter(kind => !urgentKinds(before).includes(kind));
  const told = before && before.status !== 'open' ? before.assigneeIds : [];
  const assigned = ['open', 'cancelled'].includes(after.status)
    ? []
    : after.assigneeIds.filter(id => !told.includes(id));

  yield [!before && after.source === 'preventive' ? 'preventive' : 'assigned', assigned];
  if (reopened) {
    yield ['reopened', staff.unattended ? staff.managerIds : after.assigneeIds, note];
  }
  if (isCall(after)) {
    const called = startsCall(before, after) ? crewOf(after, staff) : assigned;
    for (const kind of new Set([...worse, ...urgentKinds(after)])) {
      yield [kind, called, note];
    }
  } else if (after.answeredAt) {
    yield* worse.map((kind): News => [kind, staff.managerIds]);
  }
  if (handedOver) {
    yield ['handover', crewOf(after, staff), note];
  }
}

/** What only keeps someone informed. */
function* otherNews(
  before: Order | null,
  after: Order,
  {managerIds, unattended}: Staff,
): Generator<News> {
  const {requesterId, assigneeIds, status} = after;
  const note = after.events.at(-1)?.note;
  if (!before && wasReported(after)) {
    yield ['new_request', managerIds];
  }
  if (status === 'resolved' && before?.status !== status) {
    yield [status, [requesterId, ...assigneeIds], note];
  }
  if (status === 'cancelled' && before?.status !== status) {
    yield [status, wasReported(after) ? [requesterId, ...assigneeIds] : assigneeIds, note];
  }
  for (const {text} of commentsOf(after, before?.activity.length)) {
    const speakers = commentsOf(after).map(({byUserId}) => byUserId);
    const standIns = status === 'open' || after.handedOver || unattended ? managerIds : [];
    yield ['comment', [requesterId, ...assigneeIds, ...speakers, ...standIns], text];
  }
}

/**
 * Who hears of the step from `before` (null for a new order) to `after`. A person can have several
 * reasons, the best first, and gets the first whose kind they have switched on. No one hears of
 * their own action; `actorId` is null when the preventive job acts.
 */
export function notificationsFor(
  before: Order | null,
  after: Order,
  actorId: string | null,
  staff: Staff,
): DueNotification[] {
  const address = (news: News[], call: boolean, byUserId: string | null): DueNotification[] =>
    news.flatMap(([kind, userIds, text = null]) =>
      [...new Set(userIds)]
        .filter(userId => userId !== actorId)
        .map(userId => ({kind, userId, byUserId, text, call})),
    );

  if (before?.duplicateOf) {
    // Its requester learns how the other order ended, and neither from whom nor why.
    const stage = after.duplicateOf?.stage;
    const ended = stage === 'resolved' || stage === 'cancelled';
    return ended && stage !== before.duplicateOf.stage
      ? address([[stage, [after.requesterId]]], false, null)
      : [];
  }
  return [
    ...address([...newWork(before, after, staff)], isCall(after), actorId),
    ...address([...otherNews(before, after, staff)], false, actorId),
  ];
}

export const remindersFor = (call: OrderRow, staff: Staff): DueNotification[] =>
  crewOf(call, staff).map(userId => ({
    kind: 'reminder',
    userId,
    byUserId: null,
    text: null,
    call: true,
  }));
