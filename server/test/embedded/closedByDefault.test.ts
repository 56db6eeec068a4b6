import {expect, onTestFinished, test} from 'vitest';
import {freshEmail, signInAs} from '../../../testing/harness';
import {TestMailServer} from '../../../testing/mailServer';
import {serveForTest} from '../support/command';

test('with mail set up, only the first organization can be founded', async () => {
  const mail = await new TestMailServer().start();
  onTestFinished(() => mail.stop());
  const {url} = await serveForTest({env: mail.env});
  const arrive = () => signInAs({url, codeFor: mail.codeFor}, freshEmail());
  const statuses = [];
  for (const person of [await arrive(), await arrive()]) {
    const {status} = await person.send('POST', '/orgs', {name: 'Sample Plant', currency: 'EUR'});
    statuses.push(status);
  }
  expect(statuses).toEqual([201, 403]);
});
