import {beforeEach, expect, test} from 'vitest';
import {createPlant, type TestPerson, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
let rival: TestPerson;
beforeEach(async () => {
  plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
  rival = await plant.addPerson('technician');
});

test('whoever loses the race for a job is told who has it, and nothing else', async () => {
  const path = `/workorders/${(await plant.raise({}, plant.manager)).id}`;
  await plant.technician.post(`${path}/take`);
  expect(await rival.send('POST', `${path}/take`)).toMatchObject({
    status: 409,
    body: {reason: 'Already taken by Sample Technician 1.'},
  });
  const others = [
    await rival.send('GET', path),
    await rival.send('POST', `${path}/answer`),
    await plant.requester.send('POST', `${path}/take`),
  ];
  expect(others.map(({status}) => status)).toEqual([404, 404, 404]);
});

test('a breakdown that its sender takes calls no one, and managers only hear of it', async () => {
  const {technician, manager} = plant;
  expect(await plant.raise({machineDown: true, take: true}, technician)).toMatchObject({
    assigneeIds: [technician.id],
    calledAt: null,
    events: [{to: 'open'}, {to: 'assigned'}],
  });
  expect(await manager.all('/notifications')).toMatchObject([{kind: 'machine_down', call: false}]);
  expect((await manager.get(`/assets/${plant.press.id}`)).status).toBe('down');
});

test('it is a call after all if its sender may no longer take work', async () => {
  await plant.configure({techniciansTakeWork: false});
  expect(await plant.raise({machineDown: true, take: true}, plant.technician)).toMatchObject({
    status: 'open',
    calledAt: expect.any(String),
  });
});
