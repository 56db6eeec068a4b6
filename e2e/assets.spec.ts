import type {Page} from '@playwright/test';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {goOffline, goOnline} from './support/steps';
import {settled} from './support/tour';

const heading = (page: Page) => part(page, 'asset-heading');

/** The next new asset reaches the server, but its reply never comes back. */
const loseNextReply = (page: Page) =>
  page.route(
    url => url.pathname === '/assets',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

async function typeTag(page: Page, tag: string) {
  await page.getByRole('textbox').filter({visible: true}).fill(tag);
  await page.keyboard.press('Enter');
}

test('a manager adds an asset, edits it and deletes it', async ({plant, visit}) => {
  const page = await visit(plant.manager, 'assets', DESKTOP);
  await button(page, 'Add asset').click();
  await field(page, 'Name').fill('  Lathe 1 ');
  await button(page.getByRole('main'), 'Scan').click();
  await expect(text(page, 'Scan a sticker')).toBeVisible();
  await typeTag(page, 'L-007');
  await expect(field(page, 'Tag')).toHaveValue('L-007');
  await button(page, 'Save asset').click();
  await expect(heading(page)).toContainText(/Lathe 1.*L-007.*Running/);

  await button(page, 'Edit').click();
  const [lathe] = await plant.manager.all('/assets?q=lathe');
  await field(page, 'Location').fill('Hall C');
  await plant.manager.patch(`/assets/${lathe.id}`, {model: 'TL-20'});
  await button(page, 'Save asset').click();
  await expect(heading(page)).toContainText('Hall C');
  await expect(text(page, 'TL-20')).toBeVisible();

  await button(page, 'Delete asset').click();
  await button(sheet(page), 'Delete').click();
  await expect(part(page, 'asset-row')).toHaveText([/Press 3/, /Press 4/]);
  expect(await plant.manager.all('/assets')).toHaveLength(2);
  await page.goto(`assets/${lathe.id}`);
  await expect(text(page, 'Asset not found')).toBeVisible();
});

test('a tag that is in use is refused at its field, and nothing typed is lost', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'asset-form');
  await field(page, 'Name').fill('Lathe 1');
  await field(page, 'Tag').fill(' p3-001 ');
  await button(page, 'Save asset').click();
  await expect(text(page, 'This tag is already on Press 3.')).toBeVisible();
  await expect(field(page, 'Tag')).toBeFocused();
  await expect(field(page, 'Name')).toHaveValue('Lathe 1');
  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();
  await field(page, 'Tag').fill('L-001');
  await button(page, 'Save asset').click();
  await expect(heading(page)).toContainText('Lathe 1');
});

for (const [firstTry, tag] of [
  ['was taken', 'L-001'],
  ['was refused', 'P3-001'],
] as const) {
  test(`after a try that ${firstTry} but not answered, saving makes one asset with the latest values`, async ({
    plant,
    visit,
  }) => {
    const page = await visit(plant.manager, 'asset-form');
    await field(page, 'Name').fill('Lathe');
    await field(page, 'Tag').fill(tag);
    await loseNextReply(page);
    await button(page, 'Save asset').click();
    await expect(text(page, /can’t be reached/)).toBeVisible();
    await field(page, 'Tag').fill('L-002');
    await button(page, 'Save asset').click();
    await expect(heading(page)).toContainText('L-002');
    expect(await plant.manager.all('/assets?q=lathe')).toMatchObject([{tag: 'L-002'}]);
  });
}

test('an asset with orders is archived, leaves the list, and can be restored', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('closed');
  const page = await visit(plant.manager, 'assets');
  await part(page, 'asset-row').filter({hasText: 'Press 3'}).click();
  await expect(part(page, 'order-card')).toContainText('Oil leak');
  await button(page, 'Archive asset').click();
  await button(sheet(page), 'Archive').click();
  await expect(heading(page)).toContainText('Archived');
  await expect(button(page, 'Report a problem')).toHaveCount(0);

  await page.goBack();
  await expect(part(page, 'asset-row')).toHaveText([/Press 4/]);
  await page.getByRole('checkbox', {name: 'Archived'}).click();
  await expect(part(page, 'asset-row')).toHaveText([/Press 3/]);
  await part(page, 'asset-row').click();
  await button(page, 'Restore').click();
  await expect(heading(page)).toContainText('Running');
});

test('a requester searches assets, and sees only their own orders and no controls', async ({
  plant,
  visit,
}) => {
  await plant.raise({title: 'Mine'});
  await plant.raise({title: 'Not mine', machineDown: true}, plant.manager);
  const page = await visit(plant.requester, 'assets?status=down');
  await expect(part(page, 'asset-row')).toHaveText([/Press 3.*Down/]);
  await expect(button(page, 'Add asset')).toHaveCount(0);
  await field(page, 'Search by name, tag or location').fill('lathe');
  await button(page, 'Clear search and filters').click();
  await expect(part(page, 'asset-row')).toHaveCount(2);
  await field(page, 'Search by name, tag or location').fill('p3-001');
  await expect(part(page, 'asset-row')).toHaveCount(1);

  await part(page, 'asset-row').click();
  await expect(heading(page)).toContainText('Down');
  await expect(part(page, 'order-card')).toHaveText([/Mine/]);
  await expect(
    button(page, /Edit|Print tag|Update meter|Add plan|(Archive|Delete) asset/),
  ).toHaveCount(0);
  await button(page, 'Report a problem').click();
  await expect(button(page, 'Machine: Press 3 · P3-001')).toBeVisible();
});

