import {assetSearchText, partSearchText, searchKey} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {sortKeyOf} from '@/db/paging';
import {Fixed, preparedWrite} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {indexOrders} from './searchIndex';

const BATCH = 500;

const storeWords = preparedWrite(
  (db: OrgDb, table: Fixed<'assets' | 'parts'>, id: string, sortKey: string, words: string) =>
    db.updateTable(table.value).set({sortKey, words}).where('id', '=', id),
);

/** Stores anew the words that assets, parts and orders are found by, once `orderSearch` is emptied. */
export async function refillSearch(org: OrgContext): Promise<void> {
  const {db} = org;
  for (const part of await db.selectFrom('parts').selectAll().execute()) {
    const words = searchKey(partSearchText(part));
    await storeWords(db, new Fixed('parts'), part.id, sortKeyOf(part.name), words);
  }
  for (const asset of await db.selectFrom('assets').selectAll().execute()) {
    const words = searchKey(assetSearchText(asset));
    await storeWords(db, new Fixed('assets'), asset.id, sortKeyOf(asset.name), words);
  }
  const {lastNumber} = await db
    .selectFrom('organizations')
    .select('lastNumber')
    .executeTakeFirstOrThrow();
  for (let done = 0; done < lastNumber; done += BATCH) {
    const rows = await db
      .selectFrom('orders')
      .crossJoin('assets')
      .whereRef('assets.id', '=', 'orders.assetId')
      .select(['number', 'title', 'description', 'resolutionNote', 'name', 'tag', 'location'])
      .where('number', '>', done)
      .where('number', '<=', done + BATCH)
      .orderBy('number')
      .execute();
    await indexOrders(
      org,
      rows.map(row => ({...row, asset: row})),
    );
  }
}
