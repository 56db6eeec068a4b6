/** Red, green, blue and alpha, as a canvas gives them. */
export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** The long edges that a photo and a camera frame are scaled down to before they are decoded. */
export const PHOTO_EDGE = 2560;
export const FRAME_EDGE = 1280;

/** One byte of brightness for each pixel. */
export interface Grey {
  shades: Uint8ClampedArray;
  width: number;
  height: number;
}

function paint(width: number, height: number, shade: (x: number, y: number) => number): Grey {
  const shades = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      shades[y * width + x] = shade(x, y);
    }
  }
  return {shades, width, height};
}

/** Beyond the picture, its edge goes on. */
function at({shades, width, height}: Grey, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y;
  return shades[row * width + column] ?? 0;
}

function between(grey: Grey, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const upper = at(grey, left, top) * (1 - across) + at(grey, left + 1, top) * across;
  const lower = at(grey, left, top + 1) * (1 - across) + at(grey, left + 1, top + 1) * across;
  return upper + (lower - upper) * (y - top);
}

/** The middle of a picture, at most `edge` pixels each way. */
export function toGrey({data, width, height}: Pixels, edge = Infinity): Grey {
  const left = Math.max(0, Math.floor((width - edge) / 2));
  const top = Math.max(0, Math.floor((height - edge) / 2));
  return paint(Math.min(edge, width), Math.min(edge, height), (x, y) => {
    const red = ((top + y) * width + left + x) * 4;
    return 0.3 * (data[red] ?? 0) + 0.59 * (data[red + 1] ?? 0) + 0.11 * (data[red + 2] ?? 0);
  });
}

export function toPixels({shades, width, height}: Grey): Pixels {
  const words = new Uint32Array(shades.length);
  for (let place = 0; place < shades.length; place++) {
    words[place] = (shades[place] ?? 0) * 0x01010101;
  }
  return {data: new Uint8ClampedArray(words.buffer), width, height};
}

/** The mean of each pixel's neighbours along one direction, kept as a running sum. */
function smear(grey: Grey, radius: number, way: 'across' | 'down'): Grey {
  const {width, height} = grey;
  const shades = new Uint8ClampedArray(width * height);
  const [lines, length, lineStep, step] =
    way === 'across' ? [height, width, width, 1] : [width, height, 1, width];
  for (let line = 0; line < lines; line++) {
    const start = line * lineStep;
    const along = (place: number): number =>
      grey.shades[start + Math.min(length - 1, Math.max(0, place)) * step] ?? 0;
    let sum = 0;
    for (let place = -radius; place <= radius; place++) {
      sum += along(place);
    }
    for (let place = 0; place < length; place++) {
      shades[start + place * step] = sum / (2 * radius + 1);
      sum += along(place + radius + 1) - along(place - radius);
    }
  }
  return {shades, width, height};
}

export const blur = (grey: Grey, radius: number): Grey =>
  smear(smear(grey, radius, 'across'), radius, 'down');

/** An unsharp mask: it deepens the narrow bars that poor focus has washed out. */
export function sharpen(grey: Grey, radius: number, amount: number): Grey {
  const soft = blur(blur(grey, radius), radius);
  return paint(
    grey.width,
    grey.height,
    (x, y) => at(grey, x, y) + amount * (at(grey, x, y) - at(soft, x, y)),
  );
}

export function resize(grey: Grey, scale: number): Grey {
  const source = scale < 0.5 ? blur(grey, Math.floor(0.5 / scale)) : grey;
  const fit = (length: number): number => Math.max(1, Math.round(length * scale));
  return paint(fit(grey.width), fit(grey.height), (x, y) =>
    between(source, (x + 0.5) / scale - 0.5, (y + 0.5) / scale - 0.5),
  );
}

export function turn(grey: Grey, degrees: number): Grey {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  const width = Math.ceil(Math.abs(grey.width * cos) + Math.abs(grey.height * sin));
  const height = Math.ceil(Math.abs(grey.width * sin) + Math.abs(grey.height * cos));
  return paint(width, height, (x, y) => {
    const right = x - width / 2;
    const down = y - height / 2;
    return between(
      grey,
      grey.width / 2 + right * cos - down * sin,
      grey.height / 2 + right * sin + down * cos,
    );
  });
}

/** Gives every part of the picture the same brightness and contrast, in shadow or in glare. */
export function evenLight(grey: Grey, radius: number): Grey {
  const {width, height} = grey;
  const light = blur(grey, radius);
  const relief = (x: number, y: number): number => at(grey, x, y) - at(light, x, y);
  const contrast = blur(
    paint(width, height, (x, y) => 2 * Math.abs(relief(x, y))),
    radius,
  );
  return paint(width, height, (x, y) => 128 + (160 * relief(x, y)) / (at(contrast, x, y) + 4));
}

/** Bows the columns and the rows, as a label on a pipe or a drum is bowed. */
export function bow(grey: Grey, columns: number, rows: number): Grey {
  const {width, height} = grey;
  const edge = Math.min(width, height);
  return paint(width, height, (x, y) =>
    between(
      grey,
      x + (columns * (y - height / 2) ** 2) / edge,
      y + (rows * (x - width / 2) ** 2) / edge,
    ),
  );
}
