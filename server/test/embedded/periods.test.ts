import {dayPlus} from '@mmt/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {monthsAndDays, withYears} from '@/features/analytics/periods';

const DAYS = Array.from({length: 1461}, (_, place) => dayPlus('2026-01-01', place));
const day = fc.constantFrom(...DAYS);
const on = today => ({now: `${today}T12:00:00.000Z`, timeZone: 'Europe/Berlin'});

test('the periods of a range count each of its days once, and no other day', () => {
  fc.assert(
    fc.property(day, day, day, (one, other, today) => {
      const [from, to] = [one, other].sort();
      const months = monthsAndDays({from, to}, on(today));
      for (const {added, taken} of [months, withYears(months, on(today))]) {
        const holding = (periods, each) => periods.filter(period => each.startsWith(period)).length;
        expect(DAYS.map(each => holding(added, each) - holding(taken, each)).join('')).toBe(
          DAYS.map(each => Number(from <= each && each <= to)).join(''),
        );
      }
    }),
    {seed: 1, numRuns: 60},
  );
});

test('a year up to today is read as two years less a few periods', () => {
  const org = on('2027-03-20');
  const {added, taken} = withYears(monthsAndDays({from: '2026-03-04', to: '2027-03-20'}, org), org);
  expect(added).toEqual(['2026', '2027']);
  expect(taken.filter(period => period < '2027-03-21').sort()).toEqual([
    '2026-01',
    '2026-02',
    '2026-03-01',
    '2026-03-02',
    '2026-03-03',
  ]);
});
