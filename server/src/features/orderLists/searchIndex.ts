import {type Asset, findableWords, orderSearchText, type SearchedOrder} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';

/** An order's key in the search index is its organization's first key plus its number. */
const KEYS_PER_PLANT = 2 ** 32;
export const firstSearchKey = ({slot}: Pick<OrgContext, 'slot'>): number => slot * KEYS_PER_PLANT;

/** PostgreSQL takes words of up to 2 kB, and a search has at most 200 characters. */
const LONGEST_WORD = 400;
const BATCH = 200;

export const shortened = (word: string): string =>
  word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join('') : word;

/** Both databases split the words at spaces, and take each as it is. */
const insertWords = preparedWrite((db: OrgDb, rows: Row<'orderSearch'>[]) =>
  db.insertInto('orderSearch').values(rows),
);

export async function indexOrders(
  org: Pick<OrgContext, 'db' | 'slot'>,
  orders: SearchedOrder[],
): Promise<void> {
  const rows = orders.map(order => ({
    rowid: firstSearchKey(org) + order.number,
    words: findableWords(orderSearchText(order)).map(shortened).join(' '),
  }));
  if (rows.length > 0) {
    await insertWords(org.db, rows);
  }
}

export async function reindexOrders(org: OrgWrite, orders: SearchedOrder[]): Promise<void> {
  const keys = orders.map(order => firstSearchKey(org) + order.number);
  await org.db.deleteFrom('orderSearch').where('rowid', 'in', keys).execute();
  await indexOrders(org, orders);
}

/** Orders are found by their asset's name, tag and location, so those follow a change. */
export async function reindexAsset(org: OrgWrite, asset: Asset): Promise<void> {
  const numbers = await org.db
    .selectFrom('orders')
    .select('number')
    .where('assetId', '=', asset.id)
    .execute();
  const all = numbers.map(row => row.number).sort((a, b) => a - b);
  for (let start = 0; start < all.length; start += BATCH) {
    const rows = await org.db
      .selectFrom('orders')
      .select(['number', 'title', 'description', 'resolutionNote'])
      .where('number', 'in', all.slice(start, start + BATCH))
      .orderBy('number')
      .execute();
    await reindexOrders(
      org,
      rows.map(row => ({...row, asset})),
    );
  }
}
