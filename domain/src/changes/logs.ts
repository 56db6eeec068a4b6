import {rateAt} from '../accounts/rates';
import {LIMITS} from '../limits';
import {forbidden, unmet} from '../errors';
import type {LogInput, LogPatch} from '../orders/inputs';
import type {Order, WorkLog} from '../orders/schemas';
import type {OrderDraft} from './draft';
import {assertEditable, findEntry, replacing, withEntry} from './entries';

function rateOf(draft: OrderDraft, userId: string, at: string): number {
  const user = draft.context.user(userId);
  return user && 'hourlyRate' in user ? rateAt(user, at) : 0;
}

const wasAssigned = ({assigneeIds, activity}: Order, userId: string): boolean =>
  assigneeIds.includes(userId) ||
  activity.some(({detail, byUserId}) =>
    detail.kind === 'assignees'
      ? detail.ids.includes(userId)
      : detail.kind === 'taken' && byUserId === userId,
  );

function save(
  draft: OrderDraft,
  logs: WorkLog[],
  before: WorkLog | null,
  after: WorkLog | null,
): void {
  const [from = null, to = null] = [before, after].map(
    log => log && {technicianId: log.technicianId, minutes: log.minutes, rate: log.rateSnapshot},
  );
  draft.set({logs});
  draft.record({kind: 'log', from, to});
}

function editableLog(draft: OrderDraft, id: string): WorkLog {
  assertEditable(draft);
  const log = findEntry(draft.order.logs, id, 'work log');
  assertEditable(draft, log.technicianId);
  return log;
}

export function addLog(draft: OrderDraft, input: LogInput): void {
  const {order, context} = draft;
  const {technicianId = context.actor.id} = input;
  assertEditable(draft, technicianId);
  const worked = input.lateEntry ? context.user(technicianId) : wasAssigned(order, technicianId);
  if (technicianId !== context.actor.id && !worked) {
    throw unmet('technicianId', 'Time can be logged only for an assignee.');
  }
  const workedAt = draft.claimedAt < order.createdAt ? draft.at : draft.claimedAt;
  const log: WorkLog = {
    id: input.id ?? context.newId(),
    workOrderId: order.id,
    technicianId,
    minutes: input.minutes,
    rateSnapshot: rateOf(draft, technicianId, workedAt),
    note: input.note ?? null,
    loggedAt: draft.at,
  };
  save(draft, withEntry(order.logs, log, LIMITS.logsPerOrder), null, log);
}

export function editLog(draft: OrderDraft, id: string, patch: LogPatch): void {
  const log = editableLog(draft, id);
  if (patch.rerate && draft.context.actor.role !== 'manager') {
    throw forbidden('Only a manager can re-rate a work log.');
  }
  if (patch.rerate && log.rateSnapshot !== 0) {
    throw unmet('rerate', 'Only a work log at rate 0 can be re-rated.');
  }
  const {minutes = log.minutes, note = log.note} = patch;
  const rateSnapshot = patch.rerate
    ? rateOf(draft, log.technicianId, draft.context.now)
    : log.rateSnapshot;
  if (minutes !== log.minutes || note !== log.note || rateSnapshot !== log.rateSnapshot) {
    const next = {...log, minutes, note, rateSnapshot};
    save(draft, replacing(draft.order.logs, log, next), log, next);
  }
}

export function deleteLog(draft: OrderDraft, id: string): void {
  const log = editableLog(draft, id);
  if (draft.order.status === 'resolved' && draft.order.logs.length === 1) {
    throw unmet('logs', 'A resolved order keeps at least one work log. Add the right one first.');
  }
  save(draft, replacing(draft.order.logs, log, null), log, null);
}
