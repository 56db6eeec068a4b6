import {notificationHeadline} from '@mmt/domain';
import {expect, test} from 'vitest';
import {oneDevice} from './support/oneDevice';

const scene = await oneDevice();
const soon = probe => expect.poll(probe, {timeout: 20_000});

test('work that goes to a manager a day late says when it was done', async () => {
  const {manager, technician, orderIn} = scene.plant;
  const {id} = await orderIn('in_progress');
  await scene.offlineAs(technician);
  await scene.submit(id, {type: 'addLog', body: {id: 'log', minutes: 30}});
  await manager.patch(`/workorders/${id}`, {assigneeIds: [manager.id]});
  await scene.reconnect();
  const yesterday = Date.now() - 86_400_000;
  await scene.device.session.queue.forward({
    ...scene.device.entries[0],
    stamp: {deviceTime: yesterday, notBefore: yesterday},
  });
  const [{lateEntryId}] = await manager.all('/notifications');
  const {doneAt} = await manager.get(`/late-entries/${lateEntryId}`);
  expect(Math.abs(Date.parse(doneAt) - yesterday)).toBeLessThan(60_000);
});

test('a toast about a stopped machine is red, and names it and its place', async () => {
  const {manager, requester, raise} = scene.plant;
  const {id} = await raise({machineDown: true});
  await scene.device.start(requester);
  await soon(() => scene.device.state.connection.count).toBe(1);
  await manager.post(`/workorders/${id}/comments`, {text: 'We are on it'});
  await soon(() => scene.device.toasts).toMatchObject([
    {tone: 'error', message: '#1 Oil leak\nPress 3 (P3-001), Hall A'},
  ]);
});

test('a notification stops asking “is it fixed?” once the order is closed', async () => {
  const {requester, orderIn, advance} = scene.plant;
  const headlines = async () => (await requester.all('/notifications')).map(notificationHeadline);
  const order = await orderIn('resolved');
  expect(await headlines()).toEqual(['Resolved: is it fixed?']);
  await advance(order, 'closed');
  expect(await headlines()).toEqual(['Resolved']);
});
