import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

/** A canvas of 10,000 × 10,000 with one pixel, in its far corner. */
const VAST_GIF = Buffer.concat([
  Buffer.from('GIF89a'),
  Buffer.from('10271027800000' + '000000ffffff' + '2c0f270f270100010000' + '02024401003b', 'hex'),
]);

test('a GIF of a few bytes and 100 megapixels is refused', async () => {
  const {requester, raise} = await createPlant(bed);
  expect(await requester.upload((await raise()).id, {kind: 'issue'}, VAST_GIF)).toMatchObject({
    status: 413,
    body: {message: expect.stringContaining('ordinary JPEG')},
  });
});
