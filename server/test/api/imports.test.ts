import {expect, test} from 'vitest';
import {createPlant, freshEmail} from '../../../testing/harness';
import {
  applyImport,
  csvOf,
  download,
  importFile,
  previewImport,
  uploadSheet,
} from '../../../testing/spreadsheets';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const counts = (create, update = 0, same = 0, problem = 0) => ({create, update, same, problem});
const placesOf = record => record.problems.map(({row, column}) => `${row} ${column}`);
const lines = (...rows: string[]) => rows.join('\n');

test('each machine gets its barcode, its ID or a made tag, and is known again', async () => {
  const {manager} = await createPlant(bed);
  const file = lines(
    'Name,ID,Barcode,Serial Number',
    'Fan,11,QX-7,1',
    'Fan,12,,1',
    'Fan,,,1',
    'Fan,,,1',
    'Hoist,,,',
  );
  const preview = await previewImport(manager, 'assets', file);
  expect(await manager.all('/assets')).toHaveLength(2);
  expect(await applyImport(manager, preview)).toMatchObject({
    state: 'done',
    counts: counts(5),
    progress: {done: 5, total: 5},
  });
  const tags = preview.firstRows.map(row => row.values.tag);
  expect(tags.slice(0, 2)).toEqual(['QX-7', '12']);
  expect((await manager.all('/assets')).map(asset => asset.tag).sort()).toEqual(
    [...tags, 'P3-001', 'P3-002'].sort(),
  );

  const [hoist] = await manager.all('/assets?q=hoist');
  await manager.patch(`/assets/${hoist.id}`, {tag: 'STICKER-1'});
  expect((await importFile(manager, 'assets', file)).counts).toEqual(counts(0, 0, 5));
  expect((await importFile(manager, 'assets', `${file}H-55`)).counts).toEqual(counts(0, 1, 4));
  expect(await manager.get(`/assets/${hoist.id}`)).toMatchObject({
    tag: 'STICKER-1',
    serial: 'H-55',
  });
  expect((await importFile(manager, 'assets', 'Name,Serial\nHoist,H-56')).counts).toEqual(
    counts(1),
  );
});

test("assets keep the form's rules, and an empty cell erases nothing", async () => {
  const {manager, press} = await createPlant(bed);
  const done = await importFile(
    manager,
    'assets',
    lines(
      'Tag,Name,Location,Model',
      'p3-001,,,HP-9',
      'P3\u2011002,Twin,,',
      `L-1,${'x'.repeat(121)},,`,
      'L-2,,Hall B,',
      'L-3,Lathe,,',
      'L-3,Mill,,',
      'L-3,Lathe,,',
    ),
  );
  expect([done.counts, placesOf(done)]).toEqual([
    counts(1, 1, 1, 4),
    ['3 Tag', '4 Name', '5 Name', '7 Tag'],
  ]);
  expect(await manager.get(`/assets/${press.id}`)).toMatchObject({
    name: 'Press 3',
    tag: 'P3-001',
    location: 'Hall A',
    model: 'HP-9',
  });
});

test('parts are one for each number, whatever their names and bins', async () => {
  const {manager} = await createPlant(bed);
  const hoses = Array.from({length: 434}, (_, n) => [`H-${n}`, 'HOSE']);
  const file = csvOf([
    ['Material', 'Material description', 'Bin'],
    ...['A', 'B'].flatMap(bin => hoses.map(hose => [...hose, bin])),
  ]);
  expect((await importFile(manager, 'parts', file)).counts).toEqual(counts(434, 0, 434));
  expect((await importFile(manager, 'parts', file)).counts).toEqual(counts(0, 0, 868));
  expect((await manager.get('/parts')).items[0]).toMatchObject({
    name: 'HOSE',
    unit: 'pcs',
    unitCost: 0,
  });

  for (const name of ['Rag', 'Tape', 'Tape']) {
    await manager.post('/parts', {name, unit: 'roll', unitCost: 1});
  }
  const done = await importFile(
    manager,
    'parts',
    lines(
      'Part number,Name,Cost',
      'h-1,,4.5',
      'H-2,HOSE,1',
      'H-2,HOSE,2',
      ',rag,3',
      ',Tape,2',
      'N-1,Nut,',
      'N-1,Nut,0.2',
    ),
  );
  expect([done.counts, placesOf(done)]).toEqual([
    counts(1, 2, 1, 3),
    ['3 Cost', '4 Cost', '6 Name'],
  ]);
  expect(await manager.all('/parts?q=rag')).toMatchObject([{unit: 'roll', unitCost: 3}]);
  expect(await manager.all('/parts?q=nut')).toMatchObject([{unitCost: 0.2}]);
});

