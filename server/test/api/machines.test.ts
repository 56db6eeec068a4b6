import {type Asset, conditionOf, type Fix, HOUR_MS, meterJump, MINUTE_MS} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
let path: string;
beforeEach(async () => {
  plant = await createPlant(bed);
  path = `/assets/${plant.press.id}`;
});

const press = () => plant.requester.get<Asset>(path);
function later(): string {
  bed.pass(MINUTE_MS);
  return bed.now();
}

describe("a machine's true state", () => {
  test('follows its furthest report, and tells nothing of the content', async () => {
    const {manager, technician} = plant;
    const state = async () => {
      const asset = await press();
      expect(JSON.stringify(asset)).not.toContain('Oil leak');
      return [conditionOf(asset), asset.progress];
    };
    const first = later();
    await plant.raise();
    later();
    const order = await plant.raise();
    expect(await state()).toEqual(['reported', {stage: 'open', since: first}]);

    const steps = [
      ['reported', 'seen', () => manager.post(`/workorders/${order.id}/seen`)],
      ['reported', 'assigned', () => plant.advance(order, 'assigned')],
      ['reported', 'answered', () => technician.post(`/workorders/${order.id}/answer`)],
      ['working', 'in_progress', () => plant.advance(order, 'in_progress')],
      ['paused', 'on_hold', () => plant.advance(order, 'on_hold')],
    ] as const;
    for (const [condition, stage, act] of steps) {
      const since = later();
      await act();
      expect(await state()).toEqual([condition, {stage, since}]);
    }
    await plant.advance(order, 'resolved');
    expect(await state()).toEqual(['reported', {stage: 'open', since: first}]);
  });

  test('a small job in hand does not make a breakdown look attended to', async () => {
    await plant.orderIn('assigned');
    const {createdAt} = await plant.raise({machineDown: true});
    expect((await press()).progress).toEqual({stage: 'open', since: createdAt});
  });

  test('preventive work is no problem, but shows once it has started', async () => {
    const plan = await plant.manager.post('/plans', {
      assetId: plant.press.id,
      title: 'Grease the slides',
      checklist: [],
      priority: 'low',
      intervalDays: 30,
      nextDueAt: '2100-01-01T00:00:00Z',
    });
    const order = await plant.manager.post(`/plans/${plan.id}/generate`);
    expect(conditionOf(await press())).toBe('running');
    await plant.advance(order, 'in_progress');
    expect(conditionOf(await press())).toBe('working');
  });

  test('it is down since its stop began, not since an order was raised', async () => {
    later();
    const first = await plant.raise();
    const stopped = later();
    await plant.requester.patch(`/workorders/${first.id}`, {machineDown: true});
    later();
    const second = await plant.raise({machineDown: true});
    later();
    await plant.advance(first, 'resolved');
    expect(await press()).toMatchObject({status: 'down', downSince: stopped});

    await plant.manager.patch(`/workorders/${second.id}`, {assetId: plant.otherPress.id});
    expect(await press()).toMatchObject({status: 'running', downSince: null, progress: null});
    expect(await plant.manager.get(`/assets/${plant.otherPress.id}`)).toMatchObject({
      status: 'down',
      downSince: second.createdAt,
    });

    const reopened = later();
    await plant.advance(first, 'in_progress');
    expect((await press()).downSince).toBe(reopened);
  });
});

describe('a warning', () => {
  test('is set and cleared by the crew, seen by all, and recorded', async () => {
    const {manager, technician, requester} = plant;
    const text = '<b>Guards</b> are off';
    expect((await requester.send('POST', `${path}/warning`, {text})).status).toBe(403);
    expect((await technician.send('POST', `${path}/warning`, {text: ' '})).status).toBe(400);
    const at = later();
    await technician.post(`${path}/warning`, {text});
    expect((await press()).warning).toMatchObject({text, byName: technician.name, at});

    expect((await requester.send('DELETE', `${path}/warning`)).status).toBe(403);
    const cleared = later();
    expect((await manager.delete(`${path}/warning`)).warning).toBeNull();
    await manager.delete(`${path}/warning`);
    expect(await technician.all(`${path}/warnings?limit=1`)).toEqual([
      {kind: 'cleared', text, byUserId: manager.id, byName: manager.name, at: cleared},
      {kind: 'set', text, byUserId: technician.id, byName: technician.name, at},
    ]);
    expect((await requester.send('GET', `${path}/warnings`)).status).toBe(403);
    expect((await manager.send('DELETE', path)).status).toBe(204);
  });

  test('is never cleared or replaced by someone who has not seen it', async () => {
    const {manager, technician} = plant;
    const {warning: seen} = await technician.post(`${path}/warning`, {text: 'Guards are off'});
    const occurredAt = later();
    later();
    const {warning} = await manager.post(`${path}/warning`, {
      text: 'Live wires',
      replaces: seen.id,
    });

    const stale: Record<string, string>[] = [{replaces: seen.id}, {replaces: 'none'}, {occurredAt}];
    for (const view of stale) {
      const refusal = {status: 409, body: {reason: expect.stringContaining('Live wires')}};
      const query = new URLSearchParams(view);
      expect(await technician.send('DELETE', `${path}/warning?${query}`)).toMatchObject(refusal);
      expect(
        await technician.send('POST', `${path}/warning`, {text: 'Fine', ...view}),
      ).toMatchObject(refusal);
    }
    expect((await press()).warning).toEqual(warning);
    expect((await technician.delete(`${path}/warning?replaces=${warning.id}`)).warning).toBeNull();
  });
});

