import fc from 'fast-check';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {createPlant, freshEmail} from '../../../testing/harness';
import {csvOf, download, importFile, previewImport} from '../../../testing/spreadsheets';
import {perDatabase, sharedBed} from '../support/bed';

const bed = sharedBed();

const KINDS = ['assets', 'parts', 'users', 'plans', 'orders'];

const recordsAt = async (by, path) =>
  Papa.parse(String(await download(by, `/exports/${path}`)), {header: true, skipEmptyLines: true})
    .data;

test("users' text is never a formula, and a workbook has numbers and the plant's times", async () => {
  bed.setTime('2026-07-01T22:30:00Z');
  const {manager, raise} = await createPlant(bed, {timeZone: 'Europe/Berlin'});
  const names = ['=SUM(A1)', '+24 V supply', '-20 °C freezer', '@home', 'a;=1+1'];
  for (const [place, name] of names.entries()) {
    await manager.post('/parts', {name, partNumber: `00${place}`, unit: 'pc', unitCost: 1.234});
  }
  const csv = String(await download(manager, '/exports/parts?format=csv'));
  expect(csv).toContain(`'=SUM(A1),000,pc,1.2340\r\n`);
  expect(csv).toContain('"a;=1+1"');
  expect(csv).not.toMatch(/^"?[-=+@]/m);

  const workbook = await download(manager, '/exports/parts?format=xlsx');
  expect(await readSheet(workbook)).toContainEqual(['=SUM(A1)', '000', 'pc', 1.234]);
  expect(String(Buffer.from(unzipSync(workbook)['xl/worksheets/sheet1.xml']))).not.toContain('<f');

  await raise();
  expect(await recordsAt(manager, 'orders')).toMatchObject([{Created: '2026-07-02 00:30:00'}]);
  const [, order] = await readSheet(await download(manager, '/exports/orders?format=xlsx'));
  expect(Math.abs(order[6] - Date.parse('2026-07-02T00:30:00Z'))).toBeLessThan(2);
});

test("an export takes its list's filters, over all pages", async () => {
  bed.setTime('2026-06-30T12:00:00Z');
  const {manager, technician, otherPress, orderIn, raise} = await createPlant(bed);
  const saws = Array.from({length: 900}, (_, n) => [
    `Saw ${n}`,
    `S-${n}`,
    `Hall ${n % 2 ? 'B' : 'C'}`,
  ]);
  await importFile(manager, 'assets', csvOf([['Name', 'Tag', 'Location'], ...saws]));
  expect(new Set((await recordsAt(manager, 'assets')).map(asset => asset.Tag)).size).toBe(902);
  expect(await recordsAt(manager, 'assets?location=hall+b&q=saw')).toHaveLength(450);
  expect(await recordsAt(manager, 'users?q=technician')).toMatchObject([{Name: technician.name}]);

  await raise({assetId: otherPress.id});
  const {id} = await orderIn('in_progress', {machineDown: true});
  await technician.post(`/workorders/${id}/logs`, {minutes: 30});
  bed.setTime('2026-07-01T12:00:00Z');
  await technician.post(`/workorders/${id}/logs`, {minutes: 90, note: 'Second visit'});
  await technician.post(`/workorders/${id}/parts`, {name: 'Seal', quantity: 2, unitCost: 12.5});
  expect(await recordsAt(manager, 'orders?status=in_progress')).toMatchObject([
    {Number: '2', Asset: 'P3-001', Cost: '105', Assignees: technician.name},
  ]);
  expect(await recordsAt(manager, 'logs?from=2026-07-01')).toMatchObject([
    {Technician: technician.name, Minutes: '90', Cost: '60', Note: 'Second visit'},
  ]);
  expect(await recordsAt(manager, 'usages')).toMatchObject([{Part: 'Seal', Cost: '25'}]);
  expect(await recordsAt(manager, `usages?assetId=${otherPress.id}`)).toEqual([]);
  expect(await recordsAt(manager, 'downtime')).toMatchObject([
    {Asset: 'P3-001', 'Minutes down': '1440', 'Running again': ''},
  ]);
  expect(await recordsAt(manager, 'downtime?from=2026-07-01&to=2026-07-31')).toMatchObject([
    {'Minutes down': '720'},
  ]);

  expect((await manager.send('GET', '/exports/orders?format=pdf')).status).toBe(400);
  expect((await technician.send('GET', '/exports/orders')).status).toBe(403);
});

test('the export of an empty list is a template with every field', async () => {
  const {manager} = await createPlant(bed);
  const fields = {
    'assets?q=nothing': 'name tag location model serial notes status',
    'parts?': 'name partNumber unit unitCost',
    'plans?':
      'asset title interval nextDueAt nextDueHours checklist technician priority leadDays status',
    'orders?':
      'asset title description createdAt resolvedAt resolutionNote cost machineDown reference number status',
  };
  for (const [path, names] of Object.entries(fields)) {
    for (const format of ['csv', 'xlsx']) {
      const file = await download(manager, `/exports/${path}&format=${format}`);
      const {columns, progress} = await previewImport(manager, path.split('?')[0], file);
      expect([Object.keys(columns).join(' '), progress.total]).toEqual([names, 0]);
    }
  }
});

const PIECES = [...`=+-@'",;|\t\n#<&\\ é漢😀`, '007', '1,5', '1/2', 'TRUE', '_x000D_', 'Total'];
const text = fc
  .array(fc.constantFrom(...PIECES), {minLength: 1, maxLength: 4})
  .map(pieces => `${pieces.join('')}end`.trim());
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, {nil: undefined, freq: 3});
const price = fc
  .tuple(fc.nat(999_999), fc.constantFrom(1, 100, 1000, 10_000))
  .map(([units, scale]) => units / scale);
