import type {Page} from '@playwright/test';
import {ROLES} from '@mmt/domain';
import {freshEmail} from '../testing/harness';
import {expectNoViolation} from './support/accessibility';
import {DESKTOP, expect, OUTSIDE_THE_APP, test} from './support/fixtures';
import {button, field, part, sheet, text} from './support/screen';
import {expectTotals, goOffline, goOnline, heading, painted} from './support/steps';
import {settled, tourOf, walk} from './support/tour';

/** The scan screen has the most to read when it explains a denied camera. */
async function withoutCamera(visit, who) {
  const page = await visit(who, OUTSIDE_THE_APP);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  return page;
}

/** Text that sticks out of the window, outside the strips that scroll sideways. */
const textOutsideWindow = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter(element => {
      const {left, right, width} = element.getBoundingClientRect();
      let scrolls = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        scrolls ||= getComputedStyle(parent).overflowX === 'auto';
      }
      return width > 0 && !scrolls && (left < -1 || right > innerWidth + 1);
    })
    .map(element => element.textContent);

async function lookAtEachSize(page: Page, place: string) {
  const [phone, sheets] = [page.viewportSize(), await sheet(page).count()];
  async function resize(size) {
    await page.setViewportSize(size);
    await painted(page);
    await settled(page);
    await expect(sheet(page), place).toHaveCount(sheets);
  }
  const textSize = (size: string) =>
    page.evaluate(chosen => (document.documentElement.style.fontSize = chosen), size);

  await expectNoViolation(page, `${place} on a phone`);
  await textSize('200%');
  expect.soft(await page.evaluate(textOutsideWindow), place).toEqual([]);
  await textSize('');
  await resize(DESKTOP.viewport);
  await expectNoViolation(page, `${place} on a desktop`);
  await resize(phone);
}

for (const role of ROLES) {
  test(`axe finds no violation on a ${role}’s screens at either size, and at 200% text nothing leaves a phone`, async ({
    plant,
    visit,
  }) => {
    test.slow();
    const stops = (await tourOf(plant)).filter(([who]) => who === role);
    await walk(stops, {[role]: await withoutCamera(visit, plant[role])}, lookAtEachSize);
  });
}

test('axe finds no violation on the way in', async ({server, visit}) => {
  const page = await visit(null);
  const email = freshEmail();
  const check = async (label: string) => {
    await expect(field(page, label)).toBeVisible();
    await expectNoViolation(page, label);
  };
  await check('E-mail');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await check('Sign-in code');
  await field(page, 'Sign-in code').fill(await server.codeFor(email));
  await check('Your name');
  await field(page, 'Your name').fill('Sample Founder');
  await button(page, 'Continue').click();
  await check('Organization name');
});

test('a job goes from raised to closed by keyboard alone', async ({plant, visit}) => {
  const page = await visit(plant.manager, '', DESKTOP);
  await plant.manager.patch(`/users/${plant.manager.id}`, {hourlyRate: 40});
  const tabTo = async target => {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 80 && !(await target.evaluate(element => element === document.activeElement));
      presses++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const enter = async target => {
    await tabTo(target);
    await page.keyboard.press('Enter');
  };
  const type = async (label: string, words: string) => {
    await tabTo(field(page, label));
    await page.keyboard.type(words);
  };

  await enter(button(page, 'Raise a request'));
  await enter(button(page, /^Machine:/));
  await type('Search by name, tag or location', 'p3-001');
  await enter(button(sheet(page), /^Press 3/));
  await type('Title', 'Oil leak');
  await enter(button(page, 'Submit request'));
  await expect(heading(page)).toContainText('#1');

  await enter(button(page, 'Cancel order'));
  await settled(page);
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, 'Cancel order')).toBeFocused();

  await enter(button(page, 'Assign'));
  await tabTo(page.getByRole('checkbox', {name: 'Sample Manager'}));
  await page.keyboard.press('Space');
  await enter(button(page, 'Assign'));
  await enter(button(page, 'Start'));
  await enter(button(page, 'Skip and start'));
  await enter(button(page, 'Resolve'));
  await type('Resolution note', 'Replaced the rod seal.');
  await type('Minutes worked', '90');
  await page.keyboard.press('Enter');
  await enter(button(page, 'Yes, close'));
  await enter(button(page, 'Close order'));
  await expect(heading(page)).toContainText('Closed');
  await expectTotals(page, {Total: '€60.00'});
});

test('a refused request says that no one has been told, and axe finds no violation on it or a verdict', async ({
  plant,
  visit,
}) => {
  const page = await withoutCamera(visit, plant.requester);
  await page.goto(`request?assetId=${plant.press.id}`);
  const check = async (words: string) => {
    await expect(text(page, words)).toBeVisible();
    await settled(page);
    await expectNoViolation(page, words);
  };
  await goOffline(page);
  await field(page, 'Title').fill('Oil leak');
  await button(page, 'Submit request').click();
  await check('Pending sync');
  await plant.manager.patch(`/assets/${plant.press.id}`, {archived: true});
  await goOnline(page);
  await expect(text(page, /^Maintenance has not been told$/)).toBeVisible();
  await button(page, 'Review it').click();
  await expect(part(page, 'queued-change')).toContainText('Oil leak');
  await check('Discard');
  await button(page, 'Edit').click();
  await check('This request was not sent');
  await page.goto('scan');
  await check('Camera access is off');
  await field(page, 'Tag').fill('NOT-OURS');
  await button(page, 'Find').click();
  await check('Unknown tag');
});
