import type {PlantSettings} from './accounts';
import {HOUR_MS, minutesBetween, timePlus} from './calendar';
import {LIMITS} from './limits';
import {type Actor, type OrderAccess, type Standing, stands} from './permissions';
import type {Order, OrderRow, StatusEvent} from './orders/schemas';
import {
  type Action,
  ACTIONS,
  isActive,
  type Priority,
  type ShiftAction,
  type Status,
} from './vocabulary';

export type Need = 'assignee' | 'note' | 'resolutionNote' | 'workLog' | 'scan' | 'checklist';

export interface Transition {
  label: string;
  past: string;
  from: readonly Status[];
  to: Status;
  who: readonly Standing[];
  needs: readonly Need[];
  /** It moves the order towards Closed, so it is offered as the next thing to do. */
  forward: boolean;
  /** It exists only where technicians take work, and leaves an order that is on hold as it is. */
  shift?: true;
}

const CREW: readonly Standing[] = ['assignee', 'manager'];
const OWNERS: readonly Standing[] = ['manager', 'requester'];
const FINISHED: readonly Need[] = ['resolutionNote', 'workLog', 'checklist'];

/** The buttons, the offline preview, the server and the manual all read this table. */
// prettier-ignore
export const LIFECYCLE: Record<Action | ShiftAction, Transition> = {
  assign:  {label: 'Assign',  past: 'assigned',    from: ['open'],             to: 'assigned',    who: ['manager'],             needs: ['assignee'],                  forward: true},
  start:   {label: 'Start',   past: 'started',     from: ['assigned'],         to: 'in_progress', who: ['assignee'],            needs: ['scan'],                      forward: true},
  hold:    {label: 'Hold',    past: 'put on hold', from: ['in_progress'],      to: 'on_hold',     who: CREW,                    needs: ['note'],                      forward: false},
  resume:  {label: 'Resume',  past: 'resumed',     from: ['on_hold'],          to: 'in_progress', who: CREW,                    needs: [],                            forward: true},
  resolve: {label: 'Resolve', past: 'resolved',    from: ['in_progress'],      to: 'resolved',    who: CREW,                    needs: FINISHED,                      forward: true},
  reopen:  {label: 'Reopen',  past: 'reopened',    from: ['resolved'],         to: 'in_progress', who: [...OWNERS, 'assignee'], needs: ['note'],                      forward: false},
  close:   {label: 'Close',   past: 'closed',      from: ['resolved'],         to: 'closed',      who: OWNERS,                  needs: [],                            forward: true},
  cancel:  {label: 'Cancel',  past: 'cancelled',   from: ['open', 'assigned'], to: 'cancelled',   who: OWNERS,                  needs: [],                            forward: false},
  take:    {label: 'Take',    past: 'taken',       from: ['open'],             to: 'assigned',    who: ['taker'],               needs: [],                            forward: true,  shift: true},
  handover: {label: 'Hand over', past: 'handed over', from: ['in_progress'],   to: 'on_hold',     who: CREW,                    needs: ['note'],                      forward: false, shift: true},
};

export const STANDING_NAMES: Record<Standing, string> = {
  manager: 'a manager',
  requester: 'the requester',
  assignee: 'an assignee',
  taker: 'a technician',
};

/** The action that leads from one status to another, if there is one. */
export const actionBetween = (from: Status | null, to: Status): Action | undefined =>
  ACTIONS.find(
    action => LIFECYCLE[action].to === to && LIFECYCLE[action].from.some(s => s === from),
  );

export const startsFrom = (action: Action | ShiftAction, status: Status): boolean =>
  LIFECYCLE[action].from.includes(status) || (status === 'on_hold' && 'shift' in LIFECYCLE[action]);

/** Once others have reported the same, it is no longer its requester's to cancel. */
export const whoMay = (order: OrderAccess, action: Action | ShiftAction): readonly Standing[] =>
  action === 'cancel' && order.duplicateCount > 0 ? ['manager'] : LIFECYCLE[action].who;

export const isSwitchedOn = (action: Action | ShiftAction, settings: PlantSettings): boolean =>
  !LIFECYCLE[action].shift || settings.techniciansTakeWork;

export const mayDo = (order: OrderAccess, actor: Actor, action: Action | ShiftAction): boolean =>
  isSwitchedOn(action, actor.settings) &&
  startsFrom(action, order.status) &&
  stands(order, actor, ...whoMay(order, action));

export const actionsFor = (order: OrderAccess, actor: Actor): Action[] =>
  ACTIONS.filter(action => mayDo(order, actor, action));

interface Offer {
  note?: string | null;
  assigneeIds?: readonly string[];
}

/** What an action still lacks, as a message for each field. Empty when it lacks nothing. */
export function missingFor(
  action: Action | ShiftAction,
  order: Order,
  offer: Offer,
  {requireScan, requireChecklist}: PlantSettings,
): Record<string, string> {
  const noteLength = [...(offer.note ?? '').trim()].length;
  const checks: Record<Need, [met: boolean, field: string, message: string]> = {
    assignee: [
      (offer.assigneeIds ?? order.assigneeIds).length > 0,
      'assigneeIds',
      'Choose at least one technician.',
    ],
    note: [noteLength > 0, 'note', 'Write a note that says why.'],
    resolutionNote: [
      noteLength >= LIMITS.resolutionNoteMin,
      'note',
      `Say what was done, in at least ${LIMITS.resolutionNoteMin} characters.`,
    ],
    workLog: [order.logs.length > 0, 'logs', 'Add at least one work log before resolving.'],
    scan: [
      !requireScan || order.assetVerifiedMethod === 'scanned' || order.assetVerifiedReason !== null,
      'verification',
      'Scan the machine first, or type its tag and say why.',
    ],
    checklist: [
      !requireChecklist || order.checklist.every(item => item.done || item.skipReason),
      'checklist',
      'Tick each item of the checklist, or skip it with a reason.',
    ],
  };
  return Object.fromEntries(
    LIFECYCLE[action].needs
      .map(need => checks[need])
      .filter(([met]) => !met)
      .map(([, field, message]) => [field, message]),
  );
}

export const defaultPriority = (machineDown: boolean): Priority =>
  machineDown ? 'high' : 'medium';

export const DUE_HOURS: Record<Priority, number> = {critical: 4, high: 24, medium: 72, low: 168};

export const suggestedDue = (priority: Priority, now: string): string =>
  timePlus(now, DUE_HOURS[priority] * HOUR_MS);

export const isOverdue = (order: Pick<OrderRow, 'status' | 'dueAt'>, now: string): boolean =>
  order.dueAt !== null && order.dueAt < now && isActive(order.status);

/** An asset is down exactly while one of its orders does this. */
export const keepsAssetDown = (order: Pick<OrderRow, 'status' | 'machineDown'>): boolean =>
  order.machineDown && isActive(order.status);

export const minutesOnHold = (events: readonly StatusEvent[], now: string): number =>
  events.reduce(
    (all, event, index) =>
      event.to === 'on_hold' ? all + minutesBetween(event.at, events[index + 1]?.at ?? now) : all,
    0,
  );
