import {
  type Action,
  actionBetween,
  type Activity,
  type ActivityDetail,
  durationText,
  minutesBetween,
  type Order,
  type Status,
  type StatusEvent,
} from '@mmt/domain';
import {dateTimeText, whenText} from '@/format/dates';
import {figureText} from '@/format/numbers';
import {capitalized, listed} from '@/format/words';

/** One thing that someone did, in a plain sentence. */
export interface Moment {
  step: number;
  sentence: string;
  quote?: string;
  when: string;
  status?: Status;
}

interface Wording {
  nameOf(id: string): string;
  money(amount: number | null): string;
}

const DEEDS: Record<Action, string> = {
  assign: 'assigned it',
  start: 'started work',
  hold: 'put it on hold',
  resume: 'resumed work',
  resolve: 'resolved it',
  reopen: 'reopened it',
  close: 'closed it',
  cancel: 'cancelled it',
};

function entryDeed(added: string, what: string, [from, to]: (string | null)[]): string {
  if (from && to) {
    return from === to
      ? `changed the note on ${what} of ${to}`
      : `changed ${what} from ${from} to ${to}`;
  }
  return from ? `deleted ${what} of ${from}` : `${added} ${to}`;
}

function deedOf(detail: ActivityDetail, byUserId: string, {nameOf, money}: Wording): string {
  switch (detail.kind) {
    case 'assignees':
      return detail.ids.length > 0
        ? `assigned it to ${listed(detail.ids.map(nameOf))}`
        : 'removed the assignees';
    case 'priority':
      return `changed the priority from ${capitalized(detail.from)} to ${capitalized(detail.to)}`;
    case 'due':
      return detail.dueAt ? `set it due ${dateTimeText(detail.dueAt)}` : 'removed the due date';
    case 'title':
      return `changed the title from “${detail.from}” to “${detail.to}”`;
    case 'description':
      return 'edited the description';
    case 'category':
      return `changed the category to ${capitalized(detail.to)}`;
    case 'machineDown':
      return `marked the machine as ${detail.to ? 'down' : 'not down'}`;
    case 'verified':
      return `verified the machine by ${detail.method === 'scanned' ? 'scanning' : 'typing'} its tag`;
    case 'log': {
      const rerated = detail.from && detail.to && detail.from.rate !== detail.to.rate;
      const logs = [detail.from, detail.to].map(
        log => log && durationText(log.minutes) + (rerated ? ` at ${money(log.rate)}` : ''),
      );
      const owner = (detail.to ?? detail.from)?.technicianId ?? byUserId;
      return (
        entryDeed('logged', 'a work log', logs) +
        (owner === byUserId ? '' : ` for ${nameOf(owner)}`)
      );
    }
    case 'part': {
      const parts = [detail.from, detail.to].map(
        part => part && `${figureText(part.quantity)} × ${part.name} at ${money(part.unitCost)}`,
      );
      return entryDeed('added', 'a part entry', parts);
    }
    case 'checklist':
      return `${detail.done ? 'ticked' : 'unticked'} “${detail.item}”`;
    case 'comment':
      return 'commented';
    case 'answered':
      return 'said “On my way”';
    case 'taken':
      return 'took the job';
    case 'handedOver':
      return 'handed it over';
    case 'moved':
      return `moved it from ${detail.from.name} to ${detail.to.name}`;
    case 'duplicateAdded':
      return `marked #${detail.number} as its duplicate`;
    case 'photoRemoved':
      return 'removed a photo';
  }
}

/** A change that waited this long on a device also shows when it arrived. */
const LATE_MINUTES = 2;

function momentOf(
  order: Order,
  first: StatusEvent | Activity,
  details: ActivityDetail[],
  wording: Wording,
): Moment {
  const event = 'to' in first ? first : undefined;
  const action = event && actionBetween(event.from, event.to);
  const deeds = details.map(detail => deedOf(detail, first.byUserId, wording));
  const generated = order.source === 'preventive' && event?.from === null;
  if (event && !details.some(detail => detail.kind === 'assignees')) {
    deeds.unshift(
      action ? DEEDS[action] : generated ? 'generated this order' : 'raised the request',
    );
  }
  const late = minutesBetween(first.at, first.receivedAt) >= LATE_MINUTES;
  return {
    step: first.step,
    sentence: `${generated ? 'A preventive plan' : wording.nameOf(first.byUserId)} ${listed(deeds)}.`,
    quote: event?.note ?? details.find(detail => detail.kind === 'comment')?.text,
    when: whenText(first.at) + (late ? ` · synced ${whenText(first.receivedAt)}` : ''),
    status: event?.to,
  };
}

/** Everything that happened to an order, newest first. What one action did is one sentence. */
export function timelineOf(order: Order, wording: Wording): Moment[] {
  const steps = new Map<number, {first: StatusEvent | Activity; details: ActivityDetail[]}>();
  for (const entry of [...order.events, ...order.activity]) {
    const step = steps.get(entry.step) ?? {first: entry, details: []};
    steps.set(entry.step, step);
    if ('detail' in entry) {
      step.details.push(entry.detail);
    }
  }
  return [...steps.values()]
    .sort((a, b) => Date.parse(b.first.at) - Date.parse(a.first.at) || b.first.step - a.first.step)
    .map(({first, details}) => momentOf(order, first, details, wording));
}
