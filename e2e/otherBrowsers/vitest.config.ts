import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/otherBrowsers/journeys.ts'],
    reporters: 'verbose',
    testTimeout: 180_000,
    expect: {poll: {timeout: 20_000, interval: 100}},
  },
});
