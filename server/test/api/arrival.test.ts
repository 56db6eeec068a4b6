import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

test('the scan that takes a handed-over job is never stamped before the take', async () => {
  const plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
  const relief = await plant.addPerson('technician');
  const path = `/workorders/${(await plant.orderIn('in_progress')).id}`;
  await plant.technician.post(`${path}/handover`, {note: 'The motor is on the bench.'});
  bed.pass(1000);
  const occurredAt = bed.now();
  bed.pass(30);
  const {answeredAt} = await relief.post(`${path}/take`);
  const verified = await relief.post(`${path}/verify`, {
    tag: 'P3-001',
    method: 'scanned',
    occurredAt,
  });
  expect(verified.assetVerifiedAt).toBe(answeredAt);
});
