import {randomUUID} from 'node:crypto';
import {actionsFor, isFinal, mayEditEntry, mayEditRequest, photoRoom} from '@mmt/domain';
import {afterAll, expect, test} from 'vitest';
import {dice} from '../../../testing/dice';
import {createPlant, startServer} from '../../../testing/harness';
import {statusChange} from '@/data/statusChange';
import {keepPhotos} from './support/changes';
import {startFaultyLink} from './support/faultyLink';
import {SimulatedDevice} from './support/simulatedDevice';

const CHANGES = 1000;
const FAULTS = ['dropRequest', 'dropReply', 'cutReply', 'portal', 429, 503];

const server = await startServer();
afterAll(() => server.stop());

/** Something that the device's person may do, carrying a mark that is found nowhere else. */
function randomChange(device, plant, technicians, {pick, chance}) {
  const me = device.state.profile.current.user;
  const mark = `mark ${randomUUID()}`;
  const id = randomUUID();
  const order = pick(device.orders.filter(each => each.whole && !isFinal(each.status)));
  if (!order || chance(8)) {
    const photoIds = keepPhotos(device, pick([0, 0, 1, 2]));
    return [
      id,
      {
        type: 'raise',
        body: {
          id,
          assetId: plant.press.id,
          title: mark,
          category: 'other',
          machineDown: chance(30),
          photoIds,
        },
      },
    ];
  }
  const status = action => () =>
    statusChange(order, action, {
      note: mark,
      assigneeIds: technicians.map(person => person.id),
      photoIds: keepPhotos(
        device,
        action === 'resolve' ? Math.min(1, photoRoom(order, 'after')) : 0,
      ),
    });
  const options = [
    () => ({type: 'comment', body: {id, text: mark}}),
    ...actionsFor(order, me)
      .filter(
        action =>
          (action !== 'resolve' || order.logs.length > 0) && (action !== 'cancel' || chance(20)),
      )
      .flatMap(action => [status(action), status(action)]),
    ...(mayEditRequest(order, me) ? [() => ({type: 'edit', body: {title: mark}})] : []),
    ...(mayEditEntry(order, me)
      ? [
          () => ({type: 'addLog', body: {id, minutes: 5, note: mark}}),
          () => ({type: 'addPart', body: {id, name: mark, quantity: 1, unitCost: 2}}),
        ]
      : []),
  ];
  return [order.id, pick(options)()];
}

/** Who the server says did this change, once for each time that it took effect. */
function authorsOf({type, body}, order) {
  const where = (list, fits, author) => (order?.[list] ?? []).filter(fits).map(row => row[author]);
  return {
    raise: () => (order ? [order.requesterId] : []),
    status: () => where('events', event => event.note === body.note, 'byUserId'),
    comment: () => where('activity', ({detail}) => detail.text === body.text, 'byUserId'),
    edit: () => where('activity', ({detail}) => detail.to === body.title, 'byUserId'),
    addLog: () => where('logs', log => log.note === body.note, 'technicianId'),
    addPart: () => where('parts', part => part.nameSnapshot === body.name, 'addedById'),
    photo: () =>
      where(
        'attachments',
        photo => photo.id === body.id && photo.uploadState === 'uploaded',
        'addedById',
      ),
  }[type]();
}

test(
  `each of ${CHANGES} changes under faults is applied once, as its author, or is in "Not sent"`,
  {timeout: 300_000},
  async () => {
    const plant = await createPlant(server);
    const technicians = [plant.technician, await plant.addPerson('technician')];
    const people = [plant.manager, plant.requester, ...technicians];
    const [choices, weather] = [dice(20270301), dice(7)];
    const phones = await Promise.all(
      people.map(async person => {
        const link = await startFaultyLink(server.url);
        const device = await new SimulatedDevice(link.url, server.url).start(person);
        await device.caughtUp();
        const phone = {link, device, owner: person, outOfRange: false};
        link.choose = () =>
          phone.outOfRange
            ? 'dropRequest'
            : weather.chance(1)
              ? 401
              : weather.chance(15)
                ? weather.pick(FAULTS)
                : undefined;
        return phone;
      }),
    );

    const made = new Map();
    const counts = {restarts: 0, handovers: 0};
    for (let step = 0; made.size < CHANGES && step < 20 * CHANGES; step++) {
      const phone = choices.pick(phones);
      const {device} = phone;
      if (choices.chance(phone.outOfRange ? 15 : 4)) {
        phone.outOfRange = !phone.outOfRange;
      }
      if (choices.chance(2)) {
        counts.handovers += 1;
        await device.start(device.person === phone.owner ? choices.pick(people) : phone.owner);
      } else if (device.signedOut || choices.chance(3)) {
        counts.restarts += 1;
        await device.start(device.person);
      }
      if (device.state.profile.current && device.state.assets.complete) {
        const submitted = device.session.queue.submit(
          ...randomChange(device, plant, technicians, choices),
        );
        device.entries.forEach(
          entry => made.has(entry.id) || made.set(entry.id, {...entry, author: device.person.id}),
        );
        await submitted;
      }
      await new Promise(resolve => setTimeout(resolve, 8));
    }

    const notSent = new Set();
    for (const {link, device} of phones) {
      link.choose = () => undefined;
      for (const person of people) {
        await device.start(person);
        device.entries
          .filter(entry => entry.state === 'failed')
          .forEach(entry => device.session.queue.retry(entry));
        await device.drained();
        for (const entry of device.entries) {
          expect(made.get(entry.id).author).toBe(person.id);
          expect(entry.reason ?? entry.blockedBy).toBeTruthy();
          notSent.add(entry.id);
        }
      }
      await device.kill();
      link.close();
    }

    const orders = await plant.manager.all('/workorders?full=true&limit=200');
    for (const {id, orderId, change, author} of made.values()) {
      const order = orders.find(each => each.id === orderId);
      expect({change, authors: authorsOf(change, order)}).toEqual({
        change,
        authors: notSent.has(id) ? [] : [author],
      });
    }
    expect(orders.map(order => order.number)).toEqual(
      orders.map((_, index) => orders.length - index),
    );

    // The run must really have been through all of it.
    expect(made.size).toBeGreaterThanOrEqual(CHANGES);
    expect(new Set([...made.values()].map(({change}) => change.type)).size).toBe(7);
    expect(new Set(phones.flatMap(({link}) => [...link.seen.keys()]))).toEqual(
      new Set([...FAULTS, 401]),
    );
    expect(Math.min(counts.restarts, counts.handovers, notSent.size)).toBeGreaterThan(0);
    expect(notSent.size).toBeLessThan(made.size / 2);
  },
);
