import {entriesAreOpen, mayEditEntry} from '../permissions';
import {forbidden, notAllowed, notFound, taken, unmet} from '../errors';
import type {OrderDraft} from './draft';

/** Logs and parts share their rules on when and by whom they may be touched. */
export function assertEditable(draft: OrderDraft, ownerId?: string): void {
  const {order, context} = draft;
  if (!entriesAreOpen(order, context.actor)) {
    throw order.startedAt || order.status === 'cancelled'
      ? draft.overtaken()
      : notAllowed('Work on it has not started yet.');
  }
  if (!mayEditEntry(order, context.actor, ownerId)) {
    throw forbidden('Only a manager, or an assignee for their own entries, can do this.');
  }
}

export function findEntry<T extends {id: string}>(entries: T[], id: string, what: string): T {
  const entry = entries.find(each => each.id === id);
  if (!entry) {
    throw notFound(what);
  }
  return entry;
}

export function withEntry<T extends {id: string}>(entries: T[], entry: T, most: number): T[] {
  if (entries.some(each => each.id === entry.id)) {
    throw taken('id', 'This entry is already on the order.');
  }
  if (entries.length >= most) {
    throw unmet('id', `An order takes at most ${most} such entries.`);
  }
  return [...entries, entry];
}

/** Puts `next` in the place of `entry`; null removes it. */
export const replacing = <T>(entries: T[], entry: T, next: T | null): T[] =>
  entries.flatMap(each => (each === entry ? (next ?? []) : each));
