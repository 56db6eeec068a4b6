import {isFinal} from '@mmt/domain';
import type {QueuedChange, QueueEntry} from '@/redux/queueSlice';
import {changeText} from './changeWords';

export const announcedPhotos = (change: QueuedChange): string[] =>
  (change.type === 'raise' || change.type === 'status' ? change.body.photoIds : undefined) ?? [];

/** The app sends it by itself, so its user is never shown it. */
export const isSilent = ({change}: QueueEntry): boolean => change.type === 'seen';

/** Time, parts, words or a photo, which must not be lost with the order. */
export const holdsWork = ({change}: QueueEntry): boolean =>
  ['addLog', 'editLog', 'addPart', 'editPart', 'photo'].includes(change.type) ||
  changeText(change) !== '' ||
  announcedPhotos(change).length > 0;

/** The records among whose entries this one keeps its place: its own, and any order that it names. */
export function lanesOf({orderId, assetId, change}: QueueEntry): string[] {
  const named =
    (change.type === 'duplicate' && change.body.ofId) ||
    (change.type === 'raise' && change.body.followsId);
  return named ? [orderId, named] : [assetId ?? orderId];
}

/** Whether `later` makes no sense unless `earlier` has gone through. */
function dependsOn(later: QueueEntry, earlier: QueueEntry): boolean {
  if (later.orderId !== earlier.orderId || later.place <= earlier.place) {
    return false;
  }
  const [first, second] = [earlier.change, later.change];
  if (first.type === 'raise') {
    return true;
  }
  if (first.type === 'take') {
    return second.type !== 'comment';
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
 * What a refusal takes with it. The work done on an order that someone else took, and a status change
 * that waited on a reopen, stand by themselves under "Not sent", each with its own photos.
 */
export function refusedWith(root: QueueEntry, reason: string, queue: QueueEntry[]): QueueEntry[] {
  const {type} = root.change;
  const heads: QueueEntry[] = [];
  const followers: QueueEntry[] = [];
  for (const entry of dependentsOf(root, queue)) {
    const head = heads.find(each => dependsOn(entry, each));
    if (type === 'status' && entry.change.type === 'status') {
      heads.push({...entry, state: 'refused', reason: 'The reopen before it was not sent.'});
    } else if (type === 'take' && !head && holdsWork(entry)) {
      heads.push({...entry, state: 'refused', reason});
    } else {
      followers.push({...entry, state: 'refused', reason: undefined, blockedBy: (head ?? root).id});
    }
  }
  return [{...root, state: 'refused', reason}, ...heads, ...followers];
}

const isLastWord = ({change}: QueueEntry): boolean =>
  change.type === 'duplicate' || (change.type === 'status' && isFinal(change.body.to));

/** The entries that may be sent now: each record's first change, and photos whose turn has come. */
export function sendable(queue: QueueEntry[]): QueueEntry[] {
  const ahead = new Map<string, QueueEntry[]>();
  const expectingPhoto = new Set<string>();
  const joinsFirst = (id: string, entry: QueueEntry): boolean => {
    const lane = ahead.get(id) ?? [];
    ahead.set(id, lane);
    return lane.push(entry) === 1;
  };
  return queue.filter(entry => {
    if (entry.state !== 'waiting') {
      return false;
    }
    if (entry.change.type === 'photo') {
      if (entry.unannounced) {
        expectingPhoto.add(entry.orderId);
      }
      return !ahead.get(entry.orderId)?.some(earlier => dependsOn(entry, earlier));
    }
    const first = lanesOf(entry).map(id => joinsFirst(id, entry));
    return first.every(Boolean) && !(isLastWord(entry) && expectingPhoto.has(entry.orderId));
  });
}
