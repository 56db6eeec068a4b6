/** The kinds of notification that a person can switch off. */
export const MUTABLE_KINDS = [
  'assigned',
  'resolved',
  'critical',
  'preventive',
  'machine_down',
  'reopened',
  'cancelled',
  'comment',
] as const;

/** A late entry always arrives: the notification is its only copy on the server. */
export const NOTIFICATION_KINDS = [...MUTABLE_KINDS, 'late_entry'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
