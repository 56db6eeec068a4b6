import {notificationSchema} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import type {PushMessage} from '@/db/orgContext';
import {
  createPlant,
  freshEmail,
  signInAs,
  type TestPerson,
  type TestPlant,
} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {openBed, sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
});

const kinds = async (person: TestPerson) =>
  (await person.all('/notifications?limit=2')).map(notice => notice.kind).reverse();

describe('notifications', () => {
  test('each goes to its people, and never to whoever acted', async () => {
    const {manager, technician, requester} = plant;
    const deputy = await plant.addPerson('manager');
    const order = await plant.orderIn('assigned', {machineDown: true});
    await manager.patch(`/workorders/${order.id}`, {priority: 'critical'});
    await requester.post(`/workorders/${order.id}/comments`, {text: 'Any news?'});
    await plant.advance(order, 'resolved');
    await plant.advance(order, 'in_progress');
    await plant.advance(await plant.orderIn('assigned'), 'cancelled');
    expect(await kinds(manager)).toEqual(['machine_down', 'new_request']);
    expect(await kinds(deputy)).toEqual([
      'machine_down',
      'critical',
      'machine_down',
      'new_request',
    ]);
    expect(await kinds(technician)).toEqual([
      'assigned',
      'critical',
      'comment',
      'reopened',
      'assigned',
      'cancelled',
    ]);
    expect(await kinds(requester)).toEqual(['resolved', 'cancelled']);
  });

  test('a muted kind is not sent, and a notice goes out of sight with its order', async () => {
    const {manager, technician, requester} = plant;
    await technician.patch('/me', {mutedNotices: ['assigned']});
    const {id} = await plant.orderIn('assigned');
    await requester.post(`/workorders/${id}/comments`, {text: 'Any news?'});
    expect(await kinds(technician)).toEqual(['comment']);
    await manager.patch(`/workorders/${id}`, {assigneeIds: [manager.id]});
    expect(await technician.get('/notifications')).toEqual({
      items: [],
      nextCursor: null,
      unread: 0,
    });
  });

  test('they are marked read one by one or all at once, by their owner alone', async () => {
    const {technician, manager} = plant;
    await Promise.all([
      plant.orderIn('assigned'),
      plant.orderIn('assigned'),
      plant.orderIn('assigned'),
    ]);
    const unread = async () => (await technician.get('/notifications')).unread;
    const [newest] = await technician.all('/notifications');
    expect(newest).toEqual(notificationSchema.parse(newest));
    await manager.post('/notifications/read', {ids: [newest.id]});
    expect(await unread()).toBe(3);
    await technician.post('/notifications/read', {ids: [newest.id]});
    expect(await unread()).toBe(2);
    await technician.post('/notifications/read');
    expect(await unread()).toBe(0);
  });

  test('they leave through the push gateway, with the stored push token', async () => {
    const posted: PushMessage[] = [];
    const own = await openBed({push: {post: message => posted.push(message)}});
    const other = await createPlant(own);
    await other.technician.patch('/me', {pushToken: 'device-7'});
    await other.orderIn('assigned');
    const [notice] = await other.technician.all('/notifications');
    await own.close();
    expect(posted.at(-1)).toMatchObject({
      userId: other.technician.id,
      pushToken: 'device-7',
      notice,
    });
  });
});

describe('live updates', () => {
  test('an order, its asset and its notice reach those whom they concern', async () => {
    const [requester, technician] = [
      await listenLive(plant.requester),
      await listenLive(plant.technician),
    ];
    const order = await plant.orderIn('assigned', {machineDown: true});
    for (const listener of [requester, technician]) {
      expect(listener.messages[0]).toEqual({type: 'ready'});
      expect(
        (await listener.heard('order', message => message.order.status === 'assigned')).order,
      ).toEqual({...order, totals: expect.anything()});
      expect((await listener.heard('asset')).asset.status).toBe('down');
    }
    expect((await technician.heard('notice')).notice).toMatchObject({
      kind: 'assigned',
      workOrderId: order.id,
    });
    await plant.manager.patch(`/workorders/${order.id}`, {assigneeIds: [plant.manager.id]});
    expect(await technician.heard('orderGone')).toEqual({type: 'orderGone', id: order.id});
  });

  test('lists that changed are called stale', async () => {
    const {manager} = plant;
    const listener = await listenLive(manager);
    await plant.raise({machineDown: true});
    await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 1});
    await manager.delete(`/assets/${plant.otherPress.id}`);
    await manager.patch('/me', {name: 'Renamed'});
    await manager.post('/notifications/read');
    await listener.heard('stale', ({topic}) => topic === 'notices');
    const topics = listener.messages.flatMap(message =>
      message.type === 'stale' ? message.topic : [],
    );
    expect(topics).toEqual(['parts', 'assets', 'profile', 'people', 'notices']);
  });

  test('a socket follows its person into an organization, and out of a role', async () => {
    const newcomer = await signInAs(bed, freshEmail());
    const listener = await listenLive(newcomer);
    const invite = await plant.manager.post('/invites', {email: newcomer.email, role: 'manager'});
    await newcomer.post(`/invites/${invite.id}/accept`);
    await plant.raise({title: 'While a manager'});
    await listener.heard('order');
    await plant.manager.patch(`/users/${newcomer.id}`, {role: 'requester'});
    await plant.raise({title: 'No longer theirs to see'});
    await plant.raise({title: 'Their own'}, newcomer);
    await listener.heard('order', ({order}) => order.title === 'Their own');
    expect(JSON.stringify(listener.messages)).not.toContain('No longer');
  });

  test('signing out, deactivation and a bad token close the socket with their codes', async () => {
    const otherDevice = await listenLive(await signInAs(bed, plant.requester.email));
    const listeners = await Promise.all(
      [plant.requester, plant.technician, {url: bed.url, token: 'wrong'}, {url: bed.url}].map(
        listenLive,
      ),
    );
    await plant.requester.post('/auth/signout');
    await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
    expect(await Promise.all(listeners.map(listener => listener.closed))).toEqual([
      4401, 4403, 4401, 4401,
    ]);
    await otherDevice.heard('stale', ({topic}) => topic === 'people');
  });
});
