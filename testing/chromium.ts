import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import type {LaunchOptions} from '@playwright/test';

const SHELL = 'chromium-headless-shell';
const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, or the first of `names` on PATH. Undefined leaves it to Playwright's own download. */
export function chromiumPath(names: string[] = [...BROWSERS, SHELL]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    names.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync)
  );
}

/**
 * The tests prefer the headless shell, which opens a profile sooner. It has no permission prompt, so
 * its camera is allowed by a flag.
 */
export const testBrowser = (...args: string[]): LaunchOptions => ({
  executablePath: chromiumPath([SHELL, ...BROWSERS]),
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', ...args],
});
