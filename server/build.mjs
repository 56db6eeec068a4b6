import {readFileSync, rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist/server', {recursive: true, force: true});
const ENTRY_POINTS = {
  cli: 'server/src/cli.ts',
  photoWorker: 'server/src/features/photos/photoWorker.ts',
  reportWorker: 'server/src/features/analytics/reportWorker.ts',
  sheetWorker: 'server/src/features/imports/sheetWorker.ts',
};
// Built together they would share chunks, and a worker would load much that it never uses.
for (const [name, source] of Object.entries(ENTRY_POINTS)) {
  await build({
    entryPoints: {[name]: source},
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
