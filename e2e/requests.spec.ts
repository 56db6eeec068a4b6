import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, field, part, sheet, text} from './support/screen';
import {
  addFromGallery,
  chooseMachine,
  heading,
  raiseRequest,
  stored,
  synced,
} from './support/steps';

test('Acceptance check 3: machine down with 2 photos makes an Open, High order and a down asset', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await button(page, 'New request').click();
  await chooseMachine(page, 'Press 3');
  await field(page, 'Title').fill('Ram is stuck');
  await page.getByRole('switch', {name: 'Machine is down'}).click();
  await addFromGallery(page, [
    await pictureFile('red', 2000, 1500),
    await pictureFile('blue', 900, 1200),
  ]);
  await expect(text(page, 'Photos (2 of 5)')).toBeVisible();
  await button(page, 'Submit request').click();

  await expect(heading(page)).toContainText('#1');
  await expect(heading(page)).toContainText('OpenHighMachine down');
  await expect(button(page, /^Press 3/)).toContainText('Down');
  await synced(page);
  const [order] = (await plant.manager.get('/workorders?full=true')).items;
  expect(order.attachments).toMatchObject([
    {uploadState: 'uploaded', width: 1600, height: 1200},
    {uploadState: 'uploaded', width: 900, height: 1200},
  ]);
  expect((await plant.manager.get(`/assets/${plant.press.id}`)).status).toBe('down');

  const manager = await visit(plant.manager, `orders/${order.id}`);
  await expect(manager.getByRole('img', {name: /^Photo \d/})).toHaveCount(2);
  await button(manager, 'View photo 1').click();
  await button(manager, 'Next photo').click();
  await expect(text(manager, 'Photo 2 of 2')).toBeVisible();
});

test('Acceptance check 10: a requester’s list holds only their own orders', async ({
  plant,
  visit,
}) => {
  const colleague = await plant.addPerson('requester');
  await plant.raise({title: 'My own leak'});
  const other = await plant.raise({title: 'Not my business'}, colleague);
  const page = await visit(plant.requester, 'orders');
  await expect(part(page, 'order-card')).toHaveText([/My own leak/]);
  await plant.raise({title: 'Another of theirs'}, colleague);
  await plant.raise({title: 'My second leak'});
  await expect(part(page, 'order-card')).toHaveCount(2);
  await expect(page.getByRole('main')).not.toContainText(/business|theirs/);

  await page.goto(`orders/${other.id}`);
  await expect(text(page, 'This order isn’t available')).toBeVisible();
});

test('from Home, a request with a photo takes four taps and no scrolling', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await raiseRequest(page, 'An earlier request');
  await button(page, 'Back').click();

  const tapInView = async (name: string) => {
    await expect(button(page, name)).toBeInViewport({ratio: 1});
    await button(page, name).click();
  };
  await tapInView('New request');
  await tapInView('Press 3');
  await expect(text(page, 'A problem is already reported here')).toBeVisible();
  await expect(button(page, '#1 An earlier request')).toBeVisible();
  await field(page, 'Title').fill('Guard is loose');
  await tapInView('Camera');
  await button(page, 'Shutter').click();
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
  await tapInView('Submit request');

  await expect(heading(page)).toContainText('#2');
  await synced(page);
  const [order] = (await plant.manager.get('/workorders?full=true')).items;
  expect(order.attachments).toMatchObject([{uploadState: 'uploaded'}]);
});

