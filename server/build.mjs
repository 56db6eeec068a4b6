import {readFileSync, rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

rmSync('dist/server', {recursive: true, force: true});
await build({
  entryPoints: {
    cli: 'server/src/cli.ts',
    photoWorker: 'server/src/features/photos/photoWorker.ts',
    reportWorker: 'server/src/features/analytics/reportWorker.ts',
    sheetWorker: 'server/src/features/imports/sheetWorker.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
