import {expect, test} from 'vitest';
import {addDaysIn, advanceSchedule, occurrenceDue, type Plan, planIsDue} from '../src';

const BERLIN = 'Europe/Berlin';
const weekly = {
  intervalDays: 7,
  nextDueAt: '2027-03-25T07:00:00.000Z',
  intervalHours: null,
  nextDueHours: null,
  leadDays: 3,
  priority: 'critical',
  active: true,
  lastGeneratedAt: null,
} as Plan;
const metered = {
  ...weekly,
  intervalDays: null,
  nextDueAt: null,
  intervalHours: 0.2,
  nextDueHours: 0.1,
};

test('an interval keeps the local time across both changes of the clocks', () => {
  expect(advanceSchedule(weekly, BERLIN).nextDueAt).toBe('2027-04-01T06:00:00.000Z');
  expect(addDaysIn('2027-10-30T06:00:00.000Z', 1, BERLIN)).toBe('2027-10-31T07:00:00.000Z');
});

test('a plan is due from its lead time on, while it is active', () => {
  const due = (now: string, fields = {}) => planIsDue({...weekly, ...fields}, null, now, BERLIN);
  expect([due('2027-03-22T06:59:59.999Z'), due('2027-03-22T07:00:00.000Z')]).toEqual([false, true]);
  expect(due('2027-03-24T07:00:00.000Z', {leadDays: 0})).toBe(false);
  expect(due('2027-03-26T07:00:00.000Z', {active: false})).toBe(false);
});

test("a plan is due at most once in the organization's day", () => {
  const ran = {...weekly, lastGeneratedAt: '2027-03-25T08:00:00.000Z'};
  expect(planIsDue(ran, null, '2027-03-25T22:59:00.000Z', BERLIN)).toBe(false);
  expect(planIsDue(ran, null, '2027-03-25T23:00:00.000Z', BERLIN)).toBe(true);
});

test("a meter plan is due at its threshold, by its priority's suggestion, and advances exactly", () => {
  const now = '2027-01-01T08:00:00.000Z';
  expect([null, 0.09, 0.1].map(hours => planIsDue(metered, hours, now, BERLIN))).toEqual([
    false,
    false,
    true,
  ]);
  expect(occurrenceDue(metered, now)).toBe('2027-01-01T12:00:00.000Z');
  expect(advanceSchedule(metered, BERLIN).nextDueHours).toBe(0.3);
});
