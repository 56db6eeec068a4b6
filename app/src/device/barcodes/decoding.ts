import {readBarcodes, type ReaderOptions, type ReadResult} from 'zxing-wasm/reader';
import {AGREEING_READS, type Reading} from './agreement';
import {
  blur,
  bow,
  evenLight,
  resize,
  sharpen,
  toGrey,
  toPixels,
  turn,
  type Grey,
  type Pixels,
} from './greyPicture';

const WORKING_EDGE = 1024;
const AIMED_EDGE = 560;

const SQUARE: ReaderOptions = {formats: ['QRCode', 'DataMatrix'], tryDenoise: true};
const ANY: ReaderOptions = {
  // Code39Std leaves full-ASCII pairs as they are printed, since tag matching tries both spellings.
  formats: ['QRCode', 'DataMatrix', 'Code128', 'Code39Std', 'EAN13', 'EAN8', 'UPCA', 'UPCE'],
};
/** Retouching can invent a bar code on a line or two of pixels, so more lines must agree. */
const ANY_RETOUCHED: ReaderOptions = {...ANY, minLineCount: 3};

type Remedy = readonly [retouch: (grey: Grey) => Grey, options: ReaderOptions];

const part = (grey: Grey, parts: number): number =>
  Math.ceil(Math.max(grey.width, grey.height) / parts);

/** The harsh ones look for square codes alone, whose error correction rules a misread out. */
const REMEDIES: Remedy[] = [
  [grey => grey, {...ANY_RETOUCHED, binarizer: 'GlobalHistogram'}],
  [grey => evenLight(grey, part(grey, 16)), ANY_RETOUCHED],
  [grey => sharpen(grey, 2, 1.5), ANY_RETOUCHED],
  [grey => evenLight(grey, part(grey, 28)), ANY_RETOUCHED],
  [grey => evenLight(sharpen(grey, 2, 1), part(grey, 12)), ANY_RETOUCHED],
  ...[14, 24].map((parts): Remedy => [
    grey => evenLight(resize(grey, 0.5), part(grey, parts * 2)),
    ANY_RETOUCHED,
  ]),
  ...[45, -45, 22, -22].map((degrees): Remedy => [grey => turn(grey, degrees), ANY_RETOUCHED]),
  [grey => sharpen(grey, 3, 4), SQUARE],
  [grey => resize(blur(grey, 1), 0.5), SQUARE],
  ...[0.12, -0.12, 0.25, -0.25].flatMap((by): Remedy[] => [
    [grey => bow(grey, 0, by), SQUARE],
    [grey => bow(grey, by, 0), SQUARE],
  ]),
];

/** The library expands a UPC-E to 13 digits, where the label and a phone's scanner give 8. */
const printedText = ({format, text, extra}: ReadResult): string =>
  format === 'UPCE' ? JSON.parse(extra).UPCE : text;

async function read(pixels: Pixels, options: ReaderOptions): Promise<Reading[]> {
  const codes = await readBarcodes(pixels as ImageData, {...options, textMode: 'Plain'});
  return codes
    .filter(code => code.text.trim() !== '')
    .map(code => ({
      text: printedText(code),
      linear: !['QRCode', 'DataMatrix'].includes(code.symbology),
    }));
}

const readWith = ([retouch, options]: Remedy, grey: Grey): Promise<Reading[]> =>
  read(toPixels(retouch(grey)), options);

/**
 * One camera frame. While frames hold nothing as they are, every second one gets a single remedy
 * on the part aimed at, each in turn, so that a clear label never waits long.
 */
export async function decodeFrame(frame: Pixels, frameNumber: number): Promise<Reading[]> {
  const plain = await read(frame, ANY);
  const remedy = frameNumber % 2 === 0 && REMEDIES[(frameNumber / 2) % REMEDIES.length];
  return plain.length > 0 || !remedy ? plain : readWith(remedy, toGrey(frame, AIMED_EDGE));
}

/** Texts that enough reads agree on, less those that another text outvotes by two to one. */
function elected(readings: Reading[]): string[] {
  const votes = new Map<string, number>();
  for (const {text, linear} of readings) {
    votes.set(text, (votes.get(text) ?? 0) + (linear ? 1 : Infinity));
  }
  const most = Math.max(0, ...[...votes.values()].filter(Number.isFinite));
  return [...votes]
    .filter(([, count]) => count >= AGREEING_READS && count * 2 > most)
    .map(([text]) => text);
}

/** A still photo has no next frame, so it gets one remedy after another until no read is in doubt. */
export async function decodePhoto(photo: Pixels): Promise<string[]> {
  const readings = await read(photo, ANY);
  const scale = Math.min(2, WORKING_EDGE / Math.max(photo.width, photo.height));
  let working: Grey | undefined;
  const settled = (): boolean => {
    const texts = elected(readings);
    return readings.length > 0 && readings.every(({text}) => texts.includes(text));
  };

  // A code that is small in a large photo would not survive scaling down for its second read.
  if (scale < 1 && readings.length > 0 && !settled()) {
    readings.push(...(await readWith([grey => sharpen(grey, 1, 0.5), ANY], toGrey(photo))));
  }
  for (const remedy of REMEDIES) {
    if (settled()) {
      break;
    }
    working ??= resize(toGrey(photo), scale);
    readings.push(...(await readWith(remedy, working)));
  }
  return elected(readings);
}
