import {colors} from '@/theme/tokens';
import {failWith, refuseHeavyPhoto, refuseHugePhoto, UNREADABLE, UNREADABLE_HEIC} from './refusals';

/** Loading an image reads its header alone, so a huge one is refused before it takes memory. */
function measure(file: Blob): Promise<{width: number; height: number}> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  return new Promise<{width: number; height: number}>((resolve, reject) => {
    image.onload = () => resolve({width: image.naturalWidth, height: image.naturalHeight});
    image.onerror = reject;
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function isHeic(file: Blob): Promise<boolean> {
  return /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(await file.slice(4, 12).text());
}

export function blankSheet(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const sheet = canvas.getContext('2d', {willReadFrequently: true});
  if (!sheet) {
    throw new Error('This browser has no memory left for pictures. Close a tab and try again.');
  }
  sheet.fillStyle = colors.white;
  sheet.fillRect(0, 0, width, height);
  return sheet;
}

export const toJpeg = (canvas: HTMLCanvasElement, quality: number): Promise<Blob> =>
  new Promise((resolve, reject) =>
    canvas.toBlob(
      jpeg => (jpeg ? resolve(jpeg) : reject(new Error(UNREADABLE))),
      'image/jpeg',
      quality,
    ),
  );

/** Browser only: the photo upright on white, with its long edge at most `edge`. */
export async function drawUpright(file: Blob, edge: number): Promise<CanvasRenderingContext2D> {
  refuseHeavyPhoto(file.size);
  const unreadable = failWith((await isHeic(file)) ? UNREADABLE_HEIC : UNREADABLE);
  const declared = await measure(file).catch(unreadable);
  refuseHugePhoto(declared.width, declared.height);

  const bitmap = await createImageBitmap(file).catch(unreadable);
  const scale = Math.min(1, edge / Math.max(bitmap.width, bitmap.height));
  const fit = (length: number): number => Math.max(1, Math.round(length * scale));
  const sheet = blankSheet(fit(bitmap.width), fit(bitmap.height));
  sheet.imageSmoothingQuality = 'high';
  sheet.drawImage(bitmap, 0, 0, sheet.canvas.width, sheet.canvas.height);
  bitmap.close();
  return sheet;
}
