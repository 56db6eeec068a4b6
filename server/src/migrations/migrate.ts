import {sql} from 'kysely';
import type {Engine} from '@/db/engine';
import {allOrgs, orgContext} from '@/db/orgContext';
import {ddlOf, type Upgrade} from './ddl';
import {schema2} from './schema2';
import {schema3} from './schema3';

/** A released version never changes. A new one goes at the end. */
const VERSIONS: {version: number; upgrades: Upgrade[]}[] = [
  {version: 2, upgrades: [{statements: schema2}]},
  {version: 3, upgrades: schema3},
];

/** Brings the schema up to date in one transaction, while any other process waits its turn. */
export async function migrate(engine: Engine): Promise<void> {
  const upgraded = await engine.write(async db => {
    await engine.lockAccounts(db);
    await sql`create table if not exists "schemaVersions" (version integer primary key)`.execute(
      db,
    );
    const applied = await db.selectFrom('schemaVersions').select('version').execute();
    const present = Math.max(0, ...applied.map(row => row.version));
    if (VERSIONS.every(({version}) => version < present)) {
      throw new Error('it was written by a newer release. Upgrade Machine Maintenance to open it.');
    }
    for (const {version, upgrades} of VERSIONS.filter(each => each.version > present)) {
      for (const statement of upgrades.flatMap(upgrade => upgrade.statements(ddlOf(engine)))) {
        await sql.raw(statement).execute(db);
      }
      for (const {fill} of upgrades) {
        for (const facts of fill ? await allOrgs(db) : []) {
          await fill?.(orgContext(db, facts), db);
        }
      }
      await db.insertInto('schemaVersions').values({version}).execute();
    }
    return present > 0 && VERSIONS.some(({version}) => version > present);
  });
  if (upgraded) {
    // This gives back the room that the upgrade freed. A disk too full for it loses nothing.
    await engine.compact().catch(() => {});
  }
}
