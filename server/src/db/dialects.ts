import {
  type Expression,
  type Kysely,
  PostgresAdapter,
  type RawBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import {UNOWNED_SQL} from './rawSql';

/** The pieces of a query that SQLite and PostgreSQL spell differently. */
export interface Dialect {
  /** Whether it reads the tables of a cross join in the order in which they are written. */
  keepsJoinOrder: boolean;
  /** Whether it looks at a query's values when it plans it. */
  plansByValues: boolean;
  /** Ends a select that locks its rows until the transaction ends. */
  rowLock: Expression<unknown>;
  /** `column in (values)`, where the select of values runs once however few rows are expected. */
  among(column: string, values: Expression<unknown>): Expression<SqlBool>;
  /** Each of `starts` begins a word of the `orderSearch` row. */
  matching(starts: string[]): Expression<SqlBool>;
  /** The rows of a select as the text of one JSON array, given each field's column. */
  jsonRows(columns: Record<string, string>, orderBy: string): RawBuilder<string>;
}

const pairs = (columns: Record<string, string>): Expression<unknown> =>
  sql.join(Object.entries(columns).flatMap(([field, column]) => [sql.lit(field), sql.ref(column)]));

/** SQLite's search index also lists the orders by each word's first letters, up to this many. */
const INDEXED_LETTERS = 3;
const MOST_ENDINGS = 10;

const firstWordFrom = (bound: Expression<string>): Expression<string> =>
  sql`${sql.raw(UNOWNED_SQL)}(select term from "orderWords" where term >= ${bound} limit 1)`;

/**
 * The FTS5 query for the words that begin with `start`. For a longer prefix FTS5 gathers every match
 * before it gives the first, and for whole words it does not. So a few such words are spelled out.
 */
function wordsFrom(start: string): Expression<string> {
  const prefix = sql`'"' || ${start} || '"*'`;
  const fits = sql`substr(word, 1, length(${start})) = ${start}`;
  const most = sql.lit(MOST_ENDINGS);
  const spelledOut = sql`${sql.raw(UNOWNED_SQL)}(with recursive known(word) as (
      select ${firstWordFrom(sql.val(start))}
      union all select ${firstWordFrom(sql`word || char(1)`)} from known where ${fits}
      limit ${most} + 1)
    select iif(count(*) between 1 and ${most},
      '(' || group_concat('"' || word || '"', ' OR ') || ')', ${prefix})
    from known where ${fits})`;
  return sql`iif(length(${start}) <= ${sql.lit(INDEXED_LETTERS)}, ${prefix}, ${spelledOut})`;
}

const SQLITE: Dialect = {
  keepsJoinOrder: true,
  plansByValues: false,
  rowLock: sql``,
  among: (column, values) => sql`${sql.ref(column)} in ${values}`,
  matching: starts =>
    sql`"orderSearch" match (${sql.join(starts.map(wordsFrom), sql` || ' AND ' || `)})`,
  jsonRows: (columns, orderBy) =>
    sql`json_group_array(json_object(${pairs(columns)}) order by ${sql.ref(orderBy)})`,
};

const POSTGRES: Dialect = {
  keepsJoinOrder: false,
  plansByValues: true,
  rowLock: sql`for no key update`,
  among: (column, values) => sql`${sql.ref(column)} = any(array${values})`,
  matching: starts =>
    sql`"orderSearch".words @@ ${starts.map(start => `'${start}':*`).join(' & ')}::tsquery`,
  jsonRows: (columns, orderBy) =>
    sql`coalesce(json_agg(json_build_object(${pairs(columns)}) order by ${sql.ref(orderBy)})::text, '[]')`,
};

export const dialectOf = <Tables>(db: Kysely<Tables>): Dialect =>
  db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
