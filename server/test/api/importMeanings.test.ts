import {expect, test} from 'vitest';
import {createPlant, freshEmail} from '../../../testing/harness';
import {
  csvOf,
  download,
  importFile,
  previewImport,
  workbookOf,
} from '../../../testing/spreadsheets';
import {sharedBed} from '../support/bed';

const bed = sharedBed();

const placesOf = record => record.problems.map(({row, column}) => `${row} ${column}`);

const schedulesOf = async manager =>
  Object.fromEntries(
    (await manager.all('/plans')).map(plan => [
      plan.title,
      [plan.intervalDays ?? plan.intervalMonths, plan.nextDueAt.slice(0, 10)],
    ]),
  );

test('a plan falls on the day that its row names, and several days are a problem', async () => {
  // A Wednesday.
  bed.setTime('2027-03-03T12:00:00Z');
  const {manager} = await createPlant(bed);
  const recurrences = csvOf([
    ['Asset', 'Title', 'Recurrence', 'Due date'],
    ['P3-001', 'Mondays', 'Weekly|2|Monday', ''],
    ['P3-001', 'The 30th', 'Monthly|3|30', ''],
    ['P3-001', 'Dated', 'Weekly|1|Monday', '2027-03-12'],
    ['P3-001', 'Every day', 'Weekly|1|mon,tue,wed,thu,fri,sat,sun', ''],
    ['P3-001', 'Three days', 'Weekly|1|Monday,Wednesday,Friday', ''],
    ['P3-001', 'Two days', 'Weekly|1|Monday|Thursday', ''],
    ['P3-001', 'Workdays', 'Daily|1|Mon-Fri', ''],
    ['P3-001', 'Twice a month', 'Monthly|1|1,15', ''],
  ]);
  expect(placesOf(await importFile(manager, 'plans', recurrences))).toEqual(
    [6, 7, 8, 9].map(row => `${row} Recurrence`),
  );
  const columns = csvOf([
    ['Asset Name', 'Title', 'Starts On', 'Frequency', 'Recurrence Type', 'Days Of Week'],
    ['Press 3', 'Fridays', '2027-03-09', 1, 'weekly', 'Friday'],
    ['Press 3', 'Two days', '2027-03-09', 1, 'weekly', 'Monday,Friday'],
  ]);
  expect(placesOf(await importFile(manager, 'plans', columns))).toEqual(['3 Days Of Week']);
  expect(await schedulesOf(manager)).toEqual({
    Mondays: [14, '2027-03-08'],
    'The 30th': [3, '2027-03-30'],
    Dated: [7, '2027-03-12'],
    'Every day': [1, '2027-03-04'],
    Fridays: [7, '2027-03-12'],
  });

  bed.setTime('2027-03-10T12:00:00Z');
  expect((await previewImport(manager, 'plans', recurrences)).counts).toMatchObject({same: 4});
});

test('a job that its file calls unfinished is a problem, and never becomes Closed', async () => {
  const plant = await createPlant(bed);
  const {manager} = plant;
  const done = [['DONE'], ['TECO CNF PRT NMAT'], [''], ['Valmis', '2026-01-06']];
  const undone = [['OPEN'], ['IN_PROGRESS'], ['REL PRT'], ['Not done'], ['Skipped', '2026-01-06']];
  const file = csvOf([
    ['Asset', 'Title', 'Created on', 'Status', 'Completed on'],
    ...[...done, ...undone].map(([status, end = '']) => [
      'P3-001',
      `Job ${status}`,
      '2026-01-05',
      status,
      end,
    ]),
  ]);
  const record = await importFile(manager, 'orders', file);
  expect(placesOf(record)).toEqual([6, 7, 8, 9, 10].map(row => `${row} Status`));
  expect(await manager.all('/workorders')).toHaveLength(done.length);

  const columns = {...record.columns, status: null};
  expect((await previewImport(manager, 'orders', file, {columns})).counts).toMatchObject({
    create: undone.length,
    problem: 0,
  });
  await plant.raise();
  const own = await download(manager, '/exports/orders');
  expect((await previewImport(manager, 'orders', own)).counts).toMatchObject({same: 5, problem: 0});
});

