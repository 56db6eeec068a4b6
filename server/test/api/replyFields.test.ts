import {partSchema} from '@mmt/domain';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

test('a column that is added to a table reaches no reply', async () => {
  for (const table of ['parts', 'assets', 'users', 'orders', 'organizations']) {
    await bed.engine.db.schema
      .alterTable(table)
      .addColumn('supplierTerms', 'text', column => column.defaultTo('confidential'))
      .execute();
  }
  const {manager, press, raise} = await createPlant(bed);
  const order = await raise();
  const {id} = await manager.post('/parts', {name: 'Seal', unit: 'piece', unitCost: 2});
  expect(Object.keys(await manager.get(`/parts/${id}`))).toEqual(Object.keys(partSchema.shape));
  for (const path of [
    ...['/me', '/users', '/parts', '/assets', '/workorders'],
    ...[`/assets/${press.id}`, `/workorders/${order.id}`],
    ...['users', 'parts', 'assets', 'orders'].map(kind => `/sync/${kind}`),
  ]) {
    expect(JSON.stringify(await manager.get(path)), path).not.toContain('confidential');
  }
});
