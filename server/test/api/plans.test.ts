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

test('after weeks with the server off there is one order, due on the missed date, and one a day at most', async () => {
  await addPlan();
  bed.setTime('2027-01-27T08:00:00Z');
  await bed.runJob();
  const [first, ...more] = await generated();
  expect([first.dueAt, more]).toEqual(['2027-01-04T08:00:00.000Z', []]);
  await plant.advance(first, 'resolved');
  bed.pass(14 * HOUR_MS);
  await bed.runJob();
  expect(await generated()).toHaveLength(1);
  bed.pass(HOUR_MS);
  await bed.runJob();
  expect(await generated()).toHaveLength(2);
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
  const plan = await addPlan({
    intervalDays: null,
    nextDueAt: null,
    intervalHours: 250.1,
    nextDueHours: 500.2,
  });
  const read = (hours: number) => plant.technician.post(`/assets/${plant.press.id}/meter`, {hours});
  expect((await read(500.19)).hasActiveOrder).toBe(false);
  expect((await read(620)).hasActiveOrder).toBe(true);
  await read(800);
  const [order, ...more] = await generated();
  expect([order.dueAt, more]).toEqual(['2027-01-02T08:00:00.000Z', []]);
  expect((await reread(plan)).nextDueHours).toBe(750.3);
  await plant.advance(order, 'resolved');
  bed.pass(DAY_MS);
  await bed.runJob();
  expect(await generated()).toHaveLength(2);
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
  [{nextDueAt: null}, 'nextDueAt'],
  [{leadDays: 31}, 'leadDays'],
  [{technicianId: 'nobody'}, 'technicianId'],
])('%j is refused at its field', async (fields, field) => {
  const {body} = await plant.manager.send('POST', '/plans', planBody(fields));
  expect(Object.keys(body.fields)).toEqual([field]);
});
