import {DAY_MS, HOUR_MS, planSchema} from '@mmt/domain';
import {beforeEach, expect, test, vi} from 'vitest';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
let plant: TestPlant;
beforeEach(async () => {
  bed.setTime('2027-01-01T08:00:00Z');
  plant = await createPlant(bed, {timeZone: 'Europe/Berlin'});
});

const planBody = (fields: object) => ({
  assetId: plant.press.id,
  title: 'Weekly check',
  checklist: ['Oil level', 'Guards'],
  priority: 'high',
  technicianId: plant.technician.id,
  intervalDays: 7,
  nextDueAt: '2027-01-04T08:00:00.000Z',
  ...fields,
});
const addPlan = (fields = {}) => plant.manager.post('/plans', planBody(fields));
const addMeterPlan = (intervalHours: number, nextDueHours: number) =>
  addPlan({intervalDays: null, nextDueAt: null, intervalHours, nextDueHours});
const read = (hours: number) => plant.technician.post(`/assets/${plant.press.id}/meter`, {hours});
const generated = () => plant.manager.all('/workorders?full=true&sort=oldest');
const reread = (plan: {id: string}) => plant.manager.get(`/plans/${plan.id}`);
const generateNow = (plan: {id: string}) =>
  plant.manager.send('POST', `/plans/${plan.id}/generate`);

test('a plan generates at its lead time, once, and moves on by its interval', async () => {
  const plan = await addPlan({intervalDays: 30});
  expect(plan).toEqual(planSchema.parse({...plan, leadDays: 3, active: true}));
  bed.pass(-1);
  await bed.runJob();
  expect(await generated()).toEqual([]);
  bed.pass(1);
  await Promise.all([bed.runJob(), bed.runJob()]);
  await bed.runJob();
  expect(await generated()).toMatchObject([
    {
      source: 'preventive',
      status: 'assigned',
      category: 'other',
      title: 'Weekly check',
      priority: 'high',
      dueAt: plan.nextDueAt,
      requesterId: plant.manager.id,
      assigneeIds: [plant.technician.id],
      checklist: [
        {text: 'Oil level', done: false},
        {text: 'Guards', done: false},
      ],
    },
  ]);
  expect(await reread(plan)).toMatchObject({
    nextDueAt: '2027-02-03T08:00:00.000Z',
    lastGeneratedAt: bed.now(),
  });
  expect(await plant.technician.all('/notifications')).toMatchObject([{kind: 'preventive'}]);
});

test.each(['resolved', 'cancelled'] as const)(
  'a weekly plan resumed after 26 weeks raises one order, and once that is %s is due on a coming Monday',
  async ending => {
    const plan = await addPlan({active: false});
    for (let weeks = 0; weeks < 26; weeks += 2) {
      bed.pass(14 * DAY_MS);
      await Promise.all([plant.manager.get('/me'), plant.technician.get('/me')]);
    }
    bed.setTime('2027-07-06T10:00:00Z');
    await plant.manager.patch(`/plans/${plan.id}`, {active: true});
    await bed.runJob();
    const [order] = await generated();
    await plant.advance(order, ending);
    expect(await reread(plan)).toMatchObject({
      nextDueAt: '2027-07-12T07:00:00.000Z',
      skipped: 26,
      skippedAt: bed.now(),
    });
    bed.pass(DAY_MS);
    await bed.runJob();
    expect(await generated()).toMatchObject([{dueAt: plan.nextDueAt}]);
  },
);

test('a daily plan that is done each weekday does not fall behind', async () => {
  const plan = await addPlan({intervalDays: 1, leadDays: 0});
  bed.setTime('2027-01-04T10:00:00Z');
  for (let day = 0; day < 35; day++, bed.pass(DAY_MS)) {
    await bed.runJob();
    if (day % 7 < 5) {
      const [order] = await plant.manager.all('/workorders?status=assigned');
      await plant.advance(order, 'resolved');
      const {nextDueAt} = await reread(plan);
      expect(Date.parse(nextDueAt) - Date.parse(bed.now())).toBe(22 * HOUR_MS);
    }
  }
});

test('a Resolve that arrives late skips only the dates that had passed when it was made', async () => {
  const plan = await addPlan();
  const {body: order} = await generateNow(plan);
  await plant.advance(order, 'in_progress');
  await plant.technician.post(`/workorders/${order.id}/logs`, {minutes: 5});
  bed.setTime('2027-01-19T08:00:00Z');
  await plant.technician.post(`/workorders/${order.id}/status`, {
    to: 'resolved',
    note: 'Checked everything.',
    occurredAt: '2027-01-12T08:00:00Z',
  });
  expect(await reread(plan)).toMatchObject({skipped: 1, nextDueAt: '2027-01-18T08:00:00.000Z'});
});

