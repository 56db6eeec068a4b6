import {brotliDecompressSync} from 'node:zlib';
import {assetSchema, partSchema} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {writeOrg} from '@/db/orgContext';
import {createAsset} from '@/features/assets/assetWrites';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
});

const add = (tag: string, name = tag) =>
  plant.manager.post('/assets', {name, tag, location: 'Hall B'});
const names = async (path: string, params: Record<string, string> = {}) =>
  (await plant.requester.all(`${path}?${new URLSearchParams(params)}`)).map(item => item.name);
const scan = async (tag: string) => (await names('/assets', {tag})).join();

describe('tags', () => {
  test('each tag finds its own asset, as a scanner delivers it', async () => {
    const tags = ['A/B #7', '50%+x', 'Öl-1', '007', '7', '036000291452', 'ab'];
    await Promise.all(tags.map(tag => add(tag)));
    expect(await Promise.all(tags.map(scan))).toEqual(tags);
    expect(await scan('O\u0308L-1')).toBe('Öl-1');
    expect(await scan('0036000291452\r\n')).toBe('036000291452');
    expect(await scan('+A+B')).toBe('ab');
    expect([await scan(`https://example.com/${'x'.repeat(500)}`), await scan('')]).toEqual([
      '',
      '',
    ]);
  });

  test('a sticker never changes machines, however it is read', async () => {
    const {manager, otherPress} = plant;
    await add('036000291452', 'Saw');
    const readings = {
      '0036000291452': 'Saw as 036000291452',
      'Р3‑001': 'Press 3 as P3-001',
      P3ß001: 'Press 3 as P3-001',
      'https://assets.example.com/ht/P3-001': 'Press 3 as P3-001',
    };
    for (const [tag, holder] of Object.entries(readings)) {
      const clash = {status: 409, body: {fields: {tag: `This tag is already on ${holder}.`}}};
      expect(await manager.send('POST', '/assets', {name: 'Lathe', tag})).toMatchObject(clash);
      expect(await manager.send('PATCH', `/assets/${otherPress.id}`, {tag})).toMatchObject(clash);
      expect(await scan(tag)).toBe(holder.split(' as ')[0]);
    }
  });

  test("a poster's link finds and verifies its machine, and cannot become a tag", async () => {
    const {manager, technician, press, otherPress} = plant;
    const link = (id: string) => `https://plant.example.com/app/report/${id}#${'k'.repeat(32)}`;
    expect(await scan(link(press.id))).toBe('Press 3');
    const {id} = await plant.orderIn('assigned');
    const verify = (tag: string) =>
      technician.send('POST', `/workorders/${id}/verify`, {tag, method: 'scanned'});
    expect((await verify(link(otherPress.id))).status).toBe(422);
    expect((await verify(link(press.id))).body.assetVerifiedMethod).toBe('scanned');
    const asTag = await manager.send('PATCH', `/assets/${press.id}`, {tag: link(press.id)});
    expect(asTag.body.fields.tag).toMatch(/link of a poster/);
  });

  test('a tag in use is refused at its field, and a changed one is free again', async () => {
    const {manager, press, otherPress} = plant;
    const clash = {status: 409, body: {fields: {tag: 'This tag is already on Press 3.'}}};
    expect(
      await manager.send('POST', '/assets', {name: 'Saw', tag: ' p3-001 ', location: ''}),
    ).toMatchObject(clash);
    expect(await manager.send('PATCH', `/assets/${otherPress.id}`, {tag: 'P3-001'})).toMatchObject(
      clash,
    );
    await manager.patch(`/assets/${press.id}`, {tag: 'NEW-1'});
    expect([await scan('new-1'), await scan('P3-001')]).toEqual(['Press 3', '']);
  });
});

