import {open} from 'node:fs/promises';
import sharp, {type Metadata} from 'sharp';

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

export type PhotoFault = 'heic' | 'notPhoto' | 'tooLarge' | 'tooCostly' | 'damaged';

const THUMB_EDGE = 400;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MOST_DECODING_BYTES = 180e6;
const STRIP_ROWS = 1500;

/** Formats whose decoder keeps more than the pixels themselves. */
const BYTES_A_PIXEL: Record<string, number> = {gif: 5, webp: 5, heif: 11};

async function isHeic(path: string): Promise<boolean> {
  const file = await open(path);
  const {buffer} = await file.read(Buffer.alloc(32), 0, 32, 0).finally(() => file.close());
  return /^.{4}ftyp(.{4})*?he[iv][cxms]/s.test(buffer.toString('latin1'));
}

/** Roughly what decoding takes. Only a plain JPEG or PNG is read a strip at a time. */
function decodingBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  orientation = 1,
}: Metadata): number {
  const sample = depth === 'ushort' || format === 'jpeg' ? 2 : 1;
  const perPixel = BYTES_A_PIXEL[format] ?? channels;
  const inStrips = !isProgressive && (format === 'jpeg' || (format === 'png' && orientation === 1));
  const strip = format === 'jpeg' ? 0 : Math.max(STRIP_ROWS, height / 16);
  return width * (inStrips ? strip : height + strip) * perPixel * sample;
}

const within = (edge: number) =>
  ({width: edge, height: edge, fit: 'inside', withoutEnlargement: true}) as const;

export default async function convert({
  path,
  mostPixels,
  edge,
}: PhotoJob): Promise<NormalPhoto | PhotoFault> {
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
  if (decodingBytes(facts) > MOST_DECODING_BYTES) {
    return 'tooCostly';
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
// Ctrl+C reaches the whole group, and is for the server, which finishes its uploads first.
process.on('SIGINT', () => {});
