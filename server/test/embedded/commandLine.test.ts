import {join} from 'node:path';
import {expect, test} from 'vitest';
import {repositoryRoot, startServer} from '../../../testing/harness';
import {freePort} from '../../../testing/tempPostgres';

const oneLine = (pattern: string) => new RegExp(`code 1: [^\\n]*${pattern}[^\\n]*\\n$`);

test.each([
  [{PORT: 'eighty'}, 'PORT must be a whole number'],
  [{DATABASE_URL: 'mysql://user:hunter2@localhost/db'}, 'DATABASE_URL must look like'],
  [{SMTP_URL: 'smtp://127.0.0.1:1'}, 'MAIL_FROM must be set'],
  [{TLS_CERT: 'cert.pem'}, 'TLS_CERT and TLS_KEY must be set together'],
  [{TLS_CERT: 'package.json', TLS_KEY: 'package.json'}, 'must name a PEM certificate'],
  [{DATA_DIR: join(repositoryRoot(), 'package.json', 'data')}, 'Cannot write to'],
])('%j stops it with one clear line', async (env, message) => {
  await expect(startServer({env})).rejects.toThrow(oneLine(message));
});

test('a database that does not answer is named, without its password', async () => {
  const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${await freePort()}/db`;
  const error = await startServer({env: {DATABASE_URL}}).catch(thrown => thrown);
  expect(error.message).toMatch(oneLine('Cannot open the database at DATABASE_URL'));
  expect(error.message).not.toContain('hunter2');
});

test('it says how to reach the network, and a second server says that the port is taken', async () => {
  const first = await startServer();
  const second = await startServer({env: {PORT: new URL(first.url).port}}).catch(thrown => thrown);
  await first.stop();
  expect(second.message).toMatch(oneLine('is already in use'));
  expect(first.output()).toEqual({stdout: expect.stringContaining('HOST=0.0.0.0'), stderr: ''});
});
