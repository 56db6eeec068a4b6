import type {Locator} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {button, field, part, text} from './support/screen';
import {goOffline} from './support/steps';

async function overlap(one: Locator, other: Locator) {
  const [a, b] = [await one.boundingBox(), await other.boundingBox()];
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

test('on a phone nothing covers a title or a status, and no control or word is cut off', async ({
  plant,
  visit,
}) => {
  const name = 'Hydraulic deep-drawing press with transfer feeder and scrap conveyor';
  await plant.manager.patch(`/assets/${plant.press.id}`, {name});
  const [{id}] = await Promise.all(Array.from({length: 8}, () => plant.raise()));
  const page = await visit(plant.requester, `orders?assetId=${plant.press.id}`);
  await expect(button(page, /^Asset.*Hydraulic/)).toBeVisible();
  await expect(button(page, 'Clear Asset')).toBeInViewport({ratio: 1});

  await expect(part(page, 'order-card').first()).toBeVisible();
  for (const status of await part(page, 'order-card').getByText('Open', {exact: true}).all()) {
    const {x, width} = await status.boundingBox();
    expect(x + width).toBeLessThan((await button(page, 'New request').boundingBox()).x);
  }

  await plant.manager.post(`/workorders/${id}/comments`, {text: 'We are on it'});
  const toast = page.getByRole('status').getByText(/Oil leak/);
  await expect(toast).toBeVisible();
  expect(await overlap(toast, page.getByRole('heading', {level: 1}))).toBe(false);

  await button(page.getByRole('status'), 'View').click();
  await field(page, 'Comment').fill('Thank you');
  await goOffline(page);
  await button(page, 'Send comment').click();
  await button(page, 'Back').click();
  await button(page, 'Home').click();
  await expect(text(page, 'Install the app to keep unsent work')).toBeVisible();

  const inbox = await visit(plant.manager, 'inbox');
  const title = inbox.getByRole('heading', {level: 1});
  await expect(button(inbox, /Oil leak/).first()).toBeVisible();
  const lines = await title.evaluate(element => {
    // As a browser's text zoom does it: the letters grow, and the widths stay.
    for (const each of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      each.style.fontSize = `${1.5 * parseFloat(getComputedStyle(each).fontSize)}px`;
    }
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(line => line.top)).size;
  });
  expect(lines).toBe(1);
});
