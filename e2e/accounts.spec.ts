import {callerOf, freshEmail, signInAs} from '../testing/harness';
import {DESKTOP, expect, test} from './support/fixtures';
import {button, field, part, text} from './support/screen';
import {goOffline, goOnline, heading, raiseRequest, signInByCode, synced} from './support/steps';

test('signed out, a link to an order opens it after sign-in', async ({server, plant, visit}) => {
  const {id} = await plant.raise();
  const page = await visit(null, `orders/${id}`);
  await field(page, 'E-mail').fill(` ${plant.requester.email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  const code = await server.codeFor(plant.requester.email);
  await expect(text(page, 'Enter your code')).toBeVisible();
  await page.reload();
  await field(page, 'Sign-in code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText(/not right/);
  await expect(field(page, 'Sign-in code')).toHaveValue('');
  await field(page, 'Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page)).toContainText('Oil leak');
  await button(page, 'Back').click();
  await expect(text(page, 'My requests')).toBeVisible();
});

test('a call that gets no answer shows a spinner, times out after 15 s and offers Retry', async ({
  visit,
}) => {
  const page = await visit(null);
  await page.route('**/auth/code', () => undefined, {times: 1});
  await field(page, 'E-mail').fill(freshEmail());
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('took too long', {timeout: 40_000});
  await button(page, 'Retry').click();
  await expect(text(page, 'Enter your code')).toBeVisible();
});

test('a 401 returns to Sign in, and the next person sees nothing of the last one’s queue', async ({
  server,
  plant,
  visit,
}) => {
  const page = await visit(plant.requester);
  await goOffline(page);
  await raiseRequest(page, 'Made before the 401');
  await button(page, 'Back').click();
  await plant.requester.post('/auth/signout');
  await goOnline(page);
  await expect(text(page, /Your sign-in has ended/)).toBeVisible();

  const colleague = await plant.addPerson('requester');
  await signInByCode(page, server, colleague.email);
  await expect(text(page, 'No requests yet – scan a machine to report an issue.')).toBeVisible();
  expect((await plant.manager.get('/workorders')).items).toEqual([]);
  await button(page, 'Your profile').click();
  await button(page, 'Sign out').click();

  await signInByCode(page, server, plant.requester.email);
  await expect(part(page, 'order-card')).toContainText('#1');
  await synced(page);
  expect((await plant.manager.get('/workorders')).items).toMatchObject([
    {requesterId: plant.requester.id},
  ]);
});

test('a role change and a deactivation reach an open app at once', async ({plant, visit}) => {
  const page = await visit(plant.technician, '', DESKTOP);
  await expect(text(page, 'My jobs')).toBeVisible();
  await plant.manager.patch(`/users/${plant.technician.id}`, {role: 'manager'});
  await expect(button(page, 'Analytics')).toBeVisible();
  await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
  await expect(text(page, /deactivated/)).toBeVisible();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('with invites from two plants, the person chooses', async ({server, plant, visit}) => {
  const email = freshEmail();
  const founder = await signInAs(server, freshEmail(), 'Sample Founder');
  await founder.post('/orgs', {name: 'Second Sample Plant', currency: 'USD'});
  await founder.post('/invites', {email, role: 'technician'});
  await plant.manager.post('/invites', {email, role: 'requester'});

  const page = await visit(null);
  await signInByCode(page, server, email);
  await field(page, 'Your name').fill('Sample Newcomer');
  await button(page, 'Continue').click();
  await expect(button(page, /^Join /)).toHaveCount(2);
  await button(page, /^Join Second Sample Plant/).click();
  await expect(page.getByRole('heading', {level: 1})).toHaveText('Second Sample Plant');
  await expect(text(page, 'My jobs')).toBeVisible();
});

test('a worker at their tenth code founds a plant by mistake, and moves when invited', async ({
  server,
  plant,
  visit,
}) => {
  const email = freshEmail();
  let code = '';
  for (let count = 0; count < 10; count++) {
    await plant.manager.post('/auth/code', {email});
    code = await server.codeFor(email);
  }
  const page = await visit(null);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(text(page, 'No new code was sent')).toBeVisible();
  const verified = page.waitForResponse('**/auth/verify');
  await field(page, 'Sign-in code').fill(code);
  const worker = callerOf(server, await (await verified).json());
  await field(page, 'Your name').fill('Sample Worker');
  await button(page, 'Continue').click();

  await page.route('**/orgs', route => route.fetch().then(() => route.abort()), {times: 1});
  await field(page, 'Organization name').fill('Mistake');
  await field(page, 'Currency').fill('EUR');
  await button(page, 'Create organization').click();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', {level: 1})).toHaveText('Mistake');

  const saw = await worker.post('/assets', {name: 'Saw', tag: 'S1'});
  await plant.raise({assetId: saw.id}, worker);
  await plant.manager.post('/invites', {email, role: 'requester'});
  await button(page, 'Move there').click();
  await button(page, 'Move').click();
  await expect(page.getByRole('heading', {level: 1})).toHaveText('Sample Plant');
  await page.reload();
  await raiseRequest(page, 'First at the real plant');
  await expect.poll(() => plant.manager.all('/workorders')).toHaveLength(1);
});
