import type {QueuedChange, QueueEntry} from '@/redux/queueSlice';

type Body = Record<string, unknown>;

/** What an edit can change of a request that was never raised. The rest must follow it. */
const REQUEST_FIELDS = ['title', 'description', 'category', 'machineDown', 'assetId'];

const ADDITIONS = ['addLog', 'addPart', 'setWarning'];
const REMOVALS = ['deleteLog', 'deletePart', 'clearWarning'];

/** The thing whose values a change sets. */
function targetOf({orderId, assetId, change}: QueueEntry): string | undefined {
  switch (change.type) {
    case 'raise':
    case 'edit':
      return orderId;
    case 'addLog':
    case 'addPart':
      return change.body.id;
    default:
      return 'entryId' in change ? change.entryId : assetId;
  }
}

const pick = (body: object, wanted: (name: string) => boolean): Body =>
  Object.fromEntries(
    Object.entries(body).filter(([name, value]) => value !== undefined && wanted(name)),
  );

const withBody = (entry: QueueEntry, body: Body): QueueEntry => ({
  ...entry,
  change: {...entry.change, body} as QueuedChange,
});

/** What is left of two entries about one thing, once the first has the second's values. */
function merged(first: QueueEntry, second: QueueEntry): QueueEntry[] {
  const [type, laterType] = [first.change.type, second.change.type];
  const [body, later] = [first.change.body, second.change.body] as [Body, Body];
  if (REMOVALS.includes(laterType) || REMOVALS.includes(type)) {
    return ADDITIONS.includes(type) ? [] : [second];
  }
  // When it was done, and what its author knew of then, stay those of the first.
  const moves = (name: string): boolean =>
    type === 'raise'
      ? REQUEST_FIELDS.includes(name)
      : !(/^(occurredAt|seenVersion|replaces)/.test(name) && name in body);
  const renamed = type === 'addPart' && (later.name ?? body.name) !== body.name && {partId: null};
  const whole = withBody(first, {...body, ...pick(later, moves), ...renamed});
  const rest = pick(later, name => type === 'raise' && !moves(name));
  return Object.keys(rest).some(name => !['occurredAt', 'seenVersion'].includes(name))
    ? [whole, withBody(second, rest)]
    : [whole];
}

/**
 * Refused entries with each correction folded into what it corrects, so that "Not sent" shows, edits
 * and sends the final values. What was added and then deleted is gone.
 */
export function withCorrections(refused: QueueEntry[]): QueueEntry[] {
  const kept = new Map<string, QueueEntry>();
  const firstAbout = new Map<string | undefined, QueueEntry | undefined>();
  for (const entry of [...refused].sort((a, b) => a.place - b.place)) {
    const target = targetOf(entry);
    const first = target ? firstAbout.get(target) : undefined;
    const left = first ? merged(first, entry) : [entry];
    kept.delete(first?.id ?? '');
    left.forEach(each => kept.set(each.id, each));
    firstAbout.set(target, left[0]);
  }
  return [...kept.values()];
}