describe('assets', () => {
  test('they list by name over pages, and text stays as typed', async () => {
    await Promise.all([add('a', 'press 10'), add('b', '<b>Press</b>'), add('c', 'Ölpumpe')]);
    expect(await names('/assets', {limit: '2'})).toEqual([
      '<b>Press</b>',
      'Ölpumpe',
      'Press 3',
      'Press 4',
      'press 10',
    ]);
    expect(await names('/assets', {q: 'ÖLP'})).toEqual(['Ölpumpe']);
    expect(await names('/assets', {q: 'p3-002'})).toEqual(['Press 4']);
    expect(plant.press).toEqual(assetSchema.parse(plant.press));
  });

  test('one with orders is archived, takes no request, and comes back as its orders say', async () => {
    const {manager, press, otherPress} = plant;
    const order = await plant.raise({machineDown: true});
    expect((await manager.send('DELETE', `/assets/${otherPress.id}`)).status).toBe(204);
    expect((await manager.send('GET', `/assets/${otherPress.id}`)).status).toBe(404);
    expect(await manager.delete(`/assets/${press.id}`)).toMatchObject({status: 'archived'});
    await expect(plant.raise()).rejects.toThrow(/409.*archived/);
    await plant.advance(order, 'resolved');
    await plant.advance(order, 'in_progress');
    expect(await manager.all('/assets?tag=P3-001')).toMatchObject([{status: 'archived'}]);
    expect(await manager.patch(`/assets/${press.id}`, {archived: false})).toMatchObject({
      status: 'down',
    });
  });

  test('a meter only goes up, unless a manager corrects it', async () => {
    const read = (by: typeof plant.manager, body: object) =>
      by.send('POST', `/assets/${plant.press.id}/meter`, body);
    expect((await read(plant.technician, {hours: 100.25})).body.meterHours).toBe(100.25);
    expect((await read(plant.requester, {hours: 200})).status).toBe(403);
    expect(
      (await read(plant.technician, {hours: 10, correction: true})).body.fields,
    ).toHaveProperty('hours');
    expect((await read(plant.manager, {hours: 10})).status).toBe(422);
    expect((await read(plant.manager, {hours: 10, correction: true})).body.meterHours).toBe(10);
  });

  test('changes since a revision hold what moved, and nothing else', async () => {
    const since = (revision: number) => plant.requester.get(`/assets/changes?since=${revision}`);
    const start = await since(0);
    expect(start).toMatchObject({
      items: [plant.press, plant.otherPress],
      more: false,
      reset: false,
    });
    await plant.raise();
    await plant.manager.delete(`/assets/${plant.otherPress.id}`);
    const next = await since(start.revision);
    expect(next).toMatchObject({
      items: [{id: plant.press.id, hasActiveOrder: true}],
      deletedIds: [plant.otherPress.id],
    });
    await plant.raise();
    expect(await since(next.revision)).toMatchObject({
      items: [],
      deletedIds: [],
      revision: next.revision,
    });
    expect(await since(next.revision + 1)).toMatchObject({
      reset: true,
      items: [{id: plant.press.id}],
    });
  });

  test('a large first sync comes compressed, 2,000 at a time', async () => {
    const backend = {engine: bed.engine, clock: () => new Date(), push: {post() {}}};
    await writeOrg(backend, plant.organization.id, async write => {
      for (let count = 0; count < 2000; count++) {
        await createAsset(write, {name: `Pump ${count}`, tag: `PU-${count}`, location: ''});
      }
    });
    const answer = await plant.requester.send('GET', '/assets/changes', undefined, {
      'accept-encoding': 'br, gzip',
    });
    const first = JSON.parse(brotliDecompressSync(answer.bytes).toString());
    expect([first.items.length, first.more]).toEqual([2000, true]);
    expect(await plant.requester.get(`/assets/changes?since=${first.revision}`)).toMatchObject({
      items: [{tag: 'PU-1998'}, {tag: 'PU-1999'}],
      more: false,
    });
  });
});

test('everyone searches the catalogue and the assets, and only a manager edits them', async () => {
  const {manager, technician, requester, press} = plant;
  const seal = await manager.post('/parts', {
    name: 'Seal kit',
    partNumber: 'SK-250',
    unit: 'set',
    unitCost: 12.5001,
  });
  const belt = await manager.post('/parts', {name: 'Belt', unit: 'pc', unitCost: 0});
  expect(await technician.all('/parts?q=sk-2')).toEqual([partSchema.parse(seal)]);
  for (const person of [technician, requester]) {
    expect((await person.send('PATCH', `/parts/${seal.id}`, {unitCost: 1})).status).toBe(403);
    expect((await person.send('PATCH', `/assets/${press.id}`, {name: 'Mine'})).status).toBe(403);
  }
  expect(await manager.patch(`/parts/${seal.id}`, {partNumber: ''})).toEqual({
    ...seal,
    partNumber: null,
  });
  await manager.delete(`/parts/${belt.id}`);
  expect(await names('/parts')).toEqual(['Seal kit']);
  expect((await manager.send('GET', `/parts/${belt.id}`)).status).toBe(404);
});

test('an empty optional field may be null or left out, and a status archives', async () => {
  const {manager, technician} = plant;
  const asset = await manager.post('/assets', {name: 'Lathe', tag: 'L-1', model: null});
  expect(asset).toMatchObject({location: '', model: null});
  await manager.patch(`/assets/${plant.otherPress.id}`, {status: 'archived'});
  expect(await manager.get(`/assets/${plant.otherPress.id}`)).toMatchObject({
    status: 'archived',
    location: 'Hall A',
  });

  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 12.5});
  const {id} = await plant.orderIn('in_progress');
  const usage = {id: null, partId: part.id, name: null, quantity: 1, unitCost: null};
  expect(await technician.post(`/workorders/${id}/parts`, usage)).toMatchObject({
    unitCostSnapshot: 12.5,
  });
  const invisible = await manager.send('POST', '/assets', {name: '\u200B\u200B', tag: 'L-2'});
  expect(invisible.body.fields).toEqual({name: 'Name is required.'});
});

test('a search finds compounds, closed-up tags and unspaced text, and signs find nothing', async () => {
  await plant.raise({title: 'Hydraulikpumpe 液压机漏油'});
  await plant.raise({title: 'Noise', assetId: plant.otherPress.id});
  const found = (q: string) =>
    plant.manager
      .all(`/workorders?${new URLSearchParams({q})}`)
      .then(all => all.map(each => each.number));
  expect(await Promise.all(['pumpe', '漏油', 'p3002', 'press4', '%'].map(found))).toEqual([
    [1],
    [1],
    [2],
    [2],
    [],
  ]);
  expect([await names('/assets', {q: 'P3001'}), await names('/assets', {q: '_'})]).toEqual([
    ['Press 3'],
    [],
  ]);
});
