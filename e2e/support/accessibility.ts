import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

export async function expectNoViolation(page: Page, place: string) {
  if (await page.evaluate(() => !('axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async () => {
    const inPage = (globalThis as unknown as {axe: typeof axe}).axe;
    return (await inPage.run({resultTypes: ['violations']})).violations;
  });
  const found = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 80)} ${node.failureSummary}`),
  );
  expect.soft(found, place).toEqual([]);
}
