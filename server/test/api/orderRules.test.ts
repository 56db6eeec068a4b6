import {HOUR_MS, MINUTE_MS, orderSchema} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPerson, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
});

const at = (order: {id: string}, rest = '') => `/workorders/${order.id}${rest}`;
const move = (by: TestPerson, order: {id: string}, body: object) =>
  by.send('POST', at(order, '/status'), body);
const reread = (order: {id: string}) => plant.manager.get(at(order));
const pressStatus = async () => (await plant.manager.get(`/assets/${plant.press.id}`)).status;

describe('raising and assigning', () => {
  test('a machine-down request is open and High, and takes the asset down', async () => {
    const order = await plant.raise({machineDown: true});
    expect(order).toMatchObject({
      number: 1,
      status: 'open',
      priority: 'high',
      description: null,
      events: [{from: null, to: 'open'}],
    });
    expect(await plant.requester.get(at(order))).toEqual(orderSchema.parse(order));
    expect(await pressStatus()).toBe('down');
    expect(await plant.raise()).toMatchObject({number: 2, priority: 'medium'});
  });

  test.each([
    ['critical', 4],
    ['high', 24],
    ['medium', 72],
    ['low', 168],
  ])('assigning as %s makes it due in %i h', async (priority, hours) => {
    bed.pass(0);
    const {id} = plant.technician;
    const {body} = await move(plant.manager, await plant.raise(), {
      to: 'assigned',
      assigneeIds: [id, id],
      priority,
    });
    expect(body.assigneeIds).toEqual([id]);
    expect(Date.parse(body.dueAt) - Date.parse(bed.now())).toBe(hours * HOUR_MS);
  });

  test('nobody, a requester, someone deactivated or an outsider cannot be assigned', async () => {
    const gone = await plant.addPerson('technician');
    await plant.manager.patch(`/users/${gone.id}`, {active: false});
    const outsider = (await createPlant(bed)).technician;
    const order = await reread(await plant.raise());
    for (const assigneeIds of [[], [plant.requester.id], [gone.id], [outsider.id]]) {
      const answer = await move(plant.manager, order, {to: 'assigned', assigneeIds});
      expect(answer).toMatchObject({
        status: 422,
        body: {fields: {assigneeIds: expect.any(String)}},
      });
    }
    expect(await reread(order)).toEqual(order);
  });

  test('reassigning keeps the status, keeps an assignee, and moves who sees it', async () => {
    const order = await plant.orderIn('in_progress');
    const next = await plant.addPerson('technician');
    expect((await plant.manager.send('PATCH', at(order), {assigneeIds: []})).status).toBe(422);
    expect((await plant.requester.send('PATCH', at(order), {priority: 'critical'})).status).toBe(
      403,
    );
    expect(await plant.manager.patch(at(order), {assigneeIds: [next.id]})).toMatchObject({
      status: 'in_progress',
      events: order.events,
    });
    expect(await next.all('/workorders')).toHaveLength(1);
    expect(await plant.technician.all('/workorders')).toEqual([]);
  });
});

describe('the lifecycle', () => {
  test('Hold, Resolve and Reopen say what they lack', async () => {
    const {technician} = plant;
    const order = await plant.orderIn('in_progress');
    const lacks = async (body: object) =>
      Object.keys((await move(technician, order, body)).body.fields);
    expect(await lacks({to: 'on_hold', note: '   '})).toEqual(['note']);
    expect(await lacks({to: 'resolved', note: ' 123456789 '})).toEqual(['note', 'logs']);
    expect(await lacks({to: 'resolved', note: '1234567890'})).toEqual(['logs']);
    await plant.advance(order, 'resolved');
    expect(await lacks({to: 'in_progress'})).toEqual(['note']);
  });

  test('resolve, reopen, resolve keeps one part row and runs the time to the later resolve', async () => {
    bed.pass(0);
    const order = await plant.orderIn('in_progress');
    await plant.technician.post(at(order, '/parts'), {name: 'Seal', quantity: 2, unitCost: 12.5});
    bed.pass(HOUR_MS);
    await plant.advance(order, 'resolved');
    expect(await plant.advance(order, 'in_progress')).toMatchObject({
      resolvedAt: null,
      resolutionNote: null,
      startedAt: order.startedAt,
      reopens: 1,
    });
    bed.pass(30 * MINUTE_MS);
    const done = await plant.advance(order, 'resolved');
    expect(done.parts).toHaveLength(1);
    expect(done.totals).toMatchObject({parts: 25, resolutionMinutes: 90});
  });

  test('an asset is down exactly while an active order says so', async () => {
    const first = await plant.raise({machineDown: true});
    const second = await plant.raise({machineDown: true});
    await plant.advance(first, 'resolved');
    expect(await pressStatus()).toBe('down');
    await plant.advance(second, 'cancelled');
    expect(await pressStatus()).toBe('running');
    await plant.advance(first, 'in_progress');
    expect(await pressStatus()).toBe('down');
    await plant.technician.patch(at(first), {machineDown: false});
    expect(await pressStatus()).toBe('running');
  });

  test.each(['closed', 'cancelled'] as const)(
    'a %s order takes no write of any kind',
    async status => {
      const order = await plant.orderIn(status);
      const writes = [
        ['PATCH', '', {title: 'New title'}],
        ['POST', '/logs', {minutes: 5}],
        ['POST', '/parts', {name: 'Seal', quantity: 1}],
        ['POST', '/verify', {tag: 'P3-001', method: 'typed'}],
        ['POST', '/comments', {text: 'Hello'}],
        ['POST', '/checklist', {index: 0, done: true}],
        ['DELETE', `/logs/${order.logs[0]?.id ?? 'none'}`, undefined],
      ] as const;
      for (const [method, rest, body] of writes) {
        expect((await plant.manager.send(method, at(order, rest), body)).status, rest).toBe(409);
      }
      expect(await reread(order)).toEqual(order);
    },
  );
});

