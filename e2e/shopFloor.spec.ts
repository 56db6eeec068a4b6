import {expectNoViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {button, field, part, sheet} from './support/screen';
import {settled, type Stop, walk} from './support/tour';

test('axe finds no violation on a technician’s screens with every switch on', async ({
  plant,
  visit,
}) => {
  const {manager, technician, press, otherPress} = plant;
  for (let count = 0; count < 4; count++) {
    await plant.orderIn('closed');
  }
  const plan = await manager.post('/plans', {
    assetId: press.id,
    title: 'Monthly service',
    checklist: ['Change the filter'],
    intervalDays: 30,
    nextDueAt: '2100-01-01T00:00:00Z',
    priority: 'low',
    technicianId: technician.id,
  });
  const service = await plant.advance(
    await manager.post(`/plans/${plan.id}/generate`),
    'in_progress',
  );
  const assigned = await plant.orderIn('assigned');
  await plant.configure({techniciansTakeWork: true, requireScan: true, requireChecklist: true});
  await manager.patch(`/assets/${press.id}`, {notes: 'Manual: https://example.com/press.pdf'});
  await manager.post(`/assets/${press.id}/warning`, {text: 'Guards are off'});
  await plant.raise({machineDown: true});

  const stops: Stop[] = [
    ['technician', `request?assetId=${press.id}`],
    ['technician', `orders/${assigned.id}`, 'Start'],
    ['technician', `orders/${service.id}`, 'Hand over', 'Skip Change the filter'],
    ['technician', `assets/${otherPress.id}`, 'Set a warning'],
    ['technician', `assets/${press.id}`, 'Clear the warning', 'Past warnings', 'See all: fixes'],
  ];
  const page = await visit(technician);
  await walk(stops, {technician: page}, expectNoViolation);

  await page.goto('scan');
  await field(page, 'Tag').fill(press.tag);
  await button(page, 'Find').click();
  await button(part(page, 'scanned-job'), 'Take this job and start').click();
  await expect(sheet(page)).toContainText('Why was the tag typed?');
  await settled(page);
  await expectNoViolation(page, 'the reason for a typed tag');
});
