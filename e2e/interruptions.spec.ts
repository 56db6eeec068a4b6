// Back, reload, a second tab and other people, all at awkward moments.
import type {Route} from '@playwright/test';
import {DESKTOP, expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, field, part, sheet, text} from './support/screen';
import {
  addFromGallery,
  chooseMachine,
  goOffline,
  goOnline,
  heading,
  stored,
  synced,
} from './support/steps';

test('a draft stays with its machine', async ({plant, visit}) => {
  const page = await visit(plant.requester, `assets/${plant.press.id}`);
  await button(page, 'Report a problem').click();
  await field(page, 'Title').fill('The ram is cracked');
  await button(page, 'Back').click();
  await stored(page, 'The ram is cracked');

  await page.goto(`request?assetId=${plant.otherPress.id}`);
  await expect(button(page, /^Machine: Press 4/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('');

  await page.goto(`request?assetId=${plant.press.id}`);
  await expect(field(page, 'Title')).toHaveValue('The ram is cracked');
  await chooseMachine(page, 'Press 4');
  await button(page, 'Move the draft').click();
  await expect(page).toHaveURL(new RegExp(plant.otherPress.id));
});

test('another machine, chosen or scanned, gets a draft of its own', async ({plant, visit}) => {
  const page = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  const down = page.getByRole('switch', {name: 'Machine is down'});
  await field(page, 'Title').fill('The ram is cracked');
  await down.click();
  await addFromGallery(page, await pictureFile('red'));
  await expect(text(page, 'Photos (1 of 5)')).toBeVisible();
  const scan = async () => {
    await button(page, 'Scan').click();
    await page.getByRole('textbox').fill('P3-002');
    await page.keyboard.press('Enter');
  };
  for (const choose of [() => chooseMachine(page, 'Press 4'), scan]) {
    await button(page, 'Back').click();
    await button(page, 'New request').click();
    await expect(field(page, 'Title')).toHaveValue('The ram is cracked');
    await choose();
    await button(sheet(page), 'New request').click();
    await expect(button(page, /^Machine: Press 4/)).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue('');
    await expect(down).not.toBeChecked();
    await expect(text(page, 'Photos (0 of 5)')).toBeVisible();
  }
});

test('a draft that is reached again through its machine is one form and one order', async ({
  plant,
  visit,
}) => {
  await plant.raise();
  const page = await visit(plant.requester);
  await button(page, 'New request').click();
  await chooseMachine(page, 'Press 3');
  await field(page, 'Title').fill('Guard is loose');
  await button(page, '#1 Oil leak').click();
  await button(page, /^Press 3/).click();
  await button(page, /^Report (a|another) problem/).click();
  await expect(field(page, 'Title')).toHaveValue('Guard is loose');
  await button(page, 'Submit request').click();
  await expect(heading(page)).toContainText('#2');
  await page.goBack();
  await expect(text(page, 'My requests')).toBeVisible();
  await expect(button(page, /^Finish your request/)).toHaveCount(0);
  expect((await plant.manager.get('/workorders')).items).toHaveLength(2);
});

test('a form that is closed while it saves tells the outcome, and a failure keeps the text', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager, 'assets', DESKTOP);
  const saveAndLeave = async () => {
    const held = new Promise<Route>(hold =>
      page.route(url => url.pathname === '/assets', hold, {times: 1}),
    );
    await button(page, 'Save asset').click();
    await button(page, 'Back').click();
    await text(page, 'Press 4').click();
    await expect(button(page, 'Print tag')).toBeVisible();
    return held;
  };
  await button(page, 'Add asset').click();
  await field(page, 'Name').fill('Lathe 1');
  await field(page, 'Tag').fill('L-1');
  await (await saveAndLeave()).abort();
  await expect(page.getByRole('status')).toContainText('What you entered is kept in its form.');

  await button(page, 'Back').click();
  await button(page, 'Add asset').click();
  await expect(field(page, 'Name')).toHaveValue('Lathe 1');
  await (await saveAndLeave()).continue();
  await expect(page.getByRole('status')).toContainText('Asset added');
  await expect(page).toHaveURL(new RegExp(plant.otherPress.id));
  await button(page, 'Back').click();
  await button(page, 'Add asset').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('an order that is opened while the server is away gets its photos when it returns', async ({
  server,
  plant,
  visit,
}) => {
  const {id} = await plant.raise();
  for (const colour of ['red', 'blue']) {
    await plant.requester.upload(id, {kind: 'issue'}, (await pictureFile(colour)).buffer);
  }
  const page = await visit(plant.manager, 'orders');
  await goOffline(page);
  await server.kill();
  await goOnline(page);
  await part(page, 'order-card').click();
  await expect(heading(page)).toContainText('Oil leak');
  await server.restart();
  await expect(page.getByRole('img', {name: /^Photo \d/})).toHaveCount(2);
});

test('one draft in two tabs gives a request for each text', async ({plant, visit}) => {
  const first = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  await field(first, 'Title').fill('From the first tab');
  await stored(first, 'From the first tab');
  const second = await first.context().newPage();
  await second.goto('request');
  await expect(field(second, 'Title')).toHaveValue('From the first tab');
  await field(second, 'Title').fill('From the second tab');
  for (const page of [first, second]) {
    await page.bringToFront();
    await button(page, 'Submit request').click();
    await expect(heading(page)).toContainText(/#\d/);
  }
  expect((await plant.manager.get('/workorders')).items).toMatchObject([
    {title: 'From the second tab'},
    {title: 'From the first tab'},
  ]);
});

test('a timer that is stopped in two tabs is logged once', async ({plant, visit}) => {
  const {id} = await plant.orderIn('in_progress');
  const first = await visit(plant.technician, `orders/${id}`);
  await button(first, 'Start timer').click();
  await button(first, 'Stop timer').click();
  const second = await first.context().newPage();
  await second.goto(`orders/${id}`);
  await button(second, 'Stop timer').click();
  await button(second, 'Save time').click();
  await expect(button(second, 'Start timer')).toBeVisible();
  await synced(second);
  await first.bringToFront();
  await expect(text(first, 'Start timer')).toBeVisible();
  await button(first, 'Save time').click();
  await expect(text(first, /already stopped/)).toBeVisible();
  expect((await plant.manager.get(`/workorders/${id}`)).logs).toHaveLength(1);
});

test('someone taken off a job keeps what they were typing', async ({plant, visit}) => {
  const {id} = await plant.orderIn('in_progress');
  const other = await plant.addPerson('technician');
  const page = await visit(plant.technician, `orders/${id}/resolve`);
  await field(page, 'Resolution note').fill('Replaced the rod seal.');
  await field(page, 'Minutes worked').fill('120');
  await addFromGallery(page, await pictureFile('green'));
  await expect(text(page, 'After photos (1 of 5)')).toBeVisible();
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [other.id]});

  await button(page, 'Review').click();
  await expect(part(page, 'queued-change')).toHaveText([
    /Work log of 2 h.*no longer on this order/,
    /Replaced the rod seal.*Send to a manager/,
  ]);
  await expect(page.getByRole('img', {name: 'Photo 1'})).toBeVisible();
});

test('minutes typed before a colleague resolves can still be kept', async ({plant, visit}) => {
  const order = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${order.id}/resolve`);
  await field(page, 'Minutes worked').fill('45');
  await button(page, 'Back').click();
  const other = await plant.addPerson('technician');
  await plant.manager.patch(`/workorders/${order.id}`, {
    assigneeIds: [plant.technician.id, other.id],
  });
  await plant.advance(order, 'resolved', other);

  await button(page, 'Open it').click();
  await button(page, 'Keep what I entered').click();
  await button(page, /1 change not sent/).click();
  await expect(part(page, 'queued-change')).toContainText('Work log of 45 m');
});

test('a new assignee is asked to verify the machine for themselves', async ({plant, visit}) => {
  const {id} = await plant.orderIn('assigned');
  await plant.technician.post(`/workorders/${id}/verify`, {tag: 'P3-001', method: 'typed'});
  const other = await plant.addPerson('technician');
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [other.id]});
  const page = await visit(other, `orders/${id}`);
  await button(page, 'Start').click();
  await expect(sheet(page)).toContainText('Verify the machine first?');
});

test('a long list keeps its place after Back, and Tab reaches every row', async ({
  plant,
  visit,
}) => {
  for (let count = 0; count < 45; count++) {
    await plant.raise();
  }
  // Wide enough for a table, but not for an order beside it.
  const page = await visit(plant.manager, 'orders?from=2027-13-45&q=oil&q=leak', {
    viewport: {width: 1100, height: 900},
  });
  const row = (number: number) =>
    part(page, 'order-card').filter({hasText: new RegExp(`#${number}\\D`)});
  // The first few rows are drawn once more when the whole list takes their place.
  await expect(row(40)).toBeVisible();
  await row(45).focus();
  for (let number = 44; number > 5; number--) {
    await expect(row(number)).toBeAttached();
    // Past the row's tick and its menu.
    for (let stop = 0; stop < 3; stop++) {
      await page.keyboard.press('Tab');
    }
    await expect(row(number)).toBeFocused();
  }
  const place = await row(6).boundingBox();
  await page.keyboard.press('Enter');
  await expect(heading(page)).toContainText('#6');
  await page.goBack();
  await expect.poll(() => row(6).boundingBox()).toEqual(place);
});

test('the browser’s Back closes a sheet, and reloading a form asks first', async ({
  plant,
  visit,
}) => {
  const page = await visit(plant.manager);
  await button(page, 'Orders').click();
  await button(page, /^Status/).click();
  await page.goBack();
  await expect(text(page, 'Waiting to be assigned')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);

  await page.goto('invite');
  await field(page, 'E-mail').click();
  await page.keyboard.type('someone@');
  const asked = page.waitForEvent('dialog');
  void page.evaluate('location.reload()');
  await (await asked).dismiss();
  await expect(field(page, 'E-mail')).toHaveValue('someone@');
});

test('a form that was reloaded closes to its order', async ({plant, visit}) => {
  const {id} = await plant.orderIn('in_progress');
  const page = await visit(plant.technician, `orders/${id}/resolve`);
  await button(page, 'Back').click();
  await expect(heading(page)).toContainText('In progress');
  await expect(page).toHaveURL(new RegExp(`/orders/${id}$`));
});

test('a photo that one tab takes out of a draft still goes with the other tab’s request', async ({
  plant,
  visit,
}) => {
  const first = await visit(plant.requester, `request?assetId=${plant.press.id}`);
  await addFromGallery(first, await pictureFile('red'));
  await expect(text(first, 'Photos (1 of 5)')).toBeVisible();
  await field(first, 'Title').fill('With a photo');
  await stored(first, 'With a photo');
  const second = await first.context().newPage();
  await second.goto('request');
  await button(second, 'Remove photo 1').click();
  await first.bringToFront();
  await button(first, 'Submit request').click();
  await expect
    .poll(async () => (await plant.manager.get('/workorders?full=true')).items)
    .toMatchObject([{attachments: [{uploadState: 'uploaded'}]}]);
});

test('a technician who is deactivated while ticked is refused at the field, and can be unticked', async ({
  plant,
  visit,
}) => {
  const {id} = await plant.raise();
  const page = await visit(plant.manager, `orders/${id}/assign`);
  const tick = (name: string) => page.getByRole('checkbox', {name}).click();
  await tick('Sample Technician 1');
  await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
  // Once the newcomer shows, the device knows of the deactivation too.
  await tick((await plant.addPerson('technician')).name);
  await button(page, 'Assign').click();
  await expect(text(page, 'is deactivated and cannot be assigned.')).toBeVisible();
  await tick('Sample Technician 1');
  await button(page, 'Assign').click();
  await expect(heading(page)).toContainText('Assigned');
});
