import {type InsertObject, sql} from 'kysely';
import {preparedWrite} from './prepared';
import type {OrgDb, OrgTables} from './tables';

const ROWS_A_STATEMENT = 500;

type Tallied<Key extends string, Amount extends string> = Record<Key, string | number> &
  Record<Amount, number>;

/** Keeps a table of sums. The function that it gives takes some rows out of them and adds others. */
export function tally<Key extends string, Amount extends string>(
  table: keyof OrgTables,
  keys: Key[],
  amounts: Amount[],
): (db: OrgDb, gone: Tallied<Key, Amount>[], come: Tallied<Key, Amount>[]) => Promise<void> {
  const sums = amounts.map(name => [
    name,
    sql`${sql.ref(`${table}.${name}`)} + excluded.${sql.ref(name)}`,
  ]);
  const add = preparedWrite((db: OrgDb, steps: object[]) =>
    db
      .insertInto(table as 'homeCounts')
      .values(steps as InsertObject<OrgTables, 'homeCounts'>[])
      .onConflict(conflict =>
        conflict.columns(['orgId', ...keys] as 'orgId'[]).doUpdateSet(Object.fromEntries(sums)),
      ),
  );
  return async (db, gone, come) => {
    const steps = new Map<string, Record<Amount, number>>();
    const count = (row: Tallied<Key, Amount>, sign: number): void => {
      const key = keys.map(name => row[name]).join();
      const step: Record<Amount, number> = {...row};
      amounts.forEach(name => (step[name] = (steps.get(key)?.[name] ?? 0) + sign * row[name]));
      steps.set(key, step);
    };
    gone.forEach(row => count(row, -1));
    come.forEach(row => count(row, 1));
    const moving = [...steps.values()].filter(step => amounts.some(name => step[name] !== 0));
    while (moving.length > 0) {
      await add(db, moving.splice(0, ROWS_A_STATEMENT));
    }
  };
}
