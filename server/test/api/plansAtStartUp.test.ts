import {expect, test} from 'vitest';
import {createPlant, eventually} from '../../../testing/harness';
import {databaseEnv} from '../support/bed';
import {serveForTest} from '../support/command';

test('with 3,000 plans due, the server answers and can be stopped while it raises them', async () => {
  const server = await serveForTest({env: await databaseEnv()});
  const plant = await createPlant(server);
  const assetIds = [];
  for (let count = 0; count < 60; count++) {
    assetIds.push((await plant.manager.post('/assets', {name: 'Pump', tag: `U-${count}`})).id);
  }
  for (let count = 0; count < 50; count++) {
    await plant.manager.post('/plans/batch', {
      assetIds,
      title: `Check ${count}`,
      checklist: [],
      priority: 'low',
      intervalMonths: 1,
      nextDueAt: new Date().toISOString(),
    });
  }

  await server.restart();
  const {number} = await plant.raise();
  const raised = async () => (await plant.manager.get('/overview')).byStatus.open;
  await eventually('more of them', async () => (await raised()) > number);
  await server.restart();
  expect(await raised()).toBeLessThan(3000);
  expect(server.output().stderr).not.toContain('could not be generated');
});
