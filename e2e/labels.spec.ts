import {DESKTOP, expect, test} from './support/fixtures';
import {printedPages} from './support/printedPages';
import {button, field, part, sheet, text} from './support/screen';

test('a tag that is changed prints as the new tag', async ({plant, visit}) => {
  const page = await visit(plant.manager, `labels?assetId=${plant.press.id}`);
  const printed = async () =>
    (await printedPages(page)).map(each => each.codes.map(code => code.text));
  await expect(text(page, 'P3-001')).toBeVisible();
  expect(await printed()).toEqual([['P3-001']]);

  await plant.manager.patch(`/assets/${plant.press.id}`, {tag: 'Öl-1'});
  await expect(text(page, 'Öl-1')).toBeVisible();
  expect(await printed()).toEqual([['Öl-1']]);
});

// The first code's centre and the pitch of columns and rows, in millimetres.
for (const [paper, first, pitch] of [
  ['A4', {x: 19.35, y: 28.35}, {x: 66.5, y: 26.7}],
  ['Letter', {x: 16.96, y: 25.4}, {x: 69.85, y: 25.4}],
] as const) {
  test(`31 labels on ${paper} make two pages with no drift, and all decode`, async ({
    plant,
    visit,
  }) => {
    const odd = ['A/B #7', '50%+x', 'Öl-1', 'long-'.repeat(40)];
    const tags = [...odd, ...Array.from({length: 25}, (_, n) => `T-${n}`)];
    for (const [n, tag] of tags.entries()) {
      const name = n === 1 ? 'Hydraulic forming press '.repeat(4).slice(0, 80) : `Machine ${n}`;
      await plant.manager.post('/assets', {name, tag, location: 'Hall B'});
    }
    const page = await visit(plant.manager, 'labels', DESKTOP);
    await expect(text(page, 'Machine 0')).toBeVisible();
    await button(page, 'Tick all').click();
    await page.getByRole('radio', {name: paper}).click();
    await expect(button(page, 'Print 31 labels on 2 sheets')).toBeVisible();

    const pages = await printedPages(page);
    expect(pages.map(each => each.codes.length)).toEqual([30, 1]);
    const codes = pages.flatMap(each => each.codes);
    expect(codes.map(code => code.text).sort()).toEqual([...tags, 'P3-001', 'P3-002'].sort());
    const drift = (at: number, from: number, step: number) =>
      Math.abs(at - from - step * Math.round((at - from) / step));
    for (const {x, y} of codes) {
      expect(drift(x, first.x, pitch.x)).toBeLessThan(0.5);
      expect(drift(y, first.y, pitch.y)).toBeLessThan(0.5);
    }
  });
}

test("labels take over the list's search, print by location, and show whole tags", async ({
  plant,
  visit,
}) => {
  const long = 'WMW-HYDRAULIC-FORMING-PRESS-NO-000';
  const add = (name: string, tag: string, location: string) =>
    plant.manager.post('/assets', {name, tag, location});
  await add('Filler A', `${long}1`, 'Hall C, line 10');
  await add('Filler B', `${long}2`, 'Hall C, line 2');
  await add('Capper', 'CP-1', 'Hall B');
  const scrapped = await add('Filler D', 'FD-1', 'Hall C');
  const page = await visit(plant.manager, 'assets', DESKTOP);
  await field(page, 'Search by name, tag or location').fill('Hall C');
  await expect(part(page, 'asset-row')).toHaveCount(3);
  await button(page, 'Print labels').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await button(page, 'Tick all').click();
  await plant.manager.patch(`/assets/${scrapped.id}`, {archived: true});
  await expect(text(page, '2 ticked')).toBeVisible();

  const [printed] = await printedPages(page);
  expect(printed?.text.replace(/[^\w,]/g, '')).toBe(
    `FillerB${long}2HallC,line2FillerA${long}1HallC,line10`.replaceAll('-', ''),
  );

  await button(page, 'Location').click();
  await sheet(page)
    .getByRole('checkbox', {name: /line 2/})
    .click();
  await expect(page.getByRole('checkbox')).toHaveText([/Filler B/]);
});
