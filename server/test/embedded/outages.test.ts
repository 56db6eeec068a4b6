import {execFileSync, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdirSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {sql} from 'kysely';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {ApiCaller, createPlant, freshEmail, signInAs} from '../../../testing/harness';
import {freePort} from '../../../testing/tempPostgres';
import {openDatabase} from '@/dataFolder';
import {openBed} from '../support/bed';
import {scratchFolder, serveForTest} from '../support/command';
import {smallJpeg} from '../support/pictures';

const DISK_FULL = {status: 507, body: {code: 'disk_full'}};

test('a database with no room refuses writes clearly, serves reads, and recovers', async () => {
  const bed = await openBed({logLevel: 'silent'});
  onTestFinished(bed.close);
  const {manager, press} = await createPlant(bed);
  const body = {assetId: press.id, title: 'Leak', category: 'other', machineDown: false};
  const raise = (key: string) =>
    manager.send(
      'POST',
      '/workorders',
      {...body, description: 'Oil '.repeat(500)},
      {'idempotency-key': key},
    );

  // Migrations leave free pages behind, which would be room.
  await sql`vacuum`.execute(bed.engine.db);
  await sql`pragma max_page_count = 1`.execute(bed.engine.db);
  const key = randomUUID();
  expect(await raise(key)).toMatchObject(DISK_FULL);
  expect(await manager.all('/workorders')).toEqual([]);

  await sql`pragma max_page_count = 1000000`.execute(bed.engine.db);
  expect(await raise(key)).toMatchObject({status: 201, body: {number: 1}});
});

test('on a disk that is really full, the same holds for photos and across a restart', async context => {
  const dataDir = scratchFolder();
  const mounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=8m', 'tmpfs', dataDir]).status === 0;
  context.skip(!mounted, 'Mounting a small file system takes root on Linux.');
  onTestFinished(() => void execFileSync('umount', [dataDir]));
  const server = await serveForTest({dataDir});
  const plant = await createPlant(server);
  const {manager} = plant;
  const {id} = await plant.raise();
  const photo = await smallJpeg();
  const comment = () => manager.send('POST', `/workorders/${id}/comments`, {text: 'Still leaks'});
  // A sign-in that has not been used for hours is noted on its next use, which is a write.
  const engine = await openDatabase({DATA_DIR: dataDir});
  const usedAt = new Date(Date.now() - 86_400_000).toISOString();
  await engine.db.updateTable('sessions').set({usedAt}).execute();
  await engine.close();

  const ballast = join(dataDir, 'ballast');
  expect(() => writeFileSync(ballast, Buffer.alloc(8 * 1024 * 1024))).toThrow('ENOSPC');
  for (const restart of [false, true]) {
    if (restart) {
      await server.kill();
      await server.restart();
    }
    expect(await comment()).toMatchObject(DISK_FULL);
    expect(await manager.upload(id, {kind: 'issue'}, photo)).toMatchObject(DISK_FULL);
    expect(await manager.get(`/workorders/${id}`)).toMatchObject({version: 1});
  }
  expect(String(readdirSync(dataDir, {recursive: true}))).not.toContain('.jpg');

  rmSync(ballast);
  expect((await comment()).status).toBe(201);
  expect((await manager.upload(id, {kind: 'issue'}, photo)).status).toBe(201);
  expect(await manager.get(`/workorders/${id}`)).toMatchObject({version: 3});
});

test('a mail server that is down or silent gives a clear error, and uses up no codes', async () => {
  const port = await freePort();
  const env = {SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'plant@example.com'};
  const server = await serveForTest({env});
  const [stranger, email] = [new ApiCaller(server.url), freshEmail()];
  const ask = () => stranger.send('POST', '/auth/code', {email});
  const failure = {status: 503, body: {code: 'mail_failed'}};
  for (let count = 0; count < 12; count++) {
    expect(await ask()).toMatchObject(failure);
  }

  const silent = createServer(socket => socket.resume()).listen(port, '127.0.0.1');
  await once(silent, 'listening');
  const waiting = ask();
  await once(silent, 'connection');
  expect(await Promise.race([waiting, stranger.get('/health')])).toMatchObject({status: 'ok'});
  expect(await waiting).toMatchObject(failure);
  await once(silent.close(), 'close');

  let mail = '';
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      mail = await text(stream);
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const codeFor = async () => /code is (\d{6})/.exec(mail)![1]!;
  expect((await signInAs({url: server.url, codeFor}, email)).email).toBe(email);
});