test('a monthly plan keeps the 31st, and its Critical order starts no call', async () => {
  const plan = await addPlan({
    intervalDays: null,
    intervalMonths: 1,
    nextDueAt: '2027-01-31T08:00:00+01:00',
    priority: 'critical',
  });
  for (const next of ['2027-02-28T07:00:00.000Z', '2027-03-31T06:00:00.000Z']) {
    const {body: order} = await generateNow(plan);
    await plant.advance(order, 'cancelled');
    expect([order.calledAt, (await reread(plan)).nextDueAt]).toEqual([null, next]);
  }
});

test('an unfinished order skips the run and keeps the date, and the next starts clean', async () => {
  const plan = await addPlan();
  const {body: first} = await generateNow(plan);
  bed.pass(10 * DAY_MS);
  await bed.runJob();
  expect(await generateNow(plan)).toMatchObject({
    status: 409,
    body: {reason: expect.stringContaining('#1')},
  });
  expect((await reread(plan)).nextDueAt).toBe('2027-01-11T08:00:00.000Z');
  await plant.technician.post(`/workorders/${first.id}/verify`, {tag: 'P3-001', method: 'typed'});
  const ticked = await plant.technician.post(`/workorders/${first.id}/checklist`, {
    index: 0,
    done: true,
  });
  expect(ticked.checklist).toMatchObject([{done: true}, {done: false}]);
  await plant.advance(first, 'resolved');
  expect((await generateNow(plan)).body).toMatchObject({
    startedAt: null,
    assetVerifiedAt: null,
    logs: [],
    checklist: first.checklist,
  });
});

test('Generate now ignores the lead time, and 08:00 in Berlin stays 08:00 in summer', async () => {
  const plan = await addPlan({nextDueAt: '2027-03-25T08:00:00+01:00'});
  expect((await generateNow(plan)).status).toBe(201);
  expect((await reread(plan)).nextDueAt).toBe('2027-04-01T06:00:00.000Z');
});

test("a deactivated technician's plan is flagged, and its order stays open with its due date", async () => {
  const plan = await addPlan();
  await plant.manager.patch(`/users/${plant.technician.id}`, {active: false});
  expect((await plant.manager.get('/overview')).strandedPlans).toBe(1);
  await addPlan({technicianId: null});
  expect(await plant.manager.all('/plans?stranded=true')).toEqual([plan]);
  const {body: order} = await generateNow(plan);
  expect(order).toMatchObject({status: 'open', assigneeIds: []});
  expect((await plant.advance(order, 'assigned', plant.manager)).dueAt).toBe(plan.nextDueAt);
});

test('a plan that is off, archived or broken generates nothing, and does not stop the rest', async () => {
  const broken = await addPlan({nextDueAt: '2027-01-01T00:00:00Z'});
  const skipped = [await addPlan({active: false}), await addPlan({assetId: plant.otherPress.id})];
  const sound = await addPlan();
  await plant.manager.patch(`/assets/${plant.otherPress.id}`, {archived: true});
  await bed.engine.db
    .updateTable('plans')
    .set({checklist: '{'})
    .where('id', '=', broken.id)
    .execute();
  const error = vi.fn();
  await bed.runJob({error} as never);
  await bed.engine.db.deleteFrom('plans').where('id', '=', broken.id).execute();
  expect(error).toHaveBeenCalledOnce();
  expect(await generated()).toMatchObject([{planId: sound.id}]);
  for (const plan of skipped) {
    expect((await generateNow(plan)).status).toBe(409);
  }
});

test('a meter plan generates at its threshold, which advances from the last threshold', async () => {
  const plan = await addMeterPlan(250.1, 500.2);
  expect((await read(500.19)).hasActiveOrder).toBe(false);
  expect((await read(620)).hasActiveOrder).toBe(true);
  await read(800);
  const [order, ...more] = await generated();
  expect([order.dueAt, more]).toEqual(['2027-01-02T08:00:00.000Z', []]);
  expect((await reread(plan)).nextDueHours).toBe(750.3);
});

