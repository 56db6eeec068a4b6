import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {PDFiumLibrary} from '@hyzyla/pdfium';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

const DPI = 200;
const mm = (pixels: number) => (pixels * 25.4) / DPI;

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({overrides: {wasmBinary: new Uint8Array(readFileSync(wasm)).buffer}});

/** Prints to PDF, and gives each page as a picture with its text, its codes and their centres in mm. */
export async function printedPages(page: Page) {
  const pdfium = await PDFiumLibrary.init();
  const pdf = await pdfium.loadDocument(await page.pdf({preferCSSPageSize: true}));
  const pictures = [];
  const texts: string[] = [];
  for (const sheet of pdf.pages()) {
    texts.push(sheet.getText());
    const {data, width, height} = await sheet.render({scale: DPI / 72, render: 'bitmap'});
    pictures.push(
      await sharp(data, {raw: {width, height, channels: 4}})
        .png()
        .toBuffer(),
    );
  }
  pdf.destroy();
  pdfium.destroy();
  return Promise.all(
    pictures.map(async (picture, place) => ({
      picture,
      text: texts[place] ?? '',
      codes: (await readBarcodes(picture, {formats: ['QRCode']})).map(({text, position}) => ({
        text,
        x: mm((position.topLeft.x + position.bottomRight.x) / 2),
        y: mm((position.topLeft.y + position.bottomRight.y) / 2),
      })),
    })),
  );
}
