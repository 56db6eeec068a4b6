import {compileFunction} from 'node:vm';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';
import type {Engine} from './engine';
import type {Signal, SignalListener} from './signals';
import type {Tables} from './tables';

export const IN_MEMORY = ':memory:';

const CACHED_STATEMENTS = 500;

type Statement = ReturnType<SqliteDatabase['prepare']>;

/** The driver makes rows as slow dictionaries. Those of one object literal share a fast layout. */
function withQuickRows(statement: Sqlite.Statement): Statement {
  if (!statement.reader) {
    return statement;
  }
  const fields = statement
    .raw()
    .columns()
    .map(({name}, place) => `${JSON.stringify(name)}: values[${place}]`);
  const toRow = compileFunction(`return {${fields}}`, ['values']) as (values: unknown) => unknown;
  return {
    reader: true,
    all: parameters => statement.all(parameters).map(toRow),
    run: parameters => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) {
        yield toRow(values);
      }
    },
  };
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Statement>();
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text) {
      const statement = statements.get(text) ?? withQuickRows(connection.prepare(text));
      statements.set(text, statement);
      if (statements.size > CACHED_STATEMENTS) {
        const [oldest = ''] = statements.keys();
        statements.delete(oldest);
      }
      return statement;
    },
  };
}

/** A writer takes the write lock at once, so what it has read cannot change under it. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const mode = settings?.accessMode === 'read only' ? 'deferred' : 'immediate';
    await connection.executeQuery(CompiledQuery.raw(`begin ${mode}`));
  }
}

export function openSqlite(file: string, {readonly = false} = {}): Engine {
  const connection = new Sqlite(file, {readonly});
  if (!readonly) {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
  }
  // The system's own file cache stands behind this one.
  connection.pragma('cache_size = -4000');
  const database = withStatementCache(connection);
  const dialect = new SqliteDialect({database});
  dialect.createDriver = () => new LockingDriver({database});
  const db = new Kysely<Tables>({dialect});
  let listener: SignalListener | undefined;

  return {
    kind: 'sqlite',
    db,
    file: file === IN_MEMORY ? null : file,
    ddl: {
      text: 'text',
      tableOptions: 'without rowid',
      // The words arrive normalized, so the tokenizer only has to split them at spaces.
      searchTable: [
        `create virtual table "orderSearch" using fts5(words, content='', contentless_delete=1,
           detail=none, tokenize='ascii', prefix='1 2 3')`,
      ],
    },
    lockAccounts: async () => {},
    read: work => db.transaction().setAccessMode('read only').execute(work),
    async write(work) {
      const signals: Signal[] = [];
      const result = await db.transaction().execute(transaction => work(transaction, signals));
      signals.forEach(signal => listener?.hear(signal));
      return result;
    },
    announce: async signal => listener?.hear(signal),
    async listen(next) {
      listener = next;
    },
    compact: async () => void connection.exec('vacuum; pragma wal_checkpoint(truncate)'),
    close: () => db.destroy(),
  };
}

/** Takes a lock that the system frees when the process ends, however it ends. Null if it is held. */
export function lockFile(file: string): {close(): void} | null {
  const connection = new Sqlite(file, {timeout: 0});
  try {
    return connection.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    connection.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      return null;
    }
    throw error;
  }
}
