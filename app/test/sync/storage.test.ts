import {expect, test} from 'vitest';
import {withinLimits} from '@/device/withinLimits';
import {limitedStorage} from '../support/limitedStorage';
import {raiseOn} from './support/changes';
import {oneDevice} from './support/oneDevice';

const scene = await oneDevice();

test('a disk with over 999 keys opens with its queue', async () => {
  const {requester, press} = scene.plant;
  await scene.offlineAs(requester);
  await raiseOn(scene.device, press.id);
  const disk = scene.device.disks.get(requester.id);
  Array.from({length: 1007}, (_, index) => disk.set(`drafts/form:${index}`, '{}'));
  await scene.device.start(requester);
  expect(scene.device.entries).toHaveLength(1);
});

test('a value of any length is read back whole, and leaves nothing behind', async () => {
  const rows = new Map();
  const open = () => withinLimits(limitedStorage(rows));
  const long = JSON.stringify('🔧軸'.repeat(900_000));
  const many = Object.fromEntries(Array.from({length: 2000}, (_, index) => [`key ${index}`, '1']));
  await open().setMany({long, other: long, ...many});
  const read = await open().getMany(await open().getAllKeys());
  expect([Object.keys(read).length, read.long === long]).toEqual([2002, true]);
  await open().setMany({long: '"short"'});
  await open().removeMany(['other', ...Object.keys(many)]);
  expect([...rows]).toEqual([['long', '"short"']]);
});

test('a disk that cannot be read is an error, and is left as it is', async () => {
  const {requester, press} = scene.plant;
  const {device} = scene;
  await scene.offlineAs(requester);
  await raiseOn(device, press.id);
  await device.close();
  const before = new Map(device.disks.get(requester.id));
  device.overrides = {readWholeStorage: () => Promise.reject(new Error('I/O error'))};
  await expect(device.start(requester)).rejects.toThrow('I/O error');
  await device.close();
  expect(device.disks.get(requester.id)).toEqual(before);
  device.overrides = {};
  expect((await device.start(requester)).entries).toHaveLength(1);
});
