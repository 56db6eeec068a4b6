import type {Expression, RawBuilder, SqlBool} from 'kysely';
import type {Signal, SignalListener} from './signals';
import type {WholeDb} from './tables';

export interface SearchSql {
  /** The value to store in `orderSearch.words`. */
  stored(words: string[]): Expression<string>;
  /** Each of `starts` begins a word of the `orderSearch` row. */
  matching(starts: string[]): Expression<SqlBool>;
}

/** An open database, and all that SQLite and PostgreSQL do differently. */
export interface Engine {
  db: WholeDb;
  /** The file that another thread can open, where there is one. */
  file: string | null;
  ddl: {text: string; tableOptions: string; searchTable: string[]};
  search: SearchSql;
  /** Ends a select that locks its rows until the transaction ends. */
  rowLock: RawBuilder<unknown>;
  /** Makes transactions that span organizations take turns. */
  lockAccounts(transaction: WholeDb): Promise<void>;
  /** Runs a write transaction. The signals that it adds are heard if and when it commits. */
  write<T>(work: (transaction: WholeDb, signals: Signal[]) => Promise<T>): Promise<T>;
  announce(signal: Signal): Promise<void>;
  listen(listener: SignalListener): Promise<void>;
  close(): Promise<void>;
}
