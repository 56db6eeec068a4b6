import {
  type Asset,
  assetSearch,
  canTakeWork,
  CATEGORIES,
  DAY_MS,
  DEFAULT_SETTINGS,
  isActive,
  isOverdue,
  maySee,
  type UserRecord,
  ORDER_COMPARISONS,
  ORDER_SORTS,
  orderMatcher,
  orderQuery,
  type OrderRow,
  orderRowSchema,
  PRIORITIES,
  STATUSES,
} from '@mmt/domain';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {readOrg} from '@/db/orgContext';
import {overviewOf} from '@/features/orderLists/overview';
import {perDatabase, sharedBed} from '../support/bed';
import {busyPlant} from '../support/busyPlant';
import {dice} from '../../../testing/dice';

const ROUNDS = 150;

const bed = sharedBed();
let plant: Awaited<ReturnType<typeof busyPlant>>;
let orders: OrderRow[];
let members: UserRecord[];

const takeWork = (techniciansTakeWork: boolean) =>
  plant.manager.patch(`/orgs/${plant.organization.id}`, {techniciansTakeWork});

beforeAll(async () => {
  await (await createPlant(bed)).raise({title: 'Oil leak elsewhere'});
  plant = await busyPlant(bed, 11, 80);
  await plant.manager.patch(`/users/${plant.technicians[2]!.id}`, {role: 'requester'});
  await plant.manager.patch(`/assets/${plant.otherPress.id}`, {name: 'Stamper', tag: 'ST-9'});
  await takeWork(true);
  for (const {id} of (await plant.manager.all('/workorders?status=on_hold')).slice(0, 5)) {
    await plant.manager.post(`/workorders/${id}/handover`, {note: 'End of shift'});
  }
  orders = await plant.manager.all('/workorders');
  members = await plant.manager.all('/users');
});
beforeEach(() => bed.setTime(plant.end));

test.each([true, false])(
  "every mix of user, filter, search, sort and page size agrees with a device's own filter, where technicians take work: %s",
  async techniciansTakeWork => {
    const settings = {...DEFAULT_SETTINGS, techniciansTakeWork};
    await takeWork(techniciansTakeWork);
    expect(orders).toHaveLength(80);
    const {below, chance, pick} = dice(
      perDatabase({sqlite: 5, postgres: 7}) + Number(techniciansTakeWork),
    );
    const searches = [
      ...plant.words,
      'oi',
      'OL',
      'strasse',
      'oil leak',
      'p3-001',
      'press',
      'stamp',
      'st 9',
      'hall b',
      'press 3',
      '1',
      '#42',
      '"',
      'oil*',
      'NOT oil',
      'eak',
      '漏',
      'οδος',
      'c',
    ];
    const bound = () => pick([pick(orders).createdAt, pick(orders).createdAt.slice(0, 10)]);
    const options: Record<string, () => string> = {
      status: () => [pick(STATUSES), pick(STATUSES), pick(STATUSES)].join(),
      priority: () => [pick(PRIORITIES), pick(PRIORITIES)].join(),
      assetId: () => pick(plant.assets).id,
      assigneeId: () => pick(plant.technicians).id,
      requesterId: () => pick(plant.people).id,
      from: bound,
      to: bound,
      dueFrom: bound,
      dueTo: bound,
      location: () => pick(['hall  b', 'HallB', 'Hall A', 'Hall', '']),
      category: () => [pick(CATEGORIES), pick(CATEGORIES)].join(),
      source: () => pick(['request', 'preventive']),
      calls: () => pick(['true', 'false']),
      offered: () => pick(['true', 'false']),
      waitedLong: () => pick(['true', 'false']),
      overdue: () => pick(['true', 'false']),
      stranded: () => pick(['true', 'false']),
    };
    const setting = {
      now: plant.end,
      timeZone: 'Europe/Berlin',
      namesMachine: assetSearch.namesAmong((await plant.manager.all('/assets')) as Asset[]),
      canTakeWork: (id: string) => canTakeWork(members.find(member => member.id === id)!),
    };
    let withHits = 0;
    for (let round = 0; round < ROUNDS; round++) {
      const person = chance(40) ? plant.manager : pick(plant.people);
      const chosen = Object.entries(options)
        .filter(() => chance(9))
        .map(([name, make]) => [name, make()]);
      const params = {
        ...Object.fromEntries(chosen),
        ...(chance(35) && {q: pick(searches)}),
        sort: pick(ORDER_SORTS),
        limit: String(3 + below(20)),
      };
      const path = `/workorders?${new URLSearchParams(params)}`;
      const {data: filter} = orderQuery.safeParse(params);
      if (!filter) {
        const {fields} = (await person.send('GET', path)).body;
        expect(fields.to ?? fields.dueTo).toBe('The range ends before it starts.');
        continue;
      }
      const actor = {...members.find(member => member.id === person.id)!, settings};
      const expected = orders
        .filter(order => maySee(order, actor))
        .filter(orderMatcher(filter, setting))
        .sort(ORDER_COMPARISONS[filter.sort]);
      expect(
        (await person.all(path)).map(order => order.number),
        `${actor.role} ${path}`,
      ).toEqual(expected.map(order => order.number));
      withHits += Number(expected.length > 0);
    }
    expect(withHits).toBeGreaterThan(0.4 * ROUNDS);
  },
);

