import {RecordPacker, SYNC_KINDS} from '@mmt/domain';
import {beforeEach, expect, test} from 'vitest';
import {writeOrg} from '@/db/orgContext';
import {recordChanges} from '@/features/sync/changeLog';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
});

/** Gives a function that fetches what has changed since it was last called. */
async function follow(person, kind) {
  let last = await person.get(`/sync/${kind}`);
  return async () =>
    (last = await person.get(`/sync/${kind}?since=${last.revision}&scope=${last.scope}`));
}

const touch = (kind, ids) =>
  writeOrg({engine: bed.engine, clock: () => new Date()}, plant.organization.id, org =>
    recordChanges(org, kind, ids),
  );

test('each kind gives what was made, changed or deleted since, and nothing else', async () => {
  const {manager, technician, otherPress} = plant;
  const [users, , assets, parts, plans] = await Promise.all(
    SYNC_KINDS.map(kind => follow(manager, kind)),
  );
  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 1});
  const plan = await manager.post('/plans', {
    assetId: otherPress.id,
    title: 'Grease',
    checklist: [],
    priority: 'low',
    intervalDays: 7,
    nextDueAt: '2100-01-01T00:00:00Z',
  });
  const user = await manager.patch(`/users/${technician.id}`, {hourlyRate: 50});
  expect((await parts()).items).toEqual([part]);
  expect((await plans()).items).toEqual([plan]);
  expect((await users()).items).toEqual([user]);
  await manager.delete(`/parts/${part.id}`);
  await manager.delete(`/assets/${otherPress.id}`);
  expect(await parts()).toMatchObject({items: [], deletedIds: [part.id], reset: false});
  expect(await plans()).toMatchObject({items: [], deletedIds: [plan.id]});
  expect(await assets()).toMatchObject({items: [], deletedIds: [otherPress.id]});
  expect(await users()).toMatchObject({items: [], deletedIds: []});
});

test('only someone who could see an order is told that it is gone', async () => {
  const [rival, bystander] = [
    await plant.addPerson('technician'),
    await plant.addPerson('requester'),
  ];
  const [losing, unconcerned] = [await follow(rival, 'orders'), await follow(bystander, 'orders')];
  const listener = await listenLive(rival);
  const {id} = await plant.raise();
  expect((await losing()).items).toMatchObject([{id}]);
  await plant.technician.post(`/workorders/${id}/take`);
  expect(await losing()).toMatchObject({items: [], deletedIds: [id]});
  expect(await listener.heard('orderGone')).toEqual({type: 'orderGone', id});
  await plant.advance({id}, 'in_progress');
  expect(await losing()).toMatchObject({items: [], deletedIds: []});
  await plant.technician.post(`/workorders/${id}/handover`, {note: 'End of shift'});
  expect((await losing()).items).toMatchObject([{id, handedOver: true}]);
  expect(await unconcerned()).toMatchObject({items: [], deletedIds: []});
  await plant.configure({techniciansTakeWork: false});
  expect(await losing()).toMatchObject({items: [], reset: true});
});

test('a requester gets no money, and a guest only their own order and machine', async () => {
  const {manager, requester, press, otherPress} = plant;
  const guest = await plant.addGuest();
  const listeners = await Promise.all(
    [requester, guest].map(who => listenLive({...who, sync: true})),
  );
  await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 777.25});
  await manager.patch(`/users/${plant.technician.id}`, {hourlyRate: 777.25});
  await plant.orderIn('resolved', {assetId: otherPress.id, title: 'Not the guest’s'});
  const own = await plant.raise({title: 'The guest’s'}, guest);
  await listeners[1].heard('changes', ({kind}) => kind === 'orders');
  const pagesOf = who => Promise.all(SYNC_KINDS.map(kind => who.get(`/sync/${kind}`)));
  const toRequester = JSON.stringify([await pagesOf(requester), listeners[0].messages]);
  expect([toRequester.includes('Seal'), toRequester.includes('777.25')]).toEqual([true, false]);
  const ids = (await pagesOf(guest)).flatMap(page => page.items.map(item => item.id));
  expect(ids).toEqual([own.id, press.id]);
  expect(JSON.stringify(listeners[1].messages)).not.toMatch(
    new RegExp(`Seal|Not the|${otherPress.id}`),
  );
});

test('a socket gets an order whole once, and then only what differs', async () => {
  const listener = await listenLive({...plant.manager, sync: true});
  const {id} = await plant.orderIn('in_progress');
  const log = await plant.technician.post(`/workorders/${id}/logs`, {minutes: 5});
  await plant.technician.delete(`/workorders/${id}/logs/${log.id}`);
  await listener.heard('changes', ({changes}) => changes.items[0]?.patch?.version?.[0] === 5);
  const order = await plant.manager.patch(`/workorders/${id}`, {title: 'Last title'});
  const last = await listener.heard('changes', message =>
    JSON.stringify(message).includes('Last title'),
  );
  const packer = new RecordPacker();
  const records = listener.messages
    .flatMap(({changes}) => changes?.items ?? [])
    .map(item => packer.unpack(item));
  expect(records.at(-1)).toEqual(order);
  expect(JSON.stringify(last).length).toBeLessThan(1000);
});

test('when much changes at once, a device is left to fetch it, and a program hears of each', async () => {
  const [device, program] = [
    await listenLive({...plant.manager, sync: true}),
    await listenLive(plant.manager),
  ];
  const assets = await follow(plant.manager, 'assets');
  await touch('assets', [
    ...Array.from({length: 2500}, (_, index) => `gone-${index}`),
    plant.press.id,
  ]);
  await program.heard('asset', ({asset}) => asset.id === plant.press.id);
  expect(device.messages.map(message => message.type)).toEqual(['ready', 'status', 'behind']);
  expect(await assets()).toMatchObject({items: [], more: true});
  expect(await assets()).toMatchObject({items: [{id: plant.press.id}], more: false});
});

test('a copy of the orders that is far behind starts afresh from those that are unfinished', async () => {
  const orders = await follow(plant.manager, 'orders');
  const [open] = [await plant.raise(), await plant.orderIn('cancelled')];
  await touch(
    'orders',
    Array.from({length: 2001}, (_, index) => `other-${index}`),
  );
  expect(await orders()).toMatchObject({items: [{id: open.id}], reset: true, more: false});
});
