import {type Analytics, DAY_MS, HOUR_MS, MINUTE_MS} from '@mmt/domain';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {allOrgs, orgContext} from '@/db/orgContext';
import {analytics as upgrade} from '@/migrations/schema3/analytics';
import {sharedBed} from '../support/bed';
import {countByMinute} from '../support/countByMinute';
import {centsOf, type Machine, randomHistory} from '../support/randomHistory';

const bed = sharedBed();

type History = Awaited<ReturnType<typeof randomHistory>>;

const sum = (numbers: number[]) => numbers.reduce((all, one) => all + one, 0);
const placeOf = ({location}: {location: string}) => location.toLowerCase().replace(/\s+/g, ' ');

async function expectRightFigures(plant: History, timeZone: string, from: string, to: string) {
  const filters: [string, Machine[]][] = [
    ['', plant.machines],
    [`&assetId=${plant.press.id}`, plant.machines.slice(0, 1)],
    ['&location=HALL+B', plant.machines.filter(machine => placeOf(machine) === 'hall b')],
  ];
  for (const [filter, machines] of filters) {
    const query = `from=${from}&to=${to}${filter}`;
    const report = await plant.manager.get<Analytics>(`/analytics?${query}`);
    const counted = countByMinute(machines, plant.diaries(), {
      from,
      to,
      timeZone,
      now: Date.parse(bed.now()),
    });
    expect(report, query).toMatchObject(counted.figures);
    for (const [field, counts] of [
      ['status', report.byStatus],
      ['priority', report.byPriority],
    ] as const) {
      expect(Object.values(counts)).toEqual(
        Object.keys(counts).map(value => counted.raisedWith(field, value)),
      );
    }
    expect(report, query).toMatchObject({
      monthly: report.monthly.map(({month}) => ({cost: counted.costIn(month)})),
      downtimeByMonth: report.monthly.map(({month}) => ({month, ...counted.downIn(month)})),
      downtimeByLocation: report.downtimeByLocation.map(row =>
        counted.lostBy(machine => placeOf(machine) === placeOf(row)),
      ),
      backlog: report.backlog.map(({minDays, maxDays}) => ({
        count: counted.ages.filter(age => age >= minDays && age <= (maxDays ?? age)).length,
      })),
    });
    for (const {id} of machines) {
      const own = <Row extends {assetId: string}>(rows: Row[]) =>
        rows.find(row => row.assetId === id);
      expect({
        cost: 0,
        orderCount: 0,
        minutes: 0,
        stops: 0,
        ...own(report.byAsset),
        ...own(report.downtimeByAsset),
      }).toMatchObject({
        cost: counted.costOn(id),
        orderCount: counted.raisedWith('assetId', id),
        ...counted.lostBy(machine => machine.id === id),
      });
    }
    for (const worst of [report.downtimeByAsset, report.downtimeByLocation]) {
      const minutes = worst.map(row => row.minutes);
      expect([minutes, sum(minutes)]).toEqual([
        minutes.toSorted((a, b) => b - a),
        report.downtime.minutes,
      ]);
    }

    const rowsOf = (figure: string) =>
      plant.manager.all(`/analytics/orders?${query}&figure=${figure}&limit=9`);
    const stops = await plant.manager.all(`/analytics/stops?${query}&limit=9`);
    expect({
      stops: stops.length,
      minutes: sum(stops.map(stop => stop.minutes)),
      cents: sum((await rowsOf('cost')).map(row => Math.round(row.value * 100))),
      resolved: (await rowsOf('resolution')).length,
      answered: (await rowsOf('answer')).length,
      due: (await rowsOf('preventive')).length,
      late: (await rowsOf('late')).length,
    }).toEqual({
      stops: counted.stopCount,
      minutes: report.downtime.minutes,
      cents: Math.round(report.totalCost * 100),
      resolved: report.byStatus.resolved + report.byStatus.closed,
      answered: report.answeredCalls,
      due: report.preventiveDue,
      late: report.preventiveLate,
    });
  }
}

