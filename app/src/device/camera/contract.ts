import type {Ref} from 'react';

/** `silent` is a camera that is busy or sends no picture; `insecure` is a page on plain HTTP. */
export type CameraState = 'starting' | 'live' | 'denied' | 'missing' | 'silent' | 'insecure';

export interface Shutter<Photo> {
  capture: () => Promise<Photo>;
}

export interface CameraProps<Photo> {
  active: boolean;
  torch: boolean;
  onState: (state: CameraState, hasTorch: boolean) => void;
  /** Called for every frame that holds a code, with all the codes in it. */
  onCodes?: (texts: string[]) => void;
  /** A browser could not fetch its decoder. It goes on trying. */
  onReaderFailed?: (error: Error) => void;
  ref?: Ref<Shutter<Photo>>;
}

export const SILENT_AFTER_MS = 5000;
export const NO_SHOT = 'The camera took no picture. Try again.';
