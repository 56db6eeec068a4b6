import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {sharedBed} from '../support/bed';
import {at} from '../support/orderPath';
import {smallJpeg} from '../support/pictures';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
  bed.pass(0);
});

const statusOf = async asset => (await plant.manager.get(`/assets/${asset.id}`)).status;

describe('duplicates', () => {
  const mark = (order, original, by = plant.manager) =>
    by.send('POST', at(order, '/duplicate'), {ofId: original.id});

  test('the original takes over the urgency, and the machine never shows Running', async () => {
    const original = await plant.raise();
    const twin = await plant.raise({machineDown: true});
    const live = await listenLive(plant.manager);
    expect((await mark(twin, original)).body).toMatchObject({
      status: 'cancelled',
      duplicateOfId: original.id,
      calledAt: null,
    });
    expect(await plant.manager.get(at(original))).toMatchObject({
      machineDown: true,
      priority: 'high',
      calledAt: bed.now(),
    });
    await plant.manager.patch(`/assets/${plant.press.id}`, {model: 'Last'});
    await live.heard('asset', ({asset}) => asset.model === 'Last');
    expect(live.messages.filter(message => message.asset?.status === 'running')).toEqual([]);
    live.close();
  });

  test('the crew reads the duplicate, and each requester learns nothing of the other report', async () => {
    const second = await plant.addPerson('requester');
    const original = await plant.orderIn('assigned', {title: 'First words'});
    const twin = await plant.raise({title: 'Second words'}, second);
    const {body: photo} = await second.upload(twin.id, {kind: 'issue'}, await smallJpeg());
    await mark(twin, original);
    expect((await plant.technician.get(at(original))).duplicates).toMatchObject([
      {title: 'Second words', photoIds: [photo.id]},
    ]);
    const fetchPhoto = async by =>
      (await by.send('GET', at(twin, `/attachments/${photo.id}`))).status;
    expect([await fetchPhoto(plant.technician), await fetchPhoto(plant.requester)]).toEqual([
      200, 404,
    ]);
    expect(JSON.stringify(await plant.requester.get(at(original)))).not.toContain('Second words');
    expect((await second.send('GET', at(original))).status).toBe(404);
    await plant.advance(original, 'resolved');
    const own = await second.get(at(twin));
    expect(own.duplicateOf).toEqual({stage: 'resolved', since: bed.now()});
    expect(JSON.stringify(own)).not.toMatch(/First words|Replaced the seal/);
  });

  test('chains collapse, and circles, other machines and finished orders are refused', async () => {
    const [a, b, c, d] = [
      await plant.raise(),
      await plant.raise(),
      await plant.raise(),
      await plant.raise(),
    ];
    await mark(a, b);
    expect([(await mark(b, a)).status, (await mark(b, b)).status]).toEqual([422, 422]);
    await mark(b, c);
    await mark(d, a);
    for (const order of [a, b, d]) {
      expect(await plant.manager.get(at(order))).toMatchObject({
        duplicateOfId: c.id,
        duplicateCount: 0,
      });
    }
    expect((await plant.manager.get(at(c))).duplicateCount).toBe(3);
    expect((await mark(await plant.raise({assetId: plant.otherPress.id}), c)).status).toBe(422);
    expect((await mark(await plant.raise(), await plant.orderIn('resolved'))).status).toBe(409);
    expect((await mark(await plant.orderIn('in_progress'), c)).status).toBe(409);
    expect((await mark(await plant.raise(), c, plant.requester)).status).toBe(403);
  });

  test('an order with duplicates is no longer its requester’s to cancel, move or call running', async () => {
    const original = await plant.raise({machineDown: true});
    const twin = await plant.raise();
    await mark(twin, original);
    const {requester, manager, otherPress} = plant;
    expect((await requester.send('POST', at(original, '/status'), {to: 'cancelled'})).status).toBe(
      409,
    );
    expect((await requester.send('PATCH', at(original), {assetId: otherPress.id})).status).toBe(
      403,
    );
    expect((await requester.send('PATCH', at(original), {machineDown: false})).status).toBe(403);
    await manager.patch(at(original), {assetId: otherPress.id});
    expect((await manager.get(at(twin))).assetId).toBe(otherPress.id);
  });
});

