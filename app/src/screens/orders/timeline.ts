import {
  type Action,
  actionBetween,
  type Activity,
  type ActivityDetail,
  durationText,
  isByPlan,
  minutesBetween,
  nameWithTag,
  type Order,
  type Status,
  type StatusEvent,
} from '@mmt/domain';
import {dateTimeText, whenText} from '@/format/dates';
import {figureText} from '@/format/numbers';
import {capitalized, listed} from '@/format/words';

/** One thing that someone did, in a plain sentence. */
export interface TimelineEntry {
  step: number;
  sentence: string;
  quote?: string;
  when: string;
  status?: Status;
}

interface Wording {
  nameOf(id: string): string;
  money(amount: number | null): string;
  /** For paper, which needs whole dates. */
  timeText?(at: string): string;
}

const ACTION_PHRASES: Record<Action, string> = {
  assign: 'assigned it',
  start: 'started work',
  hold: 'put it on hold',
  resume: 'resumed work',
  resolve: 'resolved it',
  reopen: 'reopened it',
  close: 'closed it',
  cancel: 'cancelled it',
};

function entryPhrase(added: string, what: string, [from, to]: (string | null)[]): string {
  if (from && to) {
    return from === to ? `edited ${what} of ${to}` : `changed ${what} from ${from} to ${to}`;
  }
  return from ? `deleted ${what} of ${from}` : `${added} ${to}`;
}

function activityPhrase(
  detail: ActivityDetail,
  byUserId: string,
  {nameOf, money, timeText = dateTimeText}: Wording,
): string {
  switch (detail.kind) {
    case 'assignees':
      return detail.ids.length > 0
        ? `assigned it to ${listed(detail.ids.map(nameOf))}`
        : 'removed the assignees';
    case 'priority':
      return `changed the priority from ${capitalized(detail.from)} to ${capitalized(detail.to)}`;
    case 'due':
      return detail.dueAt ? `set it due ${timeText(detail.dueAt)}` : 'removed the due date';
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
        entryPhrase('logged', 'a work log', logs) +
        (owner === byUserId ? '' : ` for ${nameOf(owner)}`)
      );
    }
    case 'part': {
      const parts = [detail.from, detail.to].map(
        part =>
          part &&
          `${figureText(part.quantity)} × ${part.name}${part.unitCost === null ? '' : ` at ${money(part.unitCost)}`}`,
      );
      return entryPhrase('added', 'a part entry', parts);
    }
    case 'checklist':
      return `${detail.done ? 'ticked' : detail.skipReason ? 'skipped' : 'unticked'} “${detail.item}”`;
    case 'comment':
      return 'commented';
    case 'answered':
      return 'said “On my way”';
    case 'taken':
      return 'took the job';
    case 'handedOver':
      return 'handed it over';
    case 'moved':
      return `moved it from ${nameWithTag(detail.from)} to ${nameWithTag(detail.to)}`;
    case 'duplicateAdded':
      return `marked #${detail.number} as its duplicate`;
    case 'photoRemoved':
      return 'removed a photo';
  }
}

/** A change that waited this long on a device also shows when it arrived. */
const LATE_MINUTES = 2;

/** Each of these says its step's change of status in better words. */
const SAY_THE_STATUS: ActivityDetail['kind'][] = ['assignees', 'taken', 'handedOver'];

/** What one action did. */
interface Step {
  first: StatusEvent | Activity;
  details: ActivityDetail[];
}

function statusPhrase(order: Order, {from, to}: StatusEvent): string {
  const action = actionBetween(from, to);
  if (action) {
    return action === 'cancel' && order.duplicateOfId
      ? 'marked it as a duplicate'
      : ACTION_PHRASES[action];
  }
  return order.source === 'preventive' ? 'generated this order' : 'raised the request';
}

function authorOf(order: Order, {first, details}: Step, {nameOf}: Wording): string {
  const typedName =
    'to' in first && first.from === null
      ? order.reporterName
      : details.find(detail => detail.kind === 'comment')?.reporterName;
  return isByPlan(order, first)
    ? 'A preventive plan'
    : (typedName ?? capitalized(nameOf(first.byUserId)));
}

function quoteOf(detail: ActivityDetail): string | undefined {
  switch (detail.kind) {
    case 'comment':
      return detail.text;
    case 'verified':
      return detail.reason;
    case 'checklist':
      return detail.skipReason;
    default:
      return undefined;
  }
}

function entryOf(order: Order, step: Step, wording: Wording): TimelineEntry {
  const {first, details} = step;
  const event = 'to' in first ? first : undefined;
  const phrases = details.map(detail => activityPhrase(detail, first.byUserId, wording));
  if (event && !details.some(detail => SAY_THE_STATUS.includes(detail.kind))) {
    phrases.unshift(statusPhrase(order, event));
  }
  const {timeText = whenText} = wording;
  const late = minutesBetween(first.at, first.receivedAt) >= LATE_MINUTES;
  return {
    step: first.step,
    sentence: `${authorOf(order, step, wording)} ${listed(phrases)}.`,
    quote: event?.note ?? details.map(quoteOf).find(Boolean),
    when: timeText(first.at) + (late ? ` · synced ${timeText(first.receivedAt)}` : ''),
    status: event?.to,
  };
}

/** What a status rests on, besides the statuses before it. */
const GROUNDS: Partial<Record<Status, ActivityDetail['kind'][]>> = {
  in_progress: ['verified'],
  resolved: ['log', 'part', 'checklist'],
};

/** A step's time, but never before what it rests on: two clocks may have stamped them. */
function placeOf({first}: Step, order: Order): number {
  const events = 'to' in first ? order.events.filter(({step}) => step <= first.step) : [];
  const grounds = order.activity.filter(({step, detail}) =>
    events.some(event => step < event.step && GROUNDS[event.to]?.includes(detail.kind)),
  );
  return [...events, ...grounds].reduce(
    (place, {at}) => Math.max(place, Date.parse(at)),
    Date.parse(first.at),
  );
}

/** Everything that happened to an order, newest first. What one action did is one sentence. */
export function timelineOf(order: Order, wording: Wording): TimelineEntry[] {
  const [start] = order.events;
  if (order.imported && start) {
    const {nameOf, timeText = whenText} = wording;
    const sentence = `${nameOf(start.byUserId)} imported it from a spreadsheet.`;
    return [{step: start.step, sentence, when: timeText(start.receivedAt), status: order.status}];
  }
  const steps = new Map<number, Step>();
  for (const entry of [...order.events, ...order.activity]) {
    const step = steps.get(entry.step) ?? {first: entry, details: []};
    steps.set(entry.step, step);
    if ('detail' in entry) {
      step.details.push(entry.detail);
    }
  }
  return [...steps.values()]
    .map(step => ({...step, place: placeOf(step, order)}))
    .sort((a, b) => b.place - a.place || b.first.step - a.first.step)
    .map(step => entryOf(order, step, wording));
}
