// What someone must know on opening an order is at its top.
import {expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, part, sheet, text} from './support/screen';
import {goOffline} from './support/steps';

test('a reopened job shows why, with the new comment, and its notifications are then read', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('resolved');
  await plant.requester.post(`/workorders/${id}/status`, {to: 'in_progress', note: 'Still drips'});
  await plant.requester.post(`/workorders/${id}/comments`, {text: 'Worse when cold'});
  const page = await visit(plant.technician);
  await expect(button(page, 'Notifications, 3 unread')).toBeVisible();
  await expect(part(page, 'order-card')).toContainText('In progress');
  await part(page, 'order-card').click();
  for (const words of [/^Reopened by Sample Requester 1/, 'Still drips', 'Worse when cold']) {
    await expect(text(page, words)).toBeInViewport();
  }
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a technician sees the photos of a job that they first open offline', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('assigned');
  const {buffer} = await pictureFile('teal', 800, 600);
  await plant.requester.upload(id, {kind: 'issue'}, buffer);
  const page = await visit(plant.technician);
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({name}) => /attachments\/[\w-]+$/.test(name)),
  );
  await goOffline(page);
  await part(page, 'order-card').click();
  await button(page, 'View photo 1').click();
  await expect(sheet(page).locator('img')).toHaveJSProperty('naturalWidth', 800);
});
