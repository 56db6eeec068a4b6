import type {Signal, SignalListener} from './signals';
import type {UnscopedDb} from './tables';

/** An open database, and what SQLite and PostgreSQL do differently outside a query. */
export interface Engine {
  kind: 'sqlite' | 'postgres';
  db: UnscopedDb;
  /** The file that another thread can open, where there is one. */
  file: string | null;
  ddl: {text: string; tableOptions: string; searchTable: string[]};
  /** Makes transactions that span organizations take turns. */
  lockAccounts(transaction: UnscopedDb): Promise<void>;
  /** Reads from one snapshot, so that an order's row and its lists agree. */
  read<T>(work: (transaction: UnscopedDb) => Promise<T>): Promise<T>;
  /** Runs a write transaction. The signals that it adds are heard if and when it commits. */
  write<T>(work: (transaction: UnscopedDb, signals: Signal[]) => Promise<T>): Promise<T>;
  announce(signal: Signal): Promise<void>;
  listen(listener: SignalListener): Promise<void>;
  /** Gives unused room back to the disk. */
  compact(): Promise<void>;
  close(): Promise<void>;
}
