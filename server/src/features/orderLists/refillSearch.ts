import {assetSearchText, partSearchText, searchKey} from '@mmt/domain';
import {scopeToOrg} from '@/db/scopeToOrg';
import type {UnscopedDb} from '@/db/tables';
import {indexOrders} from './searchIndex';

const BATCH = 500;

/** Stores anew the words that every asset, part and order is found by. */
export async function refillSearch(whole: UnscopedDb): Promise<void> {
  await whole.deleteFrom('orderSearch').execute();
  for (const org of await whole.selectFrom('organizations').selectAll().execute()) {
    const db = scopeToOrg(whole, org.orgId);
    for (const part of await db.selectFrom('parts').selectAll().execute()) {
      await db
        .updateTable('parts')
        .set({words: searchKey(partSearchText(part))})
        .where('id', '=', part.id)
        .execute();
    }
    for (const asset of await db.selectFrom('assets').selectAll().execute()) {
      await db
        .updateTable('assets')
        .set({words: searchKey(assetSearchText(asset))})
        .where('id', '=', asset.id)
        .execute();
    }
    for (let done = 0; done < org.lastNumber; done += BATCH) {
      const rows = await db
        .selectFrom('orders')
        .innerJoin('assets', 'assets.id', 'orders.assetId')
        .select(['number', 'title', 'description', 'name', 'tag'])
        .where('number', '>', done)
        .where('number', '<=', done + BATCH)
        .orderBy('number')
        .execute();
      await indexOrders(
        {db, slot: org.slot},
        rows.map(row => ({...row, asset: row})),
      );
    }
  }
}
