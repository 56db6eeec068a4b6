import {type ChildProcess, spawn} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {Builder, type WebDriver, type WebElement} from 'selenium-webdriver';
import {DriverService} from 'selenium-webdriver/remote';
import {eventually} from '../../testing/harness';
import {type Launch, onPath, PHONE} from './driver';

/** As they come, the browser's own controls keep its window wider than a phone. */
const NARROW_WINDOW = '* { padding: 0; margin: 0; min-width: 0 }';
const TOOLBAR_HEIGHT = 38;

/** WebKitGTK has no headless mode, so it gets a screen in memory, which ends when it leaves. */
async function startScreen(): Promise<{screen: ChildProcess; display: string}> {
  const args = ['-displayfd', '1', '-nolisten', 'tcp', '-terminate', '5'];
  const screen = spawn(onPath('Xvfb', 'xvfb'), args, {stdio: ['ignore', 'pipe', 'ignore']});
  for await (const number of createInterface(screen.stdout)) {
    return {screen, display: `:${number}`};
  }
  throw new Error('Xvfb did not start.');
}

/** Of a page at rest the driver sometimes gives no picture until it is asked again. */
async function screenshotOf(session: WebDriver): Promise<Buffer> {
  const picture = await eventually('a screenshot', () =>
    Promise.race([session.takeScreenshot(), sleep(2000, '')]),
  );
  return Buffer.from(picture, 'base64');
}

export const launchWebKit: Launch = async proxyPort => {
  const program = onPath('WebKitWebDriver', 'webkit2gtk-driver');
  const {screen, display} = await startScreen();
  const home = mkdtempSync(join(tmpdir(), 'mmt-webkit-'));
  mkdirSync(join(home, '.config/gtk-3.0'), {recursive: true});
  writeFileSync(join(home, '.config/gtk-3.0/gtk.css'), NARROW_WINDOW);
  const service = new DriverService.Builder(program)
    .setLoopback(true)
    .setEnvironment({
      HOME: home,
      DISPLAY: display,
      TZ: 'UTC',
      // Without these it starts desktop services, which outlive it.
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      GSETTINGS_BACKEND: 'memory',
      // With no graphics card, compositing takes most of the processor.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    })
    .build();
  const cleanUp = async (): Promise<void> => {
    await service.kill();
    screen.kill();
    rmSync(home, {recursive: true, force: true, maxRetries: 3});
  };

  try {
    const session = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(await service.start())
      .withCapabilities({
        browserName: 'MiniBrowser',
        'webkitgtk:browserOptions': {
          args: ['--automation', `--proxy=http://127.0.0.1:${proxyPort}`],
        },
      })
      .build();
    await session
      .manage()
      .window()
      .setRect({...PHONE, height: PHONE.height + TOOLBAR_HEIGHT});
    return {
      version: (await session.getCapabilities()).getBrowserVersion() ?? '',
      open: url => session.get(url),
      reload: () => session.navigate().refresh(),
      run: (script, ...args) => session.executeScript(script, ...args),
      async find(script, arg) {
        const element = await session.executeScript<WebElement | null>(script, arg);
        return (
          element && {
            click: () => element.click(),
            type: text => element.sendKeys(text),
            attach: path => element.sendKeys(path),
          }
        );
      },
      screenshot: () => screenshotOf(session),
      quit: () => session.quit().finally(cleanUp),
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
};
