import {sql} from 'kysely';
import {beforeAll, describe, expect, test} from 'vitest';
import {prepared} from '@/db/prepared';
import {scopeToOrg} from '@/db/scopeToOrg';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let db;
let theirs;
let orgId;

// Each plant has two assets.
beforeAll(async () => {
  theirs = scopeToOrg(bed.engine.db, (await createPlant(bed)).organization.id);
  orgId = (await createPlant(bed)).organization.id;
  db = scopeToOrg(bed.engine.db, orgId);
});

const tags = from => from.selectFrom('assets').select('tag');

describe("an organization's handle", () => {
  test.each([
    ['a CTE', () => db.with('found', tags).selectFrom('found').selectAll()],
    [
      'a CTE with an alias, through another',
      () =>
        db
          .with('one', tags)
          .with('two', from => from.selectFrom('one as first').selectAll())
          .selectFrom('two')
          .selectAll(),
    ],
    [
      'a recursive CTE',
      () =>
        db
          .withRecursive('found', from => tags(from).union(from.selectFrom('found').select('tag')))
          .selectFrom('found')
          .selectAll(),
    ],
    [
      'a table beside a subquery whose CTE has its name',
      () =>
        tags(db).where(eb =>
          eb.exists(
            db
              .with('assets', from => from.selectFrom('users').select('id'))
              .selectFrom('assets')
              .select('id'),
          ),
        ),
    ],
    [
      'a built query inside raw SQL',
      () =>
        db
          .selectFrom(sql`(select * from ${tags(bed.engine.db)} as inside)`.as('found'))
          .selectAll(),
    ],
  ])('reads only its own rows through %s', async (_, query) => {
    expect(await query().execute()).toHaveLength(2);
  });

  test('inserts from a select only its own rows, as its own', async () => {
    await db
      .insertInto('removedPhotos')
      .columns(['storageKey', 'at'])
      .expression(from => from.selectFrom('assets').select(['id', 'createdAt']))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    expect(await db.selectFrom('removedPhotos').selectAll().execute()).toHaveLength(2);
    expect(await theirs.selectFrom('removedPhotos').selectAll().execute()).toEqual([]);
  });

  test.each([
    ['a raw statement', () => sql`select * from assets`.execute(db)],
    [
      'a raw subquery',
      () =>
        tags(db)
          .select(sql`(select count(*) from assets)`.as('all'))
          .execute(),
    ],
    [
      'a table put into raw SQL',
      () =>
        tags(db)
          .where(sql`exists (select 1 FROM ${sql.table('users')})`)
          .execute(),
    ],
    [
      'a raw table',
      () =>
        db
          .selectFrom(sql`assets`.as('all'))
          .selectAll()
          .execute(),
    ],
    [
      'a raw table after a comma',
      () =>
        tags(db)
          .where(sql`exists (select 1 from ${tags(db)} as own, users)`)
          .execute(),
    ],
    ['a right join', () => tags(db).rightJoin('users', 'users.name', 'assets.name').execute()],
  ])('refuses %s', async (_, run) => {
    await expect(async () => run()).rejects.toThrow('cannot be scoped to an organization');
  });

  test('streams its rows, a few at a time', async () => {
    const streamed = await bed.engine.read(async whole => {
      const rows = [];
      for await (const row of tags(scopeToOrg(whole, orgId)).orderBy('tag').stream(1)) {
        rows.push(row.tag);
      }
      return rows;
    });
    expect(streamed).toEqual(['P3-001', 'P3-002']);
  });
});

describe('a prepared query', () => {
  test('gives the rows that it gives when run directly, whichever way a condition goes', async () => {
    const build = (from, narrow, tag) =>
      tags(from)
        .$if(narrow, query => query.where('tag', '=', 'none'))
        .where('tag', '>=', tag || 'P3-002');
    const run = prepared(build);
    for (const args of [
      [true, 'P'],
      [false, 'P'],
      [false, ''],
      [false, null],
      [0, 'P'],
      [1, 'P'],
    ]) {
      expect(await run(db, ...args), String(args)).toEqual(await build(db, ...args).execute());
    }
  });

  test.each([
    ['compares', tag => (tag > 'A' ? 'P3-001' : '')],
    ['recognizes', tag => (tag === 'P3' ? 'P3-001' : '')],
    ['joins', tag => `${tag}-001`],
    ['reads', tag => tag.length],
  ])('fails when it %s a value that it may only place', async (_, use) => {
    const run = prepared((from, tag) => tags(from).where('tag', '=', use(tag)));
    await expect(run(db, 'P3')).rejects.toThrow('may place its values');
  });
});
