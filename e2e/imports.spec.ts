import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {workbookOf} from '../testing/spreadsheets';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';

async function downloadBy(page: Page, press: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return readFileSync(await download.path(), 'utf8');
}

const dropFile = (page: Page, contents: string) =>
  page.evaluate(bytes => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([bytes], 'dropped.csv'));
    document.body.dispatchEvent(
      new DragEvent('drop', {dataTransfer, bubbles: true, cancelable: true}),
    );
  }, contents);

test('a workbook of machines is previewed, applied, labelled and exported again', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'assets', DESKTOP);
  await button(page, 'Import').click();
  await expect(text(page, 'Drop your spreadsheet here')).toBeVisible();
  await expectNoViolation(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const buffer = await workbookOf({
    North: [
      ['Name', 'Tag', 'Model'],
      ['Press 3', 'P3-001', 'HP-9'],
    ],
    South: [
      ['Kone', 'Barcode', 'Location'],
      ['Sorvi', '00417', 'Hall B'],
      ['Saha', null, 'Hall B'],
    ],
  });
  await chooser.setFiles({name: 'machines.xlsx', mimeType: 'application/octet-stream', buffer});
  await expect(part(page, 'count-update')).toHaveText('1Changed');

  await field(page, 'Sheet').selectOption('South');
  await expect(text(page, 'Choose its column.')).toBeVisible();
  await expectNoViolation(page, 'A column to choose');
  await field(page, 'Name').selectOption('Kone');
  await expect(part(page, 'preview-row').first()).toContainText('Sorvi00417Hall B');
  await expectNoViolation(page, 'The preview');
  expect(await plant.manager.all('/assets')).toHaveLength(2);

  await button(page, 'Apply').click();
  await expect(text(page, 'The import is done')).toBeVisible();
  await expectNoViolation(page, 'The end');
  await page.reload();
  await button(page, 'Print the new labels').click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([/Saha/, /Sorvi/]);

  await page.goto('assets');
  await page.getByPlaceholder(/^Search/).fill('sorvi');
  await button(page, 'Export').click();
  await field(page, 'Export as').selectOption('csv');
  await expectNoViolation(page, 'Export');
  const file = await downloadBy(page, () => button(sheet(page), 'Download').click());
  expect(file.split('\r\n').slice(1)).toEqual(['Sorvi,00417,Hall B,,,,Running,', '']);
});

test('pasted history asks about its dates, and its problems are mended in a file', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'import?kind=orders', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await field(page, 'Or paste cells').click();
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      'Asset\tTitle\tDate\tCost\nPress 3\tÖlverlust\t3/4/2025\t1.250,50\nPress 9\tBelt slips\t5/6/2025\t20\n',
    ),
  );
  await page.keyboard.press('ControlOrMeta+v');
  await button(page, 'Apply').click();
  await expect(text(page, 'Say how “Date” is written')).toBeVisible();
  await expectNoViolation(page, 'A question');
  await button(page, 'Day first: 31/12/2026').click();
  await expect(text(page, /3\/4\/2025 is read as (Apr 3,|3 Apr) 2025/)).toBeVisible();
  await expect(part(page, 'problem')).toContainText('Row 3 · AssetNo machine has the tag or name');
  await expectNoViolation(page, 'Problems');
  await button(page, 'Apply, and skip 1 row').click();
  await expect(text(page, 'The import is done')).toBeVisible();

  const problems = await downloadBy(page, () => button(page, 'Download these rows').click());
  await button(page, 'Import another file').click();
  await expect(text(page, 'Drop your spreadsheet here')).toBeVisible();
  await dropFile(page, 'The list follows next week');
  await expect(page.getByRole('alert').filter({hasText: 'No table was found'})).toBeVisible();
  await dropFile(
    page,
    problems.replace(',Press 9,', ',Press 4,').replace('5/6/2025', '2025-06-05'),
  );
  await button(page, 'Apply').click();
  await expect(text(page, 'The import is done')).toBeVisible();
  expect(await plant.manager.all('/workorders')).toMatchObject([
    {title: 'Belt slips', assetId: plant.otherPress.id},
    {title: 'Ölverlust', createdAt: '2025-04-03T00:00:00.000Z', totals: {total: 1250.5}},
  ]);
});
