import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {expect, test} from '@playwright/test';
import {repositoryRoot} from '../testing/harness';

/** Each 10 kB more is 50 ms on the benchmark's slow network. */
const MOST_BYTES = 240_000;

const built = (name: string): string =>
  readFileSync(join(repositoryRoot(), 'dist/web', name), 'utf8');

test('the code that every start waits for is small, and builds no schema', () => {
  const files = built('index.html').match(/assets\/[^"]+\.js/g) ?? [];
  expect(files.length).toBeGreaterThan(3);
  expect(
    files.filter(name => built(name).includes('ZodString')),
    'Start-up code imports a value from a module that also builds a schema. Move the value out.',
  ).toEqual([]);
  const bytes = files.reduce((sum, name) => sum + brotliCompressSync(built(name)).length, 0);
  expect(bytes).toBeLessThan(MOST_BYTES);
});
