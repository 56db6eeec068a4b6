import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

// Left to itself, the library would fetch this file from the internet.
const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({overrides: {wasmBinary: new Uint8Array(readFileSync(wasm)).buffer}});

/** As a phone held upright stores it: on its side, with a note of the turn that it needs. */
export const uprightPhoto = (): Promise<Buffer> =>
  sharp({create: {width: 4032, height: 3024, channels: 3, background: 'teal'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

export async function labelPhoto(tag: string): Promise<Buffer> {
  const {svg} = await writeBarcode(tag, {format: 'QRCode', scale: 12});
  return sharp(Buffer.from(svg)).rotate(25, {background: '#444'}).blur(1).jpeg().toBuffer();
}