/** Forgets what was kept along the way, and derives it from the orders as an upgrade does. */
const deriveAfresh = (orgId: string) =>
  bed.engine.write(async db => {
    const org = orgContext(
      db,
      (await allOrgs(db)).find(facts => facts.orgId === orgId)!,
    );
    for (const table of ['periodTallies', 'assetTallies', 'costEntries', 'stops'] as const) {
      await org.db.deleteFrom(table).execute();
    }
    await upgrade.fill?.(org, db);
  });

test.each([
  {
    seed: 7,
    first: '2027-10-28',
    clocks: '2027-10-31',
    next: '2027-11-01',
    zone: 'America/New_York',
  },
  {seed: 3, first: '2028-03-23', clocks: '2028-03-26', next: '2028-04-01', zone: 'Asia/Kathmandu'},
])(
  'every figure of random history $seed equals a count minute by minute, in Berlin and then in $zone',
  {timeout: 120_000},
  async ({seed, first, clocks, next, zone}) => {
    bed.setTime(`${first}T06:00:00Z`);
    const plant = await randomHistory(bed, seed, 'Europe/Berlin');
    const {manager, organization, machines} = plant;
    const [monthStart, yearEnd] = [`${first.slice(0, 8)}01`, `${first.slice(0, 4)}-12-31`];
    async function expectAllRight(timeZone: string) {
      await expectRightFigures(plant, timeZone, monthStart, yearEnd);
      await expectRightFigures(plant, timeZone, monthStart, next);
      await expectRightFigures(plant, timeZone, clocks, clocks);
      await expectRightFigures(plant, timeZone, clocks, yearEnd);
    }
    await plant.addMachine('Hall B');
    bed.pass(6 * HOUR_MS);
    await plant.run(150);
    await plant.addMachine('hall  b');
    await plant.run(200);
    await expectAllRight('Europe/Berlin');

    await manager.patch(`/orgs/${organization.id}`, {timeZone: zone});
    await manager.patch(`/assets/${machines[2]!.id}`, {archived: true});
    machines[2]!.archivedAt = Date.parse(bed.now());
    await plant.run(120);
    await expectAllRight(zone);

    const allTime = () => manager.get<Analytics>('/analytics?from=1970-01-01&to=2199-12-31');
    const kept = await allTime();
    const orders = plant.diaries().map(diary => diary.order);
    expect(kept.totalCost).toBe(sum(orders.map(centsOf)) / 100);
    await deriveAfresh(organization.id);
    expect(await allTime()).toEqual(kept);

    const kinds = orders.flatMap(order => order.activity.map(({detail}) => detail.kind));
    expect(kinds).toEqual(expect.arrayContaining(['machineDown', 'moved', 'duplicateAdded']));
    expect([kept.downtime.holdMinutes, sum(orders.map(order => order.reopens))]).not.toContain(0);
  },
);

test('overlapping orders make one stop, which a cancelled one splits again', async () => {
  bed.setTime('2027-05-03T00:00:00Z');
  const plant = await createPlant(bed);
  const query = `from=2027-05-03&to=2027-05-03&assetId=${plant.press.id}`;
  const downtime = async () => (await plant.manager.get(`/analytics?${query}`)).downtime;
  function after<T>(minutes: number, act: () => Promise<T>) {
    bed.pass(minutes * MINUTE_MS);
    return act();
  }

  const first = await after(60, () => plant.raise({machineDown: true}));
  await after(10, () => plant.advance(first, 'in_progress'));
  const bridge = await after(20, () => plant.raise({machineDown: true}));
  await after(10, () => plant.advance(first, 'resolved'));
  const last = await after(20, () => plant.orderIn('on_hold', {machineDown: true}));
  expect(await after(15, downtime)).toEqual({
    minutes: 75,
    waitingMinutes: 30,
    repairMinutes: 30,
    holdMinutes: 15,
    stops: 1,
    mttrMinutes: null,
    mtbfMinutes: 60,
  });

  await plant.advance(bridge, 'cancelled');
  expect(await downtime()).toMatchObject({minutes: 55, stops: 2, mttrMinutes: 40, mtbfMinutes: 40});
  expect(await plant.manager.all(`/analytics/stops?${query}`)).toMatchObject([
    {
      startedAt: '2027-05-03T02:00:00.000Z',
      endedAt: null,
      lengthMinutes: 15,
      orders: [{id: last.id}],
    },
    {endedAt: '2027-05-03T01:40:00.000Z', asset: {tag: 'P3-001'}, orders: [{id: first.id}]},
  ]);
});

