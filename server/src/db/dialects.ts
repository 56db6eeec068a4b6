import {
  type Expression,
  type Kysely,
  PostgresAdapter,
  type RawBuilder,
  sql,
  type SqlBool,
} from 'kysely';

/** The pieces of a query that SQLite and PostgreSQL spell differently. */
export interface Dialect {
  /** Ends a select that locks its rows until the transaction ends. */
  rowLock: Expression<unknown>;
  /** Each of `starts` begins a word of the `orderSearch` row. */
  matching(starts: string[]): Expression<SqlBool>;
  /** The rows of a select as the text of one JSON array, given each field's column. */
  jsonRows(columns: Record<string, string>, orderBy: string): RawBuilder<string>;
}

const pairs = (columns: Record<string, string>): Expression<unknown> =>
  sql.join(Object.entries(columns).flatMap(([field, column]) => [sql.lit(field), sql.ref(column)]));

const SQLITE: Dialect = {
  rowLock: sql``,
  matching: starts => sql`"orderSearch" match ${starts.map(start => `"${start}"*`).join(' ')}`,
  jsonRows: (columns, orderBy) =>
    sql`json_group_array(json_object(${pairs(columns)}) order by ${sql.ref(orderBy)})`,
};

const POSTGRES: Dialect = {
  rowLock: sql`for no key update`,
  matching: starts =>
    sql`"orderSearch".words @@ ${starts.map(start => `'${start}':*`).join(' & ')}::tsquery`,
  jsonRows: (columns, orderBy) =>
    sql`coalesce(json_agg(json_build_object(${pairs(columns)}) order by ${sql.ref(orderBy)})::text, '[]')`,
};

export const dialectOf = <Tables>(db: Kysely<Tables>): Dialect =>
  db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