test('what a file has retired does not come back into use', async () => {
  const {manager} = await createPlant(bed);
  const assets = 'Name,Asset Tag,Status\nOld saw,S-1,Archived\nSaw,S-2,Deployed';
  await importFile(manager, 'assets', assets);
  expect((await manager.all('/assets?status=archived')).map(({tag}) => tag)).toEqual(['S-1']);
  expect((await previewImport(manager, 'assets', assets)).counts).toMatchObject({same: 2});

  await importFile(manager, 'plans', 'Asset,Title,Interval,Status\nS-2,Grease,Weekly,Paused');
  expect(await manager.all('/plans')).toMatchObject([{active: false}]);

  const users = `E-mail,Role,Status\n${freshEmail()},Manager,Deactivated`;
  expect(placesOf(await importFile(manager, 'users', users))).toEqual(['2 Status']);
  expect(await manager.all('/invites')).toEqual([]);
});

test('history finds a machine by its old ID, though it is tagged with its barcode', async () => {
  const {manager} = await createPlant(bed);
  await importFile(manager, 'assets', 'ID,Name,Barcode\n71,Fan,QX-7\n72,Fan,\n73,Saw,A\n73,Saw,B');
  const history = csvOf([
    ['Asset', 'Asset ID', 'Title', 'Created on'],
    ['Fan', 71, 'Belt slips', '2026-01-05'],
    ['Fan', 73, 'Belt slips', '2026-01-05'],
  ]);
  expect(placesOf(await importFile(manager, 'orders', history))).toEqual(['3 Asset']);
  expect(await manager.all('/workorders')).toMatchObject([{asset: {tag: 'QX-7'}}]);
});

test('a price by the hundred becomes the cost of one', async () => {
  const {manager} = await createPlant(bed);
  await importFile(manager, 'parts', 'Material,Name,Moving price,Price unit\n1,Nut,12.50,100');
  await importFile(manager, 'parts', 'Name,Price/unit\nSeal,4.5', {
    columns: {name: 'Name', unitCost: 'Price/unit', priceUnit: 'Price/unit'},
  });
  expect(await manager.all('/parts')).toMatchObject([{unitCost: 0.125}, {unitCost: 4.5}]);
});

test("dates follow their column and the plant's zone, and those that could be either are asked about", async () => {
  bed.setTime('2027-01-05T12:00:00Z');
  const {manager} = await createPlant(bed, {timeZone: 'America/New_York'});
  const rowsOn = dates => [
    ['Asset', 'Title', 'Date'],
    ...dates.map(date => ['P3-001', 'Oil leak', date]),
  ];
  await importFile(manager, 'orders', csvOf(rowsOn(['6/7/2026', '23/07/2026'])));
  await importFile(manager, 'orders', csvOf(rowsOn(['1/23/23', '2/3/23 4:05 PM'])));
  await importFile(
    manager,
    'orders',
    await workbookOf({Jobs: rowsOn([new Date('2024-02-29T07:10:00Z'), 45_658])}),
  );
  const either = csvOf(rowsOn(['3/4/2025']));
  expect(await importFile(manager, 'orders', either)).toMatchObject({
    counts: {create: 0, problem: 1},
    readings: [{undecided: true}],
  });
  await importFile(manager, 'orders', either, {conventions: {createdAt: 'dayFirst'}});
  expect(
    (await manager.all('/workorders?sort=oldest'))
      .map(order => order.createdAt.slice(0, 16))
      .sort(),
  ).toEqual([
    '2023-01-23T05:00',
    '2023-02-03T21:05',
    '2024-02-29T12:10',
    '2025-01-01T05:00',
    '2025-04-03T04:00',
    '2026-07-06T04:00',
    '2026-07-23T04:00',
  ]);
});
