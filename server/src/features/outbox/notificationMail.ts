import {
  notificationHeadline,
  notificationPlace,
  notificationSubject,
  type OrderRow,
  type UserNotification,
} from '@mmt/domain';
import {digestOf} from '@/http/sessions';
import type {Mail} from '@/mail';

export interface MailItem {
  notification: UserNotification;
  order: OrderRow | undefined;
  /** It began as a call, which may have been answered while the mail waited. */
  wasCall: boolean;
}

interface Letterhead {
  name: string;
  timeZone: string;
  publicUrl: string;
}

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Every line is marked, so that what a user typed cannot pass for our words or our link. */
const quoted = (text: string | null | undefined): string[] =>
  text ? text.split(/[\r\n]+/).map(line => `> ${line}`) : [];

function whatAndWhere(notification: UserNotification): string {
  const {kind, machineDown} = notification;
  const stopped = machineDown && kind !== 'machine_down' ? ', machine down' : '';
  return [notificationHeadline(notification) + stopped, notificationPlace(notification)]
    .filter(Boolean)
    .join(' - ');
}

function paragraphOf(
  {notification, order, wasCall}: MailItem,
  clock: Intl.DateTimeFormat,
  publicUrl: string,
): string {
  const {kind, at, text, lateEntryId} = notification;
  const asksForWork = wasCall || kind === 'assigned' || kind === 'new_request';
  const ended = order?.answeredByName
    ? `${order.answeredByName} has answered it.`
    : 'It no longer needs an answer.';
  return [
    whatAndWhere(notification),
    notificationSubject(notification),
    ...quoted(text ?? (asksForWork ? order?.description : null)),
    clock.format(new Date(at)),
    wasCall && !order?.calledAt ? ended : '',
    `${publicUrl}/app/${order && !lateEntryId ? `orders/${order.id}` : 'inbox'}`,
  ]
    .map(oneLine)
    .filter(Boolean)
    .join('\n');
}

/** One mail for all that is new to someone. Its subject is the first item's. */
export function notificationMail(
  to: string,
  items: [MailItem, ...MailItem[]],
  {name, timeZone, publicUrl}: Letterhead,
): Mail {
  const [{notification: first}, ...rest] = items;
  const more = rest.length > 0 ? ` (and ${rest.length} more)` : '';
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return {
    to,
    id: digestOf(
      items
        .map(({notification}) => notification.id)
        .sort()
        .join(),
    ),
    subject: oneLine([whatAndWhere(first), first.orderTitle].filter(Boolean).join(' - ') + more),
    paragraphs: [
      ...items.map(item => paragraphOf(item, clock, publicUrl)),
      `${oneLine(name)}, Machine Maintenance. You choose what is mailed to you under Settings.`,
    ],
  };
}
