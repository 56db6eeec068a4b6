import {randomBytes} from 'node:crypto';
import {readdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {DAY_MS} from '@mmt/domain';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {deleteRemovedPhotos} from '@/features/photos/photoStore';
import {createPlant, multipartBody, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {colourAt, smallJpeg} from '../support/pictures';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  plant = await createPlant(bed);
});

const fetchPhoto = (photo: {workOrderId: string; id: string}, query = '', by = plant.requester) =>
  by.send('GET', `/workorders/${photo.workOrderId}/attachments/${photo.id}${query}`);
const sendOne = async (file: Buffer) =>
  plant.requester.upload((await plant.raise()).id, {kind: 'issue'}, file);
const storedFiles = () =>
  readdirSync(join(bed.photoDir, plant.organization.id), {recursive: true}).filter(name =>
    String(name).endsWith('.jpg'),
  );

test('what is not a usable photo is refused with its cause, and leaves no trace', async () => {
  const noisy = await sharp(randomBytes(300 * 300 * 3), {
    raw: {width: 300, height: 300, channels: 3},
  })
    .jpeg()
    .toBuffer();
  const vast = await smallJpeg();
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(10_001, frameHeader + 5);
  vast.writeUInt16BE(10_000, frameHeader + 7);
  const order = await plant.raise();
  const cases = [
    [Buffer.from('Just text'), 400, /not a photo/],
    [Buffer.alloc(0), 400, /not a photo/],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      /not a photo/,
    ],
    [noisy.subarray(0, noisy.length / 2), 400, /cut off/],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 422, /HEIC/],
    [vast, 413, /100 megapixels/],
    [Buffer.concat([noisy, Buffer.alloc(26 * 1024 * 1024)]), 413, /25 MB/],
  ] as const;
  for (const [file, status, cause] of cases) {
    const answer = await plant.requester.upload(order.id, {kind: 'issue'}, file);
    expect(answer).toMatchObject({status, body: {message: expect.stringMatching(cause)}});
  }
  const path = `/workorders/${order.id}/attachments`;
  const form = multipartBody({kind: 'issue'}, noisy);
  for (const bytes of [form.bytes.subarray(0, 5000), multipartBody({kind: 'issue'}).bytes]) {
    expect((await plant.requester.send('POST', path, bytes, form.headers)).status).toBe(400);
  }
  expect((await plant.requester.send('POST', path, {kind: 'issue'})).status).toBe(400);
  expect(await plant.requester.get(`/workorders/${order.id}`)).toEqual(order);
});

test('of seven photos sent at once five are kept, with no stray files', async () => {
  const {id} = await plant.raise();
  const file = await smallJpeg();
  const answers = await Promise.all(
    Array.from({length: 7}, () => plant.requester.upload(id, {kind: 'issue'}, file)),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([201, 201, 201, 201, 201, 422, 422]);
  expect(storedFiles()).toHaveLength(10);
});

test('three photos all named image.jpg stay three, when the second comes late and twice', async () => {
  const order = await plant.raise({photoIds: ['a', 'b', 'c']});
  const send = async (id: string, colour: string) =>
    (await plant.requester.upload(order.id, {id, kind: 'issue'}, await smallJpeg(colour))).body;
  const photos = async () => (await plant.manager.get(`/workorders/${order.id}`)).attachments;
  await send('a', 'red');
  await send('c', 'blue');
  expect((await photos()).map((photo: any) => photo.uploadState)).toEqual([
    'uploaded',
    'pending',
    'uploaded',
  ]);
  expect((await fetchPhoto(order.attachments[1]!)).status).toBe(404);
  expect(await send('b', 'lime')).toEqual(await send('b', 'black'));
  const colours = await Promise.all(
    (await photos()).map(async (photo: any) => colourAt((await fetchPhoto(photo)).bytes)),
  );
  expect(colours).toEqual(['r', 'g', 'b']);
  expect(storedFiles()).toHaveLength(6);
});

test('announced photos arrive even after a cancel, and no others do', async () => {
  const order = await plant.orderIn('cancelled', {photoIds: ['a', 'b']});
  const statuses = [];
  for (const id of ['a', 'b', 'c']) {
    statuses.push(
      (await plant.requester.upload(order.id, {id, kind: 'issue'}, await smallJpeg())).status,
    );
  }
  expect(statuses).toEqual([201, 201, 409]);
});

test('issue photos come from the requester, and after photos from an assignee', async () => {
  const {id} = await plant.orderIn('in_progress');
  const file = await smallJpeg();
  expect((await plant.requester.upload(id, {kind: 'after'}, file)).status).toBe(403);
  expect((await plant.technician.upload(id, {kind: 'issue'}, file)).status).toBe(403);
  expect((await plant.technician.upload(id, {kind: 'after'}, file)).status).toBe(201);
});

test('2,000 characters and two photos are there at every step, for both people', async () => {
  const description = 'Öl <b>"läuft"</b>\n💧'.repeat(100);
  const order = await plant.raise({description, photoIds: ['a', 'b']});
  for (const id of ['a', 'b']) {
    await plant.requester.upload(order.id, {id, kind: 'issue'}, await smallJpeg());
  }
  for (const status of ['assigned', 'in_progress', 'resolved', 'in_progress', 'closed'] as const) {
    await plant.advance(order, status);
    for (const person of [plant.requester, plant.technician]) {
      const seen = await person.get(`/workorders/${order.id}`);
      const answers = await Promise.all(
        seen.attachments.map((photo: any) => fetchPhoto(photo, '', person)),
      );
      expect([seen.description, ...answers.map(answer => answer.status)]).toEqual([
        description,
        200,
        200,
      ]);
    }
  }
  expect(description).toHaveLength(2000);
});

test('its sender or a manager removes a wrong photo, which a late repeat does not bring back', async () => {
  const order = await plant.orderIn('resolved');
  const send = async () =>
    plant.requester.upload(order.id, {id: 'wrong', kind: 'issue'}, await smallJpeg());
  const {body: photo} = await send();
  const remove = async by =>
    (await by.send('DELETE', `/workorders/${order.id}/attachments/wrong`)).status;
  expect([await remove(plant.technician), await remove(plant.requester)]).toEqual([403, 204]);
  expect([(await fetchPhoto(photo)).status, (await send()).status]).toEqual([404, 409]);
  expect(await plant.manager.get(`/workorders/${order.id}`)).toMatchObject({
    attachments: [],
    photoId: null,
  });
  await deleteRemovedPhotos(
    {engine: bed.engine, clock: () => new Date(Date.now() + 2 * DAY_MS)},
    bed.photoDir,
  );
  expect(storedFiles()).toEqual([]);
});

test('a photo whose file is gone says so', async () => {
  const {body: photo} = await sendOne(await smallJpeg());
  rmSync(join(bed.photoDir, photo.storageKey));
  expect(await fetchPhoto(photo)).toMatchObject({
    status: 404,
    body: {message: expect.stringContaining('file is missing')},
  });
});
