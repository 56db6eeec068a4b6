import {randomUUID} from 'node:crypto';
import {
  canTakeWork,
  type DueNotification,
  isOnOffer,
  isOnShift,
  maySee,
  type NotificationKind,
  notificationsFor,
  type Order,
  type OrderRow,
  type Role,
  type Staff,
} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import {flag, type OrgDb, type Row} from '@/db/tables';
import type {NotificationFacts} from '@/db/tables/notifications';
import {toActor, usersById} from '@/db/users';
import {queueNotification} from '@/features/outbox/outboxRows';
import {toNotification} from './notificationRows';

const appendToInbox = prepared((db: OrgDb, facts: NotificationFacts) =>
  db
    .insertInto('notices')
    .values(eb => ({
      ...facts,
      read: 0,
      position: eb
        .selectFrom('notices')
        .select(last =>
          last(last.fn.coalesce(last.fn.max('position'), last.lit(0)), '+', 1).as('next'),
        )
        .where('userId', '=', facts.userId),
    }))
    .returning('position'),
);

const activeInRole = prepared((db: OrgDb, role: Role) =>
  db
    .selectFrom('users')
    .select(['id', 'shiftEndsAt'])
    .where('role', '=', role)
    .where('active', '=', 1),
);

export async function staffFor(org: OrgWrite, order: OrderRow): Promise<Staff> {
  const {db, settings, now} = org;
  const users = await usersById(org, order.assigneeIds);
  const assignees = order.assigneeIds.flatMap(id => users.get(id) ?? []);
  const offered = settings.techniciansTakeWork && isOnOffer(order);
  const managers = await activeInRole(db, 'manager');
  const technicians = offered ? await activeInRole(db, 'technician') : [];
  return {
    managerIds: managers.map(({id}) => id),
    unattended: !assignees.some(({role, active}) => canTakeWork({role, active: active === 1})),
    technicians: technicians.map(row => ({id: row.id, onShift: isOnShift(row, now)})),
  };
}

/** In the app and by mail, a person gets the first of their `reasons` that they have switched on. */
async function notifyUser(
  org: OrgWrite,
  user: Row<'users'>,
  reasons: NotificationFacts[],
  order: OrderRow | undefined,
): Promise<void> {
  const muted: NotificationKind[] = JSON.parse(user.mutedNotices);
  const mailed: NotificationKind[] = user.email ? JSON.parse(user.mailedNotices) : [];
  const inApp = reasons.find(({kind}) => !muted.includes(kind));
  const byMail = reasons.find(({kind}) => mailed.includes(kind));
  if (inApp) {
    const push = {orgId: org.orgId, userId: user.id, pushToken: user.pushToken};
    for (const {position} of await appendToInbox(org.db, inApp)) {
      org.pushes.push({...push, position, notice: toNotification(inApp, order)});
    }
    await queueNotification(org, 'webhook', inApp);
  }
  if (byMail) {
    await queueNotification(org, 'mail', byMail);
  }
}

export async function notify(
  org: OrgWrite,
  due: DueNotification[],
  order: OrderRow | undefined,
  lateEntryId: string | null = null,
): Promise<void> {
  const userIds = new Set(due.map(({userId}) => userId));
  const users = await usersById(org, userIds);
  for (const userId of userIds) {
    const user = users.get(userId);
    if (user?.active && (!order || maySee(order, toActor(user, org.settings)))) {
      const shared = {id: randomUUID(), at: org.now, number: order?.number ?? null, lateEntryId};
      const reasons = due
        .filter(reason => reason.userId === userId)
        .map(reason => ({...reason, ...shared, call: flag(reason.call)}));
      await notifyUser(org, user, reasons, order);
    }
  }
}

export async function notifyOfChange(
  org: OrgWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<void> {
  if (before?.calledAt && before.calledAt !== after.calledAt) {
    await org.db.deleteFrom('reminders').where('number', '=', after.number).execute();
  }
  await notify(org, notificationsFor(before, after, actorId, await staffFor(org, after)), after);
}

interface LateEntryNews extends Pick<NotificationFacts, 'lateEntryId' | 'byUserId' | 'text'> {
  order: OrderRow | undefined;
}

export async function notifyOfLateEntry(
  org: OrgWrite,
  {lateEntryId, byUserId, text, order}: LateEntryNews,
): Promise<void> {
  const managers = await activeInRole(org.db, 'manager');
  await notify(
    org,
    managers.map(({id}) => ({kind: 'late_entry', userId: id, byUserId, text, call: false})),
    order,
    lateEntryId,
  );
}
