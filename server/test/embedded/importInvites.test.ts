import {expect, onTestFinished, test} from 'vitest';
import {createPlant, eventually, freshEmail, startServer} from '../../../testing/harness';
import {TestMailServer} from '../../../testing/mailServer';
import {applyImport, importFile, previewImport} from '../../../testing/spreadsheets';

test("an import's invite is mailed on Apply, and once", async () => {
  const mail = await new TestMailServer().start();
  const server = await startServer({env: mail.env});
  onTestFinished(() => server.stop().then(() => mail.stop()));
  const {manager} = await createPlant({url: server.url, codeFor: mail.codeFor});
  const countTo = (email: string) => mail.received.filter(({rcpt}) => rcpt.includes(email)).length;
  async function outboxSent() {
    const email = freshEmail();
    await manager.post('/invites', {email, role: 'requester'});
    await eventually('a later invite', () => countTo(email));
  }

  const email = freshEmail();
  const preview = await previewImport(manager, 'users', `E-mail\n${email}`);
  await outboxSent();
  expect(countTo(email)).toBe(0);

  await applyImport(manager, preview);
  await eventually('the invite', () => countTo(email));
  await importFile(manager, 'users', `E-mail\n${email}`);
  await outboxSent();
  expect(countTo(email)).toBe(1);
});
