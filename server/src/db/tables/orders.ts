import type {
  Activity,
  Attachment,
  LateEntry,
  OrderRow,
  PartUsage,
  StatusEvent,
  WorkLog,
} from '@mmt/domain';
import type {Entry, Flag, Json, Owned} from './columns';

type Flagged = 'machineDown' | 'prioritySet' | 'handedOver' | 'imported' | 'fromGuest';

interface OrdersTable
  extends
    Omit<OrderRow, 'asset' | 'totals' | 'assigneeIds' | 'duplicateOf' | Flagged>,
    Record<Flagged, Flag> {
  duplicateOf: Json | null;
  duplicates: Json;
  assigneeIds: Json;
  checklist: Json;
  minutes: number;
  labourCents: number;
  partsCents: number;
  totalCents: number;
  resolutionMinutes: number | null;
  dueKey: number;
  urgencyKey: number;
}

export interface OrderTables {
  orders: Owned<OrdersTable>;
  statusEvents: Entry<StatusEvent>;
  activity: Entry<Omit<Activity, 'detail'> & {detail: Json}>;
  workLogs: Entry<WorkLog>;
  partUsages: Entry<PartUsage>;
  attachments: Entry<Attachment>;
  /** Files that are still to be deleted. */
  removedPhotos: Owned<{storageKey: string; at: string}>;
  lateEntries: Owned<Omit<LateEntry, 'logs' | 'parts' | 'photos'> & {logs: Json; parts: Json}>;
  lateEntryPhotos: Owned<LateEntry['photos'][number] & {entryId: string}>;
}
