import {mock} from 'node:test';
import type {Browser, BrowserContextOptions, Page} from '@playwright/test';

/** A page of the server's on which the app does not run. */
export const OUTSIDE_THE_APP = 'licences/lato.txt';

/** What Chromium itself logs when a test cuts the network or expects a refusal. */
const NOISE = /Failed to load resource|WebSocket connection to|blocked by Playwright/;

/**
 * A browser profile with one tab. Fetching and compiling the app is half of a short test's work, so
 * a profile is wiped of all but those files and used again.
 */
export class Profile {
  /** Console errors, missing files and requests to other hosts. */
  readonly faults: string[] = [];
  readonly page: Page;
  private readonly origin: string;
  private readonly scripts;
  private readonly clockChanges;

  static async open(browser: Browser, origin: string, options?: BrowserContextOptions) {
    const context = await browser.newContext({
      baseURL: `${origin}/app/`,
      serviceWorkers: 'block',
      ...options,
    });
    const page = await context.newPage();
    await page.goto(OUTSIDE_THE_APP);
    return new Profile(page, origin);
  }

  private constructor(page: Page, origin: string) {
    this.page = page;
    this.origin = origin;
    this.scripts = [mock.method(page, 'addInitScript'), mock.method(page, 'exposeFunction')];
    this.clockChanges = (['install', 'setFixedTime', 'setSystemTime'] as const).map(name =>
      mock.method(page.clock, name),
    );

    const context = page.context();
    context.on('weberror', error => this.faults.push(`Uncaught: ${error.error().stack}`));
    context.on('console', message => {
      if (/error|warning/.test(message.type()) && !NOISE.test(message.text())) {
        this.faults.push(`Console: ${message.text()}`);
      }
    });
    context.on('response', reply => {
      if (reply.status() >= 400 && reply.url().includes('/app/')) {
        this.faults.push(`Missing: ${reply.url()}`);
      }
    });
    context.on('request', request => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && new URL(url).host !== new URL(origin).host) {
        this.faults.push(`Request to ${url}`);
      }
    });
  }

  /** Playwright cannot give a page its real clock back. */
  get canBeWiped(): boolean {
    return !this.page.isClosed() && this.clockChanges.every(spy => spy.mock.callCount() === 0);
  }

  signIn({id, token}: {id: string; token?: string}): Promise<void> {
    const keys = JSON.stringify({address: this.origin, token, userId: id});
    return this.page.evaluate(
      text => localStorage.setItem('machine-maintenance.signin', text),
      keys,
    );
  }

  async wipe(): Promise<void> {
    const {page, origin} = this;
    const context = page.context();
    for (const tab of context.pages().filter(each => each !== page)) {
      await tab.close();
    }
    for (const spy of this.scripts) {
      await Promise.all(spy.mock.calls.map(async call => (await call.result)?.dispose()));
      spy.mock.resetCalls();
    }
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await context.unrouteAll({behavior: 'ignoreErrors'});
    await context.setOffline(false);
    await page.goto(OUTSIDE_THE_APP);
    await page.evaluate(() => sessionStorage.clear());
    const tools = await context.newCDPSession(page);
    await tools.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'cookies,local_storage,indexeddb,cache_storage',
    });
    await tools.send('Page.resetNavigationHistory');
    await tools.detach();
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
