import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

test.each([
  [`"tagSkeleton" in ('a')`, 'tagSkeleton=?'],
  [`"tagSkeleton" in ('a', 'b', 'c', 'd', 'e', 'f')`, 'tagSkeleton=?'],
  [`"locationKey" = 'a' order by "sortKey", id limit 51`, 'locationKey=?'],
])('assets where %s are found by an index', async (condition, step) => {
  const {rows} = await sql<{detail: string}>`explain query plan select * from assets
    where "orgId" = (select 'ours') and ${sql.raw(condition)}`.execute(bed.engine.db);
  expect(rows[0]?.detail).toContain(step);
});
