import {freshEmail} from '../testing/harness';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {
  addPart,
  expectTotals,
  heading,
  logTime,
  raiseRequest,
  signInByCode,
  synced,
} from './support/steps';

test('three people in three browsers take a request from raised to closed, and it survives kill -9', async ({
  server,
  visit,
}) => {
  const arrive = async (email: string, name: string, options = {}) => {
    const page = await visit(null, '/', options);
    await signInByCode(page, server, email);
    await field(page, 'Your name').fill(name);
    await button(page, 'Continue').click();
    return page;
  };
  const emails = {requester: freshEmail(), technician: freshEmail()};
  const managerEmail = freshEmail();

  const manager = await arrive(managerEmail, 'Sample Manager', DESKTOP);
  await field(manager, 'Organization name').fill('Sample Plant');
  await field(manager, 'Currency').fill('xyz');
  await button(manager, 'Create organization').click();
  await expect(manager.getByRole('alert')).toContainText('Unknown currency');
  await field(manager, 'Currency').fill(' eur');
  await button(manager, 'Create organization').click();

  await button(manager, /^Add your first machine/).click();
  await field(manager, 'Name').fill('Press 3');
  await field(manager, 'Tag').fill('P3-001');
  await button(manager, 'Save asset').click();
  await expect(button(manager, 'Print tag')).toBeVisible();
  await button(manager, 'Home').click();
  for (const [role, email] of Object.entries(emails)) {
    await button(manager, /^Invite your team/).click();
    await field(manager, 'E-mail').fill(email);
    await field(manager, 'Role').selectOption(role);
    if (role === 'technician') {
      await field(manager, 'Hourly rate').fill('40');
    }
    await button(manager, 'Send invite').click();
  }
  await expect(button(manager, /^Invite your team/)).toBeVisible();

  const requester = await arrive(emails.requester, 'Sample Operator');
  const technician = await arrive(emails.technician, 'Sample Technician');
  await raiseRequest(requester, 'Oil leak at the ram');
  const receipt = part(requester, 'receipt');
  await expect(receipt).toContainText('Sent. No one has seen it yet');

  await text(part(manager, 'order-card'), 'Oil leak at the ram').click();
  await expect(receipt).toContainText('Seen by Sample Manager');
  await button(manager, 'Assign').click();
  await manager.getByRole('checkbox', {name: 'Sample Technician'}).click();
  await button(manager, 'Assign').click();

  await part(technician, 'order-card').click();
  await expect(receipt).toContainText('It is assigned, but no one is on the way yet.');
  await button(technician, 'On my way').click();
  await expect(receipt).toContainText('Sample Technician is on the way');
  await button(technician, 'Start').click();
  await button(technician, 'Skip and start').click();
  await expect(receipt).toContainText('Sample Technician is at the machine');
  await logTime(technician, '90');
  await addPart(technician, 'Rod seal', '2', '12.50');
  await button(technician, 'Resolve').click();
  await field(technician, 'Resolution note').fill('Replaced the rod seal.');
  await button(technician, 'Resolve').click();

  await button(requester, 'Yes, close').click();
  await expect(sheet(requester)).toContainText('Not verified');
  await button(requester, 'Close order').click();
  await expect(heading(manager)).toContainText('Closed');
  await synced(requester);
  await expectTotals(requester, {'Time worked': '1 h 30 m'});
  await expect(part(requester, 'timeline')).toContainText('added 2 × Rod seal.');
  await expect(requester.getByRole('main')).not.toContainText(/€|an hour|Labour/);

  await server.kill();
  await server.restart();
  const afresh = await visit(null, requester.url());
  await signInByCode(afresh, server, managerEmail);
  await expectTotals(afresh, {Labour: '€60.00', Parts: '€25.00', Total: '€85.00'});
  await expect(text(afresh, 'Sample Operator closed it.')).toBeVisible();
});
