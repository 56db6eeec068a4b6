import {isDeepStrictEqual} from 'node:util';
import {type Compilable, CompiledQuery, type Kysely, type QueryResult} from 'kysely';
import {scopeToOrg, ownerOf} from './scopeToOrg';
import type {UnscopedDb} from './tables';

/** A query with more values, or in yet another shape, is rare enough to be built each time. */
const MOST_VALUES = 100;
const MOST_SHAPES = 200;

/** So many of a query's first calls are also built directly, which shows an `===` on a stand-in. */
const CHECKED_CALLS = 30;

export interface Statement extends Pick<CompiledQuery, 'sql' | 'parameters'> {
  /** Under a name, a PostgreSQL connection parses and plans it once and not every time. */
  name?: string;
  /** Its caller needs no reply. */
  unheeded?: boolean;
}

/** Stands in a compiled query for the value at a place among those of the call. */
class Slot {
  readonly place: number;

  constructor(place: number) {
    this.place = place;
  }

  [Symbol.toPrimitive] = lookedAt;
  toJSON = lookedAt;

  get length(): never {
    return lookedAt();
  }
}

function lookedAt(): never {
  throw new Error('A prepared query may place its values, and not look at them.');
}

/** An argument that decides the text of a query, and so reaches `build` as it is. */
export class Fixed<T> {
  readonly value: T;

  constructor(value: T) {
    this.value = value;
  }
}

const isNested = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** The rest reaches `build` as it is, so a test for truth there goes the way that it would directly. */
const isPlaced = (value: unknown): boolean => Boolean(value) && value !== true;

/** Collects the values in `input`, and gives all else about it as text. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (!isNested(input)) {
    return isPlaced(input) ? `$${values.push(input)}` : `${input}`;
  }
  if (input instanceof Fixed) {
    return JSON.stringify([input.value]);
  }
  let shape = '(';
  for (const key in input) {
    shape += `${key}:${shapeOf(input[key as keyof typeof input], values)},`;
  }
  return `${shape})`;
}

function withSlots(input: unknown, next: () => Slot): unknown {
  if (!isNested(input)) {
    return isPlaced(input) ? next() : input;
  }
  if (input instanceof Fixed) {
    return input;
  }
  return Array.isArray(input)
    ? input.map(value => withSlots(value, next))
    : Object.fromEntries(
        Object.entries(input).map(([key, value]) => [key, withSlots(value, next)]),
      );
}

let compiledCount = 0;

type Build<Tables, Args extends unknown[], Row> = (
  db: Kysely<Tables>,
  ...args: Args
) => Compilable<Row>;

/** Gives the statement for a call, from one that is compiled once for each shape of arguments. */
function statementsOf<Tables, Args extends unknown[], Row>(
  build: Build<Tables, Args, Row>,
  unheeded: boolean,
): (db: Kysely<Tables>, args: Args) => CompiledQuery<Row> & Statement {
  const byEngine = new WeakMap<object, Map<string, CompiledQuery & Statement>>();

  function compile(
    db: Kysely<Tables>,
    owner: string | undefined,
    args: Args,
  ): CompiledQuery & Statement {
    let place = 0;
    const [orgId, slots] = withSlots([owner, args], () => new Slot(place++)) as [string?, Args?];
    const whole = db.withoutPlugins() as unknown as UnscopedDb;
    const handle = orgId ? (scopeToOrg(whole, orgId) as unknown as Kysely<Tables>) : db;
    // Its syntax tree is far larger than its text, and is not kept.
    const {sql, parameters} = build(handle, ...(slots as Args)).compile();
    return {...CompiledQuery.raw(sql, [...parameters]), name: `s${++compiledCount}`};
  }

  let calls = 0;
  return (db, args) => {
    const owner = ownerOf(db);
    const values: unknown[] = [];
    const shape = shapeOf([owner, args], values);
    const {adapter} = db.getExecutor();
    const known = byEngine.get(adapter) ?? new Map<string, CompiledQuery & Statement>();
    let compiled = known.get(shape);
    if (!compiled && (values.length > MOST_VALUES || known.size >= MOST_SHAPES)) {
      return {...build(db, ...args).compile(), unheeded};
    }
    if (!compiled) {
      compiled = compile(db, owner, args);
      byEngine.set(adapter, known.set(shape, compiled));
    }
    const {query, queryId, sql, name} = compiled;
    const parameters = compiled.parameters.map(each =>
      each instanceof Slot ? values[each.place] : each,
    );
    if (++calls <= CHECKED_CALLS) {
      const direct = build(db, ...args).compile();
      if (direct.sql !== sql || !isDeepStrictEqual(direct.parameters, parameters)) {
        lookedAt();
      }
    }
    return {query, queryId, sql, parameters, name, unheeded};
  };
}

const run = <Tables, Row>(
  db: Kysely<Tables>,
  query: CompiledQuery<Row>,
): Promise<QueryResult<Row>> =>
  db.getExecutor().provideConnection(connection => connection.executeQuery(query));

/**
 * A query that is built once for each shape of its arguments, since building one takes longer than
 * running it. `build` gets stand-ins for the values, so it may place them and never look at them.
 * On a confined handle the organization is one more such value. PostgreSQL may keep one plan for
 * all values, so this is not for a query whose best plan depends on them.
 */
export function prepared<Tables, Args extends unknown[], Row>(
  build: Build<Tables, Args, Row>,
): (db: Kysely<Tables>, ...args: Args) => Promise<Row[]> {
  const statementFor = statementsOf(build, false);
  return async (db, ...args) => (await run<Tables, Row>(db, statementFor(db, args))).rows;
}

/**
 * A prepared statement that gives nothing back. In a PostgreSQL transaction it is not waited for,
 * and its failure comes out of a later statement or the commit.
 */
export function preparedWrite<Tables, Args extends unknown[]>(
  build: Build<Tables, Args, unknown>,
): (db: Kysely<Tables>, ...args: Args) => Promise<unknown> {
  const statementFor = statementsOf(build, true);
  return async (db, ...args) => run(db, statementFor(db, args));
}
