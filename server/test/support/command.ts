import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished} from 'vitest';
import {repositoryRoot, type ServerOptions, startServer} from '../../../testing/harness';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'mmt-test-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** A real server process that ends with the test. */
export async function serveForTest(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

/** Runs the built command to its end, with only these settings. */
export const runCommand = (env: Record<string, string>, ...args: string[]) =>
  new Promise<{code: unknown; stdout: string; stderr: string}>(resolve =>
    execFile(
      process.execPath,
      [join(repositoryRoot(), 'dist/server/cli.js'), ...args],
      {env, timeout: 30_000},
      (error, stdout, stderr) => resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );

/** What `runCommand` gives for a failure that is told in one line. */
export const refusal = (words: string) => ({
  code: 1,
  stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});