test('an address makes an invite, and none a person without e-mail', async () => {
  const {manager, technician} = await createPlant(bed);
  const email = freshEmail();
  const file = lines(
    'First name,Last name,Email,Role,Rate',
    `Sample,Fitter,${email.toUpperCase()},Technician,41.5`,
    'Sample,Packer,,,',
    `,,${technician.email},,55`,
    'Sample,Chief,,Admin,',
    `,,${manager.email},Operator,`,
    'Sample,Typo,nobody,,',
    'Sample,Cook,,Chef,',
  );
  const preview = await previewImport(manager, 'users', file);
  expect(placesOf(preview)).toEqual(['5 Role', '6 Role', '7 Email', '8 Role']);
  expect(await manager.all('/invites')).toEqual([]);
  expect((await applyImport(manager, preview)).counts).toEqual(counts(2, 1, 0, 4));
  expect(await manager.all('/invites')).toMatchObject([
    {email, name: 'Sample Fitter', role: 'technician', hourlyRate: 41.5},
  ]);
  const users = await manager.all('/users');
  expect(users.find(user => user.name === 'Sample Packer')).toMatchObject({
    email: null,
    role: 'requester',
  });
  expect(users.find(user => user.id === technician.id)).toMatchObject({
    name: technician.name,
    role: 'technician',
    hourlyRate: 55,
  });
  expect((await importFile(manager, 'users', file)).counts).toEqual(counts(0, 0, 3, 4));
});

test('a row that a write turns down becomes a problem, and the rest go on', async () => {
  const {manager} = await createPlant(bed);
  const email = freshEmail();
  for (let sent = 0; sent < 5; sent++) {
    await manager.post('/invites', {email, role: 'requester'});
  }
  const done = await importFile(
    manager,
    'users',
    lines('Email,Role', `${freshEmail()},`, `${email},Manager`, `${freshEmail()},`),
  );
  expect(done).toMatchObject({
    state: 'done',
    counts: counts(2, 0, 0, 1),
    problems: [{row: 3, column: 'Email'}],
  });
  expect(await manager.all('/invites')).toHaveLength(3);
});

