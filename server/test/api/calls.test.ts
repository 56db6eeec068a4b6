import {HOUR_MS, MINUTE_MS, type Order, type UserNotification} from '@mmt/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {createPlant, type TestPerson, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
let relief: TestPerson;
beforeEach(async () => {
  plant = await createPlant(bed, {settings: {techniciansTakeWork: true}});
  relief = await plant.addPerson('technician');
});

const inbox = (person: TestPerson) => person.all<UserNotification>('/notifications');

/** The kinds that each of the plant's people gets for a step. Those who get none are left out. */
async function toldBy(step: () => Promise<unknown>): Promise<Record<string, string>> {
  const {manager, technician, requester} = plant;
  const people = Object.entries({manager, technician, relief, requester});
  await Promise.all(people.map(([, person]) => person.post('/notifications/read')));
  bed.pass(1);
  await step();
  const told: Record<string, string> = {};
  for (const [name, person] of people) {
    const kinds = (await inbox(person)).filter(({read}) => !read).map(({kind}) => kind);
    Object.assign(told, kinds.length > 0 && {[name]: kinds.join()});
  }
  return told;
}

const breakdown = () => plant.raise({machineDown: true});
const act =
  (by: TestPerson, {id}: Order, verb: string, body = {}) =>
  () =>
    by.post(`/workorders/${id}/${verb}`, body);

describe('a call', () => {
  test('goes to those on shift, to all technicians if no one is, and to none while they take no work', async () => {
    const everyone = {manager: 'machine_down', technician: 'machine_down', relief: 'machine_down'};
    expect(await toldBy(breakdown)).toEqual(everyone);
    expect((await relief.patch('/me', {onShift: true})).user.onShift).toBe(true);
    expect(await toldBy(breakdown)).toEqual({manager: 'machine_down', relief: 'machine_down'});
    expect(await toldBy(() => plant.raise())).toEqual({manager: 'new_request'});

    bed.pass(12 * HOUR_MS);
    expect(await toldBy(breakdown)).toEqual(everyone);
    await plant.manager.patch(`/users/${plant.technician.id}`, {onShift: true});
    expect(await toldBy(breakdown)).toEqual({manager: 'machine_down', technician: 'machine_down'});

    await plant.configure({techniciansTakeWork: false});
    expect(await toldBy(breakdown)).toEqual({manager: 'machine_down'});
    expect(await inbox(relief)).toEqual([]);
    expect((await relief.send('PATCH', '/me', {onShift: true})).status).toBe(403);
  });

  test('names the machine and its place, and asks for an answer until there is one', async () => {
    const order = await breakdown();
    const asset = {name: 'Press 3', tag: 'P3-001', location: 'Hall A'};
    expect(await inbox(relief)).toMatchObject([{asset, machineDown: true, call: true}]);
    await plant.advance(order, 'assigned');
    expect(await inbox(relief)).toEqual([]);
    expect((await inbox(plant.technician))[0]).toMatchObject({kind: 'assigned', call: true});
    await act(plant.technician, order, 'answer')();
    expect(await inbox(plant.manager)).toMatchObject([{machineDown: true, call: false}]);
  });

  test('gives a person one notification, of the best kind that they have not muted', async () => {
    const critical = {
      to: 'assigned',
      priority: 'critical',
      assigneeIds: [plant.technician.id, relief.id],
    };
    await relief.patch('/me', {mutedNotices: ['assigned']});
    expect(await toldBy(act(plant.manager, await plant.raise(), 'status', critical))).toEqual({
      technician: 'assigned',
      relief: 'critical',
    });
  });

  test('starts again with a handover, which reaches the next shift before it has clocked in', async () => {
    const note = {note: 'Guard is off, bearing is on the bench'};
    await plant.technician.patch('/me', {onShift: true});
    const stopped = await plant.orderIn('in_progress', {machineDown: true});
    expect(await toldBy(act(plant.technician, stopped, 'handover', note))).toEqual({
      manager: 'machine_down',
      relief: 'machine_down',
    });
    const held = await plant.orderIn('on_hold');
    expect(await toldBy(act(plant.technician, held, 'handover', note))).toEqual({
      manager: 'handover',
      relief: 'handover',
      requester: 'comment',
    });
    expect((await inbox(relief)).map(({text}) => text)).toEqual([note.note, note.note]);
  });
});

