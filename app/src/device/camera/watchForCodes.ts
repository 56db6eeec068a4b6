import {startAgreement} from '@/device/barcodes/agreement';
import {readFrame} from '@/device/barcodes/decoderLink';
import {FRAME_EDGE} from '@/device/barcodes/greyPicture';
import {blankSheet} from '@/device/photos/drawUpright';
import {visiblePart} from './visiblePart';

const RETRY_MS = 3000;

/** Browser only: decodes the newest frame whenever the decoder is free, until undone. */
export function watchForCodes(
  video: HTMLVideoElement,
  onCodes: (texts: string[]) => void,
  onFailed: (error: Error) => void,
): () => void {
  const agree = startAgreement();
  const sheet = blankSheet(1, 1);
  let frameNumber = 0;
  let watching = true;
  let told = false;

  const look = async (): Promise<void> => {
    // Only what is shown is read, and that changes shape when the phone is turned.
    const {x, y, width, height} = visiblePart(
      {width: video.videoWidth, height: video.videoHeight},
      video.getBoundingClientRect(),
    );
    const scale = Math.min(1, FRAME_EDGE / Math.max(width, height));
    sheet.canvas.width = width * scale;
    sheet.canvas.height = height * scale;
    sheet.drawImage(video, x, y, width, height, 0, 0, sheet.canvas.width, sheet.canvas.height);
    const texts = agree(await readFrame(sheet, frameNumber++), Date.now());
    if (watching && texts.length > 0) {
      onCodes(texts);
    }
  };
  const retry = (error: Error): void => {
    if (watching && !told) {
      told = true;
      onFailed(error);
    }
    setTimeout(awaitFrame, RETRY_MS);
  };
  const awaitFrame = (): void => {
    video.requestVideoFrameCallback(() => {
      if (watching) {
        look().then(awaitFrame, retry);
      }
    });
  };

  awaitFrame();
  return () => {
    watching = false;
  };
}
