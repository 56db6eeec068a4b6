import {type ElementHandle, launch} from 'puppeteer-core';
import {type Launch, onPath, PHONE} from './driver';

/** Puppeteer's own profile already has updates and most of safe browsing switched off. */
const NO_BACKGROUND_TRAFFIC = {
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'browser.region.update.enabled': false,
  'browser.safebrowsing.provider.mozilla.updateURL': '',
  'browser.topsites.contile.enabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'telemetry.fog.test.localhost_port': -1,
  'toolkit.telemetry.server': '',
};

const throughProxy = (port: number) => ({
  'network.proxy.type': 1,
  'network.proxy.http': '127.0.0.1',
  'network.proxy.http_port': port,
  'network.proxy.ssl': '127.0.0.1',
  'network.proxy.ssl_port': port,
  'network.proxy.allow_hijacking_localhost': true,
  // Through a proxy, localhost would lose its service worker and its camera.
  'network.proxy.testing_localhost_is_secure_when_hijacked': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
});

const call = (script: unknown, args: unknown[]): string =>
  `(${script})(...${JSON.stringify(args)})`;

export const launchFirefox: Launch = async proxyPort => {
  const browser = await launch({
    browser: 'firefox',
    executablePath: onPath('firefox-esr', 'firefox-esr'),
    defaultViewport: PHONE,
    // A released Firefox heeds `services.settings.server` only with this variable.
    env: {...process.env, TZ: 'UTC', MOZ_REMOTE_SETTINGS_DEVTOOLS: '1'},
    extraPrefsFirefox: {...NO_BACKGROUND_TRAFFIC, ...throughProxy(proxyPort)},
  });
  try {
    const page = await browser.newPage();
    return {
      version: (await browser.version()).replace('firefox/', ''),
      open: async url => void (await page.goto(url)),
      reload: async () => void (await page.reload()),
      run: async (script, ...args) =>
        (await page.evaluate(call(script, args))) as ReturnType<typeof script>,
      async find(script, arg) {
        const found = await page.evaluateHandle(call(script, [arg]));
        const element = found.asElement() as ElementHandle<HTMLInputElement> | null;
        return (
          element && {
            click: () => element.click(),
            type: text => element.type(text),
            attach: path => element.uploadFile(path),
          }
        );
      },
      screenshot: () => page.screenshot(),
      quit: () => browser.close(),
    };
  } catch (error) {
    await browser.close();
    throw error;
  }
};
