import {once} from 'node:events';
import {request} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, inject, test} from 'vitest';
import {createPlant, eventually, freshEmail, signInAs} from '../../../testing/harness';
import {listenLive, type LiveListener} from '../../../testing/liveListener';
import {databaseEnv} from '../support/bed';
import {scratchFolder, serveForTest} from '../support/command';
import {expectNothingLost, steadyLoad} from '../support/steadyLoad';

async function servedPlant() {
  const server = await serveForTest({env: await databaseEnv()});
  return {server, plant: await createPlant(server)};
}

// PostgreSQL outlives the killed process, so there is less to go wrong with it.
const KILLS = inject('postgresUrl') ? 5 : 20;

test(`kill -9 ${KILLS} times under writes and uploads loses nothing and doubles nothing`, async () => {
  const {server, plant} = await servedPlant();
  const load = steadyLoad(plant);
  for (let round = 0; round < KILLS; round++) {
    await load.progress(10 + round);
    await server.kill();
    await server.restart();
  }
  await load.end();
  expect(new Set(load.setbacks)).toEqual(new Set(['no answer']));
  await expectNothingLost(plant.manager, load.jobs());
  expect(server.output().stderr).toBe('');
}, 300_000);

test('SIGTERM under load finishes what is under way, and ends with code 0', async () => {
  const server = await serveForTest({env: await databaseEnv(), dataDir: scratchFolder()});
  const plant = await createPlant(server);
  const load = steadyLoad(plant);
  const listener = await listenLive(plant.manager);
  const slow = request(`${server.url}/parts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${plant.manager.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await Promise.all([once(slow, 'continue'), load.progress(50)]);

  const stopped = server.stop();
  await listener.closed;
  await sleep(100);
  const [answer] = await once(
    slow.end('{"name": "Seal", "unit": "pc", "unitCost": 1}'),
    'response',
  );
  expect(answer.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);

  await server.restart();
  await load.end();
  expect(new Set(load.setbacks)).toEqual(new Set(['no answer']));
  await expectNothingLost(plant.manager, load.jobs());
  expect(await plant.manager.all('/parts')).toHaveLength(1);
  expect(server.output().stderr).toBe('');
});

test('a thousand open sockets each hear what their person may see, and close on SIGTERM', async () => {
  const {server, plant} = await servedPlant();
  const listeners: LiveListener[] = [];
  while (listeners.length < 1000) {
    const batch = Array.from({length: 100}, (_, index) =>
      listenLive(index % 2 ? plant.technician : plant.manager),
    );
    listeners.push(...(await Promise.all(batch)));
  }
  await plant.raise();
  const order = await plant.orderIn('in_progress');
  const heard = (listener: LiveListener) =>
    listener.messages.flatMap(message => (message.type === 'order' ? message.order : []));
  await eventually('every socket to hear', () =>
    listeners.every(listener => heard(listener).at(-1)?.version === order.version),
  );
  expect(listeners.map(listener => [...new Set(heard(listener).map(each => each.number))])).toEqual(
    listeners.map((_, index) => (index % 2 ? [2] : [1, 2])),
  );
  expect(await server.stop()).toBe(0);
  await Promise.all(listeners.map(listener => listener.closed));
});

test('two hundred people sign in at once from one address', async () => {
  const {server, plant} = await servedPlant();
  const emails = Array.from({length: 200}, () => freshEmail());
  for (const email of emails) {
    await plant.manager.post('/invites', {email, role: 'requester'});
  }
  const profiles = await Promise.all(
    emails.map(async email => (await signInAs(server, email)).get('/me')),
  );
  expect(profiles.map(({user}) => [user.email, user.orgId])).toEqual(
    emails.map(email => [email, plant.organization.id]),
  );
});
