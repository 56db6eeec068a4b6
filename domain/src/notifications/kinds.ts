/** The kinds of notification that a person can switch off in the app. */
export const MUTABLE_KINDS = [
  'machine_down',
  'critical',
  'reminder',
  'new_request',
  'assigned',
  'preventive',
  'handover',
  'resolved',
  'reopened',
  'cancelled',
  'comment',
] as const;

/** A late entry always arrives in the app, since nothing else leads a manager to it. */
export const NOTIFICATION_KINDS = [...MUTABLE_KINDS, 'late_entry'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const MAILED_BY_DEFAULT: readonly NotificationKind[] = [
  'machine_down',
  'critical',
  'reminder',
  'assigned',
  'preventive',
  'resolved',
  'cancelled',
];

/** The ways in which a notification reaches someone whose app is closed. */
export const CHANNELS = ['mail', 'webhook'] as const;
export type Channel = (typeof CHANNELS)[number];
