import type {Order} from '../orders/schemas';
import type {NotificationKind} from './kinds';

export interface DueNotification {
  kind: NotificationKind;
  userId: string;
  text: string | null;
}

/**
 * Who hears of the step from `before` (null for a new order) to `after`. No one hears of their
 * own action; `actorId` is null when the preventive job acts.
 */
export function notificationsFor(
  before: Order | null,
  after: Order,
  actorId: string | null,
  managerIds: readonly string[],
): DueNotification[] {
  const notices: DueNotification[] = [];
  const tell = (
    kind: NotificationKind,
    people: readonly string[],
    text: string | null = null,
  ): void => {
    for (const userId of new Set(people)) {
      if (userId !== actorId) {
        notices.push({kind, userId, text});
      }
    }
  };
  const became = (status: Order['status']): boolean =>
    after.status === status && before?.status !== status;
  const note = after.events.at(-1)?.note ?? null;

  if (after.status !== 'open' && after.status !== 'cancelled') {
    const told = before && before.status !== 'open' ? before.assigneeIds : [];
    const kind = !before && after.source === 'preventive' ? 'preventive' : 'assigned';
    tell(
      kind,
      after.assigneeIds.filter(id => !told.includes(id)),
    );
  }
  if (after.priority === 'critical' && before?.priority !== 'critical') {
    tell('critical', managerIds);
  }
  if (after.machineDown && !before?.machineDown) {
    tell('machine_down', managerIds);
  }
  if (became('resolved')) {
    tell('resolved', [after.requesterId], note);
  }
  if (became('cancelled')) {
    tell('cancelled', after.assigneeIds, note);
  }
  if (before && after.reopens > before.reopens) {
    tell('reopened', after.assigneeIds, note);
  }
  for (const {detail} of after.activity.slice(before?.activity.length)) {
    if (detail.kind === 'comment') {
      const speakers = after.activity.filter(entry => entry.detail.kind === 'comment');
      const people = [after.requesterId, ...after.assigneeIds, ...speakers.map(s => s.byUserId)];
      tell('comment', people, detail.text);
    }
  }
  return notices;
}
