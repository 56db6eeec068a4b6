import {type Activity, type Order, orderSchema} from '@mmt/domain';
import {expressionBuilder, type SelectQueryBuilder} from 'kysely';
import {dialectOf} from '@/db/dialects';
import type {OrgWrite} from '@/db/orgContext';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb, OrgTables, Row} from '@/db/tables';
import {type StoredOrder, storedOrders, toOrderRow} from './orderRows';

/** The table behind each of an order's lists. */
const TABLES = {
  events: 'statusEvents',
  activity: 'activity',
  logs: 'workLogs',
  parts: 'partUsages',
  attachments: 'attachments',
} as const;

type List = keyof typeof TABLES;
type Entry = Order[List][number];
type EntryRow = {[Name in List]: Row<(typeof TABLES)[Name]>}[List];

export const LISTS = Object.keys(TABLES) as List[];

const INSERTS = LISTS.map(list => ({
  list,
  insert: preparedWrite((db: OrgDb, rows: EntryRow[]) => db.insertInto(TABLES[list]).values(rows)),
}));

export type WholeOrder = StoredOrder & Record<List, string>;

/** Orders with each of their lists as JSON, so that one statement reads everything. */
export function wholeOrders(
  db: OrgDb,
): SelectQueryBuilder<OrgTables, 'orders' | 'assets', WholeOrder> {
  const lists = LISTS.map(list => {
    const fields = Object.keys(orderSchema.shape[list].element.shape);
    const columns = fields.map(field => [
      field,
      field === 'workOrderId' ? 'orders.id' : `entry.${field}`,
    ]);
    const json = dialectOf(db).jsonRows(Object.fromEntries(columns), 'entry.position');
    return expressionBuilder<OrgTables, 'orders'>()
      .selectFrom(`${TABLES[list]} as entry` as 'activity as entry')
      .select(json.as('json'))
      .whereRef('entry.number', '=', 'orders.number')
      .as(list);
  });
  return storedOrders(db).select(lists).$castTo<WholeOrder>();
}

export function toOrder(row: WholeOrder): Order {
  const activity: (Omit<Activity, 'detail'> & {detail: string})[] = JSON.parse(row.activity);
  // Adding to the row is many times quicker than spreading it into a second copy.
  return Object.assign(toOrderRow(row), {
    checklist: JSON.parse(row.checklist),
    duplicates: JSON.parse(row.duplicates),
    events: JSON.parse(row.events),
    activity: activity.map(entry => Object.assign(entry, {detail: JSON.parse(entry.detail)})),
    logs: JSON.parse(row.logs),
    parts: JSON.parse(row.parts),
    attachments: JSON.parse(row.attachments),
  });
}

function toEntryRow(entry: Entry, {orgId, number}: Order, position: number): EntryRow {
  const {workOrderId: _workOrderId, ...fields} = entry;
  const detail = 'detail' in fields && {detail: JSON.stringify(fields.detail)};
  return Object.assign(fields, {orgId, number, position}, detail) as EntryRow;
}

/** Rewrites each list from its first changed entry on, which for a timeline is only an append. */
export async function saveEntries(
  {db}: OrgWrite,
  before: Order | null,
  after: Order,
): Promise<void> {
  for (const {list, insert} of INSERTS) {
    const old: Entry[] = before?.[list] ?? [];
    const entries: Entry[] = after[list];
    const changed = old.findIndex((entry, position) => entry !== entries[position]);
    if (changed >= 0) {
      await db
        .deleteFrom(TABLES[list])
        .where('number', '=', after.number)
        .where('position', '>=', changed)
        .execute();
    }
    const kept = changed >= 0 ? changed : old.length;
    const rows = entries
      .slice(kept)
      .map((entry, offset) => toEntryRow(entry, after, kept + offset));
    if (rows.length > 0) {
      await insert(db, rows);
    }
  }
}
