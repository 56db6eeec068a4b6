import {Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql} from 'kysely';
import pg from 'pg';
import type {Engine} from './engine';
import type {Signal, SignalListener} from './signals';
import type {Tables, WholeDb} from './tables';

const CHANNEL = 'machine_maintenance';
const ACCOUNTS_LOCK = 0x6d6d74;
const RELINK_MS = 1000;
const NAMED_STATEMENTS = 300;
/** Longer statements are lists, whose best plan depends on their values. */
const NAMED_LENGTH = 800;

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

/** Gives statements names, so that each connection parses and plans them once and not every time. */
function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < NAMED_STATEMENTS && text.length < NAMED_LENGTH) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined});
      return {
        query,
        release: (broken?: Error | boolean) => client.release(broken),
      } as PostgresPoolClient;
    },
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
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool: withNamedStatements(pool)})});
  const announcing = new Set<Promise<void>>();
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
    announce(signal) {
      const sending = notify(db, [signal]).finally(() => announcing.delete(sending));
      announcing.add(sending);
      return sending;
    },
    async listen(listener) {
      stopListening = await keepListening(config, listener);
    },
    async close() {
      await Promise.allSettled(announcing);
      await stopListening?.();
      await db.destroy();
    },
  };
}
