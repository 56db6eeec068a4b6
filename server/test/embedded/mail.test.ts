import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {ApiCaller, eventually, freshEmail, signInAs, startServer} from '../../../testing/harness';

test("codes and invites go through the plant's mail server, and its refusal is reported", async () => {
  const inbox: {to: string[]; raw: string}[] = [];
  let refusing = false;
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({username, password}, _session, done) =>
      done(password === 'mail-secret' ? null : new Error('Wrong password'), {user: username}),
    onRcptTo: (_address, _session, done) => done(refusing ? new Error('Mailbox busy') : null),
    async onData(stream, {envelope}, done) {
      inbox.push({to: envelope.rcptTo.map(each => each.address), raw: await text(stream)});
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const SMTP_URL = `smtp://plant:mail-secret@127.0.0.1:${(socket.address() as AddressInfo).port}`;
  const server = await startServer({env: {SMTP_URL, MAIL_FROM: 'Maintenance <plant@example.com>'}});
  onTestFinished(async () => {
    await server.stop();
    smtp.close();
  });
  const mailFor = (email: string) =>
    eventually('a mail', () => inbox.findLast(mail => mail.to.includes(email)));
  const codeFor = async (email: string) => /code is (\d{6})/.exec((await mailFor(email)).raw)![1]!;

  const manager = await signInAs({url: server.url, codeFor}, freshEmail(), 'Sample Manager');
  await manager.post('/orgs', {name: 'Plant\r\nBcc: other@example.com', currency: 'EUR'});
  const email = freshEmail();
  await manager.send(
    'POST',
    '/invites',
    {email, role: 'technician'},
    {'x-forwarded-proto': 'https'},
  );
  const invite = await mailFor(email);
  const [headers] = invite.raw.split('\r\n\r\n');
  expect(invite).toEqual({to: [email], raw: expect.stringContaining('Sample Manager invited you')});
  expect(invite.raw.replaceAll('=\r\n', '')).toContain(`https://${new URL(server.url).host}/app/`);
  expect(headers).toContain('From: Maintenance <plant@example.com>');
  expect(headers).not.toContain('Bcc');

  const stranger = new ApiCaller(server.url);
  await stranger.post('/auth/code', {email});
  refusing = true;
  expect(await stranger.send('POST', '/auth/code', {email})).toMatchObject({
    status: 503,
    body: {code: 'mail_failed'},
  });
  expect((await stranger.post('/auth/verify', {email, code: await codeFor(email)})).user.role).toBe(
    'technician',
  );
  const {stdout, stderr} = server.output();
  expect(stdout + stderr).not.toMatch(/Sign-in code for|mail-secret/);
});
