import {randomUUID} from 'node:crypto';
import {describe, expect, test, vi} from 'vitest';
import {draftChanged} from '@/redux/draftsSlice';
import {recordOf} from '@/sync/lookups';
import {remediesFor} from '@/sync/remedies';
import {keepPhotos, raiseOn} from './support/changes';
import {oneDevice} from './support/oneDevice';

const scene = await oneDevice();
const {act, submit, shown, onServer, onlineAs, offlineAs, goOffline, reconnect} = scene;

const cards = () =>
  scene.device.entries.filter(entry => entry.state === 'refused' && !entry.blockedBy);

function buttonsOf(entry) {
  const {state, session} = scene.device;
  const remedies = remediesFor(state, session.replayer.orders(state), entry);
  return Object.keys(remedies).filter(name => remedies[name]);
}

const reassign = id =>
  scene.plant.manager.patch(`/workorders/${id}`, {assigneeIds: [scene.plant.manager.id]});

describe('holds', () => {
  test('a hold and its Resume that are both queued go through', async () => {
    const {id} = await scene.plant.orderIn('in_progress');
    await offlineAs(scene.plant.technician);
    await act(id, 'hold', {note: 'Lunch'});
    await act(id, 'resume');
    await reconnect();
    expect((await onServer(id)).events.slice(-2)).toMatchObject([
      {to: 'on_hold'},
      {to: 'in_progress'},
    ]);
  });

  test('they leave a newer lock-out alone, as does the Resolve behind them, also on Retry', async () => {
    const {manager, technician, orderIn} = scene.plant;
    const {id} = await orderIn('in_progress');
    await technician.post(`/workorders/${id}/logs`, {minutes: 5});
    await offlineAs(technician);
    await act(id, 'hold', {note: 'Lunch'});
    await act(id, 'resume');
    await act(id, 'resolve', {note: 'Replaced the seal.'});
    await manager.post(`/workorders/${id}/status`, {to: 'on_hold', note: 'Stop, locked out'});
    await reconnect();
    expect(await onServer(id)).toMatchObject({status: 'on_hold', holdNote: 'Stop, locked out'});
    expect(cards().map(card => card.change.body.action)).toEqual(['hold', 'resume', 'resolve']);
    expect(buttonsOf(cards()[1])).toEqual([]);
    await expect(scene.device.session.queue.resubmit(cards()[1])).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('taking work', () => {
  async function workOffline() {
    await scene.plant.configure({techniciansTakeWork: true});
    const {id} = await scene.plant.raise({machineDown: true});
    await offlineAs(scene.plant.technician);
    await submit(id, {type: 'seen', body: {}});
    expect(shown(id).pending).toBe(false);
    await submit(
      id,
      {type: 'take', body: {}},
      {type: 'verify', body: {tag: 'P3-001', method: 'scanned'}},
      {type: 'status', body: {to: 'in_progress', action: 'start'}},
    );
    await submit(id, {type: 'addLog', body: {id: randomUUID(), minutes: 45}});
    await act(id, 'resolve', {note: 'Replaced the seal.', photoIds: keepPhotos(scene.device, 1)});
    return id;
  }

  test('take, verify, start, log and resolve work offline', async () => {
    const id = await workOffline();
    await reconnect();
    expect(await onServer(id)).toMatchObject({
      status: 'resolved',
      assetVerifiedMethod: 'scanned',
      seenById: scene.plant.technician.id,
      totals: {minutes: 45},
    });
    expect(scene.device.entries).toEqual([]);
  });

  test('whoever loses the race keeps their time, note and photo', async () => {
    const id = await workOffline();
    await (await scene.plant.addPerson('technician')).post(`/workorders/${id}/take`);
    await reconnect();
    expect(cards()).toMatchObject([
      {change: {type: 'take'}},
      {change: {body: {minutes: 45}}},
      {change: {body: {note: 'Replaced the seal.'}}},
    ]);
    expect(cards().map(buttonsOf)).toEqual([[], ['forward'], ['forward']]);
    await scene.device.session.queue.discard(cards()[0]);
    expect([cards().length, scene.device.photos.size, shown(id)]).toEqual([2, 1, undefined]);
  });

  test('a job that a manager gave them meanwhile is theirs', async () => {
    const id = await workOffline();
    await scene.plant.advance({id}, 'assigned');
    await reconnect();
    expect([(await onServer(id)).status, scene.device.entries]).toEqual(['resolved', []]);
  });
});

test('a duplicate of a request that is still queued, after a move, is absorbed offline too', async () => {
  const {manager, technician, raise, otherPress} = scene.plant;
  const {id} = await raise({machineDown: true});
  await offlineAs(manager);
  const ofId = await raiseOn(scene.device, otherPress.id);
  await submit(
    id,
    {type: 'edit', body: {assetId: otherPress.id}},
    {type: 'duplicate', body: {ofId}},
  );
  expect(shown(ofId)).toMatchObject({machineDown: true, priority: 'high', duplicateCount: 1});
  await act(ofId, 'assign', {
    assigneeIds: [technician.id],
    priority: 'critical',
    replacesPriority: 'high',
  });
  await reconnect();
  expect(scene.device.entries).toEqual([]);
  expect(await onServer(id)).toMatchObject({status: 'cancelled', duplicateOfId: ofId});
  expect(await onServer(ofId)).toMatchObject({priority: 'critical', machineDown: true});
});

test('a warning shows at once, is sent later, and a late clearing leaves a newer one', async () => {
  const {manager, technician, press} = scene.plant;
  const warning = () => recordOf(scene.device.state, 'assets', press.id).warning;
  await offlineAs(technician);
  await submit(press.id, {type: 'setWarning', body: {text: 'Guards are off', replaces: 'none'}});
  const queued = warning();
  await reconnect();
  expect((await manager.get(`/assets/${press.id}`)).warning).toMatchObject({
    id: queued.id,
    text: 'Guards are off',
  });
  await goOffline();
  await submit(press.id, {type: 'clearWarning', body: {replaces: queued.id}});
  await manager.post(`/assets/${press.id}/warning`, {text: 'Live wires'});
  await reconnect();
  expect([warning().text, cards().length]).toEqual(['Live wires', 1]);
});

describe('Not sent', () => {
  test('holds the final values, which the manager gets with the photos and their time', async () => {
    const {manager, technician, orderIn} = scene.plant;
    const {id} = await orderIn('in_progress');
    await offlineAs(technician);
    await submit(
      id,
      {type: 'addLog', body: {id: 'log', minutes: 300}},
      {type: 'editLog', entryId: 'log', body: {minutes: 30}},
      {type: 'addPart', body: {id: 'part', name: 'Seal', quantity: 1}},
      {type: 'deletePart', entryId: 'part', body: {}},
    );
    await act(id, 'resolve', {note: 'Replaced the seal.', photoIds: keepPhotos(scene.device, 2)});
    await reassign(id);
    await reconnect();
    expect(cards().map(card => card.change.type)).toEqual(['addLog', 'status']);
    expect(cards().map(buttonsOf)).toEqual([['forward'], ['forward']]);
    const doneAt = Date.parse(cards()[0].change.body.occurredAt);
    const forwardedFrom = Date.now();
    for (const card of cards()) {
      await scene.device.session.queue.forward(card);
    }
    const longestTravel = Date.now() - forwardedFrom;
    const notices = (await manager.all('/notifications')).filter(each => each.lateEntryId);
    const [resolve, log] = await Promise.all(
      notices.map(each => manager.get(`/late-entries/${each.lateEntryId}`)),
    );
    expect(log).toMatchObject({text: expect.stringContaining('of 30 m'), logs: [{minutes: 30}]});
    expect(Math.abs(Date.parse(log.doneAt) - doneAt)).toBeLessThanOrEqual(longestTravel);
    expect(resolve).toMatchObject({text: expect.not.stringContaining('Photo'), photos: [{}, {}]});
    expect([scene.device.entries, scene.device.photos.size]).toEqual([[], 0]);
  });

  test('gets a comment and a resolution that were typed when the order was taken away', async () => {
    const {id} = await scene.plant.orderIn('in_progress');
    await onlineAs(scene.plant.technician);
    const resolution = {note: 'Half of it', minutes: '20', photoIds: keepPhotos(scene.device, 1)};
    scene.device.session.store.dispatch(draftChanged(`comment:${id}`, 'Bring the'));
    scene.device.session.store.dispatch(draftChanged(`resolve:${id}`, resolution));
    await scene.device.session.flush();
    await scene.device.kill();
    await reassign(id);
    await onlineAs(scene.plant.technician);
    await expect.poll(() => scene.device.state.drafts[`resolve:${id}`]).toBeUndefined();
    await expect.poll(() => cards().length).toBe(3);
    const typed = cards().map(({change: {body}}) => body.text ?? body.minutes ?? body.note);
    expect(typed.sort()).toEqual([20, 'Bring the', 'Half of it']);
    expect(scene.device.entries.map(entry => entry.subject)).toEqual(Array(4).fill('#1 Oil leak'));
  });

  test('is not where a change goes when the server’s disk is full: it waits, and says why', async () => {
    await onlineAs(scene.plant.requester);
    scene.link.choose = method => (method === 'POST' ? 507 : undefined);
    await raiseOn(scene.device, scene.plant.press.id);
    await expect
      .poll(() => scene.device.entries)
      .toMatchObject([{state: 'waiting', reason: 'Injected fault.'}]);
    await reconnect();
    expect(scene.device.orders).toMatchObject([{number: 1}]);
  });
});

describe('a request keeps its real time', () => {
  const HOUR = 3_600_000;
  const setClock = (by: number) => {
    vi.useRealTimers();
    vi.useFakeTimers({toFake: ['Date'], now: Date.now() + by, shouldAdvanceTime: true});
  };

  test.each([
    ['falls back years offline, and is put right', 0, -61_000 * HOUR, 0],
    ['falls back 3 h offline, and is put right', 0, -3 * HOUR, 0],
    ['is 3 h slow, and is put right after it', -3 * HOUR, -3 * HOUR, 0],
    ['is 3 h slow, and is put right before it', -3 * HOUR, 0, 0],
    ['jumps a day ahead offline, and stays there', 0, 24 * HOUR, 24 * HOUR],
    ['is right, and jumps a day ahead after it', 0, 0, 24 * HOUR],
  ])('when the clock %s', async (_name, whenHeard, whenQueued, whenSent) => {
    const start = Date.now();
    setClock(whenHeard);
    await offlineAs(scene.plant.requester);
    setClock(whenQueued);
    const id = await raiseOn(scene.device, scene.plant.press.id);
    setClock(whenSent);
    await scene.device.start(scene.plant.requester);
    await reconnect();
    expect(Date.parse((await onServer(id)).createdAt)).toBeGreaterThan(start - 3000);
  });
});
