// A plant with a real mail server, in which no manager has the app open.
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {eventually, type RunningServer, startServer} from '../testing/harness';
import {TestMailServer} from '../testing/mailServer';
import {expectNoViolation} from './support/accessibility';
import {test as base, DESKTOP, expect} from './support/fixtures';
import {button, field, part, text} from './support/screen';
import {chooseMachine, heading, signInByCode} from './support/steps';

const mail = new TestMailServer();

const test = base.extend({
  server: [
    async ({}, provide) => {
      await mail.start();
      const server = await startServer({env: {...mail.env, NEW_ORGANIZATIONS: 'open'}});
      await provide({...server, codeFor: mail.codeFor});
      await server.stop();
      await mail.stop();
    },
    {scope: 'worker'},
  ],
});

// One worker, and so one such server, for both tests.
test.describe.configure({mode: 'default'});

/** Spares the test ten minutes of waiting. */
function ageCalls({dataDir}: RunningServer) {
  const db = new Sqlite(join(dataDir, 'maintenance.sqlite'));
  const calledAt = new Date(Date.now() - 600_000).toISOString();
  db.prepare('update orders set "calledAt" = ? where "calledAt" is not null').run(calledAt);
  db.close();
}

test('a night with no manager: reported, reminded, taken, verified, handed over, taken, resolved, confirmed', async ({
  server,
  plant,
  visit,
}) => {
  await plant.configure({techniciansTakeWork: true, phone: '2200'});
  const relief = await plant.addPerson('technician');
  const night = await visit(plant.technician);
  await button(night, 'Start shift').click();
  await expect(text(night, /^Calls come to you until/)).toBeVisible();

  const operator = await visit(plant.requester);
  const receipt = part(operator, 'receipt');
  await button(operator, 'New request').click();
  await chooseMachine(operator, 'Press 3');
  await field(operator, 'Title').fill('Stopped, smell of burning');
  await operator.getByRole('switch', {name: 'Machine is down'}).click();
  await button(operator, 'Submit request').click();
  await expect(receipt).toContainText(/Sent. No one has seen it yet.*2200/);

  const alert = night.getByRole('region', {name: 'Calls'});
  await expect(alert).toContainText('Machine down: Press 3 (P3-001), Hall A');
  await expectNoViolation(night, 'a call on Home');
  await button(alert, 'Dismiss call').click();
  await expect(alert).toBeHidden();
  ageCalls(server);
  await expect(alert).toContainText('Still not answered');

  await button(night, 'Take this job').click();
  await expect(receipt).toContainText('Sample Technician 1 is on the way');
  await expect(alert).toBeHidden();
  await night.goto('scan');
  await night.getByRole('textbox').fill('P3-001');
  await night.keyboard.press('Enter');
  await button(night, 'Verify and start').click();
  await expect(receipt).toContainText('Sample Technician 1 is at the machine');
  expect(mail.to(relief)).toEqual([]);

  await button(night, 'Hand over').click();
  await field(night, 'What should the next person know?').fill('The new motor is on the bench.');
  await button(night, 'Hand it over').click();
  await expect(receipt).toContainText('Handed over. No one has taken it yet');

  const call = await eventually('the mail', () => mail.to(relief)[0]?.text);
  expect(call).toContain('> The new motor is on the bench.');
  const morning = await visit(null, /^http\S+/m.exec(call)?.[0]);
  await signInByCode(morning, server, relief.email);
  await button(morning, 'Take this job').click();
  await expect(receipt).toContainText('Sample Technician 2 is on the way');
  await button(morning, 'Resume').click();
  await expect(receipt).toContainText('Sample Technician 2 is at the machine');
  await button(morning, 'Resolve').click();
  await field(morning, 'Resolution note').fill('Fitted the new motor.');
  await field(morning, 'Minutes worked').fill('45');
  await button(morning, 'Resolve').click();

  await button(operator, 'Yes, close').click();
  await button(operator, 'Close order').click();
  await expect(heading(morning)).toContainText('Closed');
  await expect.poll(async () => (await plant.requester.get('/notifications')).unread).toBe(0);
  expect(mail.to(plant.manager)[0]?.subject).toBe(
    'Machine down - Press 3 (P3-001), Hall A - Stopped, smell of burning',
  );
});

test('a manager sees whether mail works, on Home too once it fails', async ({plant, visit}) => {
  const page = await visit(plant.manager, 'settings', DESKTOP);
  await page.getByRole('radio', {name: 'By mail'}).click();
  await page.getByRole('switch', {name: 'Any request is raised'}).click();
  await expect
    .poll(async () => (await plant.manager.get('/me')).user.mailedNotices)
    .toContain('new_request');

  mail.mode = 'refuse';
  await button(page, 'Send a test').click();
  await expect(text(page.getByRole('main'), /550 Mailbox busy/)).toBeVisible();
  await expectNoViolation(page, 'failing mail');
  await button(page, 'Home').click();
  await button(page, /^Nothing reaches a closed app/).click();
  mail.mode = 'accept';
  await button(page, 'Send a test').click();
  await expect(text(page, /^Working$/)).toBeVisible();
  await button(page, 'Home').click();
  await expect(button(page, /^Nothing reaches a closed app/)).toBeHidden();
});
