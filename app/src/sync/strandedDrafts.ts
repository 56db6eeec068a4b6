import {
  type Actor,
  type Change,
  isFinal,
  LIFECYCLE,
  LIMITS,
  maySee,
  type Order,
  stands,
  STATUS_NAMES,
} from '@mmt/domain';
import {shallowEqual} from 'react-redux';
import {subjectOf} from '@/format/words';
import {draftChanged, type ResolveDraft} from '@/redux/draftsSlice';
import type {ChangeQueue} from './ChangeQueue';
import type {ChangeUploader} from './ChangeUploader';
import {OFF_THE_ORDER} from './changeWords';
import {currentActor, cursorOf, queueOf} from './lookups';
import type {UserStore} from './userStore';

type DraftKey = `comment:${string}` | `resolve:${string}`;
type Draft = string | ResolveDraft;

function changesIn(draft: Draft, id: string): Change[] {
  if (typeof draft === 'string') {
    return draft.trim() ? [{type: 'comment', body: {id, text: draft}}] : [];
  }
  const {technicianId, photoIds} = draft;
  const minutes = Number(draft.minutes);
  const fits = Number.isInteger(minutes) && minutes >= 1 && minutes <= LIMITS.logMinutes;
  const log = fits && {id, technicianId, minutes};
  const unread = !log && draft.minutes.trim() && `Minutes: ${draft.minutes}`;
  const note = [draft.note.trim(), unread].filter(Boolean).join('\n');
  const changes: Change[] = log ? [{type: 'addLog', body: log}] : [];
  if (note || photoIds.length > 0) {
    changes.push({type: 'status', body: {to: 'resolved', action: 'resolve', note, photoIds}});
  }
  return changes;
}

/** Why a draft can never be sent from its order's page, if it cannot. */
function whyStranded(key: DraftKey, order: Order | undefined, me: Actor): string | undefined {
  if (order && isFinal(order.status)) {
    return `The order was ${STATUS_NAMES[order.status].toLowerCase()} before this was sent.`;
  }
  const within =
    order &&
    (key.startsWith('comment') ? maySee(order, me) : stands(order, me, ...LIFECYCLE.resolve.who));
  return within ? undefined : OFF_THE_ORDER;
}

/** The same in each browser tab, so that two of them keep a draft once. */
const fingerprint = (draft: Draft): number =>
  [...JSON.stringify(draft)].reduce((sum, char) => (sum * 31 + char.charCodeAt(0)) % 1e9, 0);

/** Moves typed comments and resolutions to "Not sent" once their order is over or out of reach. */
export function watchForStrandedDrafts(parts: {
  store: UserStore;
  queue: ChangeQueue;
  uploader: ChangeUploader;
  newId(): string;
}): () => void {
  const {store, queue, uploader, newId} = parts;
  const subjects = new Map<string, string>();
  const busy = new Set<DraftKey>();
  let inputs: unknown[] = [];
  let connections = 0;

  async function examine(key: DraftKey, orderId: string, me: Actor): Promise<void> {
    // An order also leaves the device for lack of room. Only the server can tell which it was.
    const order = await (store.getState().orders[orderId]?.order ?? uploader.fetchOrder(orderId));
    const reason = whyStranded(key, order, me);
    const draft = store.getState().drafts[key];
    if (reason && draft) {
      const changes = changesIn(draft, newId());
      const about = {
        orderId,
        subject: order ? subjectOf(order) : (subjects.get(orderId) ?? 'A work order'),
      };
      if (changes.length > 0) {
        await queue.keepUnsent(about, reason, changes, `${orderId}-${fingerprint(draft)}`);
      }
      store.dispatch(draftChanged(key, undefined));
    }
    busy.delete(key);
  }

  function look(): void {
    const state = store.getState();
    const me = currentActor(state);
    const now = [state.orders, state.drafts, state.connection.count];
    if (!me || shallowEqual(now, inputs)) {
      return;
    }
    inputs = now;
    // Those that failed are tried again on reconnecting.
    if (connections !== state.connection.count) {
      connections = state.connection.count;
      busy.clear();
    }
    for (const key of Object.keys(state.drafts) as DraftKey[]) {
      const [, orderId] = /^(?:comment|resolve):(.+)/.exec(key) ?? [];
      if (!orderId || !state.drafts[key] || busy.has(key)) {
        continue;
      }
      const order = state.orders[orderId]?.order;
      if (order) {
        subjects.set(orderId, subjectOf(order));
      }
      const doubtful = order
        ? whyStranded(key, order, me)
        : cursorOf(state, 'orders') &&
          !queueOf(state).some(entry => entry.orderId === orderId && entry.change.type === 'raise');
      if (doubtful) {
        busy.add(key);
        examine(key, orderId, me).catch(() => undefined);
      }
    }
  }

  look();
  return store.subscribe(look);
}
