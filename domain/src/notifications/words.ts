import type {NotificationKind} from './kinds';
import type {UserNotification} from './schemas';

const HEADLINES: Record<NotificationKind, string> = {
  machine_down: 'Machine down',
  critical: 'Critical request',
  reminder: 'Still not answered',
  new_request: 'New request',
  assigned: 'Assigned to you',
  preventive: 'Preventive job for you',
  handover: 'Handed over',
  resolved: 'Resolved',
  reopened: 'Reopened',
  cancelled: 'Cancelled',
  comment: 'New comment',
  late_entry: 'Late entry',
};

export const notificationHeadline = ({kind, awaitsClose}: UserNotification): string =>
  kind === 'resolved' && awaitsClose ? 'Resolved: is it fixed?' : HEADLINES[kind];

export const notificationSubject = ({orderNumber, orderTitle}: UserNotification): string =>
  orderNumber === null ? '' : `#${orderNumber} ${orderTitle}`;

/** The machine and where it stands. */
export const notificationPlace = ({asset}: UserNotification): string =>
  asset ? [`${asset.name} (${asset.tag})`, asset.location].filter(Boolean).join(', ') : '';
