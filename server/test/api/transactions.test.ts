import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {scopeToOrg} from '@/db/scopeToOrg';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const bury = preparedWrite((db: OrgDb, revision: number) =>
  db.insertInto('deletedAssets').values({id: 'gone', revision}),
);

const buried = (db: OrgDb) => db.selectFrom('deletedAssets').select('revision').execute();

test.each(['a later read', 'the commit'])(
  'a write that is not waited for fails with its own error by %s, and nothing is kept',
  async next => {
    const {id} = (await createPlant(bed)).organization;
    const attempt = (...revisions: number[]) =>
      bed.engine.write(async whole => {
        const db = scopeToOrg(whole, id);
        for (const revision of revisions) {
          await bury(db, revision);
        }
        return next === 'a later read' && buried(db);
      });

    await expect(attempt(1, 1, 2)).rejects.toThrow(/unique constraint/i);
    expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([]);
    await attempt(3);
    expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([{revision: 3}]);
  },
);

test("a transaction's handle is dead once the transaction has ended", async () => {
  const {id} = (await createPlant(bed)).organization;
  const handles = [
    await bed.engine.write(async db => [db]),
    await bed.engine.read(async db => [db]),
  ];
  for (const whole of handles.flat()) {
    await expect(bury(scopeToOrg(whole, id), 1)).rejects.toThrow(/transaction/i);
  }
  expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([]);
});
