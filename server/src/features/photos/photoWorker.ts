import {open} from 'node:fs/promises';
import sharp from 'sharp';

export interface PhotoJob {
  path: string;
  mostPixels: number;
  edge: number;
}

export interface NormalPhoto {
  full: Buffer;
  thumb: Buffer;
  width: number;
  height: number;
}

export type PhotoFault = 'heic' | 'notPhoto' | 'tooLarge' | 'damaged';

const THUMB_EDGE = 400;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

async function isHeic(path: string): Promise<boolean> {
  const file = await open(path);
  const {buffer} = await file.read(Buffer.alloc(32), 0, 32, 0).finally(() => file.close());
  return /^.{4}ftyp(.{4})*?he[iv][cxms]/s.test(buffer.toString('latin1'));
}

const within = (edge: number) =>
  ({width: edge, height: edge, fit: 'inside', withoutEnlargement: true}) as const;

async function convert({path, mostPixels, edge}: PhotoJob): Promise<NormalPhoto | PhotoFault> {
  if (await isHeic(path)) {
    return 'heic';
  }
  const facts = await sharp(path, {limitInputPixels: false})
    .metadata()
    .catch(() => null);
  if (!facts || !FORMATS.includes(facts.format)) {
    return 'notPhoto';
  }
  if (facts.width * facts.height > mostPixels) {
    return 'tooLarge';
  }
  const upright = await sharp(path, {failOn: 'truncated'})
    .autoOrient()
    .resize(within(edge))
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer({resolveWithObject: true})
    .catch(() => null);
  if (!upright) {
    return 'damaged';
  }
  const {data: full, info} = upright;
  const thumb = await sharp(full).resize(within(THUMB_EDGE)).jpeg({quality: 75}).toBuffer();
  return {full, thumb, width: info.width, height: info.height};
}

sharp.cache(false);
// A signal to the whole group is for the server, which finishes its uploads and then hangs up.
['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, () => {}));
process.on('message', async (job: PhotoJob) => {
  // The only failure to send is that the server has gone.
  process.send?.(await convert(job), () => {});
});
