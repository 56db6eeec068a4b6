import {expect} from 'vitest';
import {eventually} from '../../testing/harness';
import type {Control, Driver} from './driver';
import {hasPicture, holdFileDialog, reachable, shownText} from './inPage';

const part = (testId: string): string => `[data-testid="${testId}"]`;

/** What a person does with the app, in any browser. Each step waits for what it needs. */
export class Phone {
  constructor(readonly driver: Driver) {}

  private control(css: string, name?: string | RegExp): Promise<Control> {
    const wanted = name instanceof RegExp ? {css, pattern: name.source} : {css, name};
    return eventually(name ? `“${name}”` : css, () => this.driver.find(reachable, wanted));
  }

  async press(name: string | RegExp): Promise<void> {
    await (await this.control('button, [role=button], [role=checkbox]', name)).click();
  }

  async pressPart(testId: string): Promise<void> {
    await (await this.control(part(testId))).click();
  }

  async type(label: string, text: string): Promise<void> {
    const field = await this.control('input, textarea', label);
    await field.click();
    await field.type(text);
  }

  async chooseFile(button: string, path: string): Promise<void> {
    await this.driver.run(holdFileDialog);
    await this.press(button);
    const input = await eventually('the file dialog', () =>
      this.driver.find(css => document.querySelector(css), 'input[type=file]'),
    );
    await input.attach(path);
  }

  async sees(words: string, testId?: string): Promise<void> {
    await expect
      .poll(() => this.driver.run(shownText, testId ? part(testId) : 'body'))
      .toContain(words);
  }

  async seesPicture(label: string): Promise<void> {
    await eventually(`the picture in “${label}”`, () =>
      this.driver.run(hasPicture, `[aria-label="${label}"]`),
    );
  }
}
