import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {scopeToOrg} from '@/db/scopeToOrg';
import {preparedWrite} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const bury = preparedWrite((db: OrgDb, storageKey: string) =>
  db.insertInto('removedPhotos').values({storageKey, at: 'now'}),
);

const buried = (db: OrgDb) => db.selectFrom('removedPhotos').select('storageKey').execute();

test.each(['a later read', 'the commit'])(
  'a write that is not waited for fails with its own error by %s, and nothing is kept',
  async next => {
    const {id} = (await createPlant(bed)).organization;
    const attempt = (...keys: string[]) =>
      bed.engine.write(async whole => {
        const db = scopeToOrg(whole, id);
        for (const key of keys) {
          await bury(db, key);
        }
        return next === 'a later read' && buried(db);
      });

    await expect(attempt('a', 'a', 'b')).rejects.toThrow(/unique constraint/i);
    expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([]);
    await attempt('c');
    expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([{storageKey: 'c'}]);
  },
);

test("a transaction's handle is dead once the transaction has ended", async () => {
  const {id} = (await createPlant(bed)).organization;
  const handles = [
    await bed.engine.write(async db => [db]),
    await bed.engine.read(async db => [db]),
  ];
  for (const whole of handles.flat()) {
    await expect(bury(scopeToOrg(whole, id), 'a')).rejects.toThrow(/transaction/i);
  }
  expect(await buried(scopeToOrg(bed.engine.db, id))).toEqual([]);
});
