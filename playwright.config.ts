import {defineConfig} from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The app pauses against double taps and between retries, so two cores keep four tests going.
  workers: 4,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    // A sheet that is about to slide looks still, and would move from under a click.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
