import {type DatabaseConnection, DummyDriver, Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Engine} from './engine';
import {Pipeline, queryOf} from './pipeline';
import {preparedWrite, type Statement} from './prepared';
import type {Signal, SignalListener} from './signals';
import type {Tables, UnscopedDb} from './tables';

const CHANNEL = 'machine_maintenance';
const ACCOUNTS_LOCK = 0x6d6d74;
const RELINK_MS = 1000;
const KEPT_CONNECTIONS = 2;

const notify = preparedWrite((db: UnscopedDb, payload: string) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${payload})`.as('sent')),
);

/** Keeps one connection listening, and returns the way to end it. */
async function keepListening(
  config: pg.ClientConfig,
  listener: SignalListener,
): Promise<() => Promise<void>> {
  let link: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let ended = false;
  const connect = async (): Promise<void> => {
    const client = new pg.Client(config);
    link = client;
    client.on('notification', ({payload}) => payload && listener.hear(JSON.parse(payload)));
    // A failure also ends the connection, which is where it is dealt with.
    client.on('error', () => {});
    client.once('end', () => {
      if (!ended) {
        listener.linkChanged(false);
        retry = setTimeout(() => connect().catch(() => link.end()), RELINK_MS);
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    listener.linkChanged(true);
  };
  await connect();
  return async () => {
    ended = true;
    clearTimeout(retry);
    await link.end();
  };
}

/** Kysely's own transactions wait for each reply before they send the next statement. */
class NoTransactions extends DummyDriver {
  override beginTransaction(): never {
    throw new Error('Use the read or write of the engine.');
  }
}

/** Makes handles that compile their queries for PostgreSQL, and give them to a `run`. */
function handleMaker(
  pool: pg.Pool,
): (run: (statement: Statement) => Promise<pg.QueryResult | undefined>) => UnscopedDb {
  const dialect = new PostgresDialect({pool});
  const compiling = new Kysely({dialect}).getExecutor();
  const driver = new NoTransactions();
  let cursorCount = 0;
  return run => {
    const connection: DatabaseConnection = {
      async executeQuery(statement) {
        const result = await run(statement);
        return {rows: result?.rows ?? [], numAffectedRows: BigInt(result?.rowCount ?? 0)};
      },
      async *streamQuery({sql: text, parameters}, chunkSize = 100) {
        const ask = (command: string): Promise<pg.QueryResult | undefined> =>
          run({sql: command, parameters: []});
        // A cursor needs a transaction, and PostgreSQL says so where there is none.
        const cursor = `cursor${++cursorCount}`;
        await run({sql: `declare ${cursor} no scroll cursor for ${text}`, parameters});
        for (let more = true; more;) {
          const rows = (await ask(`fetch ${chunkSize} from ${cursor}`))?.rows ?? [];
          more = rows.length === chunkSize;
          yield {rows};
        }
        await ask(`close ${cursor}`);
      },
    };
    const executor = compiling.withConnectionProvider({
      provideConnection: work => work(connection),
    });
    return new Kysely<Tables>({config: {dialect}, dialect, driver, executor});
  };
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  // A connection that is closed for being idle takes its plans with it.
  const pool = new pg.Pool({...config, pipeline: true, min: KEPT_CONNECTIONS});
  // The pool drops a broken connection, and the query that used it fails. Unheard, the error event
  // would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const handleOn = handleMaker(pool);
  const db = handleOn(statement => pool.query(queryOf(statement)));
  const announcing = new Set<Promise<unknown>>();
  let stopListening: (() => Promise<void>) | undefined;

  return {
    kind: 'postgres',
    db,
    file: null,
    ddl: {
      // Byte order, as in SQLite, whatever the database's locale.
      text: 'text collate "C"',
      tableOptions: '',
      searchTable: [
        'create table "orderSearch" (rowid bigint primary key, words tsvector not null)',
        'create index "orderSearch_words" on "orderSearch" using gin (words)',
      ],
    },
    async lockAccounts(transaction) {
      await sql`select pg_advisory_xact_lock(${ACCOUNTS_LOCK})`.execute(transaction);
    },
    async read(work) {
      const begin = 'start transaction isolation level repeatable read read only';
      const pipeline = new Pipeline(await pool.connect(), begin);
      // What was read holds whatever becomes of the rollback, so nothing waits for it.
      return work(handleOn(statement => pipeline.run(statement))).finally(() => {
        pipeline.rollback();
      });
    },
    async write(work) {
      const pipeline = new Pipeline(await pool.connect(), 'begin');
      const transaction = handleOn(statement => pipeline.run(statement));
      const signals: Signal[] = [];
      let result;
      try {
        result = await work(transaction, signals);
        for (const signal of signals) {
          await notify(transaction, JSON.stringify(signal));
        }
      } catch (error) {
        await pipeline.rollback();
        throw error;
      }
      await pipeline.commit();
      return result;
    },
    async announce(signal) {
      const sending = notify(db, JSON.stringify(signal)).finally(() => announcing.delete(sending));
      announcing.add(sending);
      await sending;
    },
    async listen(listener) {
      stopListening = await keepListening(config, listener);
    },
    compact: async () => void (await pool.query('vacuum (full, analyze) answers')),
    async close() {
      await Promise.allSettled(announcing);
      await stopListening?.();
      await pool.end();
    },
  };
}
