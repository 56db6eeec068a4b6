import {LIMITS} from '@mmt/domain';

export const UNREADABLE = 'This file is not a photo, or it is damaged or cut off. Choose another.';
export const UNREADABLE_HEIC =
  'This browser cannot read HEIC photos. Save the photo as JPEG and choose it again.';
export const NO_ROOM =
  'The photo could not be saved on this device. Free some space and try again.';

export const JPEG_QUALITY = 0.8;

export function refuseHeavyPhoto(bytes: number): void {
  if (bytes > LIMITS.photoBytes) {
    throw new Error(`This photo is over ${LIMITS.photoBytes / 2 ** 20} MB. Choose a smaller one.`);
  }
}

export function refuseHugePhoto(width: number, height: number): void {
  if (width * height > LIMITS.photoPixels) {
    throw new Error(
      `This photo is over ${LIMITS.photoPixels / 1e6} megapixels. Choose a smaller one.`,
    );
  }
}

/** For `catch`: swaps a platform's error for words that a person can act on. */
export const failWith =
  (message: string) =>
  (cause: unknown): never => {
    throw new Error(message, {cause});
  };
