import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tagReader} from '@mmt/domain';
import sharp, {type Sharp} from 'sharp';
import {describe, expect, test} from 'vitest';
import * as reader from 'zxing-wasm/reader';
import * as writer from 'zxing-wasm/writer';
import {startAgreement} from '@/device/barcodes/agreement';
import {decodeFrame, decodePhoto} from '@/device/barcodes/decoding';

const wasm = (part: string) => {
  const file = createRequire(import.meta.url).resolve(`zxing-wasm/${part}/zxing_${part}.wasm`);
  return {overrides: {wasmBinary: new Uint8Array(readFileSync(file)).buffer}};
};
reader.prepareZXingModule(wasm('reader'));
writer.prepareZXingModule(wasm('writer'));

async function label(text: string, format: writer.WriterOptions['format']) {
  const {svg} = await writer.writeBarcode(text, {format});
  const drawn = sharp(Buffer.from(svg), {density: 216}).flatten({background: 'white'});
  return sharp(await drawn.png().toBuffer());
}

async function pixels(picture: Sharp) {
  const raw = picture.toColourspace('srgb').ensureAlpha().raw();
  const {data, info} = await raw.toBuffer({resolveWithObject: true});
  return {data: new Uint8ClampedArray(data), width: info.width, height: info.height};
}

describe('a photo of a label', {timeout: 60_000}, () => {
  test.each([
    ['QRCode', 'Öl-1'],
    ['DataMatrix', 'A/B #7'],
    ['Code128', '50%+x'],
    ['Code39', 'P3-001'],
    ['Code39', 'A+B'],
    ['Code39Ext', 'a#7'],
    ['EAN13', '4006381333931'],
    ['EAN8', '96385074'],
    ['UPCA', '036000291452'],
    ['UPCE', '04252614'],
  ] as const)('in %s finds the tag %s', async (format, tag) => {
    const texts = await decodePhoto(await pixels(await label(tag, format)));
    expect(texts).toHaveLength(1);
    expect(texts.map(tagReader([{id: 'press', tag}]))).toEqual([{id: 'press', tag}]);
  });

  test('is read when its bar code lies diagonally', async () => {
    const turned = (await label('PRESS-0003-HALL-B', 'Code128')).rotate(45, {background: 'white'});
    expect(await decodePhoto(await pixels(turned))).toEqual(['PRESS-0003-HALL-B']);
  });

  test('gives both of two codes', async () => {
    const both = (await label('P3-001', 'QRCode'))
      .extend({right: 500, bottom: 200, background: 'white'})
      .composite([{input: await (await label('P3-002', 'Code128')).toBuffer(), gravity: 'east'}]);
    expect((await decodePhoto(await pixels(both))).sort()).toEqual(['P3-001', 'P3-002']);
  });

  test.each([1, 1.5, 2, 2.5, 3])('blurred by %d is read rightly or not at all', async sigma => {
    const texts = await decodePhoto(
      await pixels((await label('4006381333931', 'EAN13')).blur(sigma)),
    );
    expect([[], ['4006381333931']]).toContainEqual(texts);
  });

  test('with no code gives nothing, as a photo or as a frame', async () => {
    const blank = await pixels(
      sharp({create: {width: 64, height: 1, channels: 3, background: 'grey'}}),
    );
    expect(await decodePhoto(blank)).toEqual([]);
    for (let frame = 0; frame < 48; frame++) {
      expect(await decodeFrame(blank, frame)).toEqual([]);
    }
  });
});

describe('camera frames', () => {
  const bars = (text: string) => ({text, linear: true});

  test('a square code counts at once', () => {
    expect(startAgreement()([{text: 'P3-001', linear: false}], 0)).toEqual(['P3-001']);
  });

  test('a bar code counts only when a second frame agrees', () => {
    const agree = startAgreement();
    expect(agree([bars('123'), bars('123')], 0)).toEqual([]);
    expect(agree([bars('128')], 30)).toEqual([]);
    expect(agree([bars('123')], 60)).toEqual(['123']);
  });

  test('a read from long ago confirms nothing', () => {
    const agree = startAgreement();
    agree([bars('123')], 0);
    expect(agree([bars('123')], 5000)).toEqual([]);
  });
});
