import {DAY_MS, maySee, nextMailAt} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';
import type {OrgContext} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {findUser, toActor} from '@/db/users';
import {ordersOf, toNotification} from '@/features/notifications/notificationRows';
import type {Mailer} from '@/mail';
import type {Lane} from './lanes';
import {type MailItem, notificationMail} from './notificationMail';
import type {OutboxContent} from './outboxRows';
import type {PostWebhook} from './webhook';

const MOST_IN_A_MAIL = 5000;

export interface Transports extends Pick<FastifyInstance, 'publicUrlOf'> {
  mailer: Mailer;
  postWebhook?: PostWebhook;
}

export type OutboxStep =
  | {type: 'send'; rows: Row<'outbox'>[]; send(): Promise<unknown> | undefined}
  | {type: 'drop'; rows: Row<'outbox'>[]}
  | {type: 'wait'; rows: Row<'outbox'>[]; until: string | null};

/** Who an event is for, as a webhook's receiver reads it. */
export async function addresseeOf(
  {db}: OrgContext,
  user: Row<'users'>,
): Promise<{organization: {id: string; name: string}; recipient: object}> {
  const {id, name, email, role, pushToken} = user;
  const organization = await db
    .selectFrom('organizations')
    .select(['orgId as id', 'name'])
    .executeTakeFirstOrThrow();
  return {organization, recipient: {id, name, email, role, pushToken}};
}

/** A day counts only once it has been tried, since the server itself may have been off. */
const isGivenUp = ({at, attempts}: Row<'outbox'>, now: string): boolean =>
  attempts > 0 && Date.parse(now) - Date.parse(at) > DAY_MS;

async function mailWaitsUntil(
  {db}: OrgContext,
  first: Row<'outbox'>,
  now: string,
): Promise<string> {
  const last = await db
    .selectFrom('lastMails')
    .selectAll()
    .where('userId', '=', first.recipientId)
    .executeTakeFirst();
  return nextMailAt(last && {sentAt: last.sentAt, call: last.call === 1}, first.call === 1, now);
}

async function notificationStep(
  org: OrgContext,
  {channel, recipientId}: Lane,
  rows: Row<'outbox'>[],
  {mailer, postWebhook, publicUrlOf}: Transports,
  now: string,
): Promise<OutboxStep> {
  const user = await findUser(org, recipientId);
  const orders = await ordersOf(org.db, rows);
  const [first, ...rest] = rows.map((row): MailItem & {row: Row<'outbox'>} => {
    const order = orders.get(row.number);
    const notification = toNotification(JSON.parse(row.content).notification, order);
    return {row, order, notification, wasCall: row.call === 1};
  });
  if (!user?.active || !first) {
    return {type: 'drop', rows};
  }
  const stale = [first, ...rest].filter(
    ({row, order, notification: {kind, call}}) =>
      isGivenUp(row, now) ||
      (kind === 'reminder' && !call) ||
      (kind === 'late_entry' && user.role !== 'manager') ||
      (order && !maySee(order, toActor(user, org.settings))),
  );
  if (stale.length > 0) {
    return {type: 'drop', rows: stale.map(({row}) => row)};
  }

  const addressee = await addresseeOf(org, user);
  const publicUrl = await publicUrlOf(org);
  if (channel === 'mail') {
    const letterhead = {...addressee.organization, timeZone: org.timeZone, publicUrl};
    const mail = notificationMail(user.email ?? '', [first, ...rest], letterhead);
    return {type: 'send', rows, send: () => mailer.send?.(mail)};
  }
  const {notification, order} = first;
  const url = order ? `${publicUrl}/app/orders/${order.id}` : null;
  const data = {...addressee, notification, url};
  const event = {type: 'notification', timestamp: notification.at, data} as const;
  return {type: 'send', rows, send: () => postWebhook?.(notification.id, event)};
}

/** What to do next for a lane, by how things stand now and not when its rows were queued. */
export async function nextStep(
  org: OrgContext,
  lane: Lane,
  transports: Transports,
  now: string,
): Promise<OutboxStep | undefined> {
  const byMail = lane.channel === 'mail';
  const rows = await org.db
    .selectFrom('outbox')
    .selectAll()
    .where('channel', '=', lane.channel)
    .where('recipientId', '=', lane.recipientId)
    // An event that the receiver always refuses must not hold up the rest.
    .$if(!byMail, query => query.orderBy('attempts'))
    .orderBy('call', 'desc')
    .orderBy('at')
    .orderBy('number')
    .limit(byMail ? MOST_IN_A_MAIL : 1)
    .execute();
  const [first] = rows;
  if (!first) {
    return undefined;
  }
  const content: OutboxContent = JSON.parse(first.content);
  if ('invite' in content) {
    const invite = {
      ...content.invite,
      id: first.id,
      appUrl: `${await transports.publicUrlOf(org)}/app/`,
    };
    return isGivenUp(first, now)
      ? {type: 'wait', rows, until: null}
      : {type: 'send', rows, send: () => transports.mailer.sendInvite(invite)};
  }
  const until = byMail ? await mailWaitsUntil(org, first, now) : now;
  return until > now
    ? {type: 'wait', rows, until}
    : notificationStep(org, lane, rows, transports, now);
}
