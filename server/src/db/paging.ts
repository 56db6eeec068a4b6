import {
  DomainError,
  type NamesMachine,
  type Page,
  possibleNames,
  searchTerms,
  searchWords,
} from '@mmt/domain';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import * as z from 'zod';
import {pageOf} from './pageOf';
import {prepared} from './prepared';
import type {OrgDb} from './tables';

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export function readCursor<T>(cursor: string, shape: z.ZodType<T>): T {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'This cursor did not come from this list. Start again without it.';
    throw new DomainError(400, 'bad_input', message, {fields: {cursor: message}});
  }
}

const storable = z.string().refine(text => !text.includes('\0'));
const sortedPlace = z.tuple([storable, storable]);

/** One page of a table that has a `sortKey`. */
export async function sortedPage<
  Db,
  Table extends keyof Db,
  T extends {sortKey: string; id: string},
  Item,
>(
  query: SelectQueryBuilder<Db, Table, T>,
  {limit, cursor}: PageRequest,
  toItem: (row: T) => Item,
): Promise<Page<Item>> {
  const rest = cursor
    ? query.where(sql<SqlBool>`("sortKey", id) > (${sql.join(readCursor(cursor, sortedPlace))})`)
    : query;
  const rows = await rest
    .orderBy(sql`"sortKey", id`)
    .limit(limit + 1)
    .execute();
  const {items, nextCursor} = pageOf(rows, limit, last => [last.sortKey, last.id]);
  return {items: items.map(toItem), nextCursor};
}

/** Sorts names as people do: without case or accents, and "Press 2" before "Press 10". */
export function sortKeyOf(name: string): string {
  const padded = searchWords(name)
    .join(' ')
    .replace(/\d+/g, digits => digits.padStart(8, '0'));
  return [...padded].slice(0, 120).join('');
}

const beginning = (start: string): string => `% ${start}%`;

const assetsLike = prepared((db: OrgDb, patterns: string[]) =>
  db.selectNoFrom(eb =>
    patterns.map((pattern, place) =>
      eb
        .selectFrom('assets')
        .select('id')
        .where('words', 'like', pattern)
        .limit(sql.lit(1))
        .as(`like${place}`),
    ),
  ),
);

/** Which names in a search, such as "Press 2" or "Hall C", are those of the plant's machines. */
export async function machineNames(db: OrgDb, search = ''): Promise<NamesMachine> {
  const asked = possibleNames(search);
  const [found] = asked.length > 0 ? await assetsLike(db, asked.map(beginning)) : [];
  return start => Boolean(found?.[`like${asked.indexOf(start)}`]);
}

/** Every term of the search begins a word of the row's `words`, which hold its `searchKey`. */
export const hasWords = (search?: string, namesMachine?: NamesMachine): Expression<SqlBool> =>
  expressionBuilder().and(
    searchTerms(search, namesMachine).map(term => sql<SqlBool>`words like ${beginning(term)}`),
  );
