import type {Compilable, CompiledQuery, Kysely} from 'kysely';
import {confine, ownerOf} from './confine';
import type {WholeDb} from './tables';

/** A query with more values, or in yet another shape, is rare enough to be built each time. */
const MOST_VALUES = 100;
const MOST_SHAPES = 50;

/** Stands in a compiled query for the value at a place among those of the call. */
class Slot {
  readonly place: number;

  constructor(place: number) {
    this.place = place;
  }
}

const isNested = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** Collects the values in `input`, and gives all else about it as text. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (!isNested(input)) {
    return input === undefined ? '-' : `${values.push(input)}`;
  }
  let shape = '(';
  for (const [key, value] of Object.entries(input)) {
    shape += `${key}:${shapeOf(value, values)},`;
  }
  return `${shape})`;
}

function withSlots(input: unknown, next: () => Slot): unknown {
  if (!isNested(input)) {
    return input === undefined ? undefined : next();
  }
  return Array.isArray(input)
    ? input.map(value => withSlots(value, next))
    : Object.fromEntries(
        Object.entries(input).map(([key, value]) => [key, withSlots(value, next)]),
      );
}

/**
 * A query that is built once for each shape of its arguments, since building one takes longer than
 * running it. `build` gets stand-ins for the values, so it may place them and never look at them.
 * On a confined handle the organization is one more such value.
 */
export function prepared<Tables, Args extends unknown[], Row>(
  build: (db: Kysely<Tables>, ...args: Args) => Compilable<Row>,
): (db: Kysely<Tables>, ...args: Args) => Promise<Row[]> {
  const byEngine = new WeakMap<object, Map<string, CompiledQuery<Row>>>();

  function compile(db: Kysely<Tables>, owner: string | undefined, args: Args): CompiledQuery<Row> {
    let place = 0;
    const [orgId, slots] = withSlots([owner, args], () => new Slot(place++)) as [string?, Args?];
    const whole = db.withoutPlugins() as unknown as WholeDb;
    const handle = orgId ? (confine(whole, orgId) as unknown as Kysely<Tables>) : db;
    return build(handle, ...(slots as Args)).compile();
  }

  return async (db, ...args) => {
    const owner = ownerOf(db);
    const values: unknown[] = [];
    const shape = shapeOf([owner, args], values);
    const {adapter} = db.getExecutor();
    const known = byEngine.get(adapter) ?? new Map<string, CompiledQuery<Row>>();
    let query = known.get(shape);
    if (!query && (values.length > MOST_VALUES || known.size >= MOST_SHAPES)) {
      return (await db.executeQuery(build(db, ...args).compile())).rows;
    }
    if (!query) {
      query = compile(db, owner, args);
      byEngine.set(adapter, known.set(shape, query));
    }
    const parameters = query.parameters.map(each =>
      each instanceof Slot ? values[each.place] : each,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
