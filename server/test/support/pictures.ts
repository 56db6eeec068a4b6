import sharp from 'sharp';

export const plainImage = (width = 64, height = 48, background = 'gray') =>
  sharp({create: {width, height, channels: 3, background}});

export const smallJpeg = (colour = 'gray') => plainImage(64, 48, colour).jpeg().toBuffer();

/** Which of red, green and blue is at a point, given as fractions of the width and height. */
export async function colourAt(image: Buffer, x = 0.5, y = 0.5) {
  const {data, info} = await sharp(image).raw().toBuffer({resolveWithObject: true});
  const start =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return ['r', 'g', 'b'].filter((_name, channel) => data[start + channel]! > 100).join('');
}