test('a reading that passes three thresholds raises one order', async () => {
  const plan = await addMeterPlan(100, 600);
  await read(850);
  await plant.advance((await generated())[0], 'resolved');
  bed.pass(DAY_MS);
  await bed.runJob();
  await read(860);
  expect(await generated()).toHaveLength(1);
  expect(await reread(plan)).toMatchObject({nextDueHours: 900, skipped: 2});
});

test.each([
  [[12500, 1250, 'cancelled'], 1500],
  [[12500, 'cancelled', 1250], 1500],
  [[12500, 'cancelled', 13100, 'cancelled', 1250], 1500],
  [[1510, 'resolved', 16000, 'cancelled', 1600], 2000],
  [[1505, 'resolved', 1495], 2000],
  [[1505, 1495, 'resolved'], 2000],
  [[12500, 'resolved', 1250], 2000],
  [['early', 'resolved', 1100], 2000],
  [[100], 1500],
] as const)(
  'every 500 h from 1,500, after %j, a plan is due at %d',
  async (steps, nextDueHours) => {
    const plan = await addMeterPlan(500, 1500);
    await read(1200);
    for (const step of steps) {
      if (typeof step === 'number') {
        await plant.manager.post(`/assets/${plant.press.id}/meter`, {
          hours: step,
          correction: true,
        });
      } else {
        await (step === 'early'
          ? generateNow(plan)
          : plant.advance((await generated()).at(-1), step));
      }
    }
    expect(await reread(plan)).toMatchObject({nextDueHours});
    expect((await read(nextDueHours)).hasActiveOrder).toBe(true);
  },
);

test('one plan goes to many machines, each from its own meter, and to all or none', async () => {
  const {manager, press, otherPress} = plant;
  const lathe = await manager.post('/assets', {name: 'Lathe', tag: 'L-1'});
  const addTo = (...assets: {id: string}[]) =>
    manager.send('POST', '/plans/batch', {
      ...planBody({intervalDays: null, intervalHours: 250, assetId: undefined}),
      assetIds: assets.map(asset => asset.id),
    });
  await read(1000.5);
  await manager.patch(`/assets/${lathe.id}`, {archived: true});
  expect((await addTo(press, lathe)).body.message).toContain('Lathe is archived');
  expect((await addTo(press, press)).body).toEqual({created: 1, existing: 0});
  expect((await addTo(press, otherPress)).body).toEqual({created: 1, existing: 1});
  const plans = await manager.all('/plans');
  expect(Object.fromEntries(plans.map(plan => [plan.assetId, plan.nextDueHours]))).toEqual({
    [press.id]: 1250.5,
    [otherPress.id]: 250,
  });
});

test('plans list soonest first, switch between days and hours, and leave their orders behind', async () => {
  const {manager} = plant;
  const [late, soon, metered] = [
    await addPlan({nextDueAt: '2027-06-01T00:00:00Z'}),
    await addPlan({assetId: plant.otherPress.id}),
    await addPlan(),
  ];
  expect(
    await manager.patch(`/plans/${metered.id}`, {intervalHours: 100, nextDueHours: 100}),
  ).toMatchObject({intervalDays: null, nextDueAt: null, leadDays: 3});
  expect((await manager.all('/plans?limit=2')).map(plan => plan.id)).toEqual([
    soon.id,
    late.id,
    metered.id,
  ]);
  expect(await manager.all(`/plans?assetId=${plant.otherPress.id}`)).toEqual([soon]);
  expect(await manager.all('/plans?q=press+4&limit=1')).toEqual([soon]);
  await generateNow(late);
  await manager.delete(`/plans/${late.id}`);
  await manager.delete(`/assets/${plant.otherPress.id}`);
  expect([(await manager.all('/plans')).length, (await generated()).length]).toEqual([1, 1]);
});

test.each([
  [{intervalDays: 0}, 'intervalDays'],
  [{intervalDays: 366}, 'intervalDays'],
  [{intervalDays: null}, 'intervalDays'],
  [{intervalHours: 10, nextDueHours: 10}, 'intervalDays'],
  [{intervalMonths: 1}, 'intervalDays'],
  [{intervalDays: null, intervalMonths: 121}, 'intervalMonths'],
  [{nextDueAt: null}, 'nextDueAt'],
  [{leadDays: 31}, 'leadDays'],
  [{technicianId: 'nobody'}, 'technicianId'],
])('%j is refused at its field', async (fields, field) => {
  const {body} = await plant.manager.send('POST', '/plans', planBody(fields));
  expect(Object.keys(body.fields)).toEqual([field]);
});
