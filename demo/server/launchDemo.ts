import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {IN_MEMORY} from '@/db/sqlite';
import {launch} from '@/launch';
import {readSettings} from '@/settings';
import {addDemo} from './demoRoutes';
import {fillSamplePlant} from './samplePlant';

/** Serves a sample plant from memory, on loopback, and gives its address. It touches no real data. */
export async function launchDemo(PORT: string | undefined): Promise<string> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'machine-maintenance-demo-'));
  process.once('exit', () => rmSync(DATA_DIR, {recursive: true, force: true}));
  const settings = readSettings({PORT, DATA_DIR, LOG_LEVEL: process.env.LOG_LEVEL});
  const {address, port} = await launch(settings, {
    databaseFile: IN_MEMORY,
    webDir: fileURLToPath(new URL('../../dist/demo', import.meta.url)),
    workerDir: new URL('../../dist/server/', import.meta.url),
    async extend(app, backend) {
      addDemo(app, backend);
      await fillSamplePlant(backend);
    },
  });
  return `http://${address}:${port}`;
}

export function announce(url: string): void {
  console.log(`Machine Maintenance is running at ${url}`);
  console.log('This is the demo: a sample plant in memory, gone when you stop it.');
}