test('“Scan a sticker” still belongs to its asset after a reload, and Enter in Tag saves nothing', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, `asset-form/${plant.press.id}`);
  await button(page, 'Scan').click();
  await expect(page).toHaveURL(/scan\?/);
  await page.reload();
  await typeTag(page, 'P3\u2011002');
  await expect(text(page, 'Already in use')).toBeVisible();
  await typeTag(page, 'SN-77');
  await expect(field(page, 'Name')).toHaveValue('Press 3');
  await field(page, 'Tag').press('Enter');
  await field(page, 'Notes').fill('<b>Manual</b>: https://example.com/press.pdf.');
  await button(page, 'Save asset').click();
  await expect(text(page, 'Asset saved')).toBeVisible();

  await page.goto(`assets/${plant.press.id}`);
  await expect(heading(page)).toContainText('SN-77');
  await expect(text(page, '<b>Manual</b>').getByRole('link')).toHaveAttribute(
    'href',
    'https://example.com/press.pdf',
  );
});

test('after a scan, one tap verifies and starts the job, offline too', async ({plant, visit}) => {
  const {id} = await plant.orderIn('assigned');
  const page = await visit(plant.technician, `assets/${plant.press.id}`);
  await part(page, 'order-card').click();
  await expect(text(page, 'Verify asset')).toBeVisible();
  await page.goBack();
  await button(page, 'Back').click();
  await page.getByRole('tab', {name: 'Scan'}).or(button(page, 'Scan')).first().click();
  await expect(button(page, 'Find')).toBeVisible();
  await goOffline(page);
  await typeTag(page, 'p3-001');
  await button(page, 'Verify and start').click();
  await expect(part(page, 'order-heading')).toContainText(/Pending sync.*In progress/);

  await goOnline(page);
  await expect
    .poll(() => plant.manager.get(`/workorders/${id}`))
    .toMatchObject({status: 'in_progress', assetVerifiedMethod: 'typed'});
});

test('a typed tag takes a job with its reason, and the other jobs still wait after Back', async ({
  plant,
  visit,
}) => {
  const {manager, press} = plant;
  await plant.orderIn('closed');
  await plant.orderIn('assigned');
  await plant.orderIn('assigned');
  await plant.configure({techniciansTakeWork: true, requireScan: true});
  const {id} = await plant.raise({title: 'Ram stuck', machineDown: true});
  await manager.patch(`/assets/${press.id}`, {notes: 'Manual: https://example.com/press.pdf'});
  await manager.post(`/assets/${press.id}/warning`, {text: 'Guards are off'});
  const page = await visit(plant.technician, 'scan');
  await typeTag(page, 'P3-001');
  await expect(part(page, 'scanned-job')).toHaveText([/Ram stuck/, /Oil leak/, /Oil leak/]);
  await expect(part(page, 'fix')).toContainText('Replaced the seal.');
  await settled(page);
  await expectNoViolation(page, 'a scanned machine');

  await button(page, 'Take this job and start').click();
  await button(sheet(page), 'Label unreadable').click();
  await expect
    .poll(() => manager.get(`/workorders/${id}`))
    .toMatchObject({status: 'in_progress', assetVerifiedReason: 'Label unreadable'});
  await expect(part(page, 'order-heading')).toContainText('Ram stuck');
  await page.goBack();
  await expect(button(page, 'Verify and start')).toHaveCount(2);
});

test('a reload or a link never counts as a scan', async ({plant, visit}) => {
  await plant.orderIn('in_progress');
  const page = await visit(plant.technician, 'scan');
  const offersNothing = async () => {
    await expect(part(page, 'order-card')).toHaveCount(1);
    await expect(part(page, 'scanned-job')).toHaveCount(0);
  };
  await typeTag(page, 'P3-001');
  await expect(button(part(page, 'scanned-job'), 'Verify')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`assets/${plant.press.id}$`));
  await page.reload();
  await offersNothing();
  await page.goto(`assets/${plant.press.id}?tag=P3-001&method=scanned`);
  await offersNothing();
});

test('a scan stops counting after five minutes', async ({plant, visit}) => {
  await plant.orderIn('assigned');
  const page = await visit(plant.technician, 'scan');
  await typeTag(page, 'P3-001');
  await expect(button(page, 'Verify and start')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 6 * 60_000);
  await expect(button(page, 'Verify and start')).toHaveCount(0);
});
