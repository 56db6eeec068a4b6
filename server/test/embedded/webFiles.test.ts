import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {brotliCompressSync, brotliDecompressSync} from 'node:zlib';
import {afterAll, expect, test} from 'vitest';
import {sharedBed} from '../support/bed';

const folder = mkdtempSync(join(tmpdir(), 'mmt-web-'));
const webDir = join(folder, 'web');
mkdirSync(join(webDir, 'assets'), {recursive: true});
writeFileSync(join(folder, 'private.txt'), 'outside');
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, 'sw.js'), '// worker');
writeFileSync(join(webDir, 'assets/main-1a2b.js'), 'run()');
writeFileSync(join(webDir, 'assets/main-1a2b.js.br'), brotliCompressSync('run()'));
afterAll(() => rmSync(folder, {recursive: true}));

const bed = sharedBed({webDir});
const get = (path: string, headers = {}) => bed.stranger.send('GET', path, undefined, headers);

test('the root leads to the app, and any screen is the index page', async () => {
  expect(await get('/')).toMatchObject({status: 302, headers: {location: '/app/'}});
  for (const path of ['/app/', '/app/orders/12?tab=logs', '/app/index.html']) {
    const {status, headers, bytes} = await get(path, {'accept-encoding': 'gzip, br'});
    expect([status, headers['cache-control'], `${bytes}`]).toEqual([
      200,
      'no-cache',
      '<title>App</title>',
    ]);
  }
  expect((await get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
});

test('hashed files come precompressed and are cached for good', async () => {
  const {headers, bytes} = await get('/app/assets/main-1a2b.js', {'accept-encoding': 'gzip, br'});
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(`${brotliDecompressSync(bytes)}`).toBe('run()');
  expect(`${(await get('/app/assets/main-1a2b.js')).bytes}`).toBe('run()');
});

test('a missing file is 404, and nothing outside the folder is served', async () => {
  expect(await get('/app/assets/old-9z.js')).toMatchObject({
    status: 404,
    headers: {'cache-control': 'no-store'},
  });
  for (const path of [
    '/app/../private.txt',
    '/app/%2e%2e/private.txt',
    '/app/..%2fprivate.txt',
    '/app/a%00.js',
  ]) {
    expect([400, 403, 404], path).toContain((await get(path)).status);
  }
});

test('the content security policy is strict, and does not demand HTTPS', async () => {
  const {headers} = await get('/app/');
  const policy = String(headers['content-security-policy']).split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers).toMatchObject({'x-content-type-options': 'nosniff'});
});
