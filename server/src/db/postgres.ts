import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Engine} from './engine';
import type {Signal, SignalListener} from './signals';
import type {Tables, WholeDb} from './tables';

const CHANNEL = 'machine_maintenance';
const ACCOUNTS_LOCK = 0x6d6d74;
const RELINK_MS = 1000;

async function notify(db: WholeDb, signals: Signal[]): Promise<void> {
  if (signals.length > 0) {
    const payloads = signals.map(signal => JSON.stringify(signal));
    await sql`select pg_notify(${CHANNEL}, it) from unnest(${payloads}::text[]) as it`.execute(db);
  }
}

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
  const pool = new pg.Pool(config);
  // The pool drops a broken connection, and the query that used it fails. Unheard, the error event
  // would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool})});
  let stopListening: (() => Promise<void>) | undefined;

  return {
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
    search: {
      stored: words => sql`array_to_tsvector(${words}::text[])`,
      matching: starts =>
        sql`"orderSearch".words @@ ${starts.map(start => `'${start}':*`).join(' & ')}::tsquery`,
    },
    rowLock: sql`for no key update`,
    async lockAccounts(transaction) {
      await sql`select pg_advisory_xact_lock(${ACCOUNTS_LOCK})`.execute(transaction);
    },
    write: work =>
      db.transaction().execute(async transaction => {
        const signals: Signal[] = [];
        const result = await work(transaction, signals);
        await notify(transaction, signals);
        return result;
      }),
    announce: signal => notify(db, [signal]),
    async listen(listener) {
      stopListening = await keepListening(config, listener);
    },
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}
