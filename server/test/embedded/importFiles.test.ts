import {randomBytes} from 'node:crypto';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';
import {createPlant} from '../../../testing/harness';
import {csvOf, previewImport, uploadSheet, workbookOf} from '../../../testing/spreadsheets';
import {sharedBed} from '../support/bed';
import {smallJpeg} from '../support/pictures';

const bed = sharedBed();

const valuesOf = preview => preview.firstRows.map(row => row.values);
const placesOf = preview => preview.problems.map(({row, column}) => `${row} ${column}`);

test('headings are found under a title, and filler, sums and an unnamed column are ignored', async () => {
  const {manager} = await createPlant(bed);
  const preview = await previewImport(
    manager,
    'parts',
    [
      'Material',
      'As of 3 May 2026, 14:00',
      '',
      'Part No.;Description;Price (EUR);Value;',
      'A-1;Belt;12,50;25,00;reorder',
      ';;;0;',
      ';;0,00 €;0;',
      'Part No.;Description;Price (EUR);Value;',
      'A-2;Seal;ask;0;',
      'Total;;;25,00;',
    ].join('\n'),
  );
  expect(preview).toMatchObject({
    state: 'preview',
    columns: {partNumber: 'Part No.', name: 'Description', unitCost: 'Price (EUR)'},
    counts: {create: 1, update: 0, same: 0, problem: 1},
    problems: [{row: 9, column: 'Price (EUR)', message: '“ask” is not a number.'}],
    firstRows: [{row: 5, values: {name: 'Belt', partNumber: 'A-1', unit: 'pcs', unitCost: 12.5}}],
  });
  expect(preview.headings.at(-1)).toBe('Column E');
});

