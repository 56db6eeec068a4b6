import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

test("deleting an asset looks at its own orders, and not at all of the organization's", async () => {
  const {rows} = await sql<{detail: string}>`explain query plan
    delete from assets where "orgId" = 'ours' and id = 'press'`.execute(bed.engine.db);
  expect(rows.map(row => row.detail).filter(step => step.includes(' orders '))).toEqual([
    expect.stringContaining('(orgId=? AND assetId=?)'),
  ]);
});
