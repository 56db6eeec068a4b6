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
  answers: {userId: string; key: string; status: number; body: Json | null; at: string};
  schemaVersions: {version: number};
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** Reaches every organization. Only accounts, the live hub and the preventive job get one. */
export type UnscopedDb = Kysely<Tables>;

/** Reaches one organization, whatever the query says. */
export type OrgDb = Kysely<OrgTables>;
