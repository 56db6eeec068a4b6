import {HOUR_MS} from '@mmt/domain';
import type {Page} from '@playwright/test';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, OUTSIDE_THE_APP, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';

async function chooseRange(page: Page, from: string, to: string) {
  await field(page, 'From').fill(from);
  await field(page, 'To').fill(to);
  await button(sheet(page), 'Apply').click();
}

test('Acceptance check 12: a range with no orders has no data, and compliance shows —', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('closed');
  const page = await visit(plant.manager, 'analytics', DESKTOP);
  await expect(part(page, 'figure-cost')).toContainText('€20.00');
  await button(page, / – /).click();
  await chooseRange(page, '2020-01-01', '2020-01-31');
  await expect(text(page, 'No data in this range.')).toBeVisible();
  await expect(part(page, 'figure-compliance')).toContainText('—');
  await page.reload();
  await expect(text(page, 'No data in this range.')).toBeVisible();

  const plan = await plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Change the oil',
    checklist: [],
    intervalDays: 30,
    nextDueAt: '2020-01-10T08:00:00Z',
    priority: 'low',
  });
  await plant.manager.post(`/plans/${plan.id}/generate`);
  await expect(part(page, 'figure-compliance')).toContainText('0%');
  await expect(text(page, 'No data in this range.')).toBeHidden();
});

test('a range that lacks an end, or ends before it starts, is never silently replaced', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'analytics?to=2020-01-31');
  await expect(text(page, 'A range needs a From and a To.')).toBeVisible();
  await button(page, / – /).click();
  await chooseRange(page, '', '2020-01-31');
  await expect(text(sheet(page), 'Enter a date.')).toBeVisible();
  await chooseRange(page, '2020-02-01', '2020-01-31');
  await expect(text(sheet(page), 'The range ends before it starts.')).toBeVisible();
  await expect(field(page, 'From')).toHaveValue('2020-02-01');
  await chooseRange(page, '1900-01-01', '2020-01-31');
  await expect(text(sheet(page), 'The date must be between 1970 and 2199.')).toBeVisible();
});

test('the figures follow the orders and the filters, and open the rows behind them', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('closed');
  await plant.manager.patch(`/assets/${plant.otherPress.id}`, {location: 'Line 3'});
  const {id} = await plant.orderIn('in_progress', {
    assetId: plant.otherPress.id,
    machineDown: true,
    occurredAt: new Date(Date.now() - 48 * HOUR_MS).toISOString(),
  });
  await plant.technician.post(`/workorders/${id}/logs`, {minutes: 90});
  const page = await visit(plant.manager, 'analytics', DESKTOP);
  await expect(part(page, 'figure-cost')).toContainText('€80.00');
  await expect(part(page, 'count-closed')).toHaveText('Closed1');
  await expect(part(page, 'count-high')).toHaveText('High1');
  await expect(
    page.getByRole('img', {name: 'Costliest assets. Press 4: €60.00, Press 3: €20.00'}),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Monthly cost.*€80.00/}).locator('canvas'),
  ).toBeVisible();

  await expect(part(page, 'figure-downtime')).toContainText('48 h');
  await expectNoViolation(page, 'analytics');
  await button(page, /^Line 3/).click();
  await expect(part(page, 'stop-row')).toHaveText([/Press 4.*still down2 d 0 h.*#2 Oil leak/s]);
  await expectNoViolation(page, 'stops');
  await part(page, 'stop-row').click();
  await expect(page).toHaveURL(new RegExp(id));

  await page.goto('analytics');
  await button(page, 'Location').click();
  await sheet(page).getByRole('checkbox', {name: 'Line 3'}).click();
  await expect(part(page, 'figure-cost')).toContainText('€60.00');
  await page.getByRole('checkbox', {name: 'Last month'}).click();
  await expect(part(page, 'figure-cost')).toContainText('€0.00');
  await page.getByRole('checkbox', {name: 'This month'}).click();
  await part(page, 'figure-cost').click();
  await expect(part(page, 'figure-row')).toHaveText([/#2 Oil leak.*€60.00/]);
  await expectNoViolation(page, 'costs');
  await plant.technician.post(`/workorders/${id}/logs`, {minutes: 15});
  await button(page, 'Back').click();
  await expect(part(page, 'figure-cost')).toContainText('€70.00');
  await part(page, 'count-age-1').click();
  await expect(part(page, 'order-card')).toHaveText([/#2/]);
});

test('an asset named <b>Press</b> shows as just that everywhere, the chart included', async ({
  plant,
  visit,
}) => {
  const name = '<b>Press</b>';
  await plant.manager.patch(`/assets/${plant.press.id}`, {name});
  const order = await plant.orderIn('closed');
  const plan = await plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Change the oil',
    checklist: [],
    intervalDays: 30,
    nextDueAt: new Date().toISOString(),
    priority: 'low',
  });
  const page = await visit(plant.manager, OUTSIDE_THE_APP, DESKTOP);
  await page.addInitScript(`
    const fillText = CanvasRenderingContext2D.prototype.fillText;
    window.drawn = [];
    CanvasRenderingContext2D.prototype.fillText = function (words, ...rest) {
      window.drawn.push(words);
      fillText.call(this, words, ...rest);
    };`);
  const paths = ['', 'assets', `assets/${plant.press.id}`, `orders/${order.id}`, 'plans'];
  for (const path of [...paths, `plans/${plan.id}`, `plan-form/${plan.id}`, 'analytics']) {
    await page.goto(path);
    await expect(text(page, name)).toBeVisible();
    await expect(page.locator('b')).toHaveCount(0);
  }
  await expect.poll(() => page.evaluate('window.drawn')).toContain(name);
});
