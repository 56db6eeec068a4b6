import {expectNoViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {pictureFile} from './support/pictures';
import {button, field, part, sheet, text} from './support/screen';
import {addFromGallery, chooseMachine, heading, synced} from './support/steps';

test('a request is moved, joined to another and followed there, and a decline gives its reason', async ({
  plant,
  visit,
}) => {
  const original = await plant.raise({title: 'Capper jams'});
  const tablet = await visit(await plant.addTablet(), `request?assetId=${plant.otherPress.id}`);
  await field(tablet, 'Title').fill('Caps everywhere');
  await addFromGallery(tablet, await pictureFile('red'));
  await expect(text(tablet, 'Photos (1 of 5)')).toBeVisible();
  await button(tablet, 'Submit request').click();
  await expect(field(tablet, 'Who is reporting?')).toBeFocused();
  await field(tablet, 'Who is reporting?').fill('Sample Operator');
  await expectNoViolation(tablet, 'A tablet’s request');
  await button(tablet, 'Submit request').click();

  await button(tablet, 'Edit').click();
  await chooseMachine(tablet, 'Press 3');
  await tablet.getByRole('switch', {name: 'Machine is down'}).click();
  await button(tablet, 'Save changes').click();
  await expect(heading(tablet)).toContainText('OpenHighMachine down');
  await field(tablet, 'Comment').fill('It is the left head.');
  await tablet.getByRole('checkbox', {name: 'Sample Operator'}).click();
  await button(tablet, 'Send comment').click();
  await expect(part(tablet, 'timeline')).toContainText('Sample Operator commented.');
  await button(tablet, 'Cancel this request').click();
  await expect(sheet(tablet)).toContainText('Press 3 (P3-001) will show as Running');
  await button(tablet, 'Keep it').click();
  await synced(tablet);

  const manager = await visit(plant.manager, tablet.url());
  await button(manager, 'Mark as duplicate of #1').click();
  await button(sheet(manager), /duplicate/i).click();
  await expect(part(tablet, 'receipt')).toContainText('Joined to another report');
  await plant.advance(original, 'in_progress');
  await expect(part(tablet, 'receipt')).toContainText('It is being worked on');
  await expect(tablet.getByText('Capper jams')).toHaveCount(0);

  const technician = await visit(plant.technician, `orders/${original.id}`);
  await expect(text(technician, '#2 Caps everywhere')).toBeVisible();
  await expect(technician.getByRole('img', {name: 'photo 1 of #2'})).toHaveCount(1);
  await expectNoViolation(technician, 'A job with a duplicate');

  const {id} = await plant.raise({title: 'Paint it blue'});
  await manager.goto(`orders/${id}`);
  await button(manager, 'Cancel order').click();
  await field(manager, 'Reason').fill('Not this year.');
  await button(sheet(manager), 'Decline').click();
  const requester = await visit(plant.requester, `orders/${id}`);
  await expect(requester.getByRole('main')).toContainText(
    /Cancelled by Sample Manager, .{5}Not this year\./,
  );
});

test('a requester cannot call a machine running during the work, mends photos, and loses no comment', async ({
  plant,
  visit,
}) => {
  const order = await plant.orderIn('in_progress', {machineDown: true});
  const page = await visit(plant.requester, `orders/${order.id}/edit`);
  await expect(page.getByRole('switch', {name: 'Machine is down'})).toBeDisabled();
  await expect(button(page, /^Machine:/)).toHaveCount(0);
  await button(page, 'Back').click();

  await plant.advance(order, 'resolved');
  await expect(text(page, 'Is it fixed?')).toBeVisible();
  await button(page, 'Add photo').click();
  await addFromGallery(page, [await pictureFile('red'), await pictureFile('blue')]);
  await expect(button(page, 'View photo 2')).toBeVisible();
  await synced(page);
  // The two were sent side by side, so either may have come first.
  const [, second] = (await plant.manager.get(`/workorders/${order.id}`)).attachments;
  await button(page, 'View photo 1').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Yes, remove it').click();

  const technician = await visit(plant.technician, `orders/${order.id}`);
  await field(technician, 'Comment').fill('Watch the left seal');
  await field(page, 'Comment').fill('Thank you, it is dry.');
  await button(page, 'Yes, close').click();
  await button(page, 'Send it').click();
  await button(page, 'Close order').click();
  await expect
    .poll(() => plant.manager.get(`/workorders/${order.id}`))
    .toMatchObject({status: 'closed', attachments: [{id: second.id}]});
  await expect(part(technician, 'timeline')).toContainText('Thank you, it is dry.');
  await button(technician, 'Review').click();
  await expect(part(technician, 'queued-change')).toContainText(
    /Watch the left seal.*Send to a manager/,
  );

  await page.getByRole('link', {name: 'Follow up'}).click();
  await expect(text(page, 'Follows up #1 Oil leak')).toBeVisible();
  await field(page, 'Title').fill('It drips again');
  await button(page, 'Submit request').click();
  await expect(button(page, 'Follows up #1 Oil leak')).toBeVisible();
  await expect
    .poll(async () => (await plant.manager.get('/workorders')).items[0])
    .toMatchObject({followsId: order.id, assetId: plant.press.id});
});

test('a required scan and checklist lead to what is missing, and Close shows what was skipped', async ({
  plant,
  visit,
}) => {
  await plant.configure({requireScan: true, requireChecklist: true});
  const plan = await plant.manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Safety check',
    checklist: ['Test the light curtain', 'Check the guard'],
    intervalDays: 30,
    nextDueAt: '2099-01-01T00:00:00Z',
    technicianId: plant.technician.id,
    priority: 'medium',
  });
  const {id} = await plant.manager.post(`/plans/${plan.id}/generate`);
  const page = await visit(plant.technician, `orders/${id}`);
  await expect(part(page, 'timeline')).toContainText('A preventive plan assigned it');
  await expect(page.getByRole('main')).not.toContainText('Sample Manager');
  await button(page, 'Start').click();
  await expect(button(page, 'Scan the tag')).toBeVisible();
  await expect(button(page, 'Skip and start')).toHaveCount(0);
  await button(sheet(page), 'Back').click();
  await plant.technician.post(`/workorders/${id}/verify`, {
    tag: 'P3-001',
    method: 'typed',
    reason: 'Label missing',
  });
  await expect(text(page, /^Tag typed by Sample Technician 1, .*: Label missing/)).toBeVisible();
  await button(page, 'Start').click();

  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('All is in order.');
  await field(page, 'Minutes worked').fill('15');
  await button(page, 'Resolve').click();
  await expect(page.getByRole('alert')).toContainText('Tick each item of the checklist');
  await expectNoViolation(page, 'Resolve with a checklist');
  await page.getByRole('checkbox', {name: 'Test the light curtain'}).click();
  await button(page, 'Skip Check the guard').click();
  await button(page, 'No access').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Resolve').click();
  await expect(heading(page)).toContainText('Resolved');

  const manager = await visit(plant.manager, `orders/${id}`);
  await expect(text(manager, 'Skipped: No access')).toBeVisible();
  await button(manager, 'Close').click();
  await expect(sheet(manager)).toContainText('Tag typed1 of 2 ticked');
});
