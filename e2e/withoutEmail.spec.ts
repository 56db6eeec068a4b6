import {readBarcodes} from 'zxing-wasm/reader';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {printedPages} from './support/printedPages';
import {button, field, part, sheet, text} from './support/screen';
import {addFromGallery, heading} from './support/steps';

test('from the printed poster a guest reports with a photo in four taps, and follows it to its end', async ({
  plant,
  visit,
}) => {
  await plant.manager.post('/assets', {name: 'Lathe', tag: 'L-1', location: 'Hall B'});
  const office = await visit(plant.manager, 'posters?location=hall a', DESKTOP);
  await button(office, 'Make 2 posters').click();
  await expect(text(office, 'No phone can open this link')).toBeVisible();
  await expectNoViolation(office, 'posters');
  const urls = (await printedPages(office)).map(({codes}) => codes[0]!.text);
  const posters = [await plant.posterOf(), await plant.posterOf(plant.otherPress)];
  expect(urls).toEqual(posters.map(poster => poster.url));

  const page = await visit(null, urls[0]);
  await expect(text(page, 'Press 3')).toBeVisible();
  await page.evaluate('taps = 0; addEventListener("pointerup", () => taps++, true)');
  await field(page, 'Title').click();
  await page.keyboard.type('Guard is loose');
  await field(page, 'Your name').click();
  await page.keyboard.type('Sample <i>Ana</i>');
  await addFromGallery(page, await pictureFile('red', 400, 300));
  await expect(button(page, /^Remove photo/)).toBeVisible();
  await expectNoViolation(page, 'a guest’s form');
  await button(page, 'Submit request').click();
  await expect(part(page, 'receipt')).toContainText('No one has seen it yet');
  expect(await page.evaluate('taps')).toBe(4);
  expect(await page.evaluate('location.href + JSON.stringify(localStorage)')).not.toContain(
    posters[0]!.key,
  );

  const [order] = await plant.manager.all('/workorders');
  await expect
    .poll(async () => (await plant.manager.get(`/workorders/${order.id}`)).photoId)
    .not.toBeNull();
  await office.goto(`orders/${order.id}`);
  await expect(text(office, /Sample <i>Ana<\/i>.*guest/i)).toBeVisible();
  await expect(part(page, 'receipt')).toContainText('Seen by Sample Manager');
  await expectNoViolation(page, 'a guest’s request');

  await page.goto(urls[1]!);
  await expect(text(page, 'Press 4')).toBeVisible();
  await expect(field(page, 'Your name')).toHaveValue('Sample <i>Ana</i>');

  await plant.advance(order, 'resolved');
  await plant.technician.post(`/assets/${plant.otherPress.id}/warning`, {text: 'Do not start'});
  await page.goto(urls[0]!);
  await expect(button(page, 'Report a problem on Press 3')).toBeVisible();
  await expect(part(page, 'machine-warning')).toContainText('Warning on Press 4');
  await expect(part(page, 'order-card')).toContainText('Sample Technician 1');
  await expectNoViolation(page, 'a guest’s Home');
  await part(page, 'order-card').click();
  await button(page, 'Yes, close').click();
  await button(page, 'Close order').click();
  await expect(heading(page)).toContainText('Closed');
});

test('a member gets a poster’s form as themselves, and a revoked poster gives the phone number', async ({
  plant,
  visit,
}) => {
  await plant.configure({phone: '2200'});
  const office = await visit(plant.manager, `posters?assetId=${plant.press.id}`);
  await button(office, 'Make poster').click();
  await expect(button(office, 'Print 1 poster')).toBeVisible();
  await expectNoViolation(office, 'one poster');
  const {url} = await plant.posterOf();

  const member = await visit(plant.requester, url);
  await expect(text(member, 'Press 3')).toBeVisible();
  await field(member, 'Title').fill('Guard is loose');
  await button(member, 'Submit request').click();
  await expect.poll(() => plant.requester.all('/workorders')).toMatchObject([{fromGuest: false}]);

  await button(office, 'Revoke poster').click();
  await button(sheet(office), 'Revoke').click();
  await expect(button(office, 'Make poster')).toBeVisible();
  const page = await visit(null, url);
  await expect(text(page, 'Poster revoked')).toBeVisible();
  await expect(button(page, 'Call 2200')).toBeVisible();
  await expectNoViolation(page, 'a revoked poster');
});

test('a manager adds a tablet, which its QR code signs in once, with nothing typed', async ({
  plant,
  visit,
}) => {
  const office = await visit(plant.manager, 'users', DESKTOP);
  await button(office, 'Invite').click();
  await button(office, /^Add without e-mail/).click();
  await field(office, 'Name').fill('Line 2 tablet');
  await office.getByRole('switch', {name: 'Shared tablet'}).click();
  await expectNoViolation(office, 'adding a user');
  await button(office, 'Add and show QR code').click();
  const [code] = await readBarcodes(
    await office.getByRole('img', {name: 'Sign-in QR code'}).screenshot(),
  );
  const url = code!.text;
  await expectNoViolation(office, 'the sign-in code');

  await office.goto(url);
  await expect(button(office, 'Use the link')).toBeVisible();
  await expectNoViolation(office, 'a link in a browser that is signed in');
  await button(office, 'Stay signed in').click();
  await expect(button(office, 'Analytics')).toBeVisible();

  const tablet = await visit(null, url);
  await button(tablet, 'New request').click();
  await expect(field(tablet, 'Who is reporting?')).toBeVisible();

  const late = await visit(null, url);
  await expect(text(late, /already been used\. Ask a manager/)).toBeVisible();
  await late.goto(`${url}x`);
  await expect(text(late, 'Wrong link')).toBeVisible();

  await button(office, 'Users').click();
  await part(office, 'person-row').filter({hasText: 'Shared tablet'}).click();
  await button(office, 'Sign out everywhere').click();
  await button(sheet(office), 'Sign out').click();
  await expect(text(tablet, /Ask a manager for a new QR code/)).toBeVisible();
});
