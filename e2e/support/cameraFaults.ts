import type {Page} from '@playwright/test';

/** What the camera answers, by the explanation that the app should give for it. */
export const CAMERA_FAULTS = {
  'Camera access is off': "Promise.reject(new DOMException('', 'NotAllowedError'))",
  'No camera found': "Promise.reject(new DOMException('', 'NotFoundError'))",
  'The camera sends no picture':
    "new MediaStream([new MediaStreamTrackGenerator({kind: 'video'})])",
};

/** Holds from the page's next load. */
export const breakCamera = (page: Page, fault: string) =>
  page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => ${CAMERA_FAULTS[fault]}`);
