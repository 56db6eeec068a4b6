import type {Page} from '@playwright/test';
import {morningRequests} from '../testing/morningRequests';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {goOffline, goOnline} from './support/steps';

const tick = (page: Page, number: number) =>
  page.getByRole('checkbox', {name: `Select #${number}`, exact: true}).click();

for (const offline of [false, true]) {
  test(`${offline ? 'offline, ' : ''}a manager triages 15 requests in at most 40 clicks without leaving the list`, async ({
    plant,
    visit,
  }) => {
    const morning = await morningRequests(plant);
    const page = await visit(plant.manager, 'orders?status=open', DESKTOP);
    await expect(text(page, /^15 orders/)).toBeVisible();
    if (offline) {
      await goOffline(page);
    }
    const clicks = await page.evaluateHandle(() => {
      const seen = {count: 0};
      addEventListener('pointerdown', () => seen.count++, true);
      return seen;
    });

    for (const number of morning.declines) {
      await button(page, `Decide on #${number}`).click();
      await button(sheet(page), 'Decline').click();
      await expect(sheet(page).getByText('Machine 15 (M-15) will show as Running.')).toHaveCount(
        Number(number === 15),
      );
      await button(sheet(page), 'No fault found').click();
      await expect(text(page, `#${number} declined`)).toBeVisible();
    }
    for (const [number, original] of morning.duplicates) {
      await button(page, `Decide on #${number}`).click();
      await button(sheet(page), 'Duplicate').click();
      await button(sheet(page), `Duplicate of #${original}`).click();
      await expect(text(page, `#${number} joined to #${original}`)).toBeVisible();
    }
    for (const {name, numbers} of morning.shares) {
      for (const number of numbers) {
        await tick(page, number);
      }
      await button(page, 'Assign').click();
      await button(sheet(page), new RegExp(`^${name}`)).click();
      await expect(text(page, `3 orders assigned to ${name}`)).toBeVisible();
    }

    expect(await clicks.jsonValue()).toEqual({count: 33});
    await expect(page).toHaveURL(/orders\?status=open$/);
    await expect(part(page, 'order-card')).toHaveCount(0);
    await goOnline(page);
    await expect.poll(morning.outcome, {timeout: 20_000}).toMatchObject(morning.expected);
  });
}

test('a decision on many says which were refused and why, here or at the server', async ({
  plant,
  visit,
}) => {
  const orders = [await plant.raise(), await plant.raise(), await plant.orderIn('in_progress')];
  await plant.orderIn('resolved');
  const page = await visit(plant.manager, 'orders');
  const cards = part(page, 'order-card');
  await expect(cards.nth(3)).toBeInViewport({ratio: 1});
  await expect(cards.last()).toHaveText(
    /^#1 Oil leak.*minPress 3 · P3-001 · Hall ABy Sample Requester 1OpenMedium$/,
  );
  await expect(cards.first()).toContainText('Not verified');
  await goOffline(page);
  await plant.requester.post(`/workorders/${orders[1]!.id}/status`, {to: 'cancelled'});

  for (const number of [1, 2, 3]) {
    await tick(page, number);
  }
  await expectNoViolation(page, 'ticked orders');
  await button(page, 'Assign').click();
  await button(sheet(page), /^Sample Manager/).click();
  await expect(page.getByRole('alert')).toContainText(
    /1 of 3 could not be assigned to Sample Manager#3 Oil leak: Already started/,
  );
  await goOnline(page);
  await expect(page.getByRole('alert').filter({hasText: '2 of 3'})).toContainText(
    /#2 Oil leak: .*Already cancelled by Sample Requester 1/,
  );
  await expectNoViolation(page, 'refused decisions');
  await button(page, 'Got it').click();

  await button(page, 'Decide on #1').click();
  await expect(sheet(page)).toBeVisible();
  await expectNoViolation(page, 'the decisions on one order');
  await sheet(page).getByRole('checkbox', {name: 'Low'}).click();
  await button(page, 'Decide on #4').click();
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toContainText('Replaced the seal.Not verified');
  await button(sheet(page), 'Close').click();
  await expect
    .poll(() => plant.manager.all('/workorders?sort=oldest'))
    .toMatchObject([
      {assigneeIds: [plant.manager.id], priority: 'low'},
      {status: 'cancelled'},
      {assigneeIds: [plant.technician.id]},
      {status: 'closed'},
    ]);
});

test('Assign tells of what another manager did meanwhile, and keeps its entries', async ({
  plant,
  visit,
}) => {
  const [second, other] = [await plant.addPerson('technician'), await plant.addPerson('manager')];
  const path = `/workorders/${(await plant.raise()).id}`;
  const page = await visit(plant.manager, `${path.replace('/work', '')}/assign`);
  let renamed = 0;
  /** The title shows on the form, and so tells when the change has arrived. */
  async function meanwhile(change: object) {
    await other.patch(path, {...change, title: `Leak ${++renamed}`});
    await expect(text(page, `#1 Leak ${renamed}`)).toBeVisible();
  }

  await page.getByRole('checkbox', {name: second.name}).click();
  await meanwhile({priority: 'low'});
  await button(page, 'Assign').click();
  await expect(page.getByRole('alert')).toContainText('it is now Low priority');
  await expect(field(page, 'Priority')).toHaveValue('low');

  await field(page, 'Priority').selectOption('medium');
  await other.post(`${path}/status`, {to: 'assigned', assigneeIds: [plant.technician.id]});
  await meanwhile({});
  await button(page, 'Assign').click();
  await expect(page.getByRole('alert')).toContainText('assigned to Sample Technician 1');

  await meanwhile({priority: 'high'});
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('it is now High priority');
  expect(await other.get(path)).toMatchObject({priority: 'high'});
  await button(page, 'Save changes').click();
  await expect
    .poll(() => other.get(path))
    .toMatchObject({priority: 'medium', assigneeIds: [second.id]});
});
