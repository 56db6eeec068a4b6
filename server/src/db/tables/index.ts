import type {Kysely, Selectable} from 'kysely';
import type {AccountTables, SignInTables} from './accounts';
import type {AnalyticsTables} from './analytics';
import type {AssetTables} from './assets';
import type {ImportTables} from './imports';
import type {NotificationTables} from './notifications';
import type {OrderListTables} from './orderLists';
import type {OrderTables} from './orders';
import type {PartTables} from './parts';
import type {PlanTables} from './plans';
import type {SyncTables} from './sync';
import type {Json} from './columns';

export {type Flag, flag} from './columns';

/** The tables whose rows belong to one organization. */
export interface OrgTables
  extends
    AccountTables,
    AnalyticsTables,
    AssetTables,
    ImportTables,
    NotificationTables,
    OrderListTables,
    OrderTables,
    PartTables,
    PlanTables,
    SyncTables {}

export interface Tables extends OrgTables, SignInTables {
  /** The reply to each idempotency key. With a `location`, the record is read from there again. */
  answers: {
    userId: string;
    key: string;
    target: string | null;
    status: number;
    body: Json | null;
    location: string | null;
    at: string;
  };
  schemaVersions: {version: number};
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** Reaches every organization. Only accounts, the live hub and the preventive job get one. */
export type UnscopedDb = Kysely<Tables>;

/** Reaches one organization, whatever the query says. */
export type OrgDb = Kysely<OrgTables>;
