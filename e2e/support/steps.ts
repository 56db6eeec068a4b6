import {expect, type Page} from '@playwright/test';
import type {RunningServer} from '../../testing/harness';
import {button, field, part, sheet} from './screen';

export async function signInByCode(page: Page, server: RunningServer, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Sign-in code').fill(await server.codeFor(email));
}

export async function chooseMachine(page: Page, name: string) {
  await button(page, /^Machine:/).click();
  await button(sheet(page), new RegExp(`^${name}`)).click();
}

export async function addFromGallery(page: Page, files: Parameters<Page['setInputFiles']>[1]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles(files);
}

export async function raiseRequest(page: Page, title: string) {
  await button(page, 'New request').click();
  await chooseMachine(page, 'Press 3');
  await field(page, 'Title').fill(title);
  await button(page, 'Submit request').click();
  await expect(heading(page)).toContainText(title);
}

export async function logTime(page: Page, minutes: string) {
  await button(page, 'Log time').click();
  await field(page, 'Minutes').fill(minutes);
  await button(page, 'Save time').click();
  await expect(sheet(page)).toHaveCount(0);
}

export async function addPart(page: Page, name: string, quantity: string, unitCost: string) {
  await button(page, 'Add part').click();
  await field(page, 'Part').fill(name);
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Unit cost').fill(unitCost);
  await button(page, 'Save part').click();
  await expect(sheet(page)).toHaveCount(0);
}

/** The top of the order in front: its number, title, status and priority. */
export const heading = (page: Page) => part(page, 'order-heading');

export async function expectTotals(page: Page, totals: Record<string, string>) {
  for (const [label, value] of Object.entries(totals)) {
    await expect(part(page, `total-${label}`).last()).toHaveText(`${label}${value}`);
  }
}

/** Waits until the next frame has been drawn. */
export const painted = (page: Page) =>
  page.evaluate(() => new Promise(done => requestAnimationFrame(() => setTimeout(done))));

/**
 * Waits until what was just done has reached the server. From the frame after a tap, its button is
 * busy until the badge has appeared.
 */
export async function synced(page: Page) {
  await painted(page);
  const underWay = page.getByText('Pending sync').or(page.locator('[aria-busy=true]'));
  await expect(underWay.filter({visible: true})).toHaveCount(0);
}

/** Waits until the app has stored some words, which it does a moment after it shows them. */
export async function stored(page: Page, words: string) {
  const everything = () =>
    page.evaluate(async () => {
      const resultOf = <T>(request: IDBRequest<T>) =>
        new Promise<T>(done => (request.onsuccess = () => done(request.result)));
      const found: unknown[] = [];
      for (const {name} of await indexedDB.databases()) {
        const disk = await resultOf(indexedDB.open(name));
        for (const table of disk.objectStoreNames) {
          found.push(await resultOf(disk.transaction(table).objectStore(table).getAll()));
        }
        disk.close();
      }
      return found.join();
    });
  await expect.poll(everything).toContain(words);
}

/** Cuts the network, once the app has said that it is ready for that. */
export async function goOffline(page: Page) {
  await page.getByText('Ready to work without a network').waitFor({state: 'attached'});
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** From now on the page's time passes only with `page.clock.runFor`, however slow this machine is. */
export async function pauseClock(page: Page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 10_000);
}
