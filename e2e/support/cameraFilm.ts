import {rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';

const [WIDTH, HEIGHT, LABEL] = [960, 560, 260];

/** What the browser's camera shows. Chromium opens it anew each time that a page starts the camera. */
export const FILM = join(tmpdir(), `mmt-camera-${process.pid}.y4m`);
process.once('exit', () => rmSync(FILM, {force: true}));

/** Puts pictures side by side on a grey machine, in the middle of the frame. */
export const holdToCamera = (...pictures: Buffer[]) =>
  film(pictures, LABEL, (WIDTH - LABEL * pictures.length) / 2);

/** Puts a picture in the part of the frame that a square viewfinder crops away. */
export const holdBesideViewfinder = (picture: Buffer) => film([picture], (WIDTH - HEIGHT) / 2, 0);

/** Leaves only the grey machine in front of the camera. */
export const emptyTheFrame = () => writeFrame(Buffer.alloc(WIDTH * HEIGHT, 0x55));

async function film(pictures: Buffer[], size: number, left: number) {
  const labels = pictures.map(async (picture, index) => ({
    input: await sharp(picture).resize(size, size, {fit: 'inside'}).toBuffer(),
    left: left + index * size,
    top: (HEIGHT - size) / 2,
  }));
  const scene = await sharp({
    create: {width: WIDTH, height: HEIGHT, channels: 3, background: '#555'},
  })
    .composite(await Promise.all(labels))
    .png()
    .toBuffer();
  writeFrame(await sharp(scene).removeAlpha().greyscale().raw().toBuffer());
}

function writeFrame(brightness: Buffer) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  writeFileSync(FILM, Buffer.concat([Buffer.from(header), brightness, noColour]));
}

/** A picture of the QR that the app draws for an asset. `page` is a manager's. */
export async function labelOf(page: Page, asset: {id: string}) {
  await page.goto(`labels?assetId=${asset.id}`);
  return page.getByRole('img', {name: /^QR code for/}).screenshot();
}

/** Waits until the page's camera has shown some more frames. */
export const afterFrames = (page: Page, count: number) =>
  page.locator('video').evaluate(async (video: HTMLVideoElement, frames) => {
    for (let frame = 0; frame < frames; frame++) {
      await new Promise(shown => video.requestVideoFrameCallback(shown));
    }
  }, count);