test('plans take every kind of interval, and a second import does not wind them back', async () => {
  bed.setTime('2027-01-05T12:00:00Z');
  const {manager, technician, press} = await createPlant(bed, {timeZone: 'Europe/Berlin'});
  await manager.post(`/assets/${press.id}/meter`, {hours: 120});
  await importFile(manager, 'assets', 'Name,Tag\nFan,F-1\nFan,F-2');
  const file = lines(
    'Asset,Title,Recurrence,Next due,Technician,Priority,Checklist',
    `P3-001,A belts,14 days,20/01/2027,${technician.email},High,"Left\nRight"`,
    `press 3,B coil,Monthly|3|30,1/3/2027,${technician.name},None,`,
    'P3-001,C filter,Monthly,,,,',
    'P3-001,D oil,500 h,,,,',
    'Fan,E blades,3 months,,,,',
    'F-1,F blades,now and then,,,,',
    'F-1,G blades,400 days,,,,',
    'F-1,H blades,Weekly,,Sample Nobody,,',
  );
  const done = await importFile(manager, 'plans', file);
  expect(placesOf(done)).toEqual(['6 Asset', '7 Recurrence', '8 Recurrence', '9 Technician']);
  const plans = (await manager.all('/plans')).sort((a, b) => a.title.localeCompare(b.title));
  expect(plans).toMatchObject([
    {
      intervalDays: 14,
      nextDueAt: '2027-01-20T07:00:00.000Z',
      technicianId: technician.id,
      priority: 'high',
      checklist: ['Left', 'Right'],
    },
    {
      intervalMonths: 3,
      nextDueAt: '2027-03-01T07:00:00.000Z',
      technicianId: technician.id,
      priority: 'medium',
    },
    {intervalMonths: 1, nextDueAt: '2027-02-05T07:00:00.000Z'},
    {intervalHours: 500, nextDueHours: 620},
  ]);

  await manager.post(`/plans/${plans[0].id}/generate`);
  expect((await importFile(manager, 'plans', file)).counts).toEqual(counts(0, 0, 4, 4));
  await importFile(
    manager,
    'plans',
    'Asset Name,Title,Frequency,Recurrence Type\nPress 3,d oil,2,weekly',
  );
  expect(await manager.get(`/plans/${plans[3].id}`)).toMatchObject({
    intervalDays: 14,
    intervalHours: null,
    nextDueAt: '2027-01-19T07:00:00.000Z',
  });
});

test('history is closed and silent, keeps its repeats, and counts only the times that it has', async () => {
  const {manager, press, addPerson} = await createPlant(bed);
  const colleague = await addPerson('manager');
  const long =
    'The fan trips after ten minutes whenever both of the compressors run together at night';
  const file = lines(
    'Equipment,Description,Created on,Completed on,Cost,Breakdown',
    `P3-001,${long},2025-01-31 22:00,2025-02-01 02:00,100.5,X`,
    'P3-001,New wiper,2025-01-09,,20,X',
    'P3-001,New wiper,2025-01-09,,20,X',
    'Press 4,Same day,2025-01-10 09:00,2025-01-10,,',
    'P3-001,Credit note,2025-01-11,,-950,',
    ',Sweep the yard,2025-01-12,,5,',
    'P3-001,Backwards,2025-01-12,2025-01-02,,',
    'P3-001,Not yet,2150-01-01,,,',
  );
  const done = await importFile(manager, 'orders', file);
  expect([done.counts, placesOf(done)]).toEqual([
    counts(4, 0, 0, 4),
    ['6 Cost', '7 Equipment', '8 Completed on', '9 Created on'],
  ]);
  const orders = await manager.all('/workorders?full=true');
  expect(orders.map(order => order.title)).toEqual([
    long.slice(0, 80).trim(),
    'Same day',
    'New wiper',
    'New wiper',
  ]);
  expect(orders[0]).toMatchObject({
    description: long,
    status: 'closed',
    imported: true,
    calledAt: null,
    parts: [{unitCostSnapshot: 100.5, addedAt: '2025-02-01T02:00:00.000Z'}],
  });
  expect((await manager.get(`/assets/${press.id}`)).status).toBe('running');
  expect((await colleague.get('/notifications')).items).toEqual([]);
  expect(await manager.get('/analytics?from=2025-01-01&to=2025-01-31')).toMatchObject({
    totalCost: 40,
    meanResolutionMinutes: 240,
    downtime: {stops: 1, minutes: 120},
  });

  expect((await importFile(manager, 'orders', file)).counts).toEqual(counts(0, 0, 4, 4));
  expect(
    (await importFile(manager, 'orders', `${file}\nP3-001,New wiper,2025-01-09,,20,X`)).counts,
  ).toEqual(counts(1, 0, 4, 4));
});

