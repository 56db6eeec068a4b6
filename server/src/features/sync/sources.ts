import {maySee, planSchema, type SyncKind, type SyncRecords, userSummarySchema} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {type Caller, maySeeAsset} from '@/http/sessions';
import {toAsset} from '@/features/assets/assetRows';
import {toPart} from '@/features/parts/catalogue';
import {toPlan} from '@/features/plans/planRows';
import {selectMembers, toUser} from '@/features/users/userRows';
import {firstOrderIds, loadOrders, visibleAmong} from './orderSource';

/** How one kind of record is read, and who gets what of it. */
export interface Source<Item> {
  /** Whether this user gets any. */
  isFor(viewer: Caller): boolean;
  /** Leaves out those that are gone. */
  load(org: OrgContext, ids: string[]): Promise<Item[]>;
  /** The record as this user gets it, if they do. */
  shownTo?(viewer: Caller, record: Item): Item | undefined;
  /** Sorts out the ids that are worth loading. */
  visibleAmong?(org: OrgContext, ids: string[], viewers: Caller[]): Promise<string[]>;
  /** What a new copy starts with, where that is not everything. */
  firstIds?(org: OrgContext, viewer: Caller): Promise<string[] | undefined>;
}

export const SOURCES: {[Kind in SyncKind]: Source<SyncRecords[Kind]>} = {
  users: {
    isFor: viewer => !viewer.guest,
    load: async ({db}, ids) =>
      (await selectMembers(db).where('id', 'in', ids).execute()).map(row => toUser(row)),
    shownTo: (viewer, user) => (viewer.role === 'manager' ? user : userSummarySchema.parse(user)),
  },
  orders: {
    isFor: () => true,
    load: loadOrders,
    shownTo: (viewer, order) => (maySee(order, viewer) ? order : undefined),
    visibleAmong,
    firstIds: firstOrderIds,
  },
  assets: {
    isFor: () => true,
    load: async ({db}, ids) =>
      (await db.selectFrom('assets').selectAll().where('id', 'in', ids).execute()).map(toAsset),
    shownTo: (viewer, asset) => (maySeeAsset(viewer, asset.id) ? asset : undefined),
    firstIds: async (_org, viewer) => viewer.guestAssetIds,
  },
  parts: {
    isFor: viewer => !viewer.guest,
    load: async ({db}, ids) =>
      (await db.selectFrom('parts').selectAll().where('id', 'in', ids).execute())
        .map(toPart)
        .filter(part => !part.deleted),
  },
  plans: {
    isFor: viewer => viewer.role === 'manager',
    load: async ({db}, ids) =>
      (await db.selectFrom('plans').selectAll().where('id', 'in', ids).execute()).map(row =>
        planSchema.parse(toPlan(row)),
      ),
  },
};
