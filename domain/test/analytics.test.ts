import {expect, test} from 'vitest';
import {costEntries, downMinutes, downSpans, type Order, periodBefore} from '../src';

test.each([
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['2027-03-01', '2027-03-09', '2027-02-01', '2027-02-09'],
  ['2027-03-01', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['2026-02-01', '2027-01-09', '2025-02-01', '2026-01-09'],
  ['2027-03-03', '2027-03-09', '2027-02-24', '2027-03-02'],
])('the period before %s to %s is %s to %s', (from, to, first, last) => {
  expect(periodBefore({from, to})).toEqual({from: first, to: last});
});

test('rounded phases add up to the rounded total', () => {
  expect(downMinutes({repair: 40_000, hold: 40_000, waiting: 40_000})).toEqual({
    minutes: 2,
    repairMinutes: 1,
    holdMinutes: 0,
    waitingMinutes: 1,
  });
});

const [RAISED, RESOLVED] = ['2027-01-01T08:00:00.000Z', '2027-01-02T09:00:00.000Z'];
const whole = {start: Date.parse(RAISED), end: Date.parse(RESOLVED)};
const orderWith = (fields: object) =>
  ({
    number: 1,
    createdAt: RAISED,
    resolvedAt: RESOLVED,
    machineDown: true,
    activity: [],
    ...fields,
  }) as unknown as Order;

test('a Start that a wrong clock put a year ahead does not stretch the stop', () => {
  const events = [
    {to: 'open', at: RAISED},
    {to: 'in_progress', at: '2028-01-01T09:00:00.000Z'},
    {to: 'resolved', at: RESOLVED},
  ];
  expect(downSpans(orderWith({events}))).toMatchObject([whole]);
});

test('imported history has its cost on its own date, and a stop only if its times are known', () => {
  const imported = (resolutionMinutes: number | null) =>
    orderWith({
      imported: true,
      parts: [{addedAt: RESOLVED}],
      totals: {total: 12.34, resolutionMinutes},
    });
  expect(costEntries(imported(null))).toMatchObject([{at: RESOLVED, cents: 1234}]);
  expect([downSpans(imported(null)), downSpans(imported(1500))]).toMatchObject([[], [whole]]);
});
