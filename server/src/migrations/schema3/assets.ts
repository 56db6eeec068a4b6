import {assetColumns, toAsset} from '@/features/assets/assetRows';
import {withOrderState} from '@/features/assets/assetState';
import {addColumns, index, int, ofAsset, type Upgrade} from '@/migrations/ddl';

/** Left to guess, SQLite takes an organization to have ten assets, and reads them all to find a tag. */
const SQLITE_STATISTICS = [
  `insert into sqlite_stat1 values ('assets', 'assets', '100000 1000 1')`,
  'analyze sqlite_schema',
];

export const assets: Upgrade = {
  // prettier-ignore
  statements: ({kind, text, maybeText, owned}) => [
    ...addColumns('assets', {
      tagSkeleton: `${text} default ''`, locationKey: `${text} default ''`, downSince: maybeText,
      progress: maybeText, work: maybeText, meterReadAt: maybeText, warning: maybeText,
      notes: maybeText, archivedAt: maybeText,
    }),
    `update assets set "archivedAt" = coalesce((select max("createdAt") from orders
       where orders."orgId" = assets."orgId" and "assetId" = assets.id), "createdAt")
       where status = 'archived'`,
    // Not unique, since a plant may already hold look-alikes.
    index('assets', 'skeleton', 'orgId, tagSkeleton'),
    index('assets', 'location', 'orgId, locationKey, sortKey, id'),
    owned('warningEvents', 'assetId, revision', {
      assetId: text, revision: int, kind: text, text, byUserId: text, byName: text, at: text,
    }, `${ofAsset} on delete cascade`),
    ...(kind === 'sqlite' ? SQLITE_STATISTICS : []),
  ],

  async fill(org) {
    for (const stored of (await org.db.selectFrom('assets').selectAll().execute()).map(toAsset)) {
      const asset = stored.hasActiveOrder ? await withOrderState(org, stored) : stored;
      const {id, orgId: _owner, ...columns} = assetColumns(asset);
      await org.db.updateTable('assets').set(columns).where('id', '=', id).execute();
    }
  },
};
