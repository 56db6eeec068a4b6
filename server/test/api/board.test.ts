import type {Board} from '@mmt/domain';
import {expect, test} from 'vitest';
import {ApiCaller, createPlant, type TestPlant} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

async function openBoard({manager}: TestPlant): Promise<ApiCaller> {
  const {key} = await manager.post('/board-link');
  return new ApiCaller(bed.url, (await bed.stranger.post('/auth/board', {key})).token);
}

test('the board lists each stopped machine once, calls first, with its stage and who has it', async () => {
  const [plant, other] = [await createPlant(bed), await createPlant(bed)];
  const board = await openBoard(plant);
  await other.raise({machineDown: true});
  await plant.raise({title: 'A rattle'});
  expect((await board.get<Board>('/board')).items).toEqual([]);

  const first = await plant.orderIn('in_progress', {machineDown: true});
  await plant.orderIn('on_hold', {machineDown: true});
  const call = await plant.raise({machineDown: true, assetId: plant.otherPress.id});
  expect((await board.get<Board>('/board')).items).toMatchObject([
    {
      asset: {name: 'Press 4', location: 'Hall A'},
      calledAt: call.calledAt,
      stage: 'open',
      names: [],
    },
    {
      asset: {name: 'Press 3'},
      since: first.createdAt,
      calledAt: null,
      stage: 'in_progress',
      names: [plant.technician.name],
    },
  ]);
});

test('its token reads the board and nothing else, and ends with its link', async () => {
  const plant = await createPlant(bed);
  const {key, url} = await plant.manager.post('/board-link');
  expect(url).toBe(`${bed.url}/app/board#${key}`);
  expect(Buffer.from(key, 'base64url')).toHaveLength(16);
  const board = await openBoard(plant);
  expect(await plant.manager.get('/board-link')).toEqual({link: {key, url}});
  expect((await plant.technician.send('POST', '/board-link')).status).toBe(403);
  expect((await plant.requester.send('GET', '/board')).status).toBe(401);

  const listener = await listenLive(board);
  const {id} = await plant.raise({machineDown: true});
  await listener.heard('stale');
  expect(listener.messages).toEqual([{type: 'ready'}, {type: 'stale', topic: 'board'}]);
  for (const path of ['/me', '/assets', '/board-link', `/workorders/${id}`]) {
    expect((await board.send('GET', path)).status).toBe(401);
  }

  await plant.manager.delete('/board-link');
  expect(await listener.closed).toBe(4401);
  await openBoard(plant);
  expect((await board.send('GET', '/board')).status).toBe(401);
  expect((await bed.stranger.send('POST', '/auth/board', {key})).status).toBe(401);
});
