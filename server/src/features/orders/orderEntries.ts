import type {Order} from '@mmt/domain';
import type {Plant, PlantWrite} from '../../db/plant';
import {prepared} from '../../db/prepared';
import type {PlantDb, Row} from '../../db/tables';
import {type StoredOrder, toOrderRow} from './orderRows';

/** The table behind each of an order's lists. */
export const TABLES = {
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

const QUERIES = LISTS.map(list => ({
  list,
  select: prepared((db: PlantDb, numbers: number[]) =>
    db
      .selectFrom(TABLES[list])
      .selectAll()
      .where('number', 'in', numbers)
      .orderBy('number')
      .orderBy('position'),
  ),
  insert: prepared((db: PlantDb, rows: EntryRow[]) => db.insertInto(TABLES[list]).values(rows)),
}));

// Adding to the rest is many times quicker than spreading it into a second copy.
function toEntry(row: EntryRow, workOrderId: string): Entry {
  const {orgId: _orgId, number: _number, position: _position, ...fields} = row;
  const detail = 'detail' in fields && {detail: JSON.parse(fields.detail)};
  return Object.assign(fields, {workOrderId}, detail) as Entry;
}

export function toEntryRow(entry: Entry, {orgId, number}: Order, position: number): EntryRow {
  const {workOrderId: _workOrderId, ...fields} = entry;
  const detail = 'detail' in fields && {detail: JSON.stringify(fields.detail)};
  return Object.assign(fields, {orgId, number, position}, detail) as EntryRow;
}

/** Whole orders, with one query for each list however many orders there are. */
export async function withEntries({db}: Plant, rows: StoredOrder[]): Promise<Order[]> {
  const orders = new Map<number, Order>(
    rows.map(row => [
      row.number,
      Object.assign(toOrderRow(row), {
        checklist: JSON.parse(row.checklist),
        events: [],
        activity: [],
        logs: [],
        parts: [],
        attachments: [],
      }),
    ]),
  );
  for (const {list, select} of orders.size > 0 ? QUERIES : []) {
    const found = await select(db, [...orders.keys()]);
    for (const row of found as EntryRow[]) {
      const order = orders.get(row.number);
      if (order) {
        (order[list] as Entry[]).push(toEntry(row, order.id));
      }
    }
  }
  return [...orders.values()];
}

/** Rewrites each list from its first changed entry on, which for a timeline is only an append. */
export async function saveEntries(
  {db}: PlantWrite,
  before: Order | null,
  after: Order,
): Promise<void> {
  for (const {list, insert} of QUERIES) {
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
