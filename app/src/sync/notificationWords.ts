import type {UserNotification, NotificationKind} from '@mmt/domain';

const HEADLINES: Record<NotificationKind, string> = {
  assigned: 'Assigned to you',
  resolved: 'Resolved: is it fixed?',
  critical: 'Critical request',
  preventive: 'Preventive job for you',
  machine_down: 'Machine down',
  reminder: 'Still not answered',
  new_request: 'New request',
  handover: 'Handed over',
  reopened: 'Reopened',
  cancelled: 'Cancelled',
  comment: 'New comment',
  late_entry: 'Late entry',
};

export const notificationHeadline = (notice: UserNotification): string => HEADLINES[notice.kind];

export const notificationSubject = ({orderNumber, orderTitle}: UserNotification): string =>
  orderNumber === null ? '' : `#${orderNumber} ${orderTitle}`;
