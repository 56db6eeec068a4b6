import {expect, onTestFinished, test} from 'vitest';
import {type Answer, createPlant, eventually} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {startPostgres} from '../../../testing/tempPostgres';
import {serveForTest} from '../support/command';
import {expectNothingLost, steadyLoad} from '../support/steadyLoad';

test('while PostgreSQL restarts or crashes under load the server says so, and then goes on', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const server = await serveForTest({env: {DATABASE_URL: postgres.url}});
  const plant = await createPlant(server);
  const load = steadyLoad(plant);

  for (const mode of ['fast', 'immediate', 'fast', 'immediate'] as const) {
    await load.progress(40);
    postgres.halt(mode);
    const health = await plant.manager.send('GET', '/health');
    postgres.resume();
    expect(health).toMatchObject({status: 503, body: {code: 'unavailable'}});
  }
  await load.progress(40);
  await load.end();
  expect(new Set(load.setbacks.map(answer => (answer as Answer).body?.message))).toEqual(
    new Set(['The server cannot reach its database. Try again soon.']),
  );
  await expectNothingLost(plant.manager, load.jobs());

  const listener = await eventually('live updates to return', async () => {
    const attempt = await listenLive(plant.manager);
    return attempt.messages.length > 0 && attempt;
  });
  const {id} = await plant.raise();
  expect(await listener.heard('order', ({order}) => order.id === id)).toBeDefined();
});
