import {expect} from 'vitest';
import {eventually} from '../../testing/harness';
import type {Control, Driver} from './driver';
import {clickLanded, guardClick, hasPicture, holdFileDialog, reachable, shownText} from './inPage';

const part = (testId: string): string => `[data-testid="${testId}"]`;

/** What a person does with the app, in any browser. Each step waits for what it needs. */
export class Phone {
  constructor(readonly driver: Driver) {}

  private click(css: string, name?: string | RegExp): Promise<Control> {
    const wanted = name instanceof RegExp ? {css, pattern: name.source} : {css, name};
    return eventually(name ? `“${name}”` : css, async () => {
      const control = await this.driver.find(reachable, wanted);
      if (!control) {
        return null;
      }
      await this.driver.run(guardClick);
      // A driver refuses to click what has just been covered or drawn anew.
      await control.click().catch(() => undefined);
      return (await this.driver.run(clickLanded)) && control;
    });
  }

  async press(name: string | RegExp): Promise<void> {
    await this.click('button, [role=button], [role=checkbox]', name);
  }

  async pressPart(testId: string): Promise<void> {
    await this.click(part(testId));
  }

  async type(label: string, text: string): Promise<void> {
    await (await this.click('input, textarea', label)).type(text);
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