describe('time and money', () => {
  const totalsAfter = async (logs: number[], parts: object[]) => {
    const order = await plant.orderIn('in_progress');
    for (const minutes of logs) {
      await plant.technician.post(at(order, '/logs'), {minutes, rateSnapshot: 999});
    }
    for (const part of parts) {
      await plant.technician.post(at(order, '/parts'), {name: 'Seal', ...part});
    }
    return (await reread(order)).totals;
  };

  test('totals are exact and rounded once', async () => {
    expect(await totalsAfter([90], [{quantity: 2, unitCost: 12.5}])).toMatchObject({
      minutes: 90,
      labour: 60,
      parts: 25,
      total: 85,
    });
    expect(await totalsAfter([20, 20, 20], [])).toMatchObject({total: 40});
    expect(await totalsAfter([], [{quantity: 0.5, unitCost: 2.01}])).toMatchObject({total: 1.01});
    expect(await totalsAfter([], [{quantity: 9999, unitCost: 9_999_998.9999}])).toMatchObject({
      total: 99_989_990_000,
    });
  });

  test.each([
    ['/logs', {minutes: 0}, 'minutes'],
    ['/logs', {minutes: 721}, 'minutes'],
    ['/logs', {minutes: 1.5}, 'minutes'],
    ['/parts', {name: 'Seal', quantity: 0}, 'quantity'],
    ['/parts', {name: 'Seal', quantity: 10_000}, 'quantity'],
    ['/parts', {name: 'Seal', quantity: 1, unitCost: -1}, 'unitCost'],
    ['/parts', {quantity: 1}, 'name'],
  ])('%s %j is refused at its field', async (rest, body, field) => {
    const answer = await plant.technician.send(
      'POST',
      at(await plant.orderIn('in_progress'), rest),
      body,
    );
    expect(answer).toMatchObject({status: 400, body: {fields: {[field]: answer.body.message}}});
  });

  test('snapshots outlive a change of rate, of price and of catalogue', async () => {
    const {manager, technician} = plant;
    const order = await plant.orderIn('in_progress');
    const oil = await manager.post('/parts', {name: 'Oil', unit: 'l', unitCost: 3});
    const log = await technician.post(at(order, '/logs'), {minutes: 30});
    await technician.post(at(order, '/parts'), {partId: oil.id, quantity: 1});
    await manager.patch(`/users/${technician.id}`, {hourlyRate: 80});
    await manager.patch(`/parts/${oil.id}`, {name: 'Better oil', unitCost: 9});
    await technician.post(at(order, '/parts'), {partId: oil.id, quantity: 4.25, unitCost: 3.2});
    await manager.delete(`/parts/${oil.id}`);
    expect(await technician.patch(at(order, `/logs/${log.id}`), {minutes: 60})).toMatchObject({
      rateSnapshot: 40,
    });
    expect(await reread(order)).toMatchObject({
      parts: [{nameSnapshot: 'Oil', unitCostSnapshot: 3}, {nameSnapshot: 'Better oil'}],
      totals: {labour: 40, parts: 16.6},
    });
  });

  test('technicians edit their own entries while work is on, and a manager also when resolved', async () => {
    const {manager, technician} = plant;
    const mate = await plant.addPerson('technician', {hourlyRate: 0});
    const order = await plant.orderIn('in_progress');
    await manager.patch(at(order), {assigneeIds: [technician.id, mate.id]});
    const own = await technician.post(at(order, '/logs'), {minutes: 10});
    const mates = await manager.post(at(order, '/logs'), {minutes: 60, technicianId: mate.id});
    expect((await technician.send('DELETE', at(order, `/logs/${mates.id}`))).status).toBe(403);
    await plant.advance(order, 'resolved');
    expect(
      (await technician.send('PATCH', at(order, `/logs/${own.id}`), {minutes: 1})).status,
    ).toBe(409);
    expect((await manager.send('DELETE', at(order, `/logs/${own.id}`))).status).toBe(204);
    await manager.patch(`/users/${mate.id}`, {hourlyRate: 30});
    await manager.patch(at(order, `/logs/${mates.id}`), {rerate: true});
    const after = await reread(order);
    expect(after).toMatchObject({logs: [{id: mates.id}], totals: {total: 30}});
    expect(after.activity.filter((entry: any) => entry.detail.kind === 'log')).toHaveLength(4);
  });
});

test('verifying records the right tag and nothing of a wrong one', async () => {
  const order = await plant.orderIn('assigned');
  const verify = (tag: string, by = plant.technician) =>
    by.send('POST', at(order, '/verify'), {tag, method: 'scanned'});
  expect(await verify('P3-002')).toMatchObject({
    status: 422,
    body: {
      message: 'This is not asset Press 3 (P3-001)',
      reason: expect.stringContaining('Press 4'),
    },
  });
  expect(await reread(order)).toEqual(order);
  expect((await verify('P3-001', plant.requester)).status).toBe(403);
  const {body: verified} = await verify(' p3-001\r\n');
  expect(verified).toMatchObject({
    assetVerifiedById: plant.technician.id,
    assetVerifiedMethod: 'scanned',
  });
  expect((await verify('https://example.com/')).status).toBe(422);
  expect(await reread(order)).toEqual(verified);
});
