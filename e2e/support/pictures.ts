import sharp from 'sharp';

/** A plain JPEG, as a file for the browser's file chooser. */
export const pictureFile = async (background: string, width = 64, height = 48) => ({
  name: 'image.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer(),
});
