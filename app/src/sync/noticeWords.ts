import type {Notice, NoticeKind} from '@mmt/domain';

const HEADLINES: Record<NoticeKind, string> = {
  assigned: 'Assigned to you',
  resolved: 'Resolved: is it fixed?',
  critical: 'Critical request',
  preventive: 'Preventive job for you',
  machine_down: 'Machine down',
  reopened: 'Reopened',
  cancelled: 'Cancelled',
  comment: 'New comment',
  late_entry: 'Late entry',
};

export const noticeHeadline = (notice: Notice): string => HEADLINES[notice.kind];

export const noticeSubject = ({orderNumber, orderTitle}: Notice): string =>
  orderNumber === null ? '' : `#${orderNumber} ${orderTitle}`;
