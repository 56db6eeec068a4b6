import {expect, inject, onTestFinished, test} from 'vitest';
import {ApiCaller, createPlant, eventually, startServer} from '../../../testing/harness';
import {csvOf, download, importEnd, previewImport, workbookOf} from '../../../testing/spreadsheets';
import {databaseEnv} from '../support/bed';

const ROWS = 2000;

/** Rows with nothing to tell them apart but their count. */
const HISTORY = [
  ['Asset', 'Title', 'Date', 'Cost'],
  ...Array.from({length: ROWS}, (_, n) => ['P3-001', `Job ${n % 7}`, '2025-01-01', 1]),
];

async function expectWhole(manager: ApiCaller, preview: {id: string}) {
  expect(await importEnd(manager, preview)).toMatchObject({
    state: 'done',
    counts: {create: ROWS, same: 0},
    progress: {done: ROWS},
  });
  expect(String(await download(manager, '/exports/orders')).match(/,Job \d,/g)).toHaveLength(ROWS);
  expect((await manager.get('/analytics?from=2025-01-01&to=2025-01-01')).totalCost).toBe(ROWS);
}

test("a workbook's import shows its progress, and comes to the same end after a crash", async () => {
  const server = await startServer({env: await databaseEnv()});
  onTestFinished(() => server.stop());
  const {manager} = await createPlant(server);
  const preview = await previewImport(manager, 'orders', await workbookOf({History: HISTORY}));
  await manager.post(`/imports/${preview.id}/apply`);
  const done = await eventually(
    'some progress',
    async () => (await manager.get(`/imports/${preview.id}`)).progress.done,
  );
  await server.kill();
  expect(done).toBeLessThan(ROWS);

  await server.restart();
  expect((await manager.send('POST', `/imports/${preview.id}/apply`)).status).toBe(202);
  await expectWhole(manager, preview);
});

test.runIf(inject('postgresUrl'))('two processes apply each row once', async () => {
  const env = await databaseEnv();
  const [one, other] = [await startServer({env}), await startServer({env})];
  onTestFinished(() => Promise.all([one.stop(), other.stop()]));
  const {manager} = await createPlant(one);
  const callers = [manager, new ApiCaller(other.url, manager.token)];
  const preview = await previewImport(manager, 'orders', csvOf(HISTORY));
  await Promise.all(callers.map(by => by.post(`/imports/${preview.id}/apply`)));
  await expectWhole(callers[1], preview);
});
