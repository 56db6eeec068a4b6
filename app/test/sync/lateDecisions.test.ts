import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {draftChanged} from '@/redux/draftsSlice';
import {changeText} from '@/sync/changeWords';
import {remediesFor} from '@/sync/remedies';
import {keepPhotos} from './support/changes';
import {oneDevice} from './support/oneDevice';

const scene = await oneDevice();
const {act, submit, onServer, onlineAs, offlineAs, reconnect} = scene;

function offersRetry(entry) {
  const {state, session} = scene.device;
  return remediesFor(state, session.replayer.orders(state), entry).retry;
}

test('a request that is declined offline stays, if its machine has gone down unseen', async () => {
  const {manager, requester, raise} = scene.plant;
  const {id} = await raise();
  await onlineAs(manager);
  await scene.device.close();
  await requester.patch(`/workorders/${id}`, {machineDown: true});
  scene.link.choose = () => 'dropRequest';
  await scene.device.start(manager);
  await act(id, 'cancel', {note: 'No fault found'});
  await reconnect();
  expect(await onServer(id)).toMatchObject({status: 'open', machineDown: true});
  expect(scene.device.entries).toMatchObject([
    {state: 'refused', reason: expect.stringContaining('reported the machine down')},
  ]);
  expect(scene.device.entries.map(offersRetry)).toEqual([false]);
});

test('an answer that came too late for its call offers no Retry', async () => {
  const {manager, technician, configure, orderIn, advance} = scene.plant;
  await configure({techniciansTakeWork: true});
  const order = await orderIn('assigned', {machineDown: true});
  await offlineAs(technician);
  await submit(order.id, {type: 'answer', body: {}});
  // Longer than the error that a call's travel puts into its time.
  await new Promise(resolve => setTimeout(resolve, 1500));
  await advance(order, 'in_progress');
  await manager.post(`/workorders/${order.id}/handover`, {note: 'For the night shift'});
  await reconnect();
  expect(scene.device.entries.map(offersRetry)).toEqual([false]);
});

test('a log that is refused while it is being corrected is kept with its final values', async () => {
  const {manager, technician, orderIn} = scene.plant;
  const {id} = await orderIn('in_progress');
  await offlineAs(technician);
  await submit(id, {type: 'addLog', body: {id: 'log', minutes: 300}});
  await manager.patch(`/workorders/${id}`, {assigneeIds: [manager.id]});
  await reconnect();
  await scene.device.session.queue.submitSpent(
    {orderId: id, subject: '#1 Oil leak'},
    {type: 'editLog', entryId: 'log', body: {minutes: 30}},
  );
  expect(scene.device.entries).toMatchObject([{change: {type: 'addLog', body: {minutes: 30}}}]);
});

test('the reason for a skip counts as typed text', () => {
  const body = {index: 0, done: false, reason: 'The hatch is welded shut'};
  expect(changeText({type: 'tick', body})).toBe(body.reason);
});

test('no draft, and no photo of one, follows someone to another plant', async () => {
  const {requester, press} = scene.plant;
  const other = await createPlant(scene.server);
  await onlineAs(requester);
  const {device} = scene;
  const draft = {assetId: press.id, title: 'Half-written', photoIds: keepPhotos(device, 2)};
  device.session.store.dispatch(draftChanged('request:1', {draft, keptAt: 1}));
  device.session.store.dispatch(draftChanged('form:profile', {name: 'Half-written'}));
  await device.close();
  const stored = () => JSON.stringify([...device.disks.get(requester.id)]);
  expect(stored()).toContain('Half-written');

  await requester.post('/me/leave');
  const invite = await other.manager.post('/invites', {email: requester.email, role: 'requester'});
  await requester.post(`/invites/${invite.id}/accept`);
  await onlineAs(requester);
  await device.close();
  expect(stored()).not.toContain('Half-written');
  expect(device.photos.size).toBe(0);
});
