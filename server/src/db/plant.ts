import {type Notice, notFound} from '@mmt/domain';
import {confine} from './confine';
import type {Engine, SearchSql} from './engine';
import type {Signal} from './signals';
import type {PlantDb, Row, WholeDb} from './tables';

export type PlantFacts = Pick<Row<'organizations'>, 'orgId' | 'slot' | 'timeZone'>;

/** One organization's data, inside one transaction. */
export interface Plant extends PlantFacts {
  db: PlantDb;
  search: SearchSql;
}

export interface PushMessage {
  orgId: string;
  userId: string;
  pushToken: string | null;
  /** The notice's place in this person's inbox. */
  position: number;
  notice: Notice;
}

/** Where notifications leave the server, once they are stored. */
export interface PushGateway {
  post(message: PushMessage): void;
}

export interface PlantWrite extends Plant {
  now: string;
  signals: Signal[];
  pushes: PushMessage[];
}

/** What a write needs from the running server. */
export interface Backend {
  engine: Engine;
  clock(): Date;
  push: PushGateway;
}

/** Reads from one snapshot, so that an order's row and its lists agree. */
export function readPlant<T>(
  engine: Engine,
  facts: PlantFacts,
  work: (plant: Plant) => Promise<T>,
): Promise<T> {
  return engine.db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(db => work({...facts, db: confine(db, facts.orgId), search: engine.search}));
}

/** An organization's writes take turns on its row, which rules out races and deadlocks. */
export async function lockPlant(engine: Engine, db: WholeDb, orgId: string): Promise<PlantFacts> {
  const facts = await db
    .selectFrom('organizations')
    .select(['orgId', 'slot', 'timeZone'])
    .where('orgId', '=', orgId)
    .modifyEnd(engine.rowLock)
    .executeTakeFirst();
  if (!facts) {
    throw notFound('organization');
  }
  return facts;
}

export async function writePlant<T>(
  {engine, clock, push}: Backend,
  orgId: string,
  work: (plant: PlantWrite, whole: WholeDb) => Promise<T>,
): Promise<T> {
  const pushes: PushMessage[] = [];
  const result = await engine.write(async (whole, signals) => {
    const facts = await lockPlant(engine, whole, orgId);
    const db = confine(whole, orgId);
    const now = clock().toISOString();
    return work({...facts, db, search: engine.search, now, signals, pushes}, whole);
  });
  pushes.forEach(message => push.post(message));
  return result;
}

export interface AccountWrite {
  db: WholeDb;
  now: string;
  signals: Signal[];
}

/** For what comes before or between organizations: codes, sessions, joining and leaving. */
export function writeAccounts<T>(
  {engine, clock}: Backend,
  work: (write: AccountWrite) => Promise<T>,
): Promise<T> {
  return engine.write(async (db, signals) => {
    await engine.lockAccounts(db);
    return work({db, signals, now: clock().toISOString()});
  });
}

/** Moves one of the organization's counters on, and gives its new value. */
export async function nextCount(
  {db}: PlantWrite,
  counter: 'lastNumber' | 'assetRevision',
): Promise<number> {
  const row = await db
    .updateTable('organizations')
    .set(counter, eb => eb(counter, '+', 1))
    .returning(counter)
    .executeTakeFirstOrThrow();
  return row[counter];
}
