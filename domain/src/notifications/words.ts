import {nameWithTag} from '../assets/names';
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

export function notificationHeadline({kind, joined, awaitsClose}: UserNotification): string {
  if (joined) {
    return 'Joined to another report';
  }
  return kind === 'resolved' && awaitsClose ? 'Resolved: is it fixed?' : HEADLINES[kind];
}

export const notificationSubject = ({orderNumber, orderTitle}: UserNotification): string =>
  orderNumber === null ? '' : `#${orderNumber} ${orderTitle}`;

/** The machine and where it stands. */
export const notificationPlace = ({asset}: UserNotification): string =>
  asset ? [nameWithTag(asset), asset.location].filter(Boolean).join(', ') : '';
