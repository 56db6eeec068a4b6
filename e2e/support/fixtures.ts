import {test as base, type BrowserContextOptions, expect, type Page} from '@playwright/test';
import {testBrowser} from '../../testing/chromium';
import {createPlant, type RunningServer, startServer, type TestPlant} from '../../testing/harness';
import {clearOfMidnight} from '../../testing/midnight';
import {emptyTheFrame, FILM} from './cameraFilm';
import {OUTSIDE_THE_APP, Profile} from './Profile';

export const DESKTOP = {viewport: {width: 1440, height: 900}};

interface Someone {
  id: string;
  token?: string;
}

/** Opens a page of the app in an empty browser profile, signed in unless `who` is null. */
type Visit = (who: Someone | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<
  {plant: TestPlant; visit: Visit; withinOneDay: void},
  {server: RunningServer; spareProfiles: Profile[]}
>({
  launchOptions: testBrowser(`--use-file-for-fake-video-capture=${FILM}`),

  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  spareProfiles: [({}, provide) => provide([]), {scope: 'worker'}],

  withinOneDay: [async ({}, provide) => provide(await clearOfMidnight()), {auto: true, timeout: 0}],

  plant: async ({server}, provide) => provide(await createPlant(server)),

  // Every test also proves that the console stays clean and that no request leaves the server.
  visit: async ({browser, server, spareProfiles, viewport: usual}, provide) => {
    emptyTheFrame();
    const used: {profile: Profile; ordinary: boolean}[] = [];
    await provide(async (who, path = '', {viewport = usual, ...options} = {}) => {
      const ordinary = Object.keys(options).length === 0;
      const profile =
        (ordinary && spareProfiles.pop()) || (await Profile.open(browser, server.url, options));
      used.push({profile, ordinary});
      await profile.page.setViewportSize(viewport);
      if (who) {
        await profile.signIn(who);
      }
      await profile.page.goto(path);
      return profile.page;
    });
    const faults = used.flatMap(({profile}) => profile.faults);
    for (const {profile, ordinary} of used.reverse()) {
      if (ordinary && profile.canBeWiped) {
        await profile.wipe();
        profile.faults.length = 0;
        spareProfiles.push(profile);
      } else {
        await profile.close();
      }
    }
    expect(faults).toEqual([]);
  },
});

export {expect, OUTSIDE_THE_APP};
