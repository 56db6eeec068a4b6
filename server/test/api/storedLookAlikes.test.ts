import {join} from 'node:path';
import {tagKey} from '@mmt/domain';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {openPostgres} from '@/db/postgres';
import {openSqlite} from '@/db/sqlite';
import {ddlOf} from '@/migrations/ddl';
import {migrate} from '@/migrations/migrate';
import {schema2} from '@/migrations/schema2';
import {signInAs} from '../../../testing/harness';
import {databaseEnv, openBed} from '../support/bed';
import {scratchFolder} from '../support/command';

const TAGS = ['P3-001', '\u04203-001', '036000291452', '0036000291452', 'M\u20117'];
const THEN = '2026-01-01T00:00:00.000Z';

/** A plant as the first release stored it, which let look-alike tags be. */
async function upgradedPlant() {
  const {DATABASE_URL} = await databaseEnv();
  const engine = DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openSqlite(join(scratchFolder(), 'old.sqlite'));
  const statements = [
    ...schema2(ddlOf(engine)).map(sql.raw),
    sql`create table "schemaVersions" as select 2 as version`,
    sql`insert into organizations values ('plant', 1, 'Sample Plant', 'EUR', 'UTC', ${THEN}, 0, 5)`,
    sql`insert into users values ('boss', 'plant', 'boss', 'boss@example.com', 'Sample Manager', 1,
      '', 'manager', 0, 1, 0, null, '[]')`,
    ...TAGS.map(
      (tag, n) => sql`insert into assets values ('plant', ${`id-${n}`}, 'Press', ${tag},
        ${tagKey(tag)}, 'Hall  A', null, null, 'running', 0, null, ${n + 1}, ${THEN}, '', '')`,
    ),
  ];
  await engine.write(async db => {
    for (const statement of statements) {
      await statement.execute(db);
    }
  });
  await migrate(engine);
  const bed = await openBed({engine});
  onTestFinished(() => bed.close().then(engine.close));
  return signInAs(bed, 'boss@example.com');
}

test('stored look-alikes open, keep their tags, match exactly and stay editable', async () => {
  const manager = await upgradedPlant();
  const scan = async (tag: string) =>
    (await manager.all(`/assets?${new URLSearchParams({tag})}`))[0]?.id;
  expect(await manager.all('/assets?location=hall+a')).toHaveLength(TAGS.length);
  for (const [n, tag] of TAGS.entries()) {
    expect(await manager.patch(`/assets/id-${n}`, {name: `Press ${n}`, tag})).toMatchObject({tag});
    expect(await scan(tag)).toBe(`id-${n}`);
  }
  expect([await scan('M-7'), await scan('P3\u2011001')]).toEqual(['id-4', undefined]);
  expect((await manager.send('PATCH', '/assets/id-1', {tag: 'p3-001'})).status).toBe(409);
  expect((await manager.send('PATCH', '/assets/id-4', {tag: 'P3\u2011001'})).status).toBe(409);
  await manager.patch('/assets/id-1', {tag: 'P3-002'});
  expect(await scan('P3\u2011001')).toBe('id-0');
});
