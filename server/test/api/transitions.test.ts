import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {createPlant, type TestPerson, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const STATUSES = [
  'open',
  'assigned',
  'in_progress',
  'on_hold',
  'resolved',
  'closed',
  'cancelled',
] as const;

/** Spelled out from the rules, so that it shares no fault with the table under test. */
const ALLOWED: Record<string, [action: string, ...who: string[]]> = {
  'open assigned': ['assign', 'manager', 'assigned manager'],
  'open cancelled': ['cancel', 'manager', 'assigned manager', 'requester'],
  'assigned in_progress': ['start', 'assignee', 'assigned manager'],
  'assigned cancelled': ['cancel', 'manager', 'assigned manager', 'requester'],
  'in_progress on_hold': ['hold', 'assignee', 'manager', 'assigned manager'],
  'on_hold in_progress': ['resume', 'assignee', 'manager', 'assigned manager'],
  'in_progress resolved': ['resolve', 'assignee', 'manager', 'assigned manager'],
  'resolved in_progress': ['reopen', 'assignee', 'manager', 'assigned manager', 'requester'],
  'resolved closed': ['close', 'manager', 'assigned manager', 'requester'],
};
const INVOLVED = ['manager', 'assigned manager', 'requester', 'assignee'];
const OUTSIDERS = ['other technician', 'other requester', 'manager elsewhere'];

const bed = sharedBed();
let plant: TestPlant;
let people: Record<string, TestPerson>;

beforeAll(async () => {
  plant = await createPlant(bed);
  people = {
    manager: plant.manager,
    'assigned manager': await plant.addPerson('manager'),
    requester: plant.requester,
    assignee: plant.technician,
    'other technician': await plant.addPerson('technician'),
    'other requester': await plant.addPerson('requester'),
    'manager elsewhere': (await createPlant(bed)).manager,
  };
});

/** An order for which every requirement is met, so that only the state and the person decide. */
async function readyOrder(status: (typeof STATUSES)[number]) {
  const {id} = await plant.raise();
  const assigneeIds = [plant.technician.id, people['assigned manager']!.id];
  await plant.manager.patch(`/workorders/${id}`, {assigneeIds});
  if (status !== 'open') {
    await plant.manager.post(`/workorders/${id}/status`, {to: 'assigned'});
  }
  await plant.advance({id}, status);
  if (status === 'in_progress') {
    await plant.technician.post(`/workorders/${id}/logs`, {minutes: 5});
  }
  return plant.manager.get(`/workorders/${id}`);
}

describe.each(STATUSES)('from %s', from => {
  let untouched;
  beforeAll(async () => {
    untouched = await readyOrder(from);
  });

  test.each(STATUSES)('to %s, by each kind of person', async to => {
    const [action, ...who] = ALLOWED[`${from} ${to}`] ?? [];
    const body = {to, note: 'A note that is long enough.'};
    const path = `/workorders/${untouched.id}`;

    for (const kind of [...INVOLVED, ...OUTSIDERS]) {
      const person = people[kind]!;
      const queued = {...body, action, reopens: 0, occurredAt: '2150-01-01T00:00:00Z'};
      expect((await person.send('PATCH', path, {status: to})).status, kind).toBe(400);
      for (const [sent, headers] of [
        [body, {}],
        [queued, {'idempotency-key': randomUUID()}],
      ] as const) {
        if (who.includes(kind)) {
          const before = await readyOrder(from);
          const after = await person.post(`/workorders/${before.id}/status`, sent, headers);
          expect(after.status, kind).toBe(to);
          expect(after.events).toEqual([
            ...before.events,
            expect.objectContaining({from, to, byUserId: person.id}),
          ]);
        } else {
          expect(await person.send('POST', `${path}/status`, sent, headers), kind).toMatchObject(
            OUTSIDERS.includes(kind)
              ? {status: 404}
              : {
                  status: 409,
                  body: {message: 'Action not allowed in this state.', reason: expect.any(String)},
                },
          );
        }
      }
    }
    expect(await plant.manager.get(path)).toEqual(untouched);
  });
});
