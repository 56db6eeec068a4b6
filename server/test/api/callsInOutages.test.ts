import {expect, inject, onTestFinished, test} from 'vitest';
import {ApiCaller, createPlant, eventually, startServer} from '../../../testing/harness';
import {TestMailServer} from '../../../testing/mailServer';
import {TestWebhookReceiver} from '../../../testing/webhookReceiver';
import {databaseEnv} from '../support/bed';

async function startPlant() {
  const mail = await new TestMailServer().start();
  const pager = await new TestWebhookReceiver().start();
  const env = {...mail.env, ...pager.env, ...(await databaseEnv())};
  const server = await startServer({env});
  onTestFinished(async () => {
    await server.stop();
    await mail.stop();
    pager.stop();
  });
  const plant = await createPlant({url: server.url, codeFor: mail.codeFor});
  const emptied = () =>
    eventually('an empty outbox', async () => {
      const channels = await plant.manager.get('/channels');
      return channels.mail.waiting + channels.webhook.waiting === 0;
    });
  return {mail, pager, env, server, plant, emptied};
}

test('with the mail server down and ours killed, a call arrives once both are back', async () => {
  const {mail, server, plant, emptied} = await startPlant();
  await mail.stop();
  await plant.raise({machineDown: true});
  await eventually('a failure', async () => (await plant.manager.get('/channels')).mail.failing);
  await server.kill();
  await server.restart();
  await mail.start();
  await emptied();
  expect(mail.to(plant.manager)).toMatchObject([{subject: expect.stringMatching(/^Machine down/)}]);
});

test('a mail server and a webhook that hang delay neither a request nor a stop, and lose nothing', async () => {
  const {mail, pager, server, plant, emptied} = await startPlant();
  await emptied();
  mail.mode = 'hang';
  pager.answer = () => 'hang';
  await plant.raise({machineDown: true});
  await eventually('both to hang', () => mail.hanging > 0 && pager.received.length > 0);
  await plant.raise({machineDown: true});
  // Neither has timed out yet, so the requests did not wait for them.
  const pending = {waiting: 2, failedAt: null};
  expect(await plant.manager.get('/channels')).toMatchObject({mail: pending, webhook: pending});
  mail.mode = 'accept';
  pager.answer = () => 204;
  await server.restart();
  await emptied();
  expect(mail.to(plant.manager)).toMatchObject([{subject: expect.stringContaining('and 1 more')}]);
  expect(pager.to(plant.manager)).toHaveLength(2);
});

test.runIf(inject('postgresUrl'))('two processes send each message once', async () => {
  const {mail, pager, env, server, plant, emptied} = await startPlant();
  const second = await startServer({env, dataDir: server.dataDir});
  onTestFinished(async () => void (await second.stop()));
  const there = new ApiCaller(second.url, plant.requester.token);
  const crew = await Promise.all(Array.from({length: 8}, () => plant.addPerson('manager')));
  await plant.raise({machineDown: true}, there);
  await Promise.all(
    Array.from({length: 20}, (_, place) => plant.raise({}, place % 2 ? there : plant.requester)),
  );
  await emptied();
  expect(crew.map(person => [mail.to(person).length, pager.to(person).length])).toEqual(
    crew.map(() => [1, 21]),
  );
});

test('a webhook without a usable secret stops the start, in one line', async () => {
  const env = {WEBHOOK_URL: 'http://127.0.0.1/pager', WEBHOOK_SECRET: 'not base64!'};
  await expect(startServer({env})).rejects.toThrow(/code 1: WEBHOOK_SECRET must be set.*\n$/);
});
