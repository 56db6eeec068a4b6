import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const DPI = 200;
const mm = (pixels: number) => (pixels * 25.4) / DPI;

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({overrides: {wasmBinary: new Uint8Array(readFileSync(wasm)).buffer}});

/** Prints to PDF, and gives each page as a picture with its codes and their centres in mm. */
export async function printedPages(page: Page) {
  const folder = mkdtempSync(join(tmpdir(), 'mmt-print-'));
  const pdf = await page.pdf({preferCSSPageSize: true});
  execFileSync('pdftoppm', ['-r', `${DPI}`, '-png', '-', join(folder, 'page')], {input: pdf});
  const pictures = readdirSync(folder).map(name => readFileSync(join(folder, name)));
  rmSync(folder, {recursive: true});
  return Promise.all(
    pictures.map(async picture => ({
      picture,
      codes: (await readBarcodes(picture, {formats: ['QRCode']})).map(({text, position}) => ({
        text,
        x: mm((position.topLeft.x + position.bottomRight.x) / 2),
        y: mm((position.topLeft.y + position.bottomRight.y) / 2),
      })),
    })),
  );
}