describe('other news', () => {
  test('a requester hears of a cancel, with its reason', async () => {
    const cancel = {to: 'cancelled', note: 'It works as designed'};
    const order = await plant.raise();
    expect(await toldBy(act(plant.manager, order, 'status', cancel))).toEqual({
      requester: 'cancelled',
    });
    expect(await inbox(plant.requester)).toMatchObject([{text: cancel.note}]);
  });

  test('managers hear when a reopen stops a machine, and of a comment that has no assignee', async () => {
    const resolved = await plant.orderIn('resolved', {machineDown: true});
    const reopen = {to: 'in_progress', note: 'It stopped again'};
    expect(await toldBy(act(plant.requester, resolved, 'status', reopen))).toEqual({
      manager: 'machine_down',
      technician: 'reopened',
    });
    const ask = (order: Order) =>
      toldBy(act(plant.requester, order, 'comments', {text: 'Anyone?'}));
    expect(await ask(await plant.raise())).toEqual({manager: 'comment'});
    expect(await ask(resolved)).toEqual({technician: 'comment'});
  });

  test.each([{active: false}, {role: 'requester'}])(
    'managers hear in the place of an assignee who is now %j',
    async change => {
      const order = await plant.orderIn('resolved');
      await plant.manager.patch(`/users/${plant.technician.id}`, change);
      await act(plant.requester, order, 'status', {to: 'in_progress', note: 'It still leaks'})();
      await act(plant.requester, order, 'comments', {text: 'Anyone?'})();
      const kinds = (await inbox(plant.manager)).map(({kind}) => kind);
      expect(kinds).toEqual(['comment', 'reopened', 'new_request']);
    },
  );

  test('a second assignee hears of the Resolve', async () => {
    const order = await plant.orderIn('in_progress');
    await plant.manager.patch(`/workorders/${order.id}`, {
      assigneeIds: [plant.technician.id, relief.id],
    });
    expect(await toldBy(() => plant.advance(order, 'resolved'))).toEqual({
      relief: 'resolved',
      requester: 'resolved',
    });
  });

  test.each(['resolved', 'cancelled'] as const)(
    "a duplicate's requester hears on their own order that the other was %s, and nothing more",
    async kind => {
      const original = await plant.raise(
        {title: 'Secret title'},
        await plant.addPerson('requester'),
      );
      const own = await plant.raise();
      await act(plant.manager, own, 'duplicate', {ofId: original.id})();
      expect((await toldBy(() => plant.advance(original, kind))).requester).toBe(kind);
      const heard = await inbox(plant.requester);
      expect(heard[0]).toMatchObject({
        workOrderId: own.id,
        text: null,
        byUserId: null,
        awaitsClose: false,
      });
      expect(heard.map(({joined}) => joined)).toEqual([false, true]);
      expect(JSON.stringify(heard)).not.toMatch(new RegExp(`Secret|Replaced|${original.id}`));
    },
  );

  test("an order's unread notifications are found behind any number of newer ones", async () => {
    const {id} = await plant.raise();
    await Promise.all([plant.raise(), plant.raise()]);
    const page = await plant.manager.get(`/notifications?limit=1&unreadOf=${id}`);
    expect(page).toMatchObject({items: [{workOrderId: id}], nextCursor: null, unread: 3});
  });
});

describe('reminders', () => {
  /** Lets minutes pass with the server running, and gives those in which the manager was reminded. */
  async function remindedIn(minutes: number): Promise<number[]> {
    const start = Date.parse(bed.now());
    for (let minute = 0; minute < minutes; minute++) {
      bed.pass(MINUTE_MS);
      await Promise.all([bed.sendReminders(), bed.sendReminders()]);
    }
    return (await inbox(plant.manager))
      .filter(({kind}) => kind === 'reminder')
      .map(({at}) => (Date.parse(at) - start) / MINUTE_MS)
      .filter(minute => minute > 0)
      .reverse();
  }
  // Far enough ahead that the other tests' calls are past their reminders.
  beforeEach(() => bed.pass(100 * HOUR_MS));

  test('come six times from the arrival of the call, also once it is assigned', async () => {
    const occurredAt = new Date(Date.parse(bed.now()) - 33 * MINUTE_MS).toISOString();
    await plant.orderIn('assigned', {machineDown: true, occurredAt});
    expect(await remindedIn(75)).toEqual([10, 20, 30, 40, 50, 60]);
    expect(await inbox(plant.technician)).toHaveLength(8);
    expect(await inbox(plant.requester)).toEqual([]);
  });

  test('end with the answer, and start afresh with the next call', async () => {
    await plant.configure({remindAfterMinutes: 1});
    const order = await breakdown();
    expect(await remindedIn(2)).toEqual([1, 2]);
    await act(plant.technician, order, 'take')();
    expect(await remindedIn(2)).toEqual([]);
    await plant.manager.patch(`/workorders/${order.id}`, {assigneeIds: [relief.id]});
    expect(await remindedIn(8)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('are not made up after an outage, and can be switched off', async () => {
    await breakdown();
    bed.pass(34 * MINUTE_MS);
    expect(await remindedIn(7)).toEqual([6]);
    await plant.configure({remindAfterMinutes: 0});
    expect(await remindedIn(12)).toEqual([]);
  });
});
