import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {colourAt, plainImage} from '../support/pictures';

const bed = sharedBed();
let plant: TestPlant;
beforeAll(async () => {
  plant = await createPlant(bed);
});

const fetchPhoto = (photo: {workOrderId: string; id: string}, query = '') =>
  plant.requester.send('GET', `/workorders/${photo.workOrderId}/attachments/${photo.id}${query}`);
const sendOne = async (file: Buffer) =>
  plant.requester.upload((await plant.raise()).id, {kind: 'issue'}, file);

const withRedCorner = await plainImage(1000, 1000, 'red')
  .extend({right: 3032, bottom: 2024, background: 'blue'})
  .jpeg()
  .toBuffer();

/** Where the stored picture's top left corner ends up once it stands upright. */
test.each([
  [1, 0.1, 0.1],
  [2, 0.9, 0.1],
  [3, 0.9, 0.9],
  [4, 0.1, 0.9],
  [5, 0.1, 0.1],
  [6, 0.9, 0.1],
  [7, 0.9, 0.9],
  [8, 0.1, 0.9],
])('4032 × 3024 with orientation %i is stored upright and bare', async (orientation, x, y) => {
  const file = await sharp(withRedCorner)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
  const size = orientation < 5 ? {width: 1600, height: 1200} : {width: 1200, height: 1600};
  const {body: photo} = await sendOne(file);
  expect(photo).toMatchObject({...size, uploadState: 'uploaded', storageKey: expect.any(String)});

  const {bytes, headers} = await fetchPhoto(photo);
  const {format, width, height, exif, icc, xmp} = await sharp(bytes).metadata();
  expect({format, width, height, exif, icc, xmp}).toEqual({format: 'jpeg', ...size});
  expect(headers['content-type']).toBe('image/jpeg');
  expect([await colourAt(bytes, x, y), await colourAt(bytes)]).toEqual(['r', 'b']);
  const thumb = await sharp((await fetchPhoto(photo, '?size=thumb')).bytes).metadata();
  expect(Math.max(thumb.width, thumb.height)).toBe(400);
});

test('a small transparent PNG keeps its size and gets a white ground', async () => {
  const clear = sharp({
    create: {width: 30, height: 20, channels: 4, background: {r: 0, g: 0, b: 0, alpha: 0}},
  });
  const {body: photo} = await sendOne(await clear.png().toBuffer());
  expect(photo).toMatchObject({width: 30, height: 20});
  expect(await colourAt((await fetchPhoto(photo)).bytes)).toBe('rgb');
});

test('a small file that would take hundreds of megabytes to decode is refused', async () => {
  const canvas = {width: 7000, height: 7000, channels: 4, background: 'white'} as const;
  const png = await sharp({create: canvas})
    .png({progressive: true, compressionLevel: 1})
    .toBuffer();
  expect(await sendOne(png)).toMatchObject({
    status: 413,
    body: {message: expect.stringContaining('ordinary JPEG')},
  });
});
