import {expect, test} from 'vitest';
import {
  addDaysIn,
  afterGenerating,
  afterOrderEnds,
  occurrenceDue,
  patchedPlan,
  planFromInput,
  planIsDue,
  type StoredPlan,
} from '../src';

const BERLIN = 'Europe/Berlin';
const NOW = '2027-01-01T08:00:00.000Z';
const weekly = planFromInput(
  {
    assetId: 'press',
    title: 'Check',
    checklist: [],
    priority: 'critical',
    intervalDays: 7,
    nextDueAt: '2027-03-25T07:00:00.000Z',
  },
  {id: 'plan', orgId: 'plant', createdById: 'manager'},
);
const metered = patchedPlan(weekly, {intervalHours: 0.2, nextDueHours: 0.1});
const monthly = patchedPlan(weekly, {intervalMonths: 1, nextDueAt: '2027-01-31T07:00:00.000Z'});

const advanced = (plan: StoredPlan, zone = BERLIN) => afterGenerating(plan, null, NOW, zone);

function nextDates(first: StoredPlan, count: number, zone = BERLIN) {
  let plan = first;
  return Array.from({length: count}, () => (plan = advanced(plan, zone)).nextDueAt?.slice(0, 16));
}

test('an interval keeps the local time across both changes of the clocks', () => {
  expect(advanced(weekly).nextDueAt).toBe('2027-04-01T06:00:00.000Z');
  expect(addDaysIn('2027-10-30T06:00:00.000Z', 1, BERLIN)).toBe('2027-10-31T07:00:00.000Z');
});

test('a monthly plan keeps its day of the month, through short months and leap years', () => {
  expect(nextDates(monthly, 4)).toEqual([
    '2027-02-28T07:00',
    '2027-03-31T06:00',
    '2027-04-30T06:00',
    '2027-05-31T06:00',
  ]);
  const yearly = patchedPlan(monthly, {intervalMonths: 24, nextDueAt: '2028-02-29T07:00:00.000Z'});
  expect(nextDates(yearly, 2)).toEqual(['2030-02-28T07:00', '2032-02-29T07:00']);
});

test('the day of the month outlasts other edits, and follows a date set by hand', () => {
  const inFebruary = advanced(monthly);
  const resaved = patchedPlan(inFebruary, {intervalMonths: 1, nextDueAt: inFebruary.nextDueAt});
  expect(nextDates(resaved, 1)).toEqual(['2027-03-31T06:00']);
  const moved = patchedPlan(inFebruary, {nextDueAt: '2027-04-30T06:00:00.000Z'});
  expect(nextDates(moved, 1)).toEqual(['2027-05-30T06:00']);
});

test('a monthly plan stays a month apart when the time zone moves it to another day', () => {
  const onTheFirst = advanced(patchedPlan(monthly, {nextDueAt: '2026-12-31T23:30:00.000Z'}));
  expect(nextDates(onTheFirst, 1, 'America/New_York')).toEqual(['2027-02-28T23:30']);
});

test.each([
  [weekly, '2027-03-25T06:59:59.999Z', 0, '2027-03-25T07:00:00.000Z'],
  [weekly, '2027-04-01T06:00:00.000Z', 2, '2027-04-08T06:00:00.000Z'],
  [weekly, '2027-11-04T06:30:00.000Z', 32, '2027-11-04T07:00:00.000Z'],
  [monthly, '2037-03-01T00:00:00.000Z', 122, '2037-03-31T06:00:00.000Z'],
])('the dates that have passed when an order ends are skipped: %#', (plan, at, skipped, next) => {
  expect(afterOrderEnds(plan, {done: true, at}, null, BERLIN)).toMatchObject({
    skipped,
    nextDueAt: next,
  });
});

test('a plan is due from its lead time on', () => {
  const due = (now: string, fields = {}) => planIsDue({...weekly, ...fields}, null, now, BERLIN);
  expect([due('2027-03-22T06:59:59.999Z'), due('2027-03-22T07:00:00.000Z')]).toEqual([false, true]);
  expect(due('2027-03-24T07:00:00.000Z', {leadDays: 0})).toBe(false);
});

test("a plan is due at most once in the organization's day", () => {
  const ran = {...weekly, lastGeneratedAt: '2027-03-25T08:00:00.000Z'};
  expect(planIsDue(ran, null, '2027-03-25T22:59:00.000Z', BERLIN)).toBe(false);
  expect(planIsDue(ran, null, '2027-03-25T23:00:00.000Z', BERLIN)).toBe(true);
});

test("a meter plan is due at its threshold, by its priority's suggestion, and advances exactly", () => {
  expect([null, 0.09, 0.1].map(hours => planIsDue(metered, hours, NOW, BERLIN))).toEqual([
    false,
    false,
    true,
  ]);
  expect(occurrenceDue(metered, NOW)).toBe('2027-01-01T12:00:00.000Z');
  expect(advanced(metered).nextDueHours).toBe(0.3);
});
