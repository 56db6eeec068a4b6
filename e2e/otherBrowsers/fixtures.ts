import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test as base, expect} from 'vitest';
import {
  createPlant,
  repositoryRoot,
  type RunningServer,
  startServer,
  type TestPlant,
} from '../../testing/harness';
import {type Driver, type Launch, PHONE} from './driver';
import {Phone} from './Phone';
import {startProxy} from './proxy';

interface Fixtures {
  server: RunningServer;
  plant: TestPlant;
  /** Writes a file into the test's folder under test-results/, and gives its path. */
  save(name: string, bytes: Uint8Array): string;
  /** Opens an address in a browser of its own. */
  visit(url: string): Promise<Phone>;
}

/** Tests in one kind of browser. Each fails on a page error, and leaves a picture of its last screens. */
export const testIn = (browser: string, launch: Launch) =>
  base.extend<Fixtures>({
    server: async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },

    plant: async ({server}, provide) => provide(await createPlant(server)),

    save: async ({task}, provide) => {
      const title = `${browser} ${task.name}`.replace(/\W+/g, '-').slice(0, 40);
      const folder = join(repositoryRoot(), 'test-results/other-browsers', title);
      rmSync(folder, {recursive: true, force: true});
      mkdirSync(folder, {recursive: true});
      await provide((name, bytes) => {
        writeFileSync(join(folder, name), bytes);
        return join(folder, name);
      });
    },

    visit: async ({server, save, annotate}, provide) => {
      const proxy = await startProxy(server.url);
      const launched: Promise<Driver>[] = [];
      await provide(async url => {
        const starting = launch(proxy.port);
        launched.push(starting);
        const driver = await starting;
        if (starting === launched[0]) {
          await annotate(`${browser} ${driver.version}`);
        }
        await driver.open(url);
        expect(await driver.run(() => innerWidth)).toBe(PHONE.width);
        return new Phone(driver);
      });
      await Promise.allSettled(
        launched.map(async (starting, place) => {
          const driver = await starting;
          save(`screen-${place + 1}.png`, await driver.screenshot().finally(driver.quit));
        }),
      );
      proxy.stop();
      expect.soft(proxy.pageErrors).toEqual([]);
    },
  });
