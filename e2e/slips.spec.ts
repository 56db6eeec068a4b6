// Taps that come twice, dates that do not exist, and Back at the wrong moment.
import {DESKTOP, expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, field, sheet, text} from './support/screen';
import {addFromGallery, heading, pauseClock, synced} from './support/steps';

/** Presses one spot every 450 ms of the page's time, whatever comes to lie there. */
async function tapQuickly(page, target, times) {
  await target.click({trial: true});
  await pauseClock(page);
  const {x, y, width, height} = await target.boundingBox();
  for (let tap = 0; tap < times; tap++) {
    await page.mouse.click(x + width * 0.8, y + height / 2);
    // The disk and the network are not on that clock. Too short a wait only makes the test easier.
    await page.waitForTimeout(300);
    await page.clock.runFor(450);
  }
  await page.clock.resume();
}

test('a double tap on "Put on hold" does not also resume', async ({plant, visit}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await button(page, 'Hold').click();
  await field(page, 'Reason').fill('No crane');
  await tapQuickly(page, button(page, 'Put on hold'), 2);
  await expect(heading(page)).toContainText('On hold');
  await synced(page);
  expect((await plant.manager.get(`/workorders/${id}`)).status).toBe('on_hold');
});

test('Submit tapped three times, slowly, leaves one open order', async ({plant, visit}) => {
  const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  await expect(button(page, /^Machine: Press 3/)).toBeVisible();
  await field(page, 'Title').fill('The ram is stuck');
  await tapQuickly(page, button(page, 'Submit request'), 3);
  await expect(text(page, 'Sent. No one has seen it yet')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
  expect((await plant.manager.get('/workorders')).items).toMatchObject([{status: 'open'}]);
});

test('a run of quick taps does not get through the question before Close', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('resolved');
  const page = await visit(plant.manager, `orders/${id}`);
  await tapQuickly(page, button(page, 'Close'), 5);
  await expect(button(page, 'Close order')).toBeEnabled();
  await synced(page);
  await expect(heading(page)).toContainText('Resolved');
  expect((await plant.manager.get(`/workorders/${id}`)).status).toBe('resolved');
});

test('a timer is discarded only after a question, and cannot run on past Resolve', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}`);
  await button(page, 'Start timer').click();
  await expect(button(page, 'Stop timer')).toBeVisible();
  await button(page, 'Resolve').click();
  await button(page, 'Discard this timer').click();
  await expect(button(page, 'Keep running')).toHaveCount(0);
  await button(page, 'Yes, discard the time').click();
  await expect(field(page, 'Resolution note')).toBeVisible();
});

test('a due date that does not exist is refused, and a mended one is saved', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.raise();
  const page = await visit(plant.manager, `orders/${id}/assign`, DESKTOP);
  await page.getByRole('checkbox', {name: /Sample Technician 1/}).click();
  const due = field(page, 'Due');
  const typeYear = async year => {
    await due.focus();
    for (const key of ['ArrowRight', 'ArrowRight', ...year]) {
      await page.keyboard.press(key);
    }
    await button(page, 'Assign').click();
  };
  for (const year of ['2041', '44']) {
    await due.fill('2040-02-29T08:00');
    await typeYear(year);
    await expect(page.getByRole('alert')).toContainText('This is not a whole date.');
  }
  await typeYear('2044');
  await expect
    .poll(async () => (await plant.manager.get(`/workorders/${id}`)).dueAt)
    .toBe('2044-02-29T08:00:00.000Z');
});

test('a half-typed day is not taken for an open end', async ({plant, visit}) => {
  const page = await visit(plant.manager, 'orders');
  await button(page, 'Date').click();
  await field(page, 'From').pressSequentially('11');
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toContainText('This is not a whole date.');
});

test('Back closes the machine list first, and waits for photos on their way into a draft', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await button(page, 'New request').click();
  await button(page, /^Machine:/).click();
  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await expect(sheet(page)).toHaveCount(0);
  await expect(page).toHaveURL(/request$/);

  const letDecode = await page.evaluateHandle(() => {
    const [decode, {promise, resolve}] = [createImageBitmap, Promise.withResolvers<void>()];
    window.createImageBitmap = file => promise.then(() => decode(file));
    return resolve;
  });
  await addFromGallery(page, Array(3).fill(await pictureFile('red')));
  await page.getByLabel('Preparing the photo').waitFor();
  await button(page, 'Back').click();
  await letDecode.evaluate(go => go());
  await button(page, /^Finish your request/).click();
  await expect(text(page, 'Photos (3 of 5)')).toBeVisible();
});

test('symptoms go in and out of the title, and leave a chosen category alone', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester, 'request');
  const tap = name => page.getByRole('checkbox', {name}).click();
  await field(page, 'Category').selectOption('electrical');
  await tap('Leaking');
  await tap('Jammed');
  await expect(field(page, 'Title')).toHaveValue('Leaking, jammed');
  await tap('Leaking');
  await expect(field(page, 'Title')).toHaveValue('Jammed');
  await expect(field(page, 'Category')).toHaveValue('electrical');
});

test('a status, log, part and photo tapped three times each happen once', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('assigned');
  const page = await visit(plant.technician, `orders/${id}`);
  const thrice = async name => {
    await expect(button(page, name)).toBeEnabled();
    await button(page, name).evaluate(async (target: HTMLElement) => {
      for (let tap = 0; tap < 3; tap++) {
        target.click();
        await new Promise(next => setTimeout(next));
      }
    });
  };
  await button(page, 'Start').click();
  await thrice('Skip and start');
  await button(page, 'Log time').click();
  await field(page, 'Minutes').fill('45');
  await thrice('Save time');
  await button(page, 'Add part').click();
  await field(page, 'Part').fill('Seal');
  await field(page, 'Unit cost').fill('2');
  await thrice('Save part');
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('Replaced the rod seal.');
  await button(page, 'Camera').click();
  await thrice('Shutter');
  await expect(text(page, 'After photos (1 of 5)')).toBeVisible();
  await button(page, 'Resolve').click();
  await expect
    .poll(() => plant.manager.get(`/workorders/${id}`))
    .toMatchObject({
      events: [{}, {}, {}, {to: 'resolved'}],
      logs: [{minutes: 45}],
      parts: [{quantity: 1}],
      attachments: [{uploadState: 'uploaded'}],
    });
});