/** Around the night on which the clocks go back. */
const time = fc
  .nat(6 * 3600)
  .map(seconds => new Date(Date.parse('2026-10-24T22:00:00Z') + seconds * 1000).toISOString());

const recordSet = fc.record({
  asset: fc.record({
    name: text,
    tag: text,
    location: maybe(text),
    model: maybe(text),
    serial: maybe(text),
    notes: maybe(text),
  }),
  part: fc.record({
    name: text,
    partNumber: maybe(text),
    unit: fc.constantFrom('m', '"', '+/-'),
    unitCost: price,
  }),
  user: fc.record({
    name: text,
    role: fc.constantFrom('requester', 'technician'),
    hourlyRate: price,
  }),
  plan: fc.record({
    title: text,
    checklist: fc.array(text.filter(item => !item.includes('\n'))),
    priority: fc.constantFrom('low', 'critical'),
    leadDays: fc.nat(30),
  }),
  schedule: fc.oneof(
    fc.record({intervalDays: fc.integer({min: 1, max: 365}), nextDueAt: time}),
    fc.record({intervalMonths: fc.integer({min: 1, max: 120}), nextDueAt: time}),
    fc.record({
      intervalHours: fc.integer({min: 100, max: 999_999}).map(n => n / 100),
      nextDueHours: fc.nat(99_999),
    }),
  ),
  order: fc.record({
    title: text,
    description: maybe(text),
    machineDown: fc.boolean(),
    occurredAt: time,
  }),
});

/** All that an import carries, in a form that two plants can share. */
async function contentsOf({manager}) {
  const [assets, parts, users, invites, plans, orders] = await Promise.all(
    ['assets', 'parts', 'users', 'invites', 'plans', 'workorders'].map(list =>
      manager.all(`/${list}`),
    ),
  );
  const names = new Map([...assets, ...users].map(each => [each.id, each.tag ?? each.name]));
  const picked = (records, fields: string) =>
    records
      .map(record =>
        JSON.stringify(fields.split(' ').map(field => names.get(record[field]) ?? record[field])),
      )
      .sort();
  return [
    picked(assets, 'name tag location model serial notes'),
    picked(parts, 'name partNumber unit unitCost'),
    picked(
      [...users, ...invites].filter(({name}) => !name.startsWith('Sample')),
      'email name role hourlyRate',
    ),
    picked(
      plans,
      'assetId title intervalDays intervalMonths intervalHours nextDueAt nextDueHours checklist technicianId priority leadDays',
    ),
    picked(
      orders.map(order => ({...order, ...order.totals})),
      'assetId title description createdAt resolvedAt resolutionNote total machineDown reference',
    ),
  ];
}

test.each(perDatabase({sqlite: [1, 2], postgres: [3]}))(
  'what is exported is imported unchanged, here and in another plant (seed %i)',
  async seed => {
    bed.setTime('2026-12-01T12:00:00Z');
    const source = await createPlant(bed, {timeZone: 'Europe/Berlin'});
    const {manager} = source;
    for (const [n, set] of fc.sample(fc.noBias(recordSet), {seed, numRuns: 20}).entries()) {
      const unique = (start?: string) => start && `${start}${n}`;
      const {id: assetId} = await manager.post('/assets', {
        ...set.asset,
        tag: unique(set.asset.tag),
      });
      await manager.post('/parts', {
        ...set.part,
        name: unique(set.part.name),
        partNumber: unique(set.part.partNumber),
      });
      const user = await manager.post('/users', {...set.user, name: unique(set.user.name)});
      await manager.post('/invites', {...set.user, email: `+${freshEmail()}`});
      await manager.post('/plans', {
        ...set.plan,
        ...set.schedule,
        assetId,
        technicianId: user.role === 'technician' ? user.id : null,
      });
      await source.orderIn(n % 4 ? 'resolved' : 'closed', {...set.order, assetId});
    }
    const contents = await contentsOf(source);

    for (const format of ['csv', 'xlsx']) {
      const copy = await createPlant(bed, {timeZone: 'Europe/Berlin'});
      for (const kind of KINDS) {
        const file = await download(manager, `/exports/${kind}?format=${format}`);
        const unchanged = {problems: [], counts: {create: 0, update: 0}};
        expect(await previewImport(manager, kind, file), kind).toMatchObject(unchanged);
        expect((await importFile(copy.manager, kind, file)).problems, kind).toEqual([]);
        expect(await previewImport(copy.manager, kind, file), kind).toMatchObject(unchanged);
      }
      expect(await contentsOf(copy), format).toEqual(contents);
    }
  },
);
