import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {dice} from '../../../testing/dice';
import {createPlant, startServer} from '../../../testing/harness';
import {startFaultyLink} from './support/faultyLink';
import {randomChange} from './support/randomChanges';
import {SimulatedDevice} from './support/simulatedDevice';
import {steppedNetwork} from './support/steppedNetwork';

const SEED = Number(process.env.SEED ?? 20270301);
const CHANGES = 1000;
const NEVER_ARRIVES = ['dropRequest', 'portal', 401, 429, 503];
const FAULTS = ['dropRequest', 'dropReply', 'cutReply', 'portal', 429, 503];

const server = await startServer();
afterAll(() => server.stop());

/** Five people work on the same orders from phones that lose calls, range, power and their user. */
async function run(seed: number, count: number) {
  const plant = await createPlant(server);
  const [first, second] = [plant.technician, await plant.addPerson('technician')];
  const people = [plant.manager, await plant.addPerson('manager'), plant.requester, first, second];
  const both = [first.id, second.id];
  const setting = {assetId: plant.press.id, crews: [both, both, [first.id], [second.id]]};
  const [choices, weather] = [dice(seed), dice(seed + 1)];
  const links = await Promise.all(people.map(() => startFaultyLink(server.url)));
  const network = steppedNetwork(server.url);
  const phones = people.map((owner, index) => {
    const device = new SimulatedDevice(links[index].url);
    device.overrides = {openSocket: network.openSocket, firstRetryMs: 1000};
    return {owner, device, link: links[index], outOfRange: false};
  });

  // By idempotency key, each in the order in which it first happened.
  const [made, arrived, accepted, notSent] = [new Map(), new Set(), new Set(), new Map()];
  let calm = true;
  network.around = async (call, send) => {
    const {link, outOfRange} = phones.find(phone => phone.link.url === call.baseURL);
    const bad = weather.chance(1) ? 401 : weather.chance(15) ? weather.pick(FAULTS) : undefined;
    const fault = calm ? undefined : outOfRange ? 'dropRequest' : bad;
    const key = call.headers['Idempotency-Key'];
    link.choose = () => fault;
    if (key && !NEVER_ARRIVES.includes(fault)) {
      arrived.add(key);
    }
    const reply = await send();
    if (key && !fault && reply.status < 300) {
      accepted.add(key);
    }
    return reply;
  };

  const counts = {restarts: 0, handovers: 0};
  const copies = [];
  try {
    for (const {device, owner} of phones) {
      await device.start(owner);
      await network.pass(1000);
    }
    calm = false;
    for (let serial = 1; made.size < count && serial < 9 * count; serial++) {
      const phone = choices.pick(phones);
      const {device} = phone;
      if (choices.chance(phone.outOfRange ? 15 : 6)) {
        phone.outOfRange = !phone.outOfRange;
      }
      if (choices.chance(device.person === phone.owner ? 1 : 10)) {
        counts.handovers += 1;
        await device.start(device.person === phone.owner ? choices.pick(people) : phone.owner);
      } else if (device.signedOut || choices.chance(3)) {
        counts.restarts += 1;
        await device.start(device.person);
      }
      const {profile, assets, users} = device.state;
      if (profile.current && assets.complete && users.complete) {
        const {orderId, change, seen} = randomChange(device, {...setting, serial}, choices);
        await device.session.queue.submit(orderId, change);
        for (const entry of device.entries.filter(({id}) => !made.has(id))) {
          made.set(entry.id, {...entry, author: device.person.id, seen});
        }
      }
      await network.pass(300, choices.below(30));
    }

    calm = true;
    for (const {device} of phones) {
      for (const person of people.filter(({id}) => device.disks.has(id))) {
        await device.start(person);
        device.entries
          .filter(entry => entry.state === 'failed')
          .forEach(device.session.queue.retry);
        await network.pass(1000);
        device.entries.forEach(entry => notSent.set(entry.id, {...entry, keeper: person.id}));
      }
    }
    for (const {device, owner} of phones) {
      await device.start(owner);
      await network.pass(1000);
      copies.push([device.orders, await owner.all('/workorders?full=true&limit=200')]);
      await device.kill();
    }
    await network.pass(0);
  } finally {
    network.close();
    links.forEach(link => link.close());
  }
  const orders = new Map(copies[0][1].map(order => [order.id, order]));
  const faults = new Set(links.flatMap(link => [...link.seen.keys()]));
  return {made, arrived, accepted, notSent, orders, copies, counts, faults};
}

