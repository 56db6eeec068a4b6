import {openDB} from 'idb';
import {diskNameOf, type DiskTexts} from './disks';
import {watchOtherTabs} from './otherTabs';

/** async-storage's own table. It asks for each key apart, which takes ten times as long. */
const TABLE = 'entries';

async function read(userId: string): Promise<DiskTexts> {
  const disk = await openDB(diskNameOf(userId), 1, {
    upgrade: fresh => fresh.createObjectStore(TABLE),
  });
  const {store} = disk.transaction(TABLE);
  const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()]).finally(() =>
    disk.close(),
  );
  return Object.fromEntries(keys.map((key, place) => [key, texts[place]]));
}

const readEarly = new Map<string, Promise<DiskTexts>>();

export const readWholeDisk = (userId: string): Promise<DiskTexts> =>
  readEarly.get(userId) ?? read(userId);

/** Reads a disk for an app that `start` then loads, unless another tab writes to it meanwhile. */
export async function withDiskInHand(userId: string, start: () => Promise<void>): Promise<void> {
  const forget = (): void => void readEarly.delete(userId);
  const stopWatching = watchOtherTabs(userId, forget);
  const texts = read(userId);
  readEarly.set(userId, texts);
  await texts.catch(forget);
  await start();
  setTimeout(() => {
    stopWatching();
    forget();
  });
}
