export const STATUSES = [
  'open',
  'assigned',
  'in_progress',
  'on_hold',
  'resolved',
  'closed',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  open: 'Open',
  assigned: 'Assigned',
  in_progress: 'In progress',
  on_hold: 'On hold',
  resolved: 'Resolved',
  closed: 'Closed',
  cancelled: 'Cancelled',
};

export const ACTIVE_STATUSES: readonly Status[] = ['open', 'assigned', 'in_progress', 'on_hold'];

/** The statuses that something can still follow. */
export const LIVE_STATUSES: readonly Status[] = [...ACTIVE_STATUSES, 'resolved'];

export const isActive = (status: Status): boolean => ACTIVE_STATUSES.includes(status);

export const isFinal = (status: Status): boolean => !LIVE_STATUSES.includes(status);

/** From least to most urgent. */
export const PRIORITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const CATEGORIES = ['mechanical', 'electrical', 'hydraulic', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const ROLES = ['requester', 'technician', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const ASSET_STATUSES = ['running', 'down', 'archived'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const PHOTO_KINDS = ['issue', 'after'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const VERIFY_METHODS = ['scanned', 'typed'] as const;
export type VerifyMethod = (typeof VERIFY_METHODS)[number];

export const ACTIONS = [
  'assign',
  'start',
  'hold',
  'resume',
  'resolve',
  'reopen',
  'close',
  'cancel',
] as const;
export type Action = (typeof ACTIONS)[number];
/** Actions that exist only where technicians take work. They add no status and no transition. */
export type ShiftAction = 'take' | 'handover';

/** How far a report has got: its status, and before work starts, whether it is seen or answered. */
export const STAGES = ['seen', 'answered', ...STATUSES] as const;
export type Stage = (typeof STAGES)[number];
