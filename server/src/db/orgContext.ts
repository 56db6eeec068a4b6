import {
  type Channel,
  DEFAULT_SETTINGS,
  notFound,
  type PlantSettings,
  type UserNotification,
} from '@mmt/domain';
import {scopeToOrg} from './scopeToOrg';
import {dialectOf} from './dialects';
import type {Engine} from './engine';
import {prepared, preparedWrite} from './prepared';
import type {Signal} from './signals';
import type {OrgDb, Row, UnscopedDb} from './tables';

export interface OrgFacts extends Pick<Row<'organizations'>, 'orgId' | 'slot' | 'timeZone'> {
  settings: PlantSettings;
}

export const toOrgFacts = (row: Pick<Row<'organizations'>, keyof OrgFacts>): OrgFacts => ({
  orgId: row.orgId,
  slot: row.slot,
  timeZone: row.timeZone,
  settings: {...DEFAULT_SETTINGS, ...JSON.parse(row.settings)},
});

export async function allOrgs(db: UnscopedDb): Promise<OrgFacts[]> {
  return (await db.selectFrom('organizations').selectAll().execute()).map(toOrgFacts);
}

/** One organization's data, inside one transaction. */
export interface OrgContext extends OrgFacts {
  db: OrgDb;
  /** Those whom `usersById` has read in this transaction, as they were then. */
  users: Map<string, Row<'users'>>;
}

export interface PushMessage {
  orgId: string;
  userId: string;
  pushToken: string | null;
  /** The notice's place in this person's inbox. */
  position: number;
  notice: UserNotification;
}

/** Where notifications leave the server, once they are stored. */
export interface PushGateway {
  post(message: PushMessage): void;
}

type Counters = Pick<Row<'organizations'>, 'lastNumber'>;

export interface OrgWrite extends OrgContext, Pick<Backend, 'channels'> {
  /** As they stand in this transaction. */
  counters: Counters;
  now: string;
  signals: Signal[];
  pushes: PushMessage[];
}

/** What a write needs from the running server. */
export interface Backend {
  engine: Engine;
  clock(): Date;
  push: PushGateway;
  /** The ways out that are set up. Without any, nothing is queued in the outbox. */
  channels?: readonly Channel[];
}

export const orgContext = (db: UnscopedDb, facts: OrgFacts): OrgContext => ({
  ...facts,
  db: scopeToOrg(db, facts.orgId),
  users: new Map(),
});

export function readOrg<T>(
  engine: Engine,
  facts: OrgFacts,
  work: (org: OrgContext) => Promise<T>,
): Promise<T> {
  return engine.read(db => work(orgContext(db, facts)));
}

const lockedRow = prepared((db: UnscopedDb, orgId: string) =>
  db
    .selectFrom('organizations')
    .select(['orgId', 'slot', 'timeZone', 'settings', 'lastNumber'])
    .where('orgId', '=', orgId)
    .modifyEnd(dialectOf(db).rowLock),
);

/** An organization's writes take turns on its row, which rules out races and deadlocks. */
export async function lockOrg(
  db: UnscopedDb,
  orgId: string,
): Promise<OrgFacts & {counters: Counters}> {
  const [row] = await lockedRow(db, orgId);
  if (!row) {
    throw notFound('organization');
  }
  return {...toOrgFacts(row), counters: {lastNumber: row.lastNumber}};
}

export interface AccountWrite extends Pick<OrgWrite, 'now' | 'signals' | 'pushes' | 'channels'> {
  db: UnscopedDb;
}

/** Runs a write transaction once `lock` has its turn, and posts its pushes if it commits. */
async function writeInTurn<T, Locked>(
  {engine, clock, push, channels}: Backend,
  lock: (db: UnscopedDb) => Promise<Locked>,
  work: (write: AccountWrite, locked: Locked) => Promise<T>,
): Promise<T> {
  const pushes: PushMessage[] = [];
  const result = await engine.write(async (db, signals) => {
    const locked = await lock(db);
    return work({db, now: clock().toISOString(), signals, pushes, channels}, locked);
  });
  pushes.forEach(message => push.post(message));
  return result;
}

/** `look` may only read. Its queries follow the lock at once, and `work` gets what they found. */
export function writeOrg<T, Found>(
  backend: Backend,
  orgId: string,
  work: (org: OrgWrite, whole: UnscopedDb, found: Found) => Promise<T>,
  look?: (org: Pick<OrgContext, 'db' | 'users'>, whole: UnscopedDb) => Promise<Found>,
): Promise<T> {
  return writeInTurn(
    backend,
    whole => {
      const view = {db: scopeToOrg(whole, orgId), users: new Map()};
      return Promise.all([view, lockOrg(whole, orgId), look?.(view, whole)]);
    },
    (account, [view, facts, found]) =>
      work({...account, ...facts, ...view}, account.db, found as Found),
  );
}

/** For what comes before or between organizations: codes, sessions, joining and leaving. */
export const writeAccounts = <T>(
  backend: Backend,
  work: (write: AccountWrite) => Promise<T>,
): Promise<T> => writeInTurn(backend, backend.engine.lockAccounts, work);

const setCounters = preparedWrite((db: OrgDb, counters: Counters) =>
  db.updateTable('organizations').set(counters),
);

export async function nextOrderNumber({db, counters}: OrgWrite): Promise<number> {
  const next = ++counters.lastNumber;
  await setCounters(db, counters);
  return next;
}
