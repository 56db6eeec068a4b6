import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fromCents, logInput, toCents, totalsOf, usageInput} from '../src';

const totals = (logs: number[][], parts: number[][] = []) =>
  totalsOf({
    logs: logs.map(([minutes, rateSnapshot]) => ({minutes, rateSnapshot})),
    parts: parts.map(([quantity, unitCostSnapshot]) => ({quantity, unitCostSnapshot})),
    createdAt: '2027-03-01T08:00:00.000Z',
    resolvedAt: null,
  } as never);

test('90 min at 40 and 2 × 12.50 come to 60, 25 and 85', () => {
  expect(totals([[90, 40]], [[2, 12.5]])).toEqual({
    minutes: 90,
    labour: 60,
    parts: 25,
    total: 85,
    resolutionMinutes: null,
  });
});

test('three 20-minute logs at 40 are 40, and 0.5 × 2.01 is 1.01', () => {
  expect(totals(Array(3).fill([20, 40])).total).toBe(40);
  expect(totals([], [[0.5, 2.01]]).total).toBe(1.01);
});

test('the total rounds the exact sum, not the rounded halves', () => {
  expect(totals([[1, 0.3]], [[0.5, 0.01]])).toMatchObject({labour: 0.01, parts: 0.01, total: 0.01});
});

test('any total survives being stored as cents', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: 2e15}), cents => toCents(fromCents(cents)) === cents),
    {seed: 2, numRuns: 2000},
  );
});

test('quantities take two decimals, costs four and minutes none', () => {
  const part = (quantity: number, unitCost: number) =>
    usageInput.safeParse({name: 'Seal', quantity, unitCost}).success;
  expect([part(0.07, 0.0001), part(1.005, 1), part(1, 1.00001), part(1, 1e-7)]).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect([1, 720, 1.5].map(minutes => logInput.safeParse({minutes}).success)).toEqual([
    true,
    true,
    false,
  ]);
});
