import {type Change, isFinal} from '@mmt/domain';
import type {QueueEntry} from '@/redux/queueSlice';

export const announcedPhotos = (change: Change): string[] =>
  (change.type === 'raise' || change.type === 'status' ? change.body.photoIds : undefined) ?? [];

/** Whether `later` makes no sense unless `earlier` has gone through. */
function dependsOn(later: QueueEntry, earlier: QueueEntry): boolean {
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
function dependentsOf(root: QueueEntry, queue: QueueEntry[]): QueueEntry[] {
  const chain = [root];
  for (const entry of queue) {
    if (chain.some(earlier => dependsOn(entry, earlier))) {
      chain.push(entry);
    }
  }
  return chain.slice(1);
}

/**
 * What a refusal takes with it. A status change that waited on a reopen may still suit the order,
 * so it stands by itself under "Not sent", with its own photos.
 */
export function refusedWith(root: QueueEntry, reason: string, queue: QueueEntry[]): QueueEntry[] {
  const heads: QueueEntry[] = [{...root, state: 'refused', reason}];
  const followers: QueueEntry[] = [];
  for (const entry of dependentsOf(root, queue)) {
    if (root.change.type === 'status' && entry.change.type === 'status') {
      heads.push({...entry, state: 'refused', reason: 'The reopen before it was not sent.'});
    } else {
      const head = heads.find(each => dependsOn(entry, each)) ?? root;
      followers.push({...entry, state: 'refused', blockedBy: head.id});
    }
  }
  return [...heads, ...followers];
}

const isLastWord = ({change}: QueueEntry): boolean =>
  change.type === 'status' && isFinal(change.body.to);

/** The entries that may be sent now: each order's first change, and photos whose turn has come. */
export function sendable(queue: QueueEntry[]): QueueEntry[] {
  const ahead = new Map<string, QueueEntry[]>();
  const expectingPhoto = new Set<string>();
  return queue.filter(entry => {
    if (entry.state !== 'waiting') {
      return false;
    }
    const lane = ahead.get(entry.orderId) ?? [];
    if (entry.change.type === 'photo') {
      if (entry.unannounced) {
        expectingPhoto.add(entry.orderId);
      }
      return !lane.some(earlier => dependsOn(entry, earlier));
    }
    ahead.set(entry.orderId, lane);
    return lane.push(entry) === 1 && !(isLastWord(entry) && expectingPhoto.has(entry.orderId));
  });
}

/** An edit that waited on a refused change, less the fields that have been corrected there since. */
export function yieldingTo(corrections: object, refused: Change, follower: Change): Change {
  if (!['edit', 'editLog', 'editPart'].includes(follower.type)) {
    return follower;
  }
  const [before, now] = [refused.body, corrections] as Record<string, unknown>[];
  const stands = ([name]: [string, unknown]): boolean =>
    now?.[name] === undefined || (now[name] ?? null) === (before?.[name] ?? null);
  return {
    ...follower,
    body: Object.fromEntries(Object.entries(follower.body).filter(stands)),
  } as Change;
}
