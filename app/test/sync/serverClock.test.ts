import {configureStore} from '@reduxjs/toolkit';
import {afterEach, expect, test, vi} from 'vitest';
import {clockSlice} from '@/redux/clockSlice';
import {ServerClock} from '@/sync/ServerClock';

const HOUR = 3_600_000;
const HEARD = Date.parse('2027-03-01T08:00:00Z');

afterEach(() => vi.useRealTimers());

// Each row gives the device's error in hours when it last hears the server, makes a change 5 h later,
// and sends it 2 h after that.
test.each([
  [0, 0, 0],
  [35_000, 35_000, 35_000],
  [-3, -3, 0],
  [-3, 0, 0],
  [0, -3, 0],
  [0, -61_000, 0],
  [0, -61_000, -61_000],
  [0, 24, 24],
  [0, 24, 0],
  [0, 0, 24],
])('a change is dated right by a clock that is off by %i, %i and %i h', (heard, made, sent) => {
  vi.useFakeTimers();
  const clock = new ServerClock(configureStore({reducer: {clock: clockSlice.reducer}}));
  vi.setSystemTime(HEARD + heard * HOUR);
  clock.replied(HEARD, 0);
  expect(Math.abs(clock.now() - HEARD)).toBeLessThan(1000);

  vi.advanceTimersByTime(5 * HOUR);
  vi.setSystemTime(HEARD + (5 + made) * HOUR);
  const stamp = clock.stamp();

  vi.advanceTimersByTime(2 * HOUR);
  vi.setSystemTime(HEARD + (7 + sent) * HOUR);
  clock.replied(HEARD + 7 * HOUR, 0);
  expect(Math.abs(clock.timeOf(stamp) - (HEARD + 5 * HOUR))).toBeLessThan(1000);
});
