import type {Reading} from './agreement';
import type {Pixels} from './greyPicture';

export type DecoderJob =
  {kind: 'photo'; pixels: Pixels} | {kind: 'frame'; pixels: Pixels; frameNumber: number};

let worker: Worker | undefined;

/** Browser only. The worker starts with the first job, and afresh after one that failed. */
async function ask<Found>(job: DecoderJob): Promise<Found> {
  const asked = (worker ??= new Worker(new URL('./decoderWorker.ts', import.meta.url), {
    type: 'module',
  }));
  const {port1: answer, port2: reply} = new MessageChannel();
  const answered = new AbortController();
  const found = await new Promise<Found | null>(resolve => {
    answer.onmessage = event => resolve(event.data);
    asked.addEventListener('error', () => resolve(null), {signal: answered.signal});
    asked.postMessage(job, [reply, job.pixels.data.buffer]);
  });
  answered.abort();
  answer.close();
  if (found === null) {
    worker = undefined;
    asked.dispatchEvent(new Event('error'));
    asked.terminate();
    throw new Error('The code reader could not be loaded. Check the connection, or type the tag.');
  }
  return found;
}

/** The bare fields, because an ImageData would be copied where its bytes can be handed over. */
const pixelsOf = (sheet: CanvasRenderingContext2D): Pixels => {
  const {data, width, height} = sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height);
  return {data, width, height};
};

export const readFrame = (
  sheet: CanvasRenderingContext2D,
  frameNumber: number,
): Promise<Reading[]> => ask({kind: 'frame', pixels: pixelsOf(sheet), frameNumber});

export const readPhoto = (sheet: CanvasRenderingContext2D): Promise<string[]> =>
  ask({kind: 'photo', pixels: pixelsOf(sheet)});
