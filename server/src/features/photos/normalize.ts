import {open} from 'node:fs/promises';
import {LIMITS, Refusal} from '@mmt/domain';

const THUMB_EDGE = 400;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export interface NormalPhoto {
  full: Buffer;
  thumb: Buffer;
  width: number;
  height: number;
}

export const badPhoto = (status: 400 | 413 | 422, message: string): Refusal =>
  new Refusal(status, status === 413 ? 'too_large' : 'bad_photo', message, {
    fields: {file: message},
  });

async function isHeic(path: string): Promise<boolean> {
  const file = await open(path);
  const {buffer} = await file.read(Buffer.alloc(32), 0, 32, 0).finally(() => file.close());
  return /^.{4}ftyp(.{4})*?he[iv][cxms]/s.test(buffer.toString('latin1'));
}

async function convert(path: string): Promise<NormalPhoto> {
  if (await isHeic(path)) {
    throw badPhoto(422, 'This is a HEIC photo, which the server cannot read. Send it as JPEG.');
  }
  // Loaded on first use, since it takes tens of megabytes.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  const facts = await sharp(path, {limitInputPixels: false})
    .metadata()
    .catch(() => null);
  if (!facts || !FORMATS.includes(facts.format)) {
    throw badPhoto(400, 'This file is not a photo. Send a JPEG, PNG or WebP image.');
  }
  if (facts.width * facts.height > LIMITS.photoPixels) {
    throw badPhoto(413, `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const within = (edge: number) =>
    ({width: edge, height: edge, fit: 'inside', withoutEnlargement: true}) as const;
  const {data: full, info} = await sharp(path, {failOn: 'truncated'})
    .autoOrient()
    .resize(within(LIMITS.photoEdge))
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer({resolveWithObject: true})
    .catch(() => {
      throw badPhoto(400, 'This photo is damaged or cut off. Take or choose it again.');
    });
  const thumb = await sharp(full).resize(within(THUMB_EDGE)).jpeg({quality: 75}).toBuffer();
  return {full, thumb, width: info.width, height: info.height};
}

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * An upright JPEG within the size limit, with no metadata, and its thumbnail. Photos take turns,
 * which bounds memory and leaves Node's other pool threads to the files and the network.
 */
export function normalizePhoto(path: string): Promise<NormalPhoto> {
  const turn = lastInLine.then(() => convert(path));
  lastInLine = turn.then(
    () => {},
    () => {},
  );
  return turn;
}
