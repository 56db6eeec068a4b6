import type {
  Activity,
  Asset,
  Attachment,
  Invite,
  UserNotification,
  OrderRow,
  Part,
  PartUsage,
  Plan,
  Priority,
  Role,
  Status,
  StatusEvent,
  WorkLog,
} from '@mmt/domain';
import type {Generated, Kysely, Selectable} from 'kysely';

/** SQLite has no booleans, so both databases store 0 and 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

type Json = string;

/** A confined handle fills `orgId` in by itself. */
type Owned<Fields> = Omit<Fields, 'orgId'> & {orgId: Generated<string>};

/** An entry in one of an order's lists. */
type Entry<Fields> = Owned<Omit<Fields, 'workOrderId'> & {number: number; position: number}>;

interface Sorted {
  sortKey: string;
}

interface Searched extends Sorted {
  words: string;
}

interface OrganizationsTable {
  orgId: string;
  /** Gives the organization its own range of keys in the search index. */
  slot: number;
  name: string;
  currency: string;
  timeZone: string;
  createdAt: string;
  lastNumber: number;
  assetRevision: number;
}

interface UsersTable extends Sorted {
  id: string;
  orgId: string | null;
  authId: string;
  email: string;
  name: string;
  named: Flag;
  role: Role;
  hourlyRate: number;
  active: Flag;
  /** Some order names this person, so they can no longer leave. */
  hasHistory: Flag;
  pushToken: string | null;
  mutedNotices: Json;
}

interface OrdersTable extends Omit<OrderRow, 'asset' | 'totals' | 'machineDown' | 'assigneeIds'> {
  machineDown: Flag;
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

interface AssetsTable extends Omit<Asset, 'hasActiveOrder'>, Searched {
  hasActiveOrder: Flag;
  tagKey: string;
}

interface NotificationsTable extends Pick<
  UserNotification,
  'id' | 'kind' | 'at' | 'byUserId' | 'text'
> {
  userId: string;
  position: number;
  number: number | null;
  read: Flag;
}

/** The tables whose rows belong to one organization. */
export interface OrgTables {
  organizations: OrganizationsTable;
  users: UsersTable;
  invites: Owned<Invite & Sorted>;
  assets: Owned<AssetsTable>;
  deletedAssets: Owned<{id: string; revision: number}>;
  parts: Owned<Omit<Part, 'deleted'> & Searched & {deleted: Flag}>;
  plans: Owned<Omit<Plan, 'checklist' | 'active'> & Sorted & {checklist: Json; active: Flag}>;
  orders: Owned<OrdersTable>;
  /** Who raised or is assigned to each order, arranged for "this person's orders in this status". */
  orderPeople: Owned<{
    status: Status;
    userId: string;
    number: number;
    assigned: Flag;
    requested: Flag;
    dueKey: number;
    urgencyKey: number;
  }>;
  /** How many orders have each status, and how many active ones each assignee and due day (in UTC). */
  homeCounts: Owned<{kind: 'status' | 'assignee' | 'due'; key: string; count: number}>;
  /** Sums over the orders raised on each day and in each month of the organization's time zone. */
  periodTallies: Owned<{
    period: string;
    status: Status;
    priority: Priority;
    count: number;
    cents: number;
    resolved: number;
    resolutionMinutes: number;
  }>;
  assetTallies: Owned<{assetId: string; month: string; count: number; cents: number}>;
  /** The lowest and highest number among the orders raised on each day, in UTC. */
  orderDays: Owned<{day: string; first: number; last: number}>;
  orderSearch: {rowid: number; words: string};
  statusEvents: Entry<StatusEvent>;
  activity: Entry<Omit<Activity, 'detail'> & {detail: Json}>;
  workLogs: Entry<WorkLog>;
  partUsages: Entry<PartUsage>;
  attachments: Entry<Attachment>;
  notices: Owned<NotificationsTable>;
}

export interface Tables extends OrgTables {
  signInCodes: {
    email: string;
    position: number;
    salt: string;
    hash: string;
    createdAt: string;
    triesLeft: number;
  };
  sessions: {tokenHash: string; userId: string; usedAt: string};
  answers: {userId: string; key: string; status: number; body: Json | null; at: string};
  schemaVersions: {version: number};
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** Reaches every organization. Only accounts, the live hub and the preventive job get one. */
export type UnscopedDb = Kysely<Tables>;

/** Reaches one organization, whatever the query says. */
export type OrgDb = Kysely<OrgTables>;
