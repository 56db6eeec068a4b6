import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readNumber, writeNumber} from '../src';

test.each([
  ['27,83', ',', 27.83],
  ['1.234,56', ',', 1234.56],
  ['1,234.56', '.', 1234.56],
] as const)('%s is unchanged after being reopened and saved three times', (typed, mark, value) => {
  let text: string = typed;
  for (let round = 0; round <= 3; round++) {
    expect(readNumber(text, mark)?.value).toBe(value);
    text = writeNumber(readNumber(text, mark)!.value, mark);
  }
});

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['0.125', 0.125],
  ['1 234,5', 1234.5],
  ['1’234.5', 1234.5],
  ['1.234.567', 1234567],
  ['１２．５', 12.5],
  ['-3', -3],
])('%j means %d in any locale', (typed, value) => {
  expect([readNumber(typed, '.'), readNumber(typed, ',')]).toEqual(
    Array(2).fill({value, ambiguous: false}),
  );
});

test('what could mean two things follows the locale, and says so', () => {
  expect(readNumber('1,234', '.')).toEqual({value: 1234, ambiguous: true});
  expect(readNumber('1,234', ',')).toEqual({value: 1.234, ambiguous: true});
});

test.each(['12abc', '', '.', '1e3', '1,2,3', '1.2.3', '--1', '12 5', '0x10'])(
  '%j is refused, never cut short',
  typed => {
    expect([readNumber(typed, '.'), readNumber(typed, ',')]).toEqual([null, null]);
  },
);

test('any price reads back as it was written', () => {
  const prices = fc.nat(99_999_990).map(units => units / 1e4);
  fc.assert(
    fc.property(
      prices,
      fc.constantFrom('.', ','),
      (value, mark) => readNumber(writeNumber(value, mark), mark)?.value === value,
    ),
    {seed: 1, numRuns: 2000},
  );
});
