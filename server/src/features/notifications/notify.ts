import {randomUUID} from 'node:crypto';
import {
  type LateEntryInput,
  maySee,
  type DueNotification,
  notificationsFor,
  type Order,
} from '@mmt/domain';
import {toActor, usersById} from '@/db/users';
import type {OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {activeManagerIds} from '@/features/users/userRows';

type Subject = Pick<Order, 'id' | 'number' | 'title'>;

const ANY_MANAGER = 'a manager';

const appendNotice = prepared(
  (db: OrgDb, row: Omit<Row<'notices'>, 'orgId' | 'position' | 'read'>) =>
    db
      .insertInto('notices')
      .values(eb => ({
        ...row,
        read: 0,
        position: eb
          .selectFrom('notices')
          .select(last =>
            last(last.fn.coalesce(last.fn.max('position'), last.lit(0)), '+', 1).as('next'),
          )
          .where('userId', '=', row.userId),
      }))
      .returning('position'),
);

/** Stores each notice for those who want it, and queues it for the push gateway. */
async function deliver(
  org: OrgWrite,
  due: DueNotification[],
  order: Subject | undefined,
  byUserId: string | null,
  entitled: Parameters<typeof maySee>[0] | null,
): Promise<void> {
  const {db, orgId, now: at} = org;
  const people = await usersById(
    org,
    due.map(each => each.userId),
  );
  for (const {userId, kind, text} of due) {
    const person = people.get(userId);
    if (
      !person?.active ||
      JSON.parse(person.mutedNotices).includes(kind) ||
      (entitled && !maySee(entitled, toActor(person, org.settings)))
    ) {
      continue;
    }
    const facts = {id: randomUUID(), kind, at, byUserId, text};
    const stored = await appendNotice(db, {userId, number: order?.number ?? null, ...facts});
    const about = {
      workOrderId: order?.id ?? null,
      orderNumber: order?.number ?? null,
      orderTitle: order?.title ?? null,
    };
    const notice = {...facts, ...about, read: false};
    const {pushToken} = person;
    org.pushes.push(...stored.map(({position}) => ({orgId, userId, pushToken, position, notice})));
  }
}

export async function notifyOfChange(
  org: OrgWrite,
  before: Order | null,
  after: Order,
  actorId: string | null,
): Promise<void> {
  const dueTo = (managerIds: string[]): DueNotification[] =>
    notificationsFor(before, after, actorId, managerIds);
  // Few changes concern the managers, so a stand-in shows whether to look them up.
  const draft = dueTo([ANY_MANAGER]);
  const due = draft.some(({userId}) => userId === ANY_MANAGER)
    ? dueTo(await activeManagerIds(org))
    : draft;
  await deliver(org, due, after, actorId, after);
}

/** It works the same whether or not the order exists, so the sender learns nothing from it. */
export async function sendLateEntry(
  org: OrgWrite,
  senderId: string,
  {workOrderId, text}: LateEntryInput,
): Promise<void> {
  const order = await org.db
    .selectFrom('orders')
    .select(['id', 'number', 'title'])
    .where('id', '=', workOrderId)
    .executeTakeFirst();
  const managerIds = await activeManagerIds(org);
  await deliver(
    org,
    managerIds.map(userId => ({kind: 'late_entry', userId, text})),
    order,
    senderId,
    null,
  );
}