test('a requester sees only their own orders, newest first', async () => {
  const own = orders.filter(order => order.requesterId === plant.requester.id);
  expect(own.length).toBeGreaterThan(1);
  expect((await plant.requester.all('/workorders')).map(({id}) => id)).toEqual(
    own.map(({id}) => id),
  );
  expect(orders.map(order => order.number)).toEqual(orders.map((_, index) => 80 - index));
});

test('a page has 50 rows, and full=true gives the orders as their own route does', async () => {
  const {items} = await plant.manager.get('/workorders');
  expect(items).toEqual(orders.slice(0, 50).map(order => orderRowSchema.parse(order)));
  const whole = (await plant.manager.get('/workorders?full=true&limit=10')).items;
  expect(whole).toEqual(
    await Promise.all(
      orders.slice(0, 10).map(order => plant.manager.get(`/workorders/${order.id}`)),
    ),
  );
});

test('the overview counts what its lists hold', async () => {
  const count = async (query: string) => (await plant.manager.all(`/workorders?${query}`)).length;
  const overview = await plant.manager.get('/overview');
  for (const status of STATUSES) {
    expect(overview.byStatus[status]).toBe(await count(`status=${status}`));
  }
  for (const {id} of plant.technicians) {
    expect(overview.load[id]).toBe(
      await count(`assigneeId=${id}&status=open,assigned,in_progress,on_hold`),
    );
  }
  expect(overview.overdue).toBe(orders.filter(order => isOverdue(order, plant.end)).length);
  const ahead = orders.filter(
    order => isActive(order.status) && order.dueAt && !isOverdue(order, plant.end),
  );
  expect(overview.nextDueAt).toBe(ahead.sort(ORDER_COMPARISONS.due)[0]?.dueAt ?? null);
  expect(overview.stranded).toBe(await count('stranded=true'));
});

test('the overview counts an order as overdue from the moment after it is due', async () => {
  const {dueAt} = orders.find(order => isActive(order.status) && order.dueAt)!;
  const midnight = Date.parse(dueAt!.slice(0, 10)) + DAY_MS;
  for (const time of [Date.parse(dueAt!), Date.parse(dueAt!) + 1, midnight - 1, midnight]) {
    bed.setTime(new Date(time).toISOString());
    const facts = {
      orgId: plant.organization.id,
      slot: 0,
      timeZone: 'Europe/Berlin',
      settings: DEFAULT_SETTINGS,
    };
    const {overdue} = await readOrg(bed.engine, facts, own => overviewOf(own, bed.now()));
    expect(overdue).toBe(orders.filter(order => isOverdue(order, bed.now())).length);
  }
});

test('a search finds every word that begins with it, however many there are', async () => {
  const other = await createPlant(bed);
  await other.raise({title: 'Valvd and valvf'});
  for (let count = 1; count <= 12; count++) {
    await other.raise({title: `Valve${'é漏'.repeat(count - 1)} sticks`});
    expect(await other.manager.all('/workorders?q=valve+stick')).toHaveLength(count);
  }
});

test('search follows an edit, and takes the longest word that a description can hold', async () => {
  const other = await createPlant(bed);
  const order = await other.raise({title: 'Grinding noise', description: '漏'.repeat(2000)});
  await other.requester.patch(`/workorders/${order.id}`, {title: 'Humming'});
  const hits = async (q: string) =>
    (await other.manager.all(`/workorders?${new URLSearchParams({q})}`)).length;
  expect([await hits('grind'), await hits('HUM'), await hits('漏'.repeat(200))]).toEqual([0, 1, 1]);
});

test.each([
  'cursor=nonsense',
  'limit=201',
  'limit=0',
  'status=done',
  'from=2027-02-30',
  'dueTo=soon',
  'category=wood',
  'source=mail',
])('%s is refused at its field', async query => {
  const answer = await plant.manager.send('GET', `/workorders?${query}`);
  expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, [query.split('=')[0]]]);
});