test('separators, encodings and line ends make no difference', async () => {
  const {manager} = await createPlant(bed);
  const clean =
    'Name,Tag,Notes\nKühler für die Halle – Süd,K-1,"Größe prüfen\nund 5 € zahlen"\nPipe 2" long,K-2,\n';
  const files = [
    clean,
    `\uFEFF${clean.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    clean.replaceAll('\n', '\r').normalize('NFD'),
    iconv.encode(clean, 'windows-1252'),
    iconv.encode(clean.replaceAll(',', '\t'), 'utf16-le', {addBOM: true}),
  ];
  for (const file of files) {
    expect(valuesOf(await previewImport(manager, 'assets', file))).toEqual([
      {name: 'Kühler für die Halle – Süd', tag: 'K-1', notes: 'Größe prüfen\nund 5 € zahlen'},
      {name: 'Pipe 2" long', tag: 'K-2'},
    ]);
  }
  const prose = `Name,Notes\n-20 °C freezer,\n${'Press,Replaced the bearing and checked the motor\n'.repeat(50)}`;
  expect(valuesOf(await previewImport(manager, 'assets', prose))[0].name).toBe('-20 °C freezer');
  const polish = iconv.encode('Name\nŁożysko', 'windows-1250');
  const chosen = await previewImport(manager, 'parts', polish, {encoding: 'windows-1250'});
  expect(valuesOf(chosen)[0].name).toBe('Łożysko');
});

test('known headings are guessed among 84, and the person picks the unknown', async () => {
  const {manager} = await createPlant(bed);
  const noise = Array.from({length: 81}, (_, place) => `Custom ${place}`);
  const wide = csvOf([
    [...noise, 'UBICACIÓN', 'Nombre', 'Código'],
    [...noise.map(() => 'x'), 'Nave 2', 'Torno', 'T-9'],
  ]);
  expect(valuesOf(await previewImport(manager, 'assets', wide))).toEqual([
    {name: 'Torno', tag: 'T-9', location: 'Nave 2'},
  ]);

  const finnish = 'Koneet\nTunnus,Kone,Kone\nS-1,Machine,Sorvi\nS-2,Saha,Vannesaha';
  const unknown = await previewImport(manager, 'assets', finnish);
  expect(unknown).toMatchObject({
    headings: ['Tunnus', 'Kone', 'Kone (Column C)'],
    counts: {create: 0, problem: 2},
  });
  const columns = {tag: 'Tunnus', name: 'Kone (Column C)'};
  const picked = await previewImport(manager, 'assets', finnish, {columns});
  expect([picked.columns, valuesOf(picked)[0]]).toEqual([columns, {tag: 'S-1', name: 'Sorvi'}]);
  for (const wrong of [{name: 'Nimi'}, {colour: 'Kone'}, 'no JSON']) {
    const {status, body} = await uploadSheet(manager, 'assets', finnish, {columns: wrong});
    expect([status, Object.keys(body.fields)]).toEqual([400, ['columns']]);
  }
});

// prettier-ignore
test.each([
  ['MaintainX', 'assets', {name: 'Name', oldId: 'ID', tag: 'Barcode', location: 'Location', model: 'Model', serial: 'Serial Number', notes: 'Description'}, 'Parent'],
  ['MaintainX', 'orders', {reference: 'ID', title: 'Title', asset: 'Asset', assetTag: 'Asset ID', createdAt: 'Created on', resolvedAt: 'Completed on'}, 'Start date'],
  ['MaintainX', 'plans', {title: 'Title', asset: 'Asset', interval: 'Recurrence', nextDueAt: 'Due date'}, 'Assigned to'],
  ['Atlas', 'assets', {name: 'Name', tag: 'Barcode', location: 'Location Name', serial: 'Serial Number'}, 'Area'],
  ['Atlas', 'plans', {title: 'Title', asset: 'Asset Name', nextDueAt: 'Starts On', interval: 'Frequency', intervalUnit: 'Recurrence Type', priority: 'Priority'}, 'Name'],
  ['Snipe-IT', 'assets', {name: 'Name', tag: 'Asset Tag', location: 'Location', model: 'Model'}, 'Model Number'],
  ['SAP', 'assets', {tag: 'Equipment', name: 'Description', location: 'Functional Location'}, 'Plant'],
  ['SAP', 'parts', {partNumber: 'Material', name: 'Material description', unit: 'Base Unit of Measure'}, 'Plant'],
  ['SAP', 'orders', {reference: 'Order', asset: 'Equipment', description: 'Description', createdAt: 'Created On', cost: 'Total actual costs'}, 'Order Type'],
])('the headings of %s %s are known', async (_system, kind, columns, other) => {
  const {manager} = await createPlant(bed);
  const preview = await previewImport(manager, kind, csvOf([[other, ...Object.values(columns)]]));
  expect(preview.columns).toEqual(columns);
});

test('placeholders are empty, and codes stay text', async () => {
  const {manager} = await createPlant(bed);
  const workbook = await workbookOf({
    Sheet1: [
      ['Name', 'Tag', 'Location', 'Model', 'Serial'],
      ['None', '0001680821', 'N/A', 'None', '-'],
      [7, 1_680_821, null, 1.5, 123_456_789_012_345],
      ['Saw', '1.68E+06'],
      ['Drill', 'D-1', '#REF!'],
    ],
  });
  const preview = await previewImport(manager, 'assets', workbook);
  expect(valuesOf(preview)).toEqual([
    {name: 'None', tag: '0001680821'},
    {name: '7', tag: '1680821', model: '1.5', serial: '123456789012345'},
  ]);
  expect(placesOf(preview)).toEqual(['4 Tag', '5 Location']);
});

test("a workbook's broken formula is a problem, not an empty cell", async () => {
  const {manager} = await createPlant(bed);
  const files = unzipSync(
    await workbookOf({
      Parts: [
        ['Name', 'Price'],
        ['Belt', 77],
      ],
    }),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  files[sheet] = strToU8(
    strFromU8(files[sheet]).replace(
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
    ),
  );
  expect(placesOf(await previewImport(manager, 'parts', Buffer.from(zipSync(files))))).toEqual([
    '2 Price',
  ]);
});

test('numbers follow their column, and one that could be either is asked about', async () => {
  const {manager} = await createPlant(bed);
  const preview = (prices, choices?) =>
    previewImport(
      manager,
      'parts',
      csvOf([['Name', 'Price'], ...prices.map((price, n) => [`Part ${n}`, price])]),
      choices,
    );
  const costs = async (...upload) => valuesOf(await preview(...upload)).map(part => part.unitCost);
  expect(await costs(['1,234', '$9,999.20'])).toEqual([1234, 9999.2]);
  expect(await costs(['1,234', '$2.106,00', '1 234,50 €'])).toEqual([1.234, 2106, 1234.5]);

  const open = await preview(['1.234', '7']);
  expect(open.readings).toMatchObject([{field: 'unitCost', undecided: true, example: '1.234'}]);
  expect(open.problems).toMatchObject([
    {row: 2, message: expect.stringContaining('1.234 or 1234')},
  ]);
  expect((await manager.send('POST', `/imports/${open.id}/apply`)).status).toBe(422);
  expect(await costs(['1.234', '7'], {conventions: {unitCost: 'decimalComma'}})).toEqual([1234, 7]);
  expect(placesOf(await preview(['1.234', '1.5', '1,5']))).toEqual(['2 Price']);
});

test('the sheet that fits is taken, and another can be chosen', async () => {
  const {manager} = await createPlant(bed);
  const workbook = await workbookOf({
    Notes: [['Ask the stores before changing this list']],
    North: [[], [null, 'Name', 'Tag'], [null, 'Saw', 'N-1']],
    South: [
      ['Name', 'Tag'],
      ['Lathe', 'S-1'],
    ],
  });
  expect(await previewImport(manager, 'assets', workbook)).toMatchObject({
    sheets: ['Notes', 'North', 'South'],
    sheet: 'North',
    firstRows: [{row: 3, values: {name: 'Saw'}}],
  });
  expect(valuesOf(await previewImport(manager, 'assets', workbook, {sheet: 'South'}))[0].name).toBe(
    'Lathe',
  );
  expect((await uploadSheet(manager, 'assets', workbook, {sheet: 'East'})).status).toBe(400);
});

test('a row with a stray separator is a problem, not shifted', async () => {
  const {manager} = await createPlant(bed);
  const preview = await previewImport(manager, 'assets', 'Name,Tag\nSaw, large,S-1\nDrill,D-1');
  expect(preview).toMatchObject({counts: {create: 1, problem: 1}, problems: [{row: 2}]});
});

test('what cannot be imported is refused with what to do', async () => {
  const {manager} = await createPlant(bed);
  const oldWorkbook = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
  const swollen = Buffer.from(zipSync({'xl/workbook.xml': randomBytes(300_000)}));
  swollen.writeUInt32LE(201 * 2 ** 20, swollen.indexOf('PK\x01\x02') + 24);
  const refusals = [
    ['', 400, /is empty/],
    [oldWorkbook, 400, /old \.xls.*save it as \.xlsx/],
    [Buffer.concat([oldWorkbook, Buffer.from('EncryptedPackage', 'utf16le')]), 400, /password/],
    [(await workbookOf({A: [['Name']]})).subarray(0, 500), 400, /damaged/],
    [Buffer.from(zipSync({'word/document.xml': new Uint8Array(9)})), 400, /not an \.xlsx/],
    [await smallJpeg(), 400, /No table/],
    ['Dear all,\nthe list follows next week.\nRegards', 400, /No table/],
    ['[{"name": "Saw", "tag": "S-1"},\n{"name": "Drill", "tag": "D-1"}]', 400, /No table/],
    ['Name,Tag\nSaw,S-1\n"Big drill,D-1\nLathe,L-1', 400, /row 3.*quotation mark/],
    [swollen, 413, /200 MB/],
    [Buffer.alloc(25 * 2 ** 20 + 1, 'a'), 413, /25 MB/],
    [`Name\n${'Saw\n'.repeat(100_001)}`, 413, /100,000 rows/],
  ];
  for (const [file, status, words] of refusals) {
    const answer = await uploadSheet(manager, 'assets', file);
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(words)]);
  }
});