test("a gearbox fitted in January, and corrected in February, leaves December's cost alone", async () => {
  bed.setTime('2026-12-31T22:59:00Z');
  const plant = await createPlant(bed, {timeZone: 'Europe/Berlin'});
  const parts = `/workorders/${(await plant.orderIn('in_progress')).id}/parts`;
  await plant.manager.post(parts, {name: 'Oil', quantity: 1, unitCost: 347});
  bed.pass(MINUTE_MS);
  const gearbox = await plant.manager.post(parts, {name: 'Gearbox', quantity: 1, unitCost: 4000});
  bed.pass(20 * DAY_MS);
  await plant.manager.get('/me');
  bed.pass(20 * DAY_MS);
  await plant.manager.patch(`${parts}/${gearbox.id}`, {unitCost: 3900});
  expect(await plant.manager.get('/analytics?from=2026-12-01&to=2027-02-28')).toMatchObject({
    totalCost: 4247,
    monthly: [
      {month: '2026-12', cost: 347},
      {month: '2027-01', cost: 4000},
      {month: '2027-02', cost: -100},
    ],
    topAssets: [{name: 'Press 3', orderCount: 1, cost: 4247}],
  });
});

test('due 1 March and resolved 3 March is no longer overdue, and late in compliance', async () => {
  bed.setTime('2027-02-27T08:00:00Z');
  const plant = await createPlant(bed);
  const {manager} = plant;
  const march = () => manager.get('/analytics?from=2027-03-01&to=2027-03-31');
  const plan = await manager.post('/plans', {
    assetId: plant.press.id,
    title: 'Check',
    checklist: [],
    priority: 'low',
    intervalDays: 20,
    nextDueAt: '2027-03-01T08:00:00Z',
  });
  const order = await manager.post(`/plans/${plan.id}/generate`);
  expect(await march()).toMatchObject({preventiveNotDueYet: 1, preventiveLate: 0, compliance: 0});
  bed.pass(4 * DAY_MS);
  expect(await manager.all('/workorders?overdue=true')).toHaveLength(1);
  await plant.advance(order, 'resolved');
  expect(await manager.all('/workorders?overdue=true')).toEqual([]);
  await plant.advance(await manager.post(`/plans/${plan.id}/generate`), 'resolved');
  expect(await march()).toMatchObject({preventiveOnTime: 1, preventiveLate: 1, compliance: 50});
});

test('a range with nothing in it has no means, even while a machine is down', async () => {
  const plant = await createPlant(bed);
  await plant.raise({machineDown: true});
  for (const year of [2020, 2190]) {
    expect(await plant.manager.get(`/analytics?from=${year}-01-01&to=${year}-01-31`)).toMatchObject(
      {
        orderCount: 0,
        totalCost: 0,
        compliance: null,
        meanResolutionMinutes: null,
        meanAnswerSeconds: null,
        downtime: {minutes: 0, stops: 0, mttrMinutes: null, mtbfMinutes: null},
        downtimeByAsset: [],
      },
    );
  }
});

test('a backwards range, an unknown figure and a foreign cursor are refused at their fields', async () => {
  const {manager} = await createPlant(bed);
  for (const [path, field] of [
    ['?from=2020-02-01', 'to'],
    ['/stops?from=2020-02-01', 'to'],
    ['/stops?from=2020-01-01&cursor=abc', 'cursor'],
    ['/orders?from=2020-01-01&figure=cost&cursor=abc', 'cursor'],
    ['/orders?from=2020-01-01&figure=luck', 'figure'],
  ]) {
    const {status, body} = await manager.send('GET', `/analytics${path}&to=2020-01-31`);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
});
