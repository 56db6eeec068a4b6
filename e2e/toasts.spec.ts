import type {Locator} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {heading} from './support/steps';

test('a toast covers neither an order’s title nor a QR code', async ({plant, visit}) => {
  const page = await visit(plant.manager, `orders/${(await plant.raise()).id}`);
  const toast = page.getByRole('status').filter({hasText: 'New request'});
  async function expectClear(target: Locator) {
    await expect(target).toBeVisible();
    // A request from before the socket is open brings no toast.
    await expect(async () => {
      await plant.raise();
      await expect(toast).toBeVisible({timeout: 1000});
    }).toPass();
    const {y, height} = await toast.boundingBox();
    expect(y + height).toBeLessThan((await target.boundingBox()).y);
  }
  await expectClear(heading(page));
  await page.goto(`labels?assetId=${plant.press.id}`);
  await expectClear(page.getByRole('img', {name: 'QR code for P3-001'}));
});