test('a reference names one order, whose text and cost a later file corrects', async () => {
  const {manager, otherPress, addPerson} = await createPlant(bed);
  const colleague = await addPerson('manager');
  await manager.patch(`/assets/${otherPress.id}`, {archived: true});
  const headings = 'Order,Asset,Title,Date,Cost,Resolution,Machine down';
  await importFile(
    manager,
    'orders',
    lines(headings, '004711,P3-002,Oil leak,2025-03-01,10,Sealed,'),
  );
  const corrected = await importFile(
    manager,
    'orders',
    lines(headings, '004711,P3-002,Gearbox leak,2025-03-01,25,,Yes'),
  );
  expect(corrected.counts).toEqual(counts(0, 1));
  expect(await manager.all('/workorders?q=gearbox')).toMatchObject([
    {number: 1, reference: '004711', resolutionNote: 'Sealed', totals: {total: 25}},
  ]);
  expect((await manager.get('/analytics?from=2025-03-01&to=2025-03-01')).totalCost).toBe(25);
  expect((await colleague.get('/notifications')).items).toEqual([]);
  const other = await importFile(
    manager,
    'orders',
    lines(headings, '004711,P3-001,Other job,2025-04-01,5,,'),
  );
  expect(placesOf(other)).toEqual(['2 Order']);
});

test('the problems come as a file that can be mended and brought back', async () => {
  const {manager} = await createPlant(bed);
  const rows = Array.from({length: 450}, (_, n) => [
    `B-${n}`,
    '=Belt',
    n === 0 ? '3' : 'ask',
    'Bin 4',
  ]);
  const done = await importFile(
    manager,
    'parts',
    csvOf([['Code', 'Name', 'Price', 'Where'], ...rows]),
  );
  expect([done.counts, done.problems.length]).toEqual([counts(1, 0, 0, 449), 200]);
  const file = String(await download(manager, `/imports/${done.id}/problems`));
  expect(file.split('\r\n')[1]).toBe(`3,Price: “ask” is not a number.,B-1,'=Belt,ask,Bin 4`);
  expect((await importFile(manager, 'parts', file.replaceAll(',ask,', ',2,'))).counts).toEqual(
    counts(449),
  );
  expect(new Set((await manager.all('/parts')).map(part => part.name))).toEqual(new Set(['=Belt']));
});

test('a preview is applied to the records as they are by then, and only once', async () => {
  const {manager} = await createPlant(bed);
  const file = 'Name,Tag\nSaw,S-1\nDrill,D-1\nHoist,';
  const [first, second] = [
    await previewImport(manager, 'assets', file),
    await previewImport(manager, 'assets', file),
  ];
  await manager.post('/assets', {name: 'Old saw', tag: 'S-1'});
  const [done] = await Promise.all([applyImport(manager, first), applyImport(manager, first)]);
  expect(done.counts).toEqual(counts(2, 1));
  expect((await applyImport(manager, second)).counts).toEqual(counts(0, 0, 3));
  expect(await applyImport(manager, first)).toEqual(done);
  expect(await manager.all('/assets')).toHaveLength(5);
});

test("imports are for a plant's own managers, and are forgotten after a week", async () => {
  const {manager, technician} = await createPlant(bed);
  const stranger = (await createPlant(bed)).manager;
  const {id} = await previewImport(manager, 'parts', 'Name,Price\nBelt,ask');
  expect((await uploadSheet(technician, 'parts', 'Name\nBelt')).status).toBe(403);
  for (const [method, tail] of [
    ['GET', ''],
    ['GET', '/problems'],
    ['POST', '/apply'],
  ]) {
    expect((await technician.send(method, `/imports/${id}${tail}`)).status).toBe(403);
    expect((await stranger.send(method, `/imports/${id}${tail}`)).status).toBe(404);
  }
  bed.pass(8 * 24 * 3_600_000);
  await previewImport(manager, 'parts', 'Name\nBelt');
  await expect
    .poll(async () => (await manager.send('GET', `/imports/${id}`)).status, {timeout: 20_000})
    .toBe(404);
});
