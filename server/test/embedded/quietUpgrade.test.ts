import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {MINUTE_MS} from '@mmt/domain';
import Sqlite from 'better-sqlite3';
import {extract} from 'tar';
import {expect, onTestFinished, test} from 'vitest';
import {eventually, repositoryRoot, signInAs} from '../../../testing/harness';
import {TestMailServer} from '../../../testing/mailServer';
import release from '../releases/1.0.0.json';
import {scratchFolder, serveForTest} from '../support/command';

/** The data of 1.0.0, with open breakdowns that are each a whole number of minutes old. */
function oldPlantWith(breakdowns: number): string {
  const cwd = scratchFolder();
  extract({file: join(repositoryRoot(), 'server/test/releases/1.0.0.tar.gz'), cwd, sync: true});
  const db = new Sqlite(join(cwd, 'maintenance.sqlite'));
  const model = db.prepare("select * from orders where source = 'request'").get() as object;
  const insert = db.prepare(`insert into orders values (@${Object.keys(model).join(', @')})`);
  const open = {status: 'open', priority: 'critical', machineDown: 1, assigneeIds: '[]'};
  db.transaction(() => {
    for (let age = 0; age < breakdowns; age++) {
      const createdAt = new Date(Date.now() - age * MINUTE_MS).toISOString();
      insert.run({
        ...model,
        ...open,
        id: randomUUID(),
        number: 100 + age,
        createdAt,
        startedAt: null,
      });
    }
    db.exec(`update users set "mutedNotices" = '["resolved"]'`);
  })();
  db.close();
  return cwd;
}

test('upgrading a plant with 500 open breakdowns sends no mail, and keeps muted kinds unmailed', async () => {
  const mail = await new TestMailServer().start();
  onTestFinished(() => mail.stop());
  const {url} = await serveForTest({dataDir: oldPlantWith(500), env: mail.env});
  const manager = await signInAs({url, codeFor: mail.codeFor}, release.people.manager);
  const technician = await signInAs({url, codeFor: mail.codeFor}, release.people.technician);
  const [{id: assetId}] = await manager.all('/assets');
  await technician.post('/workorders', {
    assetId,
    title: 'New',
    category: 'other',
    machineDown: true,
  });
  await eventually('the new call', () => mail.received.length);
  expect(mail.received).toMatchObject([{subject: expect.stringMatching(/ - New$/)}]);
  expect((await manager.get('/me')).user.mailedNotices).not.toContain('resolved');
});
