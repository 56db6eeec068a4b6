import {randomUUID} from 'node:crypto';
import sharp from 'sharp';

export const JPEG = await sharp({create: {width: 32, height: 24, channels: 3, background: 'teal'}})
  .jpeg()
  .toBuffer();

export function keepPhotos(device, count: number): string[] {
  const ids = Array.from({length: count}, () => randomUUID());
  ids.forEach(id => device.photos.set(id, JPEG));
  return ids;
}

export async function raiseOn(device, assetId: string, fields = {}) {
  const id = randomUUID();
  const body = {id, assetId, title: 'Oil leak', category: 'other', machineDown: false, ...fields};
  await device.session.queue.submit(id, {type: 'raise', body});
  return id;
}
