import {CATEGORIES, HOUR_MS, PRIORITIES, STATUSES} from '@mmt/domain';
import {createPlant} from '../../../testing/harness';
import type {Bed} from './bed';
import {dice} from '../../../testing/dice';

const WORDS = [
  'Oil',
  'oily',
  'leak',
  'Öl',
  'Straße',
  'pump',
  'PUMPE',
  'belt-7',
  '50%',
  '漏油',
  'ΟΔΟΣ',
  'a_b',
  '℃',
];

/** A plant in Berlin with seeded orders of every kind from January to April 2027. */
export async function busyPlant(bed: Bed, seed: number, count: number) {
  const {below, chance, pick} = dice(seed);
  bed.setTime('2027-01-20T22:30:00Z');
  const plant = await createPlant(bed, {timeZone: 'Europe/Berlin'});
  const {manager} = plant;
  const technicians = [
    plant.technician,
    await plant.addPerson('technician', {hourlyRate: 37.77}),
    await plant.addPerson('technician'),
  ];
  const people = [manager, plant.requester, await plant.addPerson('requester'), ...technicians];
  const assets = [plant.press, plant.otherPress];
  for (const name of ['Lathe', 'Mill', 'Saw', 'Oven', 'Crane']) {
    assets.push(await manager.post('/assets', {name, tag: `${name}/1`, location: 'Hall B'}));
  }

  for (let made = 0; made < count; made++) {
    bed.pass(below(Math.round((2 * 80 * 24) / count)) * HOUR_MS);
    await Promise.all(people.map(person => person.get('/me')));
    const assetId = pick(assets).id;
    const title = `${pick(WORDS)} and ${pick(WORDS)}`;
    const due = new Date(Date.parse(bed.now()) + (below(6) - 2) * 48 * HOUR_MS).toISOString();
    const plan =
      chance(25) &&
      (await manager.post('/plans', {
        assetId,
        title,
        checklist: [],
        priority: 'low',
        intervalDays: 365,
        nextDueAt: due,
      }));
    const order = plan
      ? await manager.post(`/plans/${plan.id}/generate`)
      : await plant.raise(
          {
            assetId,
            title,
            description: chance(50) ? pick(WORDS) : null,
            category: pick(CATEGORIES),
            machineDown: chance(20),
          },
          pick(people),
        );
    const path = `/workorders/${order.id}`;
    const status = pick([...STATUSES, 'closed' as const]);
    const technician = pick(technicians);
    await manager.patch(path, {priority: pick(PRIORITIES)});
    if (status !== 'open' && status !== 'cancelled') {
      await manager.post(`${path}/status`, {
        to: 'assigned',
        assigneeIds: [technician.id, pick(technicians).id],
        dueAt: chance(50) ? due : null,
      });
      if (status !== 'assigned') {
        await plant.advance(order, 'in_progress', technician);
        await technician.post(`${path}/logs`, {minutes: 1 + below(720)});
        await technician.post(`${path}/parts`, {
          name: 'Seal',
          quantity: (1 + below(999)) / 100,
          unitCost: below(1e6) / 1e4,
        });
        bed.pass(below(120) * 60_000);
      }
    }
    await plant.advance(order, status, technician);
  }
  return {...plant, people, technicians, assets, words: WORDS, end: bed.now()};
}
