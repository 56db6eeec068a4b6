import fc from 'fast-check';
import {expect, test} from 'vitest';
import {wallClock} from '../src';
import {columnReader} from '../src/imports/columns';
import {dateIn} from '../src/imports/dates';
import {intervalCell, intervalIn} from '../src/imports/intervals';
import {numberIn, unmistakable} from '../src/imports/numbers';

test.each([
  ['$9,999.20', 9999.2, undefined],
  ['$2.106,00', undefined, 2106],
  ['1\u202f234,50 €', undefined, 1234.5],
  ["CHF 1'234.50", 1234.5, undefined],
  ['R$ 12,5', undefined, 12.5],
  ['12,- kr', undefined, 12],
  ['1,23,456.5', 123_456.5, undefined],
  ['1.234', 1.234, 1234],
  ['0.125', 0.125, undefined],
  ['1.18305E+03', 1183.05, undefined],
  ['407.40000000000003', 407.4, undefined],
  ['１２', 12, 12],
  ['950.00-', -950, undefined],
  ['($950)', -950, -950],
  ['-$950', -950, -950],
  ['$ -', 0, 0],
  ['45 €/h', 45, 45],
  ...['ca. 12', '12 pcs', 'NaN', 'Infinity', '1,2,3', '10-12', '.', 'e5'].map(text => [text]),
])('%s is %s with a decimal point, and %s with a comma', (text, point, comma) => {
  expect([numberIn(text, 'decimalPoint'), numberIn(text, 'decimalComma')]).toEqual([point, comma]);
});

test('an exported number has one reading', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 99_999_999}),
      fc.constantFrom(1, 100, 1000, 10_000),
      (units, scale) => {
        const cell = unmistakable(units / scale);
        expect(
          columnReader('cost', {label: 'Cost', type: 'number'}, [cell], undefined).read(cell),
        ).toBe(units / scale);
      },
    ),
    {seed: 17, numRuns: 500},
  );
});

test.each([
  ['6/7/2026', '2026-07-06', '2026-06-07'],
  ['23/07/2026', '2026-07-23', undefined],
  ['1/23/23', undefined, '2023-01-23'],
  ['1/23/2023, 12:05 AM', undefined, '2023-01-23 00:05:00'],
  ['04.01.2027 8:30', '2027-01-04 08:30:00', undefined],
  ...['31/02/2026', '2026-02-30', '2026-01-01 25:00', 'soon', '2026', '12'].map(text => [text]),
])('%s is %s with the day first, and %s with the month first', (text, day, month) => {
  expect([dateIn(text, 'dayFirst'), dateIn(text, 'monthFirst')]).toEqual([day, month]);
});

test.each([
  ['2024/1/31', '2024-01-31'],
  ['20240131', '2024-01-31'],
  [45_322, '2024-01-31'],
  ['45322.75', '2024-01-31 18:00:00'],
  ['31-Jan-24', '2024-01-31'],
  ['3. März 2024', '2024-03-03'],
  ['Wednesday, January 31, 2024 at 3:04 pm', '2024-01-31 15:04:00'],
  ['2024-03-02 01:33:49.802', '2024-03-02 01:33:49'],
  ['2024-03-02T01:33:49Z', '2024-03-02 01:33:49+00:00'],
  ['2024-03-02T01:33-0500', '2024-03-02 01:33:00-05:00'],
])('%s is %s either way', (cell, date) => {
  expect([dateIn(cell, 'dayFirst'), dateIn(cell, 'monthFirst')]).toEqual([date, date]);
});

test.each([
  ['Monthly', '', '1 month'],
  ['3 months', '', '3 months'],
  ['Monthly|3|30', '', '3 months'],
  ['Weekly|2|Monday', '', '14 days'],
  ['Yearly|1', '', '12 months'],
  ['14 days', '', '14 days'],
  ['Every 2 years', '', '24 months'],
  ['6-monthly', '', '6 months'],
  ['vierteljährlich', '', '3 months'],
  ['500 h', '', '500 h'],
  ['1.000 Std', '', '1000 h'],
  ['2', 'weekly', '14 days'],
  ['30', 'Interval (days)', '30 days'],
  ['6', 'intervalMonths', '6 months'],
  ['30', 'Frequency', undefined],
  ['biweekly', '', undefined],
  ['2 x weekly', '', undefined],
  ['500 h or 3 months', '', undefined],
])('the interval %s beside "%s" is %s', (cell, context, meant) => {
  const interval = intervalIn(cell, context);
  expect(interval && intervalCell(interval)).toBe(meant);
});

test('every time comes back from the wall clock, also while the clocks change', () => {
  for (const [zone, day] of [
    ['Europe/Berlin', '2026-10-24'],
    ['Europe/Berlin', '2026-03-28'],
    ['America/St_Johns', '2026-10-31'],
    ['Australia/Lord_Howe', '2026-04-03'],
  ]) {
    const clock = wallClock(zone);
    for (let step = 0; step < 300; step++) {
      const instant = new Date(Date.parse(day) + step * 900_000).toISOString();
      expect(clock.instantOf(clock.show(instant))).toBe(instant);
    }
  }
  const berlin = wallClock('Europe/Berlin');
  expect(berlin.show('2026-10-25T00:30:00.000Z')).toBe('2026-10-25 02:30:00');
  expect(berlin.show('2026-10-25T01:30:00.000Z')).toBe('2026-10-25 02:30:00+01:00');
  expect(berlin.instantOf('2026-03-29 02:30:00')).toBe('2026-03-29T01:30:00.000Z');
});
