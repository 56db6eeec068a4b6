import {expect, test} from 'vitest';
import {
  complianceOf,
  correctClock,
  dayIn,
  durationText,
  isOverdue,
  minutesOnHold,
  monthsOf,
  spanOfDays,
  timerMinutes,
} from '../src';

test('a timer counts the time that passed, whatever the clocks did', () => {
  expect(timerMinutes('2027-10-31T01:30:00+02:00', '2027-10-31T03:30:00+01:00')).toBe(180);
  expect(timerMinutes('2027-01-01T08:00:00Z', '2027-01-01T09:35:20Z')).toBe(95);
  expect(timerMinutes('2027-01-01T08:00:00Z', '2027-01-01T08:00:05Z')).toBe(1);
});

test('a duration reads as d h m', () => {
  expect([0, 95, 1445].map(durationText)).toEqual(['0 m', '1 h 35 m', '1 d 0 h 5 m']);
});

test("a day is the zone's own, also when it has 23 hours or no midnight", () => {
  expect(dayIn('2027-01-31T23:00:00Z', 'Europe/Berlin')).toBe('2027-02-01');
  expect(spanOfDays('2027-03-28', '2027-03-28', 'Europe/Berlin')).toEqual({
    start: '2027-03-27T23:00:00.000Z',
    end: '2027-03-28T22:00:00.000Z',
  });
  expect(spanOfDays('2018-11-04', '2018-11-04', 'America/Sao_Paulo').start).toBe(
    '2018-11-04T03:00:00.000Z',
  );
});

test('a range is cut into its months', () => {
  expect(monthsOf('2027-12-31', '2028-03-01')).toEqual([
    {month: '2027-12', from: '2027-12-31', to: '2027-12-31'},
    {month: '2028-01', from: '2028-01-01', to: '2028-01-31'},
    {month: '2028-02', from: '2028-02-01', to: '2028-02-29'},
    {month: '2028-03', from: '2028-03-01', to: '2028-03-01'},
  ]);
});

test('only an active order with a past due date is overdue', () => {
  const [dueAt, now] = ['2027-03-01T08:00:00.000Z', '2027-03-03T08:00:00.000Z'];
  expect(isOverdue({status: 'on_hold', dueAt}, now)).toBe(true);
  expect(isOverdue({status: 'resolved', dueAt}, now)).toBe(false);
  expect(isOverdue({status: 'open', dueAt: null}, now)).toBe(false);
});

test('time on hold adds up every hold, the present one included', () => {
  const events = [
    ['on_hold', '08:00'],
    ['in_progress', '08:20'],
    ['on_hold', '09:00'],
  ].map(([to, time]) => ({to, at: `2027-01-01T${time}:00Z`}));
  expect(minutesOnHold(events as never, '2027-01-01T09:05:00Z')).toBe(25);
});

test("a change keeps its age when it moves to the server's clock", () => {
  expect(correctClock('2001-01-01T10:00:00Z', '2001-01-01T10:30:00Z', '2027-01-01T08:00:00Z')).toBe(
    '2027-01-01T07:30:00.000Z',
  );
});

test('compliance is a percentage, or nothing when none were due', () => {
  expect([complianceOf(2, 3), complianceOf(0, 1), complianceOf(0, 0)]).toEqual([66.67, 0, null]);
});
