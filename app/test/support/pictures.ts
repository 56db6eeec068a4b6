import sharp from 'sharp';

export const plainPhoto = (background = 'teal', width = 320, height = 240) =>
  sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();