test('fixes come newest first and without money, to managers and technicians who take work', async () => {
  const {manager, technician, requester} = plant;
  const slow = await plant.orderIn('in_progress', {title: 'Worn seal'});
  await technician.post(`/workorders/${slow.id}/parts`, {
    name: 'Seal kit',
    quantity: 2,
    unitCost: 12.5,
  });
  await plant.orderIn('closed');
  await plant.orderIn('cancelled');
  await plant.orderIn('resolved', {assetId: plant.otherPress.id});
  await plant.advance(await plant.orderIn('resolved'), 'in_progress');
  const resolvedAt = later();
  await plant.advance(slow, 'resolved');

  const fixes: Fix[] = await manager.all(`${path}/fixes?limit=1`);
  expect(fixes.map(fix => fix.number)).toEqual([1, 2]);
  expect(fixes[0]).toEqual({
    id: slow.id,
    number: 1,
    title: 'Worn seal',
    resolutionNote: 'Replaced the seal.',
    resolvedAt,
    byNames: [technician.name],
    partNames: ['Seal kit'],
  });
  expect((await technician.send('GET', `${path}/fixes`)).status).toBe(403);
  await plant.configure({techniciansTakeWork: true});
  expect(await technician.all(`${path}/fixes`)).toEqual(fixes);
  expect((await requester.send('GET', `${path}/fixes`)).status).toBe(403);
});

test("every member reads the notes, and a guest only their poster's machine, without them", async () => {
  const {manager, technician, otherPress} = plant;
  const notes = 'Oil: HLP 46\nhttps://example.com/manual.pdf';
  expect((await technician.send('PATCH', path, {notes})).status).toBe(403);
  expect((await manager.send('PATCH', path, {notes: 'x'.repeat(4001)})).status).toBe(400);
  await manager.patch(path, {notes});
  await technician.post(`${path}/warning`, {text: 'Guards are off'});
  expect((await press()).notes).toBe(notes);

  const guest = await plant.addGuest();
  expect(await guest.get(path)).toMatchObject({notes: null, warning: {text: 'Guards are off'}});
  const closed = [`/assets/${otherPress.id}`, `${path}/fixes`, '/assets', '/locations'];
  const answers = await Promise.all(closed.map(each => guest.send('GET', each)));
  expect(answers.map(answer => answer.status)).toEqual([404, 403, 403, 403]);
});

test('a location is its whole text, whatever its case and spacing', async () => {
  const locations = ['hall  a', 'Hall A2', 'Line 10', 'Line 2', ''];
  for (const [place, location] of locations.entries()) {
    await plant.manager.post('/assets', {name: `Saw ${place}`, tag: `S-${place}`, location});
  }
  expect(await plant.requester.all('/locations')).toEqual([
    {location: 'Hall A', count: 3},
    {location: 'Hall A2', count: 1},
    {location: 'Line 2', count: 1},
    {location: 'Line 10', count: 1},
  ]);
  const there = await plant.requester.all('/assets?location=HALL+A&limit=2');
  expect(there.map(asset => asset.name)).toEqual(['Press 3', 'Press 4', 'Saw 0']);
});

test('a search for a place finds the machines that are there', async () => {
  const places = {
    Capper: 'Hall B',
    Filler: 'Hall C',
    'Saw 3': 'Line 1',
    Oven: 'Line 3',
    Kiln: 'Line 30',
  };
  for (const [name, location] of Object.entries(places)) {
    await plant.manager.post('/assets', {name, tag: name, location});
  }
  expect(await plant.requester.all('/assets?q=Hall+C')).toMatchObject([{name: 'Filler'}]);
  expect(await plant.requester.all('/assets?q=line+3&status=running,down')).toMatchObject([
    {name: 'Oven'},
  ]);
  expect(await plant.requester.all('/assets?status=archived')).toEqual([]);
});

test('a reading keeps its time, so that a jump of more hours than have passed can be told', async () => {
  bed.pass(500 * HOUR_MS);
  const asset = await plant.technician.post<Asset>(`${path}/meter`, {hours: 1200});
  bed.pass(100 * HOUR_MS);
  expect([1250, 1301, 1400].map(hours => meterJump(asset, hours, bed.now()))).toEqual([
    null,
    null,
    {added: 200, passed: 100},
  ]);
  expect(meterJump(plant.otherPress, 12500, bed.now())).toBeNull();
});
