import type {Page} from '@playwright/test';

/** Stops the device's clock at a time, and has the server's replies agree, as if it really were then. */
export async function setClocks(page: Page, time: number) {
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route =>
      route
        .fetch()
        .then(response => {
          const headers = {...response.headers(), date: new Date(time).toUTCString()};
          return route.fulfill({response, headers});
        })
        // The page may have been left or closed meanwhile.
        .catch(() => undefined),
  );
  await page.clock.setFixedTime(time);
}
