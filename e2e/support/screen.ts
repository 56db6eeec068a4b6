import type {Locator, Page} from '@playwright/test';

// Screens under the one in front stay in the page, hidden, so these look only at what shows.

export const text = (within: Page | Locator, words: string | RegExp): Locator =>
  within.getByText(words).filter({visible: true}).first();

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', {name, exact: true});

export const field = (within: Page | Locator, label: string): Locator =>
  within.getByLabel(label, {exact: true}).filter({visible: true});

export const part = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({visible: true});

export const sheet = (page: Page): Locator => page.getByRole('dialog');
