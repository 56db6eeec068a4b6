import {sql} from 'kysely';
import type {Engine} from './engine';
import {firstSchema} from './firstSchema';
import {secondSchema} from './secondSchema';
import type {UnscopedDb} from './tables';

/** A released step never changes. A new one goes at the end. */
const STEPS: ((engine: Engine) => string[])[] = [firstSchema, secondSchema];

/** The version from which words are stored as search now splits them. */
const PRESENT_WORDS = 2;

/** Brings the schema up to date in one transaction, while any other process waits its turn. */
export function migrate(
  engine: Engine,
  refillSearch: (db: UnscopedDb) => Promise<void>,
): Promise<void> {
  return engine.write(async db => {
    await engine.lockAccounts(db);
    await sql`create table if not exists "schemaVersions" (version integer primary key)`.execute(
      db,
    );
    const applied = await db.selectFrom('schemaVersions').select('version').execute();
    const version = Math.max(0, ...applied.map(row => row.version));
    if (version > STEPS.length) {
      throw new Error('it was written by a newer release. Upgrade Machine Maintenance to open it.');
    }
    for (const [offset, step] of STEPS.slice(version).entries()) {
      for (const statement of step(engine)) {
        await sql.raw(statement).execute(db);
      }
      await db
        .insertInto('schemaVersions')
        .values({version: version + offset + 1})
        .execute();
    }
    if (version < PRESENT_WORDS) {
      await refillSearch(db);
    }
  });
}