test('the warning about someone else’s order says only how far it has got', async ({
  plant,
  visit,
}) => {
  const order = await plant.raise({title: 'Private words'}, await plant.addPerson('requester'));
  const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  await expect(text(page, 'A problem is already reported here')).toBeVisible();
  await expect(text(page, /^No one has seen it yet. It was reported \d\d:\d\d/)).toBeVisible();
  await plant.advance(order, 'in_progress');
  await expect(text(page, /^It is being worked on, since \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText(/Private words|Sample Technician/)).toHaveCount(0);
});

test('Submit points at what is missing, and a draft survives Back and a restart', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await button(page, 'New request').click();
  await field(page, 'Title').fill('ab');
  await button(page, 'Submit request').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose the machine.',
    'Title needs at least 3 characters.',
  ]);

  await chooseMachine(page, 'Press 4');
  await field(page, 'Title').clear();
  await page.getByRole('checkbox', {name: 'Leaking'}).click();
  await addFromGallery(page, await pictureFile('green'));
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
  await field(page, 'Description').fill('Under the <b>guard</b>');
  await button(page, 'Back').click();
  await expect(text(page, 'My requests')).toBeVisible();
  await stored(page, 'Under the <b>guard');
  await page.reload();

  await button(page, 'New request').click();
  await expect(field(page, 'Title')).toHaveValue('Leaking');
  await expect(field(page, 'Category')).toHaveValue('hydraulic');
  await expect(page.getByRole('img', {name: 'Photo 1'})).toHaveCount(1);
  await button(page, 'Submit request').click();
  await expect(text(page, 'Under the <b>guard</b>')).toBeVisible();
  await synced(page);
  await button(page, 'Back').click();
  await button(page, 'New request').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a non-image, a cut-off file and a sixth photo are refused by name', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.requester, 'request');
  const picture = await pictureFile('grey', 800, 600);
  await addFromGallery(page, {...picture, buffer: Buffer.from('Only words')});
  await expect(page.getByRole('alert')).toContainText(/not a (photo|picture|image)/);
  await addFromGallery(page, {...picture, buffer: picture.buffer.subarray(0, 1500)});
  await expect(page.getByRole('alert')).toContainText(/cut off/);
  await addFromGallery(page, Array(6).fill(picture));
  await expect(page.getByRole('alert')).toHaveText('At most 5 photos can be added.');
  await expect(text(page, 'Photos (5 of 5)')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a comment reaches the order’s people live, and its toast opens the order', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.orderIn('assigned');
  const technician = await visit(plant.technician);
  await expect(button(technician, 'Notifications, 1 unread')).toBeVisible();
  const requester = await visit(plant.requester, `orders/${id}`);
  await field(requester, 'Comment').fill('The key is at the gate.');
  await button(requester, 'Send comment').click();
  await expect(field(requester, 'Comment')).toHaveValue('');

  await button(technician.getByRole('status'), 'View').click();
  await expect(part(technician, 'timeline')).toContainText(
    'Sample Requester 1 commented.The key is at the gate.',
  );
});

test('an edit sends only the fields that were touched', async ({plant, visit}) => {
  const {id} = await plant.raise();
  const page = await visit(plant.requester, `orders/${id}/edit`);
  await field(page, 'Title').fill('Oil leak at the ram');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await plant.manager.patch(`/workorders/${id}`, {description: 'Seen on the night shift'});
  await button(page, 'Save changes').click();
  await expect
    .poll(() => plant.manager.get(`/workorders/${id}`))
    .toMatchObject({title: 'Oil leak at the ram', description: 'Seen on the night shift'});
});

test('a half-written comment and a filled sheet are not lost on the way out', async ({
  plant,
  visit,
}) => {
  await plant.orderIn('in_progress');
  const page = await visit(plant.technician);
  await part(page, 'order-card').click();
  await field(page, 'Comment').fill('Half a thought');
  await button(page, 'Log time').click();
  await field(page, 'Minutes').fill('45');
  for (const leave of [() => page.keyboard.press('Escape'), () => page.goBack()]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Minutes')).toHaveValue('45');
  }
  await button(sheet(page), 'Dismiss').click();
  await button(page, 'Discard').click();
  await button(page, 'Back').click();
  await part(page, 'order-card').click();
  await expect(field(page, 'Comment')).toHaveValue('Half a thought');
});

for (const [first, width, height] of [
  [1, 1600, 1200],
  [5, 1200, 1600],
]) {
  test(`EXIF orientations ${first} to ${first + 3} arrive as ${width} × ${height}`, async ({
    plant,
    visit,
  }) => {
    const file = await pictureFile('blue', 2000, 1500);
    const turned = [0, 1, 2, 3].map(async step => ({
      ...file,
      buffer: await sharp(file.buffer)
        .withMetadata({orientation: first + step})
        .toBuffer(),
    }));
    const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
    await expect(button(page, /^Machine: Press 3/)).toBeVisible();
    await field(page, 'Title').fill('Turned photos');
    await addFromGallery(page, await Promise.all(turned));
    await expect(text(page, 'Photos (4 of 5)')).toBeVisible();
    await button(page, 'Submit request').click();
    await expect
      .poll(() => plant.manager.all('/workorders?full=true'))
      .toMatchObject([{attachments: Array(4).fill({uploadState: 'uploaded', width, height})}]);
  });
}
