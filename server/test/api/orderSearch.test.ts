import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

async function numberedPlant() {
  const plant = await createPlant(bed);
  const assets = [];
  const orders = [];
  for (let number = 1; number <= 12; number++) {
    const location = number % 4 === 0 ? 'Hall C' : `Hall A, line ${number % 4}`;
    const asset = {name: `Conveyor ${13 - number}`, tag: `CV-${number}`, location};
    assets.push(await plant.manager.post('/assets', asset));
    orders.push(await plant.raise({assetId: assets.at(-1).id}));
  }
  const search = (path: string, q: string) =>
    plant.manager.all(`${path}?${new URLSearchParams({q})}`);
  const found = async (q: string) => (await search('/workorders', q)).map(({number}) => number);
  return {...plant, assets, orders, search, found};
}

test('a search finds the machine or place that it names, and the orders that mention it', async () => {
  const {raise, found, search} = await numberedPlant();
  await raise({title: 'Parts pile up before CV 1'});
  expect(await found('CV-1')).toEqual([13, 1]);
  expect(await found('cv1 oil')).toEqual([1]);
  expect(await found('conveyor 1')).toEqual([12]);
  expect(await found('CV-13')).toEqual([]);
  expect(await found('Line 3')).toEqual([11, 7, 3]);
  expect(await found('hall c')).toEqual([12, 8, 4]);
  expect(await found('#1')).toEqual([1]);
  expect((await search('/assets', 'Hall C')).map(({tag}) => tag)).toEqual([
    'CV-12',
    'CV-8',
    'CV-4',
  ]);
});

test('search follows a resolution, a reopening, a move, and a machine to its new place', async () => {
  const {manager, advance, assets, orders, found} = await numberedPlant();
  await advance(orders[0]!, 'resolved');
  expect(await found('seal')).toEqual([1]);
  await advance(orders[0]!, 'in_progress');
  expect(await found('seal')).toEqual([]);
  await manager.patch(`/workorders/${orders[0]!.id}`, {assetId: assets[1].id});
  expect([await found('CV-1'), await found('CV-2')]).toEqual([[], [2, 1]]);
  await manager.patch(`/assets/${assets[1].id}`, {location: 'Łożysko bay'});
  expect([await found('line 2'), await found('lozysko')]).toEqual([
    [10, 6],
    [2, 1],
  ]);
});
