import {test as base, type BrowserContextOptions, expect, type Page} from '@playwright/test';
import {testBrowser} from '../../testing/chromium';
import {createPlant, type RunningServer, startServer} from '../../testing/harness';

export const DESKTOP = {viewport: {width: 1440, height: 900}};

/** For `test.use`: a browser that refuses every page the camera. */
export const WITH_CAMERA_DENIED = {
  launchOptions: testBrowser('--use-fake-ui-for-media-stream=deny'),
};

interface Someone {
  id: string;
  token?: string;
}

/** Opens a page of the app in a browser profile of its own, signed in unless `who` is null. */
type Visit = (who: Someone | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

/** What Chromium itself logs when a test cuts the network or expects a refusal. */
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

export const test = base.extend<
  {plant: Awaited<ReturnType<typeof createPlant>>; visit: Visit},
  {server: RunningServer}
>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  plant: async ({server}, provide) => provide(await createPlant(server)),

  // Every test also proves that the console stays clean and that no request leaves the server.
  visit: async ({browser, server}, provide) => {
    const faults: string[] = [];
    const pages: Page[] = [];
    await provide(async (who, path = '', options = {}) => {
      const keys = JSON.stringify({address: server.url, token: who?.token, userId: who?.id});
      const localStorage = who ? [{name: 'machine-maintenance.signin', value: keys}] : [];
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        serviceWorkers: 'block',
        storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
        ...options,
      });
      context.on('weberror', error => faults.push(`Uncaught: ${error.error().stack}`));
      context.on('console', message => {
        const text = message.text();
        if (
          /error|warning/.test(message.type()) &&
          !NETWORK_NOISE.test(text) &&
          !/blocked by Playwright/.test(text)
        ) {
          faults.push(`Console: ${text}`);
        }
      });
      context.on('response', reply => {
        if (reply.status() >= 400 && reply.url().includes('/app/')) {
          faults.push(`Missing: ${reply.url()}`);
        }
      });
      context.on('request', request => {
        if (
          /^(http|ws)/.test(request.url()) &&
          new URL(request.url()).host !== new URL(server.url).host
        ) {
          faults.push(`Request to ${request.url()}`);
        }
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(faults).toEqual([]);
  },
});

export {expect};