/** Who the server says did this change, once for each time that it took effect. */
function authorsOf({type, body}, order) {
  const where = (list, fits, author) => (order?.[list] ?? []).filter(fits).map(row => row[author]);
  const sameId = row => row.id === body.id;
  return {
    raise: () => (order ? [order.requesterId] : []),
    status: () => where('events', event => event.note === body.note, 'byUserId'),
    comment: () => where('activity', ({detail}) => detail.text === body.text, 'byUserId'),
    edit: () => body.title && where('activity', ({detail}) => detail.to === body.title, 'byUserId'),
    addLog: () => where('logs', sameId, 'technicianId'),
    addPart: () => where('parts', part => part.nameSnapshot === body.name, 'addedById'),
    photo: () =>
      where('attachments', photo => sameId(photo) && photo.uploadState === 'uploaded', 'addedById'),
  }[type]?.();
}

const FIELDS = [
  'title',
  'description',
  'priority',
  'assigneeIds',
  'minutes',
  'note',
  'quantity',
  'unitCost',
];

/** The fields that a change sets, each by the id of its order, log or part and its name. */
function writesOf({orderId, change: {type, entryId, body}}) {
  const target = entryId ?? (type.startsWith('add') ? body.id : orderId);
  const names = FIELDS.filter(name => name in body && (type !== 'status' || name !== 'note'));
  return names.map(name => [`${target} ${name}`, body[name]]);
}

describe(`${CHANGES} changes under faults, with the seed ${SEED}`, () => {
  let made, arrived, accepted, notSent, orders, copies, counts, faults;
  beforeAll(async () => {
    ({made, arrived, accepted, notSent, orders, copies, counts, faults} = await run(SEED, CHANGES));
  }, 300_000);

  test('each is applied once, as its author, or is under "Not sent"', () => {
    const keptFields = new Map([...notSent.values()].flatMap(writesOf));
    for (const entry of made.values()) {
      const {id, orderId, change, author} = entry;
      const expected = accepted.has(id) ? [author] : [];
      expect({change, authors: authorsOf(change, orders.get(orderId)) ?? expected}).toEqual({
        change,
        authors: expected,
      });
      // A refused correction lives on in the entry that it corrects.
      const folded =
        change.type.startsWith('edit') && writesOf(entry).every(([field]) => keptFields.has(field));
      expect(
        accepted.has(id) ? !notSent.has(id) : notSent.has(id) || folded,
        JSON.stringify(change),
      ).toBe(true);
    }
    for (const {id, keeper, state, reason, blockedBy} of notSent.values()) {
      expect([keeper, state]).toEqual([made.get(id).author, 'refused']);
      expect(reason ?? notSent.get(blockedBy)?.reason).toBeTruthy();
    }
  });

  test('no hold is lifted by someone who had not seen it', () => {
    const resumes = [...made.values()].filter(({change}) => change.body.action === 'resume');
    const lifts = resumes.filter(({id}) => accepted.has(id));
    for (const {orderId, change, seen} of lifts) {
      const {events} = orders.get(orderId);
      const lifted = events[events.findIndex(event => event.note === change.body.note) - 1];
      expect(lifted).toMatchObject({to: 'on_hold', note: seen.holdNote});
    }
    const stopped = resumes.filter(({id}) => notSent.get(id)?.reason?.includes('Put on hold by'));
    expect(Math.min(lifts.length, stopped.length)).toBeGreaterThan(0);
  });

  test('no field is undone by someone who left it untouched', () => {
    const applied = [...arrived].filter(id => accepted.has(id)).map(id => made.get(id));
    const records = [...orders.values()].flatMap(order => [
      order,
      ...order.logs,
      ...order.parts.map(used => ({...used, unitCost: used.unitCostSnapshot})),
    ]);
    const stored = records.flatMap(record =>
      FIELDS.map(name => [`${record.id} ${name}`, record[name]]),
    );
    expect(Object.fromEntries(stored)).toMatchObject(Object.fromEntries(applied.flatMap(writesOf)));
  });

  test('in the end each device shows what the server has', () => {
    for (const [shown, stored] of copies) {
      const needed = stored.filter(order => !order.closedAt && order.status !== 'cancelled');
      expect(shown.map(({id}) => id)).toEqual(expect.arrayContaining(needed.map(({id}) => id)));
      for (const order of shown) {
        expect(order).toEqual({
          ...stored.find(({id}) => id === order.id),
          pending: false,
          whole: true,
        });
      }
    }
  });

  test('the run has really been through all of it', () => {
    expect(made.size).toBeGreaterThanOrEqual(CHANGES);
    expect(new Set([...made.values()].map(({change}) => change.type)).size).toBe(9);
    expect(faults).toEqual(new Set([...FAULTS, 401]));
    expect(Math.min(counts.restarts, counts.handovers, notSent.size)).toBeGreaterThan(0);
    expect(accepted.size).toBeGreaterThan(made.size / 2);
  });
});

test('a seed gives the same run again', {timeout: 120_000}, async () => {
  const story = ({made, arrived, accepted}) => {
    const ids = [...made.keys()];
    return [...arrived].map(id => [ids.indexOf(id), made.get(id).change.type, accepted.has(id)]);
  };
  expect(story(await run(SEED, 50))).toEqual(story(await run(SEED, 50)));
});
