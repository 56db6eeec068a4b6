import type {Changes, SyncKind} from '@mmt/domain';
import type {LiveEvent} from './LiveLink';

export type LiveChanges = Extract<LiveEvent, {type: 'changes' | 'behind'}>;

function joined(first: Changes, second: Changes): Changes {
  const later = new Set([...second.deletedIds, ...second.items.map(item => item.id)]);
  return {
    ...second,
    items: [...first.items.filter(item => !later.has(item.id)), ...second.items],
    deletedIds: [...first.deletedIds.filter(id => !later.has(id)), ...second.deletedIds],
  };
}

/** One message for each kind that says as much as all of these. A gap leaves the device behind. */
export function joinedRuns(messages: LiveChanges[]): LiveChanges[] {
  const runs = new Map<SyncKind, LiveChanges>();
  for (const next of messages) {
    const {kind} = next;
    const run = runs.get(kind);
    if (!run || next.type === 'behind') {
      runs.set(kind, next);
    } else if (run.type === 'changes' && run.changes.revision === next.since) {
      runs.set(kind, {...run, changes: joined(run.changes, next.changes)});
    } else {
      runs.set(kind, {type: 'behind', kind, revision: next.changes.revision});
    }
  }
  return [...runs.values()];
}
