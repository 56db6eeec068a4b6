import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {openPostgres} from '@/db/postgres';
import {IN_MEMORY, openSqlite} from '@/db/sqlite';
import {ddlOf} from '@/migrations/ddl';
import {migrate} from '@/migrations/migrate';
import {schema2} from '@/migrations/schema2';
import {databaseEnv} from '../support/bed';

test('the upgrade shrinks a stored reply that is a whole order, and keeps the others', async () => {
  const {DATABASE_URL} = await databaseEnv();
  const engine = DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(IN_MEMORY);
  onTestFinished(engine.close);
  const order = JSON.stringify({id: 'job', events: [], checklist: Array(100).fill({done: true})});
  const log = JSON.stringify({id: 'log', minutes: 90});
  await engine.write(async db => {
    for (const statement of [
      ...schema2(ddlOf(engine)).map(sql.raw),
      sql`create table "schemaVersions" as select 2 as version`,
      sql`insert into answers values ('user', 'a', 200, ${order}, ''), ('user', 'b', 201, ${log}, '')`,
    ]) {
      await statement.execute(db);
    }
  });
  await migrate(engine);
  expect(await engine.db.selectFrom('answers').selectAll().orderBy('key').execute()).toMatchObject([
    {body: '{"id":"job"}', location: '/workorders/job'},
    {body: log, location: null},
  ]);
});
