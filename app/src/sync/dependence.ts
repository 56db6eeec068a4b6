import type {Change} from '@mmt/domain';
import type {QueueEntry} from '../redux/queueSlice';

export const announcedPhotos = (change: Change): string[] =>
  (change.type === 'raise' || change.type === 'status' ? change.body.photoIds : undefined) ?? [];

/** Whether `later` makes no sense unless `earlier` has gone through. */
export function dependsOn(later: QueueEntry, earlier: QueueEntry): boolean {
  if (later.orderId !== earlier.orderId || later.place <= earlier.place) {
    return false;
  }
  const [first, second] = [earlier.change, later.change];
  if (first.type === 'raise') {
    return true;
  }
  if (first.type === 'addLog' || first.type === 'addPart') {
    return 'entryId' in second && second.entryId === first.body.id;
  }
  if (second.type === 'photo') {
    return announcedPhotos(first).includes(second.body.id);
  }
  // Its count of reopens includes this one, and must not be met by someone else's.
  return first.type === 'status' && first.body.action === 'reopen' && second.type === 'status';
}

/** The entries that depend on one, directly or through others. `queue` is in order. */
export function dependentsOf(root: QueueEntry, queue: QueueEntry[]): QueueEntry[] {
  const chain = [root];
  for (const entry of queue) {
    if (chain.some(earlier => dependsOn(entry, earlier))) {
      chain.push(entry);
    }
  }
  return chain.slice(1);
}

/** The entries that may be sent now: each order's first change, and photos whose turn has come. */
export function sendable(queue: QueueEntry[]): QueueEntry[] {
  const ahead = new Map<string, QueueEntry[]>();
  return queue.filter(entry => {
    if (entry.state !== 'waiting') {
      return false;
    }
    const lane = ahead.get(entry.orderId) ?? [];
    if (entry.change.type === 'photo') {
      return !lane.some(earlier => dependsOn(entry, earlier));
    }
    ahead.set(entry.orderId, lane);
    return lane.push(entry) === 1;
  });
}