describe('moving to the right machine', () => {
  const move = (by, order) => by.send('PATCH', at(order), {assetId: plant.otherPress.id});

  test('it clears the verification, and takes the down state along', async () => {
    const order = await plant.orderIn('in_progress', {machineDown: true});
    await plant.technician.post(at(order, '/verify'), {tag: 'P3-001', method: 'scanned'});
    expect((await move(plant.technician, order)).body).toMatchObject({
      asset: {tag: 'P3-002'},
      assetVerifiedAt: null,
    });
    expect([await statusOf(plant.press), await statusOf(plant.otherPress)]).toEqual([
      'running',
      'down',
    ]);
  });

  test.each([
    ['open', 200, 404, 200],
    ['assigned', 403, 200, 200],
    ['resolved', 403, 403, 200],
    ['closed', 409, 409, 409],
  ])(
    'when %s: the requester gets %i, the technician %i and a manager %i',
    async (status, ...expected) => {
      for (const [place, by] of [plant.requester, plant.technician, plant.manager].entries()) {
        expect((await move(by, await plant.orderIn(status))).status).toBe(expected[place]);
      }
    },
  );

  test('never to an archived or unknown machine, and never a preventive order', async () => {
    expect((await move(plant.manager, await checkOrder())).status).toBe(409);
    await plant.manager.patch(`/assets/${plant.otherPress.id}`, {archived: true});
    const order = await plant.raise();
    expect((await move(plant.manager, order)).body.reason).toMatch(/archived/);
    const {press: foreign} = await createPlant(bed);
    expect((await plant.manager.send('PATCH', at(order), {assetId: foreign.id})).status).toBe(404);
  });
});

test('a follow-up names an order that its sender may see, which stays as it is', async () => {
  const closed = await plant.orderIn('closed');
  expect((await plant.raise({followsId: closed.id}, plant.technician)).followsId).toBe(closed.id);
  await expect(
    plant.raise({followsId: closed.id}, await plant.addPerson('requester')),
  ).rejects.toThrow('404');
  expect(await plant.manager.get(at(closed))).toEqual(closed);
});

async function checkOrder(author = plant.manager) {
  const plan = await author.post('/plans', {
    assetId: plant.press.id,
    title: 'Safety check',
    checklist: ['Guards', 'Emergency stop'],
    priority: 'critical',
    intervalDays: 30,
    nextDueAt: '2100-01-01T00:00:00Z',
    technicianId: plant.technician.id,
  });
  return plant.manager.post(`/plans/${plan.id}/generate`);
}

test("a plan's order starts no call, and gives its author nothing once they are no manager", async () => {
  const author = await plant.addPerson('manager');
  const order = await checkOrder(author);
  expect(order.calledAt).toBeNull();
  await plant.manager.patch(`/users/${author.id}`, {role: 'technician'});
  expect((await author.send('POST', at(order, '/status'), {to: 'cancelled'})).status).toBe(404);
  expect(await author.all('/workorders')).toEqual([]);
});

describe('what a plant can require', () => {
  test('Start needs a scan, or a typed tag with a reason', async () => {
    await plant.configure({requireScan: true});
    const startAfter = async verification => {
      const order = await plant.orderIn('assigned');
      if (verification) {
        await plant.technician.post(at(order, '/verify'), {tag: 'P3-001', ...verification});
      }
      return (await plant.technician.send('POST', at(order, '/status'), {to: 'in_progress'}))
        .status;
    };
    expect(await startAfter(null)).toBe(422);
    expect(await startAfter({method: 'typed', reason: ' '})).toBe(422);
    expect(await startAfter({method: 'typed', reason: 'Label missing'})).toBe(200);
    expect(await startAfter({method: 'scanned'})).toBe(200);
  });

  test('Resolve needs each item ticked, or skipped with a reason', async () => {
    const {technician} = plant;
    await plant.configure({requireChecklist: true});
    const order = await plant.advance(await checkOrder(), 'in_progress');
    await technician.post(at(order, '/checklist'), {index: 0, done: true});
    await expect(plant.advance(order, 'resolved')).rejects.toThrow('Tick each item');
    await technician.post(at(order, '/checklist'), {index: 1, done: false, reason: 'Not fitted'});
    expect(await plant.advance(order, 'resolved')).toMatchObject({
      checklist: [{done: true}, {done: false, skipReason: 'Not fitted'}],
      checklistDone: 1,
      checklistTotal: 2,
    });
  });
});
